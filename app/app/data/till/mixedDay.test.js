import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { Decimal, LEDGER_KINDS, receiptDocument, SWITCHABLE_TENDERS } from '../../../../rules/index.js';
import { saveStore } from '../../../../server/company/stores/stores.js';
import { backUp } from '../../../../server/core/db/backup.js';
import { writeStore } from '../../../../server/core/db/writeStore.js';
import { createDice } from '../../../../simulation/dice.js';
import { openBalanceShop } from '../../../../testing/balances.js';
import { runCommand } from '../../../../testing/cli.js';
import { addUp, cents, mixedTrade, openBooks } from '../../../../testing/mixedTrade.js';
import { createClock } from '../../../../testing/server.js';
import { closeTill, moveCash } from '../cashUp/operations.js';
import { listClosings, readOpenTill } from '../cashUp/reports.js';
import { mergeOtherTills } from '../history/merge.js';
import { summarize } from '../history/summary.js';

const DAY = { from: '2026-07-14', to: '2026-07-14' };
const STEPS = 30;

const TENDER_ACCOUNTS = {
  ...{ cash: '530000', card: '511500', voucher: '511800', mealVoucher: '511700' },
  ...{ cheque: '511200', storeCredit: '419700', account: '411000' },
};

// Offline tills may overspend a card, or take one that the server has not heard of yet. A restore starts a series.
const EXPECTED_FLAGS = /^(gift_card_(unknown|overspent)|invoice_series_closed)$/;

const withoutZeros = (pairs) => Object.fromEntries([...pairs].filter(([, minor]) => minor !== 0));
const inCents = (amounts) => withoutZeros(Object.entries(amounts).map(([key, each]) => [key, cents(each)]));

const connect = async (tills) => {
  for (const till of [...tills, ...tills]) await till.setOffline(false);
  for (const { device } of tills) await mergeOtherTills(device.data, DAY);
};

const closeAll = async (tills) => {
  for (const { data } of tills.map(({ device }) => device)) {
    const open = await readOpenTill(data);
    if (!open) continue;
    const { amount: float } = await moveCash(data, { kind: 'float', amount: '5000' });
    const counted = new Decimal(open.expectedCash).plus(float);
    await closeTill(data, { tillSessionId: open.id, counted });
  }
  await connect(tills);
  return (await Promise.all(tills.map(({ device }) => listClosings(device.data)))).flat();
};

/** Gives what the journal debits to some accounts, in cents. */
const readJournal = async (manager) => {
  const { text } = (await manager.get('/stores/store-1/journal', DAY)).data;
  const [columns, ...rows] = text.split('\r\n').flatMap((line) => (line ? [line.split('|')] : []));
  const cell = (name) => (row) => row[columns.indexOf(name)].replace(',', '.');
  return (...numbers) => {
    const own = rows.filter((row) => numbers.includes(cell('CompteNum')(row)));
    return addUp(own, cell('Debit')) - addUp(own, cell('Credit'));
  };
};

const checkBooks = async ({ manager, balanceOf, flags }, tills, books, { depositTaxRate }) => {
  const closings = await closeAll(tills);
  const report = (await manager.get('/reports/sales', DAY)).data;
  const debitOf = await readJournal(manager);
  const tenders = withoutZeros(books.tenders);
  const taxes = closings.flatMap((z) => z.taxes);
  const [net, tax] = [addUp(taxes, (row) => row.net), addUp(taxes, (row) => row.tax)];
  const [total, rounding] = [addUp(closings, (z) => z.total), addUp(closings, (z) => z.cashRounding)];

  const closed = ['exchange', 'cash', ...SWITCHABLE_TENDERS].map((method) => [
    method,
    addUp(closings, (z) => z.tenders[method]),
  ]);
  assert.deepEqual(withoutZeros(closed), tenders);
  assert.deepEqual(inCents(report.tenders), tenders);
  assert.deepEqual([report.net, report.tax, report.total].map(cents), [net, tax, total]);
  for (const { device } of tills) {
    const summary = await summarize(device.data, DAY);
    assert.deepEqual([cents(summary.takings), inCents(summary.tenders)], [total, tenders]);
  }

  for (const [id, minor] of books.balances) {
    const { amount, reserved } = await balanceOf(id);
    assert.deepEqual([cents(amount), reserved], [minor, '0.00']);
    for (const till of tills) assert.equal(cents((await till.balance('giftCard', id)).amount), minor);
  }
  const owed = [...books.balances.values()].reduce((all, minor) => all + minor, 0);
  const deposits = depositTaxRate ? 0 : books.deposits;
  const money = ['cash', 'card', 'voucher', 'mealVoucher', 'cheque'].map((each) => tenders[each] ?? 0);
  assert.equal(
    money.reduce((all, minor) => all + minor),
    net + tax + deposits + owed + rounding,
    'every cent taken is turnover, tax, a deposit, a rounding or owed to someone',
  );

  for (const [method, number] of Object.entries(TENDER_ACCOUNTS))
    assert.equal(debitOf(number), tenders[method] ?? 0, method);
  const credits = [['707000', '706000'], ['445710'], ['419600'], ['419100', '419700', '411000'], ['471000']];
  assert.deepEqual(
    credits.map((numbers) => 0 - debitOf(...numbers)),
    [net, tax, deposits, owed, 0],
  );
  assert.deepEqual(
    (await flags()).filter((code) => !EXPECTED_FLAGS.test(code)),
    [],
  );
};

const checkAllCameBack = async ({ server }, { sales }) => {
  const invoices = await server.db.selectFrom('invoices').select('document').execute();
  const documents = invoices.map(({ document }) => JSON.parse(document));
  for (const { record: sale, back } of sales) {
    const giftCards = ({ lines }) => lines.filter(({ kind }) => kind === 'giftCard');
    const kept =
      addUp(giftCards(sale), (line) => line.unitPrice) -
      addUp(back.flatMap(giftCards), (line) => line.lineTotal);
    const refunds = back.flatMap((record) => record.refunds);
    assert.equal(addUp(back, ({ total }) => total) + kept, cents(sale.total));
    assert.equal(
      addUp(
        back.flatMap(({ taxes }) => taxes),
        (row) => row.tax,
      ),
      addUp(sale.taxes, (row) => row.tax),
    );
    // An exchange hands back whole coins only, and a kept gift card leaves the last refund to be rounded.
    const unpaid =
      cents(sale.total) + cents(sale.cashRounding) - kept - addUp(refunds, ({ amount }) => amount);
    const mayRound = kept > 0 || back.some(({ exchangeSaleId }) => exchangeSaleId);
    assert.ok(mayRound ? Math.abs(unpaid) < 5 : unpaid === 0, `${sale.number} keeps ${unpaid}`);

    const [invoice, ...credits] = ['invoice', 'credit_note'].flatMap((kind) =>
      documents.filter((each) => each.saleId === sale.id && each.kind === kind),
    );
    assert.equal(
      Boolean(invoice),
      sale.payments.some(({ method }) => method === 'account'),
    );
    if (invoice) assert.equal(addUp(credits, ({ total }) => total) + kept, cents(invoice.total));
  }
};

const checkSlips = async ({ server }, store) => {
  const entries = await server.db.selectFrom('ledger').select(['kind', 'record']).execute();
  assert.deepEqual(new Set(entries.map(({ kind }) => kind)), new Set(LEDGER_KINDS));
  for (const { kind, record } of entries) {
    const slip = receiptDocument({ kind, record: JSON.parse(record), store, language: 'fr' });
    assert.doesNotMatch(JSON.stringify(slip), /undefined|NaN/);
  }
};

/** Backs the server up, and gives the function that restores it. */
const backUpServer = async (server) => {
  const file = join(server.storage.config.data, 'midday.backup');
  await backUp(server.storage.config, file);
  return async () => {
    await server.pause();
    const { code, stderr } = await runCommand(['restore', file, '--force', ...server.storage.flags]);
    assert.equal(code, 0, stderr);
    await server.start();
  };
};

for (const [seed, name, settings, isRestored] of [
  [1, 'with cash rounding', { cashRounding: '0.05' }],
  [
    2,
    'with tax on top and taxed deposits',
    { taxMode: 'exclusive', depositTaxRate: '20', cashRounding: '0.05' },
  ],
  [3, 'whose server is restored', {}, true],
]) {
  test(`a day that mixes every feature reconciles, and all of it can come back, in a store ${name}`, async (t) => {
    const clock = createClock('2026-07-14T06:00:00Z');
    const shop = await openBalanceShop(t, { clock, persistent: isRestored });
    const { server } = shop;
    await writeStore(server.services, 'store-1', (write) =>
      saveStore(write, { ...settings, cardMode: 'standalone' }),
    );
    const tills = [shop.till, await shop.addTill()];
    await connect(tills);
    const books = openBooks();
    const trade = mixedTrade(createDice(seed), books);
    const tradeAWhile = async () => {
      for (let step = 0; step < STEPS; step += 1) {
        clock.advance(60_000);
        await trade.step(tills);
      }
    };

    await tradeAWhile();
    const restore = isRestored && (await backUpServer(server));
    await tradeAWhile();
    if (restore) await restore();
    await tradeAWhile();
    await checkBooks(shop, tills, books, settings);

    await trade.returnEverything();
    await checkBooks(shop, tills, books, settings);
    await checkAllCameBack(shop, books);
    await checkSlips(shop, shop.till.device.data.store());
  });
}
