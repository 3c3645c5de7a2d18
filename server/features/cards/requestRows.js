import { fromMinor } from '../../../rules/index.js';
import { selectInStore } from '../../core/db/bulk.js';

const ofStore = (db, storeId) => selectInStore(db, 'refund_requests', storeId).selectAll();

export const findRequest = (db, storeId, id) => ofStore(db, storeId).where('id', '=', id).executeTakeFirst();

export const requestsOfSale = (db, storeId, saleId) =>
  ofStore(db, storeId).where('sale_id', '=', saleId).orderBy('created_at').orderBy('id').execute();

export const updateRequest = (write, id, changes) =>
  write.trx
    .updateTable('refund_requests')
    .set({ ...changes, seq: write.nextSeq() })
    .where('store_id', '=', write.store.id)
    .where('id', '=', id)
    .execute();

export const toWireRequest = (row) => ({
  id: row.id,
  seq: row.seq,
  saleId: row.sale_id,
  saleNumber: row.sale_number,
  paymentId: row.payment_id,
  cause: row.cause,
  amount: fromMinor(row.amount_minor, row.currency),
  status: row.status,
  attemptId: row.attempt_id,
  reason: row.reason,
  terminalRef: row.terminal_ref,
  settledBy: row.settled_by,
  note: row.note,
  createdAt: row.created_at,
});
