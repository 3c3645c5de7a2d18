import { ACCESS, LIMITS, Refusal } from '../../../../rules/index.js';
import { readCount } from './counts.js';

// The device's stock for a row of `count_lines`. Written out, since SQLite would read the whole view for each row.
const HELD = `store_id = ? AND product_id = count_lines.product_id AND location_id = count_lines.location_id`;
export const STOCK_NOW = `(SELECT coalesce(sum(qty_milli), 0) FROM stock_levels WHERE ${HELD})
  + (SELECT coalesce(sum(qty_milli), 0) FROM movements WHERE ${HELD})`;

export const withCount = (data, countId, work) =>
  data.operateAs(ACCESS.counting, async (op) => {
    op.db.touch('counts');
    return work(op, await readCount(op.db, op.store.id, countId));
  });

export const changeDraft = (data, countId, work) =>
  withCount(data, countId, (op, count) => {
    if (count?.status !== 'draft') throw new Refusal('count_closed');
    return work(op, count);
  });

export const checkSize = async (op, countId) => {
  const { total } = await op.db.get('SELECT count(*) AS total FROM count_lines WHERE count_id = ?', [
    countId,
  ]);
  const limit = LIMITS.linesPerDocument;
  if (total > limit) throw new Refusal('count_too_large', `A count holds ${limit} lines at most`, { limit });
};
