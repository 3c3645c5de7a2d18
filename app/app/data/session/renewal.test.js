import assert from 'node:assert/strict';
import { test } from 'node:test';
import { saveUser } from '../../../../server/company/staff/users.js';
import { flagsOf } from '../../../../testing/api.js';
import { createClock } from '../../../../testing/server.js';
import { openShop, sellForCash } from '../../../../testing/shop.js';
import { approve, changeOwnPin } from '../approvals/index.js';

const HOUR_MS = 3_600_000;
const stopped = () => ({ clock: createClock('2026-07-14T08:00:00Z') });
const signIn = ({ data }, username) => data.session.signIn({ username, password: 'demo' });
const sessionOf = ({ data }) => data.session.state.getState();
const askPin = ({ data }, pin) =>
  approve(data, { approverId: 'manager', pin, subject: { action: 'discount', entityId: 's' } });

test('the 72 hours run from the last contact, with a warning through the last 12', async (t) => {
  const { server, device } = await openShop(t, stopped());
  const pass = async (hours) => {
    server.clock.advance(hours * HOUR_MS);
    await device.data.session.checkExpiry();
  };
  for (let hour = 0; hour < 71; hour += 1) {
    await pass(1);
    await device.data.sync.once();
  }
  device.network.offline = true;
  await pass(59);
  assert.equal(sessionOf(device).endsAt, null);
  await pass(1);
  assert.equal(sessionOf(device).endsAt, '2026-07-20T07:00:00.000Z');
  await pass(11.9);
  await device.restart();
  await sellForCash(device.data);

  device.network.offline = false;
  assert.equal(await device.data.sync.once(), true);
  assert.equal(sessionOf(device).endsAt, null);
  device.network.offline = true;
  await pass(72);
  assert.equal(sessionOf(device).endedBy, 'expired');
});

test('syncing renews only whoever is signed in, and for 30 days at most', async (t) => {
  const { server, device } = await openShop(t, { ...stopped(), device: { username: 'picker' } });
  await device.signIn('cashier');
  for (let halfDay = 0; halfDay < 59; halfDay += 1) {
    server.clock.advance(12 * HOUR_MS);
    await device.data.sync.once();
  }
  assert.equal(sessionOf(device).endsAt, '2026-08-13T08:00:00.000Z');
  device.network.offline = true;
  await assert.rejects(signIn(device, 'picker'), { code: 'connection_needed' });
  const token = device.data.session.token();
  server.clock.advance(12 * HOUR_MS);
  await device.data.session.checkExpiry();
  assert.equal(sessionOf(device).endedBy, 'expired');
  assert.equal((await server.request({ method: 'POST', url: '/auth/renew', body: {}, token })).status, 401);
});

test('a device that learns of its revocation while syncing forgets every account and PIN', async (t) => {
  const { server, device } = await openShop(t, { device: { username: 'manager' } });
  await device.signIn('cashier');
  await (await server.signIn('manager')).post(`/devices/${device.data.deviceId}/revoke`);
  await saveUser(server.services, { id: 'cashier', password: 'another one' });
  await device.data.sync.once();
  assert.equal(sessionOf(device).endedBy, 'revoked');
  device.network.offline = true;
  await assert.rejects(signIn(device, 'manager'), { code: 'connection_needed' });
  assert.equal(device.vault.values.size, 0);
});

test("a reset password stops working at the device's next contact, whoever is signed in", async (t) => {
  const { server, device } = await openShop(t, { device: { username: 'manager' } });
  await device.signIn('picker');
  await device.signIn('cashier');
  await saveUser(server.services, { id: 'manager', password: 'another one' });
  await device.data.sync.once();
  device.network.offline = true;
  await assert.rejects(signIn(device, 'manager'), { code: 'connection_needed' });
  await signIn(device, 'picker');
});

test("a changed PIN takes the old one's place in the device's other store too", async (t) => {
  const { device, addDevice } = await openShop(t, { device: { username: 'manager' } });
  for (const storeId of ['store-2', 'store-1']) {
    await device.data.session.chooseStore(storeId);
    await device.data.sync.once();
  }
  const office = await addDevice({ username: 'manager' });
  await assert.rejects(changeOwnPin(office.data, { password: 'demo', pin: '000000' }), { code: 'pin_weak' });
  await changeOwnPin(office.data, { password: 'demo', pin: '135790' });
  await device.data.sync.once();
  device.network.offline = true;
  await device.data.session.chooseStore('store-2');
  await assert.rejects(askPin(device, '246810'), { code: 'pin_wrong' });
  await askPin(device, '135790');
});

test('an untrusted device needs the server for a PIN, until a manager has entered theirs online', async (t) => {
  const { server, device } = await openShop(t);
  await (await server.signIn('manager')).post(`/devices/${device.data.deviceId}/distrust`);
  await device.data.sync.once();
  device.network.offline = true;
  await assert.rejects(askPin(device, '246810'), { code: 'device_untrusted' });

  device.network.offline = false;
  await assert.rejects(askPin(device, '999111'), { code: 'pin_wrong' });
  const online = await askPin(device, '246810');
  await device.data.sync.once();
  device.network.offline = true;
  assert.equal((await askPin(device, '246810')).salt, online.salt);
});

test("one person's sale goes out unflagged under the next person on the device", async (t) => {
  const { server, device } = await openShop(t);
  const sale = await sellForCash(device.data);
  await device.signIn('picker');
  assert.equal(device.data.sync.state.getState().pending, 0);
  assert.deepEqual(await flagsOf(server, sale.id), []);
});

test('each person keeps their own store, and a newly granted one shows at the next sync', async (t) => {
  const { server, device } = await openShop(t, { device: { username: 'manager' } });
  await device.data.session.chooseStore('store-2');
  await device.signIn('cashier');
  await saveUser(server.services, { id: 'cashier', storeIds: ['store-1', 'store-2'] });
  await device.data.sync.once();
  const { store, stores } = sessionOf(device);
  assert.deepEqual([store.id, stores.map(({ id }) => id)], ['store-1', ['store-1', 'store-2']]);
  await signIn(device, 'manager');
  assert.equal(sessionOf(device).store.id, 'store-2');
});
