import { atLeastZero, least, sum, toAmount, toDecimal } from '../decimal.js';
import { exactTotalOf, takesDiscounts } from '../saleLine.js';

const amountOff = (base, { kind, value }, currency, qty) => {
  const figure = toDecimal(value);
  if (kind === 'price') return toAmount(atLeastZero(base.minus(figure.times(toDecimal(qty)))), currency);
  return toAmount(
    atLeastZero(least(kind === 'amount' ? figure : base.times(figure).div(100), base)),
    currency,
  );
};

/** What `{ kind, value }` takes off what a line still costs. A `price` is a lower unit price, a `markdown` a percentage. */
export const lineDiscountAmount = (line, discount, currency) =>
  amountOff(exactTotalOf(line), discount, currency, line.qty);

/** What a cart discount is taken from: the lines that take discounts, after their own. */
export const discountBase = (lines) => sum(lines.filter(takesDiscounts).map(exactTotalOf));

/** What `{ kind: 'percent' | 'amount', value }` takes off a cart. */
export const cartDiscountAmount = (lines, discount, currency) =>
  amountOff(discountBase(lines), discount, currency);
