import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { businessDay, DAY_MS } from '../../rules/index.js';
import { spawnServer } from '../../testing/cli.js';
import { PASSWORD } from '../../testing/erp/company.js';
import { startLinkedServer } from '../../testing/erp/linkedServer.js';
import { startWithOdoo } from '../../testing/erp/odoo.js';
import { openShop } from '../../testing/erp/shop.js';
import { assertSettled } from '../../testing/odoo/assertions.js';
import { createProxy, isWrite } from '../../testing/odoo/proxy.js';
import { LEASE_MS } from './lease.js';

const proxy = createProxy();
let erp;
let shop;

const sellMany = async (count) => {
  for (let sold = 0; sold < count; sold += 1) await shop.sell({ APPLES: '0.105', COFFEE: '1' });
};

/** Cuts off the first `call`, and lets it reach Odoo just before the next `overtaken` does. */
const arriveLate = async (call, overtaken, meanwhile) => {
  let late;
  proxy.intercept = (each, forward) => (each === call ? void (late = forward) : forward());
  await erp.exchange();
  await meanwhile?.();
  proxy.intercept = async (each, forward) => {
    if (each === overtaken) {
      proxy.intercept = null;
      await late();
    }
    return forward();
  };
  await erp.exchange();
  assert.equal(proxy.intercept, null);
  return late;
};

before(async () => {
  erp = await startWithOdoo({ through: proxy.listen, persistent: true });
  shop = await openShop(erp.server, 'manager', PASSWORD);
});
afterEach(() => (proxy.intercept = null));
after(async () => {
  await erp.stop();
  proxy.close();
});

test('each posting is made once though the answer to every write is lost after its commit', async () => {
  const createdAt = new Date(Date.now() - 3 * DAY_MS).toISOString();
  const till = { tillSessionId: 'old', createdAt };
  await shop.sell({ SOAP: '3', COFFEE: '1' }, { ...till, paid: { voucher: '5.00', cash: '6.67' } });
  await shop.close(till);
  await shop.receive((await shop.deliveries())[0], { COFFEE: '6', APPLES: '2' });
  await shop.pick(
    (await shop.orders()).find(({ type }) => type === 'customer'),
    { SOAP: '3' },
  );
  await shop.count({ SOAP: '20', COFFEE: '16' });

  // A write that is safe to repeat is sent again at each try, so each is lost only the first time.
  const lost = new Set();
  proxy.intercept = async (call, forward, body) => {
    const answer = await forward();
    const request = call + body.replace(/"(ids|stop_at)":(\[[\d,]*\]|"[^"]*")/g, '');
    if (!isWrite(call) || lost.has(request)) return answer;
    lost.add(request);
  };
  // Reading at each of these tries would triple the test's time.
  const { connector } = erp.server.services.erp;
  const { reads } = connector;
  connector.reads = [];
  for (let tries = 0; (await shop.erp()).pending > 0; tries += 1) {
    assert.ok(tries < 60, 'a step is being repeated');
    await erp.exchange();
  }
  connector.reads = reads;
  assert.ok(lost.size > 15);
  proxy.intercept = null;
  await assertSettled(erp, shop);
  assert.deepEqual(await erp.books.totals(businessDay(shop.store, createdAt)), {
    taxes: [
      { rate: '5.5', net: '3.98', tax: '0.22' },
      { rate: '20', net: '6.22', tax: '1.25' },
    ],
    tenders: { cash: '6.67', card: '0.00', voucher: '5.00' },
  });
});

test('a merged order that commits late, with fewer sales than its retry, loses and doubles none', async () => {
  await sellMany(6);
  await arriveLate('pos.order.create', 'pos.order.create', () => sellMany(2));
  await assertSettled(erp, shop);
});

test('a merged transfer that commits late moves its goods once', async () => {
  await sellMany(6);
  await arriveLate('stock.picking.create', 'stock.picking.create', () => sellMany(1));
  await assertSettled(erp, shop);
});

test("a receipt's quantities that arrive late, before its validation or after, count once", async () => {
  await shop.receive((await shop.deliveries())[0], { COFFEE: '3' });
  const late = await arriveLate('stock.picking.write', 'stock.picking.button_validate');
  await late();
  await assertSettled(erp, shop);
});

test("a server killed between Odoo's commit of a backlog and its own posts none of it again", async (t) => {
  await sellMany(7);
  const committed = new Promise((resolve) => {
    proxy.intercept = async (call, forward) => {
      const answer = await forward();
      return call === 'pos.order.create' ? new Promise(resolve) : answer;
    };
  });
  const { erpUrl, erpPassword } = erp.config;
  const doomed = await spawnServer([...erp.server.storage.flags, '--erp', 'odoo', '--erp-url', erpUrl], {
    env: { WAREHOUSE_POS_ERP_PASSWORD: erpPassword },
  });
  t.after(() => doomed.kill('SIGKILL'));
  await committed;
  await doomed.kill('SIGKILL');

  proxy.intercept = null;
  assert.equal((await shop.erp()).pending, 7);
  await sellMany(1);
  erp.server.clock.advance(LEASE_MS);
  await assertSettled(erp, shop);
});

test('a server that lost its data finds its replays inside merged documents, in any order', async (t) => {
  const { server, exchange } = await startLinkedServer(erp.config);
  t.after(() => server.stop());
  const again = await openShop(server, 'manager', PASSWORD);
  const sales = shop.sent.filter(({ entityType }) => entityType === 'sale').reverse();
  proxy.calls.length = 0;
  for (const some of [sales.slice(0, 3), sales.slice(3)]) {
    await again.client.send(some.map((item) => ({ ...item, replay: true })));
    await exchange();
  }
  assert.deepEqual(proxy.calls.filter(isWrite), []);
  const { pending, failed } = await again.erp();
  assert.deepEqual([pending, failed], [0, 0]);
  assert.equal((await again.takings()).totals.length, sales.length);
  assert.deepEqual(await again.stock(), await erp.books.stock());
});

test('a key that Odoo no longer accepts keeps the sales waiting, and says why', async () => {
  await sellMany(1);
  await erp.disableUser('pos');
  await erp.exchange();
  const { pending, failed, problem } = await shop.erp();
  assert.deepEqual([pending, failed], [1, 0]);
  assert.match(problem, /API key/);
  await erp.edit('res.users', 'login', 'pos', { active: true });
  await assertSettled(erp, shop);
});

test('another version of Odoo is refused by name, and is sent nothing', async (t) => {
  const body = JSON.stringify({ version: '20.0', version_info: [20, 0] });
  proxy.intercept = (call, forward) =>
    call === 'json.version' ? { status: 200, type: 'application/json', body } : forward();
  proxy.calls.length = 0;
  const { server } = await startLinkedServer(erp.config);
  t.after(() => server.stop());
  assert.match((await server.db.selectFrom('erp_link').selectAll().executeTakeFirst()).problem, /Odoo 20\.0/);
  assert.deepEqual(proxy.calls, ['json.version']);
});
