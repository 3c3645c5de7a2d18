import { Refusal } from '../../../rules/index.js';
import { selectInStore } from '../../core/db/bulk.js';

const toDocument = (row) => JSON.parse(row.document);

/** A sale's invoice and then its credit notes. Empty where it has no invoice. */
export const documentsOfSale = async (db, storeId, saleId) => {
  const rows = await db
    .selectFrom('invoices')
    .select(['store_id', 'seq', 'document'])
    .where('sale_id', '=', saleId)
    .execute();
  // Sorted here, or SQLite would walk the whole store by its feed index.
  return rows
    .filter((row) => row.store_id === storeId)
    .sort((a, b) => a.seq - b.seq)
    .map(toDocument);
};

export const getDocument = async (db, storeId, number) => {
  const row = await selectInStore(db, 'invoices', storeId)
    .select('document')
    .where('number', '=', number)
    .executeTakeFirst();
  if (!row) throw new Refusal('invoice_not_found', 'This store has no document with that number');
  return toDocument(row);
};

/** Up to `limit` of `{ epoch, seq, document }` after a place in the store's feed, oldest first. */
export const documentsAfter = async (db, storeId, seq, limit) => {
  const rows = await selectInStore(db, 'invoices', storeId)
    .select(['epoch', 'seq', 'document'])
    .where('seq', '>', seq)
    .orderBy('seq')
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, document: toDocument(row) }));
};
