import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { nanoid } from 'nanoid';
import { businessDay, DAY_MS, priceReturn } from '../../rules/index.js';
import { runCommand } from '../../testing/cli.js';
import { openShop } from '../../testing/erp/shop.js';
import { startWithTryton } from '../../testing/erp/tryton.js';
import { assertSettled } from '../../testing/tryton/assertions.js';
import { PASSWORD } from '../../testing/tryton/company.js';
import { SERIES } from '../../testing/tryton/install.js';
import { decimal } from './connectors/tryton/rpc.js';

const describeTrade = (series) => {
  let erp;
  let shop;
  let admin;

  const now = () => new Date().toISOString();
  const till = { tillSessionId: 'trading', createdAt: new Date(Date.now() - DAY_MS).toISOString() };
  const operate = async (kind, sku, line, fields) => {
    const id = nanoid();
    const lines = [{ productId: (await shop.product(sku)).id, ...line }];
    const made = { madeBy: shop.client.user.id, madeAt: now() };
    return shop.send('stockOperation', id, { id, storeId: shop.store.id, kind, ...made, lines, ...fields });
  };
  const assertNothingRefused = async () => {
    await erp.exchange();
    const { pending, failures, problem } = await shop.erp();
    assert.deepEqual({ pending, failures, problem }, { pending: 0, failures: [], problem: null });
  };

  before(async () => {
    erp = await startWithTryton({ series });
    shop = await openShop(erp.server, 'manager', PASSWORD);
    admin = erp.tryton.admin;
  });
  after(() => erp.stop());

  test('each tender, a deposit, a gift card, an unknown item and a debt go to their own accounts', async () => {
    const party = await erp.addCustomer();
    await erp.exchange();
    const line = (productId, unitPrice, fields) => ({
      productId,
      name: productId,
      qty: '1',
      unitPrice,
      lineDiscount: '0',
      taxRate: '0',
      ...fields,
    });
    const lines = [
      line('unknown:123', '60.00', { taxRate: '20', keepsStock: false }),
      line('deposit', '0.50', { kind: 'deposit' }),
      line('gift-card', '20.00', { kind: 'giftCard' }),
    ];
    const paid = {
      cheque: '1.00',
      transfer: '2.00',
      mealVoucher: '3.00',
      giftCard: '4.00',
      storeCredit: '5.00',
      account: '65.50',
    };
    await shop.sell({}, { ...till, lines, paid, customerId: `party-${party}` });
    await assertSettled(erp, shop);
    assert.deepEqual(await erp.books.balances(), {
      'POS Cheque': '1.00',
      'POS Transfer': '2.00',
      'POS Meal Voucher': '3.00',
      'POS Gift Card': '-16.00',
      'POS Store Credit': '5.00',
      'POS Deposit': '-0.50',
      'Main Receivable': '65.50',
      'Main Revenue': '-50.00',
      'Main Tax': '-10.00',
    });
    const owed = async () => Number((await admin.read('party.party', [party], ['receivable']))[0].receivable);
    assert.equal(await owed(), 65.5);

    const id = nanoid();
    await shop.send('settlement', id, {
      id,
      storeId: shop.store.id,
      cashierId: shop.client.user.id,
      ...till,
      currency: 'EUR',
      customerId: `party-${party}`,
      customerName: 'Trade customer',
      total: '60.00',
      payments: [{ id: nanoid(), method: 'cash', amount: '60.00', status: 'approved' }],
      change: '0.00',
      cashRounding: '0.00',
      lines: [],
      taxes: [],
    });
    await assertSettled(erp, shop);
    assert.equal(await owed(), 5.5);
  });

  test('empties that are paid out, and goods taken back without a receipt, are booked as refunds', async () => {
    const before = await erp.books.balances();
    const refund = (kind, method, line, taxes) => {
      const [id, total] = [nanoid(), line.unitPrice];
      return shop.send(kind, id, {
        id,
        storeId: shop.store.id,
        cashierId: shop.client.user.id,
        ...till,
        reason: 'Unwanted',
        currency: 'EUR',
        taxMode: 'inclusive',
        total,
        taxes,
        cashRounding: '0.00',
        lines: [{ qty: '1', lineTotal: total, ...line }],
        refunds: [{ paymentId: nanoid(), method, amount: total }],
      });
    };
    const empties = { productId: 'deposit', kind: 'deposit', unitPrice: '0.20', taxRate: '0', tax: '0.00' };
    await refund('payout', 'cash', empties, []);
    const { id: productId, name } = await shop.product('COFFEE');
    const coffee = { productId, name, unitPrice: '4.20', taxRate: '5.5', tax: '0.22', restock: true };
    await refund('looseReturn', 'storeCredit', coffee, [{ rate: '5.5', net: '3.98', tax: '0.22' }]);
    await assertSettled(erp, shop);
    assert.deepEqual(await erp.books.balances(), {
      ...before,
      'POS Cash': '59.80',
      'POS Deposit': '-0.30',
      'POS Store Credit': '0.80',
      'Main Revenue': '-46.02',
      'Main Tax': '-9.78',
    });
    assert.equal((await erp.books.stock())['COFFEE at FLOOR'], '13');
  });

  test('an exchange nets to zero, and the books of a day of all these equal its Z report', async () => {
    const sale = await shop.sell({ SOAP: '1' }, till);
    const lines = [{ saleLine: 0, qty: '1', restock: true }];
    await shop.send('return', sale.id, {
      id: nanoid(),
      storeId: shop.store.id,
      cashierId: shop.client.user.id,
      currency: 'EUR',
      ...till,
      ...priceReturn({ store: shop.store, sale, linked: [], lines }),
      reason: 'Size',
      refunds: [{ paymentId: sale.payments[0].id, method: 'exchange', insteadOf: 'cash', amount: '2.49' }],
    });
    await assertSettled(erp, shop);
    assert.equal((await erp.books.balances())['POS Exchange'], '-2.49');
    await shop.sell({ COFFEE: '3' }, { ...till, paid: { exchange: '2.49', cash: '10.11' } });
    const { taxes, tenders } = await shop.close(till);
    await assertSettled(erp, shop);
    assert.equal((await erp.books.balances())['POS Exchange'], undefined);
    const { cash, card, voucher } = tenders;
    assert.equal(cash, '72.40');
    assert.deepEqual(await erp.books.totals(businessDay(shop.store, till.createdAt)), {
      taxes,
      tenders: { cash, card, voucher },
    });
  });

  test("the till's sales end, and Tryton's own buttons find nothing left to invoice or to ship", async () => {
    // Tryton's tax on seven soaps leaves a gap, so this sale has a Rounding line.
    await shop.cancel(await shop.sell({ SOAP: '7' }));
    await assertSettled(erp, shop);
    assert.notDeepEqual(await admin.search('sale.line', [['description', '=', 'Rounding']]), []);
    const ids = await admin.search('sale.sale', [['reference', 'like', 'POS:%']]);
    const moves = await admin.search('stock.move', []);
    const buttons = series === '6.0' ? ['process'] : ['process', 'manual_invoice', 'manual_shipment'];
    for (const button of buttons) await admin.run('sale.sale', button, ids);
    assert.equal(await erp.books.invoiceCount(), 0);
    assert.deepEqual(await admin.search('stock.move', []), moves);
    const sales = await admin.read('sale.sale', ids, ['state', 'reference']);
    assert.deepEqual(
      sales.filter(({ state }) => state !== 'done'),
      [],
    );
  });

  test('goods that come without an order, are moved or are written off change the same levels', async () => {
    const [floor, bin] = [`location-${await erp.place('FLOOR')}`, `location-${await erp.place('A-01')}`];
    await operate('receive', 'APPLES', { qty: '1.5' });
    await operate('move', 'SOAP', { qty: '7', fromLocationId: bin, toLocationId: floor });
    await operate('writeOff', 'SOAP', { qty: '2', fromLocationId: floor }, { reason: 'damaged' });
    await assertSettled(erp, shop);
    const stock = await erp.books.stock();
    assert.deepEqual(
      [stock['APPLES at FLOOR'], stock['SOAP at FLOOR'], stock['SOAP at A-01']],
      ['10', '25', '33'],
    );
  });

  test('lots follow the goods in and out, and a sale that names none is not refused', async () => {
    const tracked = [['name', 'in', ['Coffee 250 g', 'Soap']]];
    await erp.edit('product.template', tracked, { lot_required: ['storage', 'customer'] });
    const [delivery] = await shop.deliveries();
    await shop.receive(
      delivery,
      { COFFEE: '10' },
      {
        lots: [
          { lot: 'A1', qty: '6' },
          { lot: 'B2', qty: '4' },
        ],
      },
    );
    const order = (await shop.orders()).find(({ type }) => type === 'customer');
    await shop.pick(order, { SOAP: '5' }, { lots: [{ lot: 'S1', qty: '5' }] });
    const { id: productId, name, price, taxRate } = await shop.product('COFFEE');
    const line = { productId, name, qty: '1', unitPrice: price, lineDiscount: '0', taxRate };
    await shop.sell({}, { lines: [{ ...line, lot: 'A1' }, line] });
    await assertSettled(erp, shop);
    const lots = await admin.find('stock.lot', [], ['number', 'quantity'], {
      locations: [await erp.place('FLOOR')],
    });
    assert.deepEqual(Object.fromEntries(lots.map(({ number, quantity }) => [number, quantity])), {
      A1: 5,
      B2: 4,
      S1: -5,
      'POS unknown': -1,
    });
  });

  test('goods sent to another store wait in transit, and what it lacks is lost', async () => {
    await erp.edit('stock.location', [['name', '=', 'Transit']], { code: 'TRANSIT' });
    const depot = await openShop(erp.server, 'manager', PASSWORD, 'Depot');
    await operate('send', 'APPLES', { qty: '4' }, { toStoreId: depot.store.id });
    await assertNothingRefused();
    assert.equal((await erp.books.stock())['APPLES at TRANSIT'], '4');
    await depot.receive((await depot.deliveries())[0], { APPLES: '3' });
    await assertNothingRefused();
    const apples = Object.entries(await erp.books.stock()).filter(([key]) => key.startsWith('APPLES'));
    assert.deepEqual(Object.fromEntries(apples), { 'APPLES at FLOOR': '6', 'APPLES at DEPOT': '3' });
  });

  test('a formula price and a fixed tax are named to the manager', async () => {
    await admin.create('product.price_list', {
      name: 'Margin',
      lines: [['create', [{ formula: 'cost_price * 2' }]]],
    });
    await erp.edit('account.tax', [['name', '=', 'VAT 20%']], { type: 'fixed', amount: decimal('1') });
    await erp.exchange();
    assert.deepEqual(
      (await shop.erp()).notices.map(({ name, cause }) => [name, cause]),
      [
        ['Margin', { code: 'odd_rule', name: 'cost_price * 2' }],
        ['Soap', { code: 'odd_tax' }],
      ],
    );
  });

  test('the check names what is missing and how to mend it', async () => {
    const { erpUrl, erpUser, erpPassword } = erp.config;
    const check = () =>
      runCommand(['erp', 'check', '--erp-url', erpUrl, '--erp-user', erpUser, '--erp-password', erpPassword]);
    assert.match((await check()).stdout, /^Tryton is ready/);
    await erp.edit('account.invoice.payment.method', [['name', '=', 'POS Card']], { name: 'Bank' });
    await erp.edit('account.invoice.payment.method', [['name', '=', 'POS Exchange']], { name: 'Swap' });
    await erp.edit('stock.location', [['code', '=', 'DP']], { lost_found_location: null });
    const { code, stdout } = await check();
    assert.equal(code, 1);
    assert.match(
      stdout,
      /"POS Card"\.\n {2}Create it.*\n.*"POS Exchange"\.\n.*\n.*"Depot" has no Lost and Found location\.\n {2}Set one/,
    );
  });
};

for (const series of SERIES) describe(`trade with Tryton ${series}`, () => describeTrade(series));
