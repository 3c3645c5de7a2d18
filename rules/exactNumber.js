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

const read = (value) => (value instanceof Decimal ? value : new Decimal(value));
const aligned = (value, other) => shift(value.units, Math.max(0, other.places - value.places));

/** An exact decimal: `units` with the point `places` from the right. It rounds half away from zero, unless told. */
export class Decimal {
  static roundDown = 'down';
  static roundUp = 'up';

  /** From a decimal text, a number or a Decimal; or from a BigInt and its places. */
  constructor(value, places = 0) {
    if (value instanceof Decimal) return value;
    const parts = typeof value === 'bigint' ? null : NUMBER.exec(value);
    if (!parts && typeof value !== 'bigint') throw new Error(`${value} is not a decimal number`);
    const scale = parts ? (parts[2] ?? '').length - Number(parts[3] ?? 0) : places;
    this.units = shift(parts ? BigInt(parts[1] + (parts[2] ?? '')) : value, Math.max(0, -scale));
    this.places = Math.max(0, scale);
  }

  plus(value) {
    const other = read(value);
    return new Decimal(aligned(this, other) + aligned(other, this), Math.max(this.places, other.places));
  }
  minus(value) {
    return this.plus(read(value).neg());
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
    const gap = aligned(this, other) - aligned(other, this);
    return gap === 0n ? 0 : gap < 0n ? -1 : 1;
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
