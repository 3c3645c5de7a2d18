import { refundMovements } from '../../../../rules/index.js';
import { queueRefundRequest } from '../cards/refunds.js';
import { newCard } from '../ledger/balances.js';
import { bookEntry } from '../ledger/bookEntry.js';

const isNewCredit = ({ method, balanceId }) => method === 'storeCredit' && !balanceId;

/** All that goes to store credit goes on one new card. */
const withNewCredit = async (op, refunds) => {
  const card = refunds.some(isNewCredit) && (await newCard(op, 'storeCredit'));
  return refunds.map((refund) => (isNewCredit(refund) ? { ...refund, ...card } : refund));
};

/** Books a priced and approved cancellation or return of `sale`, with its stock and its card refunds. */
export const bookRefund = async (op, kind, { sale, linked }, fields) => {
  const { lines, saleNumber, cancelReason, reason = cancelReason, approval } = fields;
  const refunds = await withNewCredit(op, fields.refunds);
  const record = await bookEntry(
    op,
    kind,
    { ...fields, refunds, currency: sale.currency, cashierName: op.user.displayName },
    {
      movements: refundMovements(op.store, sale, linked, lines),
      audit: { saleNumber, reason, approverId: approval.approverId },
    },
  );
  await queueRefundRequest(op, kind, record);
  return record;
};
