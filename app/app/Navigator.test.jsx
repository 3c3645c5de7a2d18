import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderAlone, renderApp } from '../testing/renderApp';

afterEach(() => jest.restoreAllMocks());

test('every tile of a manager’s Home opens its screen offline, and Back returns', async () => {
  await renderApp({ username: 'manager', language: 'fr' });
  const tiles = screen.getAllByTestId(/^open-/).map(({ props }) => props.testID);
  expect(tiles).toHaveLength(14);

  for (const tile of tiles) {
    fireEvent.press(screen.getByTestId(tile));
    // A screen that has loaded replaces the header that it showed meanwhile.
    await act(async () => {});
    fireEvent.press(await screen.findByTestId('back'));
    await screen.findByTestId(tile);
  }
}, 180_000);

test('a screen that crashes says so, and can be tried again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  const Fragile = () => {
    if (broken) throw new Error('Broken');
    return <Text>Mended</Text>;
  };
  await renderAlone(<Fragile />);
  expect(screen.getByText('This screen has stopped')).toBeTruthy();

  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByText('Mended')).toBeTruthy();
});
