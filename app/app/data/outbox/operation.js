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
 * The one write path. What `work` writes, its audit entries and its outbox items commit together or not at all.
 * `op.send({ entityType, entityId, payload, movements, keep })` queues an item; with `keep: false` it holds
 * personal data, so it is deleted as soon as the server has it.
 */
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
      // The server writes an entry of its own for an item that brings none, and stores each entry once.
      for (const item of [carrier, ...items.filter(({ keep }) => !keep)])
        item.audit = [...(item.audit ?? []), ...audit];
    }
    for (const item of items) await enqueue(tx, { ...item, storeId: store.id, authorId: user.id, madeMs });
    if (items.length > 0) await clock.save(tx);
    return result;
  });
};
