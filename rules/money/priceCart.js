import { isZero, sum, toAmount } from '../decimal.js';
import { takesDiscounts } from '../saleLine.js';
import { checkCart } from './checkTerms.js';
import { cartDiscountAmount, lineDiscountAmount } from './discounts.js';
import { priceSale } from './priceSale.js';

const adjust = (line, adjustment, currency) => {
  if (!takesDiscounts(line) || isZero(adjustment.amount)) return line;
  const lineDiscount = toAmount(sum([line.lineDiscount, adjustment.amount]), currency);
  return { ...line, adjustments: [...line.adjustments, adjustment], lineDiscount };
};

const manualDiscounts = (lines, { store: { currency } }) =>
  lines.map((line) =>
    line.discount
      ? adjust(line, { kind: 'manual', amount: lineDiscountAmount(line, line.discount, currency) }, currency)
      : line,
  );

// Each stage is `(lines, cart) => lines`, and takes from what the stages before it left. A customer's price or a
// promotion comes before what the cashier takes off.
const STAGES = [manualDiscounts];

/**
 * Prices `{ store: { taxMode, currency }, lines, discount? }` from its list prices down. A `discount`, on the cart or
 * on a line, is `{ kind: 'percent' | 'amount' | 'price', value }`. Answers as `priceSale` does, but with whole lines:
 * each gains its `adjustments`, their sum as `lineDiscount`, `lineTotal` and `paid`.
 */
export const priceCart = (cart) => {
  checkCart(cart);
  const { taxMode, currency } = cart.store;
  const lineDiscount = toAmount(0, currency);
  const listed = cart.lines.map((line) => Object.assign({}, line, { adjustments: [], lineDiscount }));
  const lines = STAGES.reduce((adjusted, stage) => stage(adjusted, cart), listed);
  const cartDiscount = cart.discount ? cartDiscountAmount(lines, cart.discount, currency) : '0';
  const priced = priceSale({ taxMode, currency, lines, cartDiscount });
  return { ...priced, lines: lines.map((line, place) => Object.assign(line, priced.lines[place])) };
};
