import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApi } from '../../../testing/api.js';
import { startServer } from '../../../testing/server.js';
import { listProducts } from '../../company/products/products.js';
import { saveUser } from '../../company/staff/users.js';
import { newSetUpCode } from './setUp.js';

const CLERK = { username: 'clerk', password: 'long enough', roles: ['cashier'], storeIds: ['store-1'] };
const TEA = { sku: 'TEA', name: 'Tea', price: '2.4', taxRate: '20' };

const open = async (t) => {
  const { server, manager } = await openApi(t);
  const as =
    ({ token }) =>
    async (route, body) => {
      const [method, url] = route.split(' ');
      return (await server.request({ method, url, body, token })).data;
    };
  await saveUser(server.services, {
    id: 'local',
    password: 'demo',
    roles: ['manager'],
    storeIds: ['store-1'],
  });
  const call = as(manager);
  return {
    server,
    call,
    callAsLocal: as(await server.signIn('local')),
    logged: async (action) => (await call(`GET /audit?storeId=store-1&action=${action}`)).entries,
    bySku: async (storeId, sku) => (await listProducts(server.db, storeId)).find((each) => each.sku === sku),
  };
};

const fault = ({ code, field }) => [code, field];

test('an empty server is set up once, by whoever has the code that it printed last', async (t) => {
  const server = await startServer({ demo: false, listen: false, jobs: false });
  t.after(() => server.stop());
  const health = async () => (await server.request({ url: '/health' })).data.setUp;
  const send = async (code, manager) => {
    const body = {
      code,
      store: { name: 'Épicerie du coin' },
      manager: { username: 'boss', password: 'long enough', ...manager },
    };
    return (await server.request({ method: 'POST', url: '/set-up', body })).data;
  };
  const [old, code] = [await newSetUpCode(server.services), await newSetUpCode(server.services)];
  assert.equal(await health(), true);
  for (const wrong of ['', old]) assert.deepEqual(fault(await send(wrong)), ['wrong_code', 'code']);
  assert.deepEqual(fault(await send(code, { pin: '123456' })), ['pin_weak', 'pin']);

  const tries = await Promise.all([send(code.toLowerCase()), send(code, { username: 'rival' })]);
  assert.deepEqual(
    tries.flatMap(({ storeIds = [] }) => storeIds),
    ['epicerie-du-coin'],
  );
  assert.equal((await server.db.selectFrom('users').select('id').execute()).length, 1);
  assert.equal((await send(code)).code, 'already_set_up');
  assert.deepEqual([await health(), await newSetUpCode(server.services)], [undefined, null]);
});

test('the second of two managers to save is told what the first one changed', async (t) => {
  const { call, callAsLocal } = await open(t);
  const { product } = await call('PUT /stores/store-1/products/tea', TEA);
  const user = await call('POST /staff', CLERK);
  const [store] = (await call('GET /stores')).stores;
  const location = await call('PUT /stores/store-1/locations', { code: 'Z-9' });
  const terminal = await call('PUT /stores/store-2/terminals', { id: 'T1', address: '127.0.0.1' });
  const edits = [
    ['PUT /stores/store-1/products/tea', { version: product.version }, 'name'],
    [`PATCH /staff/${user.id}`, { version: user.version }, 'displayName'],
    ['PATCH /stores/store-1', { version: store.version }, 'receiptFooter'],
    ['PUT /stores/store-1/locations', { code: 'Z-9', version: location.version }, 'zone'],
  ];
  for (const [route, body, field] of edits) {
    const answers = await Promise.all([
      call(route, { ...body, [field]: 'A' }),
      callAsLocal(route, { ...body, [field]: 'B' }),
    ]);
    const refused = answers.filter(({ code }) => code === 'changed_meanwhile');
    assert.equal(refused.length, 1, route);
    assert.equal(refused[0].details.current[field], refused[0] === answers[0] ? 'B' : 'A');
  }
  const move = { id: 'T1', address: '127.0.0.1:9', version: terminal.version };
  assert.equal((await call('PUT /stores/store-2/terminals', move)).address, '127.0.0.1:9');
  assert.equal((await call('PUT /stores/store-2/terminals', move)).code, 'changed_meanwhile');
  const [{ details }] = (await call('GET /audit?action=store.terminal_moved')).entries;
  assert.deepEqual(details.before, { address: '127.0.0.1:8888' });
  assert.deepEqual(fault(await call('PUT /stores/store-1/locations', { code: 'Z-9' })), ['taken', 'code']);
});

test('a change goes to all stores at the same price for the customer, and the old price is kept', async (t) => {
  const { call, callAsLocal, bySku, logged } = await open(t);
  const put = (body, as = call) => as('PUT /stores/store-1/products/tea', { ...body, allStores: true });
  const prices = async () => [(await bySku('store-1', 'TEA')).price, (await bySku('store-2', 'TEA')).price];
  const added = await put(TEA);
  assert.deepEqual(await prices(), ['2.40', '2.00']);
  const raised = await put({ price: '2.50', version: added.product.version });
  assert.deepEqual(await prices(), ['2.50', '2.0833']);
  const [{ userId, details }] = await logged('catalog.price_changed');
  assert.deepEqual([userId, details.oldPrice], ['manager', '2.40']);

  await put({ price: '3', version: raised.product.version }, callAsLocal);
  assert.deepEqual(await prices(), ['3.00', '2.0833']);
});

test('a new product overwrites no other, here or in another store', async (t) => {
  const { call, bySku } = await open(t);
  await call('PUT /stores/store-2/products/theirs', { ...TEA, name: 'Their tea' });
  const { leftOut } = await call('PUT /stores/store-1/products/tea', { ...TEA, allStores: true });
  assert.deepEqual([leftOut.length, (await bySku('store-2', 'TEA')).name], [1, 'Their tea']);
  assert.deepEqual(fault(await call('PUT /stores/store-1/products/twin', { ...TEA, sku: 'tea' })), [
    'taken',
    'sku',
  ]);
  assert.equal((await call('PUT /stores/store-1/products/tea', TEA)).code, 'changed_meanwhile');
  assert.deepEqual(fault(await call('PUT /stores/store-1/products/x', { sku: 'X', name: 'X' })), [
    'invalid',
    'price',
  ]);
});

test('a manager grants only their own stores, and reaches into no other through an account', async (t) => {
  const { call, callAsLocal } = await open(t);
  const both = ['store-1', 'store-2'];
  const change = (user, changes) =>
    callAsLocal(`PATCH /staff/${user.id}`, { ...changes, version: user.version });
  assert.deepEqual(fault(await callAsLocal('POST /staff', { ...CLERK, storeIds: both })), [
    'forbidden',
    'storeIds',
  ]);
  const clerk = await callAsLocal('POST /staff', { ...CLERK, id: 'manager', pin: '135790' });
  assert.notEqual(clerk.id, 'manager');
  assert.equal((await change(clerk, { storeIds: both })).code, 'forbidden');
  assert.equal((await change(clerk, { storeIds: [] })).code, 'no_store');

  const shared = await call('POST /staff', { ...CLERK, username: 'shared', storeIds: both });
  for (const changes of [
    { password: 'taken over' },
    { roles: ['manager'] },
    { active: false },
    { storeIds: ['store-1'] },
  ])
    assert.equal((await change(shared, changes)).code, 'forbidden');
  const gone = await change(shared, { storeIds: ['store-2'] });
  assert.deepEqual(gone.storeIds, ['store-2']);
  assert.equal((await change(gone, { storeIds: both })).code, 'user_not_found');

  const { users } = await callAsLocal('GET /staff');
  assert.ok(!users.some(({ id }) => id === shared.id));
  const self = users.find(({ id }) => id === 'local');
  assert.deepEqual(fault(await change(self, { roles: ['cashier'] })), ['own_access', 'roles']);
  assert.deepEqual(fault(await change(self, { active: false })), ['own_access', 'active']);
});

test('of two accounts added at once under one username, the second is refused', async (t) => {
  const { call, callAsLocal } = await open(t);
  const answers = await Promise.all([call('POST /staff', CLERK), callAsLocal('POST /staff', CLERK)]);
  assert.deepEqual(answers.map(({ code, username }) => code ?? username).sort(), ['clerk', 'user_exists']);
});

test('a new store belongs to the manager who added it', async (t) => {
  const { call, callAsLocal } = await open(t);
  const { id } = await callAsLocal('POST /stores', { name: 'Store 1', id: 'store-2', taxMode: 'exclusive' });
  const idsOf = async (as) => (await as('GET /stores')).stores.map((store) => store.id);
  assert.deepEqual([id, await idsOf(callAsLocal)], ['store-1-2', ['store-1', 'store-1-2']]);
  assert.deepEqual(await idsOf(call), ['store-1', 'store-2']);
});

test('what an ERP owns is listed with its name and refused, and the other settings still change', async (t) => {
  const { server, call } = await open(t);
  const [{ version }] = (await call('GET /stores')).stores;
  server.services.erp.connector = { name: 'Tryton', reads: ['stores', 'users', 'locations', 'products'] };
  for (const url of ['/staff', '/stores', '/stores/store-1/products', '/stores/store-1/locations'])
    assert.equal((await call(`GET ${url}`)).ownedBy, 'Tryton');
  const changes = {
    'PUT /stores/store-1/products/tea': TEA,
    'POST /staff': CLERK,
    'PATCH /staff/cashier': { version },
    'POST /stores': { name: 'New' },
    'PATCH /stores/store-1': { name: 'New', version },
    'PUT /stores/store-1/locations': { code: 'Z-9' },
    'POST /stores/store-1/import/preview': { name: 'a.csv', base64: '' },
  };
  for (const [route, body] of Object.entries(changes))
    assert.equal((await call(route, body)).code, 'erp_owns', route);
  assert.equal((await call('PATCH /stores/store-1', { discountLimit: '30', version })).discountLimit, '30');
});

test('an upload is asked one question at a time, and its columns are remembered', async (t) => {
  const { call, bySku, logged } = await open(t);
  const fileOf = (price) => ({
    name: 'a.csv',
    base64: Buffer.from(`Nr;Ware;Preis\nK1;Käse;${price}`, 'latin1').toString('base64'),
  });
  const preview = (answers, price = '4,20') =>
    call('POST /stores/store-1/import/preview', { ...fileOf(price), answers });
  const answers = {};
  assert.equal((await preview(answers)).question.ask, 'encoding');
  answers.encoding = 'windows-1252';
  assert.equal((await preview(answers)).question.ask, 'headings');
  answers.columns = { 1: 'sku', 2: 'name', 3: 'price' };
  assert.equal((await preview(answers)).question.field, 'taxRate');
  answers.taxRate = '5.5';
  const { version, counts } = await preview(answers);
  assert.deepEqual([counts.added, await bySku('store-1', 'K1')], [1, undefined]);
  await call('POST /stores/store-1/import', { ...fileOf('4,20'), answers, version });
  assert.equal((await bySku('store-1', 'K1')).name, 'Käse');
  assert.equal((await logged('catalog.imported'))[0].userId, 'manager');

  const again = { encoding: 'windows-1252' };
  const next = await preview(again, '4,50');
  assert.deepEqual(next.records[0].changes, [{ field: 'price', from: '4.20', to: '4.50' }]);
  const stored = await call('GET /stores/store-1/products/K1');
  await call('PUT /stores/store-1/products/K1', { price: '4.80', version: stored.version });
  const late = await call('POST /stores/store-1/import', {
    ...fileOf('4,50'),
    answers: again,
    version: next.version,
  });
  assert.deepEqual([late.code, (await bySku('store-1', 'K1')).price], ['preview_outdated', '4.80']);
});

test("the demo's export imports again with no change", async (t) => {
  const { call } = await open(t);
  for (const id of ['store-1', 'store-2']) {
    const base64 = Buffer.from(await call(`GET /stores/${id}/export?language=fr`)).toString('base64');
    const { counts, records, problems, question } = await call(`POST /stores/${id}/import/preview`, {
      name: 'a.csv',
      base64,
    });
    assert.deepEqual([question, problems, records], [undefined, [], []]);
    assert.ok(counts.unchanged > 50);
  }
});
