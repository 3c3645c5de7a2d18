export const PAGE_ROWS = 5000;

/**
 * A feed source over a table where each row has a `seq` of its own, and in a store's feed a `store_id`.
 * `toRow` gives a row its wire form, and `filter(query, window)` narrows the select.
 *
 * A source is `(db, { storeId, deviceId, after, upTo, limit }) => { entries: [{ seq, row }], isFull }`, in order of
 * `seq`. In the company's feed it is given no `storeId`.
 */
export const tableSource =
  (table, toRow, { pageRows = PAGE_ROWS, columns, filter = (query) => query } = {}) =>
  async (db, window) => {
    const limit = Math.min(pageRows, window.limit);
    const from = db.selectFrom(table);
    const rows = await filter(columns ? from.select(['seq', ...columns]) : from.selectAll(), window)
      .$if('storeId' in window, (query) => query.where('store_id', '=', window.storeId))
      .where('seq', '>', window.after)
      .where('seq', '<=', window.upTo)
      .orderBy('seq')
      .limit(limit)
      .execute();
    return { entries: rows.map((row) => ({ seq: row.seq, row: toRow(row) })), isFull: rows.length === limit };
  };

/** A source over a table that keeps each row's wire form in `record`. */
export const recordSource = (table) =>
  tableSource(table, ({ record }) => JSON.parse(record), { columns: ['record'] });
