import assert from 'node:assert/strict';
import { test } from 'node:test';
import { documentText, receiptDocument, totalAfterEmpties } from '../../../../rules/index.js';
import { changeProducts } from '../../../../server/company/products/products.js';
import { changeStore } from '../../../../server/company/stores/settings.js';
import { writeStore } from '../../../../server/core/db/writeStore.js';
import { flagsStarting } from '../../../../testing/cardShop.js';
import { startDevice } from '../../../../testing/device.js';
import { cancelWithPin, returnWithPin } from '../../../../testing/history.js';
import { askInvoice } from '../../../../testing/invoices.js';
import { bareSale, toItem } from '../../../../testing/sales.js';
import { startTill } from '../../../../testing/till.js';
import { closeTill } from '../cashUp/operations.js';
import { readOpenTill } from '../cashUp/reports.js';
import { listBestSellers, listCategories, listCategory, listDeposits } from '../catalog/shelves.js';
import { mergeOtherTills } from '../history/merge.js';
import { summarize } from '../history/summary.js';
import { resolveScan } from '../scanning/resolveScan.js';
import { emptiesItem } from './empties.js';
import { unknownItem } from './unknownItem.js';

const BEER = 'con-001';
const UNKNOWN = '0036000291452';
const ADULT = { isAgeChecked: true };

const payExact = async (till) => (await till.cart.payCash(till.now().settlement.cashDue)).sale;
const bringBack = (till, qty, deposit) => till.cart.add(emptiesItem({ name: 'Empties', qty, deposit }));
const change = (till, service, values) =>
  writeStore(till.server.services, 'store-1', (write) => service(write, values));

/** What sales and refunds moved on the server, as `[productId, qty]`. */
const moved = async (till) =>
  (await till.synced('stock_movements'))
    .filter(({ kind }) => kind !== 'opening')
    .map((row) => [row.product_id, row.qty_milli / 1000]);

const assertSound = async ({ server, device: { data } }) => {
  const report = await readOpenTill(data);
  await closeTill(data, { tillSessionId: report.id, counted: '0' });
  await data.sync.once();
  assert.deepEqual(
    (await flagsStarting(server, '')).filter((code) => code !== 'cash_difference'),
    [],
  );
  for (const { verify } of server.services.registry.features)
    assert.deepEqual((await verify?.(server.services)) ?? [], []);
};

test('a deposit follows its item through the cart, a discount and a return', async (t) => {
  const till = await startTill(t);
  await till.add(BEER, { qty: '5', ...ADULT });
  await till.cart.stepQuantity(till.now().markedId, 1);
  await till.cart.setDiscount({ discount: { kind: 'percent', value: '10' } });
  const sale = await payExact(till);
  assert.equal(sale.total, '14.70');
  const slip = documentText(
    receiptDocument({ kind: 'sale', record: sale, store: till.device.data.store(), language: 'fr' }),
  );
  assert.match(slip, /Dont consignes +1,20 €/);

  assert.equal((await returnWithPin(till.device.data, sale.id)).total, '2.45');
  assert.deepEqual((await moved(till)).sort(), [
    [BEER, -6],
    [BEER, 1],
  ]);
  await assertSound(till);
});

test('empties worth more than the sale pay it, and the rest is handed back', async (t) => {
  const till = await startTill(t);
  await bringBack(till, '8', '0.20');
  await till.add(BEER, ADULT);
  await bringBack(till, '1', '1.50');
  await till.restart();
  const [{ sale }] = await Promise.all([till.cart.complete(), till.cart.complete()]);
  assert.deepEqual([sale.total, sale.change], ['2.70', '0.40']);

  const { kinds, expectedCash } = await readOpenTill(till.device.data);
  assert.deepEqual([kinds.payout, expectedCash], [{ count: 1, total: '-3.10' }, '-0.40']);
  assert.deepEqual(await moved(till), [[BEER, -1]]);
  const payout = (await till.synced('ledger')).find(({ kind }) => kind === 'payout');
  assert.deepEqual([JSON.parse(payout.record).saleId, sale.payments[0].payoutId], [sale.id, payout.id]);

  const other = await startDevice({ server: till.server });
  await mergeOtherTills(other.data, {});
  const { takings, saleCount, refundCount } = await summarize(other.data, {});
  await other.stop();
  assert.deepEqual([takings, saleCount, refundCount], ['-0.40', 1, 1]);

  const { refunds } = await cancelWithPin(till.device.data, sale.id);
  assert.deepEqual(
    refunds.map(({ method, amount }) => [method, amount]),
    [['cash', '2.70']],
  );
  await assertSound(till);
});

test('empties worth less lower what is due, and empties alone are a payout with no sale', async (t) => {
  const prepare = (write) => changeStore(write, { cashRounding: '0.05', depositTaxRate: '20' });
  const till = await startTill(t, { prepare });
  await till.add(BEER, ADULT);
  await bringBack(till, '1', '0.08');
  assert.deepEqual([till.now().settlement.remaining, (await payExact(till)).cashRounding], ['2.62', '-0.02']);

  await bringBack(till, '1', '0.08');
  const { sale: payout } = await till.cart.complete();
  assert.deepEqual([payout.saleId, payout.total, payout.refunds[0].amount], [undefined, '0.08', '0.10']);

  await till.add(BEER, ADULT);
  await bringBack(till, '34', '0.08');
  const { sale } = await till.cart.complete();
  assert.deepEqual([sale.change, sale.cashRounding], ['0.00', '0.02']);

  const { expectedCash, taxes } = await readOpenTill(till.device.data);
  assert.deepEqual([expectedCash, taxes], ['2.50', [{ rate: '20', net: '2.09', tax: '0.43' }]]);
  await assertSound(till);
});

test('the age is checked once a sale, and the log keeps who did and no date of birth', async (t) => {
  const till = await startTill(t);
  await assert.rejects(till.add(BEER), { code: 'age_unchecked' });
  await till.add(BEER, ADULT);
  await till.restart();
  await till.add(BEER);
  await payExact(till);
  await assert.rejects(till.add(BEER), { code: 'age_unchecked' });

  const checks = (await till.synced('audit_entries')).filter(({ action }) => action === 'cart.age_checked');
  assert.deepEqual(
    checks.map((row) => [row.user_id, JSON.parse(row.details)]),
    [['cashier', { name: 'Bière blonde consignée 33 cl', ageLimit: 18 }]],
  );
});

test('services and unkept goods move no stock, and litres are priced finer than a cent', async (t) => {
  const till = await startTill(t);
  await till.add('com-001');
  await till.add('com-002');
  await till.add('com-003', { unitPrice: '4.20' });
  await till.add('vra-001', { qty: '2.5' });
  const sale = await payExact(till);
  assert.equal(sale.total, '18.00');
  await cancelWithPin(till.device.data, sale.id);
  assert.deepEqual((await moved(till)).sort(), [
    ['vra-001', -2.5],
    ['vra-001', 2.5],
  ]);
  await assertSound(till);
});

test('an invoice counts litres as such, and holds the deposit outside VAT', async (t) => {
  const till = await startTill(t);
  await till.add('vra-001', { qty: '2.5' });
  await till.add('con-002');
  await bringBack(till, '2', '0.20');
  const sale = await payExact(till);
  assert.equal(totalAfterEmpties(sale).toFixed(2), '11.65');
  await till.device.data.sync.once();

  const cashier = await till.server.signIn('cashier');
  const [{ number, net, tax, total }] = await askInvoice(cashier, sale);
  assert.deepEqual([net, tax, total], ['10.46', '1.59', '12.05']);
  const { base64 } = (await cashier.get(`/stores/store-1/invoices/${number}/ubl`)).data;
  const ubl = Buffer.from(base64, 'base64').toString();
  assert.match(ubl, /unitCode="LTR">2.5</);
  assert.match(ubl, /TaxExemptionReason>sommes hors du champ/);
});

test('cases stay on a line of their own, which steps by a case', async (t) => {
  const till = await startTill(t);
  for (const code of ['4006381333931', '14006381333938', '14006381333938'])
    await till.cart.add(await resolveScan(till.device.data, code));
  await till.cart.stepQuantity(till.now().markedId, 1);
  assert.deepEqual(
    till.now().cart.lines.map(({ qty, packQty }) => [qty, packQty]),
    [
      ['1', undefined],
      ['30', '10'],
    ],
  );
});

test('an unknown item is sold, moves no stock, and waits until a product has its barcode', async (t) => {
  const till = await startTill(t);
  const manager = await till.server.signIn('manager');
  const sell = async (code, price) => {
    await till.cart.add(unknownItem({ code, name: 'Article', price, taxRate: '5.5' }));
    return payExact(till);
  };
  const waiting = async () => {
    await till.device.data.sync.once();
    const { items } = (await manager.get('/stores/store-1/unknown-items')).data;
    return items.map(({ barcode, price, taxRate, sales }) => [barcode, price, taxRate, sales]).sort();
  };

  assert.deepEqual((await sell(UNKNOWN, '2.11')).taxes, [{ rate: '5.5', net: '2.00', tax: '0.11' }]);
  await sell(UNKNOWN, '2.20');
  await sell('X-1', '1.00');
  assert.deepEqual(await waiting(), [
    [UNKNOWN, '2.20', '5.5', 2],
    ['X-1', '1.00', '5.5', 1],
  ]);
  assert.deepEqual(await moved(till), []);

  await manager.post('/stores/store-1/unknown-items/dismiss', { barcode: 'X-1' });
  const product = { id: 'new', sku: 'NEW', name: 'New', price: '2.20', taxRate: '5.5' };
  await change(till, changeProducts, [{ ...product, barcodes: [UNKNOWN.slice(1)] }]);
  assert.deepEqual(await waiting(), []);
  // As from a till that has not heard of the product yet.
  await sell(UNKNOWN, '2.20');
  assert.deepEqual(await waiting(), []);
});

test('goods that are sent as a deposit, or as moving no stock, are flagged', async (t) => {
  const { server } = await startTill(t);
  const cashier = await server.signIn('cashier');
  for (const disguise of [{ kind: 'deposit' }, { keepsStock: false }, {}]) {
    const sale = bareSale();
    await cashier.send(
      toItem('sale', { ...sale, lines: sale.lines.map((line) => ({ ...line, ...disguise })) }),
    );
  }
  assert.equal((await flagsStarting(server, 'kind_differs')).length, 2);
});

test('the item pane offers the best sellers, the categories and the deposits of the catalog', async (t) => {
  const till = await startTill(t);
  const { data } = till.device;
  for (const ids of [['con-003', 'mai-101'], ['mai-101']]) {
    for (const id of ids) await till.add(id);
    await payExact(till);
  }
  const best = (await listBestSellers(data)).map(({ id }) => id);
  assert.deepEqual([...best.slice(0, 3), new Set(best).size], ['mai-101', 'con-003', 'epi-001', 24]);

  await change(till, changeProducts, [
    { id: 'vra-001', category: 'Zinc' },
    { id: 'vra-002', active: false },
  ]);
  await data.sync.once();
  assert.deepEqual(
    (await listCategories(data)).filter((name) => ['Vrac', 'Zinc'].includes(name)),
    ['Zinc'],
  );
  assert.deepEqual(
    (await listCategory(data, 'Zinc')).map(({ id }) => id),
    ['vra-001'],
  );
  assert.deepEqual(
    (await listDeposits(data)).map(({ deposit }) => deposit),
    ['0.20', '0.50', '1.50'],
  );
});
