import { businessDay, canonical, toUtc } from '../../../rules/index.js';
import { insertRows } from '../db/bulk.js';

/** Stands for the user or the device where the server itself, or its command line, acted. */
export const SERVER = 'server';

/** How many products one flag names. */
export const MAX_NAMED_PRODUCTS = 20;

/** Appends one audit entry or a list of them. An id that is stored already is left as it is. */
export const recordAudit = (write, entries) =>
  insertRows(
    write.trx,
    'audit_entries',
    [entries].flat().map((entry) => {
      const at = entry.at ? toUtc(entry.at) : write.now;
      return {
        store_id: write.store.id,
        id: entry.id ?? write.services.newId(),
        user_id: entry.userId ?? SERVER,
        device_id: entry.deviceId ?? SERVER,
        sender_id: entry.senderId,
        action: entry.action,
        entity_type: entry.entityType,
        entity_id: entry.entityId,
        at,
        business_day: businessDay(write.store, at),
        details: JSON.stringify(entry.details ?? {}),
      };
    }),
    { skipDuplicates: true },
  );

/** For an audit entry's `before`: the old value of each field that `changes` alters. */
export const oldValues = (record, changes) =>
  Object.fromEntries(
    Object.entries(changes)
      .filter(
        ([field, value]) => value !== undefined && canonical(value) !== canonical(record[field] ?? null),
      )
      .map(([field]) => [field, record[field] ?? null]),
  );

/** For an audit entry's details: the old and the new value of each field that `changes` alters. Nothing for a new record. */
export const beforeAndAfter = (record, changes) => {
  if (!record) return {};
  const before = oldValues(record, changes);
  return { before, after: Object.fromEntries(Object.keys(before).map((field) => [field, changes[field]])) };
};

/** Shows the manager one doubt about a stored record, or a list of them. */
export const flag = (write, flags) =>
  insertRows(
    write.trx,
    'flags',
    [flags].flat().map(({ code, entityType, entityId, details = {} }) => ({
      store_id: write.store.id,
      seq: write.nextSeq(),
      code,
      entity_type: entityType,
      entity_id: entityId,
      at: write.now,
      business_day: businessDay(write.store, write.now),
      details: JSON.stringify(details),
    })),
  );
