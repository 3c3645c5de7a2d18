import { atLeastZero, sum, toDecimal, toPlain, Decimal, ZERO } from '../decimal.js';
import { adjustmentsOf, isPriceLabel, takesDiscounts } from '../saleLine.js';
import { isFigure, refuse, refuseFigure } from './checkTerms.js';

/** The fields that each kind of promotion needs. A `price` may also have a `minQty`. */
export const PROMOTION_TERMS = Object.freeze({
  percent: ['percent'],
  price: ['price'],
  nth: ['nth', 'percent'],
  bundle: ['qty', 'price'],
});

const KINDS = Object.keys(PROMOTION_TERMS);

/** French law caps what promotions take off an everyday product at this percentage. */
export const DEFAULT_PROMOTION_CAP = '34';

/** A label's price and a typed one never move. */
export const takesPromotions = (line) => takesDiscounts(line) && !line.hasOwnPrice && !isPriceLabel(line);

/** Whether a business day lies within a promotion's, both ends included. */
export const runsOn = ({ from, until }, day) => !(from && day < from) && !(until && day > until);

/** A promotion that names neither products nor categories is for the whole shop. */
export const isShopWide = ({ productIds, categories }) => !productIds && !categories;

/** Refuses terms that could only be priced wrongly. `at` comes before the name of the field. */
export const checkPromotion = (promotion, at = '') => {
  if (!KINDS.includes(promotion.kind)) refuse(`${at}kind`, `one of ${KINDS.join(', ')}`);
  for (const name of PROMOTION_TERMS[promotion.kind]) {
    const value = promotion[name];
    if (!isFigure(value)) refuseFigure(at + name);
    if (name === 'percent' && Number(value) > 100) refuse(at + name, '100 at most');
    if ((name === 'nth' || name === 'qty') && !(Number.isSafeInteger(Number(value)) && value >= 1))
      refuse(at + name, 'a whole number of 1 or more');
  }
  if (!isFigure(promotion.minQty ?? 0)) refuseFigure(`${at}minQty`);
};

const percentBelow = (price, listed) =>
  listed.gt(ZERO) ? atLeastZero(listed.minus(price)).times(100).div(listed) : ZERO;

const DEPTHS = {
  percent: ({ percent }) => toDecimal(percent),
  price: ({ price }, dearest) => percentBelow(price, dearest),
  nth: ({ nth, percent }) => toDecimal(percent).div(nth),
  bundle: ({ qty, price }, dearest) => percentBelow(price, dearest.times(qty)),
};

/** The largest percentage that a promotion takes off, given the dearest price that it covers. Rounded up to a tenth. */
export const promotionDepth = (promotion, dearestPrice) =>
  toPlain(DEPTHS[promotion.kind](promotion, toDecimal(dearestPrice)).round(1, Decimal.roundUp));

/** What promotions, markdown keys and a customer's prices took off a sale's lines, as a Decimal. */
export const amountSaved = (lines) =>
  sum(
    lines
      .flatMap(adjustmentsOf)
      .filter(({ kind }) => kind !== 'manual')
      .map(({ amount }) => toDecimal(amount)),
  );

/** A markdown key is a percentage that a manager set up, and that a cashier takes off a line. */
export const isMarkdownKey = ({ kind }) => kind === 'markdown';
