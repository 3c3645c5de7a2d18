import { Type } from '@sinclair/typebox';
import { ACCESS, DAY_MS } from '../../../rules/index.js';
import { Day, Id } from '../../../rules/schemas/common.js';
import { selectByKeys } from '../db/bulk.js';
import { pageQuery } from '../http/paging.js';

export const config = { access: { roles: ACCESS.management } };

export const filters = (more) =>
  Type.Partial(Type.Object({ storeId: Id, date: Day, entityId: Id, ...more, ...pageQuery }));

export const byId = async (select, ids) =>
  new Map((await selectByKeys(select, 'id', ids)).map((row) => [row.id, row]));

// No index holds the business day, but in any time zone its instants lie within these bounds.
export const aroundDay = (select, date) => {
  const bound = (days) => new Date(Date.parse(date) + days * DAY_MS).toISOString();
  return date ? select.where('at', '>=', bound(-1)).where('at', '<', bound(3)) : select;
};

// SQLite would rather read a whole store in order than sort one entity's rows. A subquery with a limit is read first.
export const rowsOf = (db, table, storeIds, entityId) => {
  const all = db.selectFrom(table).selectAll();
  if (!entityId) return all;
  const ofEntity = all.where('store_id', 'in', storeIds).where('entity_id', '=', entityId);
  return db.selectFrom(ofEntity.limit(Number.MAX_SAFE_INTEGER).as('of_entity')).selectAll();
};

export const usersById = (db, ids) => byId(db.selectFrom('users').select(['id', 'display_name']), ids);
