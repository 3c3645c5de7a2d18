import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { chmodSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { DAY_MS } from '../../../rules/index.js';
import { countRows, flagsOf, levelOf, openApi, outcomes } from '../../../testing/api.js';
import { runCommand } from '../../../testing/cli.js';
import { askInvoice, sendSale } from '../../../testing/invoices.js';
import { toItem } from '../../../testing/sales.js';
import { createClock } from '../../../testing/server.js';
import { openShop, salesOnServer, sellForCash, stockOnDevice } from '../../../testing/shop.js';
import { POSTGRES_URL } from '../../../testing/storage.js';
import { saveUser } from '../../company/staff/users.js';
import { backUp, inspectBackup } from '../../core/db/backup.js';
import { sqliteFile } from '../../core/db/open.js';
import { HOUR_MS, surplusOf } from './files.js';

const AUTOMATIC = { persistent: true, config: { backups: 'auto' } };
const SQLITE_ONLY = { skip: Boolean(POSTGRES_URL) };

const inData = (server, ...names) => join(server.storage.config.data, ...names);
const backupsOf = (server) =>
  readdirSync(inData(server, 'backups')).map((name) => inData(server, 'backups', name));
const runBackup = (server) => server.services.jobs.run('backup');
const command = (server, ...args) => runCommand([...args, ...server.storage.flags]);

const passes = async (server, ...args) => {
  const { code, stdout, stderr } = await command(server, ...args);
  assert.equal(code, 0, stderr);
  return stdout;
};

const restore = async (server, file) => {
  await server.pause();
  const said = await passes(server, 'restore', file, '--force');
  await server.start();
  return said;
};

const holds = (file, text) =>
  (POSTGRES_URL
    ? execFileSync('pg_restore', ['--file=-', file], { maxBuffer: Infinity })
    : readFileSync(file)
  ).includes(text);

test('a shop that restores an automatic backup ends with every sale and the right stock', async (t) => {
  const clock = createClock(Date.now() - 3 * DAY_MS);
  const { server, device, addDevice } = await openShop(t, { ...AUTOMATIC, clock });
  const pens = await stockOnDevice(device.data);
  const sales = [await sellForCash(device.data)];
  await device.data.sync.once();
  await runBackup(server);
  const [backup] = backupsOf(server);

  clock.set(Date.now());
  const sheet = inData(server, 'new.csv');
  writeFileSync(sheet, 'sku,name,barcode,price,tax rate,stock\nNEW,New thing,5901234123457,1.00,20,100\n');
  const importSheet = () => passes(server, 'import', 'catalog', sheet, '--store', 'store-1');
  await importSheet();
  await passes(
    server,
    ...'user create hired --roles cashier --stores store-1 --password long-enough'.split(' '),
  );
  const hired = await addDevice({ username: 'hired', password: 'long-enough' });
  for (let sold = 0; sold < 3; sold += 1) sales.push(await sellForCash(hired.data, ['5901234123457']));
  await device.signIn('cashier');
  sales.push(await sellForCash(device.data));
  const syncAll = async () => {
    for (const till of [device, hired, device]) assert.equal(await till.data.sync.once(), true);
  };
  await syncAll();

  const asked = await command(server, 'restore', backup);
  assert.match(asked.stderr, /--force/);
  assert.match(asked.stdout, POSTGRES_URL ? /minutes? ago/ : /3 days ago/);
  assert.match(asked.stdout, /send them again: sale \(4\)/);
  assert.match(asked.stdout, /held them: catalog.imported \(1\)/);

  const said = await restore(server, backup);
  assert.equal((await salesOnServer(server)).length, 1);
  await syncAll();
  await importSheet();
  await syncAll();
  const ids = (list) => list.map(({ id }) => id).sort();
  assert.deepEqual(ids(await salesOnServer(server)), ids(sales));
  assert.equal(await levelOf(server, 'NEW'), 97);
  assert.deepEqual(
    [await stockOnDevice(device.data), await stockOnDevice(hired.data, '5901234123457')],
    [pens - 2, 97],
  );
  await passes(server, 'verify');
  const manager = await server.signIn('manager');
  const noted = await manager.get('/audit', { storeId: 'store-1', action: 'store.restored' });
  assert.equal(noted.data.entries.length, 1);

  const kept = /kept as (.+)/.exec(said)[1];
  assert.ok(kept.startsWith(inData(server)) && sales.every(({ id }) => holds(kept, id)));
});

test('a restore carries over erasures, revocations and issued invoices', async (t) => {
  const { server, cashier, manager } = await openApi(t, AUTOMATIC);
  const lost = await server.signIn('picker');
  const sale = await sendSale(cashier);
  const [erased, other] = ['erased@example.com', 'other@example.com'];
  for (const email of [erased, other]) await cashier.post('/receipts/email', { saleId: sale.id, email });
  const file = inData(server, 'by-hand');
  await backUp(server.storage.config, file);
  await runBackup(server);
  assert.deepEqual([holds(file, erased), holds(backupsOf(server)[0], erased)], [true, false]);

  await manager.post('/receipts/erase', { email: erased });
  const { devices } = (await manager.get('/devices')).data;
  await manager.post(`/devices/${devices.find(({ userId }) => userId === 'picker').id}/revoke`);
  await passes(server, 'user', 'disable', 'counter');
  await askInvoice(cashier, sale);
  const cancellation = toItem('cancellation', {
    saleId: sale.id,
    cancelReason: 'Mistake',
    cancelledBy: 'manager',
    createdAt: new Date().toISOString(),
  });
  assert.deepEqual(outcomes(await manager.send(cancellation)), ['ok']);
  const documents = await askInvoice(cashier, sale);
  assert.equal(documents.length, 2);

  const said = await restore(server, file);
  assert.ok(!holds(/kept as (.+)/.exec(said)[1], other));
  assert.deepEqual(await server.db.selectFrom('receipt_addresses').select('email').execute(), [
    { email: other },
  ]);
  assert.equal((await manager.get('/stores/store-1/catalog')).data.erasures.length, 1);
  assert.equal((await lost.get('/stores/store-1/catalog')).status, 401);
  await assert.rejects(server.signIn('counter'), { code: 'wrong_credentials' });
  assert.deepEqual(outcomes(await manager.send({ ...cancellation, replay: true })), ['ok']);
  assert.deepEqual(await askInvoice(cashier, sale), documents);
});

test(
  'with the disk gone, a sale by an account that the backup lacks is stored and flagged',
  SQLITE_ONLY,
  async (t) => {
    const { server, device } = await openShop(t, AUTOMATIC);
    await runBackup(server);
    await saveUser(server.services, {
      id: 'hired',
      password: 'demo',
      roles: ['cashier'],
      storeIds: ['store-1'],
    });
    await device.signIn('hired');
    const sale = await sellForCash(device.data);
    await device.data.sync.once();
    await server.pause();
    rmSync(sqliteFile(inData(server)));

    await restore(server, backupsOf(server)[0]);
    await device.signIn('cashier');
    assert.equal(await device.data.sync.once(), true);
    assert.equal((await salesOnServer(server))[0].id, sale.id);
    assert.deepEqual(await flagsOf(server, sale.id), ['author_unproven']);
  },
);

test('a database too damaged to read is kept as it is, and no address comes back', SQLITE_ONLY, async (t) => {
  const { server, cashier } = await openApi(t, { persistent: true });
  await cashier.post('/receipts/email', { saleId: (await sendSale(cashier)).id, email: 'a@example.com' });
  assert.equal(await countRows(server, 'receipt_addresses'), 1);
  await backUp(server.storage.config, inData(server, 'by-hand'));
  await server.pause();
  const rubbish = 'not a database '.repeat(1000);
  writeFileSync(sqliteFile(inData(server)), rubbish);

  const said = await restore(server, inData(server, 'by-hand'));
  assert.equal(readFileSync(/kept as (.+)/.exec(said)[1], 'utf8'), rubbish);
  assert.match(said, /nothing was carried over/);
  assert.deepEqual([await countRows(server, 'ledger'), await countRows(server, 'receipt_addresses')], [1, 0]);
});

test('backups come hourly, and the manager is warned once they have failed for hours', async (t) => {
  const clock = createClock('2026-07-14T10:05:00Z');
  const { server, manager } = await openApi(t, { ...AUTOMATIC, clock });
  const status = async () => (await manager.get('/backups')).data;
  for (const [minutes, count] of [
    [0, 1],
    [30, 1],
    [30, 2],
  ]) {
    clock.advance(minutes * 60_000);
    await runBackup(server);
    assert.equal(backupsOf(server).length, count);
  }
  const lastGoodAt = '2026-07-14T11:05:00.000Z';
  assert.deepEqual(await status(), { automatic: true, lastGoodAt, overdue: false });

  rmSync(inData(server, 'backups'), { recursive: true });
  writeFileSync(inData(server, 'backups'), 'a file where the folder was');
  clock.advance(4 * HOUR_MS);
  await assert.rejects(runBackup(server));
  assert.deepEqual(await status(), { automatic: true, lastGoodAt, overdue: true });

  server.services.config.backupDir = inData(server, 'another disk');
  await runBackup(server);
  assert.equal((await status()).overdue, false);
});

test("thinning keeps recent hours and older days, and never another server's files", async (t) => {
  let kept = [];
  const endMs = 400 * DAY_MS;
  for (let ms = 0; ms <= endMs; ms += HOUR_MS) {
    kept.unshift({ ms });
    const surplus = surplusOf(kept);
    kept = kept.filter((backup) => !surplus.includes(backup));
  }
  const hoursOld = kept.map(({ ms }) => (endMs - ms) / HOUR_MS);
  assert.deepEqual(hoursOld.slice(0, 12), [...Array(12).keys()]);
  assert.ok(
    kept.length <= 30 && hoursOld.includes(5 * 24 + 1) && hoursOld.at(-1) > 120 * 24,
    String(hoursOld),
  );

  const { server } = await openApi(t, { ...AUTOMATIC, clock: createClock('2026-07-14T10:05:00Z') });
  mkdirSync(inData(server, 'backups'));
  for (const id of [server.services.identity.id, 'another']) {
    for (const minute of ['10', '20']) {
      writeFileSync(inData(server, 'backups', `auto-${id}-2026-07-14T09${minute}00.000Z.backup`), '');
    }
  }
  await runBackup(server);
  const counts = ['auto-another', server.services.identity.id].map(
    (name) => backupsOf(server).filter((file) => file.includes(name)).length,
  );
  assert.deepEqual(counts, [2, 2]);
});

test('an upgrade waits for a checked backup, which restores over the upgraded database', async (t) => {
  const { server } = await openApi(t, { persistent: true });
  const latest = '015';
  await sql`delete from kysely_migration where name like ${`${latest}-%`}`.execute(server.db);
  await sql`drop table unsent_addresses`.execute(server.db);
  await sql`drop index flags_failed_emails`.execute(server.db);
  const applied = await countRows(server, 'kysely_migration');

  writeFileSync(inData(server, 'a file'), '');
  const refused = await command(server, 'verify', '--backup-dir', inData(server, 'a file'));
  assert.match(refused.stderr, /was not upgraded/);
  assert.equal(await countRows(server, 'kysely_migration'), applied);

  await passes(server, 'verify');
  const [file] = backupsOf(server);
  assert.equal((await inspectBackup(server.storage.config, file)).migrations.length, applied);
  await restore(server, file);
  assert.equal(await countRows(server, 'kysely_migration'), applied + 1);
});

test('the files are private in a folder that is not, also those that were there', SQLITE_ONLY, async (t) => {
  const { server } = await openApi(t, AUTOMATIC);
  const modes = (folder) =>
    readdirSync(folder, { recursive: true })
      .map((name) => statSync(join(folder, name)))
      .filter((stats) => stats.isFile())
      .map(({ mode }) => mode & 0o777);
  await runBackup(server);
  assert.deepEqual(modes(inData(server)), Array(4).fill(0o600));

  chmodSync(inData(server), 0o755);
  for (const suffix of ['', '-wal', '-shm']) chmodSync(sqliteFile(inData(server)) + suffix, 0o644);
  await passes(server, 'verify');
  assert.deepEqual(modes(inData(server)), Array(4).fill(0o600));

  const fresh = inData(server, 'fresh');
  mkdirSync(fresh, { mode: 0o755 });
  assert.equal((await runCommand(['restore', backupsOf(server)[0], '--data', fresh])).code, 0);
  assert.deepEqual(modes(fresh), [0o600]);
});

test('no command prints the password of a database URL that it cannot read', async () => {
  const lines = [
    ['backup unwritten', 'hush#hush'],
    ['restore unread', 'hush/hush'],
    ['verify', '12#hush'],
    ['serve', 'hush?hush'],
  ];
  for (const [line, password] of lines) {
    const env = { WAREHOUSE_POS_DATABASE_URL: `postgres://pos:${password}@127.0.0.1/pos` };
    const { code, stdout, stderr } = await runCommand(line.split(' '), env);
    assert.equal(code, 1);
    assert.match(stderr, /write # as %23/);
    assert.doesNotMatch(stdout + stderr, /hush/);
  }
});
