import { Decimal, fromMinor, sum, toAmount } from '../decimal.js';

// In minor units, so that it suits francs too.
const LARGE_LOSS_MINOR = 20_000;
// Goods with no cost and no price are worth something all the same.
const LARGE_LOSS_UNITS = 500;

/** What a signed quantity of a product is worth: at its cost, or at its price where the cost is not known. */
export const stockValue = (product, qty, currency) =>
  toAmount(new Decimal(qty).times(product?.cost ?? product?.price ?? 0), currency);

/** Whether lost goods `[{ qty, value }]`, both above zero, call for a manager's look. A surplus elsewhere hides nothing. */
export const isLargeLoss = (lost, currency) =>
  sum(lost.map(({ value }) => value)).gte(fromMinor(LARGE_LOSS_MINOR, currency)) ||
  lost.some(({ qty }) => new Decimal(qty).gte(LARGE_LOSS_UNITS));
