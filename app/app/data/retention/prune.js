import { DAY_MS, KEEP_ACKNOWLEDGED_MS, KEEP_HISTORY_MS } from '../../../../rules/index.js';
import { writeMeta } from '../db/meta.js';
import { removeOldSales } from './oldSales.js';

// A scan waits for the transaction under way, so years of sales leave in small steps.
const ROWS_PER_STEP = 200;

const rowsOf = (table, isOld) => async (tx, before, limit) => {
  const rows = await tx.all(
    `DELETE FROM ${table} WHERE rowid IN (SELECT rowid FROM ${table} WHERE ${isOld} LIMIT ?) RETURNING 1`,
    [before, limit],
  );
  return rows.length;
};

// Each takes `(tx, before, limit)`, and is called again for as long as it removes `limit` rows.
const STEPS = [
  removeOldSales,
  rowsOf('audit_entries', 'store_id IN (SELECT id FROM stores) AND at < ?'),
  rowsOf('receipts', 'created_at < ?'),
];

const runStep = (db, step, before) =>
  db.transaction(async (tx) => {
    await writeMeta(tx, 'pruneBefore', before);
    const count = await step(tx, before, ROWS_PER_STEP);
    await tx.run("DELETE FROM meta WHERE key = 'pruneBefore'");
    return count;
  });

const OLDEST = `
  SELECT (SELECT min(made_ms) FROM outbox WHERE state <> 'resolved') AS itemMs,
    min((SELECT min(at) FROM audit_entries WHERE store_id = stores.id)) AS logged,
    min((SELECT min(business_day) FROM history_rows WHERE store_id = stores.id)) AS sold
  FROM stores`;

/** Removes what the server has had for long. Nothing goes that is as recent as the oldest item still to send or replay. */
export const prune = async ({ db, clock }) => {
  const nowMs = clock.now();
  const [, { itemMs, logged, sold }] = await Promise.all([
    db.run("DELETE FROM outbox WHERE state = 'acknowledged' AND closed_ms < ?", [
      nowMs - KEEP_ACKNOWLEDGED_MS,
    ]),
    db.get(OLDEST),
  ]);
  const before = new Date(Math.min(nowMs - KEEP_HISTORY_MS, itemMs ?? nowMs)).toISOString();
  if (![logged, sold].some((oldest) => oldest && oldest < before)) return;
  for (const step of STEPS) while ((await runStep(db, step, before)) === ROWS_PER_STEP);
};

/** Prunes once a day, just after a sync: only the server's word on the date may throw anything away. */
export const pruneDaily = (data, onError) => {
  let dueMs = 0;
  data.sync.state.subscribe(({ online, progress }) => {
    if (!online || progress < 1 || !data.clock.isFresh() || data.clock.now() < dueMs) return;
    dueMs = data.clock.now() + DAY_MS;
    prune(data).catch(onError);
  });
};
