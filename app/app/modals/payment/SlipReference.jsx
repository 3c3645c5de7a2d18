import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../rules/index.js';
import TextField from '../../components/TextField';

const SlipReference = ({ value, onChange }) => {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('cards.slip.reference')}
      value={value}
      onChangeText={onChange}
      maxLength={LIMITS.codeLength}
      autoCapitalize="characters"
      autoCorrect={false}
    />
  );
};

export default SlipReference;
