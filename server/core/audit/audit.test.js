import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApi } from '../../../testing/api.js';
import { bareSale, createTill, toItem } from '../../../testing/sales.js';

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

test('the database refuses to change or delete the log, the ledger, seals and movements', async (t) => {
  const { server, cashier } = await openApi(t);
  await cashier.send(toItem('sale', createTill()()));
  for (const table of ['audit_entries', 'ledger', 'seals', 'stock_movements']) {
    await assert.rejects(server.db.updateTable(table).set({ store_id: 'store-2' }).execute(), /append-only/);
    await assert.rejects(server.db.deleteFrom(table).execute(), /append-only/);
  }
});
