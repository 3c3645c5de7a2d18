import { fromMilli, toMilli } from '../../../rules/index.js';
import { queuePosting } from '../postings/queue.js';
import { flagProducts } from './flagProducts.js';
import { openLevels } from './levels.js';

/**
 * When something happened by the server's clock. Never later than now: a count from the future would
 * swallow every sale until then.
 */
export const correctedTime = (write, item, instant) =>
  new Date(Math.min(Date.parse(instant) - (item.clockErrorMs ?? 0), Date.parse(write.now))).toISOString();

/**
 * Books signed movements `{ productId, locationId, qty, kind, sourceId, at }`; `at` is a corrected time, now by default.
 *
 * A count saw the effect of everything before it. So a movement that arrives late, from at or before the level's
 * latest count, is booked together with its opposite, and the ERP hears of that as a correction of the count.
 * One from between that count's first scan and its last may have been seen or not, so a recount is asked for.
 *
 * Gives the movements that took a product `belowZero` in the whole store. One level alone says little: a store may sell
 * straight from its racks.
 */
export const moveStock = async (write, movements) => {
  const levels = await openLevels(write, movements);
  const corrections = new Map();
  const belowZero = [];
  const duringCount = [];
  for (const movement of movements) {
    const { productId, locationId, qty, kind, sourceId, at = write.now } = movement;
    const level = levels.of(movement);
    const qtyMilli = toMilli(qty);
    levels.move(level, qtyMilli, { kind, sourceId, at });
    if (qtyMilli !== 0 && level.counted_until && at > level.counted_at && at <= level.counted_until) {
      level.counted_until = null;
      duringCount.push(movement);
    }
    if (qtyMilli === 0 || level.counted_at === null || at > level.counted_at) {
      const total = levels.totalOf(productId);
      if (total < 0 && total >= qtyMilli) belowZero.push(movement);
      continue;
    }
    levels.move(level, -qtyMilli, { kind: 'count_correction', sourceId, at: level.counted_at });
    const id = `correction-${kind}-${sourceId}`;
    if (!corrections.has(id)) corrections.set(id, { at: level.counted_at, movements: [] });
    corrections.get(id).movements.push({ productId, locationId, qty: fromMilli(-qtyMilli) });
  }
  await levels.save();
  await flagProducts(
    write,
    { code: 'moved_while_counted', entityType: 'count', entityId: write.store.id },
    duringCount,
  );
  for (const [id, document] of corrections) {
    await queuePosting(write, { kind: 'count', id, document, replay: write.replay });
  }
  return { belowZero };
};
