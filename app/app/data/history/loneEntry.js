/** A ledger entry that is no sale and takes nothing from one, such as a payout, as `{ kind, record }`. */
export const readLoneEntry = async ({ db, storeId }, id) => {
  const row = await db.get(
    "SELECT kind, record FROM ledger WHERE id = ? AND sale_id = id AND kind <> 'sale' AND store_id = ?",
    [id, storeId()],
  );
  return row && { kind: row.kind, record: JSON.parse(row.record) };
};
