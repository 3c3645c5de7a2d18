import { isZero } from '../../../../rules/index.js';
import { readMeta, writeMeta } from '../db/meta.js';

// The sale whose change is on the screen. Should the app close there, the cashier still has to hand it over.
const keyOf = (storeId) => `changeDue.${storeId}`;

export const noteChangeDue = async (op, { id, change }) => {
  if (!isZero(change)) await writeMeta(op.db, keyOf(op.store.id), id);
};

/** The sale whose receipt was left open with change to give, or null. */
export const readChangeDue = async ({ db, storeId }) => {
  const saleId = await readMeta(db, keyOf(storeId()));
  const row = saleId && (await db.get('SELECT record FROM ledger WHERE id = ?', [saleId]));
  return row ? JSON.parse(row.record) : null;
};

export const noteChangeGiven = async ({ db, storeId }, { change }) => {
  if (!isZero(change)) await writeMeta(db, keyOf(storeId()), null);
};
