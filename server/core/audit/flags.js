import { Type } from '@sinclair/typebox';
import { ACCESS, fromMinor, Refusal } from '../../../rules/index.js';
import { Code, Id, Instant, maybe } from '../../../rules/schemas/common.js';
import { selectInStore } from '../db/bulk.js';
import { listStores } from '../db/stores.js';
import { writeStore } from '../db/writeStore.js';
import { inStore, storesOf } from '../http/access.js';
import { authorOf } from '../http/editing.js';
import { pageOf, readPageOfStores, whereGiven } from '../http/paging.js';
import { aroundDay, byId, config, filters, rowsOf, usersById } from './lists.js';
import { recordAudit } from './record.js';

const Seq = Type.Integer({ minimum: 1, maximum: Number.MAX_SAFE_INTEGER });

const Flag = Type.Object({
  id: Type.String(),
  storeId: Id,
  seq: Seq,
  code: Code,
  entityType: Code,
  entityId: Id,
  number: maybe(Code),
  saleId: maybe(Id),
  deviceId: maybe(Id),
  userId: maybe(Id),
  userName: maybe(Type.String()),
  total: maybe(Type.String()),
  at: Instant,
  seenAt: maybe(Instant),
  seenByName: maybe(Type.String()),
  details: Type.Object({}, { additionalProperties: true }),
});

const LEDGER_COLUMNS = 'id store_id number sale_id device_id cashier_id total_minor'.split(' ');

const onlyUnseen = (query) => query.where('seen_at', 'is', null);

/** Who made a flagged record, and where. Outside the ledger, its last entry from a device tells. */
const originOf = async (db, { store_id: storeId, entity_id: entityId }, entry) => {
  if (entry?.device_id) return { device_id: entry.device_id, user_id: entry.cashier_id };
  if (entityId === storeId) return {};
  const logged = await rowsOf(db, 'audit_entries', [storeId], entityId)
    .where('sender_id', 'is not', null)
    .orderBy('at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { device_id: logged?.device_id, user_id: entry?.cashier_id ?? logged?.user_id };
};

const describe = async (db, rows) => {
  const ledger = await byId(
    db.selectFrom('ledger').select(LEDGER_COLUMNS),
    rows.map((row) => row.entity_id),
  );
  const found = [];
  for (const row of rows) {
    const named = ledger.get(row.entity_id);
    const entry = named?.store_id === row.store_id ? named : null;
    found.push({ row, entry, origin: await originOf(db, row, entry) });
  }
  const userIds = found.flatMap(({ row, origin }) => [origin.user_id, row.seen_by]).filter(Boolean);
  const users = await usersById(db, userIds);
  const currencies = new Map((await listStores(db)).map(({ id, currency }) => [id, currency]));
  return found.map(({ row, entry, origin }) => ({
    id: `${row.store_id}.${row.seq}`,
    storeId: row.store_id,
    seq: row.seq,
    code: row.code,
    entityType: row.entity_type,
    entityId: row.entity_id,
    number: entry?.number ?? null,
    saleId: entry?.sale_id ?? null,
    deviceId: origin.device_id ?? null,
    userId: origin.user_id ?? null,
    userName: users.get(origin.user_id)?.display_name ?? null,
    total: entry?.total_minor ? fromMinor(entry.total_minor, currencies.get(row.store_id)) : null,
    at: row.at,
    seenAt: row.seen_at,
    seenByName: users.get(row.seen_by)?.display_name ?? null,
    details: JSON.parse(row.details),
  }));
};

const listFlags = async (db, request) => {
  const { storeId, date, entityId, code, unseen } = request.query;
  const storeIds = storesOf(request, storeId);
  const all = aroundDay(rowsOf(db, 'flags', storeIds, entityId), date);
  const select = whereGiven(all, { business_day: date, code }).$if(Boolean(unseen), onlyUnseen);
  const order = ['at', 'seq', 'store_id'];
  const { rows, ...page } = await readPageOfStores(select, storeIds, order, request.query);
  const { count } = await onlyUnseen(db.selectFrom('flags'))
    .select(db.fn.countAll().as('count'))
    .where('store_id', 'in', storeIds)
    .executeTakeFirst();
  return { flags: await describe(db, rows), unseenCount: count, ...page };
};

/** The first manager to see a flag stays on it. A flag that came after `seq` is never taken along. */
const markSeen = async (write, { seq, andEarlier }, by) => {
  const { trx, store, now } = write;
  const named = await selectInStore(trx, 'flags', store.id)
    .selectAll()
    .where('seq', '=', seq)
    .executeTakeFirst();
  if (!named) throw new Refusal('flag_not_found', 'This store has no such flag', { field: 'seq' });
  const { numUpdatedRows } = await onlyUnseen(trx.updateTable('flags'))
    .set({ seen_at: now, seen_by: by.userId })
    .where('store_id', '=', store.id)
    .where('seq', andEarlier ? '<=' : '=', seq)
    .executeTakeFirst();
  const marked = Number(numUpdatedRows);
  if (marked === 0) return { marked };

  const [{ code, number, details: flagDetails }] = await describe(trx, [named]);
  const details = andEarlier ? { seq, qty: marked } : { seq, number, flag: code, flagDetails };
  await recordAudit(write, { ...by, action: 'flag.seen', entityType: 'store', entityId: store.id, details });
  return { marked };
};

export const flagRoutes = (api, services) => {
  const page = Type.Object({ ...pageOf('flags', Flag).properties, unseenCount: Type.Integer() });
  const listSchema = {
    summary: 'Doubts about stored records, newest first',
    querystring: filters({ code: Code, unseen: Type.Boolean() }),
    response: { 200: page },
  };
  api.get('/flags', { schema: listSchema, config }, (request) => listFlags(services.db, request));

  const seenSchema = {
    summary: 'Mark a flag as seen, alone or with all before it',
    params: Type.Object({ id: Id }),
    body: Type.Object({ seq: Seq, andEarlier: Type.Optional(Type.Boolean()) }),
    response: { 200: Type.Object({ marked: Type.Integer() }) },
  };
  api.post('/stores/:id/flags/seen', { schema: seenSchema, config: inStore(ACCESS.management) }, (request) =>
    writeStore(services, request.params.id, (write) => markSeen(write, request.body, authorOf(request))),
  );
};
