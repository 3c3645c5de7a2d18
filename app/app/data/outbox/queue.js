import { ACCESS, MAX_ATTEMPTS, Refusal } from '../../../../rules/index.js';
import { IN_LIST } from '../db/bulk.js';
import { dropMovements } from '../stock/movements.js';
import { isPassing } from '../api/api.js';

// Spelled as in the partial index, which SQLite uses only then.
export const UNSENT = "state IN ('queued', 'refused')";
const SHOWN = `${UNSENT} AND (counted OR state = 'refused')`;
const FAILED = `attempts >= ${MAX_ATTEMPTS}`;

const LISTED_ITEMS = 500;
// A photo or a whole count would drown the activity log. A resolved item keeps its full content on the device.
const LOGGED_BYTES = 512 * 1024;

/** The badge: what people did that the server does not have yet, and how much of it is in error. */
export const countQueue = (db) =>
  db.get(
    `SELECT count(*) FILTER (WHERE NOT ${FAILED}) AS pending, count(*) FILTER (WHERE ${FAILED}) AS failed
     FROM outbox WHERE ${SHOWN}`,
  );

const itemOf = (row) => {
  const lastError = JSON.parse(row.last_error);
  const failed = row.attempts >= MAX_ATTEMPTS;
  return {
    id: row.id,
    storeId: row.store_id,
    entityType: row.entity_type,
    entityId: row.entity_id,
    authorId: row.author_id,
    createdAt: new Date(row.made_ms).toISOString(),
    attempts: row.attempts,
    lastError,
    failed,
    resolvable: failed && !isPassing(lastError),
    replay: Boolean(row.replay),
  };
};

/** The queue as the Sync center shows it: items in error first, then the oldest. */
export const listQueue = async ({ db }) => {
  const rows = await db.all(
    `SELECT outbox.*, coalesce(body ->> '$.payload.number', body ->> '$.payload.noteRef',
       body ->> '$.payload.reference') AS label,
       store ->> 'name' AS store_name,
       (SELECT value ->> 'displayName' FROM json_each(staff) WHERE value ->> 'id' = author_id) AS author_name
     FROM (SELECT * FROM outbox WHERE ${SHOWN} ORDER BY ${FAILED} DESC, position LIMIT ${LISTED_ITEMS}) AS outbox
     JOIN outbox_bodies USING (position) LEFT JOIN stores ON stores.id = store_id
     ORDER BY ${FAILED} DESC, position`,
  );
  return rows.map((row) => ({
    ...itemOf(row),
    label: row.label,
    storeName: row.store_name,
    authorName: row.author_name,
  }));
};

/** An SQL expression for the sync state of the entity whose id is the expression `entityId`. */
export const syncStateSql = (entityId) =>
  `(SELECT CASE WHEN max(${UNSENT} AND ${FAILED}) THEN 'error' WHEN max(${UNSENT}) THEN 'pending'
     WHEN max(state = 'resolved') THEN 'resolved' ELSE 'synced' END FROM outbox WHERE entity_id = ${entityId})`;

export const syncStateOf = async ({ db }, entityId) =>
  (await db.get(`SELECT ${syncStateSql('?')} AS state`, [entityId])).state;

/** Gives the named items, or all that are in error, five more tries. */
export const retryItems = ({ db }, ids) =>
  db.transaction(async (tx) => {
    await tx.run(
      `UPDATE outbox SET state = 'queued', attempts = 0 WHERE ${UNSENT} AND ${ids ? `id ${IN_LIST}` : FAILED}`,
      ids ? [JSON.stringify(ids)] : [],
    );
    tx.touch('outbox', 'queued');
  });

/** A manager gives up on an item that will never pass. Its figures go to the log, and its movements are undone. */
export const resolveItem = (data, id, note) =>
  data.operateAs(ACCESS.management, async (op) => {
    const row = await op.db.get(`SELECT * FROM outbox JOIN outbox_bodies USING (position) WHERE id = ?`, [
      id,
    ]);
    if (row?.state === 'resolved') return;
    const item = row && itemOf(row);
    if (!item?.resolvable || row.state === 'acknowledged') throw new Refusal('not_resolvable');
    if (item.storeId !== op.store.id) throw new Refusal('other_store');

    const { payload, audit } = JSON.parse(row.body);
    if (row.keep) {
      await op.db.run("UPDATE outbox SET state = 'resolved', closed_ms = ? WHERE id = ?", [
        Date.parse(op.now),
        id,
      ]);
    } else {
      await op.db.run('DELETE FROM outbox WHERE id = ?', [id]);
    }
    await dropMovements(op.db, [id]);
    op.db.touch('resolutions');
    op.audit('outbox.resolved', item.entityType, item.entityId, {
      authorId: item.authorId,
      error: item.lastError.code,
      note,
      payload: row.keep && row.bytes <= LOGGED_BYTES ? payload : undefined,
    });
    await op.send({
      entityType: 'resolution',
      entityId: id,
      payload: { itemId: id, entityType: item.entityType, note: note?.trim() || undefined },
      // What its author did still belongs in the store's log, unless those entries were the trouble.
      audit: item.entityType === 'audit' ? [] : audit,
    });
  });
