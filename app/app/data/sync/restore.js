import { readCursors, updateCursors } from './cursors.js';
import { FEEDS } from './feeds.js';

/**
 * The server has lost part of its history: queue again all that it had acknowledged, and read its feed from the
 * start. The till goes on selling from the catalog that it has. `sent` are the cursors that the server rejected.
 */
export const recoverFromRestore = ({ db }, storeId, sent) =>
  db.transaction(async (tx) => {
    const { since, acknowledged } = await readCursors(tx, storeId);
    // The push and the pull can both hear of one restore, and the first has dealt with it.
    if (since !== sent.since && acknowledged !== sent.acknowledged) return;
    await tx.run(
      `UPDATE outbox SET state = 'queued', replay = 1, attempts = 0, last_error = NULL, acknowledged_seq = NULL
       WHERE store_id = ? AND state = 'acknowledged'`,
      [storeId],
    );
    await updateCursors(tx, storeId, { since: null, acknowledged: null, sweeping: true });
    for (const [, { reset }] of FEEDS) await reset?.(tx, storeId);
    tx.touch('outbox', 'queued');
  });
