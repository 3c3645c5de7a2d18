import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ACCESS, hasRole } from '../../rules/index.js';
import ScanSources from './components/scan/ScanSources';
import ScreenFrame from './components/ScreenFrame';
import { useSession } from './hooks/useSession';
import { useSync } from './hooks/useSync';
import ActivityLog from './screens/activity/ActivityLogScreen';
import CashUp from './screens/cashUp/CashUpScreen';
import CatalogDownload from './screens/signIn/CatalogDownloadScreen';
import CountEntry from './screens/warehouse/counting/CountEntryScreen';
import CountReview from './screens/warehouse/counting/CountReviewScreen';
import CountSetup from './screens/warehouse/counting/CountSetupScreen';
import Devices from './screens/settings/DevicesScreen';
import Home from './screens/home/HomeScreen';
import PickingList from './screens/warehouse/picking/PickingListScreen';
import PickingRun from './screens/warehouse/picking/PickingRunScreen';
import ReaderTest from './screens/settings/ReaderTestScreen';
import ReceivingDetail from './screens/warehouse/receiving/ReceivingDetailScreen';
import ReceivingList from './screens/warehouse/receiving/ReceivingListScreen';
import Refunds from './screens/refunds/RefundsScreen';
import SaleDetail from './screens/history/SaleDetailScreen';
import SaleReturn from './screens/history/SaleReturnScreen';
import SalesHistory from './screens/history/SalesHistoryScreen';
import Settings from './screens/settings/SettingsScreen';
import SignIn from './screens/signIn/SignInScreen';
import StockLookup from './screens/warehouse/lookup/StockLookupScreen';
import StorePicker from './screens/signIn/StorePickerScreen';
import SyncCenter from './screens/sync/SyncCenterScreen';
import Till from './screens/till/TillScreen';

const Stack = createNativeStackNavigator();

/** The screens of each part of the product, under the names of `ACCESS`. */
const SCREENS = {
  till: { Till, CashUp },
  history: { SalesHistory, SaleDetail, SaleReturn, Refunds },
  receiving: { ReceivingList, ReceivingDetail },
  picking: { PickingList, PickingRun },
  counting: { CountSetup, CountEntry, CountReview },
  stock: { StockLookup },
  sync: { SyncCenter },
  settings: { Settings, ReaderTest },
  management: { ActivityLog, Devices },
};

const screensFor = ({ user, store, catalogReady }) => {
  if (!user) return { SignIn };
  if (!store) return { StorePicker };
  if (!catalogReady) return { CatalogDownload };
  const allowed = Object.keys(SCREENS).filter((part) => hasRole(user, ACCESS[part]));
  return Object.assign({ Home, SwitchStore: StorePicker }, ...allowed.map((part) => SCREENS[part]));
};

const renderFrame = ({ navigation, children }) => (
  <ScreenFrame navigation={navigation}>{children}</ScreenFrame>
);

const Navigator = () => {
  const user = useSession((session) => session.user);
  const store = useSession((session) => session.store);
  const catalogReady = useSync((sync) => sync.catalogReady);

  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderFrame}>
        <Stack.Group navigationKey={`${user?.id}/${store?.id}`}>
          {Object.entries(screensFor({ user, store, catalogReady })).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      {user && <ScanSources />}
    </>
  );
};

export default Navigator;
