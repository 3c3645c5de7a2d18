import { CompiledQuery } from 'kysely';
import { inChunks } from '../lists.js';
import { isPostgres } from './dialect.js';

// Both stay far below either database's limit on parameters.
const ROWS_PER_INSERT = 128;
const KEYS_PER_SELECT = 1024;

const insertText = (postgres, table, columns, rowCount, tail) => {
  let position = 0;
  const tuple = () => `(${columns.map(() => (postgres ? `$${++position}` : '?'))})`;
  const names = columns.map((column) => `"${column}"`);
  return `insert into ${table} (${names}) values ${Array.from({ length: rowCount }, tuple)} ${tail}`;
};

const conflictClause = (table, columns, { skipDuplicates, replaceOn, adding = [] }) => {
  if (skipDuplicates) return 'on conflict do nothing';
  if (!replaceOn) return '';
  const updates = columns.filter((column) => !replaceOn.includes(column));
  const valueOf = (name) => `${adding.includes(name) ? `${table}."${name}" + ` : ''}excluded."${name}"`;
  return `on conflict (${replaceOn}) do update set ${updates.map((name) => `"${name}" = ${valueOf(name)}`)}`;
};

/**
 * Inserts any number of rows that have the same keys. `skipDuplicates` leaves rows that exist alone;
 * `replaceOn` names the unique columns by which they are overwritten, and `adding` the columns that grow instead.
 *
 * The text is written here because the query builder takes longer over many rows than SQLite does. Chunks are
 * powers of two, so that a table needs only a few prepared statements.
 */
export const insertRows = async (db, table, rows, onConflict = {}) => {
  if (rows.length === 0) return;
  const columns = Object.keys(rows[0]);
  const tail = conflictClause(table, columns, onConflict);
  const postgres = isPostgres(db);
  for (let start = 0, size = ROWS_PER_INSERT; start < rows.length; start += size) {
    while (size > rows.length - start) size /= 2;
    const parameters = [];
    for (let index = start; index < start + size; index += 1) {
      for (const column of columns) parameters.push(rows[index][column] ?? null);
    }
    await db.executeQuery(CompiledQuery.raw(insertText(postgres, table, columns, size, tail), parameters));
  }
};

/** Inserts a row unless it exists, and tells whether it did. */
export const insertNew = async (db, table, row) => {
  const insert = db.insertInto(table).values(row);
  return (
    (await insert.onConflict((conflict) => conflict.doNothing()).executeTakeFirst())
      .numInsertedOrUpdatedRows > 0
  );
};

/** Starts a select over one store's rows of a table. */
export const selectInStore = (db, table, storeId) => db.selectFrom(table).where('store_id', '=', storeId);

/** The rows of a select whose `column` is one of any number of `keys`. */
export const selectByKeys = async (query, column, keys) => {
  const chunks = [];
  for (const chunk of inChunks([...new Set(keys)], KEYS_PER_SELECT)) {
    // Padded to a power of two, or each length would be a prepared statement of its own.
    while (!Number.isInteger(Math.log2(chunk.length))) chunk.push(chunk[0]);
    chunks.push(await query.where(column, 'in', chunk).execute());
  }
  return chunks.flat();
};
