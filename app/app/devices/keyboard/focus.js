import { createRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

/** The unseen field that takes a reader's keys. */
export const keyCatcher = createRef();

/** Leaves whichever field is being typed in. The catcher keeps the focus, as a scan may be half-way through. */
export const leaveField = () => {
  if (TextInput.State.currentlyFocusedInput() === keyCatcher.current) return;
  Keyboard.dismiss();
  keyCatcher.current?.focus();
};
