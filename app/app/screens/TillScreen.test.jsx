import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderAlone } from '../../testing/renderApp';
import { scanStream } from '../devices/scanStream';
import TillScreen from './TillScreen';

const PEN = '4006381333931';
const EXPIRED_PEN = '010400638133393117220901';

const button = (name) => screen.getByRole('button', { name });
const expectTotal = (text) => waitFor(() => expect(screen.getByTestId('cart-total')).toHaveTextContent(text));
const scan = (...codes) => act(async () => codes.forEach((code) => void scanStream.scan(code, 'serial')));

const openTill = async () => {
  const { data } = await renderAlone(<TillScreen />);
  await screen.findByTestId('cart-total');
  return data;
};

test('offline, a scanned cart is paid in cash, and a scan on its receipt starts the next sale', async () => {
  const data = await openTill();
  await scan(PEN, '14006381333938');
  await expectTotal('€22.00');

  fireEvent.press(button('Pay'));
  expect(button('Card')).toBeDisabled();
  // The keys ignore the second half of a double tap on Pay, so press until they listen.
  await waitFor(() => {
    const note = screen.queryByRole('button', { name: '€30.00 in cash' });
    if (note) fireEvent.press(note);
    expect(button('No receipt')).toBeOnTheScreen();
  });
  expect(await data.db.all('SELECT cash_minor FROM ledger')).toEqual([{ cash_minor: 2200 }]);

  await scan(PEN);
  await expectTotal('€2.00');
});

test('an expired item asks first, and the scan behind it waits for the answer', async () => {
  await openTill();
  await scan(EXPIRED_PEN, '3017620422003');
  fireEvent.press(await screen.findByRole('button', { name: 'Put it aside' }));
  await expectTotal('€3.50');
});
