import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cardsToHandOver } from '../../../app/app/data/ledger/balances.js';
import { DAY_MS, makeCardCode, readCardCode, Refusal } from '../../../rules/index.js';
import { openBalanceShop } from '../../../testing/balances.js';
import { bareSale, toItem } from '../../../testing/sales.js';
import { readOwed } from './owed.js';

const withCard = async (t, amount = '50.00') => {
  const shop = await openBalanceShop(t);
  const card = await shop.till.sellCard(amount);
  await shop.till.sync();
  return { ...shop, card, left: async () => (await shop.balanceOf(card.balanceId)).amount };
};

const discount = async (till, value) =>
  (await till.cart()).setDiscount({ discount: { kind: 'percent', value } });
const refusalOf = (promise) =>
  promise.then(
    () => assert.fail('It was taken'),
    (error) => error,
  );
const paidBack = ({ refunds }) => refunds.map(({ method, amount }) => [method, amount]);

test('a gift card that is sold takes no discount, and is no turnover', async (t) => {
  const { till, flags, server } = await openBalanceShop(t);
  await till.addPens(15);
  await (await till.cart()).addGiftCard('50', 'Gift card');
  await discount(till, '10');
  const sale = await till.payCash();
  assert.equal(sale.total, '77.00');
  assert.deepEqual(sale.taxes, [{ rate: '20', net: '22.50', tax: '4.50' }]);
  await till.sync();
  assert.deepEqual(await flags(), []);
  assert.deepEqual((await readOwed(server.db, 'EUR')).giftCards, { count: 1, total: '50.00' });
});

test('spending a card is a tender, which leaves the tax as it is', async (t) => {
  const { till, card } = await withCard(t);
  await till.addPens(50);
  await discount(till, '10');
  await till.payWith(card, '50.00');
  assert.equal((await till.now()).settlement.remaining, '40.00');
  assert.equal((await till.payCash()).taxes[0].tax, '15.00');
});

test('a code is kept until it is handed over, even through a restart, and then by nobody', async (t) => {
  const { till, server } = await openBalanceShop(t);
  await (await till.cart()).addGiftCard('20', 'Gift card');
  await till.payCash();
  assert.equal((await cardsToHandOver(await till.device.restart()))[0].amount, '20.00');
  const { code } = await till.handOver();
  await till.sync();
  const { db } = till.device.data;
  for (const { name } of await db.all("SELECT name FROM sqlite_master WHERE type = 'table'"))
    assert.ok(!JSON.stringify(await db.all(`SELECT * FROM ${name}`)).includes(code), name);
  for (const table of ['ledger', 'balances', 'audit_entries'])
    assert.ok(!JSON.stringify(await server.db.selectFrom(table).selectAll().execute()).includes(code), table);
});

test('two offline tills that overspend a card both keep their sales, and the card is blocked and flagged', async (t) => {
  const { till, addTill, card, left, flags } = await withCard(t);
  const other = await addTill({ username: 'manager', storeId: 'store-2' });
  for (const [each, amount] of [
    [till, '40.00'],
    [other, '30.00'],
  ]) {
    await each.setOffline(true);
    await each.addPens(20);
    const { sale } = await each.payWith(card, amount);
    if (!sale) await each.payCash();
  }
  assert.equal((await till.balance('giftCard', card.balanceId)).offline, '10.00');

  for (const each of [till, other, till]) await each.setOffline(false);
  assert.equal(await left(), '-20.00');
  assert.deepEqual(await flags(), ['gift_card_overspent']);
  await till.addPens(1);
  await assert.rejects(till.payWith(card, '1.00'), { code: 'gift_card_blocked' });
  await till.setOffline(true);
  await assert.rejects(till.payWith(card, '1.00'), { code: 'gift_card_blocked' });
});

test('an amount stays reserved through a restart, and is debited once when the sale ends', async (t) => {
  const { till, addTill, card, balanceOf } = await withCard(t);
  await till.addPens(15);
  await till.payWith(card, '20.00');
  await till.device.restart();
  await till.cart();
  await till.sync();

  const other = await addTill();
  assert.equal((await other.balance('giftCard', card.balanceId)).available, '30.00');
  await other.addPens(20);
  const { code, details } = await refusalOf(other.payWith(card, '40.00'));
  assert.deepEqual([code, details.available], ['balance_exceeded', '30.00']);

  assert.equal((await till.payCash()).payments[0].left, '30.00');
  await till.sync();
  const { amount, reserved } = await balanceOf(card.balanceId);
  assert.deepEqual([amount, reserved], ['30.00', '0.00']);
});

test('an abandoned cart gives its amount back, even from offline', async (t) => {
  const { till, card, balanceOf } = await withCard(t);
  await till.addPens(15);
  await till.payWith(card, '20.00');
  await till.setOffline(true);
  await (await till.cart()).abandon();
  await till.addPens(25);
  assert.equal((await till.balance('giftCard', card.balanceId)).available, '50.00');
  await till.setOffline(false);
  const { amount, reserved } = await balanceOf(card.balanceId);
  assert.deepEqual([amount, reserved], ['50.00', '0.00']);
});

test('a tender that is given back can be taken again at once', async (t) => {
  const { till, card } = await withCard(t);
  await till.addPens(25);
  const { payment } = await till.payWith(card, '20.00');
  await (await till.cart()).removePayment(payment.id);
  assert.equal((await till.payWith(card, '50.00')).sale.total, '50.00');
});

test('a reservation whose answer is lost is used by its payment, or else released', async (t) => {
  const { till, card, balanceOf, flags } = await withCard(t, '100.00');
  till.device.network.intercept = async (request, send) => {
    const answer = await send(request);
    if (request.url.endsWith('/holds')) throw new Refusal('timeout');
    return answer;
  };
  await till.addPens(40);
  await assert.rejects(till.payWith(card, '80.00'), { code: 'balance_needs_pin' });
  await till.sync();
  await till.payWith(card, '30.00');
  await till.payCash();
  await till.sync();
  const { amount, reserved } = await balanceOf(card.balanceId);
  assert.deepEqual([amount, reserved, await flags()], ['70.00', '0.00', []]);
});

test('a request that arrives after its release reserves nothing, and a forgotten hold lapses', async (t) => {
  const { server, card, balanceOf } = await withCard(t);
  const client = await server.signIn('cashier');
  const ask = (id) =>
    client.post('/stores/store-1/holds', {
      id,
      saleId: 'cart',
      method: 'giftCard',
      balanceId: card.balanceId,
      amount: '20',
    });
  await client.send(
    toItem('hold_release', { paymentIds: ['late'] }, { storeId: 'store-1', entityId: 'late' }),
  );
  assert.equal((await ask('late')).data.code, 'id_reused');
  await ask('twice');
  await ask('twice');
  assert.equal((await balanceOf(card.balanceId)).reserved, '20.00');
  server.clock.advance(DAY_MS + 1000);
  await server.services.jobs.run('hold-expiry');
  assert.equal((await balanceOf(card.balanceId)).reserved, '0.00');
});

test('offline, the store’s limit covers all that a till takes of one card, and a manager can pass it', async (t) => {
  const { till, card, left, flags } = await withCard(t, '200.00');
  await till.setOffline(true);
  await till.addPens(20);
  await till.payWith(card, '40.00');
  await till.addPens(40);
  const { code, details } = await refusalOf(till.payWith(card, '10.01'));
  assert.deepEqual([code, details.why], ['balance_needs_pin', 'offline']);
  const approval = await till.approve({ ...details.subject, amount: '80.00' });
  await assert.rejects(till.payWith(card, '79.00', approval), { code: 'balance_needs_pin' });
  await till.payWith(card, '80.00', approval);
  await till.setOffline(false);
  assert.deepEqual([await left(), await flags()], ['80.00', []]);
});

test('a made-up card is refused online, and offline needs a manager and is flagged', async (t) => {
  const { till, flags } = await openBalanceShop(t);
  const card = readCardCode(makeCardCode('giftCard', 'made up'));
  await till.addPens(1);
  await assert.rejects(till.payWith(card, '2.00'), { code: 'gift_card_unknown' });
  await till.setOffline(true);
  const { details } = await refusalOf(till.payWith(card, '2.00'));
  await till.payWith(card, '2.00', await till.approve(details.subject));
  await till.setOffline(false);
  assert.deepEqual([details.why, await flags()], ['unknown', ['gift_card_unknown']]);
});

test('one payment id debits once, whichever sale brings it', async (t) => {
  const { server, card, left, flags } = await withCard(t);
  const client = await server.signIn('cashier');
  const payments = [
    { id: 'once', method: 'giftCard', balanceId: card.balanceId, amount: '2.00', status: 'approved' },
  ];
  await client.send(toItem('sale', bareSale({ payments })), toItem('sale', bareSale({ payments })));
  assert.equal(await left(), '48.00');
  assert.ok((await flags()).includes('payment_reused'));
});

test('a return goes back to the card before any cash', async (t) => {
  const { till, card, left, flags } = await withCard(t);
  await till.addPens(25);
  await till.payWith(card, '30.00');
  const back = await till.takeBack((await till.payCash()).id, 20);
  assert.deepEqual(paidBack(back), [
    ['giftCard', '30.00'],
    ['cash', '10.00'],
  ]);
  await till.sync();
  assert.deepEqual([await left(), await flags()], ['50.00', []]);
});

test('only an untouched card is refunded, and only online', async (t) => {
  const { till, card, left, flags } = await withCard(t);
  const used = await till.sellCard('10.00');
  await till.addPens(1);
  await till.payWith(used, '2.00');
  await assert.rejects(till.takeBack(used.saleId, 1), { code: 'gift_card_used' });

  await till.setOffline(true);
  await assert.rejects(till.takeBack(card.saleId, 1), { code: 'gift_card_refund_offline' });
  await till.setOffline(false);
  assert.deepEqual(paidBack(await till.takeBack(card.saleId, 1)), [['cash', '50.00']]);
  await till.sync();
  assert.deepEqual([await left(), await flags()], ['0.00', []]);
});

test('a return may go to store credit, which then pays, and is not paid out again in cash', async (t) => {
  const { till, balanceOf, flags } = await openBalanceShop(t);
  await till.setOffline(true);
  await till.addPens(10);
  const sale = await till.payCash();
  assert.deepEqual(paidBack(await till.takeBack(sale.id, 6, { toStoreCredit: true })), [
    ['storeCredit', '12.00'],
  ]);
  const credit = await till.handOver();
  assert.deepEqual(paidBack(await till.takeBack(sale.id, 4)), [['cash', '8.00']]);
  await till.addPens(2);
  await till.payWith(credit, '4.00');
  await till.setOffline(false);
  assert.deepEqual([credit.kind, (await balanceOf(credit.balanceId)).amount], ['storeCredit', '8.00']);
  assert.deepEqual(await flags(), []);
});

test('a manager finds a card by its last digits and blocks it, for every till', async (t) => {
  const { till, card, manager, put } = await withCard(t);
  const { cards } = (await manager.get('/stores/store-1/gift-cards', { reference: card.reference })).data;
  assert.deepEqual(
    cards.map(({ id, amount }) => [id, amount]),
    [[card.balanceId, '50.00']],
  );
  await put(`gift-cards/${card.balanceId}`, { blocked: true });
  await till.sync();
  await till.setOffline(true);
  await till.addPens(1);
  await assert.rejects(till.payWith(card, '2.00'), { code: 'gift_card_blocked' });
  await put(`gift-cards/${card.balanceId}`, { blocked: false });
  await till.setOffline(false);
  assert.ok((await till.payWith(card, '2.00')).sale);
});
