import { ENTRY_KINDS, ledgerTenders, saleStanding, takesGoodsBack } from '../../../../rules/index.js';
import { foldWords } from '../catalog/words.js';
import { insertRows } from '../db/bulk.js';
import { readSaleWithLinked } from './readSaleWithLinked.js';

const ADD_ROWS = `
  INSERT INTO history_rows (position, store_id, business_day, created_at, hour, cashier_id, status, tenders, is_sale,
    serial, total_minor, amounts, words)
  SELECT position, store_id, business_day, created_at, hour, cashier_id,
    entry.value ->> 4,
    entry.value ->> 2, kind = 'sale',
    nullif(CAST(substr(number, instr(number, '-') + 1) AS INTEGER), 0),
    total_minor, entry.value ->> 3, entry.value ->> 1
  FROM json_each(?) AS entry CROSS JOIN ledger ON ledger.id = entry.value ->> 0`;

const statusOf = (kind) =>
  kind === 'cancellation' ? 'cancelled' : ENTRY_KINDS[kind].sign < 0 ? 'returned' : 'paid';

const addRows = async (tx, store, entries) => {
  const sold = new Map();
  const textOf = ({ productId, name, sku }) => {
    const words = foldWords(`${name ?? ''} ${sku ?? ''}`);
    for (const word of words) sold.set(`${word} ${productId}`, [word, productId]);
    return ` ${words.join(' ')} `;
  };
  const rows = entries.map(({ kind, record }) => {
    const tenders = ledgerTenders(store, kind, record);
    return [
      record.id,
      (record.lines ?? []).map(textOf),
      Object.keys(tenders),
      Object.values(tenders),
      statusOf(kind),
    ];
  });
  await tx.run(ADD_ROWS, [JSON.stringify(rows)]);
  await insertRows(tx, 'history_words', ['word', 'product_id'], [...sold.values()], { ignore: true });
};

const indexStanding = async (tx, storeId, saleId) => {
  const { sale, linked } = await readSaleWithLinked(tx, storeId, saleId);
  const standing = saleStanding(sale, linked);
  await tx.run(
    'UPDATE history_rows SET status = ?, is_partial = ? WHERE position = (SELECT position FROM ledger WHERE id = ?)',
    [standing === 'cancelled' ? standing : 'returned', standing === 'partly_returned' ? 1 : 0, saleId],
  );
};

/** Adds new ledger entries to the history. A cancellation or a return is never stored before its sale. */
export const indexEntries = async (tx, store, entries) => {
  await addRows(tx, store, entries);
  const takenBack = entries.filter(({ kind }) => takesGoodsBack(kind)).map(({ record }) => record.saleId);
  for (const saleId of new Set(takenBack)) await indexStanding(tx, store.id, saleId);
};
