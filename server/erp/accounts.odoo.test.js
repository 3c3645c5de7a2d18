import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { businessDay, DAY_MS, priceReturn, priceSale } from '../../rules/index.js';
import { createDice } from '../../simulation/dice.js';
import { PASSWORD } from '../../testing/erp/company.js';
import { startWithOdoo } from '../../testing/erp/odoo.js';
import { openShop } from '../../testing/erp/shop.js';
import { askInvoice } from '../../testing/invoices.js';
import { assertSettled } from '../../testing/odoo/assertions.js';

let erp;
let shop;
let admin;
let customer;

/** Each test trades on a day of its own, so that its books stand apart. */
const tillOf = (daysAgo) => {
  const createdAt = new Date(Date.now() - daysAgo * DAY_MS).toISOString();
  return { tillSessionId: `till-${daysAgo}`, createdAt };
};
const dayOf = ({ createdAt }) => businessDay(shop.store, createdAt);
const balanceOn = (till, code, domain = []) =>
  erp.books.balance(code, [['date', '=', dayOf(till)], ...domain]);
const entry = (id, till) => ({
  id,
  storeId: shop.store.id,
  cashierId: shop.client.user.id,
  currency: 'EUR',
  ...till,
});
const payment = (id, method, amount, more) => ({ id, method, amount, status: 'approved', ...more });

const sellLines = (id, till, lines, payments, more) => {
  const terms = { ...entry(id, till), taxMode: 'inclusive', cartDiscount: '0', change: '0' };
  const given = lines.map((line) => ({ qty: '1', lineDiscount: '0', taxRate: '0', ...line }));
  const { total, taxes, lines: priced } = priceSale({ ...terms, lines: given });
  const whole = given.map((line, place) => ({ ...line, lineTotal: priced[place].lineTotal }));
  return shop.send('sale', id, { ...terms, lines: whole, total, taxes, payments, ...more });
};

const assertBooksEqual = async (till, { taxes, tenders: { cash, card, voucher } }) =>
  assert.deepEqual(await erp.books.totals(dayOf(till)), { taxes, tenders: { cash, card, voucher } });

before(async () => {
  erp = await startWithOdoo();
  admin = erp.odoo.admin;
  // Odoo would then move the goods of a session a second time when it closes.
  await admin.write('res.company', await admin.search('res.company', []), {
    point_of_sale_update_stock_quantities: 'closing',
  });
  customer = await erp.addCustomer();
  await erp.exchange();
  shop = await openShop(erp.server, 'manager', PASSWORD);
});
after(() => erp.stop());

test('a closing that arrives a month late equals its Z report on its own day, whatever the cents', async () => {
  const [till, dice] = [tillOf(32), createDice(7)];
  const sales = [];
  const sell = async (fields) => {
    const goods = { COFFEE: String(dice.between(1, 3)), SOAP: '1', APPLES: `0.${dice.between(101, 999)}` };
    sales.push(await shop.sell(goods, { ...till, cartDiscount: `0.${dice.between(10, 99)}`, ...fields }));
  };
  for (let count = 0; count < 3; count += 1) await sell({ taxMode: 'exclusive' });
  await erp.exchange();
  for (let count = 0; count < 30; count += 1) await sell();
  await shop.cancel(sales[1], till);
  await shop.takeBack(sales[5], [{ saleLine: 2, qty: '0.1', restock: false }], till);
  const report = await shop.close(till);
  await assertSettled(erp, shop);

  await assertBooksEqual(till, report);
  const moves = await admin.find('account.move', [], ['name', 'date', 'state']);
  assert.deepEqual(
    new Set(moves.map(({ date, state }) => `${date} ${state}`)),
    new Set([`${dayOf(till)} posted`]),
  );
  assert.equal((await erp.books.takings()).totals.length, 6);
  assert.deepEqual(
    await admin.search('account.move.line', [
      ['account_type', '=', 'asset_receivable'],
      ['reconciled', '=', false],
    ]),
    [],
  );
});

test('deposits and gift cards are debts, each tender has its own line, and the drawer its difference', async () => {
  const till = tillOf(5);
  const soap = { productId: (await shop.product('SOAP')).id, unitPrice: '2.49', taxRate: '20' };
  const unknown = {
    productId: 'unknown:123',
    name: 'Candle',
    keepsStock: false,
    unitPrice: '3.30',
    taxRate: '20',
  };
  const deposit = { productId: 'deposit', kind: 'deposit', qty: '6', unitPrice: '0.20' };
  const giftCard = { productId: 'gift-card', kind: 'giftCard', unitPrice: '25.00' };
  await sellLines(
    'mixed',
    till,
    [soap, unknown, deposit, giftCard],
    [payment('p1', 'cheque', '20.00'), payment('p2', 'cash', '12.00')],
    { cashRounding: '0.01' },
  );
  const tenders = { transfer: '1.00', mealVoucher: '2.00', giftCard: '3.00', storeCredit: '3.96' };
  await sellLines(
    'others',
    till,
    [{ ...soap, qty: '4' }],
    Object.entries(tenders).map(([method, amount]) => payment(method, method, amount)),
  );
  const empties = { ...deposit, qty: '2', taxRate: '0', lineTotal: '0.40', tax: '0.00' };
  const paidOut = {
    taxMode: 'inclusive',
    lines: [empties],
    total: '0.40',
    taxes: [],
    refunds: [{ paymentId: 'p3', method: 'cash', amount: '0.40' }],
  };
  await shop.send('payout', 'empties', { ...entry('empties', till), ...paidOut });
  const report = await shop.close(till, { countedCash: '11.10', difference: '-0.50' });
  await assertSettled(erp, shop);

  await assertBooksEqual(till, report);
  assert.deepEqual([await balanceOn(till, '4196'), await balanceOn(till, '4191')], ['-0.80', '-18.04']);
  const banked = await admin.call('account.payment', 'search_read', {
    domain: [['date', '=', dayOf(till)]],
    fields: ['pos_payment_method_id', 'amount'],
  });
  assert.deepEqual(banked.map((row) => [row.pos_payment_method_id[1], row.amount]).sort(), [
    ['Cheque', 20],
    ['Meal voucher', 2],
    ['Transfer', 1],
  ]);
  assert.equal(await balanceOn(till, '5', [['journal_id.type', '=', 'cash']]), '11.10');
});

test("a sale on account is its customer's debt until they pay, and has the till's invoice alone", async () => {
  const [till, customerId] = [tillOf(3), `customer-${customer}`];
  const coffee = {
    productId: (await shop.product('COFFEE')).id,
    name: 'Coffee',
    qty: '10',
    unitPrice: '4.20',
    taxRate: '5.5',
  };
  const sale = await sellLines(
    'trade',
    till,
    [coffee],
    [payment('p4', 'account', '42.00', { balanceId: customerId })],
    { customerId },
  );
  const [invoice] = await askInvoice(shop.client, sale);
  const paid = {
    customerId,
    total: '30.00',
    payments: [payment('p5', 'card', '30.00')],
    lines: [],
    taxes: [],
  };
  await shop.send('settlement', 'paid', { ...entry('paid', till), ...paid });
  const report = await shop.close(till);
  await assertSettled(erp, shop);

  await assertBooksEqual(till, report);
  assert.equal(await balanceOn(till, '411', [['partner_id', '=', customer]]), '12.00');
  const order = await erp.one('pos.order', 'uuid', `POS:${shop.store.id}:sale:trade`);
  const logged = [
    ['model', '=', 'pos.order'],
    ['res_id', '=', order],
    ['body', 'like', invoice.number],
  ];
  assert.equal((await admin.search('mail.message', logged)).length, 1);
  await admin.call('pos.order', 'action_pos_order_invoice', { ids: [order] });
  assert.equal(await erp.books.invoiceCount(), 0);
});

test('an exchange nets to zero, and goods that come back without a receipt become store credit', async () => {
  const till = tillOf(4);
  const sold = await shop.sell({ SOAP: '1' }, till);
  const refund = (method) => [{ paymentId: sold.payments[0].id, method, amount: '2.49' }];
  const goods = priceReturn({
    store: shop.store,
    sale: sold,
    linked: [],
    lines: [{ saleLine: 0, qty: '1', restock: true }],
  });
  await shop.send('return', sold.id, {
    ...entry('back', till),
    ...goods,
    reason: 'Size',
    refunds: refund('exchange'),
  });
  await shop.sell({ COFFEE: '1' }, { ...till, paid: { exchange: '2.49', cash: '1.71' } });
  const loose = {
    lines: goods.lines,
    total: '2.49',
    taxes: goods.taxes,
    taxMode: 'inclusive',
    reason: 'Gift',
  };
  await shop.send('looseReturn', 'loose', {
    ...entry('loose', till),
    ...loose,
    refunds: refund('storeCredit'),
  });
  const report = await shop.close(till);
  await assertSettled(erp, shop);
  await assertBooksEqual(till, report);
  assert.deepEqual([await balanceOn(till, '411'), await balanceOn(till, '4191')], ['0.00', '-2.49']);
});

test('weighed goods are booked to the cent though Odoo keeps quantities to two decimals, as it does at first', async () => {
  const till = tillOf(6);
  await erp.edit('decimal.precision', 'name', 'Product Unit', { digits: 2 });
  for (const weight of ['0.435', '0.004', '1.996']) await shop.sell({ APPLES: weight }, till);
  const report = await shop.close(till);
  await erp.exchange();
  await assertBooksEqual(till, report);
  assert.deepEqual(await shop.stock(), await erp.books.stock());
});

test('a Z report that Odoo does not add up to is refused, and its day is closed all the same once it is quiet', async () => {
  const till = tillOf(2);
  await shop.sell({ COFFEE: '1' }, till);
  await shop.close(till, { tenders: { cash: '4.21', card: '0.00', voucher: '0.00' } });
  await erp.exchange();
  const [{ cause, reason }] = (await shop.erp()).failures;
  assert.equal(cause.code, 'closing_differs');
  assert.match(reason, /cash is 4\.20, not 4\.21/);
  await erp.exchange();
  assert.deepEqual((await erp.books.totals(dayOf(till))).taxes, []);

  erp.server.clock.advance(2 * 60 * 60_000);
  await erp.exchange();
  await assertBooksEqual(till, {
    taxes: [{ rate: '5.5', net: '3.98', tax: '0.22' }],
    tenders: { cash: '4.20', card: '0.00', voucher: '0.00' },
  });
  assert.deepEqual(await admin.search('pos.session', [['state', '!=', 'closed']]), []);
});

test('a sale that someone invoiced in Odoo before the till did is named to the manager', async () => {
  const sale = await shop.sell({ COFFEE: '1' }, { customerId: `customer-${customer}` });
  await erp.exchange();
  const order = await erp.one('pos.order', 'uuid', `POS:${shop.store.id}:sale:${sale.id}`);
  await admin.with({ generate_pdf: false }).call('pos.order', 'action_pos_order_invoice', { ids: [order] });
  const [{ number }] = await askInvoice(shop.client, sale);
  await erp.exchange();
  assert.deepEqual((await shop.erp()).failures.at(-1).cause, { code: 'invoiced_twice', name: number });
});
