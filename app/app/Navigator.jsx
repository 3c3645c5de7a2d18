import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { loadScreen } from './components/loadScreen';
import ScanSources from './components/scan/ScanSources';
import ScreenFrame from './components/ScreenFrame';
import { screensOf } from './features.js';
import { useSession, useSync } from './hooks/useData';
import CatalogDownload from './screens/signIn/CatalogDownloadScreen';
import Home from './screens/home/HomeScreen';
import { useFirstRun } from './screens/manage/setUp/firstRun';
import SignIn from './screens/signIn/SignInScreen';
import StorePicker from './screens/signIn/StorePickerScreen';

const Stack = createNativeStackNavigator();

const loadSetUp = () => import('./screens/manage/setUp/SetUpScreen');
const loadFirstCatalog = () => import('./screens/manage/setUp/FirstCatalogScreen');

const screensFor = ({ user, store, catalogReady, firstRun }) => {
  if (!user) return firstRun.isEmpty ? { SetUp: loadScreen(loadSetUp) } : { SignIn };
  if (!store) return { StorePicker };
  if (!catalogReady) return { CatalogDownload };
  return {
    ...(firstRun.isNew && { FirstCatalog: loadScreen(loadFirstCatalog) }),
    Home,
    SwitchStore: StorePicker,
  };
};

const renderFrame = ({ navigation, children }) => (
  <ScreenFrame navigation={navigation}>{children}</ScreenFrame>
);

const Navigator = () => {
  const user = useSession((session) => session.user);
  const store = useSession((session) => session.store);
  const catalogReady = useSync((sync) => sync.catalogReady);
  const firstRun = useFirstRun();
  const featureScreens = user && store && catalogReady ? screensOf(user) : {};

  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderFrame}>
        <Stack.Group navigationKey={`${user?.id}/${store?.id}`}>
          {Object.entries(screensFor({ user, store, catalogReady, firstRun })).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
          {Object.entries(featureScreens).map(([name, load]) => (
            <Stack.Screen key={name} name={name} getComponent={() => loadScreen(load)} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      {user && <ScanSources />}
    </>
  );
};

export default Navigator;
