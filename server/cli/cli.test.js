import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { countRows, openApi, outcomes } from '../../testing/api.js';
import { runCommand, spawnServer } from '../../testing/cli.js';
import { bareSale, toItem } from '../../testing/sales.js';
import { startServer } from '../../testing/server.js';
import { createStorage, POSTGRES_URL } from '../../testing/storage.js';
import { sqliteFile } from '../core/db/open.js';
import { restoredAt } from '../core/feed/restores.js';

const scratchFolder = (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'cli-'));
  t.after(() => rmSync(folder, { recursive: true }));
  return folder;
};

const commandsOn = ({ flags }) => ({
  async passes(line, env) {
    const { code, stdout, stderr } = await runCommand([...line.split(' '), ...flags], env);
    assert.equal(code, 0, stderr);
    return stdout;
  },
  async fails(line, message) {
    const { code, stderr } = await runCommand([...line.split(' '), ...flags]);
    assert.equal(code, 1);
    assert.match(stderr, message);
    assert.doesNotMatch(stderr, /\n\s+at /);
  },
});

test('a shop with no ERP goes from nothing to its first sale', async (t) => {
  const server = await startServer({ demo: false, persistent: true, listen: false, jobs: false });
  t.after(() => server.stop());
  const { passes, fails } = commandsOn(server.storage);
  await passes(
    'store create corner --time-zone Europe/Zurich --currency CHF --cash-rounding 0,05 --scale-rules 21:grams --sales-location SHOP',
  );
  const [made] = await Promise.all([
    passes('user create till --roles cashier'),
    passes('user create boss --roles manager --pin 135790', { WAREHOUSE_POS_PASSWORD: 'long enough' }),
    passes('store location B-04 --store corner'),
    fails('store create corner', /already a store/),
    fails('store create other --time-zone Paris', /timeZone must be/),
    fails('store update corner --cash-rounding 0.001', /cashRounding must be/),
    fails('user create clerk --roles boss', /roles.0 must be one of cashier/),
    fails('serve --demo', /holds real stores/),
  ]);
  await Promise.all([
    passes('store update corner --receiving-location B-04 --cash-rounding none'),
    fails('store location B-05 --store corner --barcode loc-b-04', /from the location B-04/),
    fails(`store location ${'B'.repeat(65)} --store corner`, /code is wrong/),
  ]);

  await assert.rejects(server.signIn('manager'), { code: 'wrong_credentials' });
  await server.signIn('boss', { password: 'long enough' });
  const till = await server.signIn('till', { password: made.trim().split(' ').at(-1) });
  const { stores, locations } = (await till.get('/stores/corner/catalog')).data;
  const { currency, cashRounding, scaleRules, demo, receivingLocationId, staff } = stores[0];
  assert.deepEqual(
    [currency, cashRounding, scaleRules, demo],
    ['CHF', null, [{ prefix: '21', value: 'grams' }], false],
  );
  assert.deepEqual(locations.map(({ code }) => code).sort(), ['B-04', 'SHOP']);
  assert.equal(locations.find(({ id }) => id === receivingLocationId).barcode, 'LOC-B-04');
  assert.deepEqual(
    staff.map(({ displayName, hasPin }) => [displayName, hasPin]),
    [
      ['boss', true],
      ['till', false],
    ],
  );
  assert.deepEqual(
    outcomes(await till.send(toItem('sale', bareSale({ storeId: 'corner', cashierId: till.user.id })))),
    ['ok'],
  );

  await Promise.all([
    passes('user disable till'),
    fails('store update corner --currency EUR', /has sold in CHF/),
  ]);
  assert.equal((await till.get('/stores/corner/catalog')).status, 401);
});

test('a backup made while serving restores, and a device that saw more is told', async (t) => {
  const { server, cashier } = await openApi(t, { persistent: true });
  const { passes, fails } = commandsOn(server.storage);
  const file = join(scratchFolder(t), 'backup');
  const sell = async () => {
    const item = toItem('sale', bareSale());
    return { item, ...(await cashier.send(item))[0] };
  };
  const kept = await sell();
  let isBackingUp = true;
  const backedUp = passes(`backup ${file}`).finally(() => (isBackingUp = false));
  while (isBackingUp) await Promise.all([sell(), sleep(20)]);
  await backedUp;
  const lost = await sell();

  await server.pause();
  writeFileSync(`${file}.cut`, readFileSync(file).subarray(0, 20_000));
  await fails(`backup ${file}`, /exists already/);
  await fails(`restore ${file}`, /--force/);
  await fails(`restore ${file}.cut --force`, /not a whole backup|pg_restore failed/);
  await passes(`restore ${file} --force`);
  await passes('verify');
  await server.start();
  assert.ok(await restoredAt(server.db, 'store-2'));

  const stored = (await server.db.selectFrom('ledger').select('id').execute()).map(({ id }) => id);
  assert.ok(stored.includes(kept.item.entityId) && !stored.includes(lost.item.entityId));
  const feedSince = async ({ cursor }) =>
    (await cashier.get('/stores/store-1/catalog', { since: cursor })).status;
  assert.deepEqual([await feedSince(kept), await feedSince(lost)], [200, 409]);
  await cashier.send({ ...kept.item, replay: true }, { ...lost.item, replay: true });
  assert.equal(await countRows(server, 'ledger'), stored.length + 1);
});

test('a demo database is not served as a real one, and a newer one is refused untouched', async (t) => {
  const { server } = await openApi(t, { persistent: true });
  const { fails } = commandsOn(server.storage);
  await fails('serve --port 0', /demo database/);

  await server.db
    .insertInto('kysely_migration')
    .values({ name: '999-future', timestamp: new Date().toISOString() })
    .execute();
  const epochs = await countRows(server, 'closed_epochs');
  await fails('serve --demo --port 0', /newer version/);
  assert.equal(await countRows(server, 'closed_epochs'), epochs);
  if (POSTGRES_URL) return;
  await server.pause();
  const bytes = () => readFileSync(sqliteFile(server.storage.config.data));
  const before = bytes();
  await fails('serve --demo --port 0', /newer version/);
  assert.ok(bytes().equals(before));
});

test('serve takes settings from the environment, speaks TLS, and stops cleanly on SIGTERM', async (t) => {
  const folder = scratchFolder(t);
  const [cert, key] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const request =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...request.split(' '), '-out', cert, '-keyout', key], { stdio: 'ignore' });
  const storage = await createStorage();
  const server = await spawnServer([...storage.flags, '--tls-cert', cert], {
    env: { WAREHOUSE_POS_TLS_KEY: key },
  });
  t.after(() => server.kill('SIGKILL').then(storage.remove));

  const answer = await new Promise((resolve, reject) =>
    get(`${server.url}/health`, { ca: readFileSync(cert) }, resolve).on('error', reject),
  );
  assert.equal(answer.resume().statusCode, 200);
  assert.equal(await server.kill('SIGTERM'), 0);
  assert.equal(JSON.parse(server.logLines.at(-1)).msg, 'Stopped');
  if (!POSTGRES_URL) assert.ok(!existsSync(`${sqliteFile(storage.config.data)}-wal`));
});
