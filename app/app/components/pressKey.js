import { LIMITS } from '../../../rules/index.js';

/** The text of a keypad after a key, or null when that key has no place there. */
export const pressKey = (text, key, { places, maxLength = Infinity, digitsOnly }) => {
  if (key === 'Backspace') return text.slice(0, -1);
  if (text.length >= maxLength) return null;
  const [whole, fraction] = text.split('.');
  if (key === '.' || key === ',') {
    return !digitsOnly && places > 0 && fraction === undefined ? `${whole || '0'}.` : null;
  }
  if (!/^\d$/.test(key)) return null;
  if (digitsOnly) return text + key;
  if (fraction !== undefined) return fraction.length < places ? text + key : null;
  if (whole === '0') return key;
  return whole.length < LIMITS.wholeDigits ? text + key : null;
};
