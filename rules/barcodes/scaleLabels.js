import { Type } from '@sinclair/typebox';
import { Decimal, fromMilli, fromMinor, toAmount } from '../decimal.js';
import { Refusal } from '../Refusal.js';
import { checkShape } from '../schemas/check.js';
import { oneOf } from '../schemas/common.js';
import { withCheckDigit } from './gtin.js';

// The legal rate of 1999. French scales still print francs in the barcode, under a price in euros.
const CENTIMES_PER_EURO = '655.957';
const DATA_DIGITS = 12;

const MEASURES = {
  grams: (value) => ({ weight: fromMilli(value) }),
  cents: (value, currency) => ({ price: fromMinor(value, currency) }),
  francCentimes: (value) => ({ price: toAmount(new Decimal(value).div(CENTIMES_PER_EURO), 'EUR') }),
};

export const SCALE_VALUES = Object.keys(MEASURES);

const ScaleRules = Type.Array(
  Type.Object(
    {
      prefix: Type.String({ pattern: '^(02|2)\\d{0,2}$', description: 'digits that start with 02 or 2' }),
      value: oneOf(SCALE_VALUES),
      valueDigits: Type.Optional(Type.Integer({ minimum: 4, maximum: 6 })),
      itemDigits: Type.Optional(Type.Integer({ minimum: 1, maximum: 7 })),
    },
    { additionalProperties: false },
  ),
  { maxItems: 100 },
);

// Some scales put a check digit of the value between the item and the value; `itemDigits` steps over it.
const layoutOf = ({ prefix, valueDigits = 5, itemDigits }) => {
  const valueStart = DATA_DIGITS - valueDigits;
  return { valueStart, itemEnd: itemDigits ? prefix.length + itemDigits : valueStart };
};

/** Throws the `invalid` refusal unless every label has one reading under `rules`. */
export const checkScaleRules = (rules) => {
  checkShape(ScaleRules, rules, 'scaleRules');
  rules.forEach((rule, place) => {
    const refuse = (name, problem) => {
      const field = `scaleRules.${place}.${name}`;
      throw new Refusal('invalid', `${field} ${problem}`, { field });
    };
    const { itemEnd, valueStart } = layoutOf(rule);
    if (itemEnd > valueStart) refuse('itemDigits', 'leaves no room for the value in 13 digits');
    const overlaps = ({ prefix }) => prefix.startsWith(rule.prefix) || rule.prefix.startsWith(prefix);
    if (rules.slice(0, place).some(overlaps)) refuse('prefix', 'overlaps an earlier rule');
  });
};

/**
 * Reads a GTIN as a label of this store's scales: `{weight}` in kg or `{price}`, with the product's own `gtin` (the
 * value zeroed) and its `item` (prefix and item number). Undefined where no rule applies: a price is never guessed.
 */
export const readScaleLabel = (gtin, { scaleRules, currency }) => {
  const ean = gtin.slice(1);
  const rule = gtin[0] === '0' && scaleRules?.find(({ prefix }) => ean.startsWith(prefix));
  if (!rule) return undefined;
  const { itemEnd, valueStart } = layoutOf(rule);
  const value = Number(ean.slice(valueStart, DATA_DIGITS));
  if (value === 0) return undefined;
  const item = ean.slice(0, itemEnd);
  return {
    item,
    gtin: `0${withCheckDigit(item.padEnd(DATA_DIGITS, '0'))}`,
    ...MEASURES[rule.value](value, currency),
  };
};
