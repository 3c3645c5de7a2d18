import assert from 'node:assert/strict';
import { test } from 'node:test';
import { closeTill, moveCash } from '../../../app/app/data/cashUp/operations.js';
import { DAY_MS } from '../../../rules/index.js';
import { ACCOUNT, openBalanceShop } from '../../../testing/balances.js';
import { bareSale, toItem } from '../../../testing/sales.js';
import { readAccounts } from './accounts.js';

const readJournal = async (manager) => {
  const { data } = await manager.get('/stores/store-1/journal?from=2000-01-01&to=2999-01-01');
  const [columns, ...rows] = data.text.split('\r\n').flatMap((line) => (line ? [line.split('|')] : []));
  assert.deepEqual([...new Set([columns, ...rows].map(({ length }) => length))], [18]);
  return rows.map((row) => Object.fromEntries(columns.map((column, place) => [column, row[place]])));
};

const figures = (rows) =>
  rows.map(({ CompteNum, Debit, Credit }) => `${CompteNum} ${Debit} ${Credit}`).sort();

test('a closing balances, with goods, VAT, a debt, a gift card, a cash-out and a short drawer', async (t) => {
  const config = { journalAccounts: 'cash=531000, vat:20=445720' };
  const { till, manager, put, firm } = await openBalanceShop(t, { config });
  const { data } = till.device;
  await put('customers/odd', { ...firm, name: '=Café | Bar' });
  await till.sync();
  await till.addPens(6);
  const { tillSessionId } = await till.payCash();
  await till.sellCard('50');
  await (await till.cart()).setCustomer('odd');
  await till.addPens(15);
  await till.payWith(ACCOUNT, '30.00');
  await moveCash(data, { kind: 'out', amount: '10', reason: 'To the bank' });
  await closeTill(data, { tillSessionId, counted: '50', note: 'Two euros short' });
  await till.sync();

  const rows = await readJournal(manager);
  assert.deepEqual(figures(rows), [
    '411000 30,00 0,00',
    '419100 0,00 50,00',
    '445720 0,00 7,00',
    '531000 50,00 0,00',
    '580000 10,00 0,00',
    '658000 2,00 0,00',
    '707000 0,00 35,00',
  ]);
  const debt = rows.find(({ CompteNum }) => CompteNum === '411000');
  assert.deepEqual([debt.CompAuxNum, debt.CompAuxLib], ['odd', 'Café   Bar']);
});

test('a till that is closed the next morning is booked on the days that it sold', async (t) => {
  const { till, manager, server } = await openBalanceShop(t);
  await till.addPens(3);
  const { tillSessionId } = await till.payCash();
  server.clock.advance(DAY_MS);
  await till.sync();
  await till.addPens(6);
  await till.payCash();
  await closeTill(till.device.data, { tillSessionId, counted: '18' });
  await till.sync();

  const cash = (await readJournal(manager)).filter(({ CompteNum }) => CompteNum === '530000');
  assert.deepEqual(figures(cash), ['530000 12,00 0,00', '530000 6,00 0,00']);
  assert.ok(cash[0].EcritureDate < cash[1].EcritureDate);
});

test('another system’s sale is in the journal without a closing, and what it left unpaid waits in suspense', async (t) => {
  const { manager } = await openBalanceShop(t);
  const payments = [{ id: 'short', method: 'cash', amount: '1.50', status: 'approved' }];
  await manager.send(toItem('sale', bareSale({ payments })));
  assert.deepEqual(figures(await readJournal(manager)), [
    '445710 0,00 0,33',
    '471000 0,50 0,00',
    '530000 1,50 0,00',
    '707000 0,00 1,67',
  ]);
});

test('a mistyped account setting is refused by name', () => {
  for (const setting of ['csah=530000', 'cash=', 'vat:5,5=445712'])
    assert.throws(() => readAccounts(setting), /--journal-accounts cannot read/);
});
