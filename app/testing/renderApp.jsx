import { randomUUID } from 'node:crypto';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Refusal } from '../../rules/index.js';
import { openSqliteDriver } from '../../testing/sqliteDriver.js';
import ScreenFrame from '../app/components/ScreenFrame';
import { dismissToast } from '../app/components/toast';
import { openData } from '../app/data/index.js';
import { createTransport } from '../app/data/api/transport.js';
import { features } from '../app/features.js';
import { i18n } from '../app/locales/index.js';
import Providers from '../app/Providers';

const Stack = createNativeStackNavigator();
const opened = [];
const HELD_KEYS_MS = 400;

afterEach(async () => {
  await act(async () => dismissToast());
  await Promise.all(opened.splice(0).map((data) => data.sync.stop()));
});

/**
 * The real data layer on an empty database, signed in to the demo server with its catalog. All tests share that
 * server, so the device is then offline until a test clears `network.offline`. `username: null` stays signed out.
 */
export const openDevice = async ({
  username = 'cashier',
  getServerUrl = () => process.env.DEMO_SERVER_URL,
} = {}) => {
  const network = { offline: false };
  const http = createTransport({ getServerUrl });
  const secrets = new Map();
  const data = await openData({
    features,
    driver: openSqliteDriver(),
    newId: randomUUID,
    transport: (request) => (network.offline ? Promise.reject(new Refusal('offline')) : http(request)),
    vault: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => void secrets.set(key, value),
      remove: async (key) => void secrets.delete(key),
    },
  });
  opened.push(data);
  if (username) {
    await data.session.signIn({ username, password: 'demo' });
    if (!data.storeId()) await data.session.chooseStore(data.session.state.getState().stores[0].id);
    await data.sync.once();
    network.offline = true;
    data.sync.setPlatformOnline(false);
  }
  return { data, network };
};

const mount = async ({ device, language = 'en', ...options }, initialState, children) => {
  const { data, network } = device ?? (await openDevice(options));
  await i18n.changeLanguage(language);
  render(
    <Providers data={data} initialState={initialState}>
      {children}
    </Providers>,
  );
  await act(async () => {});
  return { data, network, screen };
};

/** The whole app, at Home or at `route` above it. Pass a `device` from `openDevice` to prepare data first. */
export const renderApp = ({ route, params, ...options } = {}) => {
  // Loaded on demand: it brings in every screen.
  const Navigator = require('../app/Navigator').default;
  return mount(options, route && { routes: [{ name: 'Home' }, { name: route, params }] }, <Navigator />);
};

/** One element as the only screen, with all that a screen or a dialog needs around it. */
export const renderAlone = (element, options = {}) =>
  mount(
    options,
    undefined,
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Alone">
        {({ navigation }) => <ScreenFrame navigation={navigation}>{element}</ScreenFrame>}
      </Stack.Screen>
    </Stack.Navigator>,
  );

/** Fills in a field, and waits until it can tell that no reader did. */
export const fillIn = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await act(() => new Promise((resolve) => setTimeout(resolve, HELD_KEYS_MS)));
};
