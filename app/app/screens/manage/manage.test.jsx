import { act, fireEvent, screen } from '@testing-library/react-native';
import { fillIn, openDevice, renderAlone, renderApp } from '../../../testing/renderApp';
import { scanStream } from '../../devices/scanStream';
import { getServerUrl } from '../../devices/server';
import ImportScreen from './import/ImportScreen';
import StaffScreen from './StaffScreen';

jest.mock('../scanning/CameraPane', () => () => null);

// As expo-file-system's source has it: a choice is `{ result, canceled }`, and Android may name a file by a number.
jest.mock('expo-file-system', () => ({
  File: {
    pickFileAsync: async () => {
      const bytes = Buffer.from('sku,name,price,vat\nBOWL,Bowl,12,20');
      const result = {
        name: 'msf:31',
        type: 'text/csv',
        size: bytes.length,
        base64: async () => bytes.toString('base64'),
      };
      return { canceled: false, result };
    },
  },
}));

const press = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

// By itself, since Jest cannot follow the hub's `import()`.
const openOnline = async (Screen) => {
  const device = await openDevice({ username: 'manager' });
  device.network.offline = false;
  await device.data.sync.once();
  return renderAlone(<Screen />, { device });
};

test("a phone takes the server's address from a QR code, and from no other code", async () => {
  await renderApp({ device: await openDevice({ username: null, getServerUrl }) });
  const scan = async (text) => {
    await press('Scan the server’s QR code');
    await act(async () => scanStream.scan(text, 'camera'));
  };
  await scan('WIFI:S:shop;;');
  await screen.findByRole('alert');
  await scan('https://shop.example.test');
  expect(screen.getByLabelText('Server address').props.value).toBe('https://shop.example.test');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a form names a bad field, and keeps what was typed', async () => {
  await openOnline(StaffScreen);
  await press('New account');
  await fillIn('Name', 'Saturday till');
  await fillIn('Username', 'cashier');
  await fillIn('Password', 'long enough');
  await press('Save');
  await screen.findByText('There is already an account with this username.');
  expect(screen.getByLabelText('Name').props.value).toBe('Saturday till');
});

test("a file from the phone's picker gets its preview", async () => {
  await openOnline(ImportScreen);
  await press('Choose a file');
  await screen.findByText('Bowl (BOWL)');
});
