// What another system may send, knowing only the documented fields.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { approve } from '../app/app/data/approvals/index.js';
import { cancelSale, quoteCancellation } from '../app/app/data/refunds/cancelOrReturn.js';
import { countRows, flagsOf, levelOf, openApi, outcomes } from '../testing/api.js';
import { bareSale, toItem } from '../testing/sales.js';
import { openShop } from '../testing/shop.js';
import { verifySeals } from './core/seals/verify.js';

const sale = (changes) => toItem('sale', bareSale(changes));
const CANCELLED = { status: 'cancelled', cancelReason: 'Wrong item', cancelledBy: 'manager' };

test('a sale that arrives cancelled takes neither money nor stock, however often it is sent', async (t) => {
  const { server, cashier, manager } = await openApi(t);
  const before = await levelOf(server, 'mai-101');
  const [atOnce, later] = [bareSale(CANCELLED), bareSale()];
  const sent = [atOnce, later, { ...later, ...CANCELLED }, atOnce].map((payload) => toItem('sale', payload));
  assert.deepEqual(outcomes(await cashier.send(sent)), ['ok', 'ok', 'ok', 'ok']);

  const { sales } = (await cashier.get('/sales')).data;
  assert.deepEqual(
    sales.map(({ status, cancelReason, cancelledBy }) => ({ status, cancelReason, cancelledBy })),
    [CANCELLED, CANCELLED],
  );
  assert.equal(await levelOf(server, 'mai-101'), before);
  assert.equal((await manager.get('/stores/store-1/totals', { by: 'year' })).data.totals[0].total, '0.00');
  assert.ok((await flagsOf(server, sales[0].cancellations[0].id)).includes('approval_missing'));
  assert.equal((await manager.get('/audit', { action: 'sale.cancelled' })).data.entries.length, 2);
  assert.deepEqual(await verifySeals(server.services), []);
});

test('a sale is the same one when it is sent back as it was listed, and not with another figure', async (t) => {
  const { server, cashier } = await openApi(t);
  await cashier.send(sale({ createdAt: '2026-07-14T12:00:00+02:00' }));
  const [listed] = (await cashier.get('/sales')).data.sales;
  const again = [{ createdAt: '2026-07-14T10:00:00.000Z' }, CANCELLED, { cartDiscount: '0.01' }];
  const results = await cashier.send(again.map((changes) => toItem('sale', { ...listed, ...changes })));
  assert.deepEqual(outcomes(results), ['ok', 'ok', 'id_reused']);
  assert.deepEqual(
    (await cashier.get('/sales')).data.sales.map(({ status }) => status),
    ['cancelled'],
  );
  assert.deepEqual(await verifySeals(server.services), []);
});

test('the noise of a JSON number is dropped, so that a till can cancel that sale', async (t) => {
  const { server, device } = await openShop(t, { listen: false });
  const lines = [{ productId: 'mai-101', qty: 0.1 * 3, unitPrice: 1.1 * 3 }];
  const item = sale({ lines, total: 0.99 });
  const saleId = item.entityId;
  await (await server.signIn('cashier')).send(item);

  const { subject } = await quoteCancellation(device.data, { saleId });
  const approval = await approve(device.data, { approverId: 'manager', pin: '246810', subject });
  const {
    total,
    lines: [line],
  } = await cancelSale(device.data, { saleId, reason: 'Wrong item', approval });
  assert.deepEqual([total, line.qty, line.unitPrice], ['0.99', '0.3', '3.3']);
});

test('what the books could not hold is refused by name, and stores nothing', async (t) => {
  const { server, cashier } = await openApi(t);
  const most = '9999999999';
  const results = await cashier.send(
    sale({ createdAt: '2026-02-31T10:00:00Z' }),
    sale({ createdAt: '2999-12-31T23:30:00Z' }),
    toItem('sale', bareSale({ id: 'half\ud800' }), { entityId: 'half' }),
    sale({ number: 'half\ud800' }),
    sale({ lines: [{ productId: 'mai-101', qty: most, unitPrice: most }] }),
    sale({ lines: Array(1000).fill({ productId: 'mai-101', qty: most, unitPrice: 0 }) }),
  );
  assert.deepEqual(
    results.map(({ error }) => [error.code, error.field]),
    [
      ['invalid', 'payload.createdAt'],
      ['invalid', 'payload.createdAt'],
      ['invalid', 'payload.id'],
      ['invalid', 'payload.number'],
      ['figure_too_large', 'payload.lines'],
      ['figure_too_large', undefined],
    ],
  );
  assert.equal(await countRows(server, 'ledger'), 0);
  assert.equal((await cashier.get('/sales', { date: '2026-02-31' })).data.field, 'date');
});

test('an amount alone charges a card, and the answer gives the id to ask again with', async (t) => {
  const { server, cashier } = await openApi(t);
  const { data: first } = await cashier.post('/payments/card', { amount: 30 });
  assert.equal(first.status, 'approved');
  assert.deepEqual((await cashier.post('/payments/card', { id: first.id, amount: 30 })).data, first);
  assert.equal(await countRows(server, 'card_transactions'), 1);
});

test('a payment that carries the terminal’s reference holds that charge, and no other payment can', async (t) => {
  const { server, cashier } = await openApi(t);
  const { terminalRef } = (await cashier.post('/payments/card', { amount: 1 })).data;
  const card = (id) => ({ id, method: 'card', amount: 1, status: 'approved', terminalRef });
  const cash = { id: 'cash', method: 'cash', amount: 1, status: 'approved' };
  const { terminalRef: otherRef } = (await cashier.post('/payments/card', { amount: 1 })).data;
  const other = (id) => ({ ...card(id), terminalRef: otherRef });
  const items = [
    [card('a'), cash],
    [card('b'), cash],
    [other('c'), other('d')],
  ].map((payments) => sale({ payments }));
  await cashier.send(items);
  const isDoubted = async ({ entityId }) => (await flagsOf(server, entityId)).includes('card_not_approved');
  assert.deepEqual(await Promise.all(items.map(isDoubted)), [false, true, true]);
});

test('a refund request needs no body, even when it is labelled as JSON', async (t) => {
  const { server, cashier } = await openApi(t);
  const item = sale({
    ...CANCELLED,
    payments: [{ id: 'card', method: 'card', amount: 2, status: 'approved' }],
  });
  await cashier.send(item);
  const postNothing = (url) =>
    server.request({
      method: 'POST',
      url,
      token: cashier.token,
      headers: { 'content-type': 'application/json' },
    });
  assert.equal((await postNothing(`/sales/${item.entityId}/refund-request`)).data.requests[0].amount, '2.00');
  for (const url of ['/payments/card', '/receipts/email', '/sync/outbox', '/auth/login']) {
    assert.equal((await postNothing(url)).data.field, 'body');
  }
});
