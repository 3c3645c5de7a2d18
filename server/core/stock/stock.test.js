import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { levelOf, openApi } from '../../../testing/api.js';
import { bareSale, nextId, toItem } from '../../../testing/sales.js';
import { writeStore } from '../db/writeStore.js';
import { bookCount } from './bookCount.js';
import stock from './index.js';
import { moveStock } from './moveStock.js';

const START = Date.parse('2026-07-14T08:00:00Z');
const minute = (number) => new Date(START + number * 60_000).toISOString();

/** A product of its own on the sales floor, with twelve in stock. */
const openShelf = async (server) => {
  const place = { productId: nextId('product'), locationId: 'store-1-magasin', sourceId: 'test' };
  const change = (work) => writeStore(server.services, 'store-1', work);
  const shelf = {
    productId: place.productId,
    move: (qty, at) => change((write) => moveStock(write, [{ ...place, qty, kind: 'sale', at: minute(at) }])),
    count: async (countedQty, at) =>
      (await change((write) => bookCount(write, [{ ...place, countedQty, at: minute(at) }])))[0],
    level: () => levelOf(server, place.productId),
  };
  await shelf.move(12, 0);
  return shelf;
};

test('a count books its difference from the stock of its own moment', async (t) => {
  const { server } = await openApi(t);
  const soldAfter = await openShelf(server);
  await soldAfter.move(-3, 2);
  const { expectedQty, variance } = await soldAfter.count(10, 1);
  assert.deepEqual([expectedQty, variance, await soldAfter.level()], ['12', '-2', 7]);

  const soldBefore = await openShelf(server);
  await soldBefore.move(-3, 1);
  assert.deepEqual([(await soldBefore.count(9, 2)).variance, await soldBefore.level()], ['0', 9]);
});

test('of two counts the later one stands, whichever arrives first', async (t) => {
  const shelf = await openShelf((await openApi(t)).server);
  await shelf.count(10, 2);
  const { superseded, bookedQty } = await shelf.count(11, 1);
  assert.deepEqual([superseded, bookedQty, await shelf.level()], [true, '0', 10]);
});

test('in any order of arrival, stock is the latest count plus what moved after it', async (t) => {
  const { server } = await openApi(t);
  const event = fc.record({
    at: fc.integer({ min: 1, max: 40 }),
    isCount: fc.boolean(),
    qty: fc.integer({ min: -9, max: 9 }),
  });
  const property = fc.asyncProperty(fc.uniqueArray(event, { selector: ({ at }) => at }), async (events) => {
    const shelf = await openShelf(server);
    for (const { at, isCount, qty } of events)
      await (isCount ? shelf.count(Math.abs(qty), at) : shelf.move(qty, at));
    const inTime = [...events].sort((a, b) => a.at - b.at);
    assert.equal(
      await shelf.level(),
      inTime.reduce((level, { isCount, qty }) => (isCount ? Math.abs(qty) : level + qty), 12),
    );
  });
  await fc.assert(property, { seed: 2, numRuns: 60 });
  assert.deepEqual(await stock.verify(server.services), []);
});

test("a late sale is placed before or after a count by the device's corrected clock", async (t) => {
  const { server, cashier } = await openApi(t);
  const shelf = await openShelf(server);
  await shelf.count(9, 30);
  const lines = [{ productId: shelf.productId, qty: 3, unitPrice: 2 }];
  const sellAt45 = (clockErrorMs) =>
    cashier.send(toItem('sale', bareSale({ lines, createdAt: minute(45) }), { clockErrorMs }));
  await sellAt45(20 * 60_000);
  assert.equal(await shelf.level(), 9);
  await sellAt45(0);
  assert.equal(await shelf.level(), 6);
});

test('verify names a level that is not the sum of its movements', async (t) => {
  const { server } = await openApi(t);
  const { productId } = await openShelf(server);
  await server.db
    .updateTable('stock_levels')
    .set({ quantity_milli: 11_500 })
    .where('product_id', '=', productId)
    .execute();
  assert.deepEqual(await stock.verify(server.services), [
    `Store store-1: stock of ${productId} at store-1-magasin is 11.5, but its movements add up to 12`,
  ]);
});
