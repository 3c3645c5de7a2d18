import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApi } from '../../../testing/api.js';
import { saveUser } from '../staff/users.js';

const FEED = '/stores/store-1/catalog';

test('revoking a device ends every session on it and refuses sign-in, until it is reinstated', async (t) => {
  const { server, cashier, manager } = await openApi(t);
  const lost = { deviceId: 'lost' };
  const sessions = [await server.signIn('cashier', lost), await server.signIn('picker', lost)];
  for (let tap = 0; tap < 2; tap += 1) assert.equal((await manager.post('/devices/lost/revoke')).status, 200);

  for (const session of sessions) assert.equal((await session.get(FEED)).status, 401);
  assert.equal((await cashier.get(FEED)).status, 200);
  await assert.rejects(server.signIn('counter', lost), { code: 'device_revoked' });
  const { devices } = (await manager.get('/devices', { storeId: 'store-1' })).data;
  assert.deepEqual(
    devices.filter(({ revokedAt }) => revokedAt).map(({ id, userId }) => [id, userId]),
    [['lost', 'picker']],
  );
  assert.equal((await manager.get('/audit', { action: 'device.revoked' })).data.entries.length, 1);

  await manager.post('/devices/lost/reinstate');
  assert.equal((await sessions[0].get(FEED)).status, 401);
  assert.equal((await (await server.signIn('cashier', lost)).get(FEED)).status, 200);
});

test("a manager can revoke neither the device in their hand nor another store's sessions", async (t) => {
  const { server, cashier, manager } = await openApi(t);
  assert.equal((await manager.post(`/devices/${manager.deviceId}/revoke`)).data.code, 'own_device');

  await saveUser(server.services, {
    id: 'second',
    password: 'demo',
    roles: ['manager'],
    storeIds: ['store-2'],
  });
  const outsider = await server.signIn('second');
  assert.equal((await outsider.post(`/devices/${cashier.deviceId}/revoke`)).status, 404);
  await server.signIn('second', { deviceId: cashier.deviceId });
  await outsider.post(`/devices/${cashier.deviceId}/revoke`);
  assert.equal((await cashier.get(FEED)).status, 200);
});
