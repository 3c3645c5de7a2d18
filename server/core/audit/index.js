import { Type } from '@sinclair/typebox';
import { sql } from 'kysely';
import { ACCESS, DAY_MS } from '../../../rules/index.js';
import { AuditEntry, Code, Day, Id, Instant, maybe } from '../../../rules/schemas/common.js';
import { selectByKeys } from '../db/bulk.js';
import { storesOf } from '../http/access.js';
import { pageOf, pageQuery, readPageOfStores, whereGiven } from '../http/paging.js';

const config = { access: { roles: ACCESS.management } };

const filters = (more) =>
  Type.Partial(Type.Object({ storeId: Id, date: Day, entityId: Id, ...more, ...pageQuery }));

const byId = async (select, ids) =>
  new Map((await selectByKeys(select, 'id', ids)).map((row) => [row.id, row]));

const Entry = Type.Object({
  ...AuditEntry.properties,
  storeId: Id,
  userName: maybe(Type.String()),
  senderId: maybe(Id),
});

// No index holds the business day, but in any time zone its instants lie within these bounds.
const aroundDay = (select, date) => {
  const bound = (days) => new Date(Date.parse(date) + days * DAY_MS).toISOString();
  return date ? select.where('at', '>=', bound(-1)).where('at', '<', bound(3)) : select;
};

// Any action but a sale has fewer rows than a user has, so its index is the one to use. SQLite picks a partial
// index only for a literal, and `user_id || ''` keeps it from picking the user's.
const byUserAndAction = (select, user, action) => {
  if (!action || action === 'sale.paid') return whereGiven(select, { user_id: user, action });
  const ofAction = select.where('action', '=', action).where('action', '<>', sql.lit('sale.paid'));
  return user ? ofAction.where(sql`user_id || ''`, '=', user) : ofAction;
};

// SQLite would rather read a whole store in order than sort one entity's rows. A subquery with a limit is read first.
const rowsOf = (db, table, storeIds, entityId) => {
  const all = db.selectFrom(table).selectAll();
  if (!entityId) return all;
  const ofEntity = all.where('store_id', 'in', storeIds).where('entity_id', '=', entityId);
  return db.selectFrom(ofEntity.limit(Number.MAX_SAFE_INTEGER).as('of_entity')).selectAll();
};

const listAudit = async (db, request) => {
  const { storeId, date, entityId, user, action } = request.query;
  const storeIds = storesOf(request, storeId);
  const all = aroundDay(rowsOf(db, 'audit_entries', storeIds, entityId), date);
  const select = whereGiven(byUserAndAction(all, user, action), { business_day: date });
  const { rows, ...page } = await readPageOfStores(select, storeIds, ['at', 'id'], request.query, 'details');
  const users = await byId(
    db.selectFrom('users').select(['id', 'display_name']),
    rows.map((row) => row.user_id),
  );
  const entries = rows.map((row) => ({
    id: row.id,
    storeId: row.store_id,
    userId: row.user_id,
    userName: users.get(row.user_id)?.display_name ?? null,
    senderId: row.sender_id,
    deviceId: row.device_id,
    action: row.action,
    entityType: row.entity_type,
    entityId: row.entity_id,
    at: row.at,
    details: JSON.parse(row.details),
  }));
  return { entries, ...page };
};

const Flag = Type.Object({
  id: Type.String(),
  storeId: Id,
  code: Code,
  entityType: Code,
  entityId: Id,
  number: maybe(Code),
  saleId: maybe(Id),
  at: Instant,
  details: Type.Object({}, { additionalProperties: true }),
});

const listFlags = async (db, request) => {
  const { storeId, date, entityId, code } = request.query;
  const storeIds = storesOf(request, storeId);
  const all = aroundDay(rowsOf(db, 'flags', storeIds, entityId), date);
  const select = whereGiven(all, { business_day: date, code });
  const { rows, ...page } = await readPageOfStores(
    select,
    storeIds,
    ['at', 'seq', 'store_id'],
    request.query,
  );
  const ledger = await byId(
    db.selectFrom('ledger').select(['id', 'store_id', 'number', 'sale_id']),
    rows.map((row) => row.entity_id),
  );
  const flags = rows.map((row) => {
    const found = ledger.get(row.entity_id);
    const entry = found?.store_id === row.store_id ? found : null;
    return {
      id: `${row.store_id}.${row.seq}`,
      storeId: row.store_id,
      code: row.code,
      entityType: row.entity_type,
      entityId: row.entity_id,
      number: entry?.number ?? null,
      saleId: entry?.sale_id ?? null,
      at: row.at,
      details: JSON.parse(row.details),
    };
  });
  return { flags, ...page };
};

const routes = (api, { db }) => {
  const auditSchema = {
    summary: 'The activity log, newest first',
    querystring: filters({ user: Id, action: Code }),
    response: { 200: pageOf('entries', Entry) },
  };
  api.get('/audit', { schema: auditSchema, config }, (request) => listAudit(db, request));

  const flagsSchema = {
    summary: 'Doubts about stored records, newest first',
    querystring: filters({ code: Code }),
    response: { 200: pageOf('flags', Flag) },
  };
  api.get('/flags', { schema: flagsSchema, config }, (request) => listFlags(db, request));
};

export default { routes };
