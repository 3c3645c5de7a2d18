import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACCESS, hasRole } from '../../../../rules/index.js';
import ErpWarning from './ErpWarning';
import LanguageSwitch from '../../components/LanguageSwitch';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import BackupWarning from './BackupWarning';
import LeadTile from './LeadTile';
import ModuleTile from './ModuleTile';
import ServerWarning from './ServerWarning';
import OtherServerNotice from '../signIn/OtherServerNotice';
import SignOutButton from '../../components/SignOutButton';
import { useLargeText } from '../../hooks/useLargeText';
import { useOpenRefunds } from '../../hooks/useOpenRefunds';
import { useSession } from '../../hooks/useSession';
import { useSideways } from '../../hooks/useSideways';
import { useSync } from '../../hooks/useSync';
import { useWide } from '../../hooks/useWide';

// The first one that a user may open leads their Home.
const MODULES = [
  { route: 'Till', access: 'till', icon: 'point-of-sale' },
  { route: 'SalesHistory', access: 'history', icon: 'receipt-long' },
  { route: 'CashUp', access: 'till', icon: 'payments' },
  { route: 'Refunds', access: 'history', icon: 'credit-card' },
  { route: 'ReceivingList', access: 'receiving', icon: 'local-shipping' },
  { route: 'PickingList', access: 'picking', icon: 'shopping-basket' },
  { route: 'CountSetup', access: 'counting', icon: 'fact-check' },
  { route: 'StockLookup', access: 'stock', icon: 'inventory-2' },
  { route: 'ActivityLog', access: 'management', icon: 'history' },
  { route: 'SyncCenter', access: 'sync', icon: 'sync' },
  { route: 'Settings', access: 'settings', icon: 'settings' },
];
const SWITCH_STORE = { route: 'SwitchStore', icon: 'storefront' };

const HomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const largeText = useLargeText();
  const cramped = useSideways() || largeText;
  const user = useSession((session) => session.user);
  const store = useSession((session) => session.store);
  const severalStores = useSession((session) => session.stores.length > 1);
  const otherServerId = useSync((sync) => sync.otherServerId);
  const openRefunds = useOpenRefunds();
  const columns = (useWide() ? 3 : 2) - (largeText ? 1 : 0);
  const refundsCards = store.cardMode !== 'none' || openRefunds > 0;
  const [lead, ...others] = MODULES.filter(
    ({ route, access }) => hasRole(user, ACCESS[access]) && (route !== 'Refunds' || refundsCards),
  );

  const tile = ({ route, icon }) => ({
    icon,
    testID: `open-${route}`,
    label: t(`home.modules.${route}`),
    note: route === 'Refunds' && openRefunds > 0 ? t('home.openRefunds', { count: openRefunds }) : null,
    onPress: () => navigation.navigate(route),
  });

  const footer = (
    <View className="flex-row flex-wrap items-center justify-between gap-y-2">
      <LanguageSwitch />
      <SignOutButton />
    </View>
  );
  const subtitle = store.demo ? t('home.inDemo', { name: user.displayName }) : user.displayName;

  return (
    <Screen title={store.name} subtitle={subtitle} footer={!cramped && footer} scroll>
      {hasRole(user, ACCESS.management) && <ServerWarning />}
      {otherServerId && <OtherServerNotice />}
      {hasRole(user, ACCESS.management) && <ErpWarning />}
      {hasRole(user, ACCESS.management) && <BackupWarning />}
      {lead && <LeadTile {...tile(lead)} hint={t(`home.hints.${lead.route}`)} />}
      <View className="-m-1 flex-row flex-wrap">
        {(severalStores ? [...others, SWITCH_STORE] : others).map((module) => (
          <View key={module.route} className="p-1" style={{ width: `${100 / columns}%` }}>
            <ModuleTile {...tile(module)} />
          </View>
        ))}
      </View>
      {store.demo && <Notice message={t('home.demo')} />}
      {cramped && footer}
    </Screen>
  );
};

export default HomeScreen;
