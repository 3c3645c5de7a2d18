import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { foreignSale } from '../../../testing/history.js';
import { startServer } from '../../../testing/server.js';

let server;
let manager;

before(async () => {
  server = await startServer({ listen: false, jobs: false });
  manager = await server.signIn('manager');
  await manager.send(
    foreignSale('a'),
    foreignSale('b'),
    foreignSale('c', { cashierId: 'manager', createdAt: '2026-07-14T21:59:00Z' }),
    foreignSale('d', { createdAt: '2026-07-14T22:00:00Z' }),
    foreignSale('e', { storeId: 'store-2', cashierId: 'manager' }),
    foreignSale('f', { createdAt: '2025-12-31T12:00:00Z' }),
  );
});
after(() => server.stop());

const listed = async (client, query) => {
  const { sales, cursor, hasMore } = (await client.get('/sales', { limit: 2, ...query })).data;
  return sales.map(({ id }) => id).join('') + (hasMore ? await listed(client, { ...query, cursor }) : '');
};

test('GET /sales pages newest first, by store, business day and cashier', async () => {
  assert.equal(await listed(manager, { storeId: 'store-1' }), 'dcbaf');
  assert.equal(await listed(manager, { storeId: 'store-1', date: '2026-07-14' }), 'cba');
  assert.equal(await listed(manager, { date: '', cashier: 'manager' }), 'ce');
  assert.equal(await listed(manager, {}), 'dcebaf');
});

test('a listed sale has the fields of the data model', async () => {
  const [sale] = (await manager.get('/sales', { date: '2026-07-15' })).data.sales;
  const { status, syncState, total, cartDiscount, cancelReason, lines, payments } = sale;
  assert.deepEqual(
    [status, syncState, total, cartDiscount, cancelReason],
    ['paid', 'synced', '2.00', '0.00', null],
  );
  assert.deepEqual([lines[0].lineTotal, payments[0].saleId], ['2.00', 'd']);
});

test('a cashier reads their own store only, a picker nothing, and a bad filter is named', async () => {
  const [cashier, picker] = [await server.signIn('cashier'), await server.signIn('picker')];
  assert.equal(await listed(cashier, {}), 'dcbaf');
  assert.equal((await cashier.get('/sales', { storeId: 'store-2' })).status, 403);
  assert.deepEqual((await cashier.get('/stores/store-1/ledger/sale', { saleId: 'e' })).data, { entries: [] });
  assert.equal((await picker.get('/sales')).status, 403);
  for (const field of ['date', 'cursor'])
    assert.equal((await cashier.get('/sales', { [field]: 'yesterday' })).data.field, field);
});

test('totals are kept by day, month and year, with a perpetual total', async () => {
  const totals = async (query) =>
    (await manager.get('/stores/store-1/totals', query)).data.totals.map(
      (row) => `${row.period} ${row.sales} ${row.total} ${row.perpetualTotal}`,
    );
  assert.deepEqual(await totals({ from: '2026-01-01' }), [
    '2026-07-14 3 6.00 8.00',
    '2026-07-15 1 2.00 10.00',
  ]);
  assert.deepEqual(await totals({ by: 'month' }), ['2025-12 1 2.00 2.00', '2026-07 4 8.00 10.00']);
  assert.deepEqual(await totals({ by: 'year', to: '2025-12-31' }), ['2025 1 2.00 2.00']);
});
