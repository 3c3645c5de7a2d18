import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refundsOfSale } from '../../../app/app/data/cards/refundList.js';
import { settleRefund } from '../../../app/app/data/cards/refunds.js';
import { mergeOtherTills } from '../../../app/app/data/history/merge.js';
import { DAY_MS, settlementSubject } from '../../../rules/index.js';
import { ACCOUNT, openBalanceShop } from '../../../testing/balances.js';
import { approveAsManager, openCardShop, sellByCard } from '../../../testing/cardShop.js';
import { cancelWithPin } from '../../../testing/history.js';
import { bareSale, createTill, toItem } from '../../../testing/sales.js';
import { startServer } from '../../../testing/server.js';
import { sellForCash } from '../../../testing/shop.js';
import { changeProducts } from '../../company/products/products.js';
import { saveStore } from '../../company/stores/stores.js';
import { insertRows } from '../../core/db/bulk.js';
import { writeStore } from '../../core/db/writeStore.js';

const askOf = async (server) => {
  const manager = await server.signIn('manager');
  return async (name, params) => (await manager.get(`/reports/${name}`, params)).data;
};

const open = async (t) => {
  const server = await startServer({ jobs: false });
  t.after(() => server.stop());
  const manager = await server.signIn('manager');
  const send = (sales) => manager.send(sales.map((sale) => toItem('sale', sale)));
  const change = (products) => writeStore(server.services, 'store-1', (w) => changeProducts(w, products));
  return { server, manager, send, change, ask: await askOf(server) };
};

const assertHolds = (actual, expected) =>
  assert.deepEqual(Object.fromEntries(Object.keys(expected).map((key) => [key, actual[key]])), expected);

test('a period holds both of its ends and no other day, also for sales that arrive late', async (t) => {
  const { send, ask } = await open(t);
  const dayAt = (index) => new Date(Date.parse('2025-01-01') + index * DAY_MS).toISOString().slice(0, 10);
  const saleOn = (index) => bareSale({ createdAt: `${dayAt(index)}T10:00:00Z` });
  for (const start of [200, 0, 100]) {
    await send(Array.from({ length: 100 }, (_, place) => saleOn(start + place)));
    await Promise.all([ask('sales'), ask('products')]);
  }
  for (const [first, last] of [
    [0, 299],
    [7, 7],
    [3, 41],
    [62, 288],
  ]) {
    const count = last - first + 1;
    const report = await ask('sales', { from: dayAt(first), to: dayAt(last) });
    assertHolds(report, { sales: count, total: `${2 * count}.00` });
    assert.deepEqual([report.days[0].day, report.days.at(-1).day], [dayAt(first), dayAt(last)]);
  }
  assertHolds(await ask('sales', { from: dayAt(300), to: dayAt(330) }), { total: '0.00', taxes: [] });
  assert.equal((await ask('sales', { from: dayAt(2), to: dayAt(1) })).field, 'to');
});

test('a manager’s stores are added together, unless their currencies differ', async (t) => {
  const { server, send, ask } = await open(t);
  await send([bareSale()]);
  await writeStore(server.services, 'store-2', (write) => saveStore(write, { currency: 'CHF' }));
  await send([bareSale({ storeId: 'store-2', cashierId: 'manager' })]);
  assert.equal((await ask('sales')).field, 'currency');
  assertHolds(await ask('sales', { currency: 'CHF' }), { total: '2.00', storeIds: ['store-2'] });
  assertHolds(await ask('sales', { storeId: 'store-1' }), { total: '2.00', currency: 'EUR' });

  const same = await open(t);
  // The second store's prices are before tax.
  await same.send([bareSale(), bareSale({ storeId: 'store-2', cashierId: 'manager', total: 2.4 })]);
  assertHolds(await same.ask('sales'), { total: '4.40', taxes: [{ rate: '20', net: '3.67', tax: '0.73' }] });
});

test('a gift card sold is takings and a debt, and no turnover', async (t) => {
  const { server, till } = await openBalanceShop(t);
  await till.sellCard('50');
  await (await till.cart()).setCustomer('firm');
  await till.addPens(15);
  await till.payWith(ACCOUNT, '30.00');
  await till.sync();
  const ask = await askOf(server);
  assertHolds(await ask('sales'), {
    total: '80.00',
    taxes: [{ rate: '20', net: '25.00', tax: '5.00' }],
    apart: [{ kind: 'giftCard', amount: '50.00' }],
    tenders: { cash: '50.00', card: '0.00', voucher: '0.00', account: '30.00' },
  });
  assertHolds(await ask('products'), { net: '25.00', productCount: 1 });
  assertHolds(await ask('owed'), {
    accounts: { count: 1, total: '30.00' },
    giftCards: { count: 1, total: '50.00' },
  });
});

test('a sale that two tills cancel comes back once, while its cash left twice', async (t) => {
  const { server, device, addDevice } = await openCardShop(t);
  const sales = [await sellForCash(device.data), await sellByCard(device.data)];
  await device.data.sync.once();
  const tills = [device, await addDevice()];
  await mergeOtherTills(tills[1].data, {});
  for (const { data, network } of tills) {
    network.offline = true;
    for (const { id } of sales) await cancelWithPin(data, id);
  }
  for (const { data, network } of tills) {
    network.offline = false;
    await data.sync.once();
  }
  assertHolds(await (await askOf(server))('sales'), {
    total: '0.00',
    taxes: [{ rate: '20', net: '0.00', tax: '0.00' }],
    tenders: { cash: '-2.00', card: '0.00', voucher: '0.00' },
    tillTotal: '-32.00',
    refundedTwice: '32.00',
    cardCorrections: '30.00',
    moved: '-2.00',
  });
});

test('a card refund that is waived leaves the money with the store', async (t) => {
  const { server, device } = await openCardShop(t);
  const { data } = device;
  const sale = await sellByCard(data);
  await cancelWithPin(data, sale.id);
  await data.sync.once();
  const [{ id: requestId }] = await refundsOfSale(data, sale.id);
  const approval = await approveAsManager(data, settlementSubject({ requestId, status: 'waived' }));
  await settleRefund(data, { requestId, status: 'waived', note: 'Nothing due', approval });
  await data.sync.once();
  const report = await (await askOf(server))('sales');
  assertHolds(report, { total: '0.00', cardCorrections: '30.00', moved: '30.00' });
  assert.equal(report.tenders.card, '30.00');
  assert.deepEqual(report.cashiers[0].cancellations, { count: 1, total: '-30.00' });
});

test('a cashier answers for their own discounts, and not for promotions', async (t) => {
  const { send, ask } = await open(t);
  const sell = createTill();
  const pens = { productId: 'mai-101', qty: '10', lineDiscount: '3.00' };
  const adjustments = [
    { kind: 'promotion', id: 'a-promotion', name: 'Pens', amount: '2.00' },
    { kind: 'manual', amount: '1.00' },
  ];
  await send([sell({ lines: [{ ...pens, adjustments }], cartDiscount: '0.50' }), sell()]);
  assertHolds((await ask('sales')).cashiers[0], {
    cashierId: 'cashier',
    sales: { count: 2, total: '18.50' },
    discounts: { count: 1, total: '1.50' },
  });
});

test('a sale that the first release stored with another system’s own adjustments is still reported', async (t) => {
  const { server, send, ask } = await open(t);
  await send([createTill()({ lines: [{ productId: 'mai-101', lineDiscount: '0.50' }] })]);
  const row = await server.db.selectFrom('ledger').selectAll().executeTakeFirst();
  const line = await server.db.selectFrom('ledger_lines').selectAll().executeTakeFirst();
  const record = row.record.replace('"lineDiscount"', '"adjustments":[{"amount":"half"}],"lineDiscount"');
  await insertRows(server.db, 'ledger', [{ ...row, id: 'old', seq: row.seq + 100, record, completed: null }]);
  await insertRows(server.db, 'ledger_lines', [{ ...line, entry_id: 'old' }]);
  assert.deepEqual((await ask('sales')).cashiers[0].discounts, { count: 2, total: '1.00' });
});

test('the margin covers the products that have a cost, and low stock is listed by supplier', async (t) => {
  const { send, ask, change } = await open(t);
  const product = (id, fields) => ({ id, sku: id, name: id, price: '12.00', taxRate: '20', ...fields });
  await change([
    product('tea', { category: 'Drinks', cost: '6.505', minStock: '4', supplier: 'Zed' }),
    product('mate', { category: 'Drinks', minStock: '0' }),
    product('cup', { minStock: '1', supplier: 'Acme' }),
    product('old', { minStock: '9', active: false }),
  ]);
  const line = (productId, qty) => ({ productId, qty, unitPrice: '12.00' });
  await send([createTill()({ lines: [line('mate', '1'), line('tea', '2')] })]);

  const { categories, products, productCount } = await ask('products', { limit: 1 });
  assert.deepEqual(categories, [
    { category: 'Drinks', net: '30.00', tax: '6.00', costedNet: '20.00', margin: '6.99' },
  ]);
  assert.deepEqual([productCount, products.map(({ name, qty }) => [name, qty])], [2, [['tea', '2']]]);
  const short = (await ask('reorder', { storeId: 'store-1' })).products;
  assert.deepEqual(
    short.filter(({ sku, name }) => sku === name).map(({ name, missing, value }) => [name, missing, value]),
    [
      ['cup', '1', null],
      ['tea', '6', '39.03'],
      ['mate', '1', null],
    ],
  );
});
