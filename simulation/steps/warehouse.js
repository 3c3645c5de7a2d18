import { stockOf } from '../../app/app/data/stock/levels.js';
import { abandonCount, startCount, submitCount } from '../../app/app/data/warehouse/counting.js';
import { scanCountItem, setCountedQty } from '../../app/app/data/warehouse/countLines.js';
import { listDeliveries } from '../../app/app/data/warehouse/deliveries.js';
import {
  confirmPick,
  discardPick,
  scanPickItem,
  scanPickLocation,
} from '../../app/app/data/warehouse/picking.js';
import { getPickOrder, listPickOrders } from '../../app/app/data/warehouse/pickOrders.js';
import { saveDeliveryLine, validateDelivery } from '../../app/app/data/warehouse/receiving.js';
import { writeStore } from '../../server/core/db/writeStore.js';
import { saveDeliveries, savePickOrders } from '../../server/features/warehouse/documents.js';
import { levelKey } from '../model.js';
import { STORE_ID } from '../till.js';
import { sell } from './selling.js';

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

const noteEntry = ({ model }, till, { id: itemId, entityId }, entry) =>
  model.entries.push({ ...entry, till, itemId, entityId });

/** A colleague does `step` while this person's work is half done. Their devices may or may not hear of it. */
const meanwhile = async (world, till, step) => {
  const { dice, server, tills } = world;
  const other = dice.pick(tills.filter((each) => each !== till && !each.hasWildClock && each.isSignedIn()));
  server.clock.advance(dice.between(5, 60) * 1000);
  if (other) await step(other);
  if (other && dice.oneIn(2)) {
    await other.survive(() => other.data.sync.push());
    await till.survive(() => till.data.sync.pull());
  }
  server.clock.advance(dice.between(5, 60) * 1000);
};

/** Counts one line: `enter(item)` gives the figure that it entered. The count's moment is when that began. */
const countLine = async (world, till, line, enter) => {
  const at = world.server.clock.now();
  let qty;
  const item = await till.queued('count', async () => {
    for (const { id } of till.disk.read("SELECT id FROM counts WHERE status = 'draft'")) {
      await abandonCount(till.data, { countId: id });
    }
    const plan = { kind: 'cycle', scanMode: true, productIds: [line.productId] };
    const { id: countId } = await startCount(till.data, plan);
    qty = await enter({ countId, ...line });
    await submitCount(till.data, { countId, uncounted: 'skip' });
  });
  if (item) world.model.counts.push({ at, key: levelKey(line.productId, line.locationId), qty });
};

const typeCount = (world, till, line, qty) =>
  countLine(world, till, line, async (item) => {
    await setCountedQty(till.data, { ...item, qty: String(qty) });
    return qty;
  });

export const count = async (world, till) => {
  if (till.hasWildClock) return;
  const { dice, floorId, binId, sabotage } = world;
  const line = { productId: dice.pick(world.countedGoods), locationId: dice.pick([floorId, floorId, binId]) };
  const qty = dice.between(0, 80);
  const sellIt = () =>
    meanwhile(world, till, (other) => sell({ ...world, goodsFor: () => [line.productId] }, other));

  const scanAroundSale = async (item) => {
    await scanCountItem(till.data, { ...item, qty: String(qty) });
    await sellIt();
    await scanCountItem(till.data, item);
    world.count('done.saleBetweenScans');
    return qty + 1;
  };
  const saveUnchanged = async (item) => {
    await setCountedQty(till.data, { ...item, qty: String(qty) });
    await sellIt();
    await sabotage.beforeSaving?.(till, item);
    await setCountedQty(till.data, { ...item, qty: String(qty) });
    world.count('done.savedUnchanged');
    return qty;
  };
  const enter = dice.pick([scanAroundSale, saveUnchanged, null]);
  await (enter ? countLine(world, till, line, enter) : typeCount(world, till, line, qty));
};

/** A counter finds exactly `surplus` more in the bin than their device knows of. */
const findSurplus = async (world, till, productId, surplus) => {
  const levels = (await till.survive(() => stockOf(till.data.db, STORE_ID, productId)))?.result ?? [];
  const held = Number(levels.find(({ locationId }) => locationId === world.binId)?.quantity ?? 0);
  await typeCount(world, till, { productId, locationId: world.binId }, Math.max(0, held + surplus));
};

export const receive = async (world, till) => {
  const delivery = await pickOpen(world, till, listDeliveries, 'validated');
  if (!delivery) return;
  const { dice, server } = world;
  const [{ productId }] = delivery.lines;
  const accepted = dice.between(0, ORDERED);
  if (world.countedGoods.includes(productId) && dice.oneIn(2)) {
    await meanwhile(world, till, (other) => findSurplus(world, other, productId, accepted));
  }
  const item = await till.queued('delivery', async () => {
    const figures = {
      acceptedQty: String(accepted),
      rejectedQty: String(ORDERED - accepted),
      reason: accepted < ORDERED ? 'damaged' : null,
    };
    await saveDeliveryLine(till.data, { deliveryId: delivery.id, productId, ...figures });
    await validateDelivery(till.data, { deliveryId: delivery.id });
  });
  if (!item) return;
  const moves = [{ at: server.clock.now(), key: levelKey(productId, world.floorId), change: accepted }];
  noteEntry(world, till, item, { contest: delivery.id, moves });
};

export const pick = async (world, till) => {
  const order = await pickOpen(world, till, listPickOrders, 'completed');
  if (!order) return;
  const { dice, server } = world;
  const {
    id: orderId,
    lines: [{ productId, locationId }],
  } = order;
  const moves = [];
  const take = async (qty) => {
    await scanPickItem(till.data, { orderId, productId, qty: String(qty), insists: true });
    moves.push({ at: server.clock.now(), key: levelKey(productId, locationId), change: -qty });
  };
  let picked;
  const item = await till.queued('pick', async () => {
    await discardPick(till.data, { orderId });
    await scanPickLocation(till.data, { orderId, location: { id: locationId } });
    const [line] = (await getPickOrder(till.data, orderId)).lines;
    picked = Math.min(dice.pick([4, ORDERED]), Number(line.leftQty));
    await take(1);
    if (world.countedGoods.includes(productId) && dice.oneIn(2)) {
      await meanwhile(world, till, (other) =>
        typeCount(world, other, { productId, locationId }, dice.between(0, 80)),
      );
      world.count('done.countBetweenPicks');
    }
    await take(picked - 1);
    await confirmPick(till.data, { orderId });
  });
  if (!item) return;
  if (order.type === 'internal') {
    moves.push({ at: server.clock.now(), key: levelKey(productId, world.floorId), change: picked });
  }
  noteEntry(world, till, item, { contest: `${orderId} revision ${item.payload.revision}`, moves });
};
