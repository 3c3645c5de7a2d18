import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ACCESS, hasRole } from '../../rules/index.js';
import ScanSources from './components/scan/ScanSources';
import ScreenFrame from './components/ScreenFrame';
import { useSession } from './hooks/useSession';
import { useSync } from './hooks/useSync';
import ActivityLog from './screens/ActivityLogScreen';
import CashUp from './screens/CashUpScreen';
import CatalogDownload from './screens/CatalogDownloadScreen';
import CountEntry from './screens/CountEntryScreen';
import CountReview from './screens/CountReviewScreen';
import CountSetup from './screens/CountSetupScreen';
import Devices from './screens/DevicesScreen';
import Home from './screens/HomeScreen';
import PickingList from './screens/PickingListScreen';
import PickingRun from './screens/PickingRunScreen';
import ReaderTest from './screens/ReaderTestScreen';
import ReceivingDetail from './screens/ReceivingDetailScreen';
import ReceivingList from './screens/ReceivingListScreen';
import Refunds from './screens/RefundsScreen';
import SaleDetail from './screens/SaleDetailScreen';
import SaleReturn from './screens/SaleReturnScreen';
import SalesHistory from './screens/SalesHistoryScreen';
import Settings from './screens/SettingsScreen';
import SignIn from './screens/SignInScreen';
import StockLookup from './screens/StockLookupScreen';
import StorePicker from './screens/StorePickerScreen';
import SyncCenter from './screens/SyncCenterScreen';
import Till from './screens/TillScreen';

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
