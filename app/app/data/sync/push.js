import { LIMITS, MAX_ATTEMPTS, Refusal } from '../../../../rules/index.js';
import { IN_LIST } from '../db/bulk.js';
import { UNSENT } from '../outbox/queue.js';
import { dropRefusedMovements } from '../stock/movements.js';
import { isPassing } from '../api/api.js';
import { acknowledgedHeader, readCursors, seqOf, updateCursors } from './cursors.js';
import { recoverFromRestore } from './restore.js';

const LARGEST_BATCH_BYTES = 1024 * 1024;
const HEAVY_ITEM_BYTES = 64 * 1024;

// Oldest first, but a photo that a slow link can't carry must not keep the sales behind it waiting.
const listUnsent = async (db, storeId) => {
  const items = await db.all(
    `SELECT position, id, entity_id, bytes, state FROM outbox WHERE ${UNSENT} AND store_id = ? ORDER BY position`,
    [storeId],
  );
  const heavy = new Set(items.filter(({ bytes }) => bytes > HEAVY_ITEM_BYTES).map((item) => item.entity_id));
  return [
    ...items.filter((item) => !heavy.has(item.entity_id)),
    ...items.filter((item) => heavy.has(item.entity_id)),
  ];
};

function* batchesOf(items, heldEntities, link) {
  let batch = [];
  let bytes = 0;
  for (const item of items) {
    if (batch.length === LIMITS.batchItems || (batch.length > 0 && bytes + item.bytes > link.batchBytes)) {
      yield batch;
      [batch, bytes] = [[], 0];
    }
    if (item.state === 'refused') heldEntities.add(item.entity_id);
    if (heldEntities.has(item.entity_id)) continue;
    batch.push(item);
    bytes += item.bytes;
  }
  if (batch.length > 0) yield batch;
}

const readBodies = async (db, batch) => {
  const rows = await db.all(
    `SELECT body, clock_error_ms, replay FROM json_each(?) AS batch
     CROSS JOIN outbox ON outbox.position = batch.value JOIN outbox_bodies USING (position) ORDER BY batch.key`,
    [JSON.stringify(batch.map(({ position }) => position))],
  );
  return rows.map(
    (row) => `${row.body.slice(0, -1)},"clockErrorMs":${row.clock_error_ms},"replay":${Boolean(row.replay)}}`,
  );
};

const countAttempt = async (tx, ids, error) => {
  const waitsForRetry = !error.retry && !isPassing(error);
  await tx.run(
    `UPDATE outbox SET attempts = attempts + 1, last_error = ?,
       state = CASE WHEN ? AND attempts + 1 >= ${MAX_ATTEMPTS} THEN 'refused' ELSE state END
     WHERE id ${IN_LIST} AND state = 'queued'`,
    [JSON.stringify({ ...error, message: error.message }), Number(waitsForRetry), JSON.stringify(ids)],
  );
  tx.touch('outbox');
};

const acknowledge = async (tx, storeId, results, nowMs) => {
  const ids = JSON.stringify(results.map(({ id }) => id));
  const cursor = results.map((result) => result.cursor).reduce((a, b) => (seqOf(b) > seqOf(a) ? b : a));
  await tx.run(
    `UPDATE outbox SET state = 'acknowledged', last_error = NULL, closed_ms = ?, acknowledged_seq = ?
     WHERE id ${IN_LIST}`,
    [nowMs, seqOf(cursor), ids],
  );
  await tx.run(`DELETE FROM outbox WHERE id ${IN_LIST} AND NOT keep`, [ids]);
  const { acknowledged } = await readCursors(tx, storeId);
  if (!acknowledged || seqOf(cursor) > seqOf(acknowledged))
    await updateCursors(tx, storeId, { acknowledged: cursor });
  tx.touch('outbox');
};

/** Resolves with the ids that the server did not take. */
const sendBatch = async (data, storeId, batch) => {
  const cursors = await readCursors(data.db, storeId);
  const bodies = await readBodies(data.db, batch);
  if (bodies.length === 0) return [];
  let results;
  try {
    results = await data.api({
      method: 'POST',
      url: '/sync/outbox',
      body: `[${bodies.join(',')}]`,
      compress: true,
      headers: acknowledgedHeader(cursors),
    });
    if (!Array.isArray(results))
      throw new Refusal('server_error', 'The answer was cut short', { status: 502 });
  } catch (error) {
    if (error.code === 'server_restored') await recoverFromRestore(data, storeId, cursors);
    throw error;
  }

  const taken = results.filter(({ status }) => status === 'ok');
  const failed = results.filter(({ status }) => status !== 'ok');
  await data.db.transaction(async (tx) => {
    if (taken.length > 0) await acknowledge(tx, storeId, taken, data.clock.now());
    for (const { id, error } of failed) {
      if (error.code !== 'held_back') await countAttempt(tx, [id], error);
      if (!error.retry) await dropRefusedMovements(tx, id);
    }
  });
  return failed.map(({ id }) => id);
};

const isAttempt = (error) =>
  error instanceof Refusal && error.code !== 'offline' && error.details.status !== 401;

/**
 * Tries each of a store's unsent items once. Resolves with whether any failed. `link.batchBytes` shrinks when a
 * whole request fails and grows when one passes, so a slow link, a strict proxy or one item that upsets the
 * server ends up costing only that item.
 */
export const pushStore = async (data, storeId, link) => {
  const heldEntities = new Set();
  let anyFailed = false;
  let lastRequestFailed = false;

  for (const batch of batchesOf(await listUnsent(data.db, storeId), heldEntities, link)) {
    let failedIds = batch.map(({ id }) => id);
    try {
      failedIds = await sendBatch(data, storeId, batch);
      link.batchBytes = Math.min(LARGEST_BATCH_BYTES, link.batchBytes * 4);
      lastRequestFailed = false;
    } catch (error) {
      if (error.code === 'server_restored') return pushStore(data, storeId, link);
      if (!isAttempt(error)) throw error;
      await data.db.transaction((tx) => countAttempt(tx, failedIds, error));
      link.batchBytes = Math.ceil(link.batchBytes / 4);
      if (lastRequestFailed) return true;
      lastRequestFailed = true;
    }
    const failed = new Set(failedIds);
    for (const item of batch) if (failed.has(item.id)) heldEntities.add(item.entity_id);
    anyFailed ||= failed.size > 0;
  }
  return anyFailed;
};

export const newLink = () => ({ batchBytes: LARGEST_BATCH_BYTES });
