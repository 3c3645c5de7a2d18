import { businessDay, DAY_MS } from '../../../../rules/index.js';

const MINUTE_MS = 60_000;

// A business day has no fixed length or offset, so its edges are found by halving, to the minute.
const firstInstant = (store, day, isReached) => {
  let before = Date.parse(day) - DAY_MS;
  let after = before + 4 * DAY_MS;
  while (after - before > MINUTE_MS) {
    const middle = before + Math.floor((after - before) / 2 / MINUTE_MS) * MINUTE_MS;
    if (isReached(businessDay(store, middle))) after = middle;
    else before = middle;
  }
  return new Date(after).toISOString();
};

/** This device's newest audit entries for the current store. Each filter is optional. */
export const listLocalLog = async (data, { user, action, date, limit }) => {
  const store = data.store();
  const conditions = Object.entries({
    'store_id = ?': store.id,
    'user_id = ?': user,
    'action = ?': action,
    'at >= ?': date && firstInstant(store, date, (day) => day >= date),
    'at < ?': date && firstInstant(store, date, (day) => day > date),
  }).filter(([, value]) => value);
  const rows = await data.db.all(
    `SELECT id, user_id AS userId, device_id AS deviceId, action, entity_type AS entityType,
       entity_id AS entityId, at, details
     FROM audit_entries WHERE ${conditions.map(([sql]) => sql).join(' AND ')}
     ORDER BY at DESC, rowid DESC LIMIT ?`,
    [...conditions.map(([, value]) => value), limit],
  );
  return rows.map((row) => ({ ...row, details: JSON.parse(row.details) }));
};

/**
 * The server's entries with this device's unsent ones among them, newest first. While the server has older
 * pages, this device's older entries wait for those, or the list would skip the other devices' there.
 */
export const mergeLogs = (local, remote, remoteHasMore) => {
  const known = new Set(remote.map(({ id }) => id));
  const oldest = remoteHasMore ? remote[remote.length - 1].at : '';
  const unsent = local.filter(({ id, at }) => !known.has(id) && at >= oldest);
  return [...unsent, ...remote].sort((a, b) => Date.parse(b.at) - Date.parse(a.at));
};
