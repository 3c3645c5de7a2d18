import { businessDay } from '../businessDay.js';
import { minorPlaces, toDecimal, ZERO } from '../decimal.js';
import { LIMITS } from '../limits.js';
import { refuse } from './checkTerms.js';
import { dealsByProduct, dealsOf } from './deals.js';
import { checkPromotion, isShopWide, runsOn, takesPromotions } from './promotions.js';
import { spread } from './spread.js';

const CUSTOMER_PRICE = { kind: 'customerPrice' };

const byText = (a, b) => (a === b ? 0 : a < b ? -1 : 1);

const lotOf = (line) => {
  const price = toDecimal(line.unitPrice);
  const own = (line.customerPrice ?? null) === null ? ZERO : price.minus(toDecimal(line.customerPrice));
  return {
    line,
    productId: line.productId,
    price,
    free: toDecimal(line.qty),
    own: own.gt(ZERO) ? own : ZERO,
    isPieces: !line.unit,
    rank: 0,
    savings: null,
  };
};

// Whatever could change the total breaks a tie, so that the order of scanning never does.
const tieKey = ({ productId, taxRate, qty, unit, category, customerPrice, discount }) =>
  [productId, taxRate, qty, unit, category, customerPrice, discount?.kind, discount?.value].join('\n');

const dearestFirst = (a, b) => b.price.cmp(a.price) || byText(tieKey(a.line), tieKey(b.line));

const indexBy = (lots, field) => {
  const index = new Map();
  for (const lot of lots) {
    const key = lot.line[field];
    if (index.has(key)) index.get(key).push(lot);
    else index.set(key, [lot]);
  }
  return index;
};

// Most promotions concern nothing in the cart, so this allocates nothing for them.
const addNamed = (found, names, index) => {
  let all = found;
  for (let at = 0; at < names.length; at += 1) {
    const lots = index.get(names[at]);
    if (lots) all = all ? [...new Set(all.concat(lots))].sort((a, b) => a.rank - b.rank) : lots;
  }
  return all;
};

const dayOf = ({ store, startedAt }) => {
  if (Number.isNaN(new Date(startedAt ?? NaN).getTime()))
    refuse('startedAt', 'a time such as 2026-07-14T21:50:00Z, since a promotion has dates');
  if (!store.timeZone)
    refuse('store.timeZone', 'a time zone such as Europe/Paris, since a promotion has dates');
  return businessDay(store, startedAt);
};

/** The promotions that are running and cover something in the cart, as `{ promotion, lots }`. */
const offersOn = (lots, cart) => {
  const [byProduct, byCategory] = [indexBy(lots, 'productId'), indexBy(lots, 'category')];
  const offers = [];
  let day;
  cart.promotions?.forEach((promotion, index) => {
    if (!promotion) refuse(`promotions.${index}`, 'a promotion');
    const { productIds, categories } = promotion;
    let covered = isShopWide(promotion) ? lots : null;
    if (productIds) {
      if (!Array.isArray(productIds)) refuse(`promotions.${index}.productIds`, 'a list');
      covered = addNamed(covered, productIds, byProduct);
    }
    if (categories) {
      if (!Array.isArray(categories)) refuse(`promotions.${index}.categories`, 'a list');
      covered = addNamed(covered, categories, byCategory);
    }
    if (!covered) return;
    checkPromotion(promotion, `promotions.${index}.`);
    if ((promotion.from || promotion.until) && !runsOn(promotion, (day ??= dayOf(cart)))) return;
    offers.push({ promotion, lots: covered });
  });
  return offers;
};

const take = (deals, cause, places) => {
  for (const { parts, saving, times } of deals) {
    const weights = parts.map(({ weight }) => weight);
    const shares = parts.length === 1 ? [saving] : spread(saving, weights, places);
    parts.forEach(({ lot, qty }, at) => {
      const amount = times ? shares[at].times(times) : shares[at];
      lot.free = lot.free.minus(times ? qty.times(times) : qty);
      if (!amount.gt(ZERO)) return;
      lot.savings ??= [];
      const last = lot.savings[lot.savings.length - 1];
      if (last?.cause === cause) last.amount = last.amount.plus(amount);
      else lot.savings.push({ cause, amount });
    });
  }
};

const isFree = ({ free }) => free.units > 0n;

// A sale's line has room for so many adjustments, of which two are kept for the customer's price and a discount.
const isOpen = (lot) => isFree(lot) && (lot.savings?.length ?? 0) < LIMITS.adjustmentsPerLine - 2;

const bestLast = (a, b) =>
  a.gain.cmp(b.gain) ||
  byText(b.promotion.id, a.promotion.id) ||
  (a.promotion.revision ?? 0) - (b.promotion.revision ?? 0);

const causeOf = ({ id, revision, name }) =>
  revision ? { kind: 'promotion', id, revision, name } : { kind: 'promotion', id, name };

// An offer saves no more once others have taken some of its units. So only the one in the lead is weighed again.
const takeBestFirst = (offers, places) => {
  const weigh = ({ promotion, lots }) => {
    const open = lots.filter(isOpen);
    const { deals, gain } = dealsOf(promotion, open, places);
    return { promotion, lots: open, deals, gain, seen: open.map(({ free }) => free) };
  };
  const queue = offers.map(weigh).filter(({ deals }) => deals.length > 0);
  queue.sort(bestLast);
  while (queue.length > 0) {
    const best = queue.pop();
    if (best.lots.every(({ free }, at) => free === best.seen[at])) {
      take(best.deals, causeOf(best.promotion), places);
    } else if (best.lots.some(isOpen)) {
      const again = weigh(best);
      let at = queue.length;
      while (again.deals.length > 0 && at > 0 && bestLast(queue[at - 1], again) > 0) at -= 1;
      if (again.deals.length > 0) queue.splice(at, 0, again);
    }
  }
};

/** The stage of `priceCart` that gives each unit one promotion or the customer's price, whichever is lower. */
export const lowestPrices = (lines, cart) => {
  if (!cart.promotions?.length && lines.every(({ customerPrice }) => (customerPrice ?? null) === null))
    return lines;
  const places = minorPlaces(cart.store.currency);
  const lots = lines.filter(takesPromotions).map(lotOf).sort(dearestFirst);
  lots.forEach((lot, rank) => (lot.rank = rank));
  takeBestFirst(offersOn(lots, cart), places);
  const ownDeals = dealsByProduct(lots, (lot) => (lot.own !== ZERO && isFree(lot) ? lot.own : null), places);
  take(ownDeals, CUSTOMER_PRICE, places);

  // The lines are `priceCart`'s own copies.
  for (const { line, savings } of lots) {
    if (!savings) continue;
    line.adjustments = savings.map(({ cause, amount }) =>
      Object.assign({}, cause, { amount: amount.toFixed(places) }),
    );
    line.lineDiscount =
      savings.length === 1
        ? line.adjustments[0].amount
        : savings.reduce((total, { amount }) => total.plus(amount), ZERO).toFixed(places);
  }
  return lines;
};
