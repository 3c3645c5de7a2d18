export const findOpenTill = (db, storeId) =>
  db.get('SELECT id, number, opened_at FROM till_sessions WHERE store_id = ? AND closing IS NULL', [storeId]);

/** The id of this device's open till session. Selling never waits for a cash-up: the first entry opens one. */
export const ensureOpenTill = async (op) => {
  const open = await findOpenTill(op.db, op.store.id);
  if (open) return open.id;

  const id = op.newId();
  await op.db.run(
    `INSERT INTO till_sessions (id, store_id, number, opened_at)
     SELECT ?, ?, COALESCE(MAX(number), 0) + 1, ? FROM till_sessions WHERE store_id = ?`,
    [id, op.store.id, op.now, op.store.id],
  );
  op.db.touch('cashUp');
  op.audit('till.opened', 'till_session', id, {});
  return id;
};
