import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import ActionButton from '../../components/ActionButton';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import { eraseAddress } from '../../data/receipts/erasure';
import { useAction } from '../../hooks/useAction';
import { useData, useIsManager } from '../../hooks/useData';
import { EMAIL_FIELD, EMAIL_FORM } from '../../modals/receipt/emailForm';

const PrivacySettings = () => {
  const { t } = useTranslation();
  const data = useData();
  const isManager = useIsManager();
  const [erased, setErased] = useState(null);
  const { control, handleSubmit, reset } = useForm(EMAIL_FORM);

  const { run: handleErase, busy } = useAction(() => {
    setErased(null);
    return handleSubmit(async ({ email }) => {
      setErased(await eraseAddress(data, email));
      reset();
    })();
  });

  if (!isManager) return null;
  return (
    <Section title={t('receipts.privacy.title')}>
      <Text className="text-base text-muted">{t('receipts.privacy.about')}</Text>
      <FormField
        {...EMAIL_FIELD}
        control={control}
        label={t('receipts.email.address')}
        onSubmitEditing={handleErase}
      />
      <ActionButton
        label={t('receipts.privacy.erase')}
        icon="delete-outline"
        variant="secondary"
        busy={busy}
        onPress={handleErase}
      />
      {erased !== null && (
        <Notice
          tone={erased > 0 ? 'ok' : 'neutral'}
          title={
            erased > 0 ? t('receipts.privacy.erased', { count: erased }) : t('receipts.privacy.notFound')
          }
          message={t('receipts.privacy.devices')}
        />
      )}
    </Section>
  );
};

export default PrivacySettings;
