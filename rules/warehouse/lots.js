import { storeTime } from '../businessDay.js';
import { Decimal, least, sum, toPlain } from '../decimal.js';
import { DAY_MS, LIMITS } from '../limits.js';
import { Refusal } from '../Refusal.js';

// A line's `lots` are `[{ lot?, expiry?, qty }]`. What they leave of its quantity has no lot.

/** Receiving warns about goods that expire within this many days. */
export const SHORT_DATE_DAYS = 7;

/** The `lot` and `expiry` that a scan or a line has, with no key for one that it lacks. */
export const lotOf = ({ lot, expiry }) => ({ ...(lot && { lot }), ...(expiry && { expiry }) });

export const hasLot = ({ lot, expiry }) => Boolean(lot || expiry);

/** 'expired', 'short' or null. Goods are good until the end of their day on the store's calendar. */
export const dateWarning = (store, expiry, now) => {
  if (!expiry) return null;
  const daysLeft = (Date.parse(expiry) - Date.parse(storeTime(store, now).date)) / DAY_MS;
  if (daysLeft < 0) return 'expired';
  return daysLeft <= SHORT_DATE_DAYS ? 'short' : null;
};

export const hasExpired = (store, lots, now) =>
  lots.some(({ expiry }) => dateWarning(store, expiry, now) === 'expired');

const isSameLot = (a, b) => (a.lot || '') === (b.lot || '') && (a.expiry || '') === (b.expiry || '');

const totalOf = (lots) => sum(lots.map(({ qty }) => qty ?? 0));

/** The lots once `added`, a scan or another line's lot, has joined them. */
export const addLot = (lots, added) => {
  if (!hasLot(added) || new Decimal(added.qty).eq(0)) return lots;
  const same = lots.find((each) => isSameLot(each, added));
  const joined = { ...lotOf(added), qty: toPlain(new Decimal(added.qty).plus(same?.qty ?? 0)) };
  return same ? lots.map((each) => (each === same ? joined : each)) : [...lots, joined];
};

export const checkLots = (lots, qty) => {
  if (totalOf(lots ?? []).gt(qty)) {
    throw new Refusal('lots_exceed', 'The lots add up to more than the line’s quantity', { field: 'lots' });
  }
};

/** A schema can only bound each line's lots, and that many on every line would not fit in an outbox item. */
export const checkLotCount = (lines) => {
  const limit = LIMITS.lotsPerDocument;
  if (lines.flatMap(({ lots }) => lots ?? []).length > limit) {
    throw new Refusal('lots_too_many', `A delivery or a pick may name ${limit} lots at most`, { limit });
  }
};

/**
 * Lots as a form shows them. The last has no quantity, and takes the rest, where they make up the whole `qty` or where
 * it is the `label` just scanned, whose quantity is about to be typed.
 */
export const openLots = (lots, qty, label = {}) => {
  if (hasLot(label)) return [...lots.filter((each) => !isSameLot(each, label)), lotOf(label)];
  return lots.length > 0 && totalOf(lots).eq(qty) ? [...lots.slice(0, -1), lotOf(lots.at(-1))] : lots;
};

/** The lots of a line of `qty`, from a form's. Refuses those that don't fit, since only a person knows which to cut. */
export const fitLots = (typed, qty) => {
  const named = typed.filter(hasLot);
  if (new Decimal(qty).eq(0)) return [];
  if (named.filter((each) => !each.qty).length > 1) throw new Refusal('lots_need_quantities');
  checkLots(named, qty);
  const rest = toPlain(new Decimal(qty).minus(totalOf(named)));
  return named.reduce((lots, each) => addLot(lots, { ...each, qty: each.qty ?? rest }), []);
};

/** A line or a signed movement as one for each of its lots, and one for what has none. */
export const splitByLot = (movement, lots) => {
  const sign = new Decimal(movement.qty).lt(0) ? -1 : 1;
  let left = new Decimal(movement.qty).abs();
  const parts = [...(lots ?? []), { qty: left }].map((each) => {
    const qty = least(left, new Decimal(each.qty));
    left = left.minus(qty);
    return { ...movement, ...lotOf(each), qty: toPlain(qty.times(sign)) };
  });
  return parts.filter(({ qty }) => !new Decimal(qty).eq(0));
};
