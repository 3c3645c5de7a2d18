import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { LIMITS, PIN_PATTERN } from '../../../../../rules/index.js';
import ActionButton from '../../../components/ActionButton';
import LanguageSwitch from '../../../components/LanguageSwitch';
import Screen from '../../../components/Screen';
import { useData } from '../../../hooks/useData';
import Fields from '../kit/Fields';
import { Trouble } from '../kit/RecordForm';
import { useRecordForm } from '../kit/useRecordForm';
import { useWords } from '../kit/useWords';
import { firstStoreFields } from '../stores/storeFields.js';
import { checkFirstRun, useFirstRun } from './firstRun';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

const fieldsOf = (t) => {
  const [name, ...store] = firstStoreFields(t).map((field) => ({ ...field, words: 'stores' }));
  return [
    { name: 'code', required: true, input: { ...VERBATIM, autoCapitalize: 'characters' } },
    { ...name, section: 'store' },
    ...store,
    { name: 'displayName', required: true, section: 'manager' },
    { name: 'username', required: true, input: { ...VERBATIM, autoComplete: 'username' } },
    { name: 'password', kind: 'secret', required: true, rule: (rule) => rule.min(LIMITS.shortestPassword) },
    // Nobody else could reset the only manager's password.
    {
      name: 'again',
      kind: 'secret',
      required: true,
      rule: (rule) =>
        rule.custom((value, { state, error }) =>
          value === state.ancestors[0].password ? value : error('any.invalid'),
        ),
    },
    {
      name: 'pin',
      kind: 'secret',
      required: true,
      rule: (rule) => rule.pattern(PIN_PATTERN),
      input: { inputMode: 'numeric' },
    },
  ];
};

const SetUpScreen = () => {
  const { t, i18n } = useTranslation();
  const data = useData();
  const words = useWords('setUp');
  const fields = fieldsOf(t);

  const handleSave = async ({ values: { code, displayName, username, password, again, pin, ...store } }) => {
    const manager = { displayName, username, password, pin, locale: i18n.language };
    try {
      await data.api({ method: 'POST', url: '/set-up', anonymous: true, data: { code, store, manager } });
      useFirstRun.setState({ isNew: true });
      await data.session.signIn({ username, password });
      useFirstRun.setState({ isEmpty: false });
    } catch (error) {
      // Whatever became of the answer, a server that is set up now shows its sign-in.
      await checkFirstRun(data);
      throw error;
    }
  };

  const record = { currency: 'EUR', taxMode: 'inclusive', timeZone: getCalendars()[0]?.timeZone };
  const form = useRecordForm({ fields, record, words, onSave: handleSave });

  const footer = (
    <>
      <Trouble form={form} words={words} />
      <ActionButton large label={t('setUp.submit')} busy={form.busy} onPress={form.submit} />
    </>
  );

  return (
    <Screen title={t('setUp.title')} badge={false} footer={footer} scroll>
      <LanguageSwitch />
      <Text className="text-base text-ink">{t('setUp.intro')}</Text>
      <Fields control={form.control} fields={fields} words={words} />
    </Screen>
  );
};

export default SetUpScreen;
