import {
  ACCESS,
  applyPick,
  checkDistinctLines,
  Decimal,
  destinationOf,
  pickMovements,
  Refusal,
  splitByLot,
  stockKey,
  sum,
} from '../../../rules/index.js';
import { selectInStore } from '../../core/db/bulk.js';
import { queuePosting } from '../../core/postings/queue.js';
import { groupBy } from '../../core/lists.js';
import { recordLots } from '../../core/stock/lots.js';
import { correctedTime, moveStock } from '../../core/stock/moveStock.js';
import { findDocument, putDocument } from './documents.js';
import { flagOverlaps } from './overlaps.js';
import { progressHandler } from './progress.js';

const findPick = (write, orderId, revision) =>
  selectInStore(write.trx, 'picks', write.store.id)
    .select('id')
    .where('order_id', '=', orderId)
    .where('revision', '=', revision)
    .executeTakeFirst();

/** How much of each line left its location when: `{ qty, at }` by stock key. */
const takesOf = ({ lines, earlierTakes, confirmedAt }) => {
  const byLine = groupBy(earlierTakes ?? [], ({ line }) => line);
  return new Map(
    lines.map((line, index) => {
      const earlier = byLine.get(index) ?? [];
      const rest = new Decimal(line.pickedQty).minus(sum(earlier.map(({ qty }) => qty)));
      if (rest.lt(0)) {
        throw new Refusal('invalid', 'A line’s takes exceed its pickedQty', {
          field: 'payload.earlierTakes',
        });
      }
      return [stockKey(line), [...earlier, { qty: rest, at: line.pickedAt ?? confirmedAt }]];
    }),
  );
};

export const pickHandler = {
  roles: ACCESS.picking,
  action: 'pick.confirmed',
  authorOf: ({ payload }) => payload.pickedBy,
  async apply(write, item) {
    const { id, orderId, revision, confirmedAt, lines } = item.payload;
    const stored = await findDocument(write, 'pick_orders', orderId);
    if (!stored) throw new Refusal('pick_order_not_found', 'No such order in this store', { retry: true });
    const order = stored.document;
    const rival = await findPick(write, orderId, revision);
    if (rival?.id === id) return;
    if (rival || order.status === 'completed') {
      throw new Refusal('pick_conflict', 'Another device confirmed this order first');
    }
    if (stored.removed) throw new Refusal('pick_order_withdrawn', 'This order was withdrawn');
    // After a restore, another device may still have to replay the round before this one.
    if (revision > order.revision) {
      throw new Refusal('pick_out_of_turn', 'An earlier pick of this order has not arrived', { retry: true });
    }
    checkDistinctLines(lines);
    const after = applyPick(order, lines);

    const at = correctedTime(write, item, confirmedAt);
    const movements = pickMovements(write.store, order, lines);
    const takes = takesOf(item.payload);
    // Goods leave their location scan by scan, and reach their destination with Confirm.
    const withoutLots = lines.map((line) => ({ ...line, lots: null }));
    const timed = pickMovements(write.store, order, withoutLots).flatMap((movement) =>
      new Decimal(movement.qty).gt(0)
        ? { ...movement, at }
        : takes.get(stockKey(movement)).map((take) => ({
            ...movement,
            qty: new Decimal(take.qty).neg().toFixed(),
            at: correctedTime(write, item, take.at),
          })),
    );
    await moveStock(
      write,
      timed.map((movement) => ({ ...movement, kind: 'pick', sourceId: id })),
    );
    const trace = { kind: 'pick', at, reference: order.reference, party: order.customerName };
    await recordLots(
      write,
      lines.flatMap(({ productId, pickedQty: qty, lots }) => splitByLot({ ...trace, productId, qty }, lots)),
    );
    await write.trx
      .insertInto('picks')
      .values({
        store_id: write.store.id,
        order_id: orderId,
        revision,
        id,
        record: JSON.stringify(item.payload),
      })
      .execute();
    await putDocument(write, 'pick_orders', { ...after, confirmedAt, workers: undefined });
    await queuePosting(write, {
      kind: 'pick',
      id,
      document: { at, orderId, movements },
      replay: item.replay,
    });
    if (destinationOf(write.store, order)) await flagOverlaps(write, movements, { from: at, sourceId: id });
  },
};

export const pickProgressHandler = progressHandler({
  table: 'pick_orders',
  roles: ACCESS.picking,
  isOpenAt: (order, revision) => order.status !== 'completed' && order.revision === revision,
});
