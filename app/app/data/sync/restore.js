import { utf8ToBytes } from '@noble/hashes/utils.js';
import { canonical } from '../../../../rules/index.js';
import { COMPANY, readCursors, updateCursors } from './cursors.js';

const ENTRIES_PER_READ = 500;

// With its own log entry, which the server stores once. Without, the server would write another.
const auditOf = async (tx, saleId, { number }) => {
  const rows = await tx.all(
    `SELECT id, user_id AS userId, device_id AS deviceId, action, entity_type AS entityType, entity_id AS entityId,
       at, details FROM audit_entries WHERE entity_id = ? AND details ->> 'number' = ? ORDER BY at LIMIT 1`,
    [saleId, number],
  );
  return rows.map((row) => ({ ...row, details: JSON.parse(row.details) }));
};

// The ledger outlasts the outbox. Its older entries go ahead of the kept items, which may be about them.
const requeueLedger = async ({ deviceId, newId }, tx, storeId) => {
  let { position } = await tx.get('SELECT min(coalesce(min(position), 0), 0) AS position FROM outbox');
  for (let before = Number.MAX_SAFE_INTEGER; ;) {
    const entries = await tx.all(
      `SELECT position, kind, sale_id, cashier_id, created_at, record FROM ledger
       WHERE position < ? AND store_id = ? AND device_id = ? AND NOT EXISTS (
         SELECT 1 FROM outbox JOIN outbox_bodies USING (position)
         WHERE entity_id = ledger.sale_id AND entity_type = ledger.kind AND body ->> '$.payload.id' = ledger.id)
       ORDER BY position DESC LIMIT ${ENTRIES_PER_READ}`,
      [before, storeId, deviceId],
    );
    if (entries.length === 0) return;
    before = entries.at(-1).position;
    for (const { kind, sale_id: entityId, cashier_id: authorId, created_at: madeAt, record } of entries) {
      const id = newId();
      const payload = JSON.parse(record);
      const audit = await auditOf(tx, entityId, payload);
      const body = canonical({
        id,
        storeId,
        entityType: kind,
        entityId,
        authorId,
        payload,
        audit,
      });
      position -= 1;
      await tx.run(
        `INSERT INTO outbox (position, id, store_id, entity_type, entity_id, author_id, counted, keep, replay, bytes, made_ms)
         VALUES (?, ?, ?, ?, ?, ?, 1, 1, 1, ?, ?)`,
        [position, id, storeId, kind, entityId, authorId, utf8ToBytes(body).length, Date.parse(madeAt)],
      );
      await tx.run('INSERT INTO outbox_bodies (position, body) VALUES (?, ?)', [position, body]);
    }
  }
};

/**
 * Queues again all that this device made in a store and still holds, and reads both feeds from the start. The till
 * goes on selling from the catalog that it has.
 */
export const queueReplays = async (data, tx, storeId) => {
  await tx.run(
    `UPDATE outbox SET state = 'queued', replay = 1, attempts = 0, last_error = NULL, acknowledged_seq = NULL
     WHERE store_id = ? AND state = 'acknowledged'`,
    [storeId],
  );
  await requeueLedger(data, tx, storeId);
  await updateCursors(tx, storeId, { since: null, acknowledged: null, sweeping: true });
  for (const [, { reset }] of data.feeds) await reset?.(tx, storeId);
  await updateCursors(tx, COMPANY, { since: null, sweeping: true });
  tx.touch('outbox', 'queued');
};

/** The server has lost part of its history. `sent` are the cursors that it rejected. */
export const recoverFromRestore = (data, storeId, sent) =>
  data.db.transaction(async (tx) => {
    const { since, acknowledged } = await readCursors(tx, storeId);
    // The push and the pull can both hear of one restore, and the first has dealt with it.
    if (since === sent.since || acknowledged === sent.acknowledged) await queueReplays(data, tx, storeId);
  });
