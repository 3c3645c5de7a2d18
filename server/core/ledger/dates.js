import { DAY_MS } from '../../../rules/index.js';
import { correctedTime } from '../stock/moveStock.js';

const TOLERATED_MS = 15 * 60_000;
const OLDEST_MS = 365 * DAY_MS;

const doubtOf = (write, { record, item }) => {
  const datedMs = Date.parse(record.createdAt);
  const aheadMs = datedMs - Date.parse(correctedTime(write, item, record.createdAt));
  if (aheadMs > TOLERATED_MS) return 'dated_ahead';
  return aheadMs < -TOLERATED_MS || datedMs < Date.parse(write.now) - OLDEST_MS ? 'dated_behind' : null;
};

/** An entry's date is sealed, so a wrong clock files it for good under a day where nobody would look for it. */
export const dateFlags = (write, kind, entries) =>
  entries
    .map((entry) => ({ code: doubtOf(write, entry), entityType: kind, entityId: entry.record.id }))
    .filter(({ code }) => code);
