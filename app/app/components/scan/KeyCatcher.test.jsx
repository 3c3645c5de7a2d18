import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { keyCatcher, leaveField } from '../../devices/keyboard/focus';
import { useScan, useTypedKeys } from '../../hooks/useScan';
import TextField from '../TextField';
import KeyCatcher from './KeyCatcher';

const PEN = '4006381333931';
const SPREAD = '3017620422003';
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

let heard;

const Counter = () => {
  const [amount, setAmount] = useState('12');
  useScan((text) => heard.scans.push(text));
  useTypedKeys((key) => heard.keys.push(key));

  const handleChange = (text) => {
    heard.amounts.push(text);
    setAmount(text);
  };

  return (
    <>
      <TextField
        label="Amount"
        value={amount}
        onChangeText={handleChange}
        onSubmitEditing={() => heard.keys.push('submit')}
      />
      <KeyCatcher />
    </>
  );
};

/** A native field reports its whole text after each key. */
const typeInto = async (field, before, keys, gapMs = 2) => {
  for (let count = 1; count <= keys.length; count += 1) {
    fireEvent.changeText(field, before + keys.slice(0, count));
    await pass(gapMs);
  }
};

const catcher = () => screen.getByTestId('key-catcher', { includeHiddenElements: true });
const amount = () => screen.getByLabelText('Amount');

beforeEach(() => {
  jest.useFakeTimers();
  heard = { scans: [], keys: [], amounts: [] };
  render(<Counter />);
});

afterEach(() => jest.useRealTimers());

test('fifty scans 20 ms apart stay fifty, also when the phone reports many keys at once', async () => {
  const codes = Array.from({ length: 50 }, (_, place) => (place % 3 ? PEN : SPREAD));
  for (let count = 1; count <= codes.length; count += 1) {
    const text = `${codes.slice(0, count).join('\n')}\n`;
    fireEvent.changeText(catcher(), text.slice(0, -6));
    fireEvent.changeText(catcher(), text);
    await pass(20);
  }
  expect(heard).toEqual({ scans: codes, keys: [], amounts: [] });
  expect(catcher().props.showSoftInputOnFocus).toBe(false);
});

test('Tab ends a scan, and so does silence, before and after the field is emptied', async () => {
  await typeInto(catcher(), '', PEN);
  fireEvent(catcher(), 'blur');
  await pass(1);
  expect(heard.scans).toEqual([PEN]);
  await pass(3000);
  await typeInto(catcher(), '', PEN);
  await pass(200);
  expect(heard.scans).toEqual([PEN, PEN]);
});

test('a person’s keys are no scan', async () => {
  await typeInto(catcher(), '', '246810\n', 120);
  expect(heard).toEqual({ scans: [], keys: [...'246810', 'Enter'], amounts: [] });
});

test('a scan never becomes the value of a focused field, and never submits it', async () => {
  // The second scan starts before the native field has been put back.
  for (const [before, code] of [
    ['12', PEN],
    [`12${PEN}`, SPREAD],
    ['12', PEN],
  ]) {
    await typeInto(amount(), before, code);
    fireEvent(amount(), 'submitEditing');
    await pass(20);
  }
  await pass(200);
  expect(heard).toEqual({ scans: [PEN, SPREAD, PEN], keys: [], amounts: [] });
  expect(amount()).toHaveDisplayValue('12');
});

test('a scan survives a freeze of the app in its middle', async () => {
  fireEvent.changeText(catcher(), PEN.slice(0, 7));
  const now = jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 900);
  fireEvent.changeText(catcher(), `${PEN}\n`);
  now.mockRestore();
  await pass(200);
  expect(heard.scans).toEqual([PEN]);
});

// Android joins the changes of one frame, and a built-in scanner writes its whole code at once.
test.each([
  ['in pieces', ['12400', '124006381', `12${PEN}`], PEN],
  ['whole', [`12${PEN}`], PEN],
  ['over the selected value', ['400', PEN], PEN],
  ['over a selected value that starts as it does', ['1', '140', '14006381333938'], '14006381333938'],
])('a scan that reaches a field %s leaves its value alone', async (_how, texts, code) => {
  for (const text of texts) {
    fireEvent.changeText(amount(), text);
    await pass(16);
  }
  fireEvent(amount(), 'submitEditing');
  await pass(200);
  expect(heard).toEqual({ scans: [code], keys: [], amounts: [] });
});

test('Android’s second report of a reader’s Enter submits nothing, however late it is handled', async () => {
  await typeInto(amount(), '12', PEN);
  const enter = (text) => fireEvent(amount(), 'submitEditing', { nativeEvent: { text } });
  enter(`12${PEN}`);
  await pass(200);
  enter(`12${PEN}`);
  expect(heard.keys).toEqual([]);
  enter('12');
  expect(heard.keys).toEqual(['submit']);
});

test('a person still types, erases, pastes and submits in that field', async () => {
  await typeInto(amount(), '12', ',5', 150);
  fireEvent.changeText(amount(), '12,');
  fireEvent.changeText(amount(), `12,${PEN}`);
  await pass(200);
  fireEvent(amount(), 'submitEditing');
  expect(heard).toEqual({ scans: [], keys: ['submit'], amounts: ['12,', '12,5', '12,', `12,${PEN}`] });
});

test('a dialog that opens takes the focus from a field at once, and never from a scan under way', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  const focused = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(keyCatcher.current);
  leaveField();
  expect(dismiss).not.toHaveBeenCalled();

  focused.mockReturnValue(amount());
  keyCatcher.current.focus.mockClear();
  leaveField();
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(keyCatcher.current.focus).toHaveBeenCalledTimes(1);
  focused.mockRestore();
});

test('the catcher asks for the focus until the system has given it', async () => {
  const focused = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(keyCatcher.current);
  const { focus } = keyCatcher.current;
  focus.mockClear();
  await pass(450);
  expect(focus).toHaveBeenCalledTimes(2);
  fireEvent(catcher(), 'focus');
  await pass(1000);
  expect(focus).toHaveBeenCalledTimes(2);
  focused.mockRestore();
});
