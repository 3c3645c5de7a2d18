import { Decimal, toAmount } from '../decimal.js';
import { priceSale } from '../money/priceSale.js';

// How many of each make a kilogram or a litre.
const CONTENT_UNITS = { g: [1000, 'kg'], kg: [1, 'kg'], ml: [1000, 'l'], cl: [100, 'l'], l: [1, 'l'] };

const perUnitOf = (price, { qty, unit }, currency) => {
  const [parts, whole] = CONTENT_UNITS[unit];
  return { price: toAmount(new Decimal(price).times(parts).div(qty), currency), unit: whole };
};

/**
 * What a shelf label shows: the `price` with tax, `beforeTax` too where the store's prices leave it out, and for
 * prepacked goods the price of a kilogram or a litre, as `perUnit: { price, unit }`.
 */
export const shelfPrices = ({ taxMode, currency }, { price: unitPrice, taxRate, netContent, unit }) => {
  const addsTax = taxMode === 'exclusive';
  const price = addsTax
    ? priceSale({ taxMode, currency, lines: [{ qty: 1, unitPrice, taxRate }] }).total
    : unitPrice;
  const isPrepacked = !unit && netContent && new Decimal(netContent.qty).gt(0);
  return {
    price,
    ...(addsTax && { beforeTax: unitPrice }),
    ...(isPrepacked && { perUnit: perUnitOf(price, netContent, currency) }),
  };
};
