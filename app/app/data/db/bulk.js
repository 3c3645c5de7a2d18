/**
 * Inserts rows, given as arrays in column order, with one statement. Crossing into SQLite once per row is
 * 25 times slower on the web.
 */
export const insertRows = async (db, table, columns, rows, { replace = false } = {}) => {
  if (rows.length === 0) return;
  await db.run(
    `INSERT ${replace ? 'OR REPLACE' : ''} INTO ${table} (${columns.join(', ')})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
};

/** Follows a column name in a query; bind the list as JSON. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';
