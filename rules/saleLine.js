import { Decimal, isZero, sum, toAmount, toDecimal, toPlain } from './decimal.js';

/**
 * What a line can be. What is no turnover is money held for the customer: it stays out of the tax table. Where a store
 * taxes its deposits they are turnover, and still take no discount.
 */
export const LINE_KINDS = Object.freeze({
  goods: { movesStock: true, takesDiscounts: true, isTurnover: true },
  service: { movesStock: false, takesDiscounts: true, isTurnover: true },
  deposit: { movesStock: false, takesDiscounts: false, isTurnover: false },
  taxedDeposit: { movesStock: false, takesDiscounts: false, isTurnover: true },
  giftCard: { movesStock: false, takesDiscounts: false, isTurnover: false },
  // Only in a cart, which is then booked as a settlement and not as a sale.
  settlement: { movesStock: false, takesDiscounts: false, isTurnover: false },
});

// Sales stored before lines had kinds may hold another system's own `kind`.
export const kindOf = ({ kind }) => (kind && Object.hasOwn(LINE_KINDS, kind) ? kind : 'goods');

export const movesStock = (line) => LINE_KINDS[kindOf(line)].movesStock && line.keepsStock !== false;
export const takesDiscounts = (line) => LINE_KINDS[kindOf(line)].takesDiscounts;
export const isTurnover = (line) => LINE_KINDS[kindOf(line)].isTurnover;
export const isDeposit = ({ kind }) => kind === 'deposit' || kind === 'taxedDeposit';

export const grossOf = ({ qty, unitPrice }) => toDecimal(qty).times(toDecimal(unitPrice));

/** What a line costs after its own discounts, before any rounding. */
export const exactTotalOf = (line) =>
  takesDiscounts(line) ? grossOf(line).minus(toDecimal(line.lineDiscount)) : grossOf(line);

/** The lines that are turnover by tax rate, lowest first, as `[{ rate, places }]`. */
export const placesByRate = (lines) => {
  const [groups, spelled] = [new Map(), new Map()];
  lines.forEach((line, place) => {
    if (!isTurnover(line)) return;
    if (!spelled.has(line.taxRate)) spelled.set(line.taxRate, toPlain(line.taxRate ?? 0));
    const rate = spelled.get(line.taxRate);
    if (!groups.has(rate)) groups.set(rate, { rate, places: [] });
    groups.get(rate).places.push(place);
  });
  return [...groups.values()].sort((a, b) => new Decimal(a.rate).cmp(b.rate));
};

/** Why a line costs less. Only what is `manual` counts towards the store's discount limit. */
export const ADJUSTMENT_KINDS = Object.freeze(['customerPrice', 'promotion', 'markdown', 'manual']);

/** What was taken off a line, as `[{ kind, id?, name?, amount }]`. A `lineDiscount` that they don't add up to is manual. */
export const adjustmentsOf = ({ adjustments, lineDiscount }) => {
  if (isZero(lineDiscount)) return [];
  const addUp =
    Array.isArray(adjustments) && sum(adjustments.map((each) => each?.amount ?? 0)).eq(lineDiscount);
  return addUp ? adjustments : [{ kind: 'manual', amount: lineDiscount }];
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

/** How many cases a line is, or null where it was not scanned by the case or is no whole number of them. */
export const caseCountOf = ({ qty, packQty }) => {
  if (isZero(packQty)) return null;
  const cases = new Decimal(qty).div(packQty).round(0);
  return cases.times(packQty).eq(qty) ? toPlain(cases) : null;
};

/** What a sale takes off the shelf, as `[{ productId, locationId, qty }]` with one negative movement a line, and its lot. */
export const saleMovements = (store, { lines }) =>
  lines.filter(movesStock).map(({ productId, qty, stockQty, lot, expiry }) => ({
    productId,
    ...(lot && { lot }),
    ...(expiry && { expiry }),
    locationId: store.salesLocationId,
    qty: toPlain(new Decimal(stockQty ?? qty).neg()),
  }));
