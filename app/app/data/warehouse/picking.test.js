import assert from 'node:assert/strict';
import { test } from 'node:test';
import { savePickOrders } from '../../../../server/features/warehouse/documents.js';
import {
  bin,
  deviceStock,
  FLOOR,
  openWarehouse,
  resolveAsManager,
  syncUntilFailed,
} from '../../../../testing/warehouse.js';
import { listQueue } from '../outbox/queue.js';
import { startCount, submitCount } from './counting.js';
import { setCountedQty } from './countLines.js';
import {
  chooseLine,
  confirmPick,
  scanPickItem,
  scanPickLocation,
  setPickedQty,
  startPick,
} from './picking.js';
import { getPickOrder, listPickOrders } from './pickOrders.js';

const orderId = 'cmd-1001';
const productId = 'epi-001';
const A1 = bin('A-01');

const open = async (t) => {
  const shop = await openWarehouse(t);
  return { ...shop, picker: await shop.device('picker') };
};

const pick = async ({ data }, qty) => {
  await scanPickLocation(data, { orderId, location: A1 });
  await scanPickItem(data, { orderId, productId, qty });
  await confirmPick(data, { orderId });
};

const statusOf = async ({ data }) => (await getPickOrder(data, orderId)).status;

test('the location comes first, and only the right one', async (t) => {
  const { data } = (await open(t)).picker;
  await assert.rejects(scanPickLocation(data, { orderId, location: bin('B-02') }), {
    code: 'wrong_location',
    details: { scanned: 'B-02', location: 'A-01' },
  });
  await assert.rejects(scanPickItem(data, { orderId, productId }), { code: 'location_first' });
  await assert.rejects(setPickedQty(data, { orderId, productId, locationId: A1.id, qty: '1' }), {
    code: 'location_first',
  });
  assert.equal(await statusOf({ data }), 'open');

  await scanPickLocation(data, { orderId, location: A1 });
  await assert.rejects(scanPickItem(data, { orderId, productId: 'epi-002' }), { code: 'item_not_on_run' });
  await scanPickItem(data, { orderId, productId, qty: '5' });
  await assert.rejects(scanPickItem(data, { orderId, productId }), { code: 'more_than_requested' });
});

test('3 of 5 is partial, and a second round offline completes the order', async (t) => {
  const { picker, stock } = await open(t);
  picker.network.offline = true;
  await scanPickLocation(picker.data, { orderId, location: A1 });
  await Promise.all([1, 2, 3].map(() => scanPickItem(picker.data, { orderId, productId })));
  await picker.restart();
  await Promise.all([confirmPick(picker.data, { orderId }), confirmPick(picker.data, { orderId })]);
  assert.deepEqual([await statusOf(picker), await deviceStock(picker, productId, A1)], ['partial', '9']);
  assert.equal((await listQueue(picker.data)).length, 1);

  await startPick(picker.data, { orderId });
  await assert.rejects(pick(picker, '3'), { code: 'more_than_requested' });
  await pick(picker, '2');
  picker.network.offline = false;
  assert.ok(await picker.data.sync.once());
  assert.deepEqual(
    [await statusOf(picker), await stock(productId, A1), await deviceStock(picker, productId, A1)],
    ['completed', '7', '7'],
  );
  await assert.rejects(startPick(picker.data, { orderId }), { code: 'pick_order_closed' });
});

test('60 to pick; 20 entered, then changed to 50, leaves 10', async (t) => {
  const { picker, write } = await open(t);
  const line = { productId, locationId: A1.id };
  await write((w) =>
    savePickOrders(w, [{ id: orderId, type: 'customer', lines: [{ ...line, requestedQty: 60 }] }]),
  );
  await picker.data.sync.once();
  await scanPickLocation(picker.data, { orderId, location: A1 });
  await setPickedQty(picker.data, { orderId, ...line, qty: '20', insists: true });
  await setPickedQty(picker.data, { orderId, ...line, qty: '50' });
  assert.equal((await getPickOrder(picker.data, orderId)).current.leftQty, '10');
});

test('a run goes by zone and location, and comes back to skipped lines', async (t) => {
  const { data } = (await open(t)).picker;
  const run = { orderId: 'cmd-1002' };
  const read = () => getPickOrder(data, run.orderId);
  const { lines } = await read();
  assert.deepEqual(
    lines.map(({ locationCode }) => locationCode),
    ['A-03', 'A-03', 'B-01', 'B-03'],
  );
  await assert.rejects(scanPickLocation(data, { ...run, location: bin('B-03') }), { code: 'wrong_location' });

  await chooseLine(data, { ...run, productId: 'epi-021', locationId: bin('B-03').id });
  await scanPickLocation(data, { ...run, location: bin('B-03') });
  await scanPickItem(data, { ...run, productId: 'epi-021', qty: '4' });
  assert.equal((await read()).current.locationCode, 'A-03');
});

test('an internal pick moves the goods to the sales floor', async (t) => {
  const { picker, stock } = await open(t);
  const before = Number(await stock('epi-005', FLOOR));
  const [order] = await listPickOrders(picker.data, { type: 'internal', status: 'open' });
  await scanPickLocation(picker.data, { orderId: order.id, location: bin('A-02') });
  await scanPickItem(picker.data, { orderId: order.id, productId: 'epi-005', qty: '6' });
  await confirmPick(picker.data, { orderId: order.id });
  await picker.data.sync.once();
  assert.deepEqual([await stock('epi-005', bin('A-02')), (await stock('epi-005', FLOOR)) - before], ['6', 6]);
  assert.deepEqual(await listPickOrders(picker.data, { type: 'internal', status: 'open' }), []);
});

test('two devices that confirm one revision move stock once, and the rest can be picked afterwards', async (t) => {
  const { picker, device, stock } = await open(t);
  const second = await device('picker');
  await pick(picker, '3');
  await pick(second, '2');
  await picker.data.sync.once();

  const [item] = await syncUntilFailed(second);
  assert.deepEqual([item.lastError.code, await stock(productId, A1)], ['pick_conflict', '9']);
  const kept = await getPickOrder(second.data, orderId);
  assert.deepEqual([kept.refused, kept.pickable, kept.lines[0].pickedQty], [true, false, '2']);

  assert.equal(await deviceStock(second, productId, A1), '9');

  await resolveAsManager(second, item);
  assert.equal((await getPickOrder(second.data, orderId)).lines[0].pickedQty, '3');
  assert.equal(await deviceStock(second, productId, A1), '9');
  await pick(second, '2');
  await second.data.sync.once();
  assert.deepEqual([await statusOf(second), await stock(productId, A1)], ['completed', '7']);
});

test('a run keeps the revision that it started from when the feed brings a later one', async (t) => {
  const { picker, device, stock } = await open(t);
  const second = await device('picker');
  await scanPickLocation(second.data, { orderId, location: A1 });
  await scanPickItem(second.data, { orderId, productId });
  await pick(picker, '3');
  await picker.data.sync.once();
  await second.data.sync.once();

  assert.ok((await getPickOrder(second.data, orderId)).overtaken);
  await confirmPick(second.data, { orderId });
  assert.ok((await getPickOrder(second.data, orderId)).refused);
  assert.equal((await syncUntilFailed(second))[0].lastError.code, 'pick_conflict');
  assert.deepEqual([await stock(productId, A1), await deviceStock(second, productId, A1)], ['9', '9']);
});

test('a run keeps what was picked when the ERP changes the order, and the server says so', async (t) => {
  const { picker, write, stock } = await open(t);
  await scanPickLocation(picker.data, { orderId, location: A1 });
  await scanPickItem(picker.data, { orderId, productId });
  const lines = [{ productId: 'epi-002', locationId: A1.id, requestedQty: 1 }];
  await write((w) => savePickOrders(w, [{ id: orderId, type: 'customer', lines }]));
  await picker.data.sync.once();

  assert.equal((await getPickOrder(picker.data, orderId)).lines[0].pickedQty, '1');
  await confirmPick(picker.data, { orderId });
  assert.equal((await syncUntilFailed(picker))[0].lastError.code, 'pick_order_changed');
  assert.equal(await stock(productId, A1), '12');
});

for (const first of ['counter', 'picker']) {
  test(`a count between the picking and its Confirm takes nothing off twice, when the ${first} syncs first`, async (t) => {
    const { picker, device, later, stock } = await open(t);
    const counter = await device('counter');
    await scanPickLocation(picker.data, { orderId, location: A1 });
    await scanPickItem(picker.data, { orderId, productId, qty: '3' });
    later();
    const { id: countId } = await startCount(counter.data, {
      kind: 'cycle',
      scanMode: false,
      locationIds: [A1.id],
    });
    await setCountedQty(counter.data, { countId, productId, qty: '9' });
    await submitCount(counter.data, { countId, uncounted: 'skip' });
    later();
    await confirmPick(picker.data, { orderId });

    for (const { data } of first === 'counter' ? [counter, picker] : [picker, counter])
      await data.sync.once();
    assert.equal(await stock(productId, A1), '9');
  });
}

test('after a wrong location, the item is not taken from the right one', async (t) => {
  const { data } = (await open(t)).picker;
  await scanPickLocation(data, { orderId, location: A1 });
  await assert.rejects(scanPickLocation(data, { orderId, location: bin('B-01') }), {
    code: 'wrong_location',
  });
  await assert.rejects(scanPickItem(data, { orderId, productId }), {
    code: 'location_first',
    details: { location: 'A-01' },
  });
});

test('half a piece is refused, and more than the bin holds is asked about once', async (t) => {
  const { picker, write, stock } = await open(t);
  const line = { productId, locationId: A1.id };
  await write((w) =>
    savePickOrders(w, [{ id: orderId, type: 'customer', lines: [{ ...line, requestedQty: 60 }] }]),
  );
  await picker.data.sync.once();
  await scanPickLocation(picker.data, { orderId, location: A1 });
  const type = (qty, insists) => setPickedQty(picker.data, { orderId, ...line, qty, insists });
  await assert.rejects(type('2.5'), { code: 'quantity_not_whole' });
  await assert.rejects(type('96385074'), { code: 'more_than_requested' });
  await assert.rejects(type('20'), {
    code: 'more_than_held',
    details: { location: 'A-01', held: '12', qty: '20' },
  });
  await type('12');
  await assert.rejects(scanPickItem(picker.data, { orderId, productId }), { code: 'more_than_held' });
  await type('20', true);
  await pick(picker, '1');
  await picker.data.sync.once();
  assert.equal(await stock(productId, A1), '-9');
});

for (const [first, typed, left] of [
  ['counter', '6', '6'],
  ['picker', '6', '6'],
  ['counter', '4', '8'],
]) {
  test(`of 12, pick 3, count 9, pick 3, type ${typed}: ${left} are left when the ${first} syncs first`, async (t) => {
    const { picker, device, write, later, stock } = await open(t);
    const line = { productId, locationId: A1.id };
    await write((w) =>
      savePickOrders(w, [{ id: orderId, type: 'customer', lines: [{ ...line, requestedQty: 6 }] }]),
    );
    await picker.data.sync.once();
    const counter = await device('counter');
    await scanPickLocation(picker.data, { orderId, location: A1 });
    await scanPickItem(picker.data, { orderId, productId, qty: '3' });
    later();
    const { id: countId } = await startCount(counter.data, {
      kind: 'cycle',
      scanMode: false,
      locationIds: [A1.id],
    });
    await setCountedQty(counter.data, { countId, productId, qty: '9' });
    await submitCount(counter.data, { countId, uncounted: 'skip' });
    later();
    await scanPickItem(picker.data, { orderId, productId, qty: '3' });
    await setPickedQty(picker.data, { orderId, ...line, qty: typed });
    await confirmPick(picker.data, { orderId });

    for (const { data } of first === 'counter' ? [counter, picker] : [picker, counter])
      await data.sync.once();
    assert.equal(await stock(productId, A1), left);
  });
}
