import { exchangeRefunds, isZero } from '../../../../rules/index.js';
import { readMeta, writeMeta } from '../db/meta.js';

// The sale whose change is on the screen. Should the app close there, the cashier still has to hand it over.
const keyOf = (storeId) => `changeDue.${storeId}`;

const owesCustomer = (sale) => !isZero(sale.change) || exchangeRefunds(sale).length > 0;

export const noteChangeDue = async (op, sale) => {
  if (owesCustomer(sale)) await writeMeta(op.db, keyOf(op.store.id), sale.id);
};

/** The sale whose receipt was left open with change to give, or null. */
export const readChangeDue = async ({ db, storeId }) => {
  const saleId = await readMeta(db, keyOf(storeId()));
  const row = saleId && (await db.get('SELECT record FROM ledger WHERE id = ?', [saleId]));
  return row ? JSON.parse(row.record) : null;
};

export const noteChangeGiven = async ({ db, storeId }, sale) => {
  if (owesCustomer(sale)) await writeMeta(db, keyOf(storeId()), null);
};
