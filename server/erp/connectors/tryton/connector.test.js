import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readUsers } from './company.js';

test('only a group gives a store, whatever warehouse a user picks for themselves', async () => {
  const user = (id, ...groups) => ({
    id,
    login: `u${id}`,
    warehouse: 7,
    'groups.': groups.map((name) => ({ name })),
  });
  const records = {
    'stock.location': [
      { id: 7, code: 'WH' },
      { id: 8, code: 'DP' },
    ],
    'res.user': [user(1, 'POS Cashier'), user(2, 'POS Cashier', 'POS Store DP')],
  };
  const users = await readUsers({ companyId: async () => 1, find: async (model) => records[model] }, []);
  assert.deepEqual(
    users.map(({ storeIds }) => storeIds),
    [[], ['warehouse-8']],
  );
});
