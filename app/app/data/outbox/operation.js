import { CHAIN_START, Refusal, sealRecord } from '../../../../rules/index.js';
import { insertRows } from '../db/bulk.js';
import { readMeta, writeMeta } from '../db/meta.js';
import { enqueue } from './enqueue.js';

const AUDIT_COLUMNS = 'id store_id user_id device_id action entity_type entity_id at details'.split(' ');

export const storeAudit = async (tx, storeId, entries) => {
  const rows = entries.map(({ id, userId, deviceId, action, entityType, entityId, at, details }) => [
    id,
    storeId,
    userId,
    deviceId,
    action,
    entityType,
    entityId,
    at,
    JSON.stringify(details),
  ]);
  await insertRows(tx, 'audit_entries', AUDIT_COLUMNS, rows);
  tx.touch('audit');
};

/**
 * @typedef {object} Op One operation: a transaction, who does it (`user`, `store`, `deviceId`, `tillCode`) and `newId()`.
 * @property db The transaction. `touch(topic)` makes the screens that follow a topic read again after the commit.
 * @property now The time of all that it writes, in ISO 8601
 * @property audit `(action, entityType, entityId, details)` adds an entry to the activity log
 * @property send `({ entityType, entityId, payload, movements, keep, counted })` queues an outbox item, and resolves
 *   with its id. `keep: false` deletes it once the server has it, for personal data. `counted: false` leaves it out of
 *   the sync badge.
 * @property seal `(entityType, record)` resolves with the record, sealed as the next link of this till's chain
 */

/** The one write path. What `work(op)` writes, its audit entries and its outbox items commit together or not at all. */
export const runOperation = (data, { user, store }, work) => {
  if (!user || !store) return Promise.reject(new Refusal('signed_out'));
  const { deviceId, newId, clock } = data;

  return data.db.transaction(async (tx) => {
    const madeMs = clock.now();
    const now = new Date(madeMs).toISOString();
    const audit = [];
    const items = [];

    const result = await work({
      db: tx,
      now,
      user,
      store,
      deviceId,
      tillCode: data.tillCode,
      newId,
      audit: (action, entityType, entityId, details = {}) => {
        audit.push({
          id: newId(),
          userId: user.id,
          deviceId,
          action,
          entityType,
          entityId,
          at: now,
          details,
        });
      },
      send: async (item) => {
        items.push({ id: newId(), keep: true, ...item });
        return items.at(-1).id;
      },
      seal: async (entityType, record) => {
        const key = `chain.${store.id}`;
        const sealed = sealRecord(entityType, record, await readMeta(tx, key, CHAIN_START));
        await writeMeta(tx, key, sealed.seal);
        return sealed;
      },
    });

    if (audit.length > 0) {
      await storeAudit(tx, store.id, audit);
      if (!items.some(({ keep }) => keep)) {
        const id = newId();
        items.push({ id, keep: true, entityType: 'audit', entityId: id, payload: {} });
      }
      const carrier = items.find(({ keep }) => keep);
      // The entries ride on a kept item, so that they can be sent again after a restore. Items that are not kept bring
      // them too, or the server would log those items itself. It stores an entry once, however often it comes.
      for (const item of [carrier, ...items.filter(({ keep }) => !keep)])
        item.audit = [...(item.audit ?? []), ...audit];
    }
    for (const item of items) await enqueue(tx, { ...item, storeId: store.id, authorId: user.id, madeMs });
    if (items.length > 0) await clock.save(tx);
    return result;
  });
};
