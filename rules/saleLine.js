import { Decimal, isZero, sum, toAmount, toPlain } from './decimal.js';

/** What a line can be. What is no turnover is money held for the customer, so it stays out of the tax table. */
export const LINE_KINDS = Object.freeze({
  goods: { movesStock: true, takesDiscounts: true, isTurnover: true },
  service: { movesStock: false, takesDiscounts: true, isTurnover: true },
  deposit: { movesStock: false, takesDiscounts: false, isTurnover: false },
  giftCard: { movesStock: false, takesDiscounts: false, isTurnover: false },
});

// Sales stored before lines had kinds may hold another system's own `kind`.
export const kindOf = ({ kind }) => (Object.hasOwn(LINE_KINDS, kind) ? kind : 'goods');

export const movesStock = (line) => LINE_KINDS[kindOf(line)].movesStock;
export const takesDiscounts = (line) => LINE_KINDS[kindOf(line)].takesDiscounts;
export const isTurnover = (line) => LINE_KINDS[kindOf(line)].isTurnover;

/** Why a line costs less. Only what is `manual` counts towards the store's discount limit. */
export const ADJUSTMENT_KINDS = Object.freeze(['customerPrice', 'promotion', 'manual']);

/** What was taken off a line, as `[{ kind, id?, name?, amount }]`. A `lineDiscount` that they don't add up to is manual. */
export const adjustmentsOf = ({ adjustments, lineDiscount }) => {
  if (Array.isArray(adjustments) && sum(adjustments.map((each) => each?.amount ?? 0)).eq(lineDiscount ?? 0)) {
    return adjustments;
  }
  return isZero(lineDiscount) ? [] : [{ kind: 'manual', amount: lineDiscount }];
};

/** What the priced lines of a sale or a refund hold that is no turnover, as `[{ kind, amount }]`. */
export const amountsApart = ({ lines, currency }) =>
  Object.keys(LINE_KINDS).flatMap((kind) => {
    const ofKind = isTurnover({ kind }) ? [] : lines.filter((line) => line.kind === kind);
    return ofKind.length > 0
      ? { kind, amount: toAmount(sum(ofKind.map((line) => line.lineTotal)), currency) }
      : [];
  });

/**
 * A label that embeds a price is a line of one at exactly that price. What it stands for in stock is kept beside it
 * as `stockQty`, even where that is 1 too. It is 0 where the weight can't be known.
 */
export const isPriceLabel = (line) => Boolean(line.stockQty);

/** What a line's `qty` counts. A price label is one piece, also of goods that are sold by the kilogram. */
export const unitOf = (line) => (isPriceLabel(line) ? null : (line.unit ?? null));

/** What a sale takes off the shelf, as `[{ productId, locationId, qty }]` with one negative movement a line. */
export const saleMovements = (store, { lines }) =>
  lines.filter(movesStock).map(({ productId, qty, stockQty }) => ({
    productId,
    locationId: store.salesLocationId,
    qty: toPlain(new Decimal(stockQty ?? qty).neg()),
  }));
