import { refundMovements } from '../../../../rules/index.js';
import { queueRefundRequest } from '../cards/refunds.js';
import { bookEntry } from '../ledger/bookEntry.js';

/** Books a priced and approved cancellation or return of `sale`, with its stock and its card refunds. */
export const bookRefund = async (op, kind, { sale, linked }, fields) => {
  const { lines, saleNumber, cancelReason, reason = cancelReason, approval } = fields;
  const record = await bookEntry(
    op,
    kind,
    { ...fields, currency: sale.currency, cashierName: op.user.displayName },
    {
      movements: refundMovements(op.store, sale, linked, lines),
      audit: { saleNumber, reason, approverId: approval.approverId },
    },
  );
  await queueRefundRequest(op, kind, record);
  return record;
};
