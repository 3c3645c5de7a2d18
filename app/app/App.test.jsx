// The app as a phone starts it: its own entry code, NativeWind's compiled styles, and the libraries' JavaScript
// over stand-ins for their native halves. The steps share one installation, so they are one test.
import '../testing/fakeBluetooth';
import { phone } from '../testing/fakeNative';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, StyleSheet } from 'react-native';
import { applyNativeStyles } from '../testing/nativeStyles';
import { fillIn } from '../testing/renderApp';
import App from './App';
import { dismissToast } from './components/toast';
import { i18n } from './locales/index.js';
import { startUp } from './startUp';

jest.mock('@expo/vector-icons/MaterialIcons', () => Object.assign(() => null, { loadFont: async () => {} }));
// Nothing leaves the phone, since the demo server is shared with the other tests.
jest.mock('./data/api/transport.js', () => ({
  createTransport: (options) => {
    const { Refusal } = require('../../rules/index.js');
    const {
      phone: { isConnected },
    } = require('../testing/fakeNative');
    const send = jest.requireActual('./data/api/transport.js').createTransport(options);
    return (request) => (isConnected() ? send(request) : Promise.reject(new Refusal('offline')));
  },
}));

const PEN = '4006381333931';
const SPREAD = '3017620422003';
const FLOUR = '9520000010010';

const rules = applyNativeStyles();

const isDeaf = (element) =>
  Boolean(element) &&
  (StyleSheet.flatten(element.props.style)?.pointerEvents === 'none' || isDeaf(element.parent));

const tap = async (find) => {
  await waitFor(() => expect(isDeaf(find())).toBe(false));
  await act(async () => fireEvent.press(find()));
};
const press = (name, role = 'button') =>
  tap(() => screen.getAllByRole(role, { name, disabled: false }).at(-1));
const pressKey = (key, role) => press(i18n.t(key), role);
const pressId = (testID) => tap(() => screen.getAllByTestId(testID)[0]);
const expectText = (testID, text) =>
  waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));

let caught = '';

/** As a keyboard reader does it: into the unseen field, which reports its whole text. */
const scan = (code) => {
  caught += `${code}\n`;
  return act(async () =>
    fireEvent.changeText(screen.getByTestId('key-catcher', { includeHiddenElements: true }), caught),
  );
};

const visit = async (route, work) => {
  await pressId(`open-${route}`);
  await work?.();
  while (screen.queryByTestId('back')) await pressId('back');
};

const signIn = async () => {
  await screen.findByLabelText('Server address');
  await fillIn('Server address', process.env.DEMO_SERVER_URL);
  await fillIn('Username', 'manager');
  await fillIn('Password', 'demo');
  await press('Sign in');
  const data = await startUp();
  await waitFor(() => expect(data.session.state.getState().user).toBeTruthy());
  if (!data.storeId()) await press(new RegExp(data.session.state.getState().stores[0].name));
  await screen.findByTestId('open-Till');
  // The account is French, and Home stays in the language of the sign-in screen.
  expect(i18n.language).toBe('en');
  await press('English', 'radio');
  await expectText('sync-badge', 'Synced');
};

const sell = async () => {
  await screen.findByTestId('cart-total');
  await scan(PEN);
  await scan(SPREAD);
  await expectText('cart-total', '€5.50');
  await press('Pay');
  await press('€10.00 in cash');
  await screen.findByText('Change due');
  await press('No receipt');
  await expectText('sync-badge', '1 pending');
};

const cancel = async () => {
  await pressId('history-entry');
  await press('Cancel sale');
  await press('Rung up wrongly', 'radio');
  await press('Ask for the manager’s PIN');
  for (const digit of '246810') await press(digit);
  await press('Approve');
  await press('No receipt');
  await screen.findByText(/This sale was cancelled/);
};

const receive = async () => {
  await press(/BL-1001/);
  await press(/Pâte à tartiner/);
  await fillIn('Accepted', '10');
  await press('Save');
  await press('Validate');
  await screen.findByText('Delivery validated');
};

const pick = async () => {
  await press(/CMD-1001/);
  await screen.findByTestId('pick-step');
  await scan('LOC-A-01');
  await scan(FLOUR);
  await expectText('pick-step', /Still to pick: 4/);
};

const count = async () => {
  await pressKey('warehouse.counting.modes.manual', 'radio');
  await press(/A-01/, 'checkbox');
  await pressKey('warehouse.counting.start');
  await pressId('count-line');
  await press('1');
  await tap(() => screen.getAllByRole('button').at(-1));
  await pressKey('warehouse.counting.submit');
  await pressKey('warehouse.counting.skipUncounted');
  await screen.findByTestId('count-status');
};

const lookUp = async () => {
  await scan(PEN);
  await expectText('stock-total', /\d/);
};

afterAll(async () => {
  await act(async () => dismissToast());
  await (await startUp()).sync.stop();
});

test('no class remounts its component when it is switched on', () => {
  const remounting = Object.entries(rules).filter(
    ([, rule]) => rule.variables || rule.animation || rule.container,
  );
  expect(remounting.map(([name]) => name)).toEqual([]);
});

test('a first launch signs in, works through every module offline, and outlives its activity', async () => {
  const outsideRequests = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No other host'));
  // NativeWind's warning of a remount.
  const logged = jest.spyOn(console, 'log');
  const first = render(<App />);
  await signIn();
  expect(screen.getByTestId('sync-badge')).toHaveStyle({ minHeight: 48 });

  await act(async () => phone.setAirplaneMode(true));
  await visit('Till', sell);
  await visit('SalesHistory', cancel);
  await visit('ReceivingList', receive);
  await visit('PickingList', pick);
  await visit('CountSetup', count);
  await visit('StockLookup', lookUp);
  for (const route of ['CashUp', 'Refunds', 'ActivityLog', 'SyncCenter', 'Settings']) await visit(route);

  const push = jest.spyOn((await startUp()).sync, 'push');
  for (const state of ['inactive', 'background']) {
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, onChange]) => onChange(state)));
  }
  expect(push).toHaveBeenCalledTimes(1);

  first.unmount();
  render(<App />);
  await expectText('sync-badge', '4 pending');
  expect(phone.databaseOpenings).toBe(1);
  const { db } = await startUp();
  expect(await db.get('PRAGMA fullfsync')).toEqual({ fullfsync: 1 });
  expect(await db.all("SELECT details FROM audit_entries WHERE action = 'language.chosen'")).toEqual([
    { details: '{"language":"en"}' },
  ]);
  expect(outsideRequests).not.toHaveBeenCalled();
  expect(logged).not.toHaveBeenCalled();
}, 300_000);
