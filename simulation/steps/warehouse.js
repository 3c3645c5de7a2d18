import {
  abandonCount,
  setCountedQty,
  startCount,
  submitCount,
} from '../../app/app/data/warehouse/counting.js';
import { listDeliveries } from '../../app/app/data/warehouse/deliveries.js';
import { confirmPick, scanPickLocation, setPickedQty } from '../../app/app/data/warehouse/picking.js';
import { getPickOrder, listPickOrders } from '../../app/app/data/warehouse/pickOrders.js';
import { saveDeliveryLine, validateDelivery } from '../../app/app/data/warehouse/receiving.js';
import { writeStore } from '../../server/stores/writeStore.js';
import { saveDeliveries, savePickOrders } from '../../server/warehouse/documents.js';
import { levelKey } from '../model.js';
import { STORE_ID } from '../till.js';

const ORDERED = 10;

/** The ERP announces everything that it has, as it does again to a restored server. */
export const announceDocuments = ({ server, documents }, from = 0) =>
  writeStore(server.services, STORE_ID, async (write) => {
    const news = [...documents.values()].slice(from);
    await saveDeliveries(
      write,
      news.filter(({ noteRef }) => noteRef),
    );
    await savePickOrders(
      write,
      news.filter(({ reference }) => reference),
    );
  });

export const addDocuments = async (world) => {
  const { dice, documents, goods, binId } = world;
  const number = documents.size;
  const delivery = {
    id: `delivery-${number}`,
    supplierName: 'Supplier',
    noteRef: `N${number}`,
    sscc: [],
    lines: [{ productId: dice.pick(goods), orderedQty: String(ORDERED) }],
  };
  const order = {
    id: `order-${number}`,
    reference: `O${number}`,
    type: dice.pick(['customer', 'internal']),
    lines: [{ productId: dice.pick(goods), locationId: binId, requestedQty: String(ORDERED) }],
  };
  documents.set(delivery.id, delivery).set(order.id, order);
  await announceDocuments(world, number);
};

const pickOpen = async ({ dice, documents, goodsFor }, till, list, doneStatus) => {
  const listed = (await till.survive(() => list(till.data)))?.result ?? [];
  const open = listed.filter(({ status }) => status !== doneStatus).map(({ id }) => documents.get(id));
  return dice.pick(open.filter((document) => goodsFor(till).includes(document?.lines[0].productId)));
};

const noteEntry = ({ model, server }, till, { id: itemId, entityId, payload }, entry) =>
  model.entries.push({ ...entry, till, id: payload.id, itemId, entityId, at: server.clock.now() });

export const receive = async (world, till) => {
  const delivery = await pickOpen(world, till, listDeliveries, 'validated');
  if (!delivery) return;
  const [{ productId }] = delivery.lines;
  const accepted = world.dice.between(0, ORDERED);
  const item = await till.queued('delivery', async () => {
    const figures = {
      acceptedQty: String(accepted),
      rejectedQty: String(ORDERED - accepted),
      reason: 'damaged',
    };
    await saveDeliveryLine(till.data, { deliveryId: delivery.id, productId, ...figures });
    await validateDelivery(till.data, { deliveryId: delivery.id });
  });
  if (!item) return;
  const moves = [{ key: levelKey(productId, world.floorId), change: accepted }];
  noteEntry(world, till, item, { contest: delivery.id, moves });
};

export const pick = async (world, till) => {
  const order = await pickOpen(world, till, listPickOrders, 'completed');
  if (!order) return;
  const [{ productId, locationId }] = order.lines;
  let picked;
  const item = await till.queued('pick', async () => {
    const [line] = (await getPickOrder(till.data, order.id)).lines;
    picked = Math.min(world.dice.pick([4, ORDERED]), Number(line.leftQty) + Number(line.roundQty));
    if (Number(line.roundQty) === 0)
      await scanPickLocation(till.data, { orderId: order.id, location: { id: locationId } });
    await setPickedQty(till.data, { orderId: order.id, productId, locationId, qty: String(picked) });
    await confirmPick(till.data, { orderId: order.id });
  });
  if (!item) return;
  const moves = [{ key: levelKey(productId, locationId), change: -picked }];
  if (order.type === 'internal') moves.push({ key: levelKey(productId, world.floorId), change: picked });
  const contest = `${order.id} revision ${item.payload.revision}`;
  noteEntry(world, till, item, { contest, moves });
};

export const count = async (world, till) => {
  if (till.hasWildClock) return;
  const { dice } = world;
  const line = {
    productId: dice.pick(world.countedGoods),
    locationId: dice.pick([world.floorId, world.binId]),
  };
  const qty = dice.between(0, 80);
  const item = await till.queued('count', async () => {
    for (const { id } of till.disk.read("SELECT id FROM counts WHERE status = 'draft'")) {
      await abandonCount(till.data, { countId: id });
    }
    const { id: countId } = await startCount(till.data, {
      kind: 'cycle',
      scanMode: false,
      productIds: [line.productId],
    });
    await setCountedQty(till.data, { countId, ...line, qty: String(qty) });
    await submitCount(till.data, { countId, uncounted: 'skip' });
  });
  if (item)
    world.model.counts.push({
      at: world.server.clock.now(),
      key: levelKey(line.productId, line.locationId),
      qty,
    });
};
