import assert from 'node:assert/strict';
import { cpSync, rmSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS, Refusal } from '../../../../rules/index.js';
import { saveProducts } from '../../../../server/company/products/products.js';
import { writeStore } from '../../../../server/core/db/writeStore.js';
import { openShop, salesOnServer, sellForCash, stockOnDevice, until } from '../../../../testing/shop.js';
import { findByCodes, findBySku, searchProducts } from '../catalog/index.js';
import { WORDS_OF_PRODUCTS, wordsToIndex } from '../catalog/wordIndex.js';

const product = (id, name, fields) => ({
  id,
  sku: id,
  name,
  barcodes: [],
  price: '1.00',
  taxRate: '20',
  active: true,
  ...fields,
});
const publish = (server, products) =>
  writeStore(server.services, 'store-1', (write) => saveProducts(write, products));
const found = async ({ data }, text) => (await searchProducts(data, text)).map(({ name }) => name);

test('search is blind to case, accents and word order, and follows the catalog', async (t) => {
  const { server, device } = await openShop(t);
  await publish(server, [
    product('ZX-1', 'Œuf de Zèbre « extra-frais »', { barcodes: ['777001'] }),
    product('ZX-2', "Zèbre à l'unité"),
    product('ZX-3', 'Zèbre retiré', { active: false }),
  ]);
  await device.data.sync.pull();
  assert.deepEqual(await found(device, 'ZEBRE'), ["Zèbre à l'unité", 'Œuf de Zèbre « extra-frais »']);
  for (const text of ['fra zeb oeuf', 'zx-1', '7770']) {
    assert.deepEqual(await found(device, text), ['Œuf de Zèbre « extra-frais »'], text);
  }
  for (const text of ['%', '"', 'zebre constructor', ''])
    assert.deepEqual(await found(device, text), [], text);

  await publish(server, [product('ZX-1', 'Constructor', { barcodes: ['777002'] })]);
  await device.data.sync.pull();
  assert.deepEqual(await found(device, 'oeuf zeb'), []);
  assert.deepEqual(await found(device, 'constructor'), ['Constructor']);
  assert.deepEqual(
    (await findByCodes(device.data, ['777001', '777002'])).map(({ code }) => code),
    ['777002'],
  );
});

test('a SKU is found by its start in any case, alone or among other words', async (t) => {
  const { server, device } = await openShop(t);
  await publish(server, [product('Zq77', 'Yaourt'), product('ZQÉ9', 'Yuzu'), product('zq78', 'Zq78 igname')]);
  await device.data.sync.pull();
  const expected = {
    zq77: ['Yaourt'],
    'yao ZQ7': ['Yaourt'],
    zqe: ['Yuzu'],
    zq78: ['Zq78 igname'],
    'yuzu zq7': [],
  };
  for (const [text, names] of Object.entries(expected))
    assert.deepEqual(await found(device, text), names, text);
});

test('after any changes, the word index holds the words of each product and nothing else', async (t) => {
  const { server, device } = await openShop(t);
  const name = fc.subarray(['zig', 'zag', 'zou', 'zèbre', '12']).map((words) => `Z ${words.join(' ')}`);
  const change = fc.array(fc.tuple(fc.constantFrom('a', 'b', 'c', 'd', 'e'), name), { maxLength: 4 });
  const { db, sync } = device.data;
  for (const changes of fc.sample(change, { seed: 1, numRuns: 40 })) {
    await publish(
      server,
      changes.map((fields) => product(...fields)),
    );
    await sync.pull();
    const indexed = await db.all(`SELECT word, listed.value AS key FROM ${WORDS_OF_PRODUCTS}`);
    const products = await db.all('SELECT key, sku, words FROM products');
    assert.deepEqual(
      indexed.map(({ word, key }) => `${key} ${word}`).sort(),
      products
        .flatMap(({ key, sku, words }) =>
          wordsToIndex(words.trim().split(' '), sku).map((word) => `${key} ${word}`),
        )
        .sort(),
    );
    assert.deepEqual(await db.all("SELECT word FROM product_words WHERE product_keys = '[]'"), []);
  }
});

test('a selling till writes a page of products in parts, and finishes one that was cut short', async (t) => {
  const { server, device } = await openShop(t);
  const { db, sync } = device.data;
  await publish(
    server,
    Array.from({ length: 120 }, (_, n) => product(`ZX-${n}`, 'Zèbre')),
  );
  const stored = async () => (await db.get("SELECT count(*) AS n FROM products WHERE id LIKE 'ZX-%'")).n;
  await db.run(`CREATE TRIGGER cut BEFORE INSERT ON products WHEN (SELECT count(*) FROM products WHERE id LIKE 'ZX-%') > 70
    BEGIN SELECT RAISE(ABORT, 'disk full'); END`);
  await assert.rejects(sync.pull(), /disk full/);
  assert.equal(await stored(), 50);

  await db.run('DROP TRIGGER cut');
  await sync.pull();
  assert.equal(await stored(), 120);
});

test('a first download that is cut resumes where it stopped', async (t) => {
  const { server, device } = await openShop(t, { device: { username: null } });
  await publish(
    server,
    Array.from({ length: 12_000 }, (_, index) => product(`n${index}`, `Item ${index}`)),
  );
  await device.data.session.signIn({ username: 'cashier', password: 'demo' });
  device.network.intercept = (request, send) =>
    request.params?.since ? Promise.reject(new Refusal('offline')) : send(request);
  await device.data.sync.pull();
  const { catalogReady, progress } = device.data.sync.state.getState();
  assert.ok(!catalogReady && progress > 0 && progress < 1);

  const asked = [];
  device.network.intercept = (request, send) => {
    if (request.url.endsWith('/catalog')) asked.push(request.params.since);
    return send(request);
  };
  await (await device.restart()).sync.pull();
  assert.ok(asked.every(Boolean));
  assert.equal((await findBySku(device.data, 'N11999')).length, 1);
  assert.equal((await device.restart()).sync.state.getState().catalogReady, true);
});

test("another till's sale reaches a running device with no tap, whatever the platform's flag says", async (t) => {
  const { device, addDevice } = await openShop(t, { device: { http: true } });
  const before = await stockOnDevice(device.data);
  device.data.sync.start();
  device.data.sync.setPlatformOnline(false);
  await until(device.data.sync.state, ({ online }) => online);

  const other = await addDevice();
  await sellForCash(other.data);
  const changed = new Promise((resolve) => device.data.db.subscribe(['stock'], resolve));
  await other.data.sync.push();
  await changed;
  assert.equal(await stockOnDevice(device.data), before - 1);
});

test('after a restore, the device sends again what was lost and drops what the server no longer has', async (t) => {
  const { server, device, addDevice } = await openShop(t, { persistent: true });
  const folder = server.storage.config.data;
  const before = await stockOnDevice(device.data);
  await sellForCash(device.data);
  await device.data.sync.once();
  await server.pause();
  cpSync(folder, `${folder}.backup`, { recursive: true });
  t.after(() => rmSync(`${folder}.backup`, { recursive: true }));
  await server.start();

  await publish(server, [product('LATE', 'Added after the backup')]);
  await sellForCash(device.data);
  await device.data.sync.once();
  await server.pause();
  rmSync(folder, { recursive: true });
  cpSync(`${folder}.backup`, folder, { recursive: true });
  await server.start();

  // The restored server's counter passes this device's cursor before the device is back.
  const other = await addDevice();
  for (let count = 0; count < 5; count += 1) await sellForCash(other.data);
  await other.data.sync.once();

  const sent = [];
  device.network.intercept = (request, send) => {
    if (request.url === '/sync/outbox') sent.push(...JSON.parse(request.body));
    return send(request);
  };
  await device.data.sync.once();
  await device.data.sync.once();
  assert.deepEqual(
    sent.filter(({ entityType }) => entityType === 'sale').map(({ replay }) => replay),
    [true, true],
  );
  assert.equal((await salesOnServer(server)).length, 7);
  assert.equal(await stockOnDevice(device.data), before - 7);
  assert.deepEqual(await findBySku(device.data, 'LATE'), []);
});

test("acknowledged items are kept for 35 days by the server's clock", async (t) => {
  const { server, device } = await openShop(t);
  await sellForCash(device.data);
  await device.data.sync.once();
  const keptAfter = async (days) => {
    server.clock.advance(days * DAY_MS);
    await device.restart();
    await device.signIn('cashier');
    return (await device.data.db.all("SELECT 1 FROM outbox WHERE entity_type = 'sale'")).length;
  };
  device.clock.shift(100 * DAY_MS);
  assert.equal(await keptAfter(34), 1);
  assert.equal(await keptAfter(2), 0);
});
