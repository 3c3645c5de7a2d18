/** `{ sale, linked }`: a sale with its cancellations and returns, oldest first. Null if the store has no such sale. */
export const readSaleWithLinked = async (db, storeId, saleId) => {
  const rows = await db.all(
    'SELECT kind, record FROM ledger WHERE sale_id = ? AND store_id = ? ORDER BY created_at, position',
    [saleId, storeId],
  );
  const entries = rows.map(({ kind, record }) => ({ kind, record: JSON.parse(record) }));
  const sale = entries.find(({ kind }) => kind === 'sale');
  return sale ? { sale: sale.record, linked: entries.filter((entry) => entry !== sale) } : null;
};
