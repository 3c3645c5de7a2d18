import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../../../rules/index.js';
import { outcomes } from '../../../testing/api.js';
import { spawnServer } from '../../../testing/cli.js';
import { bareSale, nextId, toItem } from '../../../testing/sales.js';
import { createStorage } from '../../../testing/storage.js';

// A server that needs more than this dies, and one that takes longer fails the test.
const CAPPED = { timeout: 180_000 };
const HEAP_MB = 160;

const openCapped = async (t) => {
  const storage = await createStorage();
  const server = await spawnServer(['--demo', ...storage.flags], {
    nodeFlags: [`--max-old-space-size=${HEAP_MB}`],
  });
  t.after(() => server.kill().then(storage.remove));
  const body = { username: 'manager', password: 'demo', deviceId: 'office' };
  const { token } = (await server.call('/auth/login', { body })).data;
  return {
    send: async (item) => outcomes((await server.call('/sync/outbox', { body: [item], token })).data)[0],
    get: async (path) => (await server.call(path, { token })).data,
  };
};

const saleWith = (changes) => toItem('sale', bareSale({ cashierId: 'manager', ...changes }));

test(
  'fields that the server does not know have a limit, wherever they are in a record',
  CAPPED,
  async (t) => {
    const { send, get } = await openCapped(t);
    const line = { productId: 'mai-101', qty: '1', unitPrice: '2.00' };
    const overLimit = 'x'.repeat(LIMITS.unknownFieldBytes);
    assert.equal(await send(saleWith({ note: 'x'.repeat(14_000_000) })), 'too_large');
    assert.equal(await send(saleWith({ lines: [{ ...line, note: overLimit }] })), 'too_large');
    assert.equal(await send(toItem('audit', { note: overLimit })), 'too_large');
    assert.equal(await send(saleWith({ note: overLimit.slice(100) })), 'ok');
    assert.equal((await get('/sales')).sales.length, 1);
  },
);

test('lists of the largest records come in short pages, and miss none', CAPPED, async (t) => {
  const { send, get } = await openCapped(t);
  const name = '€'.repeat(LIMITS.nameLength);
  const lines = Array(LIMITS.linesPerSale).fill({ productId: 'mai-101', name, qty: '1', unitPrice: '2.00' });
  const count = 12;
  for (let sent = 0; sent < count; sent += 1) {
    const item = saleWith({ lines });
    const { entityId, payload } = item;
    const entry = { id: nextId('entry'), userId: 'manager', deviceId: 'office', action: 'sale.paid' };
    const audit = [{ ...entry, entityType: 'sale', entityId, at: payload.createdAt, details: { lines } }];
    assert.equal(await send({ ...item, audit }), 'ok');
  }

  const [{ day }] = (await get('/stores/store-1/ledger/days')).days;
  for (const [path, key, next] of [
    ['/sales?limit=500', 'sales', ({ cursor }) => `&cursor=${cursor}`],
    ['/audit?action=sale.paid', 'entries', ({ cursor }) => `&cursor=${cursor}`],
    [`/stores/store-1/ledger/days/${day}`, 'entries', ({ seq }) => `?after=${seq}`],
  ]) {
    const pages = [await get(path)];
    while (pages.at(-1).hasMore) pages.push(await get(path + next(pages.at(-1))));
    const ids = pages.flatMap((page) => page[key].map((row) => row.id ?? row.record.id));
    assert.deepEqual([ids.length, new Set(ids).size], [count, count], path);
    for (const page of pages)
      assert.ok(Buffer.byteLength(JSON.stringify(page)) < 1.5 * LIMITS.pageBytes, path);
  }
});
