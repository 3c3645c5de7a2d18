import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SESSION_MS, stretch, verifierOf } from '../../../rules/index.js';
import { openApi } from '../../../testing/api.js';
import { approveAs } from '../../../testing/sales.js';
import { writeStore } from '../../core/db/writeStore.js';
import { checkApproval } from './approvals.js';
import { hashPassword, matchesPassword } from './passwords.js';
import { saveUser } from './users.js';

const FEED = '/stores/store-1/catalog';

const tryLogin = (server, body, remoteAddress) =>
  server.request({
    method: 'POST',
    url: '/auth/login',
    body: { username: 'cashier', password: 'demo', deviceId: 'cashier-device', ...body },
    remoteAddress,
  });

test('sign-in gives the profile and stores, and the database holds neither password nor token', async (t) => {
  const { server, cashier } = await openApi(t);
  assert.deepEqual(cashier.user, {
    id: 'cashier',
    erpUserId: 'cashier',
    displayName: 'Caisse',
    roles: ['cashier'],
    storeIds: ['store-1'],
    locale: 'fr',
  });
  assert.deepEqual(
    cashier.stores.map(({ id, taxMode }) => [id, taxMode]),
    [['store-1', 'inclusive']],
  );
  const tokens = JSON.stringify(await server.db.selectFrom('tokens').selectAll().execute());
  assert.ok(tokens.includes('cashier-device') && !tokens.includes(cashier.token));
  const hashes = await server.db.selectFrom('users').select('password_hash').execute();
  assert.equal(new Set(hashes.map((row) => row.password_hash)).size, 5, 'one password, five salts');
  assert.equal((await tryLogin(server, { username: ' Cashier ' })).status, 200);
});

test('a password is hashed at the full cost unless a test lowers it', async () => {
  const stored = await hashPassword('crème brûlée');
  assert.match(stored, /^scrypt\$8192\$8\$10\$/);
  assert.ok(await matchesPassword('crème brûlée'.normalize('NFD'), stored));
  assert.ok(!(await matchesPassword('creme brulee', stored)));
});

test('a wrong password and an unknown name get the same answer, and a bad request names its field', async (t) => {
  const { server } = await openApi(t);
  for (const body of [{ password: 'wrong' }, { username: 'nobody' }]) {
    const { status, data } = await tryLogin(server, body);
    assert.deepEqual([status, data], [401, { code: 'wrong_credentials', message: 'Wrong credentials' }]);
  }
  const { status, data } = await tryLogin(server, { password: 7 });
  assert.deepEqual([status, data.code, data.field], [400, 'invalid', 'password']);
});

test('a token lasts 72 hours', async (t) => {
  const { server, cashier } = await openApi(t);
  server.clock.set(Date.parse(cashier.expiresAt) - 1);
  assert.ok(Math.abs(Date.parse(cashier.expiresAt) - Date.now() - SESSION_MS) < 60_000);
  assert.equal((await cashier.get(FEED)).status, 200);
  server.clock.advance(1);
  assert.equal((await cashier.get(FEED)).status, 401);
});

test('a changed store, a new password and a disabled account take effect at once', async (t) => {
  const { server, cashier, manager } = await openApi(t);
  await saveUser(server.services, { id: 'cashier', storeIds: ['store-2'] });
  assert.equal((await cashier.get(FEED)).status, 403);
  await saveUser(server.services, { id: 'cashier', password: 'another one' });
  assert.equal((await cashier.get(FEED)).status, 401);

  await saveUser(server.services, { id: 'manager', active: false });
  assert.equal((await manager.get(FEED)).status, 401);
  assert.equal((await tryLogin(server, { username: 'manager' })).status, 401);
});

test('a name that passes to another user leaves the first one their id', async (t) => {
  const { server } = await openApi(t);
  const account = { username: 'till', roles: ['cashier'], storeIds: ['store-1'] };
  await saveUser(server.services, { ...account, id: 'first', password: 'first password' });
  await saveUser(server.services, { ...account, id: 'second', password: 'second password' });
  assert.equal((await server.signIn('till', { password: 'second password' })).user.id, 'second');
  assert.equal((await tryLogin(server, { username: 'till', password: 'first password' })).status, 401);
});

test('guessing is stopped, and locks out neither colleagues nor the victim on their own device', async (t) => {
  const { server } = await openApi(t);
  const guesses = await Promise.all(
    Array.from({ length: 30 }, (_, index) =>
      tryLogin(server, { password: `guess ${index}`, deviceId: `new-${index}` }),
    ),
  );
  const judged = guesses.filter(({ status }) => status === 401).length;
  assert.ok(judged >= 10 && judged < 14, `${judged} guesses were judged`);
  const locked = await tryLogin(server, { deviceId: 'new-device' });
  assert.deepEqual([locked.status, locked.data.code], [429, 'sign_in_locked']);
  assert.ok(Number(locked.headers['retry-after']) > 0);

  assert.equal((await server.signIn('cashier')).user.id, 'cashier');
  assert.equal((await tryLogin(server, { username: 'picker', deviceId: 'new-device' })).status, 200);
  assert.equal((await tryLogin(server, { deviceId: 'elsewhere' }, '127.0.0.2')).status, 200);
  server.clock.advance(5 * 60_000);
  assert.equal((await tryLogin(server, { deviceId: 'new-device' })).status, 200);
});

test('trying many names is stopped too, while many right sign-ins at once all pass', async (t) => {
  const { server } = await openApi(t);
  const atOnce = async (length, body) =>
    (await Promise.all(Array.from({ length }, (_, index) => tryLogin(server, body(index))))).map(
      ({ status }) => status,
    );
  assert.deepEqual(await atOnce(64, (index) => ({ deviceId: `till-${index}` })), Array(64).fill(200));
  assert.equal((await atOnce(60, (index) => ({ username: `name-${index}` }))).at(-1), 429);
  assert.equal((await tryLogin(server, { deviceId: 'till-7' })).status, 200);
});

test('a new PIN needs the password, reaches devices as a verifier only, and leaves old approvals valid', async (t) => {
  const { server, cashier, manager } = await openApi(t);
  const subject = { action: 'discount', entityId: 'a-sale' };
  const signedBefore = await approveAs(cashier, subject);
  const { cursor } = (await cashier.get(FEED)).data;

  assert.equal(
    (await manager.post('/auth/pin', { password: 'wrong', pin: '135790' })).data.code,
    'wrong_password',
  );
  assert.equal((await manager.post('/auth/pin', { password: 'demo', pin: '1357' })).data.field, 'pin');
  assert.equal((await manager.post('/auth/pin', { password: 'demo', pin: '135790' })).status, 200);

  const { data } = await cashier.get(FEED, { since: cursor });
  const { pin } = data.stores[0].staff.find(({ id }) => id === 'manager');
  const key = await stretch('135790', pin);
  assert.equal(pin.verifier, verifierOf(key));
  assert.ok(!JSON.stringify(data).includes(key));

  const doubt = (approval, expected = subject) =>
    writeStore(
      server.services,
      'store-1',
      async (write) => (await checkApproval(write, approval, expected)).reason,
    );
  assert.equal(await doubt(signedBefore), null);
  assert.equal(await doubt(await approveAs(cashier, subject, { pin: '135790' })), null);
  assert.equal(await doubt(await approveAs(cashier, subject, { pin: '246810' })), 'approval_invalid');
  assert.equal(await doubt(signedBefore, { ...subject, entityId: 'another-sale' }), 'approval_invalid');
  assert.equal(await doubt(null), 'approval_missing');
  await saveUser(server.services, { id: 'manager', roles: ['cashier'] });
  assert.equal(await doubt(signedBefore), 'approver_not_manager');
});

test('a forwarded address counts only when it comes from a trusted proxy', async (t) => {
  // The addresses are only labels on injected requests.
  const [proxy, other] = ['127.0.0.2', '127.0.0.3'];
  const { server } = await openApi(t, { config: { trustProxy: proxy } });
  const login = async (remoteAddress, forwardedFor, password) => {
    const body = { username: 'picker', password, deviceId: `new-${forwardedFor}` };
    const headers = { 'x-forwarded-for': forwardedFor };
    return (await server.request({ method: 'POST', url: '/auth/login', body, headers, remoteAddress }))
      .status;
  };
  for (let guess = 0; guess < 10; guess += 1) {
    await login(proxy, '127.0.1.1', 'wrong');
    await login(other, `127.0.2.${guess}`, 'wrong');
  }
  assert.equal(await login(proxy, '127.0.1.1', 'demo'), 429);
  assert.equal(await login(proxy, '127.0.1.2', 'demo'), 200);
  assert.equal(await login(other, '127.0.2.99', 'demo'), 429);
});

test('an account that is disabled while its PIN is being set stays disabled', async (t) => {
  const { server } = await openApi(t);
  await Promise.all([
    saveUser(server.services, { id: 'manager', pin: '135790' }),
    saveUser(server.services, { id: 'manager', active: false }),
  ]);
  assert.equal((await tryLogin(server, { username: 'manager' })).status, 401);
});

test('a change of account that was cut short reaches the tills when it is made again', async (t) => {
  const { server, cashier } = await openApi(t);
  const feed = async (since) => (await cashier.get('/stores/store-1/catalog', { since })).data;
  const { cursor } = await feed();
  const disable = (services) =>
    saveUser(services, { id: 'manager', active: false }, { action: 'user.disabled' });
  const dying = { ...server.services, clock: { now: () => assert.fail('the process died') } };
  await assert.rejects(disable(dying), /died/);
  await disable(server.services);
  const [store] = (await feed(cursor)).stores;
  assert.deepEqual(
    store.staff.filter(({ pin }) => pin),
    [],
  );
});

test('a password that is replaced while it is being checked opens no session', async (t) => {
  const { server } = await openApi(t);
  const { services } = server;
  await saveUser({ ...services, config: {} }, { id: 'picker', password: 'slow to check' });
  const checking = services.erp.authenticate({ username: 'picker', password: 'slow to check' });
  await server.db.updateTable('users').set({ password_hash: null }).where('id', '=', 'picker').execute();
  assert.equal(await checking, null);
});
