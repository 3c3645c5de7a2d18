// Goods can be off their shelf while the books still have them there: picked and then put back, or scanned for a move
// that is not saved yet. Nobody knows whether a count made meanwhile missed them, so the manager is asked for another.
import { ACCESS, KEEP_ACKNOWLEDGED_MS, stockKey } from '../../../rules/index.js';
import { insertRows, selectInStore } from '../../core/db/bulk.js';
import { groupBy } from '../../core/lists.js';
import { flagProducts } from '../../core/stock/flagProducts.js';
import { openLevels, rowKey } from '../../core/stock/levels.js';
import { correctedTime } from '../../core/stock/moveStock.js';

const DOUBT = { code: 'counted_while_in_hand', entityType: 'count' };

/** Whether a count from `at` to `lastScanAt` met the time that the goods were in hand. */
const meets = ({ since, until }, at, lastScanAt) => at <= until && (lastScanAt ?? at) >= since;

export const goodsInHandHandler = {
  roles: ACCESS.moving,
  async apply(write, item) {
    const until = correctedTime(write, item, item.payload.until);
    const lines = item.payload.lines.map((line) => ({
      ...line,
      since: correctedTime(write, item, line.since),
      until,
    }));
    await write.trx
      .deleteFrom('goods_in_hand')
      .where('store_id', '=', write.store.id)
      .where('until', '<', new Date(Date.parse(write.now) - KEEP_ACKNOWLEDGED_MS).toISOString())
      .execute();
    await insertRows(
      write.trx,
      'goods_in_hand',
      lines.map(({ productId, locationId, since }) => ({
        store_id: write.store.id,
        product_id: productId,
        location_id: locationId,
        since,
        until,
      })),
    );
    const levels = await openLevels(write, lines);
    const counted = lines.filter((line) => {
      const { counted_at: at, counted_until: lastScanAt } = levels.of(line);
      return at && meets(line, at, lastScanAt);
    });
    await flagProducts(write, { ...DOUBT, entityId: write.store.id }, counted);
  },
};

/** The same doubt where the count arrives last. `booked` are its lines as `bookCount` gave them. */
export const flagCountedInHand = async (write, countId, booked) => {
  const rows = await selectInStore(write.trx, 'goods_in_hand', write.store.id)
    .selectAll()
    .where(
      'until',
      '>=',
      booked.reduce((first, { at }) => (at < first ? at : first), write.now),
    )
    .execute();
  const byLevel = groupBy(rows, rowKey);
  const doubtful = booked.filter(
    (line) => !line.superseded && byLevel.get(stockKey(line))?.some((row) => meets(row, line.at, line.until)),
  );
  await flagProducts(write, { ...DOUBT, entityId: countId }, doubtful);
};
