import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { fillIn, renderApp } from '../../../../testing/renderApp';
import { getDelivery } from '../../../data/warehouse/deliveries.js';
import { readPhoto } from '../../../data/warehouse/photos.js';
import { scanStream } from '../../../devices/scanStream';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const deliveryId = 'bl-1001';
const JPEG = '/9j/4AECA//Z';

const press = async (name) => {
  const button = await screen.findByRole('button', { name, disabled: false });
  // The press is not awaited, since its action may wait for the answer to a question.
  await act(async () => {
    fireEvent.press(button);
  });
};

const openLine = async () => {
  const { data } = await renderApp({
    username: 'receiver',
    route: 'ReceivingDetail',
    params: { deliveryId },
  });
  await press(/Pâte à tartiner/);
  return data;
};

test('a line says what is wrong beside the field, and validates once it is right', async () => {
  await openLine();
  await fillIn('Rejected', '4');
  await waitFor(() => expect(screen.getByLabelText('Accepted').props.value).toBe('6'));
  await press('Save');
  await screen.findByText('Choose a reason for the rejected quantity.');

  fireEvent.press(screen.getByRole('radio', { name: 'Damaged' }));
  await fillIn('Accepted', '7');
  await screen.findByText('Accepted and rejected add up to more than was delivered.');
  await fillIn('Accepted', '6');
  await waitFor(() => expect(screen.queryByText(/add up to more/)).toBeNull());
  await press('Save');
  await screen.findByText('Partial');
  await press('Validate');
  await screen.findByText('Delivery validated');
});

test('a denied camera is explained, and a photo is shrunk by its longest side and saved with the line', async () => {
  const data = await openLine();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await press('Take a photo');
  await screen.findByText(/Camera access is off/);
  expect(launchCameraAsync).not.toHaveBeenCalled();

  const context = {
    resize: jest.fn(),
    renderAsync: async () => ({ saveAsync: async () => ({ base64: JPEG }) }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT' });
  await press('Take a photo');
  await screen.findByText(/no camera app/);
  launchCameraAsync.mockRejectedValueOnce({ code: 'ERR_USER_REJECTED_PERMISSIONS' });
  await press('Take a photo');
  await screen.findByText(/Camera access is off/);

  launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///carton.jpg', width: 3000, height: 4000 }] });
  await press('Take a photo');
  await screen.findByLabelText('Photo of the goods');
  expect(context.resize).toHaveBeenCalledWith({ height: 1280 });

  await press('Save');
  await screen.findByText('Photo');
  const [{ photoId }] = (await getDelivery(data, deliveryId)).lines;
  expect(await readPhoto(data, photoId)).toBe(JPEG);
});

test('6 accepted of 10 and a tap on Damaged rejects the other 4', async () => {
  const data = await openLine();
  await fillIn('Accepted', '6');
  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Damaged' })));
  await press('Save');
  await screen.findByText('Partial');
  const [line] = (await getDelivery(data, deliveryId)).lines;
  expect(line).toMatchObject({ acceptedQty: '6', rejectedQty: '4', reason: 'damaged' });
});

test('half a piece and a reason with nothing rejected are refused, and a barcode as a quantity is asked about', async () => {
  const data = await openLine();
  const damaged = () => act(async () => fireEvent.press(screen.getByRole('radio', { name: 'Damaged' })));
  await damaged();
  await press('Save');
  await screen.findByText(/Type the rejected quantity/);
  await damaged();
  await fillIn('Delivered (scanned total)', '2,5');
  await screen.findAllByText(/Enter a whole number/);
  await fillIn('Delivered (scanned total)', '96385074');
  await press('Save');
  await screen.findByText('Is that right?');
  expect((await getDelivery(data, deliveryId)).status).toBe('expected');
});

test('a weight label on goods that come by the piece receives one piece', async () => {
  const { data } = await renderApp({
    username: 'receiver',
    route: 'ReceivingDetail',
    params: { deliveryId },
  });
  await screen.findByText(/Pâte à tartiner/);
  await act(() => scanStream.scan('01095200000100103103001350', 'serial'));
  await screen.findByText('Not ordered');
  expect((await getDelivery(data, deliveryId)).lines[1].acceptedQty).toBe('1');
});

const onAndroid = Platform.OS === 'android' ? test : test.skip;

onAndroid('a form and its photo come back once, after the app was ended behind the camera', async () => {
  const data = await openLine();
  const relaunch = () => {
    screen.unmount();
    return renderApp({ device: { data }, route: 'ReceivingDetail', params: { deliveryId } });
  };
  await fillIn('Rejected', '4');
  fireEvent.press(screen.getByRole('radio', { name: 'Damaged' }));
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockClear().mockReturnValue(new Promise(() => {}));
  const take = screen.getByRole('button', { name: 'Take a photo' });
  await act(async () => void fireEvent.press(take));
  await waitFor(() => expect(launchCameraAsync).toHaveBeenCalled());

  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: async () => ({ saveAsync: async () => ({ base64: JPEG }) }),
  });
  getPendingResultAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{ uri: 'file:///carton.jpg', width: 800, height: 600 }],
  });
  await relaunch();
  await screen.findByLabelText('Photo of the goods');
  await press('Save');
  await screen.findByText('Partial');
  const line = (await getDelivery(data, deliveryId)).lines.find(({ checked }) => checked);
  expect(line).toMatchObject({ acceptedQty: '6', rejectedQty: '4', reason: 'damaged' });
  expect(await readPhoto(data, line.photoId)).toBe(JPEG);

  await relaunch();
  await screen.findByText('Partial');
  expect(screen.queryByLabelText('Rejected')).toBeNull();
});
