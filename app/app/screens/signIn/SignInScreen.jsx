import { joiResolver } from '@hookform/resolvers/joi';
import Joi from 'joi';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text, View } from 'react-native';
import { LIMITS } from '../../../../rules/index.js';
import ActionButton from '../../components/ActionButton';
import FormField from '../../components/FormField';
import IconButton from '../../components/IconButton';
import LanguageSwitch from '../../components/LanguageSwitch';
import Notice from '../../components/Notice';
import { ASKS_FOR_SERVER, getServerUrl } from '../../devices/server';
import { useAction } from '../../hooks/useAction';
import { useData, useSession } from '../../hooks/useData';
import { useErrorText } from '../../hooks/useErrorText';
import { checkFirstRun } from '../manage/setUp/firstRun';
import ScanDialog from '../scanning/ScanDialog';
import Logo from './Logo';
import OtherServerNotice from './OtherServerNotice';
import ReturningCashiers from './ReturningCashiers';
import { signInAt } from './signInAt';

const ADDRESS = /^(https?):\/\/(\[[\da-f:]+\]|[a-z\d.-]+)(:\d{1,5})?(\/[\w./~-]*)?$/i;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/i;

const required = Joi.string()
  .max(LIMITS.nameLength)
  .required()
  .messages({ 'string.empty': 'common.required', 'string.max': 'common.invalid' });

const serverUrl = (allowPlainHttp) =>
  required.trim().custom((typed, helpers) => {
    const address = (typed.includes('://') ? typed : `https://${typed}`).replace(/\/+$/, '');
    const [, scheme, host] = ADDRESS.exec(address) ?? [];
    if (!host) return helpers.message('signIn.badAddress');
    // The password would cross the shop's network in the clear.
    const exposed = scheme.toLowerCase() === 'http' && !LOOPBACK.test(host);
    return exposed && !allowPlainHttp ? helpers.message('signIn.httpsOnly') : address;
  });

export const signInSchema = ({ asksForServer, allowPlainHttp }) =>
  Joi.object({
    serverUrl: asksForServer ? serverUrl(allowPlainHttp) : Joi.any(),
    username: required.trim(),
    password: required,
  });

const resolver = joiResolver(signInSchema({ asksForServer: ASKS_FOR_SERVER, allowPlainHttp: __DEV__ }));
const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, submitBehavior: 'submit' };

const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const data = useData();
  const errorText = useErrorText();
  const endedBy = useSession((session) => session.endedBy);
  const [failure, setFailure] = useState(null);
  const [revealed, setRevealed] = useState(false);
  const [isScanning, setScanning] = useState(false);
  const { control, handleSubmit, setFocus, setValue } = useForm({
    resolver,
    defaultValues: { serverUrl: getServerUrl(), username: '', password: '' },
  });

  useEffect(() => navigation.setOptions({ title: t('shell.appName') }), [navigation, t]);

  // A server is set up from a browser.
  useEffect(() => void (ASKS_FOR_SERVER || checkFirstRun(data)), [data]);

  const handleAddress = (address) => {
    setScanning(false);
    setValue('serverUrl', address, { shouldValidate: true });
  };

  const signIn = useAction(
    (fields) => {
      setFailure(null);
      return signInAt(data, fields);
    },
    { onError: setFailure },
  );
  const handleSignIn = handleSubmit((fields) => signIn.run(fields));
  const isOtherServer = failure?.code === 'other_server';

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow justify-center p-4">
      <View className="w-full max-w-sm gap-4 self-center">
        <View className="items-center gap-2 pb-2">
          <Logo />
          <Text role="heading" className="text-center text-2xl font-bold text-ink">
            {t('shell.appName')}
          </Text>
          <Text className="text-center text-base text-muted">{t('signIn.intro')}</Text>
        </View>
        {isOtherServer && <OtherServerNotice serverUrl={failure.details.serverUrl} />}
        {failure && !isOtherServer && (
          <Notice tone="bad" title={errorText(failure)} message={t(`signIn.advice.${failure.code}`, '')} />
        )}
        {!failure && endedBy && <Notice tone="warn" message={t(`signIn.endedBy.${endedBy}`)} />}
        <ReturningCashiers />
        {ASKS_FOR_SERVER && (
          <FormField
            control={control}
            name="serverUrl"
            label={t('signIn.server')}
            hint={t('signIn.serverHint')}
            inputMode="url"
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('username')}
            trailing={
              <IconButton
                icon="photo-camera"
                tone="brand"
                label={t('signIn.scanServer')}
                onPress={() => setScanning(true)}
              />
            }
            {...VERBATIM}
          />
        )}
        <FormField
          control={control}
          name="username"
          label={t('signIn.username')}
          autoComplete="username"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('password')}
          {...VERBATIM}
        />
        <FormField
          control={control}
          name="password"
          label={t('signIn.password')}
          autoComplete="current-password"
          secureTextEntry={!revealed}
          enterKeyHint="go"
          onSubmitEditing={() => handleSignIn()}
          trailing={
            <IconButton
              icon={revealed ? 'visibility-off' : 'visibility'}
              tone="muted"
              label={revealed ? t('signIn.conceal') : t('signIn.reveal')}
              onPress={() => setRevealed(!revealed)}
            />
          }
          {...VERBATIM}
        />
        <ActionButton large label={t('signIn.submit')} busy={signIn.busy} onPress={handleSignIn} />
        <LanguageSwitch className="justify-center" />
      </View>
      {isScanning && (
        <ScanDialog
          title={t('signIn.scanServer')}
          onScan={handleAddress}
          onClose={() => setScanning(false)}
        />
      )}
    </ScrollView>
  );
};

export default SignInScreen;
