import {
  atLeastZero,
  Decimal,
  isZero,
  minorPlaces,
  sum,
  toAmount,
  toDecimal,
  toPlain,
  ZERO,
} from '../decimal.js';
import { LIMITS } from '../limits.js';
import { adjustmentsOf, exactTotalOf, takesDiscounts } from '../saleLine.js';
import { discountBase } from './discounts.js';

export const DEFAULT_DISCOUNT_LIMIT = '20';

const [ONE, HUNDRED] = [new Decimal(1), new Decimal(100)];

// The part of a base that a discount leaves to pay, as a fraction.
const kept = (base, discount) =>
  base.gt(ZERO)
    ? { over: atLeastZero(base.minus(atLeastZero(discount))), under: base }
    : { over: ONE, under: ONE };

const both = (a, b) => ({ over: a.over.times(b.over), under: a.under.times(b.under) });

const isDeeperThan = ({ over, under }, percent) =>
  over.times(HUNDRED).lt(under.times(HUNDRED.minus(toDecimal(percent))));

const depthOf = ({ over, under }) =>
  HUNDRED.minus(over.times(HUNDRED).div(under, LIMITS.decimalPlaces, Decimal.roundDown));

// The roundest percentage that the amounts allow, so 25% off 10.02 reads 25 and not 25.05. Never below `judged`.
const percentOff = ({ shown, judged }) => {
  const [depth, least] = [depthOf(shown), depthOf(judged)];
  const percent = [depth.round(0), depth.round(1)].find(
    (near) => near.gte(least) && near.minus(depth).lte(depth.minus(least)),
  );
  return toPlain(percent ?? depth.round(2, Decimal.roundUp));
};

// A percentage gains up to half a minor unit when it becomes an amount. `judged` leaves that half out.
const measure = (base, exact, currency) => ({
  exact,
  shown: kept(base, exact),
  judged: kept(base, exact.minus(`0.5e-${minorPlaces(currency)}`)),
});

const isWithin = ({ exact, judged }, terms) =>
  isZero(exact) ||
  (Boolean(terms) && exact.lte(toDecimal(terms.amount)) && !isDeeperThan(judged, terms.percent));

const manualDiscountOf = (line) =>
  sum(adjustmentsOf(line).flatMap(({ kind, amount }) => (kind === 'manual' ? toDecimal(amount) : [])));

const measureLines = ({ lines, currency }) =>
  lines.flatMap((line, index) => {
    const manual = takesDiscounts(line) ? manualDiscountOf(line) : ZERO;
    if (isZero(manual)) return [];
    return {
      line,
      key: line.id ?? String(index),
      ...measure(exactTotalOf(line).plus(manual), manual, currency),
    };
  });

const goodsOf = (lines) => {
  const goods = new Map();
  for (const { productId, qty } of lines.filter(takesDiscounts))
    goods.set(productId, toDecimal(qty).plus(goods.get(productId) ?? ZERO));
  return goods;
};

// A cart discount over the limit falls on every line, so it holds for no goods but those shown. The first release signed none.
const wereShown = (lines, shown) => {
  if (!shown) return true;
  const allowed = goodsOf(shown);
  return [...goodsOf(lines)].every(([productId, qty]) => qty.lte(allowed.get(productId) ?? ZERO));
};

const isCovered = ({ cart, overLimit, limit }, sale, subject) => {
  if (subject?.action !== 'discount' || subject.entityId !== sale.id) return false;
  const terms = new Map((subject.lines ?? []).map((line) => [`${line.key} ${line.productId}`, line]));
  return (
    isWithin(cart, subject.cart) &&
    (!isDeeperThan(cart.judged, limit) || wereShown(sale.lines, subject.goods)) &&
    overLimit.every((entry) => {
      const name = `${entry.key} ${entry.line.productId}`;
      return isWithin(entry, terms.get(name)) && terms.delete(name);
    })
  );
};

/**
 * Null when a sale's manual discounts are within the store's limit, or within the `approved` subject that a manager
 * signed. Otherwise the subject to show a manager. Line and cart discounts count together, and an approval covers
 * neither a larger amount, nor a deeper percentage, nor other goods than it names.
 *
 * `sale` is `{ id, currency, lines, cartDiscount }`; `limit` is a percentage.
 */
export const discountToApprove = (sale, storeLimit, approved) => {
  const limit = storeLimit ?? DEFAULT_DISCOUNT_LIMIT;
  const discounted = measureLines(sale);
  if (discounted.length === 0 && isZero(sale.cartDiscount)) return null;

  const cart = measure(discountBase(sale.lines), toDecimal(sale.cartDiscount), sale.currency);
  const overLimit = discounted.filter(({ judged }) => isDeeperThan(both(judged, cart.judged), limit));
  if (overLimit.length === 0 && !isDeeperThan(cart.judged, limit)) return null;
  if (isCovered({ cart, overLimit, limit }, sale, approved)) return null;

  const termsOf = (discount) => ({
    amount: toAmount(discount.exact, sale.currency),
    percent: percentOff(discount),
  });
  const deepest = overLimit
    .map(({ shown, judged }) => ({ shown: both(shown, cart.shown), judged: both(judged, cart.judged) }))
    .reduce((a, b) => (depthOf(b.shown).gt(depthOf(a.shown)) ? b : a), cart);
  return {
    action: 'discount',
    entityId: sale.id,
    ...termsOf({ ...deepest, exact: sum([cart, ...overLimit].map(({ exact }) => exact)) }),
    cart: termsOf(cart),
    goods: [...goodsOf(sale.lines)].map(([productId, qty]) => ({ productId, qty: toPlain(qty) })),
    lines: overLimit.map((entry) => ({ key: entry.key, productId: entry.line.productId, ...termsOf(entry) })),
  };
};
