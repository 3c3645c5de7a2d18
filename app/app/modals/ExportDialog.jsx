import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { LANGUAGES } from '../../../rules/index.js';
import ActionButton from '../components/ActionButton';
import Chips from '../components/Chips';
import Dialog from '../components/Dialog';

/** Runs the action `save(language)`. Excel reads separators by its own language, which need not be the app's. */
const ExportDialog = ({ message, saveLabel, save, onClose, children }) => {
  const { t, i18n } = useTranslation();
  const [language, setLanguage] = useState(i18n.language);

  const footer = (
    <ActionButton
      icon="file-download"
      label={saveLabel ?? t('history.export.save')}
      busy={save.busy}
      onPress={() => save.run(language)}
    />
  );
  return (
    <Dialog title={t('history.export.title')} onClose={onClose} footer={footer}>
      <Text className="text-base text-ink">{message}</Text>
      <Chips
        label={t('history.export.openWith')}
        options={LANGUAGES.map((value) => ({ value, label: t(`history.export.${value}`) }))}
        value={language}
        onChange={setLanguage}
      />
      {children}
    </Dialog>
  );
};

export default ExportDialog;
