import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { openDevice, renderApp } from '../../../../testing/renderApp';
import { scanStream } from '../../../devices/scanStream';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));

const press = async (name, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};

test('goods scanned with a Bluetooth reader are sent offline, and their note reaches the system’s print dialog', async () => {
  await renderApp({ device: await openDevice({ username: 'receiver' }), route: 'StockOperation' });
  await press('Send', 'radio');
  await press('To, Store…');
  await press('To Halle des Pros');
  await act(() => scanStream.scan('14006381333938', 'serial'));
  expect(await screen.findByTestId('operation-line')).toHaveTextContent(/Surligneur.*10$/);
  await press('Send the goods');
  await press('Print the note');

  await waitFor(() => expect(printAsync).toHaveBeenCalledTimes(1));
  expect(printAsync.mock.calls[0][0].html).toMatch(
    /Delivery note TR-\w{8}.*<svg.*Halle des Pros.*Surligneur/s,
  );
});
