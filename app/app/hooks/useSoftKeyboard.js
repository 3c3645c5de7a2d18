import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

// With a Bluetooth reader or keyboard, iOS reports its thin shortcut bar as a keyboard.
const LOWEST_KEYBOARD = 120;

/** Whether a phone's on-screen keyboard is up. Never in a browser. */
export const useSoftKeyboard = () => {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setShown(endCoordinates.height >= LOWEST_KEYBOARD),
      ),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return shown;
};
