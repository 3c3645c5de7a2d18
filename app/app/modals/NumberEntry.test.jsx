import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { renderAlone } from '../../testing/renderApp';
import NumberEntry from './NumberEntry';

const tap = (...names) => names.forEach((name) => fireEvent.press(screen.getByRole('button', { name })));

afterEach(() => jest.restoreAllMocks());

test('the first key replaces the offered figure, extra decimals are ignored, and a double tap submits once', async () => {
  const onSubmit = jest.fn();
  await renderAlone(<NumberEntry title="Prix" initial="7" places={2} onSubmit={onSubmit} />, {
    language: 'fr',
  });

  tap('0', '1', '2', 'Virgule', '5', 'Virgule', '0', '9');
  expect(screen.getByTestId('number-entry')).toHaveTextContent('12,50');
  tap('Confirmer', 'Confirmer');
  await act(async () => {});
  expect(onSubmit.mock.calls).toEqual([['12.50']]);
});

test('the back button closes the dialog in front, and only that one', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const [behind, front] = [jest.fn(), jest.fn()];
  await renderAlone(
    <>
      <NumberEntry title="Behind" onCancel={behind} />
      <NumberEntry title="Front" onCancel={front} />
    </>,
  );

  const newestFirst = listen.mock.calls.map(([, listener]) => listener).reverse();
  expect(newestFirst.some((listener) => listener())).toBe(true);
  expect([behind.mock.calls.length, front.mock.calls.length]).toEqual([0, 1]);
});

test('an implausible figure is taken only once it is confirmed', async () => {
  const onSubmit = jest.fn();
  await renderAlone(
    <NumberEntry title="Weight" figure={{ kind: 'weight', unit: 'kg' }} onSubmit={onSubmit} />,
  );

  tap('1', '5', '0', '0', 'Confirm');
  await screen.findByText('Is that right?');
  tap('Correct it');
  await act(async () => {});
  expect(onSubmit).not.toHaveBeenCalled();

  tap('Confirm');
  await screen.findByText('Is that right?');
  tap('Yes, keep it');
  await act(async () => {});
  expect(onSubmit.mock.calls).toEqual([['1500']]);
});
