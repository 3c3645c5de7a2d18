import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { closeTill } from '../../../app/app/data/cashUp/operations.js';
import { sealHash } from '../../../rules/index.js';
import { runCommand } from '../../../testing/cli.js';
import { foreignSale } from '../../../testing/history.js';
import { createClock } from '../../../testing/server.js';
import { openShop, sellForCash } from '../../../testing/shop.js';
import { isPostgres } from '../db/dialect.js';
import { nativeSha256 } from '../digest.js';
import { verifySeals } from './verify.js';

const cli = (...args) => runCommand(args);

/** In order of arrival: a sale with no seal, two sales, a closing, and a last sale. */
const openBooks = async (t, options) => {
  const { server, device } = await openShop(t, {
    clock: createClock('2026-07-14T10:00:00Z'),
    listen: false,
    ...options,
  });
  const { data } = device;
  await (await server.signIn('cashier')).send(foreignSale('unsealed', { createdAt: '2026-07-13T10:00:00Z' }));
  const [first, second] = [await sellForCash(data), await sellForCash(data)];
  const closing = await closeTill(data, { tillSessionId: first.tillSessionId, counted: '4.00' });
  const last = await sellForCash(data);
  await data.sync.once();
  return { server, device, ids: { first: first.id, second: second.id, closing: closing.id, last: last.id } };
};

/** As someone with the database in hand: its own guards are dropped first. */
const tamper = async ({ db }, statements) => {
  const unguard = [
    'ledger',
    'ledger_lines',
    'ledger_tenders',
    'seals',
    'chain_links',
    'till_records',
  ].flatMap((table) =>
    isPostgres(db)
      ? `alter table ${table} disable trigger user`
      : ['update', 'delete'].map((verb) => `drop trigger if exists ${table}_no_${verb}`),
  );
  for (const statement of [...unguard, ...statements]) await sql.raw(statement).execute(db);
};

const edit = (id, change) => [`update ledger set ${change} where id = '${id}'`];
const erase = (id) => [
  `delete from ledger where id = '${id}'`,
  `delete from seals where entity_id = '${id}'`,
  `delete from chain_links where entity_id = '${id}'`,
];
const CHEAPER = `record = replace(record, '"total":', '"total":0,"was":')`;

const TAMPERINGS = {
  'an edited sale': ({ first, second }) => [
    [...edit(second, CHEAPER), ...edit(first, CHEAPER)],
    `sale ${first}`,
    'altered',
  ],
  'a record that is no longer JSON': ({ second }) => [
    edit(second, "record = 'x'"),
    `sale ${second}`,
    'altered',
  ],
  'an edited sum': ({ second }) => [edit(second, 'total_minor = 0'), `sale ${second}`, 'altered'],
  'a sale moved to another day': ({ second }) => [
    edit(second, "business_day = '2026-07-13'"),
    `sale ${second}`,
    'altered',
  ],
  'a sale given to a customer': ({ second }) => [
    edit(second, "customer_id = 'c'"),
    `sale ${second}`,
    'altered',
  ],
  'an edited tender': ({ second }) => [
    [`update ledger_tenders set method = 'card' where entry_id = '${second}'`],
    `sale ${second}`,
    'no longer agree',
  ],
  'an edited line': ({ second }) => [
    [`update ledger_lines set rate = '5.5' where entry_id = '${second}'`],
    `sale ${second}`,
    'no longer agree',
  ],
  'a deleted line': ({ second }) => [
    [`delete from ledger_lines where entry_id = '${second}'`],
    `sale ${second}`,
    'no longer agree',
  ],
  'a tender slipped in': () => [
    [`insert into ledger_tenders values ('store-1', '2026-07-14', 'none', 'cash', 1)`],
    'ledger_tenders',
    'no record',
  ],
  "a day's edited tenders": () => [
    [`update ledger_days set tenders = '{"cash":1}'`],
    'totals of 2026-07-13',
    'cash 1,',
  ],
  'a sale moved to another store': ({ second }) => [
    edit(second, "store_id = 'store-2'"),
    `sale ${second}`,
    'altered',
  ],
  'an edited sale that had no seal': () => [edit('unsealed', CHEAPER), 'sale unsealed', 'altered'],
  'an edit to what the server filled in': () => [
    edit('unsealed', "completed = '{}'"),
    'sale unsealed',
    'altered',
  ],
  'a deleted sale': ({ second }) => [erase(second).slice(0, 1), `sale ${second}`, 'removed'],
  'a deleted sale that had no seal': () => [erase('unsealed').slice(0, 1), 'sale unsealed', 'removed'],
  'a sale deleted with its seal and its link': ({ first, second }) => [
    erase(first),
    `before sale ${second}`,
    'removed',
  ],
  'the last sale deleted with its seal and its link': ({ last }) => [erase(last), `sale ${last}`, 'removed'],
  'a deleted last seal': ({ last }) => [erase(last).slice(1, 2), 'seal of 1 record', 'removed'],
  'an edited Z report': ({ closing }) => [
    [`update till_records set record = replace(record, '"4.00"', '"3.00"')`],
    `till_closing ${closing}`,
    'altered',
  ],
  'edited daily totals': () => [
    ['update ledger_days set total_minor = 1'],
    'totals of 2026-07-13',
    'total_minor 1,',
  ],
  'a sale slipped into the ledger': () => [
    [
      `create table spare as select * from ledger where id = 'unsealed'`,
      `update spare set id = 'extra'`,
      'insert into ledger select * from spare',
    ],
    'sale extra',
    'not in the chain',
  ],
};

for (const [name, describe] of Object.entries(TAMPERINGS)) {
  test(`verify names ${name}`, async (t) => {
    const { server, ids } = await openBooks(t);
    assert.deepEqual(await verifySeals(server.services), []);
    const [statements, ...expected] = describe(ids);
    await tamper(server, statements);
    const [problem] = await verifySeals(server.services);
    for (const words of expected) assert.ok(problem.includes(words), problem);
  });
}

test('verify names a record that was changed on its device, and one that never left it', async (t) => {
  const { server, device } = await openBooks(t);
  const { data } = device;
  const [changed, lost] = [await sellForCash(data), await sellForCash(data), await sellForCash(data)];
  await data.db.run(`UPDATE outbox SET state = 'resolved' WHERE entity_id = ?`, [lost.id]);
  await data.db.run(`UPDATE outbox_bodies SET body = replace(body, ?, 'X')`, [changed.number]);
  await data.sync.once();
  const [altered, missing] = await verifySeals(server.services);
  assert.match(altered, /\(number X\), record 5 of device .* is not as it was sealed/);
  assert.match(missing, /record 6 of device .* is missing/);
});

test('the command exits 0 on sound books, and 1 on wrong stock or a deleted sale', async (t) => {
  const { server, ids } = await openBooks(t, { persistent: true });
  const verify = () => cli('verify', ...server.storage.flags);
  assert.equal((await verify()).code, 0);
  await tamper(server, [
    ...erase(ids.second).slice(0, 1),
    "update stock_levels set quantity_milli = 1 where product_id = 'mai-101'",
  ]);
  const { code, stdout: text } = await verify();
  assert.equal(code, 1);
  assert.equal(text.split('\n')[0], `Store store-1: sale ${ids.second} was removed`);
  assert.match(text, /stock of mai-101/);
});

test('an archive holds its period, can be checked without the database, and is never overwritten', async (t) => {
  const { server } = await openBooks(t, { persistent: true });
  const parent = mkdtempSync(join(tmpdir(), 'archive-'));
  t.after(() => rmSync(parent, { recursive: true }));
  const out = join(parent, 'day');
  const archive = () =>
    cli(
      'archive',
      '--store',
      'store-1',
      '--from',
      '2026-07-14',
      '--to',
      '2026-07-14',
      '--out',
      out,
      ...server.storage.flags,
    );
  const read = (name) => readFileSync(join(out, name), 'utf8');
  const linesOf = (name) => read(name).trim().split('\n');
  assert.equal((await archive()).code, 0);

  const records = linesOf('records.jsonl').map((line) => JSON.parse(line));
  assert.deepEqual(
    records.map(({ type }) => type),
    ['sale', 'sale', 'till_closing', 'sale'],
  );
  for (const { type, record } of records) assert.equal(sealHash(type, record), record.seal.hash);
  assert.match(linesOf('totals.csv')[1], /^2026-07-14,3,0,0,6\.00,.*,8\.00,0\.00,0\.00$/);
  assert.deepEqual(
    linesOf('SHA256SUMS'),
    ['records.jsonl', 'totals.csv', 'manifest.json'].map((name) => `${nativeSha256(read(name))}  ${name}`),
  );
  const logged = await server.db
    .selectFrom('audit_entries')
    .select('details')
    .where('action', '=', 'archive.written')
    .executeTakeFirst();
  assert.equal(JSON.parse(logged.details).fingerprint, nativeSha256(read('SHA256SUMS')));
  assert.equal((await archive()).code, 1);
});
