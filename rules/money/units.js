import { Decimal, minorPlaces } from '../decimal.js';
import { LIMITS } from '../limits.js';

// Whole carts are priced on every scan and whole batches on every sync, so this folder counts in BigInt.

const PLACES = LIMITS.decimalPlaces;

const POWERS = Array.from({ length: 2 * PLACES + 1 }, (_, power) => BigInt(`1${'0'.repeat(power)}`));
const tenTo = (power) => POWERS[power];

export const ONE = tenTo(PLACES);
export const HUNDRED = 100n * ONE;

/** A decimal string or a JSON number in millionths. What is left out counts as zero. */
export const toMillionths = (value) => {
  if (!value) return 0n;
  const text = typeof value === 'string' ? value : new Decimal(value).toFixed(PLACES);
  const point = text.indexOf('.');
  if (point < 0) return BigInt(text) * ONE;
  const fraction = text.slice(point + 1, point + 1 + PLACES);
  return BigInt(text.slice(0, point) + fraction) * tenTo(PLACES - fraction.length);
};

/** The exact scale of a quantity times a price: millionths of millionths. */
export const toExact = (amount) => toMillionths(amount) * ONE;

export const exactGross = (line) => toMillionths(line.qty) * toMillionths(line.unitPrice);

export const atLeastZero = (value) => (value < 0n ? 0n : value);

export const addUp = (values) => values.reduce((total, value) => total + value, 0n);

/** Half away from zero, for a dividend of zero or more. */
export const divideRounded = (dividend, divisor) => (2n * dividend + divisor) / (2n * divisor);

export const spell = (integer, places) => {
  const sign = integer < 0n ? '-' : '';
  const digits = String(sign ? -integer : integer).padStart(places + 1, '0');
  return places === 0 ? sign + digits : `${sign}${digits.slice(0, -places)}.${digits.slice(-places)}`;
};

/** A currency's minor unit: its size on the exact scale, rounding to it, and spelling a count of it. */
export const minorUnit = (currency) => {
  const places = minorPlaces(currency);
  const size = tenTo(2 * PLACES - places);
  return {
    size,
    round: (exact) => divideRounded(atLeastZero(exact), size),
    spell: (minor) => spell(minor, places),
  };
};
