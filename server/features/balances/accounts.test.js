import assert from 'node:assert/strict';
import { test } from 'node:test';
import { closeTill } from '../../../app/app/data/cashUp/operations.js';
import { readOpenTill } from '../../../app/app/data/cashUp/reports.js';
import { summarize } from '../../../app/app/data/history/summary.js';
import { receiptDocument } from '../../../rules/index.js';
import { ACCOUNT, openBalanceShop } from '../../../testing/balances.js';
import { createClock } from '../../../testing/server.js';
import { readOwed } from './owed.js';

const openAccount = async (t) => {
  const shop = await openBalanceShop(t, { clock: createClock('2027-01-06T10:00:00Z') });
  const choose = async (till, id = 'firm') => (await till.cart()).setCustomer(id);
  return {
    ...shop,
    choose,
    balance: async () => (await shop.balanceOf('firm')).amount,
    buy: async (amount, till = shop.till) => {
      await choose(till);
      await till.addPens(amount / 2);
      return (await till.payWith(ACCOUNT, amount.toFixed(2))).sale;
    },
    settle: async (amount, given = amount) => {
      await choose(shop.till);
      const cart = await shop.till.cart();
      await cart.addSettlement(amount, 'Account payment');
      return (await cart.payCash(given)).sale;
    },
  };
};

const paidBack = ({ refunds }) => refunds.map(({ method, amount }) => [method, amount]);

test('a return of goods on account lowers the debt, and hands out no cash', async (t) => {
  const { till, buy, balance, flags } = await openAccount(t);
  const sale = await buy(100);
  assert.deepEqual(paidBack(await till.takeBack(sale.id, 20, { toStoreCredit: true })), [
    ['account', '40.00'],
  ]);
  await till.sync();
  assert.deepEqual([await balance(), await flags()], ['-60.00', []]);
});

test('what was paid meanwhile leaves the account in credit after a return', async (t) => {
  const { till, buy, settle, balance, server } = await openAccount(t);
  const sale = await buy(100);
  await settle('70.00');
  await till.takeBack(sale.id, 20);
  assert.equal((await till.balance('account', 'firm')).amount, '10.00');
  await till.sync();
  assert.equal(await balance(), '10.00');
  const { accounts, accountsInCredit } = await readOwed(server.db, 'EUR');
  assert.deepEqual([accounts.total, accountsInCredit.total], ['0.00', '10.00']);
});

for (const offline of [false, true]) {
  test(`${offline ? 'offline' : 'online'}, an account pays up to its limit, and past it with a PIN`, async (t) => {
    const { till, buy, choose, balance, flags, server } = await openAccount(t);
    await till.setOffline(offline);
    await buy(450);
    await choose(till);
    await till.addPens(40);
    assert.equal((await till.balance('account', 'firm')).available, '50.00');
    const { code, details } = await till.payWith(ACCOUNT, '80.00').catch((error) => error);
    assert.equal(code, 'balance_needs_pin');

    const { payment } = await till.payWith(ACCOUNT, '50.00');
    assert.equal((await till.now()).settlement.remaining, '30.00');
    await assert.rejects(choose(till, null), { code: 'customer_fixed' });
    await (await till.cart()).removePayment(payment.id);
    await till.payWith(ACCOUNT, '80.00', await till.approve(details.subject));
    await till.setOffline(false);
    assert.deepEqual([await balance(), await flags()], ['-530.00', []]);
    assert.deepEqual((await readOwed(server.db, 'EUR')).debtors, [
      { customerId: 'firm', name: 'Atelier Témoin', debt: '530.00', creditLimit: '500' },
    ]);
  });
}

test('a limit of 0 gives no credit, and a consumer has no account', async (t) => {
  const { till, choose } = await openAccount(t);
  await till.addPens(1);
  await assert.rejects(till.payWith(ACCOUNT, '2.00'), { code: 'tender_unfit' });
  await choose(till, 'cantine');
  await assert.rejects(till.payWith(ACCOUNT, '2.00'), { code: 'balance_needs_pin' });
});

test('offline tills that pass the limit together both keep their sales, and the manager is told', async (t) => {
  const { till, addTill, buy, balance, flags } = await openAccount(t);
  const tills = [till, await addTill()];
  for (const each of tills) {
    await each.setOffline(true);
    await buy(300, each);
  }
  for (const each of tills) await each.setOffline(false);
  assert.deepEqual([await balance(), await flags()], ['-600.00', ['account_over_limit']]);
});

test('a settlement is sealed, fills the drawer, and is neither takings nor a refund', async (t) => {
  const { till, addTill, buy, settle, flags, server, manager } = await openAccount(t);
  await till.setOffline(true);
  await buy(100);
  const record = await settle('70.00', '100.00');
  assert.deepEqual([record.change, record.seal.seq, record.lines], ['30.00', 2, []]);
  const { data } = till.device;
  const slip = receiptDocument({ kind: 'settlement', record, store: data.store(), language: 'fr' });
  assert.match(JSON.stringify(slip), /Client : Atelier Témoin.*Règlement client.*70,00.*Rendu.*30,00/);

  const report = await readOpenTill(data);
  assert.deepEqual(
    [report.total, report.expectedCash, report.tenders.account, report.kinds.settlement],
    ['100.00', '70.00', '30.00', { count: 1, total: '70.00' }],
  );
  await closeTill(data, { tillSessionId: report.id, counted: '70.00' });
  await till.setOffline(false);
  assert.deepEqual(await flags(), []);
  const { saleCount, refundCount, takings, refunded } = await summarize(data, {});
  assert.deepEqual([saleCount, refundCount, takings, refunded], [1, 0, '100.00', '0.00']);
  const [day] = (await manager.get('/stores/store-1/totals')).data.totals;
  assert.deepEqual([day.sales, day.total, day.perpetualTotal, day.cash], [1, '100.00', '100.00', '70.00']);
  assert.equal((await (await addTill()).balance('account', 'firm')).amount, '-30.00');
  for (const { verify } of server.services.registry.features)
    assert.deepEqual((await verify?.(server.services)) ?? [], []);
});

test('a settlement takes no goods, and no tender that is itself a promise', async (t) => {
  const { till, choose } = await openAccount(t);
  await choose(till);
  await (await till.cart()).addSettlement('10', 'Account payment');
  await assert.rejects(till.addPens(1), { code: 'settlement_not_alone' });
  await assert.rejects(till.payWith(ACCOUNT, '10.00'), { code: 'tender_unfit' });
});

test('a sale on account is invoiced once by itself, with what is due and when', async (t) => {
  const { till, choose, settle, manager, firm, server } = await openAccount(t);
  await choose(till);
  await till.addPens(40);
  await till.payWith(ACCOUNT, '50.00');
  const sale = await till.payCash();
  await settle('50.00');
  await till.sync();
  const { documents } = (await manager.post(`/stores/store-1/sales/${sale.id}/invoice`, { buyer: firm }))
    .data;
  assert.deepEqual(
    documents.map(({ total, onAccount }) => [total, onAccount]),
    [['80.00', { amount: '50.00', dueDate: '2027-02-05' }]],
  );
  assert.equal((await server.db.selectFrom('invoices').select('number').execute()).length, 1);
  const { base64 } = (await manager.get(`/stores/store-1/invoices/${documents[0].number}/ubl`)).data;
  const ubl = Buffer.from(base64, 'base64').toString();
  for (const part of [
    /DueDate>2027-02-05/,
    /PrepaidAmount[^>]*>30.00/,
    /PayableAmount[^>]*>50.00/,
    /ProfileID>B1/,
  ])
    assert.match(ubl, part);
});

test('a customer with no SIREN still buys on account, and the manager is asked for the invoice', async (t) => {
  const { till, buy, put, firm, manager, flags } = await openAccount(t);
  const { version } = (await manager.get('/stores/store-1/customers/firm')).data;
  await put('customers/firm', { ...firm, siren: null, version });
  await buy(10);
  await till.sync();
  assert.deepEqual(await flags(), ['account_not_invoiced']);
});

test('a manager’s adjustment counts once, reaches the tills, and needs a reason', async (t) => {
  const { till, manager, balance, server } = await openAccount(t);
  const adjust = (body) =>
    manager.post('/stores/store-1/balances/firm/adjustments', { id: 'bounced', ...body });
  assert.equal((await adjust({ amount: '-70.00', reason: ' ' })).data.field, 'reason');
  for (let tries = 0; tries < 2; tries += 1) await adjust({ amount: '-70.00', reason: 'Cheque bounced' });
  assert.equal((await adjust({ amount: '-7.00', reason: 'Cheque bounced' })).data.code, 'id_reused');
  await till.sync();
  assert.deepEqual(
    [await balance(), (await till.balance('account', 'firm')).available],
    ['-70.00', '430.00'],
  );
  const logged = server.db
    .selectFrom('audit_entries')
    .select('user_id')
    .where('action', '=', 'customer.adjusted');
  assert.deepEqual(await logged.execute(), [{ user_id: 'manager' }]);
});
