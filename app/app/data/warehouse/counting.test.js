import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../../../rules/index.js';
import { saveProducts } from '../../../../server/company/products/products.js';
import { moveStock } from '../../../../server/core/stock/moveStock.js';
import { saveStore } from '../../../../server/company/stores/stores.js';
import { flagsOf } from '../../../../testing/api.js';
import { bin, deviceStock, FLOOR, openWarehouse, STORE_ID } from '../../../../testing/warehouse.js';
import { listQueue } from '../outbox/queue.js';
import { abandonCount, findUncounted, startCount, submitCount } from './counting.js';
import { clearCountLine, goToLocation, scanCountItem, setCountedQty } from './countLines.js';
import { getCountReview, getCountSheet, isFullCountRunning, listCounts } from './counts.js';

const productId = 'epi-001';
const A1 = bin('A-01');

// The bin, with its twelve, serves as the sales floor, so that sales take from what is being counted.
const open = async (t) => {
  const shop = await openWarehouse(t);
  await shop.write((write) => saveStore(write, { salesLocationId: A1.id }));
  const cashier = await shop.server.signIn('cashier');
  const now = () => new Date(shop.server.clock.now()).toISOString();
  const sell = async (qty, createdAt = now()) => {
    const total = qty * 2;
    const lines = [{ productId, qty, unitPrice: 2 }];
    const payments = [{ id: 'payment', method: 'cash', amount: total, status: 'approved' }];
    const payload = {
      id: 'sale',
      storeId: STORE_ID,
      cashierId: 'cashier',
      createdAt,
      lines,
      total,
      payments,
    };
    const [result] = await cashier.send({ id: 'item', entityType: 'sale', entityId: 'sale', payload });
    assert.equal(result.status, 'ok');
  };
  return { ...shop, now, sell, counter: await shop.device('counter') };
};

const startBin = async ({ data }) =>
  (await startCount(data, { kind: 'cycle', scanMode: true, locationIds: [A1.id] })).id;

const countOne = async (device, qty) => {
  const countId = await startBin(device);
  await setCountedQty(device.data, { countId, productId, qty });
  return countId;
};

const submit = async ({ data }, countId) => {
  await submitCount(data, { countId, uncounted: 'skip' });
  assert.ok(await data.sync.once());
};

const variancesOf = async ({ data }, countId) =>
  (await getCountReview(data, countId)).discrepancies.map(({ variance }) => variance);

test('12 expected and 10 counted, offline and across a restart, is a variance of -2', async (t) => {
  const { counter, stock } = await open(t);
  counter.network.offline = true;
  const countId = await countOne(counter, '9');
  await scanCountItem(counter.data, { countId, productId });
  await counter.restart();
  assert.doesNotMatch(JSON.stringify(await getCountSheet(counter.data, countId)), /expected|"12"/);
  assert.equal(await getCountReview(counter.data, countId), null);

  await Promise.all([1, 2].map(() => submitCount(counter.data, { countId, uncounted: 'skip' })));
  assert.deepEqual(await variancesOf(counter, countId), ['-2']);
  assert.deepEqual(
    [(await listQueue(counter.data)).length, await deviceStock(counter, productId, A1)],
    [1, '10'],
  );
  await assert.rejects(scanCountItem(counter.data, { countId, productId }), { code: 'count_closed' });

  counter.network.offline = false;
  await counter.data.sync.once();
  assert.deepEqual([await stock(productId, A1), await deviceStock(counter, productId, A1)], ['10', '10']);
  assert.equal((await listCounts(counter.data))[0].status, 'synced');
});

test('stock 12, count 10, sell 3, submit: variance -2, stock 7', async (t) => {
  const { counter, sell, stock, later } = await open(t);
  const countId = await countOne(counter, '10');
  later();
  await sell(3);
  await counter.data.sync.once();
  await submit(counter, countId);
  assert.deepEqual([await variancesOf(counter, countId), await stock(productId, A1)], [['-2'], '7']);
});

for (const heard of [true, false]) {
  test(`stock 12, sell 3, count 9: no variance, stock 9, when the counter has ${heard ? '' : 'not '}heard of the sale`, async (t) => {
    const { counter, sell, stock, later } = await open(t);
    await sell(3);
    later();
    if (heard) await counter.data.sync.once();
    const countId = await countOne(counter, '9');
    await submit(counter, countId);
    assert.deepEqual([await variancesOf(counter, countId), await stock(productId, A1)], [[], '9']);
  });
}

test('stock 12, type 10, sell 3, save the line unchanged, submit: variance -2, stock 7', async (t) => {
  const { counter, sell, stock, later } = await open(t);
  const countId = await countOne(counter, '10');
  later();
  await sell(3);
  await counter.data.sync.once();
  later();
  await setCountedQty(counter.data, { countId, productId, qty: '10.0' });
  await submit(counter, countId);
  assert.deepEqual([await variancesOf(counter, countId), await stock(productId, A1)], [['-2'], '7']);
});

const lineOf = async ({ data }, countId) =>
  (await getCountSheet(data, countId)).lines.find((line) => line.productId === productId);

/** Scans nine of the twelve, then a tenth after `meanwhile`. */
const scanAround = async ({ counter, later }, meanwhile) => {
  const countId = await startBin(counter);
  await scanCountItem(counter.data, { countId, productId, qty: '9' });
  later();
  await meanwhile();
  later();
  await scanCountItem(counter.data, { countId, productId });
  return countId;
};

for (const heard of [true, false]) {
  test(`a sale between two scans, ${heard ? 'heard' : 'unheard'} of, asks for a recount and leaves -2 and 7`, async (t) => {
    const shop = await open(t);
    const { counter, sell, stock, server } = shop;
    const countId = await scanAround(shop, async () => {
      await sell(3);
      if (heard) await counter.data.sync.once();
    });
    assert.equal((await lineOf(counter, countId)).mark, heard ? 'count_again' : null);
    await submit(counter, countId);
    const [{ variance, mark }] = (await getCountReview(counter.data, countId)).lines;
    assert.deepEqual([variance, mark, await stock(productId, A1)], ['-2', 'count_again', '7']);
    assert.deepEqual(await flagsOf(server, countId), ['moved_while_counted']);
  });
}

test('a sale between two scans that arrives after the count asks for a recount too', async (t) => {
  const shop = await open(t);
  let soldAt;
  await submit(shop.counter, await scanAround(shop, () => (soldAt = shop.now())));
  assert.deepEqual(await flagsOf(shop.server, STORE_ID), []);
  await shop.sell(3, soldAt);
  assert.equal(await shop.stock(productId, A1), '7');
  assert.deepEqual(await flagsOf(shop.server, STORE_ID), ['moved_while_counted']);
});

test('counting a marked line again settles it, even at the same figure', async (t) => {
  const shop = await open(t);
  const { counter, sell, stock, server } = shop;
  const countId = await scanAround(shop, () => sell(3).then(() => counter.data.sync.once()));
  await setCountedQty(counter.data, { countId, productId, qty: '10' });
  assert.equal((await lineOf(counter, countId)).mark, null);
  await submit(counter, countId);
  assert.deepEqual([await stock(productId, A1), await flagsOf(server, countId)], ['10', []]);
});

test('a line scanned by mistake goes back to not counted, and moves no stock', async (t) => {
  const { counter, stock } = await open(t);
  const countId = await startBin(counter);
  await scanCountItem(counter.data, { countId, productId });
  await clearCountLine(counter.data, { countId, productId });
  assert.equal((await lineOf(counter, countId)).countedQty, null);
  await assert.rejects(setCountedQty(counter.data, { countId, productId, qty: '2.5' }), {
    code: 'quantity_not_whole',
  });
  await setCountedQty(counter.data, { countId, productId: 'epi-002', qty: '11' });
  await submit(counter, countId);
  assert.equal(await stock(productId, A1), '12');
});

test('after a location that is refused, an item is not counted at the one before', async (t) => {
  const { data } = (await open(t)).counter;
  const countId = await startBin({ data });
  await assert.rejects(goToLocation(data, { countId, location: FLOOR }), { code: 'location_out_of_scope' });
  await assert.rejects(scanCountItem(data, { countId, productId }), {
    code: 'location_first',
    details: { location: 'A-01' },
  });
  await goToLocation(data, { countId, location: A1 });
  await scanCountItem(data, { countId, productId });
  assert.equal((await lineOf({ data }, countId)).countedQty, '1');
});

test('a count takes its locations whole, and its products where they are kept', async (t) => {
  const { data } = (await open(t)).counter;
  const scope = { locationIds: [A1.id], productIds: ['epi-005'] };
  const { id: countId } = await startCount(data, { kind: 'cycle', scanMode: true, ...scope });
  const { first } = await findUncounted(data, { countId });
  assert.deepEqual(
    first.map(({ sku, locationCode }) => `${sku} ${locationCode}`),
    ['EPI-001 A-01', 'EPI-002 A-01', 'EPI-003 A-01', 'EPI-004 A-01', 'EPI-005 A-02', 'EPI-005 MAGASIN'],
  );
  const { code, details } = await scanCountItem(data, { countId, productId: 'epi-005' }).catch(
    (error) => error,
  );
  assert.deepEqual(
    [code, details.locations.map((location) => location.code)],
    ['item_kept_elsewhere', ['A-02', 'MAGASIN', 'A-01']],
  );
  await goToLocation(data, { countId, location: bin('A-02') });
  await scanCountItem(data, { countId, productId: 'epi-005' });
  await assert.rejects(scanCountItem(data, { countId, productId: 'epi-006' }), { code: 'item_out_of_scope' });
});

test('an offline sale from before the count that arrives late is not taken off twice', async (t) => {
  const { counter, sell, stock, later, now } = await open(t);
  const soldAt = now();
  later();
  await submit(counter, await countOne(counter, '9'));
  await sell(3, soldAt);
  assert.equal(await stock(productId, A1), '9');
});

test('a count from a device whose clock is an hour fast still comes before a later sale', async (t) => {
  const { counter, sell, stock, later } = await open(t);
  counter.clock.shift(3_600_000);
  await counter.data.sync.once();
  const countId = await countOne(counter, '10');
  later();
  await sell(3);
  later();
  await submit(counter, countId);
  assert.equal(await stock(productId, A1), '7');
});

for (const [first, second, arrival] of [
  ['10', '10', [0, 1]],
  ['11', '8', [0, 1]],
  ['11', '8', [1, 0]],
]) {
  test(`of two counts, ${first} then ${second}, arriving as ${arrival}, the later stands`, async (t) => {
    const { counter, device, stock, later } = await open(t);
    const devices = [counter, await device('counter')];
    const countIds = [await countOne(devices[0], first)];
    later();
    countIds.push(await countOne(devices[1], second));
    for (const index of arrival) await submit(devices[index], countIds[index]);
    assert.equal(await stock(productId, A1), second);
    const [{ mark }] = (await getCountReview(devices[0].data, countIds[0])).lines;
    assert.equal(mark, arrival[0] === 1 ? 'overtaken' : null);
  });
}

for (const [uncounted, left] of [
  ['skip', '12'],
  ['zero', '0'],
]) {
  test(`an item of the bin that nobody counted is asked about, and "${uncounted}" leaves ${left}`, async (t) => {
    const { counter, stock } = await open(t);
    const countId = await countOne(counter, '12');
    await assert.rejects(submitCount(counter.data, { countId }), { code: 'items_uncounted' });
    const { first } = await findUncounted(counter.data, { countId });
    assert.deepEqual(
      first.map(({ sku }) => sku),
      ['EPI-002', 'EPI-003', 'EPI-004'],
    );
    await submitCount(counter.data, { countId, uncounted });
    await counter.data.sync.once();
    assert.equal(await stock('epi-002', A1), left);
  });
}

test('a cycle count keeps to its locations or products', async (t) => {
  const { data } = (await open(t)).counter;
  await assert.rejects(startCount(data, { kind: 'cycle', scanMode: true }), { code: 'count_scope_empty' });
  const byBin = await startBin({ data });
  await assert.rejects(startBin({ data }), { code: 'count_in_progress' });
  await assert.rejects(goToLocation(data, { countId: byBin, location: FLOOR }), {
    code: 'location_out_of_scope',
  });
  await assert.rejects(submitCount(data, { countId: byBin, uncounted: 'skip' }), { code: 'count_empty' });
  await abandonCount(data, { countId: byBin });

  const { id: countId } = await startCount(data, { kind: 'cycle', scanMode: false, productIds: [productId] });
  await assert.rejects(scanCountItem(data, { countId, productId: 'epi-002' }), { code: 'item_out_of_scope' });
  const { first } = await findUncounted(data, { countId });
  assert.deepEqual(
    first.map(({ locationCode }) => locationCode),
    ['A-01', 'MAGASIN'],
  );
});

test('the tills know of a full count until it is abandoned, submitted or two days old', async (t) => {
  const { counter, device, server } = await open(t);
  const till = await device('cashier');
  const warned = async () => {
    await counter.data.sync.once();
    await till.data.sync.once();
    return isFullCountRunning(till.data);
  };
  const start = async () => (await startCount(counter.data, { kind: 'full', scanMode: true })).id;

  const abandoned = await start();
  assert.equal(await warned(), true);
  await abandonCount(counter.data, { countId: abandoned });
  assert.deepEqual([await isFullCountRunning(counter.data), await warned()], [false, false]);
  const countId = await start();
  await scanCountItem(counter.data, { countId, productId });
  assert.equal(await warned(), true);
  await submit(counter, countId);
  assert.equal(await warned(), false);
  await start();
  await warned();
  server.clock.advance(2 * DAY_MS + 1);
  assert.equal(await warned(), false);
});

test('a count of 5,000 lines goes through as one item', async (t) => {
  const { counter, write, stock, later } = await open(t);
  const ids = Array.from({ length: 5000 }, (_, index) => `bulk-${index}`);
  await write(async (w) => {
    await saveProducts(
      w,
      ids.map((id) => ({ id, sku: id, name: id, barcodes: [], price: '1', taxRate: '20', active: true })),
    );
    await moveStock(
      w,
      ids.map((id) => ({ productId: id, locationId: A1.id, qty: 2, kind: 'opening', sourceId: 'test' })),
    );
  });
  later();
  await counter.data.sync.once();
  const countId = await startBin(counter);
  await scanCountItem(counter.data, { countId, productId: ids[0] });
  assert.equal((await getCountSheet(counter.data, countId)).lines.length, 5004);
  await submitCount(counter.data, { countId, uncounted: 'zero' });
  assert.equal((await listQueue(counter.data)).length, 1);
  assert.ok(await counter.data.sync.once());
  assert.deepEqual([await stock(ids[0], A1), await stock(ids[4999], A1)], ['1', '0']);
});

test('a typed figure is logged with what it replaces', async (t) => {
  const { data } = await (await openWarehouse(t)).device('counter');
  const { id: countId } = await startCount(data, {
    kind: 'cycle',
    scanMode: false,
    locationIds: [bin('A-01').id],
  });
  for (const qty of ['10', '10', '12']) await setCountedQty(data, { countId, productId: 'epi-001', qty });
  const logged = await data.db.all(
    "SELECT details ->> 'from' AS was, details ->> 'countedQty' AS now FROM audit_entries WHERE action = 'count.line_changed' ORDER BY rowid",
  );
  assert.deepEqual(logged, [
    { was: null, now: '10' },
    { was: '10', now: '12' },
  ]);
});
