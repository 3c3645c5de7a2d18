import { DAY_MS } from '../../../../rules/index.js';
import { inChunks } from '../../../core/lists.js';
import { instant } from './rpc.js';

export const ROWS_PER_READ = 250;

// Tryton stamps a row when its transaction starts, and may commit it much later. So each look overlaps the last a
// little, one every few minutes overlaps by far more, and one a day reads everything, which also shows deletions.
const OVERLAP_MS = 2_000;
const RECHECK_EVERY_MS = 2 * 60_000;
const RECHECK_OVERLAP_MS = 5 * 60_000;

/**
 * The span to look at after `cursor`: `changed(...paths)` is its domain, which the first look lacks, and `next`
 * the cursor that follows. A `key` other than the cursor's makes it `full`.
 */
export const openWindow = (now, cursor, key = '') => {
  if (!cursor) return { full: true, next: { key, fullAt: now, checkedAt: now, at: now } };
  const full = cursor.key !== key || now - cursor.fullAt > DAY_MS;
  const isRecheck = full || now - cursor.checkedAt > RECHECK_EVERY_MS;
  const since = instant(isRecheck ? cursor.checkedAt - RECHECK_OVERLAP_MS : cursor.at - OVERLAP_MS);
  return {
    full,
    // `write_date` is null until a row's first edit.
    changed: (...paths) => [
      'OR',
      ...['', ...paths].flatMap((path) =>
        ['create_date', 'write_date'].map((field) => [path + field, '>=', since]),
      ),
    ],
    next: { ...cursor, key, at: now, ...(isRecheck && { checkedAt: now }), ...(full && { fullAt: now }) },
  };
};

/** A function that answers with every row in `domain`, and reads from Tryton only those that changed. */
export const mirror = (rpc, model, domain, fields) => {
  let rows = new Map();
  let cursor;
  return async () => {
    const window = openWindow(rpc.now(), cursor);
    const ids = await rpc.search(model, domain);
    const changed = new Set(window.full ? ids : await rpc.search(model, [domain, window.changed()]));
    const stale = ids.filter((id) => changed.has(id) || !rows.has(id));
    for (const chunk of inChunks(stale, ROWS_PER_READ)) {
      for (const row of await rpc.find(model, [['id', 'in', chunk]], fields)) rows.set(row.id, row);
    }
    rows = new Map(ids.filter((id) => rows.has(id)).map((id) => [id, rows.get(id)]));
    cursor = window.next;
    return [...rows.values()];
  };
};
