import { fromMilli, stockKey, toMilli } from '../../../rules/index.js';
import { selectInStore } from '../db/bulk.js';
import { openLevels, rowKey } from './levels.js';

const movementsSince = async (write, lines) => {
  const earliest = lines.reduce((first, { at }) => (at < first ? at : first), write.now);
  const rows = await selectInStore(write.trx, 'stock_movements', write.store.id)
    .select(['product_id', 'location_id', 'qty_milli', 'at'])
    .where('at', '>', earliest)
    .execute();
  const byLevel = new Map(lines.map((line) => [stockKey(line), []]));
  for (const row of rows) byLevel.get(rowKey(row))?.push(row);
  return byLevel;
};

/**
 * Books count lines `{ productId, locationId, countedQty, at, until, sourceId }`, where `at` and `until` are the
 * corrected times of the first scan and the last. The difference from the stock at the first becomes a movement, so
 * what moved afterwards still counts.
 *
 * Returns the lines with `expectedQty`, `variance` and `bookedQty`. A line is `superseded`, and books nothing,
 * where a later count of that level has arrived already. It is `disturbed` where goods moved between its scans.
 */
export const bookCount = async (write, lines) => {
  const levels = await openLevels(write, lines);
  const later = await movementsSince(write, lines);
  const booked = lines.map((line) => {
    const { countedQty, at, until = at, sourceId } = line;
    const level = levels.of(line);
    const movements = later.get(stockKey(line));
    const movedSince = movements.reduce((total, row) => total + (row.at > at ? row.qty_milli : 0), 0);
    const expected = level.quantity_milli - movedSince;
    const variance = toMilli(countedQty) - expected;
    const superseded = level.counted_at !== null && level.counted_at > at;
    const disturbed = !superseded && movements.some((row) => row.at > at && row.at <= until);
    if (!superseded) {
      levels.move(level, variance, { kind: 'count', sourceId, at });
      level.counted_at = at;
      level.counted_until = disturbed ? null : until;
    }
    return {
      ...line,
      expectedQty: fromMilli(expected),
      variance: fromMilli(variance),
      bookedQty: fromMilli(superseded ? 0 : variance),
      superseded,
      disturbed,
    };
  });
  await levels.save();
  return booked;
};
