import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ROLES } from '../../rules/index.js';
import { openSqliteDriver } from '../../testing/sqliteDriver.js';
import { createDatabase } from './data/db/database.js';
import { migrate } from './data/db/migrate.js';
import { features, tilesOf } from './features.js';
import { i18n } from './locales/index.js';

const keysOf = (part) => features.flatMap((feature) => Object.keys(feature[part] ?? {}));
const adding = (name) => ({ migrations: { [name]: `INSERT INTO meta VALUES ('ran ${name}', '1')` } });
const ran = async (db) => (await db.all("SELECT key FROM meta WHERE key LIKE 'ran %'")).map(({ key }) => key);

test('no two features share a migration, a feed key or a route', () => {
  const routes = features.flatMap(({ screens = {} }) => Object.values(screens).flatMap(Object.keys));
  for (const names of [keysOf('migrations'), keysOf('feed'), routes]) {
    assert.deepEqual(names, [...new Set(names)]);
  }
});

test('every tile opens a screen and has its words', () => {
  const tiles = tilesOf({ roles: ROLES });
  assert.deepEqual(
    tiles.map(({ route }) => route),
    keysOf('tiles'),
  );
  for (const { route, waiting } of tiles) {
    assert.ok(i18n.exists(`home.modules.${route}`), route);
    assert.ok(!waiting || i18n.exists(waiting.label, { count: 2 }), route);
  }
});

test('the eight migrations that the first release counted come first', () => {
  assert.equal(
    keysOf('migrations').sort().slice(0, 8).join(' '),
    '001-core 002-ledger 003-till 004-cashUp 005-history 006-receipts 007-cards 008-warehouse',
  );
});

test('a migration runs once, also when one with a later name ran before it', async () => {
  const db = createDatabase(openSqliteDriver());
  await migrate(db, [adding('901-b'), ...features]);
  await migrate(db, [...features, adding('901-b'), adding('901-a')]);
  assert.deepEqual(await ran(db), ['ran 901-a', 'ran 901-b']);
});

test('a migration that fails undoes those before it', async () => {
  const db = createDatabase(openSqliteDriver());
  await migrate(db, features);
  await assert.rejects(migrate(db, [...features, adding('901-a'), { migrations: { '902-bad': 'NOT SQL' } }]));
  assert.deepEqual(await ran(db), []);
});

test('an app that lacks one of its migrations refuses a database, and so would the first release', async () => {
  const db = createDatabase(openSqliteDriver());
  await migrate(db, [...features, adding('901-a')]);
  await assert.rejects(migrate(db, [...features, adding('901-b')]), { code: 'database_newer' });
  assert.deepEqual(await ran(db), ['ran 901-a']);
  assert.ok((await db.get('PRAGMA user_version')).user_version > 8);
});
