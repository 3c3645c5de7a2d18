import { atLeastZero, least, sum, toDecimal, ZERO } from '../decimal.js';
import { exactTotalOf, takesDiscounts } from '../saleLine.js';
import { spread } from './spread.js';

/** Shares what was `paid` at one tax rate among its lines. One that takes no discount keeps its whole price. */
export const shareAmong = (paid, lines, taxMode, places) => {
  const weights = lines.map((line) => (takesDiscounts(line) ? atLeastZero(exactTotalOf(line)) : ZERO));
  if (lines.every(takesDiscounts)) return spread(paid, weights, places);

  const withTax = (line) => {
    const price = exactTotalOf(line).round(places);
    return taxMode === 'exclusive'
      ? price.plus(price.times(toDecimal(line.taxRate)).div(100, places))
      : price;
  };
  const prices = lines.map((line) => (takesDiscounts(line) ? ZERO : withTax(line)));
  const kept = sum(weights).gt(0) ? least(paid, sum(prices)) : paid;
  const others = spread(paid.minus(kept), weights, places);
  return spread(kept, prices, places).map((share, at) => share.plus(others[at]));
};
