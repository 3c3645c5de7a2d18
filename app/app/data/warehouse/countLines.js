import { fromMilli, Refusal } from '../../../../rules/index.js';
import { changeDraft, checkSize, STOCK_NOW } from './countDraft.js';
import { coversItem, coversLocation } from './counts.js';
import { readLocations } from './names.js';
import { checkedMilli } from './quantities.js';

const LINE = 'count_id = ? AND location_id = ? AND product_id = ?';

/** Moves the counter on. A location that is refused still means that they have left the last one. */
export const goToLocation = async (data, { countId, location }) => {
  const isCovered = await changeDraft(data, countId, async (op, count) => {
    const covered = coversLocation(count, location.id);
    await op.db.run('UPDATE counts SET at_location_id = ?, strayed = ? WHERE id = ?', [
      covered ? location.id : count.atLocationId,
      Number(!covered),
      countId,
    ]);
    return covered;
  });
  if (!isCovered) {
    throw new Refusal('location_out_of_scope', 'Not part of this count', { location: location.code });
  }
};

const locate = async (op, count, productId) => {
  const rows = await op.db.all('SELECT location_id FROM count_lines WHERE count_id = ? AND product_id = ?', [
    count.id,
    productId,
  ]);
  const keptAt = rows.map((row) => row.location_id);
  const isElsewhere = count.productIds.includes(productId) && !keptAt.includes(count.atLocationId);
  if (!count.strayed && !isElsewhere) return count.atLocationId;

  const locations = await readLocations(op.db, op.store.id);
  const here = locations.find(({ id }) => id === count.atLocationId);
  if (count.strayed) throw new Refusal('location_first', 'Scan the location first', { location: here?.code });
  const choices = [...locations.filter(({ id }) => keptAt.includes(id)), here].filter(Boolean);
  throw new Refusal('item_kept_elsewhere', 'Say where this item is counted', { locations: choices });
};

/**
 * The id of the location where a scanned item is counted: where the counter stands. A chosen product that is not on
 * record there is refused with the `locations` to choose from, since they may have walked on without saying so.
 */
export const locateCountItem = (data, { countId, productId }) =>
  changeDraft(data, countId, (op, count) => locate(op, count, productId));

/** Runs `work(op, line, { key, before })` on an item's line, which is added if need be. `before` is its row. */
const changeLine = (data, { countId, productId, locationId }, work) =>
  changeDraft(data, countId, async (op, count) => {
    const line = { productId, locationId: locationId ?? (await locate(op, count, productId)) };
    if (!coversItem(count, line)) throw new Refusal('item_out_of_scope');

    const key = [countId, line.locationId, productId];
    const row = await op.db.get(`SELECT counted_milli AS milli, mark FROM count_lines WHERE ${LINE}`, key);
    if (!row) {
      await op.db.run('INSERT INTO count_lines (count_id, location_id, product_id) VALUES (?, ?, ?)', key);
      await checkSize(op, countId);
    }
    return work(op, line, { key, before: row ?? { milli: null, mark: null } });
  });

// Starts the line over: its figure is compared with the stock as it is now.
const countAfresh = (op, key, milli) =>
  op.db.run(
    `UPDATE count_lines SET counted_milli = ?, expected_milli = ${STOCK_NOW}, counted_at = ?,
       last_scanned_at = NULL, mark = NULL WHERE ${LINE}`,
    [milli, op.store.id, op.store.id, op.now, ...key],
  );

// Adds to the line. If its stock has moved since the first scan, the figure may hold goods that left: count again.
const countOn = (op, key, milli) =>
  op.db.run(
    `UPDATE count_lines SET counted_milli = counted_milli + ?, last_scanned_at = ?,
       mark = CASE WHEN expected_milli = ${STOCK_NOW} THEN mark ELSE 'count_again' END WHERE ${LINE}`,
    [milli, op.now, op.store.id, op.store.id, ...key],
  );

const figureOf = ({ milli }) => (milli === null ? undefined : fromMilli(milli));

/** Counts `qty` more of an item, where the counter stands unless `locationId` says otherwise. */
export const scanCountItem = (data, { qty = '1', ...item }) =>
  changeLine(data, item, async (op, line, { key, before }) => {
    await (before.milli === null ? countAfresh : countOn)(op, key, await checkedMilli(op, line, qty));
    op.audit('count.item_scanned', 'count', item.countId, { ...line, qty });
  });

/** Types a line's figure. The one that it has already changes nothing, unless the line was to be counted again. */
export const setCountedQty = (data, { qty, ...item }) =>
  changeLine(data, item, async (op, line, { key, before }) => {
    const milli = await checkedMilli(op, line, qty);
    if (milli === before.milli && !before.mark) return;
    await countAfresh(op, key, milli);
    op.audit('count.line_changed', 'count', item.countId, {
      ...line,
      countedQty: qty,
      from: figureOf(before),
    });
  });

/** Takes a line back to not counted. */
export const clearCountLine = (data, item) =>
  changeLine(data, item, async (op, line, { key, before }) => {
    await op.db.run(
      `UPDATE count_lines SET (counted_milli, expected_milli, counted_at, last_scanned_at, mark)
         = (NULL, NULL, NULL, NULL, NULL) WHERE ${LINE}`,
      key,
    );
    op.audit('count.line_cleared', 'count', item.countId, { ...line, from: figureOf(before) });
  });
