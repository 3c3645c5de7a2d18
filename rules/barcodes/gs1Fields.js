import { Decimal, toPlain } from '../decimal.js';
import { hasCheckDigit } from './gtin.js';

const KG_PER_POUND = '0.45359237';

const key = (length) => (value) => (value.length === length && hasCheckDigit(value) ? value : undefined);

const matching = (pattern) => (value) => (pattern.test(value) ? value : undefined);

// YYMMDD, where day 00 is the month's last. Goods on a shelf all date from this century.
const day = (value) => {
  const [, year, month, date] = /^(\d\d)(0[1-9]|1[0-2])(\d\d)$/.exec(value) ?? [];
  if (!year) return undefined;
  const last = new Date(Date.UTC(2000 + Number(year), Number(month), 0)).getUTCDate();
  return Number(date) > last ? undefined : `20${year}-${month}-${date === '00' ? last : date}`;
};

const positive = (decimal) => (decimal.gt(0) ? toPlain(decimal) : undefined);

// The last digit of a measure's identifier is its number of decimals.
const scaled = (value, ai) => new Decimal(`${value}e-${ai[3]}`);

const weight = (kgPerUnit) => (value, ai) =>
  /^\d{6}$/.test(value) ? positive(scaled(value, ai).times(kgPerUnit).round(3)) : undefined;

const count = (value) => (/^\d{1,8}$/.test(value) ? positive(new Decimal(value)) : undefined);

const price = (value, ai) => (/^\d{1,10}$/.test(value) ? positive(scaled(value, ai)) : undefined);

const KEYS = [
  ['sscc', /^00$/, key(18)],
  ['gtin', /^01$/, key(14)],
  ['gtin', /^02$/, key(14)],
];

// Where two rows give one field, the first stands.
const DETAILS = [
  ['lot', /^10$/, matching(/^[ -~]{1,20}$/)],
  ['serial', /^21$/, matching(/^[ -~]{1,20}$/)],
  ['expiry', /^17$/, day],
  ['bestBefore', /^15$/, day],
  ['count', /^3[07]$/, count],
  ['weight', /^310\d$/, weight(1)],
  ['weight', /^320\d$/, weight(KG_PER_POUND)],
  ['price', /^392\d$/, price],
  ['orderRef', /^400$/, matching(/^[ -~]{1,30}$/)],
];

const readAll = (table, elements) =>
  table.flatMap(([field, pattern, read]) =>
    elements.filter(([ai]) => pattern.test(ai)).map(([ai, value = '']) => [field, read(value, ai)]),
  );

/** A bad key spoils the whole label. A bad detail is only left out, so that it never hides a good GTIN. */
export const readGs1Fields = (elements) => {
  const keys = readAll(KEYS, elements);
  if (keys.some(([, value]) => !value)) return { misread: true };
  const found = [...keys, ...readAll(DETAILS, elements)].filter(([, value]) => value);
  return Object.fromEntries(found.reverse());
};
