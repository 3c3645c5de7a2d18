import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApi } from '../../../testing/api.js';

const TEA = { name: 'Tea', kind: 'nth', nth: 2, percent: '50', categories: ['Tea'] };

const openPromotions = async (t) => {
  const api = await openApi(t);
  const { server, manager } = api;
  const put = (path, body) =>
    server.request({ method: 'PUT', url: `/stores/store-1/${path}`, token: manager.token, body });
  const logOf = async (id) =>
    (await server.db.selectFrom('audit_entries').selectAll().where('entity_id', '=', id).execute())
      .map(({ action, user_id: userId, details }) => ({ action, userId, ...JSON.parse(details) }))
      .sort((a, b) => a.action.localeCompare(b.action));
  return { ...api, put, logOf };
};

test('a promotion is added, changed and removed, each in the log and in the feed of its own store', async (t) => {
  const { manager, cashier, put, logOf } = await openPromotions(t);
  const { cursor } = (await cashier.get('/stores/store-1/catalog')).data;
  const fed = async () => (await cashier.get('/stores/store-1/catalog', { since: cursor })).data.promotions;

  const added = await put('promotions/tea', { ...TEA, price: '9', until: '2027-01-31' });
  const changed = await put('promotions/tea', { ...TEA, percent: 60, version: added.data.version });
  assert.deepEqual(await fed(), [{ id: 'tea', revision: 2, ...TEA, percent: '60' }]);
  const listed = async (store) => (await manager.get(`/stores/${store}/promotions`)).data.promotions;
  assert.deepEqual((await listed('store-1'))[0], changed.data);
  assert.ok((await listed('store-2')).every(({ id }) => id !== 'tea'));

  await manager.post('/stores/store-1/promotions/tea/remove', { version: changed.data.version });
  assert.deepEqual(await fed(), [{ id: 'tea', revision: 3, removed: true }]);
  const [created, removed, updated] = await logOf('tea');
  assert.deepEqual([created.userId, removed.before.percent], ['manager', '60']);
  assert.deepEqual(
    [updated.before, updated.after],
    [
      { percent: '50', until: '2027-01-31' },
      { percent: '60', until: null },
    ],
  );
});

test('a second manager overwrites nothing unseen, and the same form sent twice changes nothing', async (t) => {
  const { manager, put, logOf } = await openPromotions(t);
  const { version } = (await put('promotions/tea', TEA)).data;
  assert.equal((await put('promotions/tea', TEA)).data.version, version);
  await put('promotions/tea', { ...TEA, percent: '60', version });
  const late = await put('promotions/tea', { ...TEA, percent: '70', version });
  const removal = await manager.post('/stores/store-1/promotions/tea/remove', { version });
  for (const { data } of [late, removal]) assert.equal(data.code, 'changed_meanwhile');
  assert.equal((await logOf('tea')).length, 2);
});

test('bad terms are refused by their field', async (t) => {
  const { put } = await openPromotions(t);
  const cases = [
    ['promotions/a', { ...TEA, percent: '101' }, 'percent'],
    ['promotions/a', { ...TEA, percent: '0' }, 'percent'],
    ['promotions/a', { ...TEA, nth: null }, 'nth'],
    ['promotions/a', { ...TEA, kind: 'bundle', qty: 3 }, 'price'],
    ['promotions/a', { ...TEA, name: ' ' }, 'name'],
    ['promotions/a', { ...TEA, categories: [] }, 'categories'],
    ['promotions/a', { ...TEA, from: '2027-02-01', until: '2027-01-31' }, 'until'],
    ['promotions/short-date', TEA, 'id'],
    ['markdown-keys/a', { name: 'All', percent: '150' }, 'percent'],
  ];
  for (const [path, body, field] of cases) {
    const { data } = await put(path, body);
    assert.equal(data.field, field);
  }
});
