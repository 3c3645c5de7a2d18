import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import ActionButton from '../../components/ActionButton';
import Dialog from '../../components/Dialog';
import FormField from '../../components/FormField';
import Notice from '../../components/Notice';
import { toast } from '../../components/toast';
import { adoptServer } from '../../data/sync/adopt.js';
import { getServerUrl } from '../../devices/server';
import { useAction } from '../../hooks/useAction';
import { useData } from '../../hooks/useData';
import { tryAt } from './signInAt';

const required = Joi.string().messages({ '*': 'common.required' });
const resolver = joiResolver(Joi.object({ username: required, password: required }));
const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' };

const AdoptServer = ({ serverUrl = getServerUrl(), onClose }) => {
  const { t } = useTranslation();
  const data = useData();
  const [problem, setProblem] = useState(null);
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { username: '', password: '' } });

  const adopt = useAction(
    handleSubmit(async (credentials) => {
      await tryAt(serverUrl, () => adoptServer(data, credentials));
      toast(t('otherServer.adopted'), { tone: 'ok' });
      onClose();
    }),
    { onError: (_error, text) => setProblem(text) },
  );

  return (
    <Dialog
      title={t('otherServer.title')}
      onClose={onClose}
      footer={
        <ActionButton variant="danger" label={t('otherServer.adopt')} busy={adopt.busy} onPress={adopt.run} />
      }
    >
      {problem && <Notice tone="bad" message={problem} />}
      <Text className="text-base text-ink">{t('otherServer.warning', { serverUrl })}</Text>
      <FormField control={control} name="username" label={t('otherServer.username')} {...VERBATIM} />
      <FormField
        control={control}
        name="password"
        label={t('otherServer.password')}
        secureTextEntry
        onSubmitEditing={() => adopt.run()}
        {...VERBATIM}
      />
    </Dialog>
  );
};

const OtherServerNotice = ({ serverUrl }) => {
  const { t } = useTranslation();
  const [adopting, setAdopting] = useState(false);

  return (
    <>
      <Notice
        tone="bad"
        title={t('errors.other_server')}
        message={t('otherServer.message')}
        actionLabel={t('otherServer.replace')}
        onAction={() => setAdopting(true)}
      />
      {adopting && <AdoptServer serverUrl={serverUrl} onClose={() => setAdopting(false)} />}
    </>
  );
};

export default OtherServerNotice;
