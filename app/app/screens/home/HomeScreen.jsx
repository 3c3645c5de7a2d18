import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, Text, View } from 'react-native';
import Icon from '../../components/Icon';
import LanguageSwitch from '../../components/LanguageSwitch';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import SignOutButton from '../../components/SignOutButton';
import StatusBadge from '../../components/StatusBadge';
import { useIsManager, useSession, useSync } from '../../hooks/useData';
import { useLargeText, useWide } from '../../hooks/useLayout';
import OtherServerNotice from '../signIn/OtherServerNotice';
import TodaysTakings from './TodaysTakings';
import { useTiles } from './useTiles';
import { BackupWarning, ErpWarning, ServerWarning } from './Warnings';

const SWITCH_STORE = { route: 'SwitchStore', icon: 'storefront' };

// A demo may be given a real terminal or a real mail server.
const simulatedIn = ({ demoTerminal, demoMail }) => {
  if (demoTerminal) return demoMail ? 'both' : 'cards';
  return demoMail ? 'mail' : 'nothing';
};

/** The module that this user opens most, as the largest thing on Home. */
const LeadTile = ({ icon, label, hint, note, onPress, testID }) => (
  <Pressable
    testID={testID}
    role="button"
    aria-label={note ? `${label}, ${note}` : label}
    onPress={onPress}
    className="min-h-24 flex-row items-center gap-4 rounded bg-brand p-4 active:bg-brand-dark md:max-h-60 md:min-h-36 md:grow md:px-8"
  >
    <Icon name={icon} size={48} tone="surface" />
    <View className="flex-1">
      <Text maxFontSizeMultiplier={1.2} className="text-[32px] leading-[40px] font-bold text-surface">
        {label}
      </Text>
      <Text maxFontSizeMultiplier={1.5} className="text-[16px] leading-[24px] text-surface">
        {note ?? hint}
      </Text>
    </View>
    <Icon name="chevron-right" size={32} tone="surface" />
  </Pressable>
);

const ModuleTile = ({ icon, label, note, onPress, testID }) => (
  <Pressable
    testID={testID}
    role="button"
    aria-label={note ? `${label}, ${note}` : label}
    onPress={onPress}
    className="min-h-14 grow flex-row items-center gap-2 rounded border border-line bg-surface px-2 py-1 active:bg-brand-soft md:min-h-24 md:gap-3 md:p-4"
  >
    <View className="h-8 w-8 items-center justify-center rounded bg-brand-soft md:h-10 md:w-10">
      <Icon name={icon} tone="brand" />
    </View>
    <View className="flex-1 gap-1">
      <Text className="text-sm font-bold text-ink md:text-row">{label}</Text>
      {note ? <StatusBadge tone="warn" label={note} /> : null}
    </View>
  </Pressable>
);

const HomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const user = useSession((session) => session.user);
  const isManager = useIsManager();
  const store = useSession((session) => session.store);
  const severalStores = useSession((session) => session.stores.length > 1);
  const otherServerId = useSync((sync) => sync.otherServerId);
  const columns = (useWide() ? 3 : 2) - (largeText ? 1 : 0);
  const [lead, ...others] = useTiles(user, store);

  // Home mounts anew for each user. One who came by their code has a customer waiting.
  const byCode = useSession((session) => session.byCode);
  useEffect(() => void (byCode && navigation.navigate('Till')), [byCode, navigation]);

  const tile = ({ route, icon, waiting, count }) => ({
    icon,
    testID: `open-${route}`,
    label: t(`home.modules.${route}`),
    note: count > 0 ? t(waiting.label, { count }) : null,
    onPress: () => navigation.navigate(route),
  });

  const subtitle = store.demo ? t('home.inDemo', { name: user.displayName }) : user.displayName;

  return (
    <Screen title={store.name} subtitle={subtitle} scroll>
      {isManager && <ServerWarning />}
      {otherServerId && <OtherServerNotice />}
      {isManager && <ErpWarning />}
      {isManager && <BackupWarning />}
      {isManager && <TodaysTakings />}
      {lead && <LeadTile {...tile(lead)} hint={t(`home.hints.${lead.route}`)} />}
      <View className="-m-1 flex-row flex-wrap">
        {(severalStores ? [...others, SWITCH_STORE] : others).map((module) => (
          <View key={module.route} className="p-1" style={{ width: `${100 / columns}%` }}>
            <ModuleTile {...tile(module)} />
          </View>
        ))}
      </View>
      {store.demo && <Notice message={t(`home.demo.${simulatedIn(store)}`)} />}
      <View className="mt-auto flex-row flex-wrap items-center justify-between gap-y-2">
        <LanguageSwitch />
        <SignOutButton />
      </View>
    </Screen>
  );
};

export default HomeScreen;
