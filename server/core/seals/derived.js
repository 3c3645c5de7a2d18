import { selectByKeys, selectInStore } from '../db/bulk.js';
import { deriveRows, PART_TABLES, recordOf } from '../ledger/entries.js';
import { groupBy } from '../lists.js';

const holds = (stored, fields) =>
  Object.keys(fields).every((name) => stored[name] === (fields[name] ?? null));

const holdsAll = (stored, derived) => {
  const byKey = new Map(stored.map((row) => [row.place ?? row.method, row]));
  return (
    stored.length === derived.length &&
    derived.every((row) => holds(byKey.get(row.place ?? row.method) ?? {}, row))
  );
};

/** Adds to each ledger entry of a page of `withRecords` the `lines` and `tenders` that are stored for it. */
export const withParts = async (db, storeId, page) => {
  const rows = page.flatMap(({ row }) => row ?? []);
  const days = [...new Set(rows.map((row) => row.business_day))];
  for (const [part, table] of rows.length > 0 ? Object.entries(PART_TABLES) : []) {
    const select = selectInStore(db, table, storeId).selectAll().where('business_day', 'in', days);
    const stored = await selectByKeys(
      select,
      'entry_id',
      rows.map(({ id }) => id),
    );
    const byEntry = groupBy(stored, (row) => `${row.business_day} ${row.entry_id}`);
    for (const entry of page)
      if (entry.row) entry[part] = byEntry.get(`${entry.row.business_day} ${entry.row.id}`) ?? [];
  }
  return page;
};

/** Whether an entry's columns, lines and tenders are still what its record gives. */
export const agreesWithRecord = async (db, store, { row, lines, tenders }) => {
  const derive = async () => deriveRows(db, store, { kind: row.kind, record: recordOf(row), seq: row.seq });
  // A record that can't be read, or a refund whose sale is gone, gives no rows to agree with.
  const derived = await derive().catch(() => null);
  if (!derived) return false;
  // The store's time zone may have changed since, so the link covers the day and the hour.
  const columns = { ...derived.columns, business_day: row.business_day, hour: row.hour };
  return holds(row, columns) && holdsAll(lines, derived.lines) && holdsAll(tenders, derived.tenders);
};
