import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dateWarning, Refusal } from '../../../../rules/index.js';
import { backUp, putInPlace } from '../../../../server/core/db/backup.js';
import { flagsOf, levelOf } from '../../../../testing/api.js';
import { createClock } from '../../../../testing/server.js';
import { openShop } from '../../../../testing/shop.js';
import { bin, deviceStock, FLOOR, STORE_ID } from '../../../../testing/warehouse.js';
import { listQueue } from '../outbox/queue.js';
import { resolveScan } from '../scanning/resolveScan.js';
import { startCount, submitCount } from './counting.js';
import { setCountedQty } from './countLines.js';
import { findDeliveries, getDelivery, listDeliveries } from './deliveries.js';
import {
  discardOperation,
  getOperationDraft,
  listOperations,
  listOtherStores,
  saveOperation,
  scanOperationItem,
  scanOperationLocation,
  setOperationFields,
  setOperationLine,
} from './operations.js';
import { confirmPick, discardPick, scanPickItem, scanPickLocation, setPickedQty } from './picking.js';
import { saveDeliveryLine, scanDeliveryItem, validateDelivery } from './receiving.js';

const productId = 'epi-001';
const A1 = bin('A-01');
const OTHER_FLOOR = 'store-2-magasin';

const open = async (t, { at = '2026-07-14T08:00:00Z', ...options } = {}) => {
  const shop = await openShop(t, {
    clock: createClock(at),
    listen: false,
    device: { username: 'receiver' },
    ...options,
  });
  const later = () => shop.server.clock.advance(60_000);
  const count = async ({ data }, location, qty) => {
    later();
    const { id: countId } = await startCount(data, {
      kind: 'cycle',
      scanMode: false,
      productIds: [productId],
    });
    await setCountedQty(data, { countId, productId, locationId: location.id, qty });
    await submitCount(data, { countId, uncounted: 'skip' });
    later();
  };
  const flags = async () =>
    (await shop.server.db.selectFrom('flags').select('code').execute()).map(({ code }) => code);
  return { ...shop, later, count, flags };
};

const sendCases = async ({ data }) => {
  const kind = 'send';
  await setOperationFields(data, { kind, toStoreId: (await listOtherStores(data))[0].id });
  await scanOperationItem(data, { kind, productId, qty: '12' });
  await scanOperationItem(data, { kind, productId, qty: '12' });
  await saveOperation(data, { kind });
  return (await listOperations(data, kind))[0].reference;
};

const syncTwice = async (...devices) => {
  for (const { data } of [...devices, ...devices]) await data.sync.once();
};

test('a move made offline and across a restart moves stock once, also when its answer is lost', async (t) => {
  const { server, device } = await open(t);
  const kind = 'move';
  device.network.offline = true;
  await scanOperationLocation(device.data, { kind, location: A1 });
  await scanOperationItem(device.data, { kind, productId });
  await device.restart();
  await setOperationLine(device.data, { kind, productId, qty: '5' });
  await scanOperationLocation(device.data, { kind, location: bin('B-01') });
  const saved = await Promise.all([
    saveOperation(device.data, { kind }),
    saveOperation(device.data, { kind }),
  ]);
  assert.equal(saved.filter(Boolean).length, 1);
  assert.equal(
    (await listQueue(device.data)).filter(({ entityType }) => entityType === 'stockOperation').length,
    1,
  );
  const here = async () => [
    await deviceStock(device, productId, A1),
    await deviceStock(device, productId, bin('B-01')),
  ];
  assert.deepEqual(await here(), ['7', '5']);

  device.network.offline = false;
  device.network.intercept = async (request, send) => {
    const answer = await send(request);
    return request.url === '/sync/outbox' ? Promise.reject(new Refusal('timeout')) : answer;
  };
  await device.data.sync.push();
  await device.data.sync.pull();
  assert.deepEqual(await here(), ['7', '5']);
  device.network.intercept = null;
  await syncTwice(device);
  assert.deepEqual(await here(), ['7', '5']);
  assert.equal(await levelOf(server, productId, A1.id), 7);
  assert.equal((await listOperations(device.data, kind))[0].status, 'synced');
});

test('a refused save keeps the draft', async (t) => {
  const { data } = (await open(t)).device;
  await scanOperationItem(data, { kind: 'writeOff', productId });
  await assert.rejects(scanOperationItem(data, { kind: 'writeOff', productId, qty: '0.5' }), {
    code: 'quantity_not_whole',
  });
  await assert.rejects(saveOperation(data, { kind: 'writeOff' }), { code: 'write_off_needs_reason' });
  assert.equal((await getOperationDraft(data, 'writeOff')).lines[0].qty, '1');
});

test('of 100, 2 cases of 12 are sent, and 20 arrive sound and 3 damaged: 76 there, 20 here, and both losses on record', async (t) => {
  const { server, device, addDevice } = await open(t);
  await scanOperationItem(device.data, { kind: 'receive', productId, qty: '60' });
  await saveOperation(device.data, { kind: 'receive' });
  assert.equal(await deviceStock(device, productId, FLOOR), '100');
  const reference = await sendCases(device);
  await device.data.sync.once();

  const before = await levelOf(server, productId, OTHER_FLOOR);
  const { data } = await addDevice({ username: 'manager', storeId: 'store-2' });
  const [{ id: deliveryId }] = await findDeliveries(data, reference);
  await saveDeliveryLine(data, {
    deliveryId,
    productId,
    acceptedQty: '20',
    rejectedQty: '3',
    reason: 'damaged',
  });
  await validateDelivery(data, { deliveryId });
  await data.sync.once();

  assert.deepEqual(
    [await levelOf(server, productId), (await levelOf(server, productId, OTHER_FLOOR)) - before],
    [76, 20],
  );
  const { losses, validationId, problemCount } = await getDelivery(data, deliveryId);
  assert.deepEqual(losses, [
    { productId, qty: '3', reason: 'damaged' },
    { productId, qty: '1', reason: 'missing' },
  ]);
  assert.deepEqual([await flagsOf(server, validationId), problemCount], [['transfer_short'], 1]);
});

for (const first of ['sender', 'receiver']) {
  test(`after a restore a transfer leaves once and arrives once, when the ${first} reconnects first`, async (t) => {
    const { server, device, addDevice } = await open(t, { persistent: true });
    const { config } = server.storage;
    const other = await addDevice({ username: 'manager', storeId: 'store-2' });
    await backUp(config, `${config.data}/backup`);
    const reference = await sendCases(device);
    await syncTwice(device, other);
    const [{ id: deliveryId }] = await findDeliveries(other.data, reference);
    await validateDelivery(other.data, { deliveryId, unchecked: 'accept' });
    await other.data.sync.once();

    await server.pause();
    await putInPlace(config, `${config.data}/backup`);
    await server.start();
    if (first === 'receiver') for (let round = 0; round < 8; round += 1) await other.data.sync.once();
    await syncTwice(device, device, other);

    assert.deepEqual(
      [await levelOf(server, productId), await levelOf(server, productId, OTHER_FLOOR)],
      [16, 64],
    );
    const transfers = (await listDeliveries(other.data)).filter(({ transfer }) => transfer);
    assert.deepEqual(
      transfers.map(({ status }) => status),
      ['validated'],
    );
    assert.deepEqual(await listQueue(other.data), []);
  });
}

test('use by 6 January in Paris is fine at 22:59Z and expired at 23:00Z, and a write-off takes it anyway', async (t) => {
  const { server, device, later } = await open(t, { at: '2027-01-06T22:59:00Z' });
  const { data } = device;
  const scan = () => resolveScan(data, ']C101095200000100101727010610L7');
  assert.equal((await scan()).expired, false);
  later();
  const { product, expired, lot, expiry } = await scan();
  assert.equal(expired, true);
  await setOperationFields(data, { kind: 'writeOff', reason: 'expired' });
  await scanOperationItem(data, { kind: 'writeOff', productId: product.id, lot, expiry });
  await saveOperation(data, { kind: 'writeOff' });
  await data.sync.once();
  assert.equal(await levelOf(server, productId), 39);
  const warnings = ['2027-01-06', '2027-01-07', '2027-01-14', '2027-01-15'].map((day) =>
    dateWarning(data.store(), day, server.clock.now()),
  );
  assert.deepEqual(warnings, ['expired', 'short', 'short', null]);
});

test('lots stay on the lines that received and picked them, and the server traces them and lists their dates', async (t) => {
  const { server, addDevice } = await open(t);
  const { data } = await addDevice({ username: 'manager', storeId: STORE_ID });
  const line = { deliveryId: 'bl-1001', productId };
  await scanDeliveryItem(data, { ...line, qty: '4', lot: 'Old', expiry: '2026-07-20' });
  await scanDeliveryItem(data, { ...line, lot: 'New', expiry: '2027-07-20' });
  await assert.rejects(saveDeliveryLine(data, { ...line, acceptedQty: '3' }), { code: 'lots_exceed' });
  await saveDeliveryLine(data, { ...line, scannedQty: '10', acceptedQty: '10' });
  await validateDelivery(data, { ...line, unchecked: 'missing' });
  const orderId = 'cmd-1001';
  await scanPickLocation(data, { orderId, location: A1 });
  await scanPickItem(data, { orderId, productId, lot: 'Old' });
  await setPickedQty(data, { orderId, productId, locationId: A1.id, qty: '3' });
  server.clock.advance(1000);
  await confirmPick(data, { orderId });
  await data.sync.once();

  const { lines } = await getDelivery(data, line.deliveryId);
  assert.deepEqual(lines.find((each) => each.productId === productId).lots, [
    { lot: 'Old', expiry: '2026-07-20', qty: '4' },
    { lot: 'New', expiry: '2027-07-20', qty: '6' },
  ]);
  const read = async (path, params) =>
    (await data.api({ url: `/stores/${STORE_ID}/${path}`, params })).lots.map(({ kind, qty, party }) => [
      kind,
      qty,
      party,
    ]);
  const received = ['delivery', '4', 'Grossiste du Centre'];
  assert.deepEqual(await read('lots', { lot: 'old' }), [['pick', '3', 'Café de la Place'], received]);
  assert.deepEqual(await read('expiring'), [received]);
});

const orderId = 'cmd-1001';
const pickThree = async (data) => {
  await scanPickLocation(data, { orderId, location: A1 });
  await scanPickItem(data, { orderId, productId, qty: '3' });
};
const takeThree = async (data) => {
  await scanOperationLocation(data, { kind: 'move', location: A1 });
  await scanOperationItem(data, { kind: 'move', productId, qty: '3' });
};
const IN_HAND = {
  'picked goods are put back': [
    pickThree,
    (data) => setPickedQty(data, { orderId, productId, locationId: A1.id, qty: '1' }),
  ],
  'a pick run is discarded': [pickThree, (data) => discardPick(data, { orderId })],
  'a move is discarded': [takeThree, (data) => discardOperation(data, { kind: 'move' })],
  'a move is saved': [takeThree, (data) => saveOperation(data, { kind: 'move' })],
};

for (const [name, [take, end]] of Object.entries(IN_HAND)) {
  for (const order of ['count first', 'count last', 'counted afterwards']) {
    test(`a recount is asked for only if the count came before ${name}: ${order}`, async (t) => {
      const { addDevice, count, flags } = await open(t, { device: { username: null } });
      const [picker, counter] = [
        await addDevice({ username: 'picker' }),
        await addDevice({ username: 'counter' }),
      ];
      const isBetween = order !== 'counted afterwards';
      await take(picker.data);
      if (isBetween) await count(counter, A1, '9');
      await end(picker.data);
      if (!isBetween) await count(counter, A1, '9');
      await syncTwice(...(order === 'count last' ? [picker, counter] : [counter, picker]));
      assert.deepEqual(await flags(), isBetween ? ['counted_while_in_hand'] : []);
    });
  }
}

test('goods received without a note after a count found a surplus both stand, and a recount is asked for', async (t) => {
  const { server, device, addDevice, count, flags } = await open(t);
  const counter = await addDevice({ username: 'counter' });
  await count(counter, FLOOR, '46');
  await scanOperationItem(device.data, { kind: 'receive', productId, qty: '6' });
  await saveOperation(device.data, { kind: 'receive' });
  await syncTwice(counter, device);
  assert.deepEqual([await levelOf(server, productId), await flags()], [52, ['maybe_counted_twice']]);
});
