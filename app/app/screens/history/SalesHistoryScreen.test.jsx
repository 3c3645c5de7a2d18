import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DAY_MS } from '../../../../rules/index.js';
import { openDevice, renderApp } from '../../../testing/renderApp';
import { findByCodes } from '../../data/catalog/index.js';
import { today } from '../../data/history/periods.js';
import { openCart } from '../../data/till/cart.js';

const tap = async (finding) => {
  const control = await finding;
  await act(async () => fireEvent.press(control));
};
const press = (name, role = 'button') => tap(screen.findByRole(role, { name }));

test('offline, a sale is opened from the history and cancelled with a reason and a PIN', async () => {
  const device = await openDevice();
  const [{ product }] = await findByCodes(device.data, ['4006381333931']);
  const cart = await openCart(device.data);
  await cart.add({ product });
  await cart.payCash('5.00');
  await renderApp({ device, route: 'SalesHistory' });

  expect(screen.getByText('This device only')).toBeTruthy();
  expect(screen.queryByRole('button', { name: 'Export to CSV' })).toBeNull();
  await tap(screen.findByTestId('history-entry'));
  await press('Cancel sale');
  await press('Rung up wrongly', 'radio');
  expect(screen.getByTestId('hand-back')).toHaveTextContent(/Cash€2\.00/);
  await press('Ask for the manager’s PIN');
  for (const digit of '246810') await press(digit);
  await press('Approve');
  // The receipt's buttons are deaf at first, against a double tap.
  await screen.findByRole('button', { name: 'No receipt' });
  await act(() => new Promise((resolve) => setTimeout(resolve, 400)));
  await press('No receipt');

  await screen.findByText('This sale was cancelled. Reason: Rung up wrongly');
  expect(screen.queryByRole('button', { name: 'Cancel sale' })).toBeNull();
});

test('the list is filtered by day and by cashier, and yesterday’s sale says why it cannot be cancelled', async () => {
  const device = await openDevice();
  const { clock } = device.data;
  const [{ product }] = await findByCodes(device.data, ['4006381333931']);
  const cart = await openCart(device.data);
  const sell = async (qty) => {
    await cart.add({ product, qty });
    await cart.payCash('10.00');
  };
  await sell('1');
  // Noon in Paris, or an hour off it, on the store's next day.
  const tomorrowNoon = Date.parse(`${today(device.data)}T10:00Z`) + DAY_MS;
  clock.now = () => tomorrowNoon;
  await sell('2');
  await renderApp({ device, route: 'SalesHistory' });
  const expectOnly = (total) =>
    waitFor(() => expect(screen.getByTestId('history-entry')).toHaveTextContent(total, { exact: false }));
  const filterBy = async (cashier) => {
    await press(/^Filters/);
    await press(cashier, 'radio');
    await press('Show sales');
  };

  await expectOnly('€4.00');
  await press('Yesterday', 'radio');
  await expectOnly('€2.00');
  await filterBy('Responsable');
  await screen.findByText('No sale found');
  await filterBy('Caisse');
  await tap(screen.findByTestId('history-entry'));
  await screen.findByText(/can be cancelled only on its own business day/);
  expect(screen.getByRole('button', { name: 'Cancel sale' })).toBeDisabled();
});
