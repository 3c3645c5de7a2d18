import { ACCESS, canonical, refundMovements, refundSubject, Refusal } from '../../../rules/index.js';
import { flag, recordAudit } from '../../core/audit/record.js';
import { checkApproval } from '../../company/staff/approvals.js';
import { openRefundRequest } from '../cards/refundRequests.js';
import { nativeSha256 } from '../../core/digest.js';
import { queuePosting } from '../../core/postings/queue.js';
import { creditLastEntry } from '../invoices/issue.js';
import { entriesOfSale, findEntry, storeEntry } from '../../core/ledger/entries.js';
import { correctedTime, moveStock } from '../../core/stock/moveStock.js';
import { isStored } from './isStored.js';
import { judgeCancellation, judgeReturn } from './judge.js';
import { storeLooseReturn } from './looseReturns.js';

const takeBack = (kind, judge) => async (write, item) => {
  const { store } = write;
  const { payload, replay } = item;
  const id = payload.id ?? nativeSha256(canonical(payload)).slice(0, 32);
  if (await isStored(write, id, payload)) return;

  const [sold, ...linked] = await entriesOfSale(write.trx, store.id, payload.saleId);
  // The sale may be waiting in another till's outbox.
  if (!sold)
    throw new Refusal('sale_not_received', 'The sale has not reached the server yet', { retry: true });
  const sale = sold.record;

  const { record, goods, doubts } = judge({ store, sale, linked }, payload, id);
  const approval = await checkApproval(write, payload.approval, refundSubject(kind, record));
  const codes = approval.valid ? doubts : [...doubts, approval.reason];
  await storeEntry(write, kind, record, item);
  const details = { saleId: sale.id, saleNumber: sale.number, number: record.number, amount: record.total };
  await flag(
    write,
    codes.map((code) => ({ code, entityType: kind, entityId: id, details })),
  );

  const at = correctedTime(write, item, record.createdAt);
  const movements = refundMovements(store, sale, linked, goods);
  await moveStock(
    write,
    movements.map((movement) => ({ ...movement, kind, sourceId: id, at })),
  );
  await openRefundRequest(write, { kind, sale, record, at, held: replay || codes.length > 0 });
  await queuePosting(write, { kind, id, document: { at, movements, record }, replay });
  await creditLastEntry(write, { sale, linked: [...linked, { kind, record }] });
};

const cancel = takeBack('cancellation', judgeCancellation);

/** Books the cancellation of a stored sale whose own `status` says so, unless the sale has one already. */
export const cancelAsSent = async (write, item) => {
  const { id: saleId, cashierId, cancelReason, cancelledBy, createdAt } = item.payload;
  const entries = await entriesOfSale(write.trx, write.store.id, saleId);
  if (entries.some(({ kind }) => kind === 'cancellation')) return;
  const payload = {
    saleId,
    cancelReason: cancelReason ?? '',
    cancelledBy: cancelledBy || cashierId,
    createdAt,
  };
  await cancel(write, { ...item, payload });
  await recordAudit(write, {
    userId: payload.cancelledBy,
    deviceId: item.deviceId,
    senderId: item.senderId,
    action: 'sale.cancelled',
    entityType: 'sale',
    entityId: saleId,
    details: { reason: payload.cancelReason },
  });
};

const storeOf = async (db, { payload }) => (await findEntry(db, payload.saleId))?.storeId;

export default {
  outbox: {
    cancellation: {
      roles: ACCESS.history,
      action: 'sale.cancelled',
      storeOf,
      authorOf: ({ payload }) => payload.cancelledBy,
      apply: cancel,
    },
    return: {
      roles: ACCESS.history,
      action: 'sale.returned',
      authorOf: ({ payload }) => payload.cashierId,
      apply: takeBack('return', judgeReturn),
    },
    looseReturn: {
      roles: ACCESS.till,
      action: 'sale.loose_return',
      authorOf: ({ payload }) => payload.cashierId,
      apply: storeLooseReturn,
    },
  },
};
