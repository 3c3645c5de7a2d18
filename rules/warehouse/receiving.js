import { Decimal, isZero, toPlain } from '../decimal.js';
import { Refusal } from '../Refusal.js';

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
};

export const deliveryMovements = (store, lines) =>
  lines
    .filter(({ acceptedQty }) => new Decimal(acceptedQty).gt(0))
    .map(({ productId, acceptedQty }) => ({
      productId,
      locationId: store.receivingLocationId ?? store.salesLocationId,
      qty: toPlain(acceptedQty),
    }));
