import { radio, READER } from '../../../testing/fakeBluetooth';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderAlone } from '../../../testing/renderApp';
import ScanSources from '../../components/scan/ScanSources';
import ReaderSettings from './ReaderSettings';

const press = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

test('pairing leads through permission, power, the list and a failed try, and remembers the reader', async () => {
  Object.assign(radio, {
    permitted: false,
    answer: 'never_ask_again',
    on: false,
    paired: [],
    inReach: false,
  });
  await renderAlone(
    <>
      <ReaderSettings />
      <ScanSources />
    </>,
    { username: null },
  );
  await press('Choose a serial reader');
  if (Platform.OS === 'android') {
    await press('Allow');
    await screen.findByRole('button', { name: 'Open settings' });
    radio.permitted = true;
    await press('Turn on');
  } else {
    await screen.findByText('Bluetooth is off');
    radio.on = true;
  }
  await screen.findByText('No paired device');
  radio.paired = [READER];
  await press(/^Serial reader/);
  await screen.findByText(/doesn’t answer/);
  radio.inReach = true;
  await press('Retry');

  await screen.findByText('Reader connected');
  expect(await AsyncStorage.getItem('preferences')).toContain(READER.address);

  await press('Forget this reader');
  await waitFor(() => expect(radio.isLinked()).toBe(false));
  expect(screen.queryByText('Reader connected')).toBeNull();
});
