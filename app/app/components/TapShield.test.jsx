import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { renderAlone } from '../../testing/renderApp';
import Confirm from '../modals/Confirm';

const Question = () => {
  const [isOpen, setOpen] = useState(true);
  return isOpen && <Confirm title="Sure?" onConfirm={() => {}} onCancel={() => setOpen(false)} />;
};

test('the place of a tap that closed a dialog is covered for a moment', async () => {
  await renderAlone(<Question />);
  expect(screen.queryByTestId('tap-shield')).toBeNull();

  fireEvent(screen.getByTestId('touch-area'), 'touchEnd', { nativeEvent: { pageX: 100, pageY: 400 } });
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(screen.getByTestId('tap-shield')).toHaveStyle({ left: 52, top: 352, width: 96, height: 96 });
  await waitFor(() => expect(screen.queryByTestId('tap-shield')).toBeNull());
});
