import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveStore } from '../../../../server/company/stores/stores.js';
import { flagsOf as flagsOnServer } from '../../../../testing/api.js';
import { startTill } from '../../../../testing/till.js';
import { approve } from '../approvals/index.js';
import { cancelSale, quoteCancellation } from '../refunds/cancelOrReturn.js';
import { closeTill, moveCash } from './operations.js';
import { listClosings, readOpenTill } from './reports.js';

const sell = async (till, unitPrice, cash) => {
  await till.add('mai-101', { unitPrice, stockQty: '0.5' });
  return (await till.cart.payCash(cash ?? till.now().settlement.cashDue)).sale;
};
const close = async ({ device: { data } }, counted) =>
  closeTill(data, { tillSessionId: (await readOpenTill(data)).id, counted });
const flagsOf = async (till) => (await till.synced('flags')).map(({ code }) => code);

test('float 500.00, sale 749.00, tendered 1000.00: the drawer should hold 1249.00', async (t) => {
  const till = await startTill(t);
  await moveCash(till.device.data, { kind: 'float', amount: '500' });
  assert.equal((await sell(till, '749.00', '1000')).change, '251.00');
  assert.equal((await readOpenTill(till.device.data)).expectedCash, '1249.00');
});

test('a closing made offline reaches the server sealed, and the next sale opens the next session', async (t) => {
  const till = await startTill(t, { prepare: (write) => saveStore(write, { cashRounding: '0.05' }) });
  const { data, network } = till.device;
  network.offline = true;
  const first = await sell(till, '12.12');
  await moveCash(data, { kind: 'in', amount: '30', reason: 'Coins' });
  await moveCash(data, { kind: 'out', amount: '10', reason: 'Safe' });
  const closing = await close(till, '32.10');
  assert.deepEqual([closing.total, closing.cashRounding, closing.difference], ['12.12', '-0.02', '0.00']);
  await assert.rejects(closeTill(data, { tillSessionId: closing.id, counted: '0' }), {
    code: 'till_already_closed',
  });

  assert.notEqual((await sell(till, '5.00')).tillSessionId, first.tillSessionId);
  await close(till, '4.00');
  const [second] = await listClosings(data);
  assert.deepEqual([second.number, second.grandTotal, second.difference], [2, '17.12', '-1.00']);

  network.offline = false;
  assert.deepEqual(await flagsOf(till), ['cash_difference']);
  const listed = await (await till.server.signIn('manager')).get('/stores/store-1/closings');
  assert.deepEqual(
    listed.data.closings.find(({ id }) => id === second.id),
    second,
  );
  assert.equal((await (await till.server.signIn('cashier')).get('/stores/store-1/closings')).status, 403);
});

test('a cancellation counts in the session that pays it out, and never in a closed one', async (t) => {
  const till = await startTill(t);
  const { data } = till.device;
  const { id: saleId } = await sell(till, '12.00');
  await close(till, '12.00');

  await moveCash(data, { kind: 'float', amount: '50' });
  const { subject } = await quoteCancellation(data, { saleId });
  const approval = await approve(data, { approverId: 'manager', pin: '246810', subject });
  await cancelSale(data, { saleId, reason: 'Wrong item', approval });
  const closing = await close(till, '38.00');

  assert.deepEqual(closing.kinds.cancellation, { count: 1, total: '-12.00' });
  assert.deepEqual(closing.taxes, [{ rate: '20', net: '-10.00', tax: '-2.00' }]);
  assert.deepEqual([closing.difference, closing.grandTotal], ['0.00', '0.00']);
  assert.deepEqual(await flagsOf(till), []);
});

test('the server stores a closing once, and flags it for as long as one of its sales is missing', async (t) => {
  const till = await startTill(t);
  await sell(till, '5.00');
  const payload = await close(till, '5.00');
  const item = { entityType: 'till_closing', entityId: payload.id, payload };
  const { data: results } = await till.server.request({
    method: 'POST',
    url: '/sync/outbox',
    token: till.device.data.session.token(),
    body: ['one', 'two'].map((id) => ({ ...item, id })),
  });

  assert.deepEqual(
    results.map(({ status }) => status),
    ['ok', 'ok'],
  );
  await till.server.services.jobs.run('closing-review');
  assert.deepEqual(await flagsOnServer(till.server, payload.id), ['closing_mismatch']);

  assert.equal((await till.synced('till_records')).length, 1);
  await till.server.services.jobs.run('closing-review');
  assert.deepEqual(await flagsOf(till), []);
  assert.ok((await till.synced('audit_entries')).some(({ action }) => action === 'till.closing_confirmed'));
});

test('a second float, a move without a reason and a closing over a partly paid cart are refused', async (t) => {
  const till = await startTill(t);
  const { data } = till.device;
  await moveCash(data, { kind: 'float', amount: '0' });
  await assert.rejects(moveCash(data, { kind: 'float', amount: '50' }), { code: 'float_already_set' });
  await assert.rejects(moveCash(data, { kind: 'out', amount: '5', reason: ' ' }), {
    code: 'cash_reason_missing',
  });
  await sell(till, '20.00', '5');
  await assert.rejects(close(till, '5'), { code: 'till_has_tenders' });
});
