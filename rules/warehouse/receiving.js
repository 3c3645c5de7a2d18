import { atLeastZero, Decimal, isZero, least, toPlain } from '../decimal.js';
import { Refusal } from '../Refusal.js';
import { checkLots, splitByLot } from './lots.js';

export const DELIVERY_STATUSES = Object.freeze(['expected', 'in_progress', 'validated']);
export const REJECTION_REASONS = Object.freeze(['damaged', 'out_of_order', 'other']);

export const deliveryLineStatus = ({ orderedQty, acceptedQty }) => {
  const accepted = new Decimal(acceptedQty);
  if (isZero(orderedQty)) return 'not_ordered';
  if (accepted.eq(0)) return 'rejected';
  return accepted.lt(orderedQty) ? 'partial' : 'accepted';
};

/** How many more than ordered were accepted; null when none, or when the item was not ordered at all. */
export const surplusOf = ({ orderedQty, acceptedQty }) =>
  new Decimal(orderedQty).gt(0) && new Decimal(acceptedQty).gt(orderedQty)
    ? toPlain(new Decimal(acceptedQty).minus(orderedQty))
    : null;

/** What is wrong with a line's figures, as `{ code, field, message }`, or null. */
export const deliveryLineFault = ({ scannedQty, acceptedQty, rejectedQty, reason }) => {
  if (new Decimal(acceptedQty).plus(rejectedQty).gt(scannedQty)) {
    const message = 'Accepted and rejected quantities exceed the scanned total';
    return { code: 'more_than_delivered', field: 'acceptedQty', message };
  }
  if (new Decimal(rejectedQty).gt(0) && !reason) {
    return { code: 'rejection_needs_reason', field: 'reason', message: 'A rejected quantity needs a reason' };
  }
  return null;
};

export const checkDeliveryLine = (line) => {
  const fault = deliveryLineFault(line);
  if (fault) throw new Refusal(fault.code, fault.message, { field: fault.field, productId: line.productId });
  checkLots(line.lots, line.acceptedQty);
};

/** How many of those ordered were neither accepted nor rejected. */
export const missingOf = ({ orderedQty, acceptedQty, rejectedQty }) =>
  toPlain(atLeastZero(new Decimal(orderedQty).minus(acceptedQty).minus(rejectedQty)));

/** Whether anything but exactly what was ordered came, and was accepted. */
export const hasDiscrepancy = ({ orderedQty, acceptedQty, rejectedQty }) =>
  !new Decimal(acceptedQty).eq(orderedQty) || !isZero(rejectedQty);

export const rejectionsOf = (lines) =>
  lines
    .filter(({ rejectedQty }) => !isZero(rejectedQty))
    .map(({ productId, rejectedQty, reason, photoId }) => ({
      productId,
      qty: toPlain(rejectedQty),
      reason,
      ...(photoId && { photoId }),
    }));

/** A transfer's line takes the lots that were sent where nothing is left to guess: all came, or all was of one lot. */
export const lotsReceived = ({ lots, acceptedQty }, { sentLots = [], orderedQty } = {}) => {
  if (lots?.length > 0 || sentLots.length === 0 || isZero(acceptedQty)) return lots ?? [];
  if (new Decimal(acceptedQty).eq(orderedQty)) return sentLots;
  const isOneLot = new Decimal(sentLots[0].qty).eq(orderedQty);
  return isOneLot
    ? [{ ...sentLots[0], qty: toPlain(least(new Decimal(acceptedQty), new Decimal(orderedQty))) }]
    : [];
};

/** What left another store and never entered this one's stock, as `[{ productId, qty, reason }]`. */
export const transferLosses = (lines) => [
  ...rejectionsOf(lines),
  ...lines
    .map((line) => ({ productId: line.productId, qty: missingOf(line), reason: 'missing' }))
    .filter(({ qty }) => !isZero(qty)),
];

/** Where a store's deliveries land. */
export const receivingLocationOf = (store) => store.receivingLocationId ?? store.salesLocationId;

export const deliveryMovements = (store, lines) =>
  lines
    .filter(({ acceptedQty }) => new Decimal(acceptedQty).gt(0))
    .flatMap(({ productId, acceptedQty, lots }) =>
      splitByLot({ productId, locationId: receivingLocationOf(store), qty: toPlain(acceptedQty) }, lots),
    );
