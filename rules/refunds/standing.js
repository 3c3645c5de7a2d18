import { businessDay } from '../businessDay.js';
import { atLeastZero, Decimal, sum, toPlain } from '../decimal.js';

// Throughout this folder `linked` is a sale's cancellations and returns, each as `{ kind, record }`.

const holds = (linked, kind) => linked.some((entry) => entry.kind === kind);

/** How much of each line the customer still holds. */
export const heldQuantities = (sale, linked) => {
  if (holds(linked, 'cancellation')) return sale.lines.map(() => '0');
  const held = sale.lines.map(({ qty }) => new Decimal(qty));
  for (const { saleLine, qty } of linked.flatMap(({ record }) => record.lines)) {
    if (held[saleLine]) held[saleLine] = held[saleLine].minus(qty);
  }
  return held.map((qty) => toPlain(atLeastZero(qty)));
};

/** The part of `lines` (`[{ saleLine, qty }]`) that the customer still holds. */
export const stillHeld = (sale, linked, lines) => {
  const left = heldQuantities(sale, linked).map((qty) => new Decimal(qty));
  return lines.flatMap(({ saleLine, qty }) => {
    const back = left[saleLine]?.lt(qty) ? left[saleLine] : new Decimal(qty);
    if (!left[saleLine] || back.eq(0)) return [];
    left[saleLine] = left[saleLine].minus(back);
    return { saleLine, qty: toPlain(back) };
  });
};

/** `paid`, `cancelled`, `partly_returned` or `returned`. A sale is never edited, so this is always derived. */
export const saleStanding = (sale, linked) => {
  if (holds(linked, 'cancellation')) return 'cancelled';
  if (!holds(linked, 'return')) return 'paid';
  return sum(heldQuantities(sale, linked)).gt(0) ? 'partly_returned' : 'returned';
};

/** The refusal code that bars cancelling a sale at the instant `at`, or null. A ledger holds paid sales only. */
export const whyNotCancel = ({ store, sale, linked, at }) => {
  if (holds(linked, 'cancellation')) return 'sale_cancelled';
  if (holds(linked, 'return')) return 'sale_has_return';
  return businessDay(store, at) === businessDay(store, sale.createdAt) ? null : 'cancel_too_late';
};

/** The refusal code that bars returning `lines` (`[{ saleLine, qty }]`), or anything at all without them; or null. */
export const whyNotReturn = ({ sale, linked, lines }) => {
  if (holds(linked, 'cancellation')) return 'sale_cancelled';
  const left = heldQuantities(sale, linked).map((qty) => new Decimal(qty));
  if (sum(left).eq(0)) return 'sale_returned';
  if (!lines) return null;
  if (lines.length === 0 || lines.some(({ qty }) => new Decimal(qty).lte(0))) return 'return_empty';
  for (const { saleLine, qty } of lines) {
    if (!left[saleLine]?.gte(qty)) return 'return_exceeds_sale';
    left[saleLine] = left[saleLine].minus(qty);
  }
  return null;
};

/** What the manager's PIN signs: this sale and this amount, and for a return that one return. */
export const refundSubject = (kind, { id, saleId, total }) =>
  kind === 'return'
    ? { action: 'sale.return', entityId: saleId, amount: total, returnId: id }
    : { action: 'sale.cancel', entityId: saleId, amount: total };
