import { hasDiscrepancy } from '../../../../rules/index.js';
import { insertRows } from '../db/bulk.js';
import { UNSENT } from '../outbox/queue.js';
import { isPassing } from '../api/api.js';

// A kind is also the entity type of its outbox items, and its topic.
export const DELIVERY = 'delivery';
export const PICK = 'pick';

const COLUMNS = ['store_id', 'kind', 'id', 'source', 'item_id', 'revision', 'status', 'head', 'lines'];

// A delivery has one round, where an order can have several.
const revisionOf = ({ revision, status }) => revision ?? Number(status === 'validated');

export const putDocuments = async (tx, { storeId, kind, source, itemId = null }, documents) => {
  const rows = documents.map(({ lines, ...head }) => [
    storeId,
    kind,
    head.id,
    source,
    itemId,
    revisionOf(head),
    head.status,
    JSON.stringify({
      ...head,
      lineCount: lines.length,
      problemCount: head.status === 'validated' ? lines.filter(hasDiscrepancy).length : undefined,
    }),
    JSON.stringify(lines),
  ]);
  await insertRows(tx, 'documents', COLUMNS, rows, { replace: true });
  tx.touch(kind);
};

/**
 * Tells the store that work on a document has `started` or was `abandoned`. The item is an entity of its own, so
 * that it never holds the work back.
 */
export const announceProgress = (op, kind, document, status) =>
  op.send({
    entityType: `${kind}Progress`,
    entityId: op.newId(),
    payload: { documentId: document.id, storeId: op.store.id, revision: revisionOf(document), status },
    counted: false,
  });

export const dropDraft = async (op, kind, id) => {
  await op.db.run("DELETE FROM documents WHERE store_id = ? AND kind = ? AND id = ? AND source = 'draft'", [
    op.store.id,
    kind,
    id,
  ]);
  op.db.touch(kind);
};

/** An SQL expression for the error of the oldest unsent item about the entity whose id is `entityId`. */
export const unsentErrorSql = (entityId) =>
  `(SELECT last_error FROM outbox AS unsent WHERE unsent.entity_id = ${entityId} AND ${UNSENT}
    ORDER BY position LIMIT 1)`;

/** Whether the server itself said no, where a time-out says nothing. */
export const isRefused = (errorJson) => Boolean(errorJson) && !isPassing(JSON.parse(errorJson));

// This device's finished work shows until the server's copy holds it, or a manager gives it up.
const stands = (sent, server) =>
  ['queued', 'refused'].includes(sent?.state) ||
  (sent?.state === 'acknowledged' && sent.revision > server?.revision);

const documentOf = ({ server, sent, draft }) => {
  const settled = stands(sent, server) ? sent : server;
  const row = draft ?? settled;
  if (!row) return null;
  const overtaken = Boolean(draft) && settled?.revision !== draft.revision;
  // A note follows the ERP's amendments while it is checked. A run keeps the lines that its picks belong to.
  const shown = draft?.kind === DELIVERY && !overtaken ? settled : row;
  const head = JSON.parse(shown.head);
  const unsent = row === sent && sent.state !== 'acknowledged';
  return {
    ...head,
    ...(shown.lines && { lines: JSON.parse(shown.lines) }),
    status: draft ? 'in_progress' : row.status,
    overtaken,
    unsent,
    // Work that was finished in spite of being overtaken is a conflict before the server says so.
    refused: isRefused(row.error) || (unsent && Boolean(head.overtaken)),
  };
};

const readDocuments = async (db, { storeId, kind, id }) => {
  const rows = await db.all(
    `SELECT documents.id, kind, source, revision, status, head, ${id ? 'lines,' : ''} state,
       ${unsentErrorSql('documents.id')} AS error
     FROM documents LEFT JOIN outbox ON outbox.id = item_id
     WHERE documents.store_id = ? AND kind = ? ${id ? 'AND documents.id = ?' : ''}`,
    [storeId, kind, ...(id ? [id] : [])],
  );
  const copies = new Map();
  for (const row of rows) copies.set(row.id, { ...copies.get(row.id), [row.source]: row });
  return [...copies.values()].map(documentOf).filter(Boolean);
};

/**
 * A document as this device should see it, or null. `overtaken` marks a draft whose document was finished or
 * withdrawn elsewhere; `unsent` marks finished work that the server doesn't hold, and `refused` such work that it
 * will not take.
 */
export const readDocument = async (db, storeId, kind, id) =>
  (await readDocuments(db, { storeId, kind, id }))[0] ?? null;

/** Every document of a kind, without its lines. One that is `startedBy` people on other devices is in progress too. */
export const listDocuments = async (data, kind) =>
  (await readDocuments(data.db, { storeId: data.storeId(), kind })).map(({ workers = [], ...document }) => {
    const others = workers.filter(({ deviceId }) => deviceId !== data.deviceId);
    const startedBy = [...new Set(others.map(({ userId }) => userId))];
    return { ...document, startedBy, status: startedBy.length > 0 ? 'in_progress' : document.status };
  });

/** A document without what reading it added or the server keeps current, for storing again. */
export const bareDocument = ({
  overtaken: _overtaken,
  unsent: _unsent,
  refused: _refused,
  workers: _workers,
  ...document
}) => document;

/** Compares documents for a list: what the server refused first, then in the order of `statuses`. */
export const compareUrgency = (a, b, statuses) =>
  b.refused - a.refused || statuses.indexOf(a.status) - statuses.indexOf(b.status);
