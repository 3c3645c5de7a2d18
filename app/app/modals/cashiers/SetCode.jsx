import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Dialog from '../../components/Dialog';
import FormField from '../../components/FormField';
import { toast } from '../../components/toast';
import { CODE_DIGITS } from '../../data/session/shortCodes.js';
import { useAction } from '../../hooks/useAction';
import { useData } from '../../hooks/useData';

const required = Joi.string().required().messages({ '*': 'common.required' });
const resolver = joiResolver(Joi.object({ password: required, code: required }));

const FIELD_OF = { wrong_credentials: 'password', code_format: 'code', code_weak: 'code' };

const SetCode = ({ onClose }) => {
  const { t } = useTranslation();
  const data = useData();
  const { control, handleSubmit, setError } = useForm({
    resolver,
    defaultValues: { password: '', code: '' },
  });

  const save = useAction(
    async (values) => {
      await data.session.setCode(values);
      onClose();
      toast(t('cashiers.set.done'));
    },
    {
      onError: ({ code }, text) =>
        FIELD_OF[code]
          ? setError(FIELD_OF[code], { message: `errors.${code}` })
          : toast(text, { tone: 'bad' }),
    },
  );
  const submit = handleSubmit((values) => save.run(values));

  return (
    <Dialog
      title={t('cashiers.set.title')}
      onClose={onClose}
      footer={<ActionButton label={t('cashiers.set.save')} busy={save.busy} onPress={submit} />}
    >
      <Text className="text-base text-muted">{t('cashiers.set.about')}</Text>
      <FormField
        secureTextEntry
        control={control}
        name="password"
        label={t('signIn.password')}
        autoComplete="current-password"
        autoCapitalize="none"
      />
      <FormField
        secureTextEntry
        control={control}
        name="code"
        label={t('cashiers.set.code')}
        autoComplete="off"
        inputMode="numeric"
        maxLength={CODE_DIGITS}
        onSubmitEditing={() => submit()}
      />
    </Dialog>
  );
};

export default SetCode;
