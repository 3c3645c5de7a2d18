import { fireEvent, screen } from '@testing-library/react-native';
import { MAX_ATTEMPTS } from '../../../../rules/index.js';
import { openDevice, renderApp } from '../../../testing/renderApp';
import { saveRefunds } from '../../data/cards/refundList.js';
import { findBySku } from '../../data/catalog/index.js';
import { openCart } from '../../data/till/cart.js';

// An offline sale, left as five refusals by the server would leave it.
const withRefusedSale = async (username, prepare) => {
  const device = await openDevice({ username });
  const cart = await openCart(device.data);
  const [product] = await findBySku(device.data, 'MAI-101');
  await cart.add({ product });
  const { sale } = await cart.payCash('2.00');
  await device.data.db.run(
    "UPDATE outbox SET state = 'refused', attempts = ?, last_error = ? WHERE entity_type = 'sale'",
    [MAX_ATTEMPTS, JSON.stringify({ code: 'too_large', message: 'Server text' })],
  );
  await prepare?.(device.data, sale);
  await renderApp({ device, route: 'SyncCenter' });
  await screen.findByText(`Sale ${sale.number}`);
  return sale;
};

test('a cashier reads a translated error and can retry, but not resolve', async () => {
  await withRefusedSale('cashier');
  expect(screen.getByText(/This is too large to send/)).toBeTruthy();
  expect(screen.queryByText(/Server text/)).toBeNull();
  expect(screen.queryByRole('button', { name: 'Resolve' })).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await screen.findByText('Not everything went through. Nothing is lost.');
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('resolving a sale takes its queued card refund off Home', async () => {
  const request = { id: 'refund', status: 'queued', seq: 0, createdAt: '2026-07-14T10:00:00.000Z' };
  await withRefusedSale('manager', (data, sale) =>
    data.db.transaction((tx) => saveRefunds(tx, data.storeId(), [{ ...request, saleId: sale.id }])),
  );
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await screen.findByRole('button', { name: 'Card refunds, 1 to do' });
  fireEvent.press(screen.getByTestId('open-SyncCenter'));
  fireEvent.press(await screen.findByRole('button', { name: 'Resolve' }));
  fireEvent.press(screen.getByRole('button', { name: 'Resolve' }));
  await screen.findByText('Resolved, and written to the activity log');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await screen.findByRole('button', { name: 'Card refunds' });
});

test('a manager resolves it, and the activity log keeps its figures', async () => {
  const sale = await withRefusedSale('manager');
  fireEvent.press(screen.getByRole('button', { name: 'Resolve' }));
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Keyed in the ERP');
  fireEvent.press(screen.getByRole('button', { name: 'Resolve' }));
  await screen.findByText('Resolved, and written to the activity log');

  fireEvent.press(screen.getByTestId('back'));
  fireEvent.press(await screen.findByTestId('open-ActivityLog'));
  fireEvent.press(await screen.findByText('Sync conflict resolved'));
  for (const text of [sale.number, '€2.00', 'Keyed in the ERP']) expect(screen.getByText(text)).toBeTruthy();
});

test("a refusal that this app has no sentence for shows the server's own", async () => {
  const error = JSON.stringify({ code: 'from_a_newer_server', message: 'The period is closed' });
  await withRefusedSale('cashier', (data) => data.db.run('UPDATE outbox SET last_error = ?', [error]));
  expect(screen.getByText('The server refused this: The period is closed')).toBeTruthy();
});

test('Sync now leaves the count of tries as it is', async () => {
  await withRefusedSale('cashier', (data) => data.db.run("UPDATE outbox SET state = 'queued', attempts = 3"));
  fireEvent.press(await screen.findByRole('button', { name: 'Sync now' }));
  await screen.findByText('Not everything went through. Nothing is lost.');
  expect(screen.getAllByText(/Try 3 of 5/).length).toBeGreaterThan(0);
});
