import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readUsers } from './company.js';
import { connectTryton } from './index.js';

test('a posting of an unknown kind is refused at both steps', async () => {
  const connector = connectTryton({ url: 'http://127.0.0.1:1/erp', username: 'pos', password: 'secret' });
  const refusal = { code: 'erp_refused', details: { cause: { code: 'unknown_kind', name: 'barter' } } };
  await assert.rejects(connector.postGoods([{ kind: 'barter' }]), refusal);
  await assert.rejects(connector.postMoney([{ kind: 'barter' }]), refusal);
});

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
