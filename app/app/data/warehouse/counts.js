import { DAY_MS, fromMilli, isDiscrepancy, varianceOf } from '../../../../rules/index.js';
import { isRefused, unsentErrorSql } from './documents.js';
import { askStore } from './lookup.js';
import { readLocations, withLocations, withProducts } from './names.js';

export const COUNT_TOPICS = ['counts', 'outbox'];

// A device that is lost in mid-count must not leave the tills' warning on for ever.
const FULL_COUNT_WARNING_MS = 2 * DAY_MS;

const countOf = (row) => ({
  id: row.id,
  kind: row.kind,
  scanMode: Boolean(row.scan_mode),
  locationIds: JSON.parse(row.location_ids),
  productIds: JSON.parse(row.product_ids),
  atLocationId: row.at_location_id,
  strayed: Boolean(row.strayed),
  status: row.state === 'acknowledged' ? 'synced' : row.status,
  refused: isRefused(row.error),
  startedAt: row.started_at,
  submittedAt: row.submitted_at,
});

const readCounts = async (db, storeId, where = '', params = []) => {
  const rows = await db.all(
    `SELECT counts.*, state, ${unsentErrorSql('counts.id')} AS error
     FROM counts LEFT JOIN outbox ON outbox.id = item_id
     WHERE counts.store_id = ? AND (status = 'draft' OR state <> 'resolved') ${where} ORDER BY counts.rowid DESC`,
    [storeId, ...params],
  );
  return rows.map(countOf);
};

export const readCount = async (db, storeId, id) =>
  (await readCounts(db, storeId, 'AND counts.id = ?', [id]))[0];

/** This device's draft and its submitted counts, the newest first. */
export const listCounts = (data) => readCounts(data.db, data.storeId());

/** Whether a location belongs to a count. A full count, or one with chosen products, can go anywhere. */
export const coversLocation = ({ locationIds, productIds }, locationId) =>
  locationIds.length === 0 || productIds.length > 0 || locationIds.includes(locationId);

/** A cycle count takes all that its locations hold, and its products wherever they are. */
export const coversItem = ({ kind, locationIds, productIds }, { productId, locationId }) =>
  kind === 'full' || locationIds.includes(locationId) || productIds.includes(productId);

export const listCountLocations = (data, countId) =>
  data.db.transaction(async (tx) => {
    const count = await readCount(tx, data.storeId(), countId);
    if (!count) return [];
    const rows = await tx.all(
      `SELECT location_id AS id, count(counted_milli) AS counted, count(*) AS total FROM count_lines
       WHERE count_id = ? GROUP BY location_id`,
      [countId],
    );
    const progress = new Map(rows.map((row) => [row.id, row]));
    return (await readLocations(tx, data.storeId()))
      .filter(({ id }) => coversLocation(count, id))
      .map((location) => ({ counted: 0, total: 0, ...location, ...progress.get(location.id) }))
      .sort((a, b) => Math.sign(b.total) - Math.sign(a.total));
  });

// Read again after every scan, so its thousands of lines cross out of SQLite as one value.
const SHEET_LINES = `
  SELECT json_group_array(json_array(product_id, counted_milli, mark, name, sku, unit)) AS lines FROM (
    SELECT product_id, counted_milli, mark, product ->> 'name' AS name, sku, product ->> 'unit' AS unit
    FROM count_lines LEFT JOIN products ON products.id = product_id AND store_id = ?
    WHERE count_id = ? AND location_id = ? ORDER BY words)`;

/** What the counter sees of a draft: the lines where they stand. It holds no expected quantity. */
export const getCountSheet = (data, countId) =>
  data.db.transaction(async (tx) => {
    const storeId = data.storeId();
    const count = await readCount(tx, storeId, countId);
    if (count?.status !== 'draft') return null;
    const { atLocationId } = count;
    const progress = await tx.get(
      'SELECT count(counted_milli) AS counted, count(*) AS total FROM count_lines WHERE count_id = ?',
      [countId],
    );
    const location = await tx.get('SELECT code FROM locations WHERE store_id = ? AND id = ?', [
      storeId,
      atLocationId,
    ]);
    const { lines } = await tx.get(SHEET_LINES, [storeId, countId, atLocationId]);
    return {
      ...count,
      ...progress,
      location: { id: atLocationId, code: location?.code ?? atLocationId },
      lines: JSON.parse(lines).map(([productId, milli, mark, name, sku, unit]) => ({
        productId,
        countedQty: milli === null ? null : fromMilli(milli),
        mark,
        name,
        sku,
        unit,
      })),
    };
  });

export const countLineOf = (row) => ({
  productId: row.product_id,
  locationId: row.location_id,
  expectedQty: fromMilli(row.expected_milli),
  countedQty: fromMilli(row.counted_milli),
  countedAt: row.counted_at,
  lastScannedAt: row.last_scanned_at,
});

const reviewOf = async (db, storeId, figures) => {
  const named = await withLocations(db, storeId, await withProducts(db, storeId, figures));
  const lines = named.map((line) => ({ ...line, variance: varianceOf(line) }));
  return { lines, discrepancies: lines.filter((line) => isDiscrepancy(line) && line.mark !== 'overtaken') };
};

/**
 * A submitted count with its `discrepancies`, and the `lines` to show: those and the marked ones. Null for a draft,
 * whose expected quantities are still hidden.
 */
export const getCountReview = (data, countId) =>
  data.db.transaction(async (tx) => {
    const storeId = data.storeId();
    const count = await readCount(tx, storeId, countId);
    if (!count || count.status === 'draft') return null;
    const { lineCount } = await tx.get('SELECT count(*) AS lineCount FROM count_lines WHERE count_id = ?', [
      countId,
    ]);
    const rows = await tx.all(
      'SELECT * FROM count_lines WHERE count_id = ? AND (counted_milli <> expected_milli OR mark IS NOT NULL)',
      [countId],
    );
    const figures = rows.map((row) => ({ ...countLineOf(row), mark: row.mark }));
    return { ...count, lineCount, ...(await reviewOf(tx, storeId, figures)) };
  });

/** The same for a count of any device, from the server. It and each line have the `value` of their variances. */
export const getStoreCount = async (data, countId) => {
  const count = await askStore(data, `counts/${encodeURIComponent(countId)}`);
  return { ...count, status: 'synced', ...(await reviewOf(data.db, data.storeId(), count.lines)) };
};

/** The first `pages` of the store's counts, from the server, as `{ counts, hasMore }`. */
export const listStoreCounts = async (data, pages, cursor) => {
  const page = await data.api({ url: '/counts', params: { storeId: data.storeId(), cursor } });
  if (pages === 1 || !page.hasMore) return page;
  const older = await listStoreCounts(data, pages - 1, page.cursor);
  return { ...older, counts: [...page.counts, ...older.counts] };
};

/** Whether this device or another is taking a full count of the store. */
export const isFullCountRunning = async ({ db, storeId, clock }) => {
  const { running } = await db.get(
    `SELECT EXISTS (SELECT 1 FROM counts WHERE store_id = ? AND kind = 'full' AND status = 'draft')
       OR EXISTS (SELECT 1 FROM full_counts WHERE store_id = ? AND started_at > ? AND id NOT IN (SELECT id FROM counts))
       AS running`,
    [storeId(), storeId(), new Date(clock.now() - FULL_COUNT_WARNING_MS).toISOString()],
  );
  return Boolean(running);
};
