import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Refusal } from '../../../../rules/index.js';
import { openDevice, renderAlone } from '../../../testing/renderApp';
import { toast } from '../../components/toast';
import { feed } from '../../data/catalog/feed.js';
import { findBySku } from '../../data/catalog/index.js';
import { openCart } from '../../data/till/cart.js';
import { scanStream } from '../../devices/scanStream';
import TillScreen from './TillScreen';

const PEN = '4006381333931';
const EXPIRED_PEN = '010400638133393117220901';

const button = (name) => screen.getByRole('button', { name });
const expectTotal = (text) => waitFor(() => expect(screen.getByTestId('cart-total')).toHaveTextContent(text));
const scan = (...codes) => act(async () => codes.forEach((code) => void scanStream.scan(code, 'serial')));

// New keys ignore the second half of a double tap, so press until they listen.
const pressUntil = (name, check) =>
  waitFor(() => {
    const key = screen.queryByRole('button', { name });
    if (key) fireEvent.press(key);
    check();
  });

const openTill = async (settings) => {
  const device = await openDevice();
  device.data.session.state.setState({ store: { ...device.data.store(), ...settings } });
  const { data } = await renderAlone(<TillScreen />, { device });
  await screen.findByTestId('cart-total');
  return data;
};

test('offline, a scanned cart is paid in cash, and a scan on its receipt starts the next sale', async () => {
  const data = await openTill();
  await scan(PEN, '14006381333938');
  await expectTotal('€22.00');

  fireEvent.press(button('Pay'));
  expect(button('Card')).toBeDisabled();
  await pressUntil('€30.00 in cash', () => expect(button('No receipt')).toBeOnTheScreen());
  expect(
    await data.db.all("SELECT tender_minor AS cash_minor FROM history_shares WHERE method = 'cash'"),
  ).toEqual([{ cash_minor: 2200 }]);

  await scan(PEN);
  await expectTotal('€2.00');
});

test('the second half of a double tap on a dialog does not take exact cash', async () => {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, fontScale: 1 } });
  await openTill();
  await scan(PEN);
  await expectTotal('€2.00');
  fireEvent.press(button('Cart discount'));
  fireEvent(screen.getByTestId('touch-area'), 'touchEnd', { nativeEvent: { pageX: 60, pageY: 700 } });
  fireEvent.press(button('Close'));
  expect(screen.getByTestId('tap-shield')).toHaveStyle({ left: 12, top: 652 });
  await waitFor(() => expect(screen.queryByTestId('tap-shield')).toBeNull());
  expect(button('Exact cash')).toBeEnabled();
  act(() => Dimensions.set({ window }));
});

test('an expired item asks first, and the scan behind it waits for the answer', async () => {
  await openTill();
  await scan(EXPIRED_PEN, '3017620422003');
  fireEvent.press(await screen.findByRole('button', { name: 'Put it aside' }));
  await expectTotal('€3.50');
});

test('a quick key and a scan that each have a question both get their answer', async () => {
  await openTill();
  fireEvent.press(button('Quick keys'));
  const bananas = await screen.findByText('Bananes');
  scanStream.scan(EXPIRED_PEN, 'serial');
  fireEvent.press(bananas);
  // The scan puts the keys away as it reaches the till.
  await waitFor(() => expect(bananas).not.toBeOnTheScreen());

  fireEvent.press(button('1'));
  fireEvent.press(button('Add'));
  fireEvent.press(await screen.findByRole('button', { name: 'Sell anyway' }));
  await expectTotal('€3.99');
});

test('an approved card that could not be saved is asked for again', async () => {
  const data = await openTill();
  const cart = await openCart(data);
  await act(async () => data.sync.state.setState({ online: true }));
  await scan(PEN);
  await expectTotal('€2.00');
  const { payment } = await act(() => cart.startCard('2.00'));
  jest.spyOn(data, 'api').mockResolvedValue({ id: payment.id, status: 'approved', terminalRef: 'A1' });
  jest.spyOn(cart, 'settleCard').mockRejectedValueOnce(new Refusal('invalid'));

  fireEvent.press(button('Pay'));
  await waitFor(() => {
    const retry = screen.queryByRole('button', { name: 'Retry' });
    if (retry) fireEvent.press(retry);
    expect(button('No receipt')).toBeOnTheScreen();
  });
});

test('a wrong check digit, an unknown code and a retired item each say their own thing, and sell nothing', async () => {
  const data = await openTill();
  await scan('4006381333932');
  await screen.findByText('Barcode misread');
  await scan('9529999999993');
  await screen.findByText('Item not found');
  expect(button('Search by name')).toBeEnabled();

  const [pen] = await findBySku(data, 'MAI-101');
  await data.db.transaction((tx) => feed.products.apply(tx, data.storeId(), [{ ...pen, active: false }]));
  await scan(PEN);
  await screen.findByText('Item no longer sold');
  expect(screen.getByText(pen.name)).toBeOnTheScreen();
  fireEvent.press(button('Close'));
  await expectTotal('€0.00');
});

test('an exclusive store adds its tax, and a Rounding line makes the lines add up', async () => {
  const data = await openTill({ taxMode: 'exclusive' });
  const cart = await openCart(data);
  const product = { ...(await findBySku(data, 'MAI-101'))[0], unit: 'kg' };
  // Each weighing is 1.005, shown as 1.01. Together they are 2.01, and 20% of that is 0.40.
  for (const qty of ['0.5', '0.5']) await act(() => cart.add({ product, qty, unitPrice: '2.01' }));
  await expectTotal('€2.41');
  expect(screen.root).toHaveTextContent(/Rounding-€0\.01.*VAT€0\.40/);
});

test('Pay asks for the PIN once the cart has shrunk under its discount', async () => {
  const data = await openTill();
  const cart = await openCart(data);
  await scan(...Array(5).fill(PEN));
  await expectTotal('€10.00');
  await act(() => cart.setDiscount({ discount: { kind: 'amount', value: '1' } }));
  await act(() => cart.setQuantity(cart.state.getState().markedId, '1'));
  fireEvent.press(button('Pay'));
  await screen.findByText('Discount of €1.00, up to 50% off');
  expect(screen.queryByRole('button', { name: 'Card' })).toBeNull();
});

test('with no terminal and no mail server, Card is off and says why, and Email says why once tapped', async () => {
  const data = await openTill({ cardMode: 'none', mail: false });
  await act(async () => data.sync.state.setState({ online: true }));
  await scan(PEN);
  await expectTotal('€2.00');
  fireEvent.press(button('Pay'));
  expect(button('Card')).toBeDisabled();
  expect(screen.getByText('No card terminal is set up for this store.')).toBeOnTheScreen();

  const noMail = 'Email is unavailable: no mail server is set up.';
  await pressUntil('Cash', () => expect(button('Email')).toBeOnTheScreen());
  expect(screen.queryByText(noMail)).toBeNull();
  await pressUntil('Email', () => expect(screen.getByText(noMail)).toBeOnTheScreen());
});

test('the demo’s receipt and its email say that they are a demo', async () => {
  await openTill();
  await scan(PEN);
  await expectTotal('€2.00');
  fireEvent.press(button('Pay'));
  await pressUntil('Cash', () => expect(button('Show the receipt')).toBeOnTheScreen());
  await pressUntil('Show the receipt', () =>
    expect(screen.getByText('DEMO - NOT A REAL RECEIPT')).toBeOnTheScreen(),
  );
  await pressUntil('Email', () =>
    expect(screen.getByText('Demo: no email really leaves.')).toBeOnTheScreen(),
  );
});

test('an error does not outlive its cart', async () => {
  const cart = await openCart(await openTill());
  await scan(PEN);
  await expectTotal('€2.00');
  act(() => toast('That failed', { tone: 'bad' }));
  await act(() => cart.setQuantity(cart.state.getState().markedId, '2'));
  expect(screen.getByText('That failed')).toBeOnTheScreen();
  await act(() => cart.park());
  expect(screen.queryByText('That failed')).toBeNull();
});
