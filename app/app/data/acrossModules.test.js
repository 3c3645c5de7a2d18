// Rules that hold for the till and the warehouse alike.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveStore } from '../../../server/company/stores/stores.js';
import { savePickOrders } from '../../../server/features/warehouse/documents.js';
import { cancelWithPin, returnWithPin } from '../../../testing/history.js';
import { sellForCash } from '../../../testing/shop.js';
import { bin, deviceStock, FLOOR, openWarehouse } from '../../../testing/warehouse.js';
import { listQueue } from './outbox/queue.js';
import { startCount, submitCount } from './warehouse/counting.js';
import { setCountedQty } from './warehouse/countLines.js';
import { listDeliveries } from './warehouse/deliveries.js';
import { lookUpStock } from './warehouse/lookup.js';
import { confirmPick, discardPick, scanPickItem, scanPickLocation, startPick } from './warehouse/picking.js';
import { listPickOrders } from './warehouse/pickOrders.js';
import { discardDelivery, scanDeliveryItem, validateDelivery } from './warehouse/receiving.js';

const [PEN, SPREAD, FLOUR] = ['mai-101', 'epi-101', 'epi-001'];
const [SHELF, DOCK, DESK] = ['A-01', 'C-01', 'C-02'].map(bin);

const receive = (data) => validateDelivery(data, { deliveryId: 'bl-1001', unchecked: 'accept' });

const pickTwo = async (data, orderId) => {
  await scanPickLocation(data, { orderId, location: SHELF });
  await scanPickItem(data, { orderId, productId: FLOUR, qty: '2' });
  await confirmPick(data, { orderId });
};

test('sales use the floor, deliveries the receiving location and an internal pick its destination', async (t) => {
  const shop = await openWarehouse(t);
  await shop.write(async (write) => {
    await saveStore(write, { receivingLocationId: DOCK.id });
    const lines = [{ productId: FLOUR, locationId: SHELF.id, requestedQty: 2 }];
    await savePickOrders(write, [{ id: 'move', type: 'internal', destinationLocationId: DESK.id, lines }]);
  });
  const device = await shop.device('manager');
  const { data } = device;
  const places = [
    [PEN, FLOOR],
    [PEN, DOCK],
    [SPREAD, DOCK],
    [FLOUR, DESK],
  ];
  const levelsBy = (read) => Promise.all(places.map(async (place) => Number(await read(...place))));
  const [onFloor] = await levelsBy(shop.stock);

  const sales = [await sellForCash(data), await sellForCash(data), await sellForCash(data)];
  await cancelWithPin(data, sales[0].id);
  await returnWithPin(data, sales[1].id);
  await receive(data);
  await pickTwo(data, 'move');

  const expected = [onFloor - 1, 0, 10, 2];
  assert.deepEqual(await levelsBy((...place) => deviceStock(device, ...place)), expected);
  await data.sync.once();
  assert.deepEqual(await levelsBy(shop.stock), expected);
});

test('a lookup gives each location’s zone and last movement, the device’s own included', async (t) => {
  const shop = await openWarehouse(t);
  const { data } = await shop.device('picker');
  shop.later();
  await pickTwo(data, 'cmd-1001');
  const { levels } = await lookUpStock(data, FLOUR);
  assert.deepEqual(
    levels.map(({ locationCode, zone, quantity, updatedAt }) => [locationCode, zone, quantity, updatedAt]),
    [
      ['A-01', 'A', '10', '2026-07-14T08:01:00.000Z'],
      ['MAGASIN', 'Magasin', '40', '2026-07-13T08:00:00.000Z'],
    ],
  );
});

test('each operation made offline is logged with who, where, when and what, on the device and on the server', async (t) => {
  const shop = await openWarehouse(t);
  const { data, network } = await shop.device('manager');
  network.offline = true;
  shop.later();
  const { id: saleId } = await sellForCash(data);
  await cancelWithPin(data, saleId, 'Wrong item');
  await receive(data);
  await pickTwo(data, 'cmd-1001');
  const { id: countId } = await startCount(data, { kind: 'cycle', scanMode: false, locationIds: [SHELF.id] });
  await setCountedQty(data, { countId, productId: FLOUR, qty: '9' });
  await submitCount(data, { countId, uncounted: 'skip' });

  const onDevice = await data.db.all('SELECT * FROM audit_entries');
  shop.later();
  network.offline = false;
  await data.sync.once();
  const onServer = await shop.server.db.selectFrom('audit_entries').selectAll().execute();
  const entities = {
    'sale.paid': saleId,
    'sale.cancelled': saleId,
    'delivery.validated': 'bl-1001',
    'pick.confirmed': 'cmd-1001',
    'count.submitted': countId,
  };
  for (const log of [onDevice, onServer]) {
    const entriesOf = (wanted) => log.filter(({ action }) => action === wanted);
    for (const [action, entityId] of Object.entries(entities)) {
      assert.deepEqual(
        entriesOf(action).map((entry) => [entry.user_id, entry.device_id, entry.at, entry.entity_id]),
        [['manager', data.deviceId, '2026-07-14T08:01:00.000Z', entityId]],
        action,
      );
    }
    const { reason, approverId } = JSON.parse(entriesOf('sale.cancelled')[0].details);
    assert.deepEqual([reason, approverId], ['Wrong item', 'manager']);
  }
});

test('work that has started shows to the server and to other devices, until it is discarded or finished', async (t) => {
  const shop = await openWarehouse(t);
  const [{ data }, other] = [await shop.device('manager'), await shop.device('manager')];
  const api = await shop.server.signIn('manager');
  const inProgress = async () => {
    await data.sync.once();
    await other.data.sync.once();
    const query = { status: 'in_progress' };
    const { deliveries } = (await api.get('/deliveries', query)).data;
    const { pickOrders } = (await api.get('/pick-orders', query)).data;
    const onOther = [...(await listDeliveries(other.data)), ...(await listPickOrders(other.data))].filter(
      ({ status }) => status === 'in_progress',
    );
    assert.deepEqual(
      onOther.map(({ id, startedBy, status }) => [id, startedBy, status]),
      [...deliveries, ...pickOrders].map(({ id, status }) => [id, ['manager'], status]),
    );
    return onOther.map(({ id }) => id);
  };
  const work = { deliveryId: 'bl-1001', orderId: 'cmd-1001' };
  const start = async () => {
    await scanDeliveryItem(data, { ...work, productId: SPREAD });
    await startPick(data, work);
  };

  await start();
  assert.deepEqual(await listQueue(data), []);
  assert.deepEqual(await inProgress(), ['bl-1001', 'cmd-1001']);
  const lines = [{ productId: FLOUR, locationId: SHELF.id, requestedQty: 6 }];
  await shop.write((write) => savePickOrders(write, [{ id: work.orderId, type: 'customer', lines }]));
  assert.deepEqual(await inProgress(), ['bl-1001', 'cmd-1001'], 'after an amendment');
  await discardDelivery(data, work);
  await discardPick(data, work);
  assert.deepEqual(await inProgress(), []);

  await start();
  await inProgress();
  // The other device starts too, and is heard from only once the work is done.
  await scanDeliveryItem(other.data, { ...work, productId: SPREAD });
  await startPick(other.data, work);
  await receive(data);
  await pickTwo(data, work.orderId);
  await data.sync.once();
  await other.data.sync.once();
  assert.deepEqual((await api.get('/deliveries', { status: 'in_progress' })).data.deliveries, []);
  assert.deepEqual((await api.get('/pick-orders', { status: 'in_progress' })).data.pickOrders, []);
});
