import { sql } from 'kysely';
import { cardCorrections, minorInStore } from '../../../rules/index.js';
import { linkedRows, toEntry } from '../../core/ledger/entries.js';
import { requestsOfSale, toWireRequest } from './requestRows.js';

// The sales whose ledger takes more off the cards than their requests will ever refund.
const overbookedSales = (db, storeId) =>
  db
    .selectFrom('refund_requests as request')
    .select('request.sale_id')
    .where('request.store_id', '=', storeId)
    .where('request.cause', '<>', 'cart')
    .groupBy('request.sale_id')
    .having(
      sql`sum(case when request.status = 'waived' then 0 else request.amount_minor end)`,
      '<',
      sql`(select -sum(tender.amount_minor) from ledger
        join ledger_tenders as tender on tender.store_id = ledger.store_id
          and tender.business_day = ledger.business_day and tender.entry_id = ledger.id and tender.method = 'card'
        where ledger.sale_id = request.sale_id and ledger.kind <> 'sale')`,
    )
    .execute();

/** The card refunds that the ledger booked and that are never made, in minor units by their entries' business day. */
export const correctionsByDay = async (db, store) => {
  const days = new Map();
  for (const { sale_id: saleId } of await overbookedSales(db, store.id)) {
    const rows = await linkedRows(db, [saleId]);
    const requests = (await requestsOfSale(db, store.id, saleId)).map(toWireRequest);
    for (const { record, correction } of cardCorrections(rows.map(toEntry), requests)) {
      const day = rows.find(({ id }) => id === record.id).business_day;
      days.set(day, (days.get(day) ?? 0) + minorInStore(store, record, correction));
    }
  }
  return days;
};
