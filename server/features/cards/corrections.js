import { sql } from 'kysely';
import { cardCorrections, minorInStore, unpaidCorrections } from '../../../rules/index.js';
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

/** The card payments that a sale holds on a slip's word, and that the terminal then declined. */
export const unpaidCards = async (db, storeId) => {
  const rows = await db
    .selectFrom('card_transactions as charge')
    .innerJoin('ledger as sale', (join) =>
      join.onRef('sale.id', '=', 'charge.sale_id').onRef('sale.store_id', '=', 'charge.store_id'),
    )
    .select(['charge.id', 'sale.business_day', 'sale.record'])
    .where('charge.store_id', '=', storeId)
    // Literals, so that the partial index serves the query.
    .where('charge.slip_status', '=', sql.lit('approved'))
    .where('charge.status', '=', sql.lit('declined'))
    .execute();
  return rows.flatMap(({ id, business_day: day, record }) =>
    unpaidCorrections(JSON.parse(record), [id]).map((each) => ({ ...each, day })),
  );
};

/** What the ledger booked on cards and never moved, as `[{ day, reason, minor }]` on its entry's business day. */
export const readCardCorrections = async (db, store) => {
  const corrections = await unpaidCards(db, store.id);
  for (const { sale_id: saleId } of await overbookedSales(db, store.id)) {
    const rows = await linkedRows(db, [saleId]);
    const requests = (await requestsOfSale(db, store.id, saleId)).map(toWireRequest);
    for (const each of cardCorrections(rows.map(toEntry), requests))
      corrections.push({ ...each, day: rows.find(({ id }) => id === each.record.id).business_day });
  }
  return corrections.map(({ day, reason, record, correction }) => ({
    day,
    reason,
    minor: minorInStore(store, record, correction),
  }));
};

/** The same, added up by day. */
export const correctionsByDay = async (db, store) => {
  const days = new Map();
  for (const { day, minor } of await readCardCorrections(db, store))
    days.set(day, (days.get(day) ?? 0) + minor);
  return days;
};
