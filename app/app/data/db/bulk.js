/**
 * Inserts rows, given as arrays in column order, with one statement. Crossing into SQLite once per row is
 * 25 times slower on the web.
 */
export const insertRows = async (db, table, columns, rows, { replace = false } = {}) => {
  if (rows.length === 0) return;
  // OFFSET keeps the subquery apart, so that a row is parsed once and not for each of its columns.
  await db.run(
    `INSERT ${replace ? 'OR REPLACE' : ''} INTO ${table} (${columns.join(', ')})
     SELECT ${columns.map((_, index) => `row ->> '$[${index}]'`).join(', ')}
     FROM (SELECT jsonb(value) AS row FROM json_each(?) LIMIT -1 OFFSET 0)`,
    [JSON.stringify(rows)],
  );
};

/** Follows a column name in a query; bind the list as JSON. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';
