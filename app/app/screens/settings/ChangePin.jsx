import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isWeakPin, PIN_PATTERN } from '../../../../rules/index.js';
import ActionButton from '../../components/ActionButton';
import Dialog from '../../components/Dialog';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import { toast } from '../../components/toast';
import { changeOwnPin } from '../../data/approvals/index.js';
import { useAction } from '../../hooks/useAction';
import { useData } from '../../hooks/useData';

const resolver = joiResolver(
  Joi.object({
    password: Joi.string().messages({ '*': 'common.required' }),
    pin: Joi.string()
      .pattern(PIN_PATTERN)
      .custom((pin, { error }) => (isWeakPin(pin) ? error('any.invalid') : pin))
      .messages({ 'any.invalid': 'errors.pin_weak', '*': 'errors.pin_format' }),
    repeated: Joi.valid(Joi.ref('pin')).messages({ '*': 'settings.pin.differs' }),
  }),
);
const PIN_FIELD = { secureTextEntry: true, inputMode: 'numeric', autoComplete: 'off' };

const ChangePin = ({ onClose }) => {
  const { t } = useTranslation();
  const data = useData();
  const [problem, setProblem] = useState(null);
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { password: '', pin: '', repeated: '' },
  });

  const save = useAction(
    handleSubmit(async ({ password, pin }) => {
      await changeOwnPin(data, { password, pin });
      toast(t('settings.pin.saved'), { tone: 'ok' });
      onClose();
    }),
    { onError: (_error, text) => setProblem(text) },
  );

  return (
    <Dialog
      title={t('settings.pin.title')}
      onClose={onClose}
      footer={<ActionButton label={t('common.save')} busy={save.busy} onPress={save.run} />}
    >
      {problem && <Notice tone="bad" message={problem} />}
      <FormField
        control={control}
        name="password"
        label={t('signIn.password')}
        secureTextEntry
        autoCapitalize="none"
        autoComplete="current-password"
      />
      <FormField
        control={control}
        name="pin"
        label={t('settings.pin.new')}
        hint={t('errors.pin_format')}
        {...PIN_FIELD}
      />
      <FormField
        control={control}
        name="repeated"
        label={t('settings.pin.repeat')}
        onSubmitEditing={() => save.run()}
        {...PIN_FIELD}
      />
    </Dialog>
  );
};

export default ChangePin;
