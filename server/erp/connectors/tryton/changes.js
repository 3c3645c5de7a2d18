import { inChunks } from '../../../core/lists.js';
import { openWindow as openSpan } from '../window.js';
import { instant } from './rpc.js';

export const ROWS_PER_READ = 250;

/** The span to look at after `cursor`, with its domain as `changed(...paths)`, which the first look lacks. */
export const openWindow = (now, cursor, key) => {
  const { since, ...window } = openSpan(now, cursor, key);
  if (since === undefined) return window;
  // `write_date` is null until a row's first edit.
  const stamps = (path) => ['create_date', 'write_date'].map((field) => [path + field, '>=', instant(since)]);
  return { ...window, changed: (...paths) => ['OR', ...['', ...paths].flatMap(stamps)] };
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
