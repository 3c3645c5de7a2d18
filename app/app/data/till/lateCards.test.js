import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cardSlipSubject } from '../../../../rules/index.js';
import { endConversations } from '../../../../server/features/cards/transactions.js';
import { approveAsManager, FAST, openCardShop, startCardPayment } from '../../../../testing/cardShop.js';
import { productByCode } from '../../../../testing/shop.js';
import { askCard, chargeCard, recordSlip } from '../cards/payments.js';
import { listRefunds } from '../cards/refundList.js';
import { closeTill } from '../cashUp/operations.js';
import { readOpenTill } from '../cashUp/reports.js';
import { mergeOtherTills } from '../history/merge.js';
import { readSaleDetail } from '../history/saleDetail.js';
import { summarize } from '../history/summary.js';
import { openCart } from './cart.js';
import { awaitsTerminal, setAsideCards } from './cardFollowing.js';
import { listParkedCarts } from './savedCarts.js';

/** A cart of 30.00 whose card is on a terminal that has not answered yet. */
const stallCard = async (t, options) => {
  const { server, device, terminal } = await openCardShop(t);
  const { data } = device;
  terminal.behaviour = 'stall';
  const { cart, payment } = await startCardPayment(data, options);
  await askCard(data, payment);
  const answer = async (key) => {
    await terminal.answer(key);
    await endConversations(server.services);
  };
  const readSlipOffline = async (status) => {
    device.network.offline = true;
    const approval = await approveAsManager(data, cardSlipSubject({ ...payment, status }));
    await cart.settleCard(await recordSlip(data, { ...payment, status, approval }));
    device.network.offline = false;
  };
  const refunds = async () => {
    await data.sync.once();
    await server.services.jobs.run('card-review');
    await data.sync.once();
    return (await listRefunds(data)).map(({ amount, status }) => [amount, status]);
  };
  return { server, device, data, terminal, cart, payment, answer, readSlipOffline, refunds };
};

const sellPens = async (data, cart) => {
  await cart.add({ product: await productByCode(data, '4006381333931') });
  return (await cart.payCash('2')).sale;
};

test('a card that the terminal approves after a slip said no pays its cart, and is not charged again', async (t) => {
  const { data, terminal, cart, answer, readSlipOffline, refunds } = await stallCard(t);
  await readSlipOffline('declined');
  await answer('approve');
  await data.sync.once();

  const { sale, late } = await cart.startCard('30.00');
  assert.deepEqual(late, { amount: '30.00', outcome: 'approved' });
  assert.deepEqual(
    sale.payments.map(({ status, terminalRef }) => [status, terminalRef]),
    [['approved', '973580']],
  );
  assert.equal(terminal.requests.length, 1);
  assert.deepEqual(await refunds(), []);
  assert.equal(await awaitsTerminal(data), false);
});

test('no second card starts while the terminal may still approve the first', async (t) => {
  const { data, cart, answer, readSlipOffline } = await stallCard(t);
  await readSlipOffline('declined');
  await data.sync.once();
  await assert.rejects(cart.startCard('30.00'), { code: 'card_slip_open' });
  await answer('redKey');
  assert.equal((await cart.startCard('30.00')).payment.status, 'pending');
});

for (const [name, goOn] of Object.entries({
  'was paid in cash': (cart) => cart.payCash('30'),
  'owes less by then': (cart) => cart.payCash('5'),
  'was given up': (cart) => cart.abandon(),
  'was parked': (cart) => cart.park(),
})) {
  test(`a late approval opens one refund when its cart ${name}`, async (t) => {
    const { cart, answer, readSlipOffline, refunds } = await stallCard(t);
    await readSlipOffline('declined');
    await goOn(cart);
    await answer('approve');
    assert.deepEqual(await cart.followCards(), { late: { amount: '30.00', outcome: 'refund' } });
    assert.deepEqual(await cart.followCards(), {});
    assert.deepEqual(await refunds(), [['30.00', 'open']]);
  });
}

test('the server opens that refund itself when the till never asks', async (t) => {
  const { cart, answer, readSlipOffline, refunds } = await stallCard(t);
  await readSlipOffline('declined');
  await cart.payCash('30');
  assert.deepEqual(await refunds(), []);
  await answer('approve');
  assert.deepEqual(await refunds(), [['30.00', 'open']]);
  await cart.followCards();
  assert.deepEqual(await refunds(), [['30.00', 'open']]);
});

test('a card that the terminal declines after a slip said yes is owed again', async (t) => {
  const { cart, answer, readSlipOffline } = await stallCard(t, { amount: '10.00' });
  await readSlipOffline('approved');
  await answer('decline');
  await cart.followCards();
  assert.equal(cart.state.getState().settlement.remaining, '30.00');
});

test('a card that is declined after its sale was finished leaves the takings, here and on the server', async (t) => {
  const { server, data, cart, answer, readSlipOffline } = await stallCard(t, { amount: '10.00' });
  await readSlipOffline('approved');
  const { sale } = await cart.payCash('20');
  await data.sync.once();
  await answer('decline');
  await mergeOtherTills(data, {});

  const { sold, corrected, takings, tenders } = await summarize(data, {});
  assert.deepEqual([sold, corrected, takings, tenders.card], ['30.00', '-10.00', '20.00', '0.00']);
  const { timeline } = await readSaleDetail(data, sale.id);
  assert.equal(timeline.find(({ correction }) => correction).correction.reason, 'unpaid');
  const manager = await server.signIn('manager');
  const [{ period, card }] = (await manager.get('/stores/store-1/totals')).data.totals;
  const report = (await manager.get('/reports/sales', { from: period, to: period })).data;
  assert.deepEqual([card, report.tenders.card, report.correctedTotal], ['0.00', '0.00', '20.00']);
});

test('a card that is declined while its cart is still open corrects nothing', async (t) => {
  const { data, cart, answer, readSlipOffline } = await stallCard(t, { amount: '10.00' });
  await readSlipOffline('approved');
  await answer('decline');
  await cart.followCards();
  await cart.payCash('30');
  await data.sync.once();
  await mergeOtherTills(data, {});
  assert.equal((await summarize(data, {})).takings, '30.00');
});

test('the refund of a card that turns out never to have paid waits for a manager', async (t) => {
  const { cart, answer, readSlipOffline, refunds } = await stallCard(t, { amount: '10.00' });
  await readSlipOffline('approved');
  await cart.abandon();
  assert.deepEqual(await refunds(), [['10.00', 'open']]);
  await answer('decline');
  assert.deepEqual(await refunds(), [['10.00', 'held']]);
});

test('a cart whose card is unsettled is set aside, stays in sight, and is finished later', async (t) => {
  const { device, terminal, payment, answer, ...first } = await stallCard(t);
  await first.cart.park();
  assert.equal((await sellPens(first.data, first.cart)).total, '2.00');

  const data = await device.restart();
  const cart = await openCart(data);
  const inSight = async () => (await setAsideCards(data)).map(({ amount, status }) => [amount, status]);
  await cart.followCards();
  assert.deepEqual(await inSight(), [['30.00', 'pending']]);
  const closing = { tillSessionId: (await readOpenTill(data)).id, counted: '2.00' };
  await assert.rejects(closeTill(data, closing), { code: 'till_has_tenders' });
  await answer('approve');
  await cart.followCards();
  assert.deepEqual(await inSight(), [['30.00', 'approved']]);

  await cart.resume(payment.saleId);
  assert.equal((await cart.settleCard(await chargeCard(data, payment, FAST))).sale.total, '30.00');
  assert.deepEqual([await inSight(), terminal.requests.length], [[], 1]);
});

test('a cart that is set aside wakes no terminal in front of the next customer', async (t) => {
  const { device, terminal } = await openCardShop(t);
  const { cart, payment } = await startCardPayment(device.data);
  device.network.offline = true;
  await askCard(device.data, payment);
  await cart.park();
  device.network.offline = false;
  await cart.followCards();
  assert.deepEqual([(await setAsideCards(device.data))[0].unknown, terminal.requests], [true, []]);
});

test('a parked cart keeps its note through an exchange', async (t) => {
  const { data } = (await openCardShop(t)).device;
  const cart = await openCart(data);
  const product = await productByCode(data, '4006381333931');
  for (const note of ['Blue coat', 'Red hat']) {
    await cart.add({ product });
    await cart.park(note);
  }
  const [first, second] = await listParkedCarts(data);
  await cart.resume(first.id);
  await cart.resume(second.id);
  assert.deepEqual(
    (await listParkedCarts(data)).map(({ label }) => label),
    [first.label],
  );
});
