import { act, fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { AppState, Linking } from 'react-native';
import { renderAlone } from '../../../testing/renderApp';
import { scanFeedback } from '../../devices/scanFeedback';
import { scanStream } from '../../devices/scanStream';
import CameraPane from './CameraPane';
import { useProductScan } from './useProductScan';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
}));

const PEN = '4006381333931';

let hits;

const Basket = () => (
  <>
    {useProductScan({ onProduct: (hit) => hits.push(hit) })}
    <CameraPane onClose={() => {}} />
  </>
);

const open = (permission) => {
  hits = [];
  Camera.requestCameraPermissionsAsync.mockResolvedValue(permission);
  return renderAlone(<Basket />);
};

const camera = () => screen.getByTestId('camera', { includeHiddenElements: true });
const see = (barcode) => act(async () => camera().props.onBarcodeScanned(barcode));
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('a label in view counts once, half a symbol never, and the torch follows its button', async () => {
  await open({ granted: true });
  for (let frame = 0; frame < 5; frame += 1) await see({ type: 'ean13', data: PEN });
  await see({ type: 'itf14', data: '140063' });
  await see({ type: 'upc_e', data: '17810449' });
  await see({ type: 'upc_e', data: '0178100000449' });
  await see({
    type: 'datamatrix',
    data: '011400638133393810A17991231',
    raw: '011400638133393810A\u001d17991231',
  });
  expect(hits).toMatchObject([{ code: PEN }, { qty: '10', lot: 'A', expiry: '2099-12-31' }]);
  expect(scanFeedback.mock.calls).toEqual([['accepted'], ['accepted']]);

  await press('Turn the torch on');
  expect(camera().props.enableTorch).toBe(true);
  await act(async () => camera().props.onMountError({ message: 'in use' }));
  expect(screen.getByText('No camera available')).toBeOnTheScreen();
});

test('a label counts only once its middle is inside the viewfinder', async () => {
  await open({ granted: true });
  const layout = { x: 64, y: 16, width: 260, height: 190 };
  fireEvent(screen.getByTestId('viewfinder', { includeHiddenElements: true }), 'layout', {
    nativeEvent: { layout },
  });
  const seeAt = (x, y) => {
    const cornerPoints = [
      [-60, -20],
      [60, -20],
      [60, 20],
      [-60, 20],
    ].map(([dx, dy]) => ({ x: x + dx, y: y + dy }));
    return see({ type: 'ean13', data: PEN, cornerPoints });
  };
  for (const [x, y] of [
    [190, -90],
    [190, 300],
    [30, 110],
    [350, 110],
  ])
    await seeAt(x, y);
  expect(hits).toEqual([]);
  for (const y of [200, 210, 200]) await seeAt(190, y);
  expect(hits).toHaveLength(1);
});

test('denied, the reader goes on; denied for good, the settings bring the camera back', async () => {
  await open({ granted: false, canAskAgain: true });
  expect(screen.getByText('Camera access denied')).toBeOnTheScreen();
  await act(() => scanStream.scan(PEN, 'serial'));
  expect(hits).toHaveLength(1);

  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  await press('Retry');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  await act(() => onChange('active'));
  expect(camera()).toBeTruthy();
});
