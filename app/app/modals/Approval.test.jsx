import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderAlone } from '../../testing/renderApp';
import Dialog from '../components/Dialog';
import Approval from './Approval';

const subject = { action: 'discount', entityId: 'cart-1' };

const enter = (pin) => {
  for (const digit of pin) fireEvent.press(screen.getByRole('button', { name: digit }));
  fireEvent.press(screen.getByRole('button', { name: 'Approve' }));
};

test('a wrong PIN is refused, and the right one signs the subject, offline and over another dialog', async () => {
  const onApproved = jest.fn();
  await renderAlone(
    <>
      <Dialog title="Discount" />
      <Approval subject={subject} onApproved={onApproved} onCancel={jest.fn()} />
    </>,
  );
  expect(screen.queryByText('Discount')).toBeNull();

  enter('111111');
  await screen.findByText('Wrong PIN');
  expect(onApproved).not.toHaveBeenCalled();

  enter('246810');
  await waitFor(() => expect(onApproved).toHaveBeenCalledTimes(1));
  expect(onApproved.mock.calls[0][0]).toMatchObject({ subject, proof: expect.any(String) });
});

test('five wrong PINs lock out even the right one', async () => {
  const onApproved = jest.fn();
  await renderAlone(<Approval subject={subject} onApproved={onApproved} onCancel={jest.fn()} />);
  for (let tries = 0; tries < 5; tries += 1) {
    enter('111111');
    await screen.findByText('Wrong PIN');
  }
  enter('246810');
  await screen.findByText(/Too many wrong PINs. Try again in \d+ s/);
  expect(onApproved).not.toHaveBeenCalled();
});
