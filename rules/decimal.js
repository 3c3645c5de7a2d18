import { Decimal } from './exactNumber.js';
import { LIMITS } from './limits.js';

export { Decimal };

export const QUANTITY_PLACES = 3;

// ISO 4217 currencies whose minor unit is not a hundredth.
const MINOR_PLACES = new Map([
  ...'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ').map((code) => [code, 0]),
  ...'BHD IQD JOD KWD LYD OMR TND'.split(' ').map((code) => [code, 3]),
]);

export const minorPlaces = (currency) => MINOR_PLACES.get(currency) ?? 2;

export const ZERO = new Decimal(0);

/** A figure from the wire. What is left out counts as zero, and a JSON number loses its binary noise. */
export const toDecimal = (value) => {
  if (!value) return ZERO;
  return typeof value === 'number' ? new Decimal(value).round(LIMITS.decimalPlaces) : new Decimal(value);
};

export const isZero = (value) => ZERO.eq(value ?? ZERO);
export const atLeastZero = (value) => (value.gt(ZERO) ? value : ZERO);
export const least = (a, b) => (a.lt(b) ? a : b);
export const sum = (values) => values.reduce((total, value) => total.plus(value), ZERO);

/** An amount as the wire spells it: rounded half away from zero to the currency's minor unit. */
export const toAmount = (value, currency) => new Decimal(value).toFixed(minorPlaces(currency));

/** A quantity or a rate as the wire spells it: no exponent and no trailing zeros. */
export const toPlain = (value) =>
  (typeof value === 'number' ? toDecimal(value) : new Decimal(value)).toFixed();

/** A unit price as the wire spells it: as an amount, unless it is finer than the minor unit. */
export const toPrice = (value, currency) => {
  const [amount, plain] = [toAmount(value, currency), toPlain(value)];
  return toPlain(amount) === plain ? amount : plain;
};

const toScaled = (value, places) => Number(new Decimal(value).toFixed(places).replace('.', ''));
const fromScaled = (integer, places) => new Decimal(`${integer}e-${places}`);

/** Databases add up whole minor units and whole thousandths, so no sum ever meets a binary fraction. */
export const toMinor = (amount, currency) => toScaled(amount, minorPlaces(currency));
export const fromMinor = (minor, currency) => toAmount(fromScaled(minor, minorPlaces(currency)), currency);
export const toMilli = (quantity) => toScaled(quantity, QUANTITY_PLACES);
export const fromMilli = (milli) => toPlain(fromScaled(milli, QUANTITY_PLACES));

const TYPED = new RegExp(`^(\\d{0,${LIMITS.wholeDigits}})(?:[.,](\\d{0,${LIMITS.decimalPlaces}}))?$`);

/** What a person typed, with a comma or a point in either language; null when it is no such number. */
export const parseTyped = (text, maxPlaces = QUANTITY_PLACES) => {
  const [, whole = '', fraction = ''] = TYPED.exec(text.trim()) ?? [];
  if ((whole === '' && fraction === '') || fraction.length > maxPlaces) return null;
  return new Decimal(`${whole || 0}.${fraction || 0}`).toFixed(fraction.length);
};
