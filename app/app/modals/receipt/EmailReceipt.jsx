import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/ActionButton';
import Chips from '../../components/Chips';
import Dialog from '../../components/Dialog';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import { EMAIL_FIELD, EMAIL_FORM } from './emailForm';
import { toast } from '../../components/toast';
import { emailReceipt } from '../../data/receipts/receipts';
import { useAction } from '../../hooks/useAction';
import { useData, useSession, useSync } from '../../hooks/useData';

const LANGUAGE_OPTIONS = [
  { value: 'fr', label: 'Français' },
  { value: 'en', label: 'English' },
];

const EmailReceipt = ({ kind, record, duplicate, onSent, onCancel }) => {
  const { t, i18n } = useTranslation();
  const data = useData();
  const demo = useSession((session) => session.store.demoMail);
  const online = useSync((sync) => sync.online);
  const [language, setLanguage] = useState(i18n.language);
  const { control, handleSubmit } = useForm(EMAIL_FORM);

  const { run: handleSend, busy } = useAction(() =>
    handleSubmit(async ({ email }) => {
      await emailReceipt(data, { kind, record, email, language, duplicate });
      toast(t(online ? 'receipts.email.onItsWay' : 'receipts.email.queued'));
      onSent();
    })(),
  );

  return (
    <Dialog
      title={t('receipts.email.title')}
      onClose={onCancel}
      footer={<ActionButton label={t('receipts.email.send')} icon="send" busy={busy} onPress={handleSend} />}
    >
      <FormField
        {...EMAIL_FIELD}
        autoFocus
        control={control}
        label={t('receipts.email.address')}
        hint={t('receipts.email.privacy')}
        enterKeyHint="send"
        onSubmitEditing={handleSend}
      />
      <Chips
        label={t('receipts.email.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
      {!online && <Notice message={t('receipts.email.offline')} />}
      {demo && <Notice message={t('receipts.email.demo')} />}
    </Dialog>
  );
};

export default EmailReceipt;
