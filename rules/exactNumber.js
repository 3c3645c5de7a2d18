// A whole cart is priced at each scan. With big.js, which counts digit by digit, 100 lines took 12 to 18 ms on Hermes,
// out of the 33 ms that a scan may take. This is the part of its interface that we use, on the engine's own BigInt.

const NUMBER = /^(-?(?=\.?\d)\d*)(?:\.(\d*))?(?:e([+-]?\d{1,3}))?$/i;
const QUOTIENT_PLACES = 20;

const powerOfTen = (power) => BigInt(`1${'0'.repeat(power)}`);
const POWERS = Array.from({ length: 2 * QUOTIENT_PLACES }, (_, power) => powerOfTen(power));
const shift = (units, by) => (by === 0 ? units : units * (POWERS[by] ?? powerOfTen(by)));
const magnitude = (units) => (units < 0n ? -units : units);

const divide = (dividend, divisor, mode) => {
  const [over, under] = [magnitude(dividend), magnitude(divisor)];
  const carry = mode === Decimal.roundDown ? 0n : mode === Decimal.roundUp ? under - 1n : under / 2n;
  const quotient = (over + carry) / under;
  return dividend < 0n === divisor < 0n ? quotient : -quotient;
};

const parseAnew = (value) => {
  const parts = NUMBER.exec(value);
  if (!parts) throw new Error(`${value} is not a decimal number`);
  const fraction = parts[2] ?? '';
  const places = fraction.length - (parts[3] ?? 0);
  const units = BigInt(parts[1] + fraction);
  return places < 0 ? new Decimal(shift(units, -places)) : new Decimal(units, places);
};

// Each scan reads the same few hundred figures again, and a Decimal never changes.
const MOST_REMEMBERED = 4096;
const parsed = new Map();

const parse = (value) => {
  const known = parsed.get(value);
  if (known) return known;
  const decimal = parseAnew(value);
  if (parsed.size === MOST_REMEMBERED) parsed.clear();
  parsed.set(value, decimal);
  return decimal;
};

const read = (value) => (value instanceof Decimal ? value : parse(value));
// The units of `value` at the places of the finer of the two.
const aligned = (value, other) =>
  other.places > value.places ? shift(value.units, other.places - value.places) : value.units;

/** An exact decimal: `units` with the point `places` from the right. It rounds half away from zero, unless told. */
export class Decimal {
  static roundDown = 'down';
  static roundUp = 'up';

  /** From a decimal text, a number or a Decimal; or from a BigInt and its places. */
  constructor(value, places = 0) {
    if (typeof value !== 'bigint') return value instanceof Decimal ? value : parse(value);
    this.units = value;
    this.places = places;
  }

  plus(value) {
    const other = read(value);
    if (this.places === other.places) return new Decimal(this.units + other.units, this.places);
    return new Decimal(aligned(this, other) + aligned(other, this), Math.max(this.places, other.places));
  }
  minus(value) {
    const other = read(value);
    if (this.places === other.places) return new Decimal(this.units - other.units, this.places);
    return new Decimal(aligned(this, other) - aligned(other, this), Math.max(this.places, other.places));
  }
  times(value) {
    const other = read(value);
    return new Decimal(this.units * other.units, this.places + other.places);
  }
  div(value, places = QUOTIENT_PLACES, mode) {
    const other = read(value);
    return new Decimal(
      divide(shift(this.units, other.places + places), shift(other.units, this.places), mode),
      places,
    );
  }
  mod(value) {
    return this.minus(this.div(value, 0, Decimal.roundDown).times(value));
  }
  round(places = 0, mode) {
    return this.places <= places
      ? this
      : new Decimal(divide(this.units, shift(1n, this.places - places), mode), places);
  }
  neg() {
    return new Decimal(-this.units, this.places);
  }
  abs() {
    return new Decimal(magnitude(this.units), this.places);
  }

  cmp(value) {
    const other = read(value);
    const isAligned = this.places === other.places || other.units === 0n;
    const mine = isAligned ? this.units : aligned(this, other);
    const theirs = isAligned ? other.units : aligned(other, this);
    return mine === theirs ? 0 : mine < theirs ? -1 : 1;
  }
  eq(value) {
    return this.cmp(value) === 0;
  }
  gt(value) {
    return this.cmp(value) > 0;
  }
  gte(value) {
    return this.cmp(value) >= 0;
  }
  lt(value) {
    return this.cmp(value) < 0;
  }
  lte(value) {
    return this.cmp(value) <= 0;
  }

  /** With exactly `places` decimals, or without them with no trailing zero. Never with an exponent, and never "-0". */
  toFixed(places, mode) {
    if (places === undefined) return this.toFixed(this.places + 1).replace(/\.?0+$/, '');
    const rounded = this.round(places, mode);
    const digits = String(shift(magnitude(rounded.units), places - rounded.places)).padStart(places + 1, '0');
    const text = places === 0 ? digits : `${digits.slice(0, -places)}.${digits.slice(-places)}`;
    return rounded.units < 0n ? `-${text}` : text;
  }
  toNumber() {
    return Number(this.toFixed());
  }
  toString() {
    return this.toFixed();
  }
  toJSON() {
    return this.toFixed();
  }
}
