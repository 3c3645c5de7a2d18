import {
  businessDay,
  canonical,
  DAY_MS,
  Decimal,
  KEEP_ACKNOWLEDGED_MS,
  Refusal,
  tillFigures,
  toAmount,
  toUtc,
} from '../../../rules/index.js';
import { flag, recordAudit } from '../../core/audit/record.js';
import { selectByKeys, selectInStore } from '../../core/db/bulk.js';
import { recordOf } from '../../core/ledger/entries.js';
import { storeSeal } from '../../core/ledger/seals.js';
import { queuePosting } from '../../core/postings/queue.js';
import { listStores } from '../../core/db/stores.js';
import { writeStore } from '../../core/db/writeStore.js';

const recordsOf = (write, entityType) =>
  selectInStore(write.trx, 'till_records', write.store.id)
    .select('record')
    .where('entity_type', '=', entityType);

/** Says whether the record is new. The same record under another outbox id is stored once. */
const storeRecord = async (write, entityType, record, tillSessionId) => {
  const known = await recordsOf(write, entityType).where('id', '=', record.id).executeTakeFirst();
  if (known && known.record !== canonical(record)) {
    throw new Refusal('id_reused', 'That id names another record', { field: 'payload.id' });
  }
  if (known) return false;

  await write.trx
    .insertInto('till_records')
    .values({
      store_id: write.store.id,
      entity_type: entityType,
      id: record.id,
      till_session_id: tillSessionId,
      created_at: toUtc(record.createdAt),
      business_day: businessDay(write.store, record.createdAt),
      record: canonical(record),
    })
    .execute();
  await storeSeal(write, entityType, record);
  return true;
};

export const storeCashMove = (write, { payload }) =>
  storeRecord(write, 'cash_move', payload, payload.tillSessionId);

const figuresHeld = async (write, closing) => {
  // The days bound the search through the ledger's index, with a margin for a store that changed its time zone.
  const dayOf = (instant, shiftMs) => businessDay(write.store, new Date(instant).getTime() + shiftMs);
  const entries = await selectInStore(write.trx, 'ledger', write.store.id)
    .selectAll()
    .where('business_day', '>=', dayOf(closing.openedAt, -DAY_MS))
    .where('business_day', '<=', dayOf(closing.createdAt, DAY_MS))
    .where('till_session_id', '=', closing.id)
    .execute();
  const moves = await recordsOf(write, 'cash_move').where('till_session_id', '=', closing.id).execute();
  return tillFigures({
    currency: closing.currency,
    entries: entries.map((row) => ({ kind: row.kind, record: recordOf(row) })),
    moves: moves.map(({ record }) => JSON.parse(record)),
  });
};

const agrees = (closing, held) =>
  Object.keys(held).every((figure) => canonical(held[figure]) === canonical(closing[figure]));

/** A closing is a fact. It is worked out again from what the server holds, and any doubt becomes a flag. */
export const storeClosing = async (write, { payload: closing, replay }) => {
  if (!(await storeRecord(write, 'till_closing', closing, closing.id))) return;
  const at = toUtc(closing.createdAt);
  const document = { at, movements: [], closing, businessDay: businessDay(write.store, at) };
  await queuePosting(write, { kind: 'closing', id: closing.id, document, replay });
  const raise = (code, details) =>
    flag(write, {
      code,
      entityType: 'till_session',
      entityId: closing.id,
      details: { tillCode: closing.tillCode, number: closing.number, ...details },
    });

  const held = await figuresHeld(write, closing);
  if (!agrees(closing, held)) {
    await raise('closing_mismatch', { total: closing.total, expected: held.total });
  }
  if (!new Decimal(closing.countedCash).eq(closing.expectedCash)) {
    const { expectedCash, countedCash, currency } = closing;
    const difference = toAmount(new Decimal(countedCash).minus(expectedCash), currency);
    await raise('cash_difference', { expectedCash, countedCash, difference });
  }
};

const withdrawMismatch = async (write, { id, number }) => {
  const withdrawn = await write.trx
    .deleteFrom('flags')
    .where('entity_id', '=', id)
    .where('store_id', '=', write.store.id)
    .where('code', '=', 'closing_mismatch')
    .returning('code')
    .executeTakeFirst();
  if (!withdrawn) return;
  await recordAudit(write, {
    action: 'till.closing_confirmed',
    entityType: 'till_session',
    entityId: id,
    details: { number },
  });
};

/** A closing can overtake one of its sales on the way here. Its flag goes once the figures agree after all. */
export const reviewClosings = async (services) => {
  const { db, clock } = services;
  const since = new Date(clock.now() - KEEP_ACKNOWLEDGED_MS).toISOString();
  for (const store of await listStores(db)) {
    const read = { trx: db, store };
    const flagged = selectInStore(db, 'flags', store.id)
      .select('entity_id')
      .where('at', '>', since)
      .where('code', '=', 'closing_mismatch');
    for (const { record } of await recordsOf(read, 'till_closing').where('id', 'in', flagged).execute()) {
      const closing = JSON.parse(record);
      if (!agrees(closing, await figuresHeld(read, closing))) continue;
      await writeStore(services, store.id, (write) => withdrawMismatch(write, closing));
    }
  }
};

/** Reads records back as they were sealed, for `warehouse-pos verify`. */
export const sealedRecords = (entityType) => async (db, storeId, ids) => {
  const select = selectInStore(db, 'till_records', storeId)
    .select(['id', 'record'])
    .where('entity_type', '=', entityType);
  const rows = await selectByKeys(select, 'id', ids);
  return new Map(rows.map(({ id, record }) => [id, JSON.parse(record)]));
};
