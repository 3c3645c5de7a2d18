import { saleStanding } from '../../../rules/index.js';
import { PAGE_ROWS, readPage, whereGiven } from '../../core/http/paging.js';
import { linkedRows, recordOf, selectEntries, toEntry } from '../../core/ledger/entries.js';

const toSale = (sale, linked) => {
  const recordsOf = (kind) => linked.filter((entry) => entry.kind === kind).map(({ record }) => record);
  const cancellations = recordsOf('cancellation');
  return {
    ...sale,
    status: cancellations.length > 0 ? 'cancelled' : 'paid',
    standing: saleStanding(sale, linked),
    cancelReason: cancellations[0]?.cancelReason ?? null,
    cancelledBy: cancellations[0]?.cancelledBy ?? null,
    syncState: 'synced',
    payments: sale.payments.map((payment) => ({ ...payment, saleId: sale.id })),
    cancellations,
    returns: recordsOf('return'),
  };
};

const ORDER = ['business_day', 'created_at', 'id'];

const newestOf = async (db, ids, limit) => {
  const { rows } = await readPage(db.selectFrom('ledger').select(ORDER).where('id', 'in', ids), ORDER, {
    limit,
  });
  return rows.map(({ id }) => id);
};

// An index gives this order within one store only, so each store offers its own page and the newest of those win.
const readSalesPage = async (db, storeIds, { date, cashier, customerId, cursor, limit = PAGE_ROWS }) => {
  const sales = whereGiven(db.selectFrom('ledger').select(ORDER), {
    kind: 'sale',
    business_day: date,
    cashier_id: cashier,
    customer_id: customerId,
  });
  let offered = [];
  for (const storeId of storeIds) {
    const { rows } = await readPage(sales.where('store_id', '=', storeId), ORDER, {
      cursor,
      limit: limit + 1,
    });
    const both = [...offered, ...rows.map(({ id }) => id)];
    offered = both.length > limit + 1 ? await newestOf(db, both, limit + 1) : both;
  }
  if (offered.length === 0) return { rows: [], cursor: null, hasMore: false };
  return readPage(selectEntries(db).where('id', 'in', offered), ORDER, { limit }, 'record');
};

/** A page of sales, newest first. */
export const listSales = async (db, storeIds, query) => {
  const { rows, ...rest } = await readSalesPage(db, storeIds, query);
  const linked = await linkedRows(
    db,
    rows.map(({ id }) => id),
  );
  return {
    sales: rows.map((row) =>
      toSale(recordOf(row), linked.filter(({ sale_id: id }) => id === row.id).map(toEntry)),
    ),
    ...rest,
  };
};
