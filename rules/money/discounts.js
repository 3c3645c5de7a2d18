import { toPlain } from '../decimal.js';
import { LIMITS } from '../limits.js';
import {
  addUp,
  atLeastZero,
  divideRounded,
  exactGross,
  HUNDRED,
  minorUnit,
  ONE,
  spell,
  toExact,
  toMillionths,
} from './units.js';

export const DEFAULT_DISCOUNT_LIMIT = '20';

const exactNet = (line) => exactGross(line) - toExact(line.lineDiscount);

const amountOff = (base, { kind, value }, minor) => {
  const asked =
    kind === 'percent'
      ? divideRounded(base * toMillionths(value), HUNDRED * minor.size)
      : minor.round(toExact(value));
  const whole = minor.round(base);
  return minor.spell(asked < whole ? asked : whole);
};

/** What `{ kind: 'percent' | 'amount' | 'price', value }` takes off a line. `price` is a lower unit price. */
export const lineDiscountAmount = (line, discount, currency) => {
  const minor = minorUnit(currency);
  const gross = exactGross(line);
  return discount.kind === 'price'
    ? minor.spell(minor.round(gross - exactGross({ qty: line.qty, unitPrice: discount.value })))
    : amountOff(gross, discount, minor);
};

/** What `{ kind: 'percent' | 'amount', value }` takes off a cart, after the lines' own discounts. */
export const cartDiscountAmount = (lines, discount, currency) =>
  amountOff(atLeastZero(addUp(lines.map(exactNet))), discount, minorUnit(currency));

// The part of a base that a discount leaves to pay, as a fraction.
const kept = (base, discount) =>
  base > 0n ? { over: atLeastZero(base - atLeastZero(discount)), under: base } : { over: 1n, under: 1n };

const both = (a, b) => ({ over: a.over * b.over, under: a.under * b.under });

const isDeeperThan = ({ over, under }, percent) => over * HUNDRED < under * (HUNDRED - toMillionths(percent));

const depthOf = ({ over, under }) => HUNDRED - (over * HUNDRED) / under;

// The roundest percentage that the amounts allow, so 25% off 10.02 reads 25 and not 25.05. Never below `judged`.
const percentOff = ({ shown, judged }) => {
  const [depth, least] = [depthOf(shown), depthOf(judged)];
  const hundredth = ONE / 100n;
  const percent = [ONE, ONE / 10n]
    .map((step) => divideRounded(depth, step) * step)
    .find((near) => near >= least && near - depth <= depth - least);
  return toPlain(spell(percent ?? ((depth + hundredth - 1n) / hundredth) * hundredth, LIMITS.decimalPlaces));
};

// A percentage gains up to half a minor unit when it becomes an amount. `judged` leaves that half out.
const measure = (base, amount, minor) => {
  const exact = toExact(amount);
  return { exact, shown: kept(base, exact), judged: kept(base, exact - minor.size / 2n) };
};

const isWithin = (discount, terms) =>
  discount.exact === 0n ||
  (Boolean(terms) &&
    discount.exact <= toExact(terms.amount) &&
    !isDeeperThan(discount.judged, terms.percent));

const measureSale = ({ currency, lines, cartDiscount }, limit) => {
  const minor = minorUnit(currency);
  const cart = measure(addUp(lines.map(exactNet)), cartDiscount, minor);
  const discounted = lines
    .map((line, index) => ({ line, key: line.id ?? String(index) }))
    .filter(({ line }) => toMillionths(line.lineDiscount) > 0n)
    .map((entry) => ({ ...entry, ...measure(exactGross(entry.line), entry.line.lineDiscount, minor) }));
  const overLimit = discounted.filter(({ judged }) => isDeeperThan(both(judged, cart.judged), limit));
  return {
    minor,
    limit,
    cart,
    overLimit,
    needsApproval: overLimit.length > 0 || isDeeperThan(cart.judged, limit),
  };
};

const goodsOf = (lines) => {
  const goods = new Map();
  for (const { productId, qty } of lines)
    goods.set(productId, (goods.get(productId) ?? 0n) + toMillionths(qty));
  return goods;
};

// A cart discount over the limit falls on every line, so it holds for no goods but those shown. The first release signed none.
const wereShown = (lines, shown) => {
  if (!shown) return true;
  const allowed = goodsOf(shown);
  return [...goodsOf(lines)].every(([productId, qty]) => qty <= (allowed.get(productId) ?? 0n));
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
 * Null when a sale's discounts are within the store's limit, or within the `approved` subject that a manager
 * signed. Otherwise the subject to show a manager. Line and cart discounts count together, and an approval covers
 * neither a larger amount, nor a deeper percentage, nor other goods than it names.
 *
 * `sale` is `{ id, currency, lines, cartDiscount }`; `limit` is a percentage.
 */
export const discountToApprove = (sale, limit, approved) => {
  if (!toMillionths(sale.cartDiscount) && !sale.lines.some((line) => toMillionths(line.lineDiscount))) {
    return null;
  }
  const measured = measureSale(sale, limit ?? DEFAULT_DISCOUNT_LIMIT);
  if (!measured.needsApproval || isCovered(measured, sale, approved)) return null;

  const { minor, cart, overLimit } = measured;
  const termsOf = (discount) => ({
    amount: minor.spell(minor.round(discount.exact)),
    percent: percentOff(discount),
  });
  const deepest = overLimit
    .map(({ shown, judged }) => ({ shown: both(shown, cart.shown), judged: both(judged, cart.judged) }))
    .reduce((a, b) => (depthOf(b.shown) > depthOf(a.shown) ? b : a), cart);
  return {
    action: 'discount',
    entityId: sale.id,
    ...termsOf({ ...deepest, exact: cart.exact + addUp(overLimit.map(({ exact }) => exact)) }),
    cart: termsOf(cart),
    goods: [...goodsOf(sale.lines)].map(([productId, qty]) => ({
      productId,
      qty: toPlain(spell(qty, LIMITS.decimalPlaces)),
    })),
    lines: overLimit.map((entry) => ({ key: entry.key, productId: entry.line.productId, ...termsOf(entry) })),
  };
};
