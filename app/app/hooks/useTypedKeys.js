import { scanStream } from '../devices/scanStream';
import { useFrontListener } from './useFrontListener';

/**
 * Calls `handler(key)` for each key that a person, never a reader, presses on a hardware keyboard outside a text
 * field: a character, or a name such as 'Enter' or 'Backspace'.
 */
export const useTypedKeys = (handler, { enabled = true } = {}) =>
  useFrontListener(scanStream.onKey, handler, enabled);
