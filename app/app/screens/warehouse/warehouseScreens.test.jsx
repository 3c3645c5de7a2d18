import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { openDevice, renderAlone, renderApp } from '../../../testing/renderApp';
import { WorkStatus } from './status';
import { scanStream } from '../../devices/scanStream';

const FLOUR = '9520000010010';

const tap = async (finding) => {
  const control = await finding;
  await act(async () => fireEvent.press(control));
};
const press = (name, role = 'button') => tap(screen.findByRole(role, { name }));
const scan = (code) => act(() => scanStream.scan(code, 'serial'));

test('each status has its colour', async () => {
  const colours = {
    accepted: ['Accepted', 'ok'],
    completed: ['Completed', 'ok'],
    partial: ['Partial', 'warn'],
    in_progress: ['In progress', 'warn'],
    rejected: ['Rejected', 'bad'],
    not_ordered: ['Not ordered', 'neutral'],
  };
  await renderAlone(Object.keys(colours).map((status) => <WorkStatus key={status} status={status} />));
  for (const [word, colour] of Object.values(colours)) {
    expect(screen.getByText(word).props.className.split(' ')).toContain(`text-${colour}`);
  }
});

test.each([
  ['SalesHistory', 'New sale'],
  ['ReceivingList', 'Scan note'],
  ['PickingList', 'Refresh'],
  ['CountSetup', 'Start count'],
  ['StockLookup', 'Scan an item'],
  ['SyncCenter', 'Sync now'],
  ['Refunds', 'Find a sale'],
])('an empty %s says "Nothing yet" and offers "%s"', async (route, action) => {
  const device = await openDevice({ username: 'manager' });
  await device.data.db.run('DELETE FROM documents');
  await renderApp({ device, route });
  expect(await screen.findByText(/^Nothing yet/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: action })).toBeEnabled();
});

test('orders are filtered by type and by status', async () => {
  const expectOrders = (...references) =>
    waitFor(() =>
      expect(screen.queryAllByText(/^CMD-/).map(({ props }) => props.children)).toEqual(references),
    );
  await renderApp({ username: 'picker', route: 'PickingList' });
  await press(/CMD-1002/);
  await screen.findByTestId('pick-step');
  await scan('LOC-A-03');
  await tap(screen.getByTestId('back'));

  await press(/^Type,/);
  await press('Customer');
  await expectOrders('CMD-1002', 'CMD-1001');
  await press(/^Status,/);
  await press('In progress');
  await expectOrders('CMD-1002');
  await press(/^Status,/);
  await press('Completed');
  await press('Show all');
  await expectOrders('CMD-1002', 'CMD-1001', 'CMD-1003');
});

test('a product is counted by scanning it at each location, and what was expected shows only afterwards', async () => {
  await renderApp({ username: 'counter', route: 'CountSetup' });
  await screen.findByRole('checkbox', { name: 'A-01' });
  await scan(FLOUR);
  await press('Start count');
  await screen.findByTestId('count-line');
  for (const code of ['LOC-A-01', FLOUR, FLOUR]) await scan(code);
  expect(await within(screen.getByTestId('count-line')).findByText('2')).toBeOnTheScreen();
  expect(screen.queryByText(/12/)).toBeNull();

  await press('Submit');
  expect(await screen.findByText('1 item is not counted')).toBeOnTheScreen();
  await press('Leave their stock as it is');
  expect(await screen.findByTestId('count-discrepancy')).toHaveTextContent(
    /A-01 · Expected 12 · Counted 2−10/,
  );
});

test('scanning an item keeps the locations chosen for a count, and it is counted where it is kept', async () => {
  await renderApp({ username: 'counter', route: 'CountSetup' });
  await screen.findByRole('checkbox', { name: 'A-01' });
  for (const code of ['LOC-A-01', 'LOC-A-03', 'EPI-005']) await scan(code);
  await press('Start count');
  await screen.findByText('0 of 10 counted');
  await scan('EPI-005');
  await press('A-02');
  await screen.findByText('1 of 10 counted');
  expect(screen.getByText('A-02')).toBeOnTheScreen();
  expect(screen.getByTestId('count-line')).toHaveTextContent(/EPI-0051/);
});

test('confirming an order with nothing picked is asked about', async () => {
  await renderApp({ username: 'picker', route: 'PickingRun', params: { orderId: 'cmd-1001' } });
  await screen.findByTestId('pick-step');
  await waitFor(() => {
    if (!screen.queryByText('Nothing is picked'))
      fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));
    expect(screen.getByText('Nothing is picked')).toBeOnTheScreen();
  });
});
