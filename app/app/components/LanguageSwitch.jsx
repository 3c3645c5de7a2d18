import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../locales/index.js';
import { usePreferences } from '../preferences';
import Chips from './Chips';

const LanguageSwitch = ({ className }) => {
  const { t, i18n } = useTranslation();
  return (
    <Chips
      label={t('settings.language')}
      className={className}
      options={LANGUAGES.map((lng) => ({ value: lng, label: t('shell.languageName', { lng }) }))}
      value={i18n.language}
      onChange={(language) => usePreferences.setState({ language })}
    />
  );
};

export default LanguageSwitch;
