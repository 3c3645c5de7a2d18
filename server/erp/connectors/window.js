import { DAY_MS } from '../../../rules/index.js';

// An ERP stamps a row when its transaction starts, and may commit it much later. So each look overlaps the last a
// little, one every few minutes overlaps by far more, and one a day reads everything, which also shows deletions.
const OVERLAP_MS = 2_000;
export const RECHECK_EVERY_MS = 2 * 60_000;
const RECHECK_OVERLAP_MS = 5 * 60_000;

/**
 * The span to look at after `cursor`: `since` is its start by the ERP's clock, which the first look lacks, and `next`
 * the cursor that follows. A `key` other than the cursor's makes it `full`.
 */
export const openWindow = (now, cursor, key = '') => {
  if (!cursor) return { full: true, next: { key, fullAt: now, checkedAt: now, at: now } };
  const full = cursor.key !== key || now - cursor.fullAt > DAY_MS;
  const isRecheck = full || now - cursor.checkedAt > RECHECK_EVERY_MS;
  return {
    full,
    since: isRecheck ? cursor.checkedAt - RECHECK_OVERLAP_MS : cursor.at - OVERLAP_MS,
    next: { ...cursor, key, at: now, ...(isRecheck && { checkedAt: now }), ...(full && { fullAt: now }) },
  };
};
