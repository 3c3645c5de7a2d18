import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApi, outcomes } from '../../../testing/api.js';
import { bareSale, createTill, toItem } from '../../../testing/sales.js';
import { saveUser } from '../../company/staff/users.js';

const entry = (id, changes) => ({
  id,
  userId: 'cashier',
  deviceId: 'a-till',
  action: 'drawer.opened',
  entityType: 'till',
  entityId: 'a-till',
  at: '2026-07-14T10:00:00.000Z',
  ...changes,
});

const ON_THE_TILL = { deviceId: 'a-till' };

const readAll = async (client, url, key, filters) => {
  const rows = [];
  for (let page = { hasMore: true }; page.hasMore; rows.push(...page[key])) {
    page = (await client.get(url, { ...filters, limit: 2, cursor: page.cursor })).data;
  }
  return rows;
};

test('the log pages through all devices, newest first, by user, action and business day', async (t) => {
  const { server, manager } = await openApi(t);
  await server.signIn('picker', ON_THE_TILL);
  const cashier = await server.signIn('cashier', ON_THE_TILL);
  const audit = [
    ...['a', 'b', 'c'].map((id) => entry(id)),
    entry('d', { userId: 'picker', at: '2026-07-14T11:00:00+00:00', details: { note: '<b>"=1+1"\n\0' } }),
    entry('e', { at: '2026-07-14T22:30:00Z' }),
  ];
  await cashier.send(
    toItem('audit', {}, { audit }),
    toItem('audit', {}, { audit: [entry('a', { action: 'rewritten' })] }),
  );

  const list = (filters) => readAll(manager, '/audit', 'entries', { storeId: 'store-1', ...filters });
  const ids = async (filters) => (await list(filters)).map(({ id }) => id).join('');
  assert.equal(await ids({ action: 'drawer.opened' }), 'edcba');
  assert.equal(await ids({ date: '2026-07-14', user: 'cashier' }), 'cba');
  assert.equal(await ids({ date: '2026-07-15' }), 'e');
  assert.equal(await ids({ entityId: 'a-till', user: 'cashier' }), 'ecba');
  const [picked] = await list({ user: 'picker', action: 'drawer.opened' });
  assert.deepEqual([picked.userName, picked.details], ['Préparation', audit[3].details]);
  assert.deepEqual((await list({ action: 'token.issued' })).map(({ userId }) => userId).sort(), [
    'cashier',
    'cashier',
    'manager',
    'picker',
  ]);
  assert.equal((await manager.get('/audit', { cursor: 'made-up' })).data.field, 'cursor');
  assert.equal((await manager.get('/audit', { date: '14/07/2026' })).data.field, 'date');
});

test('the log of several stores pages as one', async (t) => {
  const { server } = await openApi(t);
  await server.signIn('cashier', ON_THE_TILL);
  const manager = await server.signIn('manager', ON_THE_TILL);
  const inStore = (storeId, ids) =>
    toItem(
      'audit',
      {},
      { storeId, audit: [...ids].map((id) => entry(id, { at: `2026-07-14T10:00:0${id}Z` })) },
    );
  await manager.send(inStore('store-1', '9872'), inStore('store-2', '65431'));
  const entries = await readAll(manager, '/audit', 'entries', { action: 'drawer.opened', user: 'cashier' });
  assert.equal(entries.map(({ id }) => id).join(''), '987654321');
});

test('flags are listed with the number of their sale', async (t) => {
  const { cashier, manager } = await openApi(t);
  const sale = createTill()({ number: 'A-0001', lines: [{ productId: 'mai-101', unitPrice: '1.00' }] });
  await cashier.send(toItem('sale', sale), toItem('sale', bareSale()), toItem('sale', bareSale()));
  assert.equal(new Set((await readAll(manager, '/flags', 'flags')).map(({ id }) => id)).size, 5);
  const [{ number, saleId, details }] = await readAll(manager, '/flags', 'flags', { code: 'price_differs' });
  assert.deepEqual([number, saleId, details], ['A-0001', sale.id, { products: 'Surligneur jaune' }]);
  assert.deepEqual(await readAll(manager, '/flags', 'flags', { storeId: 'store-2' }), []);
});

test('a flag says which till, who and how much, in the ledger or outside it', async (t) => {
  const { cashier, manager } = await openApi(t);
  await cashier.send(toItem('sale', createTill()({ lines: [{ productId: 'mai-101', unitPrice: '1.00' }] })));
  const lines = [{ productId: 'cav-010', fromLocationId: 'store-1-magasin', qty: 3 }];
  const madeAt = new Date().toISOString();
  const writeOff = {
    id: 'loss',
    storeId: 'store-1',
    kind: 'writeOff',
    reason: 'stolen',
    madeBy: 'manager',
    madeAt,
    lines,
  };
  assert.deepEqual(outcomes(await manager.send(toItem('stockOperation', writeOff))), ['ok']);

  const [sold] = await readAll(manager, '/flags', 'flags', { code: 'price_differs' });
  assert.deepEqual(
    [sold.deviceId, sold.userName, sold.total],
    ['cashier-device', cashier.user.displayName, '1.00'],
  );
  const [lost] = await readAll(manager, '/flags', 'flags', { code: 'large_loss' });
  assert.deepEqual(
    [lost.deviceId, lost.userId, lost.details.amount],
    ['manager-device', 'manager', '300.00'],
  );
});

test('flags are marked as seen once, in the log, and never one that came later', async (t) => {
  const { cashier, manager } = await openApi(t);
  await cashier.send(toItem('sale', bareSale()), toItem('sale', bareSale()));
  const list = async (filters) => (await manager.get('/flags', { storeId: 'store-1', ...filters })).data;
  const mark = async (body, storeId = 'store-1') =>
    (await manager.post(`/stores/${storeId}/flags/seen`, body)).data;
  const { flags, unseenCount } = await list();
  assert.equal(unseenCount, 4);

  assert.deepEqual(await mark({ seq: flags[1].seq }), { marked: 1 });
  assert.deepEqual(await mark({ seq: flags[1].seq }), { marked: 0 });
  assert.equal((await mark({ seq: flags[0].seq }, 'store-2')).code, 'flag_not_found');
  assert.deepEqual(
    (await list()).flags.map(({ seenByName }) => seenByName),
    [null, manager.user.displayName, null, null],
  );

  const later = bareSale();
  await cashier.send(toItem('sale', later));
  assert.deepEqual(await mark({ seq: flags[0].seq, andEarlier: true }), { marked: 3 });
  const left = await list({ unseen: true });
  assert.deepEqual([left.unseenCount, left.flags.map(({ entityId }) => entityId)], [2, [later.id, later.id]]);
  const logged = await readAll(manager, '/audit', 'entries', { action: 'flag.seen', user: 'manager' });
  assert.deepEqual(logged.map(({ details }) => details.flag ?? details.qty).sort(), [3, flags[1].code]);
});

test("the log's people include those who left, and nobody from another store", async (t) => {
  const { server, manager } = await openApi(t);
  await saveUser(server.services, { id: 'picker', active: false });
  await saveUser(server.services, {
    id: 'away',
    password: 'demo',
    roles: ['cashier'],
    storeIds: ['store-2'],
  });
  const ids = (await manager.get('/audit/users', { storeId: 'store-1' })).data.users.map(({ id }) => id);
  assert.deepEqual([ids.includes('picker'), ids.includes('away')], [true, false]);
});

test('the database refuses to change or delete the log, the ledger, seals and movements', async (t) => {
  const { server, cashier } = await openApi(t);
  await cashier.send(toItem('sale', createTill()()));
  for (const table of ['audit_entries', 'ledger', 'seals', 'stock_movements']) {
    await assert.rejects(server.db.updateTable(table).set({ store_id: 'store-2' }).execute(), /append-only/);
    await assert.rejects(server.db.deleteFrom(table).execute(), /append-only/);
  }
});
