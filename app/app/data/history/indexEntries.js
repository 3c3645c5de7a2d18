import { saleStanding } from '../../../../rules/index.js';
import { foldWords } from '../catalog/words.js';
import { insertRows } from '../db/bulk.js';
import { readSale } from '../ledger/readSale.js';

const indexNames = (tx, storeId, entries) => {
  const lines = new Map(
    entries.flatMap(({ record }) => record.lines).map((line) => [`${line.productId} ${line.name}`, line]),
  );
  const rows = [...lines.values()].map(({ productId, name, sku }) => [
    storeId,
    productId,
    ` ${foldWords(`${name ?? ''} ${sku ?? ''}`).join(' ')} `,
  ]);
  return insertRows(tx, 'history_names', ['store_id', 'product_id', 'words'], rows, { replace: true });
};

const indexStanding = async (tx, storeId, saleId) => {
  const { sale, linked } = await readSale(tx, storeId, saleId);
  const standing = saleStanding(sale, linked);
  await tx.run(
    'UPDATE history_rows SET status = ?, is_partial = ? WHERE position = (SELECT position FROM ledger WHERE id = ?)',
    [standing === 'cancelled' ? standing : 'returned', standing === 'partly_returned' ? 1 : 0, saleId],
  );
};

/**
 * The part of the history's index that needs the rules; triggers on the ledger keep the rest.
 * A cancellation or a return is never stored before its sale.
 */
export const indexEntries = async (tx, store, entries) => {
  await indexNames(tx, store.id, entries);
  const takenBack = entries.filter(({ kind }) => kind !== 'sale').map(({ record }) => record.saleId);
  for (const saleId of new Set(takenBack)) await indexStanding(tx, store.id, saleId);
};
