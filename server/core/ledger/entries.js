import { sql } from 'kysely';
import { ledgerColumns, ledgerRows, takesGoodsBack } from '../../../rules/index.js';
import { flag } from '../audit/record.js';
import { insertRows, selectByKeys } from '../db/bulk.js';
import { extendChain } from './chain.js';
import { addToTotals } from './totals.js';
import { dateFlags } from './dates.js';
import { storeSeals } from './seals.js';

/** The complete record of a ledger row. The row's `record` alone is the payload as it was sent and sealed. */
export const recordOf = (row) => JSON.parse(row.completed ?? row.record);

export const toEntry = (row) => ({ kind: row.kind, storeId: row.store_id, record: recordOf(row) });

export const selectEntries = (db) =>
  db
    .selectFrom('ledger')
    .select([
      'id',
      'kind',
      'store_id',
      'seq',
      'sale_id',
      'business_day',
      'created_at',
      'record',
      'completed',
    ]);

/** The cancellations and returns of sales, in order of arrival within each sale. */
export const linkedRows = (db, saleIds) =>
  // A literal, so that the partial index on refunds serves the query.
  selectByKeys(selectEntries(db).where('kind', '<>', sql.lit('sale')).orderBy('seq'), 'sale_id', saleIds);

export const findEntry = async (db, id) => {
  const row = await selectEntries(db).where('id', '=', id).executeTakeFirst();
  return row && toEntry(row);
};

/** A sale and then its cancellations and returns, in order of arrival. Empty where the store has no such sale. */
export const entriesOfSale = async (db, storeId, saleId) => {
  const sale = await findEntry(db, saleId);
  if (sale?.kind !== 'sale' || sale.storeId !== storeId) return [];
  return [sale, ...(await linkedRows(db, [saleId])).map(toEntry)];
};

/** The sale that a refund takes from, and the entries that took from it before the position `seq`. */
export const historyOf = async (db, saleId, seq) => ({
  sale: (await findEntry(db, saleId))?.record,
  earlier: (await linkedRows(db, [saleId])).filter((row) => row.seq < seq).map(toEntry),
});

/** All that is worked out from a record, to be stored with it or checked: `{ columns, lines, tenders }`. */
export const deriveRows = async (db, store, { kind, record, seq }) => {
  const history = takesGoodsBack(kind) ? await historyOf(db, record.saleId, seq) : null;
  const { columns, ...parts } = ledgerRows(store, kind, record, history);
  return { columns: { ...ledgerColumns(store, kind, record), ...columns }, ...parts };
};

/** The tables of an entry's derived rows, by their name in `deriveRows`. */
export const PART_TABLES = Object.freeze({ lines: 'ledger_lines', tenders: 'ledger_tenders' });

const toBooking = async (write, kind, { record, item }) => {
  const seq = write.nextSeq();
  const { columns, ...parts } = await deriveRows(write.trx, write.store, { kind, record, seq });
  const row = {
    ...columns,
    seq,
    cashier_id: record.cashierId ?? item.authorId,
    sender_id: item.senderId,
    record: item.payloadText,
    completed: record === item.payload ? null : JSON.stringify(record),
  };
  return { record, row, ...parts };
};

/**
 * Stores `[{ record, item }]` in the ledger with their seals. `record` is the item's payload itself, or a copy
 * completed with what another system left out. The payload is kept as it came either way.
 */
export const storeEntries = async (write, kind, list) => {
  const bookings = [];
  for (const entry of list) bookings.push(await toBooking(write, kind, entry));
  if (bookings.length === 0) return;
  await insertRows(
    write.trx,
    'ledger',
    bookings.map(({ row }) => row),
  );
  for (const [part, table] of Object.entries(PART_TABLES)) {
    const rows = bookings.flatMap(({ row: { store_id, business_day, id }, [part]: parts }) =>
      parts.map((fields) => ({ store_id, business_day, entry_id: id, ...fields })),
    );
    await insertRows(write.trx, table, rows);
  }
  await extendChain(write, kind, bookings);
  await addToTotals(write, bookings);
  const records = list.map(({ record }) => record);
  for (const { booked } of write.services.registry.features) await booked?.(write, kind, records);
  await storeSeals(
    write,
    kind,
    list.map(({ record, item }) => ({ id: record.id, record: item.payload })),
  );
  await flag(write, dateFlags(write, kind, list));
  await flag(
    write,
    list
      .filter(({ record }) => !record.tillSessionId)
      .map(({ record }) => ({ code: 'till_session_missing', entityType: kind, entityId: record.id })),
  );
};

export const storeEntry = (write, kind, record, item) => storeEntries(write, kind, [{ record, item }]);
