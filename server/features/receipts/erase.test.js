import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { sql } from 'kysely';
import { eraseAddress } from '../../../app/app/data/receipts/erasure.js';
import { emailReceipt } from '../../../app/app/data/receipts/receipts.js';
import { DAY_MS } from '../../../rules/index.js';
import { SQLITE_ONLY } from '../../../testing/cardShop.js';
import { openShop, sellForCash } from '../../../testing/shop.js';
import { POSTGRES_URL } from '../../../testing/storage.js';
import { backUp } from '../../core/db/backup.js';
import { isPostgres } from '../../core/db/dialect.js';
import { SQLITE_BUSY_MS, sqliteFile } from '../../core/db/open.js';
import { createLog } from '../../core/log.js';

const EMAIL = 'client.to.forget@example.com';
const OTHER = 'client.to.keep@example.com';

const newFolder = (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'warehouse-pos-'));
  t.after(() => rmSync(folder, { recursive: true }));
  return folder;
};

const filesHold = (folder, text) =>
  readdirSync(folder).some((name) => readFileSync(join(folder, name)).includes(text));

// PostgreSQL reads its own files: those of this database, and the write-ahead log of all.
const postgresHolds = async (db, text) => {
  await sql`checkpoint`.execute(db);
  const { rows } = await sql`
    select name from (select 'base/' || oid as folder from pg_database where datname = current_database()
                      union select 'pg_wal') as folders, pg_ls_dir(folder) as name
    where case when (pg_stat_file(folder || '/' || name, true)).isdir then false
          else position(convert_to(${text}, 'UTF8') in pg_read_binary_file(folder || '/' || name, 0, 99999999, true)) > 0 end`.execute(
    db,
  );
  // A checkpoint leaves an unlogged table's pages in memory, so those are read too, dead rows included.
  await sql`create extension if not exists pageinspect`.execute(db);
  const pages = await sql`
    select page from generate_series(0, pg_relation_size('receipt_addresses') / 8192 - 1) as page
    where position(convert_to(${text}, 'UTF8') in get_raw_page('receipt_addresses', page)) > 0`.execute(db);
  return rows.length + pages.rows.length > 0;
};

const newBackupHolds = async (t, server, text) => {
  const file = join(newFolder(t), 'backup');
  await backUp(server.storage.config, file);
  // PostgreSQL's backups are compressed.
  const bytes = isPostgres(server.db)
    ? execFileSync('pg_restore', ['--file=-', file], { maxBuffer: Infinity })
    : readFileSync(file);
  return bytes.includes(text);
};

const openTracedShop = async (t) => {
  const logged = [];
  const log = createLog('debug', { write: (line) => logged.push(line) });
  const { server, addDevice } = await openShop(t, { persistent: true, log });
  const folders = new Map();
  return {
    server,
    addTill: async (name, options) => {
      folders.set(name, newFolder(t));
      const device = await addDevice({ file: join(folders.get(name), 'till.sqlite'), ...options });
      await device.driver.exec('PRAGMA journal_mode = WAL');
      return device;
    },
    /** The places whose bytes hold `text`. */
    whoHolds: async (text) => {
      const onServer = isPostgres(server.db)
        ? await postgresHolds(server.db, text)
        : filesHold(server.storage.config.data, text);
      const tills = [...folders].filter(([, folder]) => filesHold(folder, text)).map(([name]) => name);
      const inBackup = await newBackupHolds(t, server, text);
      return [
        onServer && 'server',
        inBackup && 'backup',
        logged.join().includes(text) && 'log',
        ...tills,
      ].filter(Boolean);
    },
  };
};

const sellAndEmail = async ({ data }, email) => {
  await emailReceipt(data, { kind: 'sale', record: await sellForCash(data), email, language: 'fr' });
  await data.sync.once();
};

test('after 90 days an address is in no byte of the server or a till, even one that never sent it', async (t) => {
  const { server, addTill, whoHolds } = await openTracedShop(t);
  const [online, offline] = [await addTill('online'), await addTill('offline')];
  offline.network.offline = true;
  for (const till of [online, offline]) await sellAndEmail(till, EMAIL);
  await server.services.jobs.run('receipt-mail');

  const passDays = async (days) => {
    server.clock.advance(days * DAY_MS);
    await server.services.jobs.run('receipt-erasure');
    for (const till of [online, offline]) await till.restart();
  };
  await passDays(89);
  assert.deepEqual(await whoHolds(EMAIL), ['server', 'backup', 'online', 'offline']);
  await passDays(1);
  assert.deepEqual(await whoHolds(EMAIL), []);

  offline.network.offline = false;
  await offline.signIn('cashier');
  assert.equal(offline.data.sync.state.getState().pending, 0);
  assert.deepEqual(await whoHolds(EMAIL), []);
});

test('a manager’s request erases one address everywhere, also where it was still queued', async (t) => {
  const { server, addTill, whoHolds } = await openTracedShop(t);
  const [till, late] = [await addTill('till'), await addTill('late')];
  // PostgreSQL holds this table in memory until the job rewrites it.
  const flush = () => server.services.jobs.run('receipt-erasure');
  const office = await addTill('office', { username: 'manager', storeId: 'store-2' });
  late.network.offline = true;
  for (const device of [till, late, office]) await sellAndEmail(device, EMAIL);
  await sellAndEmail(till, OTHER);
  await flush();
  assert.deepEqual(await whoHolds(EMAIL), ['server', 'backup', 'till', 'late', 'office']);

  await assert.rejects(eraseAddress(till.data, EMAIL), { code: 'forbidden' });
  assert.equal(await eraseAddress(office.data, EMAIL.toUpperCase()), 2);
  late.network.offline = false;
  for (const device of [till, late]) await device.data.sync.once();
  assert.deepEqual(await whoHolds(EMAIL), []);
  assert.deepEqual(await whoHolds(OTHER), ['server', 'backup', 'till']);

  server.clock.advance(60_000);
  await sellAndEmail(till, EMAIL);
  await flush();
  assert.deepEqual(await whoHolds(EMAIL), ['server', 'backup', 'till']);
});

test('an erasure that a long reader held up is finished by the next run', SQLITE_ONLY, async (t) => {
  const { server, addTill, whoHolds } = await openTracedShop(t);
  const office = await addTill('office', { username: 'manager' });
  await sellAndEmail(office, EMAIL);
  const reader = new Database(sqliteFile(server.storage.config.data));
  reader.exec('BEGIN; SELECT count(*) FROM stores');
  await eraseAddress(office.data, EMAIL);
  reader.close();
  assert.deepEqual(await whoHolds(EMAIL), ['server']);

  await server.services.jobs.run('receipt-erasure');
  assert.deepEqual(await whoHolds(EMAIL), []);
  assert.deepEqual((await sql`pragma busy_timeout`.execute(server.db)).rows, [{ timeout: SQLITE_BUSY_MS }]);
});

test(
  'an older transaction elsewhere does not keep an address in PostgreSQL',
  { skip: !POSTGRES_URL && 'it needs PostgreSQL' },
  async (t) => {
    const { server, addTill, whoHolds } = await openTracedShop(t);
    await sellAndEmail(await addTill('till'), EMAIL);
    await server.db.transaction().execute(async (older) => {
      await sql`select pg_current_xact_id()`.execute(older);
      server.clock.advance(90 * DAY_MS);
      await server.services.jobs.run('receipt-erasure');
    });
    assert.deepEqual(await whoHolds(EMAIL), ['till']);
    const column = await sql`select attstattarget from pg_attribute
    where attrelid = 'receipt_addresses'::regclass and attname = 'email'`.execute(server.db);
    assert.deepEqual(column.rows, [{ attstattarget: 0 }]);
  },
);
