// Where two of the till's features meet in one cart.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveStore } from '../../../../server/company/stores/stores.js';
import { writeStore } from '../../../../server/core/db/writeStore.js';
import { ACCOUNT, openBalanceShop } from '../../../../testing/balances.js';
import { toItem } from '../../../../testing/sales.js';
import { getProducts } from '../catalog/index.js';
import { quoteReturn } from '../refunds/cancelOrReturn.js';

const startExchange = async (till, { id: saleId }, qty) => {
  const quote = await quoteReturn(till.device.data, { saleId, lines: [{ saleLine: 0, qty, restock: true }] });
  const approval = await till.approve(quote.subject);
  await (await till.cart()).startExchange({ quote, reason: 'Wrong colour', approval });
};

const sellPensTo = async (till, customerId, qty) => {
  await (await till.cart()).setCustomer(customerId);
  await till.addPens(qty);
};

test('after an exchange of goods on account, the debt is what the invoices ask for', async (t) => {
  const { till, server, balanceOf, flags } = await openBalanceShop(t);
  await sellPensTo(till, 'firm', 20);
  const { sale } = await till.payWith(ACCOUNT, '40.00');
  await startExchange(till, sale, '20');
  await till.addPens(12);
  const { sale: second } = await till.payWith(ACCOUNT, '24.00');
  await till.sync();

  const rows = await server.db.selectFrom('invoices').select('document').orderBy('seq').execute();
  assert.deepEqual(
    rows.map(({ document }) => JSON.parse(document)).map(({ kind, total }) => `${kind} ${total}`),
    ['invoice 40.00', 'credit_note 40.00', 'invoice 24.00'],
  );
  assert.equal((await balanceOf('firm')).amount, '-24.00');
  await till.takeBack(second.id, 12);
  await till.sync();
  assert.deepEqual([(await balanceOf('firm')).amount, await flags()], ['0.00', []]);
});

test('a trade customer exchanges at their own price, which the next customer does not get', async (t) => {
  const { till } = await openBalanceShop(t);
  await sellPensTo(till, 'bistrot', 2);
  const sale = await till.payCash();
  await startExchange(till, sale, '1');
  await till.addPens(1);
  assert.deepEqual(
    [(await till.now()).priced.total, (await till.now()).settlement.remaining],
    ['1.70', '0.00'],
  );
  await (await till.cart()).complete();

  await startExchange(till, sale, '1');
  await (await till.cart()).dropExchange();
  await till.addPens(1);
  assert.equal((await till.now()).priced.total, '2.00');
});

test('an exchange stops when another till refunded its goods while the cart waited', async (t) => {
  const { till, addTill } = await openBalanceShop(t);
  await till.addPens(5);
  const sale = await till.payCash();
  await till.sync();
  await startExchange(till, sale, '5');
  await till.addPens(1);

  const other = await addTill();
  await other.takeBack(sale.id, 5);
  await other.sync();
  await assert.rejects((await till.cart()).complete(), { code: 'exchange_changed' });
});

test('what a gift card first paid comes back as store credit, through one exchange after another', async (t) => {
  const { till, balanceOf, flags } = await openBalanceShop(t);
  const card = await till.sellCard('50.00');
  await till.addPens(10);
  let { sale } = await till.payWith(card, '20.00');
  for (const qty of [10, 6]) {
    await startExchange(till, sale, '10');
    await till.addPens(qty);
    ({ sale } = await (await till.cart()).complete());
  }
  const leftOver = await till.handOver();
  await till.takeBack(sale.id, 6);
  const credit = await till.handOver();
  await till.sync();
  const amounts = await Promise.all([card, leftOver, credit].map(({ balanceId }) => balanceOf(balanceId)));
  assert.deepEqual(
    amounts.map(({ amount }) => amount),
    ['30.00', '8.00', '12.00'],
  );
  assert.deepEqual(await flags(), []);
});

test('a sale that is paid by an exchange with no return of its own is stored and flagged', async (t) => {
  const { till, server, flags } = await openBalanceShop(t);
  await till.addPens(5);
  await startExchange(till, await till.payCash(), '5');
  await till.addPens(5);
  const { sale } = await (await till.cart()).complete();
  await till.sync();
  assert.deepEqual(await flags(), []);

  const { lines, total, cashierId, storeId, createdAt } = sale;
  const cashier = await server.signIn('cashier');
  for (const [id, exchange] of [['none'], ['borrowed', sale.exchange]]) {
    const payments = [{ id, saleId: id, method: 'exchange', amount: total, status: 'approved' }];
    const copy = { id, storeId, cashierId, createdAt, status: 'paid', lines, total, payments, exchange };
    await cashier.send(toItem('sale', copy));
  }
  assert.equal((await flags()).filter((code) => code === 'exchange_without_return').length, 2);
});

test('a return without a receipt gives a taxed deposit its tax, where tax is added on top', async (t) => {
  const { till, server } = await openBalanceShop(t);
  const settings = { taxMode: 'exclusive', depositTaxRate: '20' };
  await writeStore(server.services, 'store-1', (write) => saveStore(write, settings));
  await till.sync();
  const cart = await till.cart();
  const [product] = (await getProducts(till.device.data, ['con-001'])).values();
  await cart.add({ product, qty: '10', isAgeChecked: true });
  assert.deepEqual(
    cart.quoteLooseReturn().figures.lines.map(({ lineTotal, tax }) => [lineTotal, tax]),
    [
      ['30.00', '5.00'],
      ['2.40', '0.40'],
    ],
  );
});

test('an exchange that a gift card partly paid outlives a change of cashier and of store', async (t) => {
  const { till, balanceOf, flags } = await openBalanceShop(t);
  const { session } = till.device.data;
  const card = await till.sellCard('50.00');
  await till.addPens(5);
  await startExchange(till, await till.payCash(), '5');
  await till.addPens(20);
  await till.payWith(card, '25.00');

  await session.stepAside();
  await till.device.signIn('manager');
  await session.chooseStore('store-2');
  await till.sync();
  await till.addPens(1);
  const { sale: elsewhere } = await till.payWith(card, (await till.now()).settlement.remaining);
  await session.chooseStore('store-1');
  await till.sync();
  const sale = await till.payCash();
  await till.sync();

  assert.deepEqual(
    [sale.cashierId, ...sale.payments.map(({ method, amount }) => `${method} ${amount}`)],
    ['manager', 'exchange 10.00', 'giftCard 25.00', 'cash 5.00'],
  );
  const { amount, reserved } = await balanceOf(card.balanceId);
  assert.deepEqual([amount, reserved, await flags()], [(25 - elsewhere.total).toFixed(2), '0.00', []]);
});
