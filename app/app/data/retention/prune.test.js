import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../../../rules/index.js';
import { createClock } from '../../../../testing/server.js';
import { openShop, salesOnServer, sellForCash } from '../../../../testing/shop.js';
import { closeTill } from '../cashUp/operations.js';
import { readOpenTill } from '../cashUp/reports.js';
import { mergeOtherTills } from '../history/merge.js';
import { findSale } from '../history/saleDetail.js';
import { prune } from './prune.js';

const TABLES = ['ledger', 'history_rows', 'history_lines', 'history_totals', 'audit_entries', 'outbox'];

const openOldShop = async (t) => {
  const shop = await openShop(t, { clock: createClock('2026-07-14T08:00:00Z') });
  const { server, device } = shop;
  const { db } = device.data;
  return {
    ...shop,
    db,
    close: async () =>
      closeTill(device.data, {
        tillSessionId: (await readOpenTill(device.data)).id,
        counted: '0',
        note: 'Banked',
      }),
    saleIds: async () => (await db.all('SELECT id FROM ledger ORDER BY created_at')).map(({ id }) => id),
    async pass(days) {
      server.clock.advance(days * DAY_MS);
      await device.signIn('cashier');
      await prune(device.data);
    },
  };
};

test('a till that sells for years holds as much in its third as in its second', async (t) => {
  const { server, device, db, close, pass } = await openOldShop(t);
  const sizes = [];
  for (let round = 0; round < 8; round += 1) {
    for (let count = 0; count < 3; count += 1) await sellForCash(device.data);
    await close();
    await device.data.sync.once();
    await pass(150);
    sizes.push(
      await db.get(`SELECT ${TABLES.map((table) => `(SELECT count(*) FROM ${table}) AS ${table}`)}`),
    );
  }
  assert.equal(sizes[7].ledger, 6);
  assert.deepEqual(sizes[7], sizes[3]);
  assert.equal((await salesOnServer(server)).length, 24);
  const totals = await db.all('SELECT span, sum(total_minor) AS total FROM history_totals GROUP BY span');
  assert.deepEqual(
    totals.map(({ total }) => total),
    [1200, 1200],
  );
  for (const table of ['ledger', 'audit_entries'])
    await assert.rejects(db.run(`DELETE FROM ${table}`), /append-only/);
});

test('an old sale stays while it is unsent, kept for a replay, or in the open cash-up', async (t) => {
  const { device, close, pass, saleIds } = await openOldShop(t);
  const closed = await sellForCash(device.data);
  await close();
  const open = await sellForCash(device.data);
  device.clock.advance(500 * DAY_MS);
  await prune(device.data);
  assert.deepEqual(await saleIds(), [closed.id, open.id]);

  await pass(500);
  assert.deepEqual(await saleIds(), [closed.id, open.id]);
  await pass(36);
  assert.deepEqual(await saleIds(), [open.id]);
});

test('a till that is never restarted prunes by itself, and fetches a pruned sale when asked', async (t) => {
  const { server, device, db, close, saleIds } = await openOldShop(t);
  const sale = await sellForCash(device.data);
  await close();
  await device.data.sync.once();
  const day = { from: '2026-07-14', to: '2026-07-14' };
  await mergeOtherTills(device.data, day);
  server.clock.advance(402 * DAY_MS);
  const pruned = new Promise((resolve) => db.subscribe(['ledger'], resolve));
  await device.signIn('cashier');
  await pruned;
  assert.deepEqual(await saleIds(), []);

  await mergeOtherTills(device.data, day);
  assert.deepEqual(await saleIds(), [sale.id]);
  await prune(device.data);
  assert.deepEqual(await saleIds(), []);
  assert.equal(await findSale(device.data, { number: sale.number }), sale.id);
});
