import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../../../rules/index.js';
import { saveProducts } from '../../../../server/company/products/products.js';
import { writeStore } from '../../../../server/core/db/writeStore.js';
import { startTill } from '../../../../testing/till.js';

const PEN = 'mai-101';

const change = async (till, changes) => {
  const product = { ...(await till.product(PEN)), ...changes };
  await writeStore(till.server.services, 'store-1', (write) => saveProducts(write, [product]));
  await till.device.data.sync.once();
};
const startAt = async (t, price) => {
  const till = await startTill(t);
  await change(till, { price });
  return till;
};
const park = async (till) => {
  const { id } = till.now().cart;
  await till.cart.park();
  return id;
};
const linesOf = (till) =>
  till.now().cart.lines.map(({ qty, unitPrice, formerPrice }) => [qty, unitPrice, formerPrice]);

test('a price that falls applies to the units already in the cart, and the line says what it was', async (t) => {
  const till = await startAt(t, '7.50');
  await till.add(PEN);
  await change(till, { price: '5.00' });
  await till.add(PEN);
  assert.deepEqual(linesOf(till), [['2', '5.00', '7.50']]);

  const { sale } = await till.cart.payCash('10');
  assert.deepEqual([sale.total, 'formerPrice' in sale.lines[0]], ['10.00', false]);
  assert.deepEqual(await till.synced('flags'), []);
});

test('it applies without another scan, but not once the customer has begun to pay', async (t) => {
  const till = await startAt(t, '7.50');
  await till.add(PEN);
  await change(till, { price: '5.00' });
  await till.cart.payCash('4.50');
  await change(till, { price: '4.00' });
  assert.equal((await till.cart.payCash('0.50')).sale.total, '5.00');
});

test('a price that rises waits until the cart is resumed on a later day', async (t) => {
  const till = await startAt(t, '5.00');
  await till.add(PEN);
  await change(till, { price: '7.50' });
  await till.add(PEN);
  await till.cart.resume(await park(till));
  assert.deepEqual(linesOf(till), [['2', '5.00', undefined]]);

  const parked = await park(till);
  const { clock } = till.device.data;
  const tomorrow = clock.now() + DAY_MS;
  t.mock.method(clock, 'now', () => tomorrow);
  await till.cart.resume(parked);
  assert.deepEqual(linesOf(till), [['2', '7.50', '5.00']]);
});

test('an item that was retired while its cart was parked is marked on resuming', async (t) => {
  const till = await startTill(t);
  await till.add(PEN);
  const parked = await park(till);
  await change(till, { active: false });
  await till.cart.resume(parked);
  assert.equal(till.now().cart.lines[0].isRetired, true);
});

test('a label’s price and a typed one never move, and a price that is taken away gives nothing away', async (t) => {
  const till = await startAt(t, '7.50');
  await till.add(PEN, { unitPrice: '9.00' });
  await till.add(PEN, { unitPrice: '8.00', stockQty: '1' });
  await till.add(PEN);
  await change(till, { price: '5.00' });
  await change(till, { price: '0' });
  assert.equal((await till.cart.payCash('22')).sale.total, '22.00');
});

test('with no price in the catalog, a typed one is not doubted, and a label moves no stock and is flagged', async (t) => {
  const till = await startTill(t);
  await change(till, { price: '0', unit: 'kg' });
  await till.add(PEN, { qty: '0.5', unitPrice: '12.00' });
  await till.add(PEN, { unitPrice: '5.98', stockQty: '0' });
  assert.equal((await till.cart.payCash('11.98')).sale.total, '11.98');
  assert.deepEqual(
    (await till.synced('flags')).map(({ code }) => code),
    ['weight_unknown'],
  );
  const moved = (await till.synced('stock_movements')).filter(({ kind }) => kind === 'sale');
  assert.equal(
    moved.reduce((milli, row) => milli + row.qty_milli, 0),
    -500,
  );
});
