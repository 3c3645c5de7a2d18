import assert from 'node:assert/strict';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { DAY_MS, Refusal } from '../../../../rules/index.js';
import { verifySeals } from '../../../../server/core/seals/verify.js';
import { countRows } from '../../../../testing/api.js';
import { cancelWithPin } from '../../../../testing/history.js';
import { createClock } from '../../../../testing/server.js';
import { openShop, salesOnServer, sellForCash, stockOnDevice, until } from '../../../../testing/shop.js';
import { listQueue, resolveItem, retryItems, syncStateOf } from '../outbox/queue.js';
import { createTransport } from '../api/transport.js';

const badge = ({ data }) => {
  const { pending, failed } = data.sync.state.getState();
  return { pending, failed };
};
const times = async (count, step) => {
  const results = [];
  for (let done = 0; done < count; done += 1) results.push(await step());
  return results;
};
const sellOffline = async (device, count) => {
  device.network.offline = true;
  const sales = await times(count, () => sellForCash(device.data));
  await device.data.sync.push();
  device.network.offline = false;
  return sales;
};
/** Changes the items of each outbox request on their way to the server. */
const rewriteItems = (device, rewrite) => {
  device.network.intercept = (request, send) =>
    send(
      request.url === '/sync/outbox'
        ? { ...request, body: JSON.stringify(rewrite(JSON.parse(request.body))) }
        : request,
    );
};
const spoil = (device, sale) =>
  rewriteItems(device, (items) =>
    items.map((item) => (item.entityId === sale.id ? { ...item, payload: {} } : item)),
  );

test('a sale whose reply is lost is stored once, and counts once in stock all along', async (t) => {
  const { server, device } = await openShop(t, { device: { http: true } });
  const before = await stockOnDevice(device.data);
  await sellForCash(device.data);
  server.faults.dropReply({ times: 1 });
  await device.data.sync.push();
  await device.data.sync.pull();
  assert.deepEqual(badge(device), { pending: 1, failed: 0 });
  assert.equal(await stockOnDevice(device.data), before - 1);

  await device.data.sync.once();
  assert.equal((await salesOnServer(server)).length, 1);
  assert.equal(await stockOnDevice(device.data), before - 1);
  assert.deepEqual(await listQueue(device.data), []);
});

test('the network returns and Retry is tapped at the same moment', async (t) => {
  const { server, device } = await openShop(t);
  await sellOffline(device, 3);
  const { sync } = device.data;
  await Promise.all([sync.push(), retryItems(device.data), sync.push()]);
  assert.equal((await salesOnServer(server)).length, 3);
});

test('a link cut after two of five are acknowledged: three pending after a restart, then five with no tap', async (t) => {
  const { server, device } = await openShop(t, { device: { http: true } });
  await sellOffline(device, 2);
  await device.data.sync.push();
  await sellOffline(device, 3);
  const data = await device.restart();
  assert.deepEqual(badge(device), { pending: 3, failed: 0 });

  data.sync.start();
  await until(data.sync.state, ({ pending }) => pending === 0);
  assert.equal((await salesOnServer(server)).length, 5);
});

test('a refused item fails alone, shows its reason after five tries, and waits for Retry', async (t) => {
  const { server, device } = await openShop(t);
  const [, refused] = await sellOffline(device, 3);
  spoil(device, refused);
  await times(4, device.data.sync.push);
  assert.deepEqual(badge(device), { pending: 1, failed: 0 });
  await device.data.sync.push();
  assert.deepEqual(badge(device), { pending: 0, failed: 1 });
  const [item] = await listQueue(device.data);
  assert.deepEqual([item.label, item.attempts, item.lastError.field], [refused.number, 5, 'payload.id']);

  device.network.intercept = null;
  await device.data.sync.push();
  assert.equal((await salesOnServer(server)).length, 2);
  await retryItems(device.data, [item.id]);
  await device.data.sync.push();
  assert.equal(await syncStateOf(device.data, refused.id), 'synced');
});

test('what follows a refused sale waits for it, and uses up none of its own tries', async (t) => {
  const { server, device } = await openShop(t);
  const [sale] = await sellOffline(device, 1);
  await cancelWithPin(device.data, sale.id);
  rewriteItems(device, (items) =>
    items.map((item) => (item.entityType === 'sale' ? { ...item, payload: {} } : item)),
  );
  await times(5, device.data.sync.push);
  device.network.intercept = null;
  await device.data.sync.push();
  assert.deepEqual(
    (await listQueue(device.data)).map(({ entityType, attempts }) => [entityType, attempts]),
    [
      ['sale', 5],
      ['cancellation', 0],
    ],
  );

  await retryItems(device.data);
  await device.data.sync.push();
  assert.equal(await countRows(server, 'ledger'), 2);
});

test('an item that carries only audit entries syncs without showing in the badge', async (t) => {
  const { server, device } = await openShop(t);
  device.network.offline = true;
  await device.data.operate((op) => op.audit('cart.parked', 'sale', 'parked-cart'));
  await device.data.sync.push();
  assert.deepEqual(badge(device), { pending: 0, failed: 0 });
  device.network.offline = false;
  await device.data.sync.push();
  const { entries } = (await (await server.signIn('manager')).get('/audit', { entityId: 'parked-cart' }))
    .data;
  assert.equal(entries.length, 1);
});

test('the platform’s word that the network is back cuts the wait short', async (t) => {
  // Jitter that makes every wait last for days.
  const { server, device } = await openShop(t, { device: { random: () => 1_000_000 } });
  const { sync } = device.data;
  device.network.offline = true;
  await sellForCash(device.data);
  sync.start();
  await sync.once();
  device.network.offline = false;
  sync.setPlatformOnline(true);
  await until(sync.state, ({ pending }) => pending === 0);
  assert.equal(await countRows(server, 'ledger'), 1);
});

test('the last successful sync is still known offline after a restart', async (t) => {
  const { device } = await openShop(t, { clock: createClock('2026-07-14T08:00:00Z') });
  device.network.offline = true;
  device.clock.advance(60_000);
  const { sync } = await device.restart();
  await sync.once();
  assert.equal(sync.state.getState().lastSyncAt, '2026-07-14T08:00:00.000Z');
});

test('being offline is no attempt; time-outs and 5xx are, and go out by themselves afterwards', async (t) => {
  const { server, device } = await openShop(t);
  const [sale] = await sellOffline(device, 1);
  assert.equal((await listQueue(device.data))[0].attempts, 0);

  device.network.intercept = () => Promise.reject(new Refusal('timeout'));
  await times(2, device.data.sync.push);
  device.network.intercept = null;
  server.faults.fail({ times: 3 });
  await times(3, device.data.sync.push);
  assert.equal(await syncStateOf(device.data, sale.id), 'error');
  assert.equal((await listQueue(device.data))[0].resolvable, false);

  await device.data.sync.push();
  assert.equal(await syncStateOf(device.data, sale.id), 'synced');
});

test('a slow answer is a time-out over real HTTP', async (t) => {
  const { device } = await openShop(t, { device: { http: true } });
  const silent = createServer(() => {});
  await new Promise((resolve) => silent.listen(0, '127.0.0.1', resolve));
  t.after(() => silent.close());
  const send = createTransport({
    getServerUrl: () => `http://127.0.0.1:${silent.address().port}`,
    timeoutMs: 20,
  });
  await sellForCash(device.data);
  device.network.intercept = (request) => send(request);
  await device.data.sync.push();
  const [{ attempts, lastError }] = await listQueue(device.data);
  assert.deepEqual([attempts, lastError.code], [1, 'timeout']);
});

test("a Wi-Fi portal's answer neither acknowledges a sale nor ends the session", async (t) => {
  const { device } = await openShop(t);
  await sellForCash(device.data);
  for (const status of [200, 401]) {
    device.network.intercept = async () => ({
      status,
      headers: {},
      data: '<html>Sign in to the Wi-Fi</html>',
    });
    await device.data.sync.once();
  }
  assert.equal((await listQueue(device.data))[0].attempts, 0);
  assert.equal(device.data.sync.state.getState().online, false);
  assert.equal(device.data.session.state.getState().user.id, 'cashier');
});

test('one item that makes a whole request fail does not hold the others for good', async (t) => {
  const { server, device } = await openShop(t);
  const [poison] = await sellOffline(device, 4);
  device.network.intercept = async (request, send) =>
    request.body?.includes(poison.id) ? { status: 502, headers: {}, data: '' } : send(request);
  await times(8, device.data.sync.push);
  assert.equal((await salesOnServer(server)).length, 3);
});

test('a sale keeps its number, its day and its cashier, whoever sends it and when', async (t) => {
  const { server, device, addDevice } = await openShop(t, { clock: createClock('2026-07-14T10:00:00Z') });
  const other = await addDevice();
  const [[first], [second]] = [await sellOffline(device, 1), await sellOffline(other, 1)];
  assert.match(first.number, /^\w{5}-000001$/);
  assert.notEqual(first.number, second.number);

  await device.data.session.signOut();
  server.clock.advance(DAY_MS);
  await device.signIn('picker');
  const [{ number, cashierId, createdAt }] = await salesOnServer(server);
  assert.deepEqual([number, cashierId, createdAt], [first.number, 'cashier', '2026-07-14T10:00:00.000Z']);
});

test('only a manager resolves an item, only once it is in error, and its stock comes back', async (t) => {
  const { server, device } = await openShop(t);
  const before = await stockOnDevice(device.data);
  const [sale] = await sellOffline(device, 1);
  const [{ id }] = await listQueue(device.data);
  spoil(device, sale);
  await assert.rejects(resolveItem(device.data, id), { code: 'forbidden' });
  await device.signIn('manager');
  await assert.rejects(resolveItem(device.data, id), { code: 'not_resolvable' });
  await times(5, device.data.sync.push);

  await resolveItem(device.data, id, 'Entered again by hand');
  await device.data.sync.once();
  assert.equal(await stockOnDevice(device.data), before);
  assert.deepEqual(badge(device), { pending: 0, failed: 0 });
  const logged = await server.db
    .selectFrom('audit_entries')
    .selectAll()
    .where('entity_id', '=', sale.id)
    .execute();
  const resolved = logged.find(({ action }) => action === 'outbox.resolved');
  assert.equal(JSON.parse(resolved.details).payload.total, '2.00');
  assert.ok(logged.some(({ action }) => action === 'sale.paid'));

  // The log's copy of the sale keeps the till's chain whole.
  await sellForCash(device.data);
  await device.data.sync.once();
  assert.equal((await salesOnServer(server)).length, 1);
  assert.deepEqual(await verifySeals(server.services), []);
});

test('the database refuses to lose an unsent item or to change an audit entry', async (t) => {
  const { device } = await openShop(t);
  await sellOffline(device, 1);
  const { db } = device.data;
  await assert.rejects(db.run('DELETE FROM outbox'), /cannot be deleted/);
  await assert.rejects(db.run('DELETE FROM audit_entries'), /append-only/);
  await assert.rejects(db.run("UPDATE audit_entries SET user_id = 'x'"), /append-only/);
});

test('an operation that the server would refuse for its shape writes nothing', async (t) => {
  const { device } = await openShop(t);
  const count = () =>
    device.data.db.get('SELECT (SELECT count(*) FROM audit_entries) + count(*) AS rows FROM outbox');
  const before = await count();
  const operation = device.data.operate(async (op) => {
    op.audit('sale.paid', 'sale', 'x');
    await op.send({ entityType: 'sale', entityId: 'x', payload: { id: 'x' } });
  });
  await assert.rejects(operation, { code: 'invalid' });
  assert.deepEqual(await count(), before);
});
