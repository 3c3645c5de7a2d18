/**
 * Inserts rows, given as arrays in column order, with one statement. Crossing into SQLite once per row is
 * 25 times slower on the web.
 */
export const insertRows = async (db, table, columns, rows, { replace, ignore } = {}) => {
  if (rows.length === 0) return;
  const onConflict = (replace && 'OR REPLACE') || (ignore && 'OR IGNORE') || '';
  // OFFSET keeps the subquery apart, so that a row is parsed once and not for each of its columns.
  await db.run(
    `INSERT ${onConflict} INTO ${table} (${columns.join(', ')})
     SELECT ${columns.map((_, index) => `row ->> '$[${index}]'`).join(', ')}
     FROM (SELECT jsonb(value) AS row FROM json_each(?) LIMIT -1 OFFSET 0)`,
    [JSON.stringify(rows)],
  );
};

/** Follows a column name in a query; bind the list as JSON. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** Joins pieces of a query, each `[sql, ...params]`, into one such piece. Falsy ones are left out. */
export const joinParts = (parts, glue) => {
  const kept = parts.filter(Boolean);
  return [kept.map(([sql]) => sql).join(glue), ...kept.flatMap(([, ...params]) => params)];
};

/** The feed's `reset` and `sweep` for a table whose rows stay in use while a restored server's are read again. */
export const keptUntilSwept = (table, topic) => ({
  reset: (tx, storeId) => tx.run(`UPDATE ${table} SET stale = 1 WHERE store_id = ?`, [storeId]),
  sweep: async (tx, storeId) => {
    await tx.run(`DELETE FROM ${table} WHERE store_id = ? AND stale`, [storeId]);
    tx.touch(topic);
  },
});
