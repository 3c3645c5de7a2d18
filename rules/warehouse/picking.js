import { Decimal, toPlain } from '../decimal.js';
import { Refusal } from '../Refusal.js';
import { addLot, checkLotCount, checkLots, splitByLot } from './lots.js';
import { stockKey } from './stockKey.js';

export const PICK_ORDER_TYPES = Object.freeze(['customer', 'internal']);
export const PICK_ORDER_STATUSES = Object.freeze(['open', 'in_progress', 'partial', 'completed']);

export const leftToPick = ({ requestedQty, pickedQty }) =>
  toPlain(new Decimal(requestedQty).minus(pickedQty));

/** The status that confirming gives an order with these lines. */
const confirmedStatus = (lines) =>
  lines.every((line) => new Decimal(leftToPick(line)).lte(0)) ? 'completed' : 'partial';

/** Refuses a round's quantity that, with the earlier rounds in `line.pickedQty`, exceeds the request. */
export const checkPickedQty = (line, qty) => {
  const left = leftToPick(line);
  if (new Decimal(qty).gt(left)) {
    throw new Refusal('more_than_requested', `Only ${left} can still be picked`, {
      left,
      productId: line.productId,
    });
  }
};

/**
 * A line's takes `{ qty, at }` once its quantity becomes `qty`. More is a new take, made `at` that moment. Less puts
 * a slip right, so it comes off the latest takes as if they had never been.
 */
export const retake = (takes, qty, at) => {
  let left = new Decimal(qty);
  const kept = [];
  for (const take of takes) {
    const part = left.lt(take.qty) ? left : new Decimal(take.qty);
    if (part.gt(0)) kept.push({ qty: toPlain(part), at: take.at });
    left = left.minus(part);
  }
  return left.gt(0) ? [...kept, { qty: toPlain(left), at }] : kept;
};

/** The order after one more round. Refuses a round that the order has no room for. */
export const applyPick = (order, pickLines) => {
  checkLotCount(pickLines);
  const lines = new Map(order.lines.map((line) => [stockKey(line), line]));
  for (const picked of pickLines.filter(({ pickedQty }) => new Decimal(pickedQty).gt(0))) {
    const line = lines.get(stockKey(picked));
    if (!line) {
      throw new Refusal('pick_order_changed', 'The order has no such line', { productId: picked.productId });
    }
    checkPickedQty(line, picked.pickedQty);
    checkLots(picked.lots, picked.pickedQty);
    const pickedQty = toPlain(new Decimal(line.pickedQty).plus(picked.pickedQty));
    const lots = (picked.lots ?? []).reduce(addLot, line.lots ?? []);
    // A delivery note lists what left in one round.
    const lastRound = {
      revision: order.revision + 1,
      qty: toPlain(picked.pickedQty),
      lots: picked.lots ?? [],
    };
    lines.set(stockKey(line), { ...line, pickedQty, lots, lastRound });
  }
  const after = [...lines.values()];
  return { ...order, lines: after, revision: order.revision + 1, status: confirmedStatus(after) };
};

/** Where an order's goods go: a location for an internal order, null for one that leaves the store. */
export const destinationOf = (store, order) =>
  order.type === 'internal' ? (order.destinationLocationId ?? store.salesLocationId) : null;

export const pickMovements = (store, order, pickLines) => {
  const destination = destinationOf(store, order);
  return pickLines
    .filter(({ pickedQty, locationId }) => new Decimal(pickedQty).gt(0) && locationId !== destination)
    .flatMap(({ productId, locationId, pickedQty, lots }) => [
      ...splitByLot({ productId, locationId, qty: toPlain(new Decimal(pickedQty).neg()) }, lots),
      ...(destination
        ? splitByLot({ productId, locationId: destination, qty: toPlain(pickedQty) }, lots)
        : []),
    ]);
};

/** A quantity as `{ cases, size, loose }` in the product's largest case that it fills, or null. */
export const inCases = (qty, packs = []) => {
  const [size] = packs
    .map((pack) => new Decimal(pack.qty))
    .filter((each) => each.gt(1) && each.lte(qty))
    .sort((a, b) => b.cmp(a));
  if (!size) return null;
  const loose = new Decimal(qty).mod(size);
  return {
    cases: Number(toPlain(new Decimal(qty).minus(loose).div(size))),
    size: toPlain(size),
    loose: toPlain(loose),
  };
};
