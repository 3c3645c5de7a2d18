import Big from 'big.js';
import { LIMITS } from './limits.js';

/** Exact decimals. A constructor of our own, so that no other package can change its rounding. */
export const Decimal = Big();
Decimal.RM = Decimal.roundHalfUp;

export const QUANTITY_PLACES = 3;

// ISO 4217 currencies whose minor unit is not a hundredth.
const MINOR_PLACES = new Map([
  ...'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ').map((code) => [code, 0]),
  ...'BHD IQD JOD KWD LYD OMR TND'.split(' ').map((code) => [code, 3]),
]);

export const minorPlaces = (currency) => MINOR_PLACES.get(currency) ?? 2;

export const isZero = (value) => new Decimal(value ?? 0).eq(0);

export const sum = (values) => values.reduce((total, value) => total.plus(value), new Decimal(0));

// Most figures arrive spelled already, and a batch of sales holds many thousands: those skip the arithmetic.
const SPELLED = /^(?!-0(?:\.0+)?$)-?(?:0|[1-9]\d*)(?:\.\d+)?$/;

/** How many decimal places a well-spelled text has, and NaN for anything else. */
const placesIn = (value) => {
  if (typeof value !== 'string' || !SPELLED.test(value)) return NaN;
  const point = value.indexOf('.');
  return point < 0 ? 0 : value.length - point - 1;
};

/** An amount as the wire spells it: rounded half away from zero to the currency's minor unit. */
export const toAmount = (value, currency) => {
  const places = minorPlaces(currency);
  return placesIn(value) === places ? value : new Decimal(value).round(places).toFixed(places);
};

/** A quantity or a rate as the wire spells it: no exponent, no trailing zeros, and no binary noise from a JSON number. */
export const toPlain = (value) => {
  if (typeof value === 'number') return new Decimal(value).round(LIMITS.decimalPlaces).toFixed();
  const places = placesIn(value);
  return places === 0 || (places > 0 && !value.endsWith('0')) ? value : new Decimal(value).toFixed();
};

const toScaled = (value, places) => {
  const given = placesIn(value);
  if (given <= places) return Number(value.replace('.', '') + '0'.repeat(places - given));
  return Number(new Decimal(value).times(`1e${places}`).round().toFixed());
};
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
