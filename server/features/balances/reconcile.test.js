import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { readOpenTill } from '../../../app/app/data/cashUp/reports.js';
import { createDice } from '../../../simulation/dice.js';
import { ACCOUNT, openBalanceShop } from '../../../testing/balances.js';
import { runCommand } from '../../../testing/cli.js';
import { backUp } from '../../core/db/backup.js';
import { readOwed } from './owed.js';

const STEPS = 45;
const PEN = 200;

const toAmount = (minor) => (minor / 100).toFixed(2);
const cents = (amount) => Math.round(Number(amount ?? 0) * 100);

/** Each step acts at a till, and keeps `books` in whole cents by its own sums. */
const stepsOf = (dice, books) => {
  const move = (source, minor) => {
    const id = source.balanceId ?? 'firm';
    books.balances.set(id, (books.balances.get(id) ?? 0) + minor);
  };
  const issue = (card, minor) => {
    books.cards.push(card);
    move(card, minor);
  };

  const sellCard = async (till) => {
    const minor = dice.between(500, 9000);
    issue(await till.sellCard(toAmount(minor)), minor);
    books.cash += minor;
  };

  const sell = async (till) => {
    const [qty, source] = [dice.between(1, 30), dice.pick([ACCOUNT, ...books.cards.slice(-3)])];
    const cart = await till.cart();
    await cart.setCustomer('firm');
    await till.addPens(qty);
    const asked = dice.between(1, qty * PEN);
    const pay = (approval) => till.payWith(source, toAmount(asked), approval);
    const outcome = await pay().catch(async ({ code, details }) => {
      assert.match(code, /^(balance_needs_pin|balance_exceeded|gift_card_blocked|gift_card_unknown)$/);
      return code === 'balance_needs_pin' ? pay(await till.approve(details.subject)) : null;
    });
    if (!outcome?.sale && dice.oneIn(5)) return cart.abandon();
    const drawn = outcome ? asked : 0;
    const { id } = outcome?.sale ?? (await till.payCash());
    move(source, -drawn);
    books.cash += qty * PEN - drawn;
    books.turnover += qty * PEN;
    return books.sales.push({ id, till, source, drawn, qty });
  };

  const takeBack = async () => {
    const sale = dice.pick(books.sales.filter(({ qty }) => qty > 0));
    if (!sale) return;
    const [qty, toStoreCredit] = [dice.between(1, sale.qty), dice.oneIn(2)];
    await sale.till.takeBack(sale.id, qty, { toStoreCredit });
    const back = Math.min(qty * PEN, sale.drawn);
    const rest = qty * PEN - back;
    Object.assign(sale, { qty: sale.qty - qty, drawn: sale.drawn - back });
    move(sale.source, back);
    books.turnover -= qty * PEN;
    if (toStoreCredit && rest > 0) issue(await sale.till.handOver(), rest);
    else books.cash -= rest;
  };

  const settle = async (till) => {
    const minor = dice.between(100, 6000);
    const cart = await till.cart();
    await cart.setCustomer('firm');
    await cart.addSettlement(toAmount(minor), 'Account payment');
    await till.payCash();
    move(ACCOUNT, minor);
    books.cash += minor;
  };

  const cutOrMend = (till) => till.setOffline(dice.oneIn(2));
  return [sellCard, sell, sell, sell, takeBack, settle, cutOrMend, cutOrMend];
};

for (const seed of [1, 2, 3]) {
  test(`balances, tenders and turnover reconcile after a random day on two tills (seed ${seed})`, async (t) => {
    const { till, addTill, balanceOf, server, flags } = await openBalanceShop(t);
    const tills = [till, await addTill()];
    const dice = createDice(seed);
    const books = { balances: new Map(), cards: [], sales: [], cash: 0, turnover: 0 };
    const steps = stepsOf(dice, books);
    for (let step = 0; step < STEPS; step += 1) await dice.pick(steps)(dice.pick(tills));
    for (const each of [...tills, ...tills]) await each.setOffline(false);

    for (const [id, minor] of books.balances) {
      const { amount, reserved } = await balanceOf(id);
      assert.deepEqual([cents(amount), reserved], [minor, '0.00']);
      for (const each of tills) assert.equal(cents((await each.balance('giftCard', id)).amount), minor);
    }
    const reports = await Promise.all(tills.map(({ device }) => readOpenTill(device.data)));
    const add = (values) => values.reduce((sum, value) => sum + cents(value), 0);
    assert.equal(add(reports.map(({ expectedCash }) => expectedCash)), books.cash);
    assert.equal(
      add(reports.flatMap(({ taxes }) => taxes.flatMap(({ net, tax }) => [net, tax]))),
      books.turnover,
    );
    for (const { tenders, total } of reports) assert.equal(add(Object.values(tenders)), cents(total));
    // Every cent in the drawers is either turnover or owed to someone.
    const { owed } = await server.db
      .selectFrom('balances')
      .select(({ fn }) => fn.sum('amount_minor').as('owed'))
      .executeTakeFirst();
    assert.equal(books.turnover + Number(owed), books.cash);
    assert.deepEqual(
      (await flags()).filter((code) => !/^(gift_card_(unknown|overspent)|account_over_limit)$/.test(code)),
      [],
    );
  });
}

test('a restore keeps today’s customers, price lists, balances and blocks, and the replays book nothing twice', async (t) => {
  const { till, server, put, firm, balanceOf, flags, manager } = await openBalanceShop(t, {
    persistent: true,
  });
  const card = await till.sellCard('50.00');
  await till.sync();
  const file = join(server.storage.config.data, 'before.backup');
  await backUp(server.storage.config, file);

  const prices = [{ productId: 'mai-101', price: '1.6', minQty: '0' }];
  await put('price-lists/late', { name: 'Tardif', currency: 'EUR', includesTax: true, prices });
  await put('customers/late', { ...firm, name: 'Tardif', priceListId: 'late' });
  await till.addPens(20);
  await till.payWith(card, '40.00');
  await till.sync();
  await put(`gift-cards/${card.balanceId}`, { blocked: true });
  await server.pause();
  const { code, stderr } = await runCommand(['restore', file, '--force', ...server.storage.flags]);
  assert.equal(code, 0, stderr);
  await server.start();

  assert.equal((await balanceOf(card.balanceId)).amount, '10.00');
  assert.equal((await manager.get('/stores/store-1/customers/late')).data.name, 'Tardif');
  assert.deepEqual((await manager.get('/stores/store-1/price-lists/late')).data.prices, prices);
  for (let round = 0; round < 2; round += 1) await till.sync();
  const { amount, isBlocked } = await till.balance('giftCard', card.balanceId);
  assert.deepEqual([amount, isBlocked], ['10.00', true]);
  assert.equal((await readOwed(server.db, 'EUR')).giftCards.total, '10.00');
  assert.equal((await server.db.selectFrom('ledger').select('id').execute()).length, 2);
  assert.deepEqual(await flags(), []);
});
