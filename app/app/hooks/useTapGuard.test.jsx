import { act, renderHook } from '@testing-library/react-native';
import { useTapGuard } from './useTapGuard';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a rest that starts just as the last one ends is whole, and ends too', () => {
  const { result } = renderHook(() => useTapGuard(true));
  const [, rest, unlessResting] = result.current;
  const tap = unlessResting(() => 'heard');

  act(() => {
    jest.runOnlyPendingTimers();
    rest();
  });
  expect(tap()).toBeUndefined();
  act(() => jest.runOnlyPendingTimers());
  expect([result.current[0], tap()]).toEqual([undefined, 'heard']);
});
