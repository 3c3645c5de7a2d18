import { inChunks } from '../../../core/lists.js';
import { openWindow, RECHECK_EVERY_MS } from '../window.js';
import { fromOdooTime, toOdooTime } from './names.js';

export const ROWS_PER_READ = 1000;
export const ROWS_PER_SAVE = 250;

// Stamps are to the second, so a copy that was made just after one may have missed another edit.
const SETTLED_MS = 3_000;

/** A function that answers with every row in `domain`, and reads them again only after a change. */
export const remembered = (model, domain, fields) => {
  let copy;
  return async (odoo) => {
    const [totals] = await odoo.total(model, domain, [], ['id:sum', 'write_date:max']);
    const stamp = JSON.stringify(totals);
    const now = odoo.now();
    if (copy?.stamp === stamp && now < copy.until) return copy.rows;
    const isSettled = !totals['write_date:max'] || now - fromOdooTime(totals['write_date:max']) > SETTLED_MS;
    copy = {
      stamp,
      until: isSettled ? now + RECHECK_EVERY_MS : 0,
      rows: await odoo.find(model, domain, fields),
    };
    return copy.rows;
  };
};

/**
 * Gives `save` the rows of `domain` that changed after `cursor`, themselves or along one of `paths`. All are read
 * when `key` is new, or when there are fewer of them, since a row that left the domain has no stamp in it.
 */
export const pullChanged = async (odoo, { model, domain, fields, paths = [], key, cursor }, save) => {
  const count = await odoo.call(model, 'search_count', { domain });
  const window = openWindow(odoo.now(), count < cursor?.count ? null : cursor, key);
  const stamped = (path) => [`${path}write_date`, '>=', toOdooTime(window.since)];
  const recent = window.full ? [] : [...paths.map(() => '|'), ...['', ...paths].map(stamped)];
  for (const ids of inChunks(await odoo.search(model, [...domain, ...recent]), ROWS_PER_READ)) {
    await save(await odoo.find(model, [['id', 'in', ids]], fields));
  }
  return { cursor: { ...window.next, count }, complete: window.full };
};
