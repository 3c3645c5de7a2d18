import { saleStanding } from '../../rules/index.js';
import { recordOf } from '../core.js';
import { readPage, whereGiven } from '../http/paging.js';
import { ledgerRows, linkedRows, toEntry } from './entries.js';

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

/** A page of sales, newest first. Over several stores it goes store by store, so that one index gives the order. */
export const listSales = async (db, storeIds, { date, cashier, ...page }) => {
  const sales = whereGiven(ledgerRows(db).select('store_id'), {
    kind: 'sale',
    business_day: date,
    cashier_id: cashier,
  });
  const order = ['store_id', 'business_day', 'created_at', 'id'];
  const { rows, ...rest } = await readPage(sales.where('store_id', 'in', storeIds), order, page);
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
