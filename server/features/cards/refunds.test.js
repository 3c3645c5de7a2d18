import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findRefund, listRefunds, refundsOfSale } from '../../../app/app/data/cards/refundList.js';
import { refundOnTerminal, requestCartRefund, settleRefund } from '../../../app/app/data/cards/refunds.js';
import {
  cancelSale,
  quoteCancellation,
  quoteReturn,
  returnGoods,
} from '../../../app/app/data/refunds/cancelOrReturn.js';
import { openCart } from '../../../app/app/data/till/cart.js';
import { Refusal, settlementSubject } from '../../../rules/index.js';
import {
  approveAsManager,
  FAST,
  flagsStarting,
  openCardShop,
  sellByCard,
  SQLITE_ONLY,
  takeBackup,
} from '../../../testing/cardShop.js';
import { noteRestore } from '../../core/feed/restores.js';

const cancel = async (data, { id: saleId }) => {
  const approval = await approveAsManager(data, (await quoteCancellation(data, { saleId })).subject);
  return cancelSale(data, { saleId, reason: 'Wrong item', approval });
};

const giveBack = async (data, { id: saleId }, qty) => {
  const lines = [{ saleLine: 0, qty, restock: true }];
  const approval = await approveAsManager(data, (await quoteReturn(data, { saleId, lines })).subject);
  return returnGoods(data, { saleId, lines, reason: 'Too many', approval });
};

const settle = async (data, requestId, status) => {
  const { attemptId } = await findRefund(data, requestId);
  const approval = await approveAsManager(data, settlementSubject({ requestId, status, attemptId }));
  return settleRefund(data, { requestId, status, note: 'Slip 42', approval });
};

const syncAll = async (...devices) => {
  for (const { data } of [...devices, ...devices]) await data.sync.once();
};

const statuses = async ({ data }, sale) => (await refundsOfSale(data, sale.id)).map(({ status }) => status);

const credits = (terminal) => terminal.requests.filter((request) => request.includes('CD0011'));

const openRequest = async (t, options) => {
  const shop = await openCardShop(t, options);
  const sale = await sellByCard(shop.device.data);
  await cancel(shop.device.data, sale);
  await syncAll(shop.device);
  return { ...shop, sale, request: (await listRefunds(shop.device.data))[0] };
};

test('a cancellation made offline shows its refund, which wakes no terminal until the customer is there', async (t) => {
  const { server, device, terminal } = await openCardShop(t);
  const sale = await sellByCard(device.data);
  await syncAll(device);
  const cashier = await server.signIn('cashier');
  const askForRefund = async () => (await cashier.post(`/sales/${sale.id}/refund-request`)).data;
  assert.equal((await askForRefund()).code, 'nothing_to_refund');

  device.network.offline = true;
  await cancel(device.data, sale);
  assert.deepEqual(await statuses(device, sale), ['queued']);
  device.network.offline = false;
  await syncAll(device);
  const { requests } = await askForRefund();
  assert.deepEqual(
    requests.map((row) => ({ ...row, place: 1, ofSale: 1 })),
    await listRefunds(device.data),
  );
  assert.deepEqual([requests[0].status, requests[0].amount, credits(terminal)], ['open', '30.00', []]);

  assert.equal((await refundOnTerminal(device.data, requests[0].id, FAST)).status, 'refunded');
  assert.match(credits(terminal).join(), /^[^,]*CB0043000$/);
  assert.deepEqual(await listRefunds(device.data), []);
});

test('two tills cancel one sale and both press Refund: one refund', async (t) => {
  const { device, addDevice, terminal } = await openCardShop(t);
  const sale = await sellByCard(device.data);
  await syncAll(device);
  const other = await addDevice();
  await quoteCancellation(other.data, { saleId: sale.id });
  for (const till of [device, other]) {
    till.network.offline = true;
    await cancel(till.data, sale);
    till.network.offline = false;
  }
  await syncAll(device, other);
  assert.deepEqual(await statuses(other, sale), ['open']);

  const [{ id }] = await listRefunds(device.data);
  const results = await Promise.all([device, other].map(({ data }) => refundOnTerminal(data, id, FAST)));
  assert.deepEqual(
    [...results.map(({ status }) => status), credits(terminal).length],
    ['refunded', 'refunded', 1],
  );
});

test('returns from two tills never ask for more than the card paid', async (t) => {
  const { device, addDevice } = await openCardShop(t);
  const sale = await sellByCard(device.data);
  await syncAll(device);
  const other = await addDevice();
  await quoteCancellation(other.data, { saleId: sale.id });
  for (const till of [device, other]) {
    till.network.offline = true;
    await giveBack(till.data, sale, '10');
    till.network.offline = false;
  }
  await syncAll(device, other);
  const requests = await refundsOfSale(other.data, sale.id);
  assert.deepEqual(requests.map(({ amount, status }) => `${amount} ${status}`).sort(), [
    '10.00 held',
    '20.00 open',
  ]);
});

test('a refused refund stays open, and a lost reply does not repeat one', async (t) => {
  const { device, terminal, request } = await openRequest(t);
  terminal.behaviour = 'redKey';
  const refused = await refundOnTerminal(device.data, request.id, FAST);
  assert.deepEqual([refused.status, refused.reason], ['open', 'abandoned']);

  terminal.behaviour = 'approve';
  device.network.intercept = async (call, send) => {
    const answer = await send(call);
    if (!call.url.endsWith('refund-request')) return answer;
    device.network.intercept = null;
    throw new Refusal('timeout');
  };
  assert.equal((await refundOnTerminal(device.data, request.id, FAST)).status, 'refunded');
  assert.equal(credits(terminal).length, 2);
});

test('after an unknown outcome, only a manager lets the terminal try again', async (t) => {
  const { device, terminal, request } = await openRequest(t);
  terminal.behaviour = 'hangUp';
  assert.equal((await refundOnTerminal(device.data, request.id, FAST)).status, 'unknown');
  await assert.rejects(refundOnTerminal(device.data, request.id, FAST), { code: 'refund_not_open' });

  terminal.behaviour = 'approve';
  await settle(device.data, request.id, 'open');
  assert.equal((await refundOnTerminal(device.data, request.id, FAST)).status, 'refunded');
});

test('a signature that allowed one more try does not allow the next', async (t) => {
  const { server, device, terminal, request } = await openRequest(t);
  const { data } = device;
  terminal.behaviour = 'hangUp';
  const { attemptId } = await refundOnTerminal(data, request.id, FAST);
  const settlement = { requestId: request.id, status: 'open', attemptId, note: 'No slip' };
  const approval = await approveAsManager(data, settlementSubject(settlement));
  await settleRefund(data, { ...settlement, approval });
  await refundOnTerminal(data, request.id, FAST);

  await settleRefund(data, { ...settlement, approval });
  await data.sync.once();
  assert.equal((await findRefund(data, request.id)).status, 'unknown');
  assert.deepEqual(await flagsStarting(server, 'approval'), ['approval_invalid']);
});

test('a manager settles a request for every till, and a signature over something else does not', async (t) => {
  const { server, device, addDevice, sale, request } = await openRequest(t);
  const approval = await approveAsManager(
    device.data,
    settlementSubject({ requestId: request.id, status: 'open' }),
  );
  await settleRefund(device.data, { requestId: request.id, status: 'waived', note: 'No', approval });
  await syncAll(device);
  assert.deepEqual(await statuses(device, sale), ['open']);
  assert.deepEqual(await flagsStarting(server, 'approval'), ['approval_invalid']);

  await settle(device.data, request.id, 'refunded');
  await syncAll(device);
  const [seen] = await refundsOfSale((await addDevice()).data, sale.id);
  assert.deepEqual([seen.status, seen.settledBy, seen.note], ['refunded', 'manager', 'Slip 42']);
});

test('giving up a cart opens its card’s refund, but the same ask about a sale waits for a manager', async (t) => {
  const { server, device } = await openCardShop(t);
  const { data } = device;
  const sale = await sellByCard(data);
  await data.operate((op) => requestCartRefund(op, { saleId: sale.id, payments: sale.payments }));
  await sellByCard(data, { amount: '10.00' });
  await (await openCart(data)).abandon();
  await syncAll(device);
  const requests = await listRefunds(data);
  assert.deepEqual(requests.map(({ amount, status }) => `${amount} ${status}`).sort(), [
    '10.00 open',
    '30.00 held',
  ]);

  server.clock.advance(3 * 3_600_000);
  await server.services.jobs.run('card-review');
  assert.deepEqual(await flagsStarting(server, 'card'), []);
});

test('a server restored to before a refund does not offer it again', SQLITE_ONLY, async (t) => {
  const { server, device, terminal, sale, request } = await openRequest(t, { persistent: true });
  const restore = await takeBackup(t, server);
  await refundOnTerminal(device.data, request.id, FAST);
  await syncAll(device);
  await restore();
  await syncAll(device);
  assert.deepEqual([await statuses(device, sale), credits(terminal).length], [['unknown'], 1]);
});

test('a replayed cancellation leaves its refund to a manager', SQLITE_ONLY, async (t) => {
  const { server, device } = await openCardShop(t, { persistent: true });
  const sale = await sellByCard(device.data);
  await syncAll(device);
  const restore = await takeBackup(t, server);
  await cancel(device.data, sale);
  await syncAll(device);
  await restore();
  await syncAll(device);
  assert.deepEqual(await statuses(device, sale), ['held']);
});

test('a restore holds what is open or was queued before it, until a manager speaks after it', async (t) => {
  const { server, device, terminal, request } = await openRequest(t, { persistent: true });
  const { data } = device;
  await sellByCard(data, { amount: '10.00' });
  device.network.offline = true;
  await (await openCart(data)).abandon();
  server.clock.advance(60_000);
  await noteRestore(server.services);
  server.clock.advance(60_000);
  device.network.offline = false;

  assert.equal((await refundOnTerminal(data, request.id, FAST)).status, 'held');
  await syncAll(device);
  assert.deepEqual(
    [...(await listRefunds(data)).map(({ status }) => status), credits(terminal)],
    ['held', 'held', []],
  );

  device.network.offline = true;
  await settle(data, request.id, 'open');
  await server.restart();
  server.clock.advance(60_000);
  await noteRestore(server.services);
  server.clock.advance(60_000);
  device.network.offline = false;
  assert.equal((await refundOnTerminal(data, request.id, FAST)).status, 'held');

  await settle(data, request.id, 'open');
  assert.equal((await refundOnTerminal(data, request.id, FAST)).status, 'refunded');
});
