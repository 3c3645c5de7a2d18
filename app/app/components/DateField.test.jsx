import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderAlone } from '../../testing/renderApp';
import DateField from './DateField';

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

// Android's dialog answers once, at OK. iOS's calendar reports each change of date, and only a change.
const pick = Platform.select({
  android: (...dates) => {
    const [{ value, onValueChange }] = DateTimePickerAndroid.open.mock.lastCall;
    onValueChange({}, dates.at(-1) ?? value);
  },
  ios: (...dates) => {
    for (const date of dates) fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
    press('Confirm');
  },
});

test('the day that the picker opens on can be chosen, and so can one in another month', async () => {
  const onChange = jest.fn();
  await renderAlone(<DateField label="Day" value="" max="2026-07-14" onChange={onChange} />);
  press(/^Day/);
  pick();
  press(/^Day/);
  pick(new Date(2026, 4, 14), new Date(2026, 4, 2, 23, 30));
  expect(onChange.mock.calls).toEqual([['2026-07-14'], ['2026-05-02']]);
});
