import { act, fireEvent, screen } from '@testing-library/react-native';
import { openDevice, renderAlone } from '../../../testing/renderApp';
import { chosenTerminal } from '../../data/cards/terminalChoice';
import TerminalSettings from './TerminalSettings';

test('a till chooses its terminal among the store’s, and a simulated one is marked as a demo', async () => {
  const device = await openDevice();
  const { data } = device;
  data.session.state.setState({ store: { ...data.store(), terminalIds: ['T1', 'T2'] } });
  await renderAlone(<TerminalSettings />, { device });
  await screen.findByText(/^Choose the terminal/);
  expect(screen.getByText(/^Demo terminal/)).toBeOnTheScreen();

  await act(async () => fireEvent.press(screen.getByRole('radio', { name: 'T2' })));
  await screen.findByRole('radio', { name: 'T2', checked: true });
  expect(await chosenTerminal(data.db, data.store())).toBe('T2');
});
