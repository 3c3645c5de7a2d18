import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { spawnServer } from '../../testing/cli.js';
import { startWithTryton } from '../../testing/erp/tryton.js';
import { openShop } from '../../testing/erp/shop.js';
import { startServer } from '../../testing/server.js';
import { assertSettled } from '../../testing/tryton/assertions.js';
import { PASSWORD } from '../../testing/tryton/company.js';
import { createProxy, isWrite } from '../../testing/tryton/proxy.js';
import { LEASE_MS } from './lease.js';

const proxy = createProxy();
let erp;
let shop;

const startAnother = async (t, options) => {
  const server = await startServer({
    demo: false,
    jobs: false,
    listen: false,
    config: erp.config,
    ...options,
  });
  t.after(() => server.stop());
  return server;
};

before(async () => {
  erp = await startWithTryton({ through: proxy.listen, persistent: true });
  shop = await openShop(erp.server, 'manager', PASSWORD);
});
afterEach(() => (proxy.intercept = null));
after(async () => {
  await erp.stop();
  proxy.close();
});

test('each posting is made once though the answer to every write is lost after its commit', async () => {
  const [customer, internal] = await shop.orders();
  await shop.sell({ SOAP: '3', COFFEE: '1' }, { cartDiscount: '0.02', paid: { card: '5.00', cash: '6.65' } });
  await shop.receive((await shop.deliveries())[0], { COFFEE: '6', APPLES: '2' });
  await shop.pick(customer, { SOAP: '3' });
  await shop.pick(internal, { SOAP: '4' });
  await shop.count({ SOAP: '20', COFFEE: '18' });
  const stock = await shop.stock();

  let lost = 0;
  proxy.intercept = async (method, forward) => {
    const answer = await forward();
    // A refused call committed nothing, so losing its answer would only repeat it.
    if (!isWrite(method) || 'error' in JSON.parse(answer.body)) return answer;
    lost += 1;
  };
  while ((await shop.erp()).pending > 0) {
    assert.ok(lost < 80, 'a step is being repeated');
    await erp.exchange();
    assert.deepEqual(await shop.stock(), stock);
  }
  assert.ok(lost > 20);
  await assertSettled(erp, shop);
  assert.equal(await erp.tryton.admin.run('account.move', 'search_count', []), 1);
  const open = await erp.tryton.admin.find('stock.shipment.out', [], ['state', 'outgoing_moves.quantity']);
  assert.deepEqual(
    open.map((row) => [row.state, row['outgoing_moves.'].map(({ quantity }) => quantity)]),
    [
      ['waiting', [2]],
      ['done', [3]],
    ],
  );
});

test('a request that commits long after it was given up makes no second sale', async () => {
  await shop.sell({ COFFEE: '1' });
  let late;
  proxy.intercept = (method, forward) =>
    method === 'model.sale.sale.write' ? void (late = forward) : forward();
  await erp.exchange();
  proxy.intercept = async (method, forward) => {
    // It lands while the sale is still a draft, and could still take lines.
    if (method === 'model.sale.sale.quote') await late();
    return forward();
  };
  await assertSettled(erp, shop);
});

test("a backlog's request that commits late, after more sales have joined it, books each once", async () => {
  for (let count = 0; count < 6; count += 1) await shop.sell({ APPLES: '0.1' });
  let late;
  proxy.intercept = (method, forward) =>
    method === 'model.sale.sale.write' ? void (late = forward) : forward();
  await erp.exchange();
  await shop.sell({ APPLES: '0.1' });
  proxy.intercept = async (method, forward) => {
    // It lands just ahead of the second try's own write.
    if (method === 'model.sale.sale.write') await late();
    return forward();
  };
  await erp.exchange();
  proxy.intercept = null;
  await assertSettled(erp, shop);
});

test('two processes post a sale once, and one that stalls loses its turn', async (t) => {
  const other = await startAnother(t, { storage: erp.server.storage, clock: erp.server.clock });
  const runOther = () => other.services.jobs.run('erp');
  await shop.sell({ SOAP: '1' });

  let stalled;
  let resume;
  const hasStalled = new Promise((resolve) => (stalled = resolve));
  proxy.intercept = async (method, forward) => {
    const answer = await forward();
    if (method !== 'model.sale.sale.confirm') return answer;
    stalled();
    return new Promise((resolve) => (resume = () => resolve(answer)));
  };
  const first = erp.exchange();
  await hasStalled;

  // Meanwhile a slow ERP keeps no till waiting, and the other process keeps out.
  await shop.sell({ SOAP: '1' });
  proxy.calls.length = 0;
  await runOther();
  assert.deepEqual(proxy.calls, []);

  proxy.intercept = null;
  erp.server.clock.advance(LEASE_MS + 1);
  await runOther();
  assert.equal((await shop.erp()).pending, 0);
  proxy.calls.length = 0;
  resume();
  await first;
  assert.deepEqual(
    proxy.calls.filter(({ method }) => isWrite(method)),
    [],
  );
  await assertSettled(erp, shop);
});

test("a server killed between Tryton's commit of a backlog and its own does not book it again", async (t) => {
  for (let count = 0; count < 6; count += 1) await shop.sell({ COFFEE: '1' });
  const committed = new Promise((resolve) => {
    proxy.intercept = async (method, forward) => {
      const answer = await forward();
      return method === 'model.account.move.post' ? new Promise(resolve) : answer;
    };
  });
  const { erpUrl, erpUser, erpPassword } = erp.config;
  const doomed = await spawnServer(
    [...erp.server.storage.flags, '--erp-url', erpUrl, '--erp-user', erpUser],
    {
      env: { WAREHOUSE_POS_ERP_PASSWORD: erpPassword },
    },
  );
  t.after(() => doomed.kill('SIGKILL'));
  await committed;
  await doomed.kill('SIGKILL');

  proxy.intercept = null;
  assert.equal((await shop.erp()).pending, 6);
  await shop.sell({ COFFEE: '1' });
  erp.server.clock.advance(LEASE_MS);
  await assertSettled(erp, shop);
});

test('a sale is booked though Tryton lost the tasks that it had queued', async () => {
  await erp.tryton.stop();
  await erp.tryton.start({ losingTasks: true });
  await shop.sell({ COFFEE: '1' });
  await assertSettled(erp, shop);
});

test('a Tryton that never answers holds up neither a sign-in nor a stop', async () => {
  proxy.intercept = () => new Promise(() => {});
  const round = erp.server.services.jobs.run('erp');
  await assert.rejects(erp.server.signIn('cashier', { password: PASSWORD }), { code: 'erp_unavailable' });
  await erp.server.restart();
  await round;
});

test('a server that lost its data finds its replays in Tryton, and posts none again', async (t) => {
  const restored = await startAnother(t);
  const exchange = () => restored.services.jobs.run('erp');
  await exchange();
  const again = await openShop(restored, 'manager', PASSWORD);
  const sales = shop.sent.filter(({ entityType }) => entityType === 'sale');
  const results = await again.client.send(sales.map((item) => ({ ...item, replay: true })));
  assert.deepEqual(new Set(results.map(({ status }) => status)), new Set(['ok']));

  proxy.calls.length = 0;
  await exchange();
  assert.deepEqual(
    proxy.calls.filter(({ method }) => isWrite(method)),
    [],
  );
  const { pending, failed } = await again.erp();
  assert.deepEqual([pending, failed], [0, 0]);
  assert.deepEqual(await again.stock(), await erp.books.stock());
});
