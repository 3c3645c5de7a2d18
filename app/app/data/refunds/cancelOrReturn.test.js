import assert from 'node:assert/strict';
import { test } from 'node:test';
import { approveAsManager, flagsStarting, sellByCard } from '../../../../testing/cardShop.js';
import { cancelWithPin, oneUnit, returnWithPin } from '../../../../testing/history.js';
import { createClock } from '../../../../testing/server.js';
import { openShop, PEN, sellForCash, stockOnDevice } from '../../../../testing/shop.js';
import { closeTill } from '../cashUp/operations.js';
import { readOpenTill } from '../cashUp/reports.js';
import { mergeOtherTills } from '../history/merge.js';
import { readSaleDetail } from '../history/saleDetail.js';
import { cancelSale, quoteCancellation, quoteReturn, returnGoods } from './cancelOrReturn.js';

const shopAt = (t, instant = '2026-07-14T10:00:00Z') =>
  openShop(t, { clock: createClock(instant), listen: false });
const allFlags = (server) => flagsStarting(server, '');
const refundRequests = (server) =>
  server.db.selectFrom('refund_requests').select(['amount_minor', 'status']).execute();
const queued = async ({ db }, type) =>
  (await db.all('SELECT id FROM outbox WHERE entity_type = ?', [type])).length;

const reported = async (server) => {
  const { data } = await (await server.signIn('manager')).get('/stores/store-1/totals');
  const [{ total, tax, cash, refundedTwice }] = data.totals;
  return { total, tax, cash, refundedTwice };
};

/** Two tills that both know of a sale, and then lose the network. */
const twoTillsApart = async (t, sell) => {
  const { server, device, addDevice } = await shopAt(t);
  const tills = [device, await addDevice()];
  const stockBefore = await stockOnDevice(device.data);
  const sale = await sell(device.data);
  await device.data.sync.once();
  await mergeOtherTills(tills[1].data, {});
  for (const { network } of tills) network.offline = true;
  const reconnect = async () => {
    for (const { network, data } of tills) {
      network.offline = false;
      await data.sync.once();
    }
  };
  return { server, tills, sale, stockBefore, reconnect };
};

test('offline, a double tap on Cancel makes one record, one restock and one outbox item', async (t) => {
  const { server, device } = await shopAt(t);
  const { data } = device;
  const stockBefore = await stockOnDevice(data);
  device.network.offline = true;
  const { id: saleId } = await sellForCash(data);
  const approval = await approveAsManager(data, (await quoteCancellation(data, { saleId })).subject);

  const taps = await Promise.allSettled(
    [1, 2].map(() => cancelSale(data, { saleId, reason: 'Mistake', approval })),
  );
  assert.deepEqual(taps.map(({ reason }) => reason?.code).sort(), ['sale_cancelled', undefined]);
  assert.equal(await queued(data, 'cancellation'), 1);
  assert.equal(await stockOnDevice(data), stockBefore);

  const { standing, timeline } = await readSaleDetail(data, saleId);
  assert.equal(standing, 'cancelled');
  const { type, userId, approverId, reason } = timeline.at(-1);
  assert.deepEqual([type, userId, approverId, reason], ['cancellation', 'cashier', 'manager', 'Mistake']);

  device.network.offline = false;
  await data.sync.once();
  assert.equal(await stockOnDevice(data), stockBefore);
  assert.deepEqual(await allFlags(server), []);
});

test('a cancellation needs a reason, and an approval of this very sale', async (t) => {
  const { data } = (await shopAt(t)).device;
  const [{ id: saleId }, other] = [await sellForCash(data), await sellForCash(data)];
  const approval = await approveAsManager(
    data,
    (await quoteCancellation(data, { saleId: other.id })).subject,
  );
  await assert.rejects(cancelSale(data, { saleId: other.id, reason: ' ', approval }), {
    code: 'refund_reason_missing',
  });
  await assert.rejects(cancelSale(data, { saleId, reason: 'x' }), { code: 'refund_approval_missing' });
  await assert.rejects(cancelSale(data, { saleId, reason: 'x', approval }), { code: 'refund_changed' });
  assert.equal(await queued(data, 'cancellation'), 0);
});

test('past midnight in Paris a sale is returned, not cancelled, even with the clock set back', async (t) => {
  const { server, device } = await shopAt(t, '2026-07-14T21:50:00Z');
  const { data } = device;
  const { id: saleId } = await sellForCash(data);
  const approval = await approveAsManager(data, (await quoteCancellation(data, { saleId })).subject);
  device.network.offline = true;
  server.clock.set('2026-07-14T22:30:00Z');
  await assert.rejects(cancelSale(data, { saleId, reason: 'x', approval }), { code: 'cancel_too_late' });
  device.clock.set('2026-07-14T21:55:00Z');
  assert.equal((await readSaleDetail(data, saleId)).whyNotCancel, 'cancel_too_late');
  assert.equal((await returnWithPin(data, saleId)).total, '2.00');
});

test('a cancellation made in time is not flagged for arriving the next day', async (t) => {
  const { server, device } = await shopAt(t, '2026-07-14T21:50:00Z');
  device.network.offline = true;
  await cancelWithPin(device.data, (await sellForCash(device.data)).id);
  server.clock.set('2026-07-15T09:00:00Z');
  device.network.offline = false;
  await device.data.sync.once();
  assert.equal(device.data.sync.state.getState().pending, 0);
  assert.deepEqual(await allFlags(server), []);
});

test('it is booked in the open cash-up, and the closed one stays as it was', async (t) => {
  const { data } = (await shopAt(t)).device;
  const sale = await sellForCash(data);
  await closeTill(data, { tillSessionId: sale.tillSessionId, counted: '2.00' });
  const { tillSessionId } = await cancelWithPin(data, sale.id);
  const open = await readOpenTill(data);
  assert.notEqual(tillSessionId, sale.tillSessionId);
  assert.deepEqual([open.id, open.tenders.cash], [tillSessionId, '-2.00']);
});

test('sell 2 and return 1 three times: the third is refused, and the damaged one stays out of stock', async (t) => {
  const { server, device } = await shopAt(t);
  const { data } = device;
  const stockBefore = await stockOnDevice(data);
  const { id: saleId } = await sellForCash(data, [PEN, PEN]);
  const lines = oneUnit();
  const approval = await approveAsManager(data, (await quoteReturn(data, { saleId, lines })).subject);
  await Promise.all([1, 2].map(() => returnGoods(data, { saleId, lines, reason: 'x', approval })));
  assert.equal(await queued(data, 'return'), 1);
  await assert.rejects(cancelWithPin(data, saleId), { code: 'sale_has_return' });

  await returnWithPin(data, saleId, oneUnit(0, false));
  await assert.rejects(returnWithPin(data, saleId), { code: 'sale_returned' });
  await data.sync.once();
  assert.equal(await stockOnDevice(data), stockBefore - 1);
  assert.deepEqual(await allFlags(server), []);
});

test('online, a till learns before cancelling that another till did', async (t) => {
  const { tills, sale, reconnect } = await twoTillsApart(t, sellForCash);
  await cancelWithPin(tills[0].data, sale.id);
  await reconnect();
  await assert.rejects(cancelWithPin(tills[1].data, sale.id), { code: 'sale_cancelled' });
});

test('two offline tills cancel one card sale: one refund request, one restock, and a flag', async (t) => {
  const { server, tills, sale, stockBefore, reconnect } = await twoTillsApart(t, sellByCard);
  for (const { data } of tills) await cancelWithPin(data, sale.id);
  await reconnect();
  assert.deepEqual(await refundRequests(server), [{ amount_minor: 3000, status: 'open' }]);
  assert.equal(await stockOnDevice(tills[1].data), stockBefore);
  assert.deepEqual(await allFlags(server), ['cancelled_twice']);
});

test('a second cash payout is stored, so that both drawers are accounted for', async (t) => {
  const { server, tills, sale, reconnect } = await twoTillsApart(t, sellForCash);
  for (const { data } of tills) await cancelWithPin(data, sale.id);
  await reconnect();
  const rows = await server.db
    .selectFrom('ledger')
    .innerJoin('ledger_tenders', 'entry_id', 'id')
    .select('amount_minor')
    .where('method', '=', 'cash')
    .orderBy('seq')
    .execute();
  assert.deepEqual(
    rows.map(({ amount_minor: cash }) => cash),
    [200, -200, -200],
  );
  assert.deepEqual(await reported(server), {
    total: '0.00',
    tax: '0.00',
    cash: '-2.00',
    refundedTwice: '2.00',
  });
});

const RACES = [
  ['return', returnWithPin, 'return', returnWithPin, 'over_return'],
  ['return', returnWithPin, 'cancellation', cancelWithPin, 'cancelled_after_return'],
  ['cancellation', cancelWithPin, 'return', returnWithPin, 'refund_after_cancellation'],
];
for (const [firstKind, first, secondKind, second, code] of RACES) {
  test(`a ${secondKind} that crossed a ${firstKind} is flagged, and stock comes back once`, async (t) => {
    const { server, tills, sale, stockBefore, reconnect } = await twoTillsApart(t, sellForCash);
    await first(tills[0].data, sale.id);
    await second(tills[1].data, sale.id);
    await reconnect();
    assert.deepEqual(await allFlags(server), [code]);
    assert.deepEqual(await reported(server), {
      total: '0.00',
      tax: '0.00',
      cash: '-2.00',
      refundedTwice: '2.00',
    });
    assert.equal(await stockOnDevice(tills[1].data), stockBefore);
  });
}
