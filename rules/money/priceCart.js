import { isZero, sum, toAmount } from '../decimal.js';
import { takesDiscounts } from '../saleLine.js';
import { checkCart } from './checkTerms.js';
import { cartDiscountAmount, lineDiscountAmount } from './discounts.js';
import { lowestPrices } from './lowestPrices.js';
import { priceChecked } from './priceSale.js';

const adjust = (line, adjustment, currency) => {
  if (!takesDiscounts(line) || isZero(adjustment.amount)) return line;
  const lineDiscount = toAmount(sum([line.lineDiscount, adjustment.amount]), currency);
  return { ...line, adjustments: [...line.adjustments, adjustment], lineDiscount };
};

const causeOf = ({ kind, id, revision, name }) =>
  kind === 'markdown' ? { kind, id, revision, name } : { kind: 'manual' };

const lineDiscounts = (lines, { store: { currency } }) =>
  lines.map((line) => {
    if (!line.discount) return line;
    const amount = lineDiscountAmount(line, line.discount, currency);
    return adjust(line, { ...causeOf(line.discount), amount }, currency);
  });

// Each stage is `(lines, cart) => lines`, and takes from what the stages before it left.
const STAGES = [lowestPrices, lineDiscounts];

/**
 * Prices `{ store: { taxMode, currency, timeZone }, startedAt, lines, promotions?, discount? }` from its list prices
 * down. A line may carry a `customerPrice`. A `discount` is `{ kind: 'percent' | 'amount', value }`, and on a line also
 * a lower `price` or a `markdown` key's percentage. Answers as `priceSale` does, but with whole lines: each gains its
 * `adjustments`, their sum as `lineDiscount`, `lineTotal` and `paid`.
 */
export const priceCart = (cart) => {
  checkCart(cart);
  const { taxMode, currency } = cart.store;
  const lineDiscount = toAmount(0, currency);
  const listed = cart.lines.map((line) => Object.assign({}, line, { adjustments: [], lineDiscount }));
  const lines = STAGES.reduce((adjusted, stage) => stage(adjusted, cart), listed);
  const cartDiscount = cart.discount ? cartDiscountAmount(lines, cart.discount, currency) : '0';
  const priced = priceChecked({ taxMode, currency, lines, cartDiscount });
  return { ...priced, lines: lines.map((line, place) => Object.assign(line, priced.lines[place])) };
};
