import { Type } from '@sinclair/typebox';
import { sql } from 'kysely';
import { AuditEntry, Code, Id, maybe } from '../../../rules/schemas/common.js';
import { storesOf } from '../http/access.js';
import { pageOf, readPageOfStores, whereGiven } from '../http/paging.js';
import { flagRoutes } from './flags.js';
import { aroundDay, config, filters, rowsOf, usersById } from './lists.js';

const Entry = Type.Object({
  ...AuditEntry.properties,
  storeId: Id,
  userName: maybe(Type.String()),
  senderId: maybe(Id),
});

// Any action but a sale has fewer rows than a user has, so its index is the one to use. SQLite picks a partial
// index only for a literal, and `user_id || ''` keeps it from picking the user's.
const byUserAndAction = (select, user, action) => {
  if (!action || action === 'sale.paid') return whereGiven(select, { user_id: user, action });
  const ofAction = select.where('action', '=', action).where('action', '<>', sql.lit('sale.paid'));
  return user ? ofAction.where(sql`user_id || ''`, '=', user) : ofAction;
};

const listAudit = async (db, request) => {
  const { storeId, date, entityId, user, action } = request.query;
  const storeIds = storesOf(request, storeId);
  const all = aroundDay(rowsOf(db, 'audit_entries', storeIds, entityId), date);
  const select = whereGiven(byUserAndAction(all, user, action), { business_day: date });
  const { rows, ...page } = await readPageOfStores(select, storeIds, ['at', 'id'], request.query, 'details');
  const users = await usersById(
    db,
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

// A grant outlasts its holder's leaving, as their entries do.
const listPeople = async (db, request) => {
  const storeIds = storesOf(request, request.query.storeId);
  const granted = db.selectFrom('grants').select('user_id').where('store_id', 'in', storeIds);
  const rows = await db
    .selectFrom('users')
    .select(['id', 'display_name'])
    .where('id', 'in', granted)
    .execute();
  return { users: rows.map(({ id, display_name: displayName }) => ({ id, displayName })) };
};

const routes = (api, services) => {
  const { db } = services;
  const auditSchema = {
    summary: 'The activity log, newest first',
    querystring: filters({ user: Id, action: Code }),
    response: { 200: pageOf('entries', Entry) },
  };
  api.get('/audit', { schema: auditSchema, config }, (request) => listAudit(db, request));

  const peopleSchema = {
    summary: 'Everyone who works or has worked at a store',
    querystring: Type.Object({ storeId: Type.Optional(Id) }),
    response: {
      200: Type.Object({ users: Type.Array(Type.Object({ id: Id, displayName: Type.String() })) }),
    },
  };
  api.get('/audit/users', { schema: peopleSchema, config }, (request) => listPeople(db, request));

  flagRoutes(api, services);
};

export default { routes };
