import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isSignedBy, stretch } from '../../../../rules/index.js';
import { saveUser } from '../../../../server/company/staff/users.js';
import { unavailable } from '../../../../server/erp/errors.js';
import { createClock } from '../../../../testing/server.js';
import { openShop, salesOnServer, sellForCash } from '../../../../testing/shop.js';
import { approve, changeOwnPin, listApprovers } from '../approvals/index.js';
import { listQueue } from '../outbox/queue.js';

const HOUR_MS = 3_600_000;
const stopped = () => ({ clock: createClock('2026-07-14T08:00:00Z') });
const signIn = ({ data }, username, password = 'demo') => data.session.signIn({ username, password });
const sessionOf = ({ data }) => data.session.state.getState();
const askPin = ({ data }, pin) =>
  approve(data, { approverId: 'manager', pin, subject: { action: 'discount', entityId: 's' } });

test('a refused sign-in writes no session, and a first one needs the server', async (t) => {
  const { device } = await openShop(t, { device: { username: null } });
  await assert.rejects(signIn(device, 'cashier', 'nope'), { code: 'wrong_credentials' });
  device.network.offline = true;
  await assert.rejects(signIn(device, 'cashier'), { code: 'connection_needed' });
  assert.equal(device.vault.values.size, 0);
});

test('an offline sign-in checks the password, is audited, and its sales sync later', async (t) => {
  const { server, device } = await openShop(t);
  await device.data.session.signOut();
  device.network.offline = true;
  await device.restart();
  assert.equal(sessionOf(device).user, null);
  await assert.rejects(signIn(device, 'cashier', 'nope'), { code: 'wrong_credentials' });
  await signIn(device, ' Cashier ');
  await sellForCash(device.data);

  device.network.offline = false;
  await device.data.sync.once();
  assert.equal((await salesOnServer(server)).length, 1);
  const entries = await server.db
    .selectFrom('audit_entries')
    .select('details')
    .where('action', '=', 'session.signed_in')
    .execute();
  assert.ok(entries.some(({ details }) => JSON.parse(details).offline));
});

test('with the ERP out of reach, only someone who signed in here before comes in', async (t) => {
  const { server, device } = await openShop(t);
  await device.data.session.signOut();
  server.services.erp.authenticate = () => Promise.reject(unavailable('it is stopped'));
  await assert.rejects(signIn(device, 'picker'), { code: 'connection_needed' });
  await signIn(device, 'cashier');
  await sellForCash(device.data);
  await device.data.sync.once();
  assert.equal((await salesOnServer(server)).length, 1);
});

test('the session ends after 72 hours, even if the clock is set back', async (t) => {
  const { device } = await openShop(t, stopped());
  device.network.offline = true;
  device.clock.advance(71 * HOUR_MS);
  await sellForCash(device.data);
  device.clock.shift(-70 * HOUR_MS);
  await device.restart();
  assert.equal(sessionOf(device).user.id, 'cashier');

  device.clock.advance(2 * HOUR_MS);
  await device.restart();
  assert.equal(sessionOf(device).endedBy, 'expired');
  await assert.rejects(signIn(device, 'cashier'), { code: 'connection_needed' });
  assert.equal((await listQueue(device.data)).length, 1);
});

test('a clock that is set back and then put right loses and gains nothing', async (t) => {
  const { server, device } = await openShop(t, stopped());
  for (const shiftMs of [-30 * HOUR_MS, 30 * HOUR_MS]) {
    server.clock.advance(HOUR_MS);
    device.clock.shift(shiftMs);
    assert.equal(device.data.clock.now(), server.clock.now());
  }
});

test('a sleep that looks like a clock being put right does not move the sales made before it', async (t) => {
  const { server, device } = await openShop(t, stopped());
  const sell = async () => {
    server.clock.advance(60_000);
    return [(await sellForCash(device.data)).id, new Date(server.clock.now()).toISOString()];
  };
  device.clock.shift(-HOUR_MS);
  const before = await sell();
  await device.data.clock.save();
  server.clock.advance(55 * 60_000);
  await device.restart();
  const after = await sell();
  await device.data.sync.once();

  const moved = server.db
    .selectFrom('stock_movements')
    .select(['source_id', 'at'])
    .where('kind', '=', 'sale');
  const times = new Map((await moved.execute()).map((row) => [row.source_id, row.at]));
  for (const [id, at] of [before, after]) assert.equal(times.get(id), at);
});

test('a sale made while the clock ran ahead moves stock at the time it really happened', async (t) => {
  const { server, device } = await openShop(t, stopped());
  server.clock.advance(HOUR_MS);
  const before = await sellForCash(device.data);
  server.clock.advance(HOUR_MS);
  device.clock.shift(24 * HOUR_MS);
  const during = await sellForCash(device.data);
  server.clock.advance(HOUR_MS);
  await device.data.sync.once();

  const movedAt = async ({ id }) =>
    (
      await server.db
        .selectFrom('stock_movements')
        .select('at')
        .where('source_id', '=', id)
        .executeTakeFirst()
    ).at;
  assert.deepEqual(
    [await movedAt(before), await movedAt(during)],
    ['2026-07-14T09:00:00.000Z', '2026-07-14T10:00:00.000Z'],
  );
  assert.equal(device.data.clock.now(), server.clock.now());
});

test('a 401 forgets the user and keeps the outbox, which goes out under the next sign-in', async (t) => {
  const { server, device } = await openShop(t);
  await sellForCash(device.data);
  await saveUser(server.services, { id: 'cashier', active: false });
  await device.data.sync.once();
  assert.equal(sessionOf(device).endedBy, 'revoked');
  assert.equal((await listQueue(device.data))[0].attempts, 0);
  device.network.offline = true;
  await assert.rejects(signIn(device, 'cashier'), { code: 'connection_needed' });

  device.network.offline = false;
  await device.signIn('receiver');
  assert.equal((await salesOnServer(server))[0].cashierId, 'cashier');
});

test('a sync forgets whoever lost access, so airplane mode readmits nobody', async (t) => {
  const { server, device } = await openShop(t, { device: { username: 'manager' } });
  await device.signIn('cashier');
  await saveUser(server.services, { id: 'manager', active: false });
  await device.data.sync.once();
  device.network.offline = true;
  await assert.rejects(signIn(device, 'manager'), { code: 'connection_needed' });
  assert.deepEqual(listApprovers(device.data), []);
  assert.equal(device.vault.values.size, 1);
});

test('a device that learns of its revocation forgets everyone who signed in on it', async (t) => {
  const { server, device } = await openShop(t, { device: { username: 'picker' } });
  await device.signIn('cashier');
  await (await server.signIn('manager')).post(`/devices/${device.data.deviceId}/revoke`);
  await assert.rejects(signIn(device, 'cashier'), { code: 'device_revoked' });
  device.network.offline = true;
  await assert.rejects(signIn(device, 'picker'), { code: 'connection_needed' });
});

test('a password that the server no longer takes opens nothing offline either', async (t) => {
  const { server, device } = await openShop(t);
  await device.data.session.signOut();
  await saveUser(server.services, { id: 'cashier', password: 'another one' });
  await assert.rejects(signIn(device, 'cashier'), { code: 'wrong_credentials' });
  device.network.offline = true;
  await assert.rejects(signIn(device, 'cashier'), { code: 'connection_needed' });
});

test('the chosen store is remembered', async (t) => {
  const { device } = await openShop(t, { device: { username: null } });
  await signIn(device, 'manager');
  assert.equal(sessionOf(device).store, null);
  await device.data.session.chooseStore('store-2');
  await device.data.session.signOut();
  await device.restart();
  await signIn(device, 'manager');
  assert.equal(sessionOf(device).store.id, 'store-2');
});

test('a PIN approves offline, and the device holds nothing that could sign for it', async (t) => {
  const { device } = await openShop(t);
  device.network.offline = true;
  const approval = await askPin(device, '246810');
  const key = await stretch('246810', { salt: approval.salt, rounds: 10_000 });
  assert.ok(isSignedBy(key, approval));
  assert.ok(!isSignedBy(key, { ...approval, subject: { ...approval.subject, entityId: 'other' } }));
  assert.ok(![...device.vault.values.values()].join().includes(key));
  assert.ok(!device.driver.connection.serialize().includes('verifier'));
});

test('five wrong PINs lock approval for a growing delay that survives a restart', async (t) => {
  const { device } = await openShop(t, stopped());
  for (let tries = 0; tries < 5; tries += 1)
    await assert.rejects(askPin(device, '000000'), { code: 'pin_wrong' });
  await device.restart();
  await assert.rejects(askPin(device, '246810'), { code: 'pin_locked', details: { seconds: 30 } });
  device.clock.advance(30_000);
  await assert.rejects(askPin(device, '000000'), { code: 'pin_wrong' });
  await assert.rejects(askPin(device, '246810'), { code: 'pin_locked', details: { seconds: 60 } });
  device.clock.advance(60_000);
  await askPin(device, '246810');
  assert.equal(
    (await device.data.db.all("SELECT 1 FROM audit_entries WHERE action = 'approval.failed'")).length,
    6,
  );
});

test("a manager's new PIN reaches the store's other devices", async (t) => {
  const { device, addDevice } = await openShop(t);
  const office = await addDevice({ username: 'manager' });
  await assert.rejects(changeOwnPin(office.data, { password: 'nope', pin: '135790' }), {
    code: 'wrong_password',
  });
  await assert.rejects(changeOwnPin(office.data, { password: 'demo', pin: '13579' }), { code: 'pin_format' });
  await changeOwnPin(office.data, { password: 'demo', pin: '135790' });
  await device.data.sync.pull();
  await assert.rejects(askPin(device, '246810'), { code: 'pin_wrong' });
  await askPin(device, '135790');
});

test('a database from a newer version is refused, untouched', async (t) => {
  const { device } = await openShop(t);
  const { connection } = device.driver;
  connection.pragma('user_version = 999');
  const before = connection.serialize();
  await assert.rejects(device.restart(), { code: 'database_newer' });
  assert.ok(before.equals(connection.serialize()));
});
