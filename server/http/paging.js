import { Type } from '@sinclair/typebox';
import { Refusal } from '../../rules/index.js';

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

/** One page of a select, newest first by `columns`, which together must be unique. */
export const readPage = async (select, columns, { cursor, limit = PAGE_ROWS }) => {
  const rest = cursor
    ? select.where((eb) => eb(eb.refTuple(...columns), '<', eb.tuple(...decode(cursor, columns))))
    : select;
  const found = await columns
    .reduce((query, column) => query.orderBy(column, 'desc'), rest)
    .limit(limit + 1)
    .execute();
  const rows = found.slice(0, limit);
  const hasMore = found.length > limit;
  const lastKeys = hasMore && columns.map((column) => rows.at(-1)[column]).join(SEPARATOR);
  return { rows, cursor: hasMore ? Buffer.from(lastKeys).toString('base64url') : null, hasMore };
};

/** Narrows a select by each filter that has a value: `{ column: value }`. */
export const whereGiven = (select, filters) =>
  Object.entries(filters).reduce(
    (query, [column, value]) => (value ? query.where(column, '=', value) : query),
    select,
  );
