import assert from 'node:assert/strict';
import { cpSync, rmSync } from 'node:fs';
import { test } from 'node:test';
import { DAY_MS } from '../../../../rules/index.js';
import { saveUser } from '../../../../server/company/staff/users.js';
import { restoredAt } from '../../../../server/core/feed/restores.js';
import { createStore } from '../../../../server/company/stores/stores.js';
import { countRows } from '../../../../testing/api.js';
import { takeBackup } from '../../../../testing/cardShop.js';
import { cancelWithPin, returnWithPin } from '../../../../testing/history.js';
import { startServer } from '../../../../testing/server.js';
import { openShop, salesOnServer, sellForCash, stockOnDevice } from '../../../../testing/shop.js';
import { adoptServer } from './adopt.js';

/** Puts another demo server, with the same stores and passwords, at the device's address. Gives what reaches it. */
const swapServer = async (t, device, options) => {
  const other = await startServer({ jobs: false, listen: false, ...options });
  t.after(() => other.stop());
  const received = [];
  device.network.intercept = (request) => {
    received.push(request);
    return other.transport(request);
  };
  return { other, received };
};

const forgetIdentity = (server) => server.db.deleteFrom('settings').where('key', '=', 'identity').execute();

test('at another server a till keeps its session and its work, and sends nothing', async (t) => {
  const { server, device } = await openShop(t);
  await sellForCash(device.data);
  const { other, received } = await swapServer(t, device);
  const data = await device.restart();

  assert.equal(await data.sync.once(), false);
  await sellForCash(data);
  await data.session.signOut();
  await data.session.signIn({ username: 'cashier', password: 'demo' });
  await data.sync.once();
  const { online, otherServerId, pending, failed } = data.sync.state.getState();
  assert.deepEqual([online, otherServerId, pending, failed], [false, other.services.identity.id, 2, 0]);
  assert.ok(received.length > 0);
  for (const { url, body, headers } of received) {
    assert.deepEqual([url, body, headers.authorization], ['/health', undefined, undefined]);
  }

  device.network.intercept = null;
  assert.equal(await data.sync.once(), true);
  assert.equal(data.sync.state.getState().otherServerId, null);
  assert.equal((await salesOnServer(server)).length, 2);
});

test('a server that is swapped between two requests stores nothing and signs nobody out', async (t) => {
  const { device } = await openShop(t);
  await sellForCash(device.data);
  const { other } = await swapServer(t, device);
  await device.data.sync.once();
  assert.equal(await countRows(other, 'outbox_items'), 0);
  assert.equal(device.data.session.state.getState().user.id, 'cashier');
  assert.deepEqual(await device.data.db.all('SELECT 1 FROM outbox WHERE attempts > 0'), []);
});

test('only a manager adopts a replacement, which then gets every sale', async (t) => {
  const { device } = await openShop(t);
  const { data } = device;
  const before = await stockOnDevice(data);
  await sellForCash(data);
  await data.sync.once();
  await sellForCash(data);
  const { other } = await swapServer(t, device);
  await data.sync.once();

  await assert.rejects(adoptServer(data, { username: 'manager', password: 'no' }), {
    code: 'wrong_credentials',
  });
  await assert.rejects(adoptServer(data, { username: 'cashier', password: 'demo' }), {
    code: 'cannot_adopt',
  });
  await data.sync.once();
  assert.equal(await countRows(other, 'outbox_items'), 0);

  await adoptServer(data, { username: 'manager', password: 'demo' });
  assert.equal(await (await device.restart()).sync.once(), true);
  assert.equal((await salesOnServer(other)).length, 2);
  assert.equal(await stockOnDevice(device.data), before - 2);
  assert.equal(await restoredAt(other.db, 'store-1'), null);
});

test('a replacement that knows none of the staff stores their sales', async (t) => {
  const { device } = await openShop(t);
  const { data } = device;
  await sellForCash(data);
  await data.sync.once();
  await sellForCash(data);
  const { other } = await swapServer(t, device, { demo: false });
  await createStore(other.services, { id: 'store-1' });
  const boss = { username: 'boss', password: 'long enough' };
  await saveUser(other.services, { id: 'boss', ...boss, roles: ['manager'], storeIds: ['store-1'] });

  await adoptServer(data, boss);
  assert.equal(await data.sync.once(), true);
  assert.deepEqual(
    (await salesOnServer(other)).map(({ cashierId }) => cashierId),
    ['cashier', 'cashier'],
  );
});

test('a backup from before identities is recognised', async (t) => {
  const { server, addDevice } = await openShop(t, { persistent: true, device: { username: null } });
  const folder = server.storage.config.data;
  await forgetIdentity(server);
  await server.pause();
  cpSync(folder, `${folder}.backup`, { recursive: true });
  t.after(() => rmSync(`${folder}.backup`, { recursive: true }));
  await server.start();
  for (let day = 0; day < 12; day += 1) {
    await server.signIn('picker');
    await forgetIdentity(server);
    await server.restart();
  }
  const device = await addDevice();
  await sellForCash(device.data);
  await device.data.sync.once();

  await server.pause();
  rmSync(folder, { recursive: true });
  cpSync(`${folder}.backup`, folder, { recursive: true });
  await server.start();
  await device.data.sync.once();
  await device.signIn('cashier');
  assert.equal((await salesOnServer(server)).length, 1);
});

test('a device from before identities knows its own server from another', async (t) => {
  const { server, device } = await openShop(t);
  await device.data.db.run("DELETE FROM meta WHERE key = 'serverId'");
  await swapServer(t, device);
  const data = await device.restart();
  await sellForCash(data);
  await data.sync.once();
  assert.ok(data.sync.state.getState().otherServerId);

  device.network.intercept = null;
  assert.equal(await data.sync.once(), true);
  assert.equal(data.ownServer.claim(), server.services.identity.id);
});

test('a cursor that the server signed shows a restore made by hand, once', async (t) => {
  const { server, device } = await openShop(t, { persistent: true });
  const manager = await server.signIn('manager');
  const restore = await takeBackup(t, server);
  await sellForCash(device.data);
  await device.data.sync.once();
  const { cursor } = (await manager.get('/stores/store-1/catalog')).data;
  await restore();
  await device.data.sync.once();
  await server.restart();
  assert.equal((await manager.get('/stores/store-1/catalog', { since: cursor })).status, 409);
  const { entries } = (await manager.get('/audit', { storeId: 'store-1', action: 'store.restored' })).data;
  assert.equal(entries.length, 1);
});

test('after a restore a till sends every entry that it holds, however old, and none counts twice', async (t) => {
  const { server, device } = await openShop(t, { persistent: true });
  const before = await stockOnDevice(device.data);
  await cancelWithPin(device.data, (await sellForCash(device.data)).id);
  await device.data.sync.once();
  const restore = await takeBackup(t, server);
  const returned = await sellForCash(device.data);
  await cancelWithPin(device.data, (await sellForCash(device.data)).id);
  const passDays = async (days) => {
    await device.data.sync.once();
    server.clock.advance(days * DAY_MS);
    await device.restart();
    await device.signIn('cashier');
  };
  await passDays(20);
  await returnWithPin(device.data, returned.id);
  await sellForCash(device.data);
  await passDays(20);
  assert.equal((await device.data.db.all("SELECT 1 FROM outbox WHERE entity_type = 'sale'")).length, 1);

  await restore();
  await device.signIn('cashier');
  assert.equal(await device.data.sync.once(), true);
  assert.deepEqual([(await salesOnServer(server)).length, await countRows(server, 'ledger')], [4, 7]);
  assert.equal(await stockOnDevice(device.data), before - 1);
  const logged = await server.db
    .selectFrom('audit_entries')
    .select('id')
    .where('action', 'like', 'sale.%')
    .execute();
  assert.equal(logged.length, 7);
  assert.equal(await countRows(server, 'flags'), 0);
});
