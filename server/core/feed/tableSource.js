export const PAGE_ROWS = 5000;

/**
 * A feed source over a table with `store_id` and `seq`, where each row has a `seq` of its own.
 * `toRow` gives a row its wire form, and `filter(query, window)` narrows the select.
 *
 * A source is `(db, { storeId, deviceId, after, upTo, limit }) => { entries: [{ seq, json }], isFull }`, in order of `seq`.
 */
export const tableSource = (table, toRow, options) =>
  jsonSource(table, (row) => JSON.stringify(toRow(row)), options);

/** The same where `toJson` gives the row as JSON text, which spares a large table parsing what it stored. */
export const jsonSource =
  (table, toJson, { pageRows = PAGE_ROWS, columns, filter = (query) => query } = {}) =>
  async (db, window) => {
    const limit = Math.min(pageRows, window.limit);
    const from = db.selectFrom(table);
    const rows = await filter(columns ? from.select(['seq', ...columns]) : from.selectAll(), window)
      .where('store_id', '=', window.storeId)
      .where('seq', '>', window.after)
      .where('seq', '<=', window.upTo)
      .orderBy('seq')
      .limit(limit)
      .execute();
    return {
      entries: rows.map((row) => ({ seq: row.seq, json: toJson(row) })),
      isFull: rows.length === limit,
    };
  };
