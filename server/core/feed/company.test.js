import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { Refusal } from '../../../rules/index.js';
import { openShop, sellForCash } from '../../../testing/shop.js';
import { POSTGRES_URL } from '../../../testing/storage.js';
import { registry } from '../../registry.js';
import { backUp, putInPlace } from '../db/backup.js';
import { insertRows } from '../db/bulk.js';
import { writeStore, writeStores } from '../db/writeStore.js';
import { recordSource } from './tableSource.js';
import { inCompany, writeCompany } from './writeCompany.js';

const STORES = ['store-1', 'store-2'];

// A feature of the test's own: its entry on the server, and its entry on the device.
registry.companyFeed.notes = recordSource('notes');
const NOTES = [
  'notes',
  {
    company: true,
    async apply(tx, storeId, rows) {
      for (const { id } of rows) await tx.run('INSERT OR REPLACE INTO notes VALUES (?, 0)', [id]);
    },
    reset: (tx) => tx.run('UPDATE notes SET stale = 1'),
    sweep: (tx) => tx.run('DELETE FROM notes WHERE stale'),
  },
];

const saveNotes = (write, ids) =>
  insertRows(
    write.trx,
    'notes',
    ids.map((id) => ({ id, seq: write.nextSeq(), record: JSON.stringify({ id }) })),
    { replaceOn: ['id'] },
  );

const numbered = (length) => Array.from({ length }, (_, n) => `note-${1000 + n}`);

const openNotes = async (t, { knowsNotes = true, ...options } = {}) => {
  const { server, addDevice } = await openShop(t, { ...options, device: { username: null } });
  await sql`create table notes (id text primary key, seq bigint not null, record text not null)`.execute(
    server.db,
  );
  const device = await addDevice();
  await device.data.db.transaction((tx) => tx.run('CREATE TABLE notes (id TEXT PRIMARY KEY, stale INTEGER)'));
  if (knowsNotes) device.data.feeds = [...device.data.feeds, NOTES];
  return {
    server,
    device,
    add: (...ids) => writeCompany(server.services, (write) => saveNotes(write, ids)),
    pulled: async (options) => {
      await device.data.sync.pull(options);
      return (await device.data.db.all('SELECT id FROM notes ORDER BY id')).map(({ id }) => id);
    },
  };
};

test("a row written from one store's transaction reaches a device of another, unless that is undone", async (t) => {
  const { server, pulled } = await openNotes(t);
  const { seq: before } = await server.db.selectFrom('company').select('seq').executeTakeFirst();
  await writeStore(server.services, 'store-2', async (write) => {
    const save = (id) => inCompany(write, (company) => saveNotes(company, [id]));
    const undone = write.attempt(() => save('undone').then(() => Promise.reject(new Refusal('invalid'))));
    await assert.rejects(undone, { code: 'invalid' });
    await inCompany(write, async (company) => {
      await saveNotes(company, ['outer']);
      await save('inner');
    });
    await save('last');
  });
  assert.deepEqual(await pulled(), ['inner', 'last', 'outer']);
  const rows = await server.db.selectFrom('notes').select('seq').orderBy('seq').execute();
  assert.deepEqual(
    rows.map(({ seq }) => seq - before),
    [1, 2, 3],
  );
});

test('a download that was cut between two pages goes on from there', async (t) => {
  const { device, add, pulled } = await openNotes(t);
  await add(...numbered(700));
  let pages = 0;
  device.network.intercept = (request, send) =>
    request.params?.company && (pages += 1) > 1 ? Promise.reject(new Refusal('offline')) : send(request);
  assert.equal((await pulled()).length, 300);

  const sizes = [];
  device.network.intercept = async (request, send) => {
    const answer = await send(request);
    if (answer.data.company) sizes.push(answer.data.company.notes.length);
    return answer;
  };
  assert.deepEqual(await pulled(), numbered(700));
  assert.deepEqual(sizes, [300, 100]);
});

test('writers of several stores and of none all finish, and a reader between them misses nothing', async (t) => {
  const { server, add, pulled } = await openNotes(t);
  const through = (storeIds) => (id) =>
    writeStores(server.services, storeIds, ([write]) =>
      inCompany(write, (company) => saveNotes(company, [id])),
    );
  const writers = [add, through(['store-1']), through(['store-2']), through(STORES.toReversed())];
  let isWriting = true;
  const written = Promise.all(numbered(60).map((id, n) => writers[n % writers.length](id)));
  const ended = written.finally(() => (isWriting = false));
  while (isWriting) await pulled();
  await ended;
  assert.deepEqual(await pulled(), numbered(60));
});

test("a sale is stored while the company's lock is held", { skip: !POSTGRES_URL }, async (t) => {
  const { server, device } = await openNotes(t);
  await sellForCash(device.data);
  assert.equal(await writeCompany(server.services, () => device.data.sync.push()), true);
});

for (const [name, announces] of [
  ['this process', true],
  ['another process', false],
]) {
  test(`a long poll is woken by a company row from ${name}`, async (t) => {
    const { server, pulled } = await openNotes(t);
    await pulled();
    const { feedWatch } = server.services;
    const { waitPast } = feedWatch;
    const writer = announces ? server.services : { ...server.services, feedWatch: { announce() {} } };
    // With an hour to wait, only being woken ends the poll.
    t.mock.method(feedWatch, 'waitPast', (places) =>
      Promise.all([waitPast(places, 3_600_000), writeCompany(writer, (write) => saveNotes(write, ['news']))]),
    );
    assert.deepEqual(await pulled({ waitSeconds: 10 }), ['news']);
  });
}

test('a key is withheld from a device without the role, which catches up once it has it', async (t) => {
  registry.feedRoles.notes = ['manager'];
  t.after(() => delete registry.feedRoles.notes);
  const { device, add, pulled } = await openNotes(t);
  await add('secret');
  assert.deepEqual(await pulled(), []);
  await device.signIn('manager');
  assert.deepEqual(await pulled(), ['secret']);
});

test('an upgraded device gets the earlier rows of a company key that it did not know', async (t) => {
  const { device, add, pulled } = await openNotes(t, { knowsNotes: false });
  device.data.feeds = [...device.data.feeds, ['older', { company: true }]];
  await add(...numbered(400));
  assert.deepEqual(await pulled(), []);
  device.data.feeds = [...device.data.feeds, NOTES];
  assert.deepEqual(await pulled(), numbered(400));
});

test('after a restore that lost only company rows, a device drops them and misses none that follow', async (t) => {
  const { server, add, pulled } = await openNotes(t, { persistent: true });
  const { config } = server.storage;
  const file = `${config.data}/backup`;
  await add('kept');
  await backUp(config, file);
  await add('lost');
  assert.deepEqual(await pulled(), ['kept', 'lost']);

  await server.pause();
  await putInPlace(config, file);
  await server.start();
  await add('new-1', 'new-2');
  assert.deepEqual(await pulled(), ['kept', 'new-1', 'new-2']);
});

test("a store's cursor is refused for the company, and the company's for a store", async (t) => {
  const { server } = await openNotes(t);
  const { get } = await server.signIn('cashier');
  const read = async (params) => (await get('/stores/store-1/catalog', params)).data;
  const { cursor, company } = await read({ company: true });
  assert.equal((await read({ company: true, companySince: cursor })).field, 'companySince');
  assert.equal((await read({ since: company.cursor })).field, 'since');
  assert.equal((await read({})).company, undefined);
});
