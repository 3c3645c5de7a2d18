import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import pg from 'pg';
import { countRows, openApi, outcomes } from '../../../testing/api.js';
import { SQLITE_ONLY } from '../../../testing/cardShop.js';
import { bareSale, toItem } from '../../../testing/sales.js';
import { startServer } from '../../../testing/server.js';
import { createStorage, POSTGRES_URL } from '../../../testing/storage.js';
import { writeStore } from './writeStore.js';
import { sqliteFile } from './open.js';

const POSTGRES_ONLY = { skip: !POSTGRES_URL && 'it needs PostgreSQL' };
const timeouts = { connectMs: 1500, lockMs: 2000, statementMs: 2500 };

const newSale = (changes) => toItem('sale', bareSale(changes));
const health = (server) => server.request({ url: '/health' });
const verdict = ({ status, data }) => `${status} ${data.code ?? data.status}`;

test(
  "while another process holds SQLite's write lock, reads answer and a write gives up",
  SQLITE_ONLY,
  async (t) => {
    const { server, cashier } = await openApi(t, {
      persistent: true,
      config: { timeouts, logLevel: 'silent' },
    });
    const other = new Database(sqliteFile(server.storage.config.data));
    t.after(() => other.close());
    other.exec('begin immediate');
    const item = newSale();
    const answered = [];
    const write = cashier.post('/sync/outbox', [item]).finally(() => answered.push('write'));
    for (const url of ['/health', '/sales', '/stores/store-1/catalog', '/health']) {
      answered.push((await cashier.get(url)).status);
    }
    assert.equal(verdict(await write), '503 database_busy');
    assert.deepEqual(answered, [200, 200, 200, 200, 'write']);

    const again = cashier.send(item);
    await health(server);
    other.exec('rollback');
    assert.deepEqual(outcomes(await again), ['ok']);
  },
);

test('the writers of a locked store give up, and keep no other store waiting', POSTGRES_ONLY, async (t) => {
  const { server, manager } = await openApi(t, { config: { timeouts, logLevel: 'silent' } });
  const other = new pg.Client(server.storage.config.databaseUrl);
  await other.connect();
  await other.query("begin; update stores set seq = seq where id = 'store-1'");
  let gaveUp = 0;
  // More of them than the pool has connections.
  const stuck = Array.from({ length: 30 }, () =>
    writeStore(server.services, 'store-1', () => {}).catch(() => (gaveUp += 1)),
  );
  const sent = manager.post('/sync/outbox', [newSale()]);
  assert.deepEqual(outcomes(await manager.send(newSale({ storeId: 'store-2', cashierId: 'manager' }))), [
    'ok',
  ]);
  assert.deepEqual([verdict(await health(server)), gaveUp], ['200 ok', 0]);

  assert.equal(verdict(await sent), '503 database_busy');
  await Promise.all(stuck);
  assert.equal(gaveUp, 30);
  await other.end();
  assert.deepEqual(outcomes(await manager.send(newSale())), ['ok']);
  await assert.rejects(sql`select pg_sleep(600)`.execute(server.db), { code: '57014' });
});

/** Stands between the server and PostgreSQL. Once `silence` is called, it passes nothing on. */
const startRelay = async (databaseUrl) => {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port) };
  const sockets = [];
  let isSilent = false;
  const relay = createServer((near) => {
    const ends = isSilent ? [near] : [near, connect(target)];
    for (const socket of ends) sockets.push(socket.on('error', () => {}));
    if (!isSilent) near.pipe(ends[1]).pipe(near);
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  url.port = relay.address().port;
  return {
    url: url.href,
    silence() {
      isSilent = true;
      for (const socket of sockets) socket.unpipe();
    },
    mend: () => (isSilent = false),
    close() {
      for (const socket of sockets) socket.destroy();
      relay.close();
    },
  };
};

test(
  'a PostgreSQL that goes silent fails requests and /health, until it answers again',
  POSTGRES_ONLY,
  async (t) => {
    const storage = await createStorage();
    const relay = await startRelay(storage.config.databaseUrl);
    const config = { timeouts, databaseUrl: relay.url, logLevel: 'silent' };
    const server = await startServer({ listen: false, jobs: false, storage, config });
    t.after(async () => {
      relay.close();
      await server.stop();
      await storage.remove();
    });
    const cashier = await server.signIn('cashier');
    relay.silence();
    const reads = Array.from({ length: 12 }, () => cashier.get('/sales'));
    assert.equal(verdict(await health(server)), '503 database_busy');
    assert.deepEqual(new Set((await Promise.all(reads)).map(verdict)), new Set(['503 database_busy']));

    relay.mend();
    assert.deepEqual(outcomes(await cashier.send(newSale())), ['ok']);
    assert.equal(verdict(await health(server)), '200 ok');
  },
);

test(
  'a full disk fails /health until there is room again, and stores no part of a batch',
  SQLITE_ONLY,
  async (t) => {
    const { server, cashier } = await openApi(t, { persistent: true, config: { logLevel: 'silent' } });
    const allowPages = (count) => sql`pragma max_page_count = ${sql.lit(count)}`.execute(server.db);
    await allowPages(1);
    const items = Array.from({ length: 200 }, () => newSale());
    assert.equal(verdict(await cashier.post('/sync/outbox', items)), '503 storage_failing');
    assert.equal(await countRows(server, 'ledger'), 0);
    assert.equal(verdict(await health(server)), '503 storage_failing');

    await allowPages(1_000_000);
    assert.deepEqual(new Set(outcomes(await cashier.send(items))), new Set(['ok']));
    server.clock.advance(60_000);
    assert.equal(verdict(await health(server)), '200 ok');
  },
);
