import { IN_LIST } from '../db/bulk.js';

// A sale goes with all its cancellations and returns, or not at all. It stays while the outbox holds anything about
// it, which covers what is unsent, what a replay needs, and a resolved sale that the server will never have.
const OLD_SALES = `
  SELECT sale.id FROM history_rows CROSS JOIN ledger AS sale USING (position)
  WHERE history_rows.business_day < ? AND sale.sale_id = sale.id
    AND NOT EXISTS (SELECT 1 FROM outbox WHERE entity_id = sale.id)
    AND NOT EXISTS (
      SELECT 1 FROM ledger WHERE sale_id = sale.id
        AND (created_at >= ? OR till_session_id IN (SELECT id FROM till_sessions WHERE closing IS NULL)))
  LIMIT ?`;

const REMOVALS = [
  // So that choosing one of these days in the history fetches it from the server again.
  `DELETE FROM history_merged_days
   WHERE (store_id, day) IN (SELECT store_id, business_day FROM ledger WHERE sale_id ${IN_LIST})`,
  `DELETE FROM history_lines WHERE (product_id, position) IN (
     SELECT value ->> 'productId', position FROM ledger, json_each(record, '$.lines') WHERE sale_id ${IN_LIST})`,
  `DELETE FROM card_payments WHERE id IN (
     SELECT value ->> 'id' FROM ledger, json_each(record, '$.payments') WHERE sale_id ${IN_LIST})`,
  `DELETE FROM history_rows WHERE position IN (SELECT position FROM ledger WHERE sale_id ${IN_LIST})`,
  `DELETE FROM ledger WHERE sale_id ${IN_LIST}`,
];

/** Removes up to `limit` sales from before that instant, with what the history holds of them. Gives how many. */
export const removeOldSales = async (tx, before, limit) => {
  const sales = await tx.all(OLD_SALES, [before.slice(0, 10), before, limit]);
  if (sales.length === 0) return 0;
  for (const removal of REMOVALS) await tx.run(removal, [JSON.stringify(sales.map(({ id }) => id))]);
  await tx.run('DELETE FROM history_totals WHERE entries = 0 AND tender_minor = 0');
  tx.touch('ledger');
  return sales.length;
};
