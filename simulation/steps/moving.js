import {
  discardOperation,
  saveOperation,
  scanOperationItem,
  setOperationFields,
} from '../../app/app/data/warehouse/operations.js';
import { levelKey } from '../model.js';

const OTHER_STORE_ID = 'store-2';

/** Someone receives without a note, moves, writes off or sends one product. */
export const operate = async (world, till) => {
  const { dice, floorId, binId, model, server } = world;
  const kind = dice.pick(['receive', 'move', 'writeOff', 'send']);
  const [productId, qty] = [dice.pick(world.goodsFor(till)), dice.between(1, 9)];
  const [fromLocationId, toLocationId] = dice.oneIn(2) ? [floorId, binId] : [binId, floorId];
  const fields = {
    receive: { toLocationId },
    move: { fromLocationId, toLocationId },
    writeOff: { fromLocationId, reason: 'damaged' },
    send: { fromLocationId, toStoreId: OTHER_STORE_ID },
  }[kind];

  const item = await till.queued('stockOperation', async () => {
    await discardOperation(till.data, { kind });
    await setOperationFields(till.data, { kind, ...fields });
    await scanOperationItem(till.data, { kind, productId, qty: String(qty) });
    await saveOperation(till.data, { kind });
  });
  if (!item) return;
  world.count(`done.${kind}`);
  const at = server.clock.now();
  const ends = [
    [fields.fromLocationId, -qty],
    [fields.toLocationId, qty],
  ].filter(([locationId]) => locationId);
  const moves = ends.map(([locationId, change]) => ({ at, key: levelKey(productId, locationId), change }));
  const sent = kind === 'send' ? `${qty} of ${productId}` : null;
  model.entries.push({ till, itemId: item.id, entityId: item.entityId, contest: item.entityId, moves, sent });
};

/** The other store must expect each send exactly once, whatever was lost, repeated or restored. */
export async function* checkTransfers({ model, server }) {
  const rows = await server.db
    .selectFrom('deliveries')
    .select('document')
    .where('store_id', '=', OTHER_STORE_ID)
    .execute();
  const transfers = rows.map(({ document }) => JSON.parse(document)).filter(({ transfer }) => transfer);
  const expected = transfers.map(
    ({ transfer, lines: [line] }) => `${transfer.operationId}: ${line.orderedQty} of ${line.productId}`,
  );
  const sent = model.entries.filter((entry) => entry.sent).map((entry) => `${entry.entityId}: ${entry.sent}`);
  if (String(expected.sort()) !== String(sent.sort()))
    yield `stock: the other store expects ${expected}, and was sent ${sent}`;
}
