import assert from 'node:assert/strict';
import { test } from 'node:test';
import { receiptDocument } from '../../../../rules/index.js';
import { saveProducts } from '../../../../server/company/products/products.js';
import { changeStore } from '../../../../server/company/stores/settings.js';
import { DEMO_PIN } from '../../../../server/demo/index.js';
import { startTill } from '../../../../testing/till.js';
import { approve } from '../approvals/index.js';
import { readOpenTill } from '../cashUp/reports.js';
import { cardsToHandOver } from '../ledger/balances.js';
import { quoteReturn, returnGoods } from '../refunds/cancelOrReturn.js';
import { readChangeDue } from './changeDue.js';
import { salePaidByVoucher } from './vouchers.js';

const GOODS = Object.entries({ coat: '50.00', scarf: '25.00', boots: '70.00' }).map(([id, price]) => ({
  ...{ id, price, sku: id, name: id },
  ...{ taxRate: '20', barcodes: [], active: true },
}));
const FIRST_LINE = [{ saleLine: 0, qty: '1', restock: true }];

const openTill = (t, settings = {}) =>
  startTill(t, {
    prepare: async (write) => {
      await saveProducts(write, GOODS);
      await changeStore(write, settings, {});
    },
  });

const signed = ({ device }, subject) =>
  approve(device.data, { approverId: 'manager', pin: DEMO_PIN, subject });
const spelled = (tenders) => tenders.map(({ method, amount }) => `${method} ${amount}`);
const flagsOf = async (till) =>
  (await till.synced('flags')).map(({ code }) => code).filter((code) => code !== 'stock_negative');
const stockOf = async (till, id) =>
  (await till.synced('stock_levels')).find((row) => row.product_id === id)?.quantity_milli ?? 0;

/** A coat listed at 50.00, bought for 40.00. */
const sellCoat = async (till, method = 'cash', reference = undefined) => {
  await till.add('coat');
  await till.cart.setDiscount({ discount: { kind: 'percent', value: '20' } });
  return (await till.cart.pay(method, '40.00', reference)).sale;
};

const startExchange = async (till, sale) => {
  const quote = await quoteReturn(till.device.data, { saleId: sale.id, lines: FIRST_LINE });
  await till.cart.startExchange({ quote, reason: 'Too small', approval: await signed(till, quote.subject) });
};

const giveBack = async (till, { id: saleId }) => {
  const { subject } = await quoteReturn(till.device.data, { saleId, lines: FIRST_LINE });
  const approval = await signed(till, subject);
  return returnGoods(till.device.data, { saleId, lines: FIRST_LINE, reason: 'Faulty', approval });
};

test('a coat bought for 40.00 against a scarf at 25.00 gives 15.00 back, in two linked records', async (t) => {
  const till = await openTill(t);
  await startExchange(till, await sellCoat(till));
  await till.restart();
  await till.add('scarf');
  const { sale } = await till.cart.complete();
  assert.deepEqual(spelled(sale.exchange.refunds), ['cash 15.00']);
  assert.equal((await readChangeDue(till.device.data)).id, sale.id);
  const { blocks } = receiptDocument({
    kind: 'sale',
    record: sale,
    store: till.device.data.store(),
    language: 'en',
  });
  assert.equal(blocks.find(({ label }) => label === 'Given back: Cash').value, '€15.00');

  const back = JSON.parse((await till.synced('ledger')).find(({ kind }) => kind === 'return').record);
  assert.deepEqual([back.id, back.exchangeSaleId, back.total], [sale.exchange.returnId, sale.id, '40.00']);
  const { tenders, total } = await readOpenTill(till.device.data);
  assert.deepEqual([tenders.cash, tenders.exchange, total], ['25.00', '0.00', '25.00']);
  assert.deepEqual([await stockOf(till, 'coat'), await stockOf(till, 'scarf')], [0, -1000]);
  assert.deepEqual(await flagsOf(till), []);
});

test('dearer goods leave only the difference to pay, and a voucher never comes back as cash', async (t) => {
  const till = await openTill(t);
  await startExchange(till, await sellCoat(till, 'voucher', 'V-1'));
  await till.add('boots');
  assert.equal(till.now().settlement.remaining, '30.00');
  const { sale } = await till.cart.payCash('50.00');
  assert.deepEqual([sale.change, spelled(sale.payments)], ['20.00', ['exchange 40.00', 'cash 50.00']]);
  assert.ok(await salePaidByVoucher(till.device.data, 'V-1'), 'the voucher stays spent');
  assert.deepEqual(spelled((await giveBack(till, sale)).refunds), ['voucher 40.00', 'cash 30.00']);
  assert.deepEqual(await flagsOf(till), []);
});

test('neither record is booked unless both are', async (t) => {
  const till = await openTill(t);
  await startExchange(till, await sellCoat(till));
  await till.add('scarf');
  const { db } = till.device.data;
  await db.run(
    "CREATE TRIGGER full BEFORE INSERT ON ledger WHEN new.kind = 'sale' BEGIN SELECT raise(ABORT, 'disk full'); END",
  );
  await assert.rejects(till.cart.complete(), /disk full/);
  assert.equal((await till.synced('ledger')).length, 1);
  await db.run('DROP TRIGGER full');
  await Promise.all([till.cart.complete(), till.cart.complete()]);
  assert.equal((await till.synced('ledger')).length, 3);
});

test('an exchange outlives an emptied cart, and stops once its goods were refunded another way', async (t) => {
  const till = await openTill(t);
  const sale = await sellCoat(till);
  await startExchange(till, sale);
  await till.add('boots');
  await till.cart.removeLine(till.now().cart.lines[0].id);
  await till.add('scarf');
  assert.equal(till.now().settlement.remaining, '0.00');

  await giveBack(till, sale);
  await assert.rejects(till.cart.complete(), { code: 'exchange_changed' });
  await till.cart.dropExchange();
  assert.equal(till.now().settlement.remaining, '25.00');
});

test('the cash that an exchange hands back can be paid in coins', async (t) => {
  const till = await openTill(t, { cashRounding: '0.05' });
  await startExchange(till, await sellCoat(till));
  await till.add('scarf');
  await till.cart.setDiscount({ discount: { kind: 'amount', value: '0.02' } });
  assert.deepEqual(spelled((await till.cart.complete()).sale.exchange.refunds), ['cash 15.00']);
  assert.deepEqual(await flagsOf(till), []);
});

test('goods without a receipt come back for store credit, with a PIN for that very amount', async (t) => {
  const till = await openTill(t);
  const decision = async () => ({
    ...{ reason: 'A gift', restock: true },
    approval: await signed(till, till.cart.quoteLooseReturn().subject),
  });
  await till.add('scarf');
  const forOne = await decision();
  await till.add('scarf');
  await assert.rejects(till.cart.returnLoose(forOne), { code: 'refund_changed' });
  await assert.rejects(till.cart.returnLoose({ reason: 'A gift' }), { code: 'refund_approval_missing' });
  const record = await till.cart.returnLoose(await decision());

  assert.deepEqual(record.taxes, [{ rate: '20', net: '41.67', tax: '8.33' }]);
  const [card] = await cardsToHandOver(till.device.data);
  assert.deepEqual([card.kind, card.amount, till.now().cart.lines], ['storeCredit', '50.00', []]);
  assert.equal(await stockOf(till, 'scarf'), 2000);
  assert.equal((await readOpenTill(till.device.data)).kinds.looseReturn.total, '-50.00');

  await till.add('coat');
  assert.ok((await till.cart.payFromBalance({ ...card, method: 'storeCredit', amount: '50.00' })).sale);
  assert.deepEqual(await flagsOf(till), []);
  for (const { verify } of till.server.services.registry.features) {
    assert.deepEqual((await verify?.(till.server.services)) ?? [], []);
  }
});

test('damaged goods stay out of stock, and a store with no store credit takes none back', async (t) => {
  const till = await openTill(t);
  await till.add('scarf');
  const approval = await signed(till, till.cart.quoteLooseReturn().subject);
  await till.cart.returnLoose({ reason: 'Torn', approval, restock: false });
  assert.equal(await stockOf(till, 'scarf'), 0);

  const plain = await openTill(t, { tenders: ['card'] });
  await plain.add('scarf');
  assert.throws(() => plain.cart.quoteLooseReturn(), { code: 'tender_off' });
});
