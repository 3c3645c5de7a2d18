import { Decimal, isZero, sum, toPlain, ZERO } from '../decimal.js';
import { LIMITS } from '../limits.js';
import { takesPromotions } from '../money/promotions.js';

const CONVERTED_PLACES = 4;

const inTaxMode = (price, { includesTax }, { taxMode }, taxRate) => {
  if (includesTax === (taxMode === 'inclusive')) return price;
  const withTax = sum([100, taxRate ?? 0]);
  const converted = includesTax
    ? new Decimal(price).times(100).div(withTax)
    : new Decimal(price).times(withTax).div(100);
  return toPlain(converted.round(CONVERTED_PLACES));
};

/**
 * What one unit costs on a price list, in the store's tax mode, or undefined where the list changes nothing. `rows` are
 * the list's `[{ price, minQty? }]` for that product, and `qty` is how much of it the whole cart holds.
 */
export const listPriceOf = ({ store, list, rows = [], qty, unitPrice, taxRate }) => {
  const [reached] = (list.currency === store.currency ? rows : [])
    .filter(({ minQty }) => new Decimal(qty).gte(minQty ?? 0))
    .sort((a, b) => new Decimal(b.minQty ?? 0).cmp(a.minQty ?? 0));
  if (reached) return inTaxMode(reached.price, list, store, taxRate);
  if (isZero(list.percentOff)) return undefined;
  const lowered = new Decimal(100).minus(list.percentOff).times(unitPrice).div(100);
  return toPlain(lowered.round(LIMITS.decimalPlaces));
};

/** `lines`, each with its `customerPrice` where the cart's price list gives one. Units of a product count together. */
export const withCustomerPrices = (lines, { priceList: list }, store) => {
  if (!list) return lines;
  const quantities = new Map();
  for (const { productId, qty } of lines.filter(takesPromotions))
    quantities.set(productId, (quantities.get(productId) ?? ZERO).plus(qty));
  return lines.map((line) => {
    if (!takesPromotions(line)) return line;
    const { productId, unitPrice, taxRate } = line;
    const rows = Object.hasOwn(list.prices, productId) ? list.prices[productId] : [];
    const customerPrice = listPriceOf({
      store,
      list,
      rows,
      qty: quantities.get(productId),
      unitPrice,
      taxRate,
    });
    return customerPrice ? { ...line, customerPrice } : line;
  });
};
