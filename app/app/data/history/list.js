import { fromMinor, inTenderOrder, STANDARD_TENDERS } from '../../../../rules/index.js';
import { syncStateSql } from '../outbox/queue.js';
import { matchingRows } from './filter.js';
import { planSearch, stopIfAborted } from './search.js';

const PAGE_ROWS = 40;
const NEWEST_FIRST = 'h.business_day DESC, h.created_at DESC, h.position DESC';

/** One page of what a filter keeps, newest first, with `columns` of the ledger. `next` is the next page's `after`. */
export const readPage = async (data, filter, { columns, after, limit, signal }) => {
  const search = await planSearch(data, filter.search);
  stopIfAborted(signal);
  // The range ends at the cursor's day, so that the index is entered there and not walked from the top.
  const days = after ? { ...filter, to: after[0] } : filter;
  const [sql, ...params] = matchingRows(data.store().id, days, search);
  const rows = await data.db.all(
    `SELECT ${columns}, status, is_partial, h.business_day, h.created_at, h.position FROM (
       SELECT h.position FROM ${sql} ${after ? 'AND (h.business_day, h.created_at, h.position) < (?, ?, ?)' : ''}
       ORDER BY ${NEWEST_FIRST} LIMIT ${limit}
     ) CROSS JOIN history_rows AS h USING (position) CROSS JOIN ledger USING (position) ORDER BY ${NEWEST_FIRST}`,
    [...params, ...(after ?? [])],
  );
  const last = rows[limit - 1];
  return { rows, next: last ? [last.business_day, last.created_at, last.position] : null };
};

export const standingOfRow = (row) => (row.is_partial ? 'partly_returned' : row.status);

const LIST_COLUMNS = `id, kind, sale_id, number, h.cashier_id, h.total_minor, tenders,
  record ->> 'cashierName' AS cashier_name, record ->> 'customerName' AS customer_name,
  iif(kind = 'settlement', record ->> 'total', NULL) AS settled,
  record ->> 'saleNumber' AS sale_number, record ->> '$.lines[0].name' AS first_name,
  json_array_length(record, '$.lines') AS line_count, ${syncStateSql('ledger.sale_id')} AS sync_state`;

/** The sales, cancellations and returns that a filter keeps, as `{ entries, next }`. Totals are signed. */
export const listEntries = async (data, filter, after = null, signal) => {
  const { currency } = data.store();
  const { rows, next } = await readPage(data, filter, {
    columns: LIST_COLUMNS,
    after,
    limit: PAGE_ROWS,
    signal,
  });
  const entries = rows.map((row) => ({
    id: row.id,
    kind: row.kind,
    saleId: row.sale_id,
    number: row.number,
    saleNumber: row.sale_number,
    createdAt: row.created_at,
    day: row.business_day,
    cashierId: row.cashier_id,
    cashierName: row.cashier_name,
    firstName: row.first_name ?? row.customer_name,
    lineCount: row.line_count,
    // A settlement adds nothing to the takings, so its row shows what was paid in.
    total: row.settled ?? fromMinor(row.total_minor, currency),
    tenders: inTenderOrder(JSON.parse(row.tenders)),
    standing: standingOfRow(row),
    syncState: row.sync_state,
  }));
  return { entries, next };
};

/** Everyone who has an entry in the store's history, with the name on their latest: `[{ id, name }]`. */
export const listCashiers = (data) =>
  data.db.all(
    `SELECT cashier_id AS id, (
       SELECT record ->> 'cashierName' FROM history_rows AS h INDEXED BY history_by_cashier JOIN ledger USING (position)
       WHERE h.cashier_id = seen.cashier_id ORDER BY h.business_day DESC LIMIT 1) AS name
     FROM (SELECT DISTINCT cashier_id FROM history_totals WHERE store_id = ? AND span = 'month') AS seen`,
    [data.storeId()],
  );

/** The standard tenders, and every other that the store's history holds. */
export const listTenders = async (data) => {
  const used = await data.db.all(
    "SELECT DISTINCT method FROM history_totals WHERE store_id = ? AND span = 'month' AND method <> ''",
    [data.storeId()],
  );
  return inTenderOrder([...STANDARD_TENDERS, ...used.map(({ method }) => method)]);
};
