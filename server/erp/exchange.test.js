import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApi } from '../../testing/api.js';
import { bareSale, toItem } from '../../testing/sales.js';

test('a read that breaks keeps no sale from the ERP, and shows as a problem', async (t) => {
  const { server, cashier } = await openApi(t, { config: { logLevel: 'silent' } });
  const posted = [];
  // It has none of the other reads, so each of those throws a TypeError.
  server.services.erp.connector = {
    name: 'Broken',
    reads: ['stores', 'users', 'locations', 'products', 'stock', 'orders'],
    posts: ['sale'],
    readStores: async () => [{ id: 'store-1' }],
    postGoods: async (postings) => posted.push(...postings.map(({ reference }) => reference)),
    postMoney: async () => {},
  };
  const sale = bareSale();
  await cashier.send(toItem('sale', sale));
  await server.services.jobs.run('erp');

  const { pending, problem, syncedAt } = (await cashier.get('/stores/store-1/erp')).data;
  assert.deepEqual([posted, pending, syncedAt], [[`sale:${sale.id}`], 0, null]);
  assert.match(problem, /not a function/);
});
