import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readMealVoucher, refundSubject, tendersOf } from '../../../../rules/index.js';
import { saveProducts } from '../../../../server/company/products/products.js';
import { changeStore } from '../../../../server/company/stores/settings.js';
import { writeStore } from '../../../../server/core/db/writeStore.js';
import { DEMO_PIN } from '../../../../server/demo/index.js';
import { startTill } from '../../../../testing/till.js';
import { approve } from '../approvals/index.js';
import { closeTill } from '../cashUp/operations.js';
import { readOpenTill } from '../cashUp/reports.js';
import { quoteReturn, returnGoods } from '../refunds/cancelOrReturn.js';
import { salePaidByVoucher } from './vouchers.js';

const PAPER = '123456789010085010000007';

const GOODS = [
  { id: 'food', price: '20.00', taxRate: '5.5', mealVoucher: 'food' },
  { id: 'salad', price: '6.00', taxRate: '10', mealVoucher: 'ready' },
  { id: 'wine', price: '10.00', taxRate: '20' },
].map((product) => ({ sku: product.id, name: product.id, barcodes: [], active: true, ...product }));

const openTill = (t, settings = {}) =>
  startTill(t, {
    prepare: async (write) => {
      await saveProducts(write, GOODS);
      await changeStore(write, settings, {});
    },
  });

const flagsOf = async (till) =>
  (await till.synced('flags')).map(({ code }) => code).filter((code) => code !== 'stock_negative');

const giveBack = async ({ device: { data } }, saleId, saleLine) => {
  const lines = [{ saleLine, qty: '1', restock: true }];
  const { figures } = await quoteReturn(data, { saleId, lines });
  const subject = refundSubject('return', figures);
  const approval = await approve(data, { approverId: 'manager', pin: DEMO_PIN, subject });
  const { refunds } = await returnGoods(data, { saleId, lines, reason: 'Faulty', approval });
  return refunds.map(({ method, amount }) => `${method} ${amount}`);
};

test('a store that never chose takes cash, card and voucher, and its till refuses any other', async (t) => {
  assert.deepEqual(tendersOf({}), ['cash', 'card', 'voucher']);
  const till = await openTill(t, { tenders: ['cheque'] });
  await till.add('wine');
  await assert.rejects(till.cart.pay('voucher', '5.00', 'V1'), { code: 'tender_off' });
  assert.ok((await till.cart.pay('cheque', '10.00', '0012345')).sale);
});

test('meal vouchers pay the food after its discount, and the cash-up keeps their face value', async (t) => {
  const till = await openTill(t);
  const { data } = till.device;
  await till.add('food');
  await till.add('wine');
  await till.cart.setDiscount({ discount: { kind: 'percent', value: '10' } });
  await till.cart.pay('mealVoucher', '10.00');
  await till.cart.pay('mealVoucher', '10.00');
  assert.equal(till.now().settlement.remaining, '9.00');
  await assert.rejects(till.cart.pay('mealVoucher', '5.00'), { code: 'mealVoucher_no_room' });
  await till.cart.payCash('9.00');

  const { id: tillSessionId } = await readOpenTill(data);
  const closing = await closeTill(data, { tillSessionId, counted: '9.00' });
  assert.equal(closing.tenders.mealVoucher, '18.00');
  assert.deepEqual(closing.mealVouchers, { count: 2, faceValue: '20.00' });
  assert.deepEqual(await flagsOf(till), []);
  assert.equal((await till.synced('till_records')).length, 1);
});

test('a scanned meal voucher pays its value once, and is known in a later sale', async (t) => {
  assert.deepEqual(readMealVoucher(PAPER), { reference: PAPER, amount: '8.50' });
  assert.equal(readMealVoucher('4006381333931'), null);
  const till = await openTill(t);
  await till.add('food');
  await till.cart.pay('mealVoucher', '8.50', PAPER);
  await assert.rejects(till.cart.pay('mealVoucher', '8.50', PAPER), { code: 'voucher_repeated' });
  const { sale } = await till.cart.payCash('11.50');
  assert.equal((await salePaidByVoucher(till.device.data, PAPER)).id, sale.id);
});

test('the cap and the class of food are the store’s', async (t) => {
  const till = await openTill(t, { mealVoucherGoods: 'ready', mealVoucherCap: '10' });
  await till.add('food');
  await till.add('salad');
  assert.equal((await till.cart.pay('mealVoucher', '9.00')).payment.amount, '6.00');
  await till.add('salad');
  assert.equal((await till.cart.pay('mealVoucher', '9.00')).payment.amount, '4.00');
  await assert.rejects(till.cart.removeLine(till.now().cart.lines[1].id), { code: 'mealVoucher_outgrown' });
});

test('wine goes back in cash and food in meal vouchers, which then leave the drawer', async (t) => {
  const till = await openTill(t);
  await till.add('food');
  await till.add('wine');
  await till.cart.pay('mealVoucher', '22.00');
  const { sale } = await till.cart.payCash('10.00');
  assert.deepEqual(await giveBack(till, sale.id, 1), ['cash 10.00']);
  assert.deepEqual(await giveBack(till, sale.id, 0), ['mealVoucher 20.00']);
  assert.deepEqual((await readOpenTill(till.device.data)).mealVouchers, { count: 0, faceValue: '0.00' });
  assert.deepEqual(await flagsOf(till), []);
});

test('a cheque and a transfer need a reference, give no change, and are refunded as they came', async (t) => {
  const till = await openTill(t);
  await till.add('wine');
  await assert.rejects(till.cart.pay('cheque', '4.00'), { code: 'cheque_reference_missing' });
  await assert.rejects(till.cart.pay('transfer', '11.00', 'T1'), { code: 'transfer_overpayment' });
  await till.cart.pay('cheque', '4.00', '0012345');
  const { sale } = await till.cart.pay('transfer', '6.00', 'T1');
  assert.deepEqual(await giveBack(till, sale.id, 0), ['cheque 4.00', 'transfer 6.00']);
});

test('the ceiling counts the cash that a sale keeps, over all its payments', async (t) => {
  const till = await openTill(t, { cashCeiling: '25' });
  await till.add('food');
  assert.equal((await till.cart.payCash('50.00')).sale.change, '30.00');
  await till.add('food', { qty: '2' });
  await till.cart.payCash('20.00');
  await assert.rejects(till.cart.payCash('5.01'), { code: 'cash_ceiling' });
  await till.cart.payCash('5.00');
  assert.ok((await till.cart.pay('cheque', '15.00', '1')).sale);
  assert.deepEqual(await flagsOf(till), []);
});

test('the server stores and flags a sale beyond limits that its till had not heard of', async (t) => {
  const till = await openTill(t);
  await till.add('food', { qty: '2' });
  await till.cart.pay('mealVoucher', '20.00');
  await writeStore(till.server.services, 'store-1', (write) =>
    changeStore(write, { cashCeiling: '15', mealVoucherCap: '19' }, {}),
  );
  await till.cart.payCash('20.00');
  assert.deepEqual((await flagsOf(till)).sort(), ['cash_over_ceiling', 'meal_vouchers_over']);
});
