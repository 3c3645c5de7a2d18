import { Type } from '@sinclair/typebox';
import { sql } from 'kysely';
import { LIMITS, Refusal } from '../../../rules/index.js';

export const PAGE_ROWS = 100;
const MAX_PAGE_ROWS = 500;

export const pageQuery = {
  cursor: Type.Optional(Type.String({ maxLength: 1024 })),
  limit: Type.Optional(Type.Integer({ minimum: 1, maximum: MAX_PAGE_ROWS })),
};

export const pageOf = (key, row) =>
  Type.Object({
    [key]: Type.Array(row),
    cursor: Type.Union([Type.String(), Type.Null()]),
    hasMore: Type.Boolean(),
  });

const SEPARATOR = '\0';

const isKey = (text, column) => (column === 'seq' ? /^\d{1,15}$/.test(text) : true);

const decode = (cursor, columns) => {
  const keys = Buffer.from(cursor, 'base64url').toString().split(SEPARATOR);
  if (keys.length !== columns.length || !keys.every((key, index) => isKey(key, columns[index]))) {
    throw new Refusal('invalid', 'cursor must be one that this route issued', { field: 'cursor' });
  }
  return keys.map((key, index) => (columns[index] === 'seq' ? Number(key) : key));
};

/** How many of the first `limit` rows of an ordered select a page has room for, by the size of their `column`. */
export const rowsThatFit = async (select, column, limit) => {
  const size = sql`octet_length(${sql.ref(column)})`.as('bytes');
  const rows = await select.clearSelect().select(size).limit(limit).execute();
  let bytes = 0;
  const firstLeftOut = rows.findIndex((row) => (bytes += row.bytes) > LIMITS.pageBytes);
  return firstLeftOut === -1 ? limit : Math.max(1, firstLeftOut);
};

/** One page of a select, newest first by `columns`, which together must be unique. A `bulky` column can shorten it. */
export const readPage = async (select, columns, { cursor, limit: asked = PAGE_ROWS }, bulky) => {
  const rest = cursor
    ? select.where((eb) => eb(eb.refTuple(...columns), '<', eb.tuple(...decode(cursor, columns))))
    : select;
  const ordered = columns.reduce((query, column) => query.orderBy(column, 'desc'), rest);
  const limit = bulky ? await rowsThatFit(ordered, bulky, asked) : asked;
  const found = await ordered.limit(limit + 1).execute();
  const rows = found.slice(0, limit);
  const hasMore = found.length > limit;
  const lastKeys = hasMore && columns.map((column) => rows.at(-1)[column]).join(SEPARATOR);
  return { rows, cursor: hasMore ? Buffer.from(lastKeys).toString('base64url') : null, hasMore };
};

/**
 * `readPage` over several stores, for `columns` that start with `at`. An index gives that order within one store
 * only. But the page can't reach further back than any one store's own page does, which leaves little to sort.
 */
export const readPageOfStores = async (select, storeIds, columns, query, bulky) => {
  const inStore = (storeId) => select.where('store_id', '=', storeId);
  if (storeIds.length === 1) return readPage(inStore(storeIds[0]), columns, query, bulky);
  let earliest = '';
  for (const storeId of storeIds) {
    const limit = (query.limit ?? PAGE_ROWS) + 1;
    const keys = inStore(storeId).clearSelect().select(columns).where('at', '>=', earliest);
    const { rows } = await readPage(keys, columns, { ...query, limit });
    if (rows.length === limit) earliest = rows.at(-1).at;
  }
  return readPage(
    select.where('store_id', 'in', storeIds).where('at', '>=', earliest),
    columns,
    query,
    bulky,
  );
};

/** Narrows a select by each filter that has a value: `{ column: value }`. */
export const whereGiven = (select, filters) =>
  Object.entries(filters).reduce(
    (query, [column, value]) => (value ? query.where(column, '=', value) : query),
    select,
  );
