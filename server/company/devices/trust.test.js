import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stretch, verifierOf } from '../../../rules/index.js';
import { OUTBOX_TYPES } from '../../../testing/accessTable.js';
import { flagsOf, levelOf, openApi, outcomes } from '../../../testing/api.js';
import { bareSale, nextId, toItem } from '../../../testing/sales.js';
import { createClock } from '../../../testing/server.js';
import { saveUser } from '../staff/users.js';
import { up } from '../../core/db/migrations/013-device-identity.js';
import { noteRestore } from '../../core/feed/restores.js';
import { saveStore } from '../stores/stores.js';
import { writeStore } from '../../core/db/writeStore.js';

const FEED = '/stores/store-1/catalog';
const PLAIN = { deviceSecret: null };

/** The demo's data in a store that, like a real one, trusts no device for its secret alone. */
const openRealStore = async (t) => {
  const api = await openApi(t, { clock: createClock('2026-07-14T08:00:00Z') });
  await writeStore(api.server.services, 'store-1', (write) => saveStore(write, { demo: false }));
  return api;
};

const holdsVerifier = async (client) => {
  const answers = [await client.get(FEED), await client.post('/auth/renew', {})];
  const [inFeed, inRenewal] = [
    answers[0].data.stores,
    answers[1].data.pins.filter(({ storeId }) => storeId === 'store-1'),
  ].map((part) => /salt|rounds|verifier/.test(JSON.stringify(part)));
  assert.equal(inFeed, inRenewal);
  return inFeed;
};

const askPin = (client, pin) => client.post('/stores/store-1/pin-check', { approverId: 'manager', pin });
const countBy = (author) => toItem('count', OUTBOX_TYPES.count.payload(author));

test('verifiers go to a device once a manager signs in on it, or trusts it from another', async (t) => {
  const { server, cashier, manager } = await openRealStore(t);
  const picker = await server.signIn('picker');
  assert.deepEqual([await holdsVerifier(picker), await holdsVerifier(manager)], [false, true]);
  await server.signIn('manager', { deviceId: picker.deviceId });
  assert.equal(await holdsVerifier(picker), true);

  const { cursor } = (await cashier.get(FEED)).data;
  await manager.post(`/devices/${cashier.deviceId}/trust`);
  assert.match(JSON.stringify((await cashier.get(FEED, { since: cursor })).data.stores), /verifier/);
  await manager.post(`/devices/${cashier.deviceId}/distrust`);
  assert.equal(await holdsVerifier(cashier), false);
  const { devices } = (await manager.get('/devices', { storeId: 'store-1' })).data;
  assert.deepEqual(Object.fromEntries(devices.map(({ id, trusted }) => [id, trusted])), {
    'cashier-device': false,
    'manager-device': true,
    'picker-device': true,
  });
});

test('the demo trusts a device that has a secret, and no other client', async (t) => {
  const { server, cashier, manager } = await openApi(t);
  const plain = await server.signIn('picker', PLAIN);
  assert.deepEqual([await holdsVerifier(cashier), await holdsVerifier(plain)], [true, false]);
  assert.equal((await manager.post(`/devices/${plain.deviceId}/trust`)).data.code, 'device_unproven');
});

test("naming a device's id gains neither its verifiers, its people nor its part of the feed", async (t) => {
  const { server, manager } = await openRealStore(t);
  for (const deviceSecret of [null, 'a secret of my own making']) {
    const picker = await server.signIn('picker', { deviceId: manager.deviceId, deviceSecret });
    assert.equal(await holdsVerifier(picker), false);
    assert.deepEqual(outcomes(await picker.send(countBy('manager'))), ['author_unproven']);
    assert.equal((await picker.get(FEED)).data.refundRequests, undefined);
  }
  assert.equal(await holdsVerifier(manager), true);
});

test('clients with no secret sign in, with or without an id, and each acts alone', async (t) => {
  const { server } = await openApi(t);
  const body = { username: 'counter', password: 'demo' };
  const { token } = (await server.request({ method: 'POST', url: '/auth/login', body })).data;
  const sent = await server.request({
    method: 'POST',
    url: '/sync/outbox',
    body: [countBy('counter')],
    token,
  });
  assert.deepEqual(outcomes(sent.data), ['ok']);

  const shared = { ...PLAIN, deviceId: 'web-shop' };
  const manager = await server.signIn('manager', shared);
  const counter = await server.signIn('counter', shared);
  assert.deepEqual(outcomes(await counter.send(countBy('counter'), countBy('manager'))), [
    'ok',
    'author_unproven',
  ]);

  const claimant = await server.signIn('counter', { deviceId: 'web-shop' });
  assert.deepEqual(outcomes(await claimant.send(countBy('manager'))), ['author_unproven']);
  assert.equal((await manager.get(FEED)).status, 401);
});

test('the server checks the PIN for an untrusted device, limits the tries, and then trusts it', async (t) => {
  const { server, cashier, manager } = await openRealStore(t);
  const guesser = await server.signIn('picker');
  const guesses = await Promise.all(Array.from({ length: 8 }, () => askPin(guesser, '999111')));
  assert.equal(guesses.filter(({ data }) => data.code === 'pin_wrong').length, 5);
  const { status, data } = await askPin(await server.signIn('picker', { deviceId: 'another' }), '246810');
  assert.deepEqual([status, data.code, data.details], [429, 'pin_locked', { seconds: 30 }]);
  assert.equal((await manager.get('/audit', { action: 'approval.failed' })).data.entries.length, 5);
  assert.equal(await holdsVerifier(guesser), false);

  const recipe = (await askPin(cashier, '246810')).data;
  const { pin } = (await cashier.get(FEED)).data.stores[0].staff.find(({ id }) => id === 'manager');
  assert.equal(pin.verifier, verifierOf(await stretch('246810', recipe)));
});

test('a run or a repeat is no PIN', async (t) => {
  const { server, manager } = await openApi(t);
  for (const pin of ['000000', '123456', '654321', '789012', '121212', '123123', '999999999999']) {
    const { status, data } = await manager.post('/auth/pin', { password: 'demo', pin });
    assert.deepEqual([pin, status, data.code, data.field], [pin, 400, 'pin_weak', 'pin']);
  }
  await assert.rejects(saveUser(server.services, { id: 'manager', pin: '123456' }), { code: 'pin_weak' });
  assert.equal((await manager.post('/auth/pin', { password: 'demo', pin: '123457' })).status, 200);
});

test("a cashier can neither count in the manager's name nor write the log for others", async (t) => {
  const { server, cashier, manager } = await openApi(t);
  const level = await levelOf(server, 'mai-101');
  const entry = (changes) => ({
    id: nextId('entry'),
    userId: 'cashier',
    deviceId: cashier.deviceId,
    action: 'cart.parked',
    entityType: 'cart',
    entityId: 'a-cart',
    at: new Date().toISOString(),
    ...changes,
  });
  const forged = [
    { userId: 'manager' },
    { userId: 'server' },
    { deviceId: manager.deviceId },
    { action: 'device.revoked' },
    { action: 'store_restored' },
  ].map(entry);
  assert.deepEqual(
    outcomes(
      await cashier.send(
        countBy('manager'),
        forged.map((each) => toItem('audit', {}, { audit: [each] })),
      ),
    ),
    ['author_unproven', ...Array(5).fill('audit_unproven')],
  );
  assert.equal(await levelOf(server, 'mai-101'), level);

  const sale = bareSale();
  const honest = entry();
  assert.deepEqual(outcomes(await cashier.send(toItem('sale', sale, { audit: [honest, ...forged] }))), [
    'ok',
  ]);
  assert.ok((await flagsOf(server, sale.id)).includes('audit_unproven'));
  const { entries } = (await manager.get('/audit', { entityId: 'a-cart' })).data;
  assert.deepEqual(
    entries.map(({ id }) => id),
    [honest.id],
  );
});

test("a sale in another's name is stored, flagged, and logged under both people", async (t) => {
  const { server, cashier, manager } = await openApi(t);
  const sale = bareSale({ cashierId: 'manager' });
  await cashier.send(toItem('sale', sale));
  assert.ok((await flagsOf(server, sale.id)).includes('author_unproven'));
  const [{ userId, senderId }] = (await manager.get('/audit', { entityId: sale.id })).data.entries;
  assert.deepEqual([userId, senderId], ['manager', 'cashier']);
});

test('only a restored server takes, and flags, the work of accounts and sign-ins that it may have lost', async (t) => {
  const { server, cashier } = await openApi(t);
  const items = [
    toItem('sale', bareSale({ cashierId: 'hired-since' })),
    { ...countBy('counter'), replay: true },
  ];
  assert.deepEqual(outcomes(await cashier.send(items)), ['forbidden', 'author_unproven']);
  await noteRestore(server.services);
  assert.deepEqual(outcomes(await cashier.send(items, countBy('counter'))), ['ok', 'ok', 'author_unproven']);
  for (const { entityId } of items) assert.ok((await flagsOf(server, entityId)).includes('author_unproven'));
});

test('wrong passwords that name a till leave its staff untouched', async (t) => {
  const { server, cashier } = await openApi(t);
  const body = { username: 'cashier', password: 'wrong', deviceId: cashier.deviceId };
  const guess = async () => (await server.request({ method: 'POST', url: '/auth/login', body })).status;
  for (let tries = 0; tries < 10; tries += 1) assert.equal(await guess(), 401);
  assert.equal(await guess(), 429);
  assert.equal((await server.signIn('cashier')).user.id, 'cashier');
});

test('a device of the first release stays trusted, and only one of its people can give it a secret', async (t) => {
  const { server } = await openRealStore(t);
  const old = { ...PLAIN, deviceId: 'old' };
  await server.signIn('counter', old);
  const cashier = await server.signIn('cashier', old);
  const { schema } = server.db;
  for (const table of ['device_secrets', 'device_users', 'pin_failures'])
    await schema.dropTable(table).execute();
  await schema.alterTable('devices').dropColumn('trusted').execute();
  for (const column of ['issued_at', 'revoked'])
    await schema.alterTable('tokens').dropColumn(column).execute();
  await up(server.db);

  assert.equal(await holdsVerifier(cashier), true);
  assert.deepEqual(outcomes(await cashier.send(countBy('counter'))), ['ok']);
  const stranger = await server.signIn('picker', {
    deviceId: 'old',
    deviceSecret: 'a secret of my own making',
  });
  assert.deepEqual(outcomes(await stranger.send(countBy('counter'))), ['author_unproven']);

  await cashier.post('/auth/renew', { deviceSecret: 'the secret of the upgraded app' });
  assert.equal((await stranger.get(FEED)).status, 401);
  assert.equal(await holdsVerifier(await server.signIn('picker', old)), false);
  assert.equal(await holdsVerifier(cashier), true);
});
