import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { SESSION_MS } from '../../../rules/index.js';
import { openApi } from '../../../testing/api.js';
import { bareSale, toItem } from '../../../testing/sales.js';
import { startServer } from '../../../testing/server.js';
import { saveLocations } from '../../company/products/locations.js';
import { saveProducts } from '../../company/products/products.js';
import { DEMO_PRODUCTS } from '../../demo/catalog.js';
import { saveStore } from '../../company/stores/stores.js';
import { writeStore } from '../db/writeStore.js';
import { saveDeliveries } from '../../features/warehouse/documents.js';
import { parseCursor } from './epochs.js';
import { restoredAt } from './restores.js';

const FEED = '/stores/store-1/catalog';

const product = (id, price = '1.00') => ({ id, sku: id, name: id, price, taxRate: '20' });

const read = async (client, since, wait) => (await client.get(FEED, { since, wait })).data;

const change = (server, work) => writeStore(server.services, 'store-1', work);

test('a delta holds what changed and nothing else, removals included', async (t) => {
  const { server, cashier } = await openApi(t);
  const first = await read(cashier, '');
  assert.equal(first.products.length, DEMO_PRODUCTS.length);
  assert.equal((await read(cashier, first.cursor)).cursor, first.cursor);

  await change(server, async (write) => {
    assert.equal(await saveProducts(write, [DEMO_PRODUCTS[0], { ...DEMO_PRODUCTS[1], active: false }]), 1);
    await saveLocations(write, [{ id: 'store-1-c-02', removed: true }]);
  });
  const second = await read(cashier, first.cursor);
  assert.deepEqual(
    second.products.map(({ id, active }) => [id, active]),
    [[DEMO_PRODUCTS[1].id, false]],
  );
  assert.deepEqual(
    [second.locations, second.stockLevels, second.stores],
    [[{ id: 'store-1-c-02', removed: true }], [], []],
  );

  await change(server, (write) => saveStore(write, { discountLimit: '10' }));
  const [store] = (await read(cashier, second.cursor)).stores;
  assert.deepEqual([store.discountLimit, store.taxMode, store.staff.length], ['10', 'inclusive', 5]);
});

test('a device hears which of its own items the levels now hold', async (t) => {
  const { cashier, manager } = await openApi(t);
  const { cursor } = await read(cashier);
  const item = toItem('sale', bareSale());
  await cashier.send(item);
  const [own, other] = [await read(cashier, cursor), await read(manager, cursor)];
  assert.deepEqual([own.applied, other.applied], [[item.id], []]);
  assert.deepEqual(
    own.stockLevels.map(({ productId }) => productId),
    ['mai-101'],
  );
});

test('a device reads only what someone signed in on it may see, and catches up when they sign in', async (t) => {
  const { server } = await openApi(t);
  const signIn = (name) => server.signIn(name, { deviceId: 'shared' });
  const closed = (page) => ['deliveries', 'pickOrders', 'refundRequests'].filter((key) => !(key in page));
  const counter = await signIn('counter');
  let page = await read(counter);
  assert.deepEqual(closed(page), ['deliveries', 'pickOrders', 'refundRequests']);

  await signIn('receiver');
  await change(server, (write) => saveProducts(write, [product('new')]));
  const ids = [];
  do {
    page = (await counter.get(FEED, { since: page.cursor, limit: 1, wait: 12 })).data;
    ids.push(...[...page.products, ...page.deliveries].map(({ id }) => id));
  } while (page.hasMore);
  assert.deepEqual(ids.sort(), ['bl-1001', 'bl-1002', 'bl-1003', 'new']);
  assert.deepEqual(closed(page), ['pickOrders', 'refundRequests']);

  server.clock.advance(SESSION_MS);
  const later = await signIn('counter');
  await change(server, (write) => saveDeliveries(write, [{ id: 'bl-1002', removed: true }]));
  page = await read(later, page.cursor);
  assert.equal(page.deliveries, undefined);
  const back = await read(await signIn('receiver'), page.cursor, 12);
  assert.deepEqual(back.deliveries, [{ id: 'bl-1002', removed: true }]);
});

test('pages miss nothing, also when rows change between them', async (t) => {
  const { server, cashier } = await openApi(t);
  await change(server, (write) =>
    saveProducts(
      write,
      Array.from({ length: 11_000 }, (_, index) => product(`p${index}`)),
    ),
  );
  const prices = new Map();
  const remaining = [];
  for (let page = { hasMore: true }; page.hasMore;) {
    page = await read(cashier, page.cursor);
    for (const { id, price } of page.products) prices.set(id, price);
    remaining.push(page.remaining);
    if (remaining.length === 1)
      await change(server, (write) => saveProducts(write, [product('p1', '9.00'), product('p9000', '9.00')]));
  }
  assert.equal(prices.size, 11_000 + DEMO_PRODUCTS.length);
  assert.deepEqual([prices.get('p1'), prices.get('p9000')], ['9.00', '9.00']);
  assert.ok(remaining.length === 3 && remaining[0] > remaining[1] && remaining[2] === 0);
});

test('the cursor never skips a write that began earlier and commits later', async (t) => {
  const { server, cashier } = await openApi(t);
  let { cursor } = await read(cashier);
  let isWriting = true;
  const writers = Array.from({ length: 6 }, async (_, writer) => {
    for (let round = 0; round < 8; round += 1) {
      await change(server, async (write) => {
        await saveProducts(write, [product(`w${writer}-${round}`)]);
        await sleep(writer * 2);
      });
    }
  });
  const written = Promise.all(writers).finally(() => (isWriting = false));
  const seen = [];
  for (let isLast = false; !isLast;) {
    isLast = !isWriting;
    const page = await read(cashier, cursor);
    seen.push(...page.products.map(({ id }) => id));
    ({ cursor } = page);
  }
  await written;
  assert.deepEqual([seen.length, new Set(seen).size], [48, 48]);
});

test('a long poll ends with a change from this process or another, and with a stop', async (t) => {
  const { server, cashier } = await openApi(t, { persistent: true });
  const other = await startServer({ storage: server.storage, listen: false, jobs: false });
  let { cursor } = await read(cashier);
  assert.equal((await read(cashier, cursor, 0.05)).cursor, cursor);

  const withoutTimeOut = (poll) =>
    Promise.race([
      poll,
      sleep(10_000, null, { ref: false }).then(() => assert.fail('The poll was not woken')),
    ]);
  for (const writer of [server, other]) {
    const poll = read(cashier, cursor, 12);
    await sleep(50);
    await change(writer, (write) => saveProducts(write, [product(`after-${cursor}`)]));
    const page = await withoutTimeOut(poll);
    assert.equal(page.products.length, 1);
    ({ cursor } = page);
  }
  await other.stop();

  const poll = read(cashier, cursor, 12);
  await sleep(50);
  server.services.abort();
  assert.equal((await withoutTimeOut(poll)).cursor, cursor);
});

test('a cursor outlives a restart; one from a lost history, another store or a clock is refused', async (t) => {
  const { server, cashier, manager } = await openApi(t, { persistent: true });
  const { cursor } = await read(cashier);
  await server.restart();
  await cashier.send(toItem('sale', bareSale()), toItem('sale', bareSale()));
  assert.equal((await read(cashier, cursor)).applied.length, 2);

  assert.equal(await restoredAt(server.db, 'store-1'), null);
  const { epoch, proof, seq } = parseCursor(cursor);
  assert.equal((await read(cashier, `${epoch}.${seq}`)).applied.length, 2, 'an unsigned cursor still reads');
  for (const lost of [`${epoch}.${seq + 1}`, `${epoch}${proof}.${seq + 1}`, 'abcdef.1']) {
    assert.equal((await read(cashier, lost)).code, 'server_restored');
    const headers = { 'x-acknowledged': lost };
    const pushed = await server.request({
      method: 'POST',
      url: '/sync/outbox',
      body: [],
      token: cashier.token,
      headers,
    });
    assert.deepEqual([pushed.status, pushed.data.code], [409, 'server_restored']);
  }
  assert.equal(await restoredAt(server.db, 'store-1'), null, 'anyone can make these up');
  assert.equal((await manager.get('/audit', { action: 'store.restored' })).data.entries.length, 0);
  assert.equal((await manager.get('/stores/store-2/catalog', { since: cursor })).data.field, 'since');
  assert.equal((await read(cashier, '2026-07-14T21:50:00Z')).field, 'since');
});
