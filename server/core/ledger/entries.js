import { sql } from 'kysely';
import { ledgerColumns } from '../../../rules/index.js';
import { flag } from '../audit/record.js';
import { insertRows } from '../db/bulk.js';
import { extendChain, rowContent } from './chain.js';
import { addToTotals } from './totals.js';
import { dateFlags } from './dates.js';
import { storeSeals } from './seals.js';

/** The complete record of a ledger row. The row's `record` alone is the payload as it was sent and sealed. */
export const recordOf = (row) => JSON.parse(row.completed ?? row.record);

const toEntry = (row) => ({ kind: row.kind, storeId: row.store_id, record: recordOf(row) });

const entries = (db) => db.selectFrom('ledger').select(['kind', 'store_id', 'record', 'completed']);

export const findEntry = async (db, id) => {
  const row = await entries(db).where('id', '=', id).executeTakeFirst();
  return row && toEntry(row);
};

/** A sale and then its cancellations and returns, in order of arrival. Empty where the store has no such sale. */
export const entriesOfSale = async (db, storeId, saleId) => {
  const sale = await findEntry(db, saleId);
  if (sale?.kind !== 'sale' || sale.storeId !== storeId) return [];
  // A literal, so that the partial index on refunds serves the query.
  const linked = await entries(db)
    .where('sale_id', '=', saleId)
    .where('kind', '<>', sql.lit('sale'))
    .orderBy('seq')
    .execute();
  return [sale, ...linked.map(toEntry)];
};

const toRow = (write, kind, { record, item }) =>
  Object.assign(ledgerColumns(write.store, kind, record), {
    seq: write.nextSeq(),
    cashier_id: record.cashierId ?? item.authorId,
    sender_id: item.senderId,
    record: item.payloadText,
    completed: record === item.payload ? null : JSON.stringify(record),
  });

/**
 * Stores `[{ record, item }]` in the ledger with their seals. `record` is the item's payload itself, or a copy
 * completed with what another system left out. The payload is kept as it came either way.
 */
export const storeEntries = async (write, kind, list) => {
  const rows = list.map((entry) => toRow(write, kind, entry));
  await insertRows(write.trx, 'ledger', rows);
  await extendChain(
    write,
    kind,
    rows.map((row) => ({ id: row.id, content: rowContent(row) })),
  );
  await addToTotals(
    write,
    rows,
    list.map(({ record }) => record),
  );
  await storeSeals(
    write,
    kind,
    list.map(({ record, item }) => ({ id: record.id, record: item.payload, text: item.payloadText })),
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
