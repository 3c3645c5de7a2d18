import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { LIMITS } from '../../../rules/index.js';
import { countRows, flagsOf, levelOf, openApi, outcomes } from '../../../testing/api.js';
import { bareSale, toItem } from '../../../testing/sales.js';
import { POSTGRES_URL } from '../../../testing/storage.js';
import { saveUser } from '../../company/staff/users.js';

const sale = (changes, envelope) => toItem('sale', bareSale(changes), envelope);

test('the same item again, in the same batch or at the same moment, is stored once', async (t) => {
  const { server, cashier, manager } = await openApi(t);
  const before = await levelOf(server, 'mai-101');
  const item = sale();
  const reordered = { ...item, payload: Object.fromEntries(Object.entries(item.payload).reverse()) };
  const answers = await Promise.all([cashier.send(item, item), manager.send(item), cashier.send(reordered)]);
  answers.push(await cashier.send(item), await cashier.send({ ...item, id: 'a-new-outbox-id' }));

  assert.deepEqual(outcomes(answers.flat()), Array(6).fill('ok'));
  assert.ok(answers.flat().every(({ cursor }) => cursor));
  assert.equal(await countRows(server, 'ledger'), 1);
  assert.equal(await levelOf(server, 'mai-101'), before - 1);
});

test('one sale under two outbox ids in one batch is stored once', async (t) => {
  const { server, cashier } = await openApi(t);
  const item = sale();
  assert.deepEqual(outcomes(await cashier.send(item, { ...item, id: 'second', entityId: 'other' })), [
    'ok',
    'ok',
  ]);
  assert.equal(await countRows(server, 'ledger'), 1);
});

test('an outbox id or a sale id with other content is an error', async (t) => {
  const { server, cashier } = await openApi(t);
  const item = sale();
  await cashier.send(item);
  const payload = { ...item.payload, total: 1 };
  assert.deepEqual(outcomes(await cashier.send({ ...item, payload })), ['id_reused']);
  assert.deepEqual(outcomes(await cashier.send({ ...item, payload, id: 'new' })), ['id_reused']);
  assert.equal(await countRows(server, 'ledger'), 1);
});

test('a lost reply leaves the sale stored, and its retry changes nothing', async (t) => {
  const { server, cashier } = await openApi(t);
  const item = sale();
  server.faults.dropReply({ times: 1 });
  await assert.rejects(cashier.send(item));
  assert.equal(await countRows(server, 'ledger'), 1);
  assert.deepEqual(outcomes(await cashier.send(item)), ['ok']);
  assert.equal(await countRows(server, 'ledger'), 1);
});

test('a bad item fails alone, names its field, stores nothing and holds back only its own entity', async (t) => {
  const { server, cashier } = await openApi(t);
  const before = await levelOf(server, 'mai-101');
  const unpaid = sale({ payments: [] });
  const malformed = sale({ lines: [{ productId: 'mai-101', qty: '1,5', unitPrice: '2.00' }] });
  const behind = ({ entityId }) => toItem('audit', {}, { entityId });
  const items = [
    behind(malformed),
    sale(),
    unpaid,
    sale(),
    behind(unpaid),
    malformed,
    behind(malformed),
    null,
    { ...sale(), entityType: 'constructor' },
    sale(),
  ];
  const results = await cashier.send(items);

  assert.deepEqual(outcomes(results), [
    'ok',
    'ok',
    'sale_not_paid',
    'ok',
    'held_back',
    'invalid',
    'held_back',
    'invalid',
    'unknown_type',
    'ok',
  ]);
  assert.deepEqual(
    results.map(({ id }) => id),
    items.map((item) => item?.id ?? null),
  );
  assert.equal(results[5].error.field, 'payload.lines.0.qty');
  assert.equal(await countRows(server, 'outbox_items'), 4);
  assert.equal(await levelOf(server, 'mai-101'), before - 3);
});

test('a fault of the server in the middle of an item undoes that item, and asks for a retry', async (t) => {
  const { server, cashier } = await openApi(t, { config: { logLevel: 'silent' } });
  const items = [toItem('audit', {}), sale()];
  await sql`alter table flags rename to flags_away`.execute(server.db);
  const results = await cashier.send(items);
  assert.deepEqual(outcomes(results), ['ok', 'server_error']);
  assert.equal(results[1].error.retry, true);
  assert.equal(await countRows(server, 'ledger'), 0);

  await sql`alter table flags_away rename to flags`.execute(server.db);
  assert.deepEqual(outcomes(await cashier.send(items)), ['ok', 'ok']);
});

test(
  'a transaction that SQLite undoes half-way acknowledges and stores nothing',
  { skip: Boolean(POSTGRES_URL) },
  async (t) => {
    const { server, cashier } = await openApi(t, { config: { logLevel: 'silent' } });
    await sql`create trigger disk_full before insert on ledger begin select raise(rollback, 'full'); end`.execute(
      server.db,
    );
    const { status } = await cashier.post('/sync/outbox', [toItem('audit', {}), sale(), toItem('audit', {})]);
    assert.deepEqual([status, await countRows(server, 'outbox_items')], [500, 0]);
  },
);

test("the sender's store and the author's role are checked, and both people are recorded", async (t) => {
  const { server, cashier, manager } = await openApi(t);
  const picker = await server.signIn('picker');
  const sentByPicker = sale();
  assert.deepEqual(
    outcomes(await picker.send(sentByPicker, sale({ cashierId: 'picker' }), sale({ cashierId: 'nobody' }))),
    ['ok', 'forbidden', 'forbidden'],
  );
  const [entry] = (await manager.get('/audit', { entityId: sentByPicker.entityId })).data.entries;
  assert.deepEqual([entry.userId, entry.senderId], ['cashier', 'picker']);
  assert.deepEqual(await server.db.selectFrom('ledger').select(['cashier_id', 'sender_id']).execute(), [
    { cashier_id: 'cashier', sender_id: 'picker' },
  ]);

  const inSecondStore = { storeId: 'store-2', cashierId: 'manager' };
  assert.deepEqual(
    outcomes(await cashier.send(sale(inSecondStore), sale(inSecondStore, { storeId: 'store-1' }))),
    ['forbidden', 'invalid'],
  );
  assert.deepEqual(
    outcomes(await manager.send(sale(), sale(inSecondStore), sale({ storeId: 'store-2' }), sale())),
    ['ok', 'ok', 'forbidden', 'ok'],
  );
});

test('a sale by someone who has since lost access is stored and flagged', async (t) => {
  const { server, manager } = await openApi(t);
  await saveUser(server.services, { id: 'cashier', active: false });
  const item = sale();
  assert.deepEqual(outcomes(await manager.send(item)), ['ok']);
  assert.ok((await flagsOf(server, item.entityId)).includes('author_lost_role'));
});

test('each limit is reachable, and just past it comes a clear refusal', async (t) => {
  const { server, cashier } = await openApi(t);
  const many = (length, make) => Array.from({ length }, make);
  const lines = (length) => many(length, () => ({ productId: 'mai-101', qty: 1, unitPrice: 2 }));
  const nested = (levels) => (levels === 0 ? 1 : [nested(levels - 1)]);

  const full = await cashier.send(many(LIMITS.batchItems, () => sale()));
  assert.deepEqual(new Set(outcomes(full)), new Set(['ok']));
  const tooMany = await cashier.post(
    '/sync/outbox',
    many(LIMITS.batchItems + 1, () => sale()),
  );
  assert.deepEqual([tooMany.status, tooMany.data.code], [413, 'batch_too_large']);
  assert.equal(await countRows(server, 'ledger'), LIMITS.batchItems);

  const results = await cashier.send(
    sale({ lines: lines(LIMITS.linesPerSale) }),
    sale({ lines: lines(LIMITS.linesPerSale + 1) }),
    sale({ extra: nested(LIMITS.nesting - 2) }),
    sale({ extra: nested(LIMITS.nesting - 1) }),
    sale({ extra: 'x'.repeat(LIMITS.itemBytes) }),
    sale({ number: 'nul\0' }),
  );
  assert.deepEqual(outcomes(results), ['ok', 'invalid', 'ok', 'too_deep', 'too_large', 'invalid']);

  const post = (body) =>
    server.request({
      method: 'POST',
      url: '/sync/outbox',
      token: cashier.token,
      headers: { 'content-type': 'application/json' },
      body,
    });
  const verdict = ({ status, data }) => [status, data.code];
  assert.deepEqual(verdict(await post(`["${'x'.repeat(LIMITS.bodyBytes)}"]`)), [413, 'too_large']);
  assert.deepEqual(verdict(await post('[{')), [400, 'invalid']);
  assert.deepEqual(verdict(await post('{}')), [400, 'invalid']);
  assert.deepEqual(outcomes((await post('['.repeat(100_000) + ']'.repeat(100_000))).data), ['too_deep']);
});
