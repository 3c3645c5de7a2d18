import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import Papa from 'papaparse';
import { Decimal, LIMITS, sum, toAmount } from '../../../../rules/index.js';
import { saveProducts } from '../../../../server/company/products/products.js';
import { saveStore } from '../../../../server/company/stores/stores.js';
import { writeStore } from '../../../../server/core/db/writeStore.js';
import { startTill } from '../../../../testing/till.js';
import { approve } from '../approvals/index.js';
import { listParkedCarts } from './savedCarts.js';

const [TWO, THREE_FIFTY, TWENTY, SIXTY, HUNDRED] = ['mai-101', 'epi-101', 'mai-013', 'mai-014', 'cav-010'];
const percent = (value) => ({ kind: 'percent', value });
const sign = ({ device }, subject) => approve(device.data, { approverId: 'manager', pin: '246810', subject });

test('a repeated item joins its line, which becomes the last and the marked one', async (t) => {
  const till = await startTill(t);
  for (const id of [TWO, THREE_FIFTY, TWO]) await till.add(id);
  const { cart, markedId, priced } = till.now();
  assert.deepEqual(
    cart.lines.map(({ productId, qty }) => `${qty} ${productId}`),
    [`1 ${THREE_FIFTY}`, `2 ${TWO}`],
  );
  assert.equal(markedId, cart.lines[1].id);
  assert.equal(priced.total, '7.50');
});

test('the cart and its tenders survive a restart, and a paid cart does not come back', async (t) => {
  const till = await startTill(t);
  await till.add(TWENTY);
  await till.cart.payCash('5');
  await till.add(TWO);
  await till.restart();
  assert.equal(till.now().settlement.remaining, '17.00');

  const { sale } = await till.cart.payCash('20');
  assert.equal(sale.change, '3.00');
  await till.restart();
  assert.deepEqual(till.now().cart.lines, []);
  assert.deepEqual(await till.synced('flags'), []);
});

test('a double tap books one sale, and a scan between the taps lands unpaid in the next cart', async (t) => {
  const till = await startTill(t);
  const product = await till.product(TWO);
  await till.add(TWO);
  await Promise.all([till.cart.payCash('2'), till.cart.add({ product }), till.cart.payCash('2')]);

  assert.equal(till.now().settlement.remaining, '2.00');
  assert.equal((await till.synced('ledger')).length, 1);
  assert.equal((await till.synced('stock_movements')).filter(({ kind }) => kind === 'sale').length, 1);
});

test('a tender that the disk refuses does not count, and a cart that it refuses says so', async (t) => {
  const till = await startTill(t);
  await till.add(TWENTY);
  await till.cart.saved();
  const failing = t.mock.method(till.device.driver, 'run', async () => {
    throw new Error('disk full');
  });
  await assert.rejects(till.cart.payCash('50'), /disk full/);
  await till.add(TWO);
  await till.cart.saved();
  assert.deepEqual([till.now().settlement.remaining, till.now().isUnsaved], ['22.00', true]);

  failing.mock.restore();
  assert.equal((await till.cart.payCash('22')).sale.number.slice(-6), '000001');
});

test('removing, restoring, lowering and abandoning are audited', async (t) => {
  const till = await startTill(t);
  await till.add(TWO, { qty: '2' });
  await till.add(TWENTY);
  const before = till.now().cart.lines;
  const removed = await till.cart.removeLine(before[0].id);
  await Promise.all([till.cart.restoreLine(removed), till.cart.restoreLine(removed)]);
  assert.deepEqual(till.now().cart.lines, before);

  await till.cart.stepQuantity(before[0].id, -1);
  await till.cart.abandon();
  await assert.rejects(till.cart.restoreLine(removed), { code: 'line_gone' });
  assert.deepEqual(
    (await till.audited()).filter((action) => action.startsWith('cart.')),
    ['cart.line_removed', 'cart.line_restored', 'cart.quantity_lowered', 'cart.abandoned'],
  );
});

test('a discount over the limit is applied only with a PIN, which the server then accepts', async (t) => {
  const till = await startTill(t);
  await till.add(HUNDRED);
  const change = { discount: percent('25') };
  await assert.rejects(till.cart.setDiscount(change), { code: 'discount_needs_pin' });
  assert.equal(till.now().priced.total, '100.00');

  const approval = await sign(till, till.cart.previewDiscount(change).toApprove);
  await assert.rejects(till.cart.setDiscount({ discount: percent('30'), approval }), {
    code: 'discount_needs_pin',
  });
  await till.cart.setDiscount({ ...change, approval });
  assert.equal((await till.cart.payCash('75')).sale.total, '75.00');
  assert.deepEqual(await till.synced('flags'), []);
});

test('the till and the server both go by the store’s own limit', async (t) => {
  const till = await startTill(t, { prepare: (write) => saveStore(write, { discountLimit: '30' }) });
  await till.add(HUNDRED);
  await assert.rejects(till.cart.setDiscount({ discount: percent('31') }), { code: 'discount_needs_pin' });
  await till.cart.setDiscount({ discount: percent('30') });
  await till.cart.payCash('70');
  assert.deepEqual(await till.synced('flags'), []);
});

test('an exclusive store adds its tax, and the server agrees', async (t) => {
  const till = await startTill(t, { prepare: (write) => saveStore(write, { taxMode: 'exclusive' }) });
  await till.add(TWO);
  const { sale } = await till.cart.pay('voucher', '5', ' GIFT-1 ');
  assert.deepEqual(
    [sale.total, sale.change, sale.taxes],
    ['2.40', '0.00', [{ rate: '20', net: '2.00', tax: '0.40' }]],
  );
  assert.deepEqual([sale.payments[0].amount, sale.payments[0].reference], ['2.40', 'GIFT-1']);
  assert.deepEqual(await till.synced('flags'), []);
});

test('the cart outlasts a session that the server ended, and whoever finishes it is its cashier', async (t) => {
  const till = await startTill(t);
  await till.add(TWO);
  await till.cart.saved();
  await till.server.db.deleteFrom('tokens').execute();
  await till.device.data.sync.once();
  await till.device.restart();
  assert.equal(till.device.data.session.state.getState().user, null);
  await till.device.signIn('manager');
  await till.restart();
  const { sale } = await till.cart.payCash('2');
  assert.deepEqual([sale.total, sale.cashierId], ['2.00', 'manager']);
});

test('a retired product is named and not sold', async (t) => {
  const till = await startTill(t);
  const product = { ...(await till.product(TWO)), active: false };
  await assert.rejects(till.cart.add({ product }), { code: 'not_for_sale', details: { name: product.name } });
});

test('an emptied cart keeps no approval for the next customer, unless the removal is undone', async (t) => {
  const till = await startTill(t);
  await till.add(HUNDRED);
  const change = { discount: percent('50') };
  await till.cart.setDiscount({
    ...change,
    approval: await sign(till, till.cart.previewDiscount(change).toApprove),
  });
  await till.cart.restoreLine(await till.cart.removeLine(till.now().markedId));
  await till.restart();
  assert.deepEqual([till.now().priced.total, till.now().toApprove], ['50.00', null]);

  await till.cart.removeLine(till.now().markedId);
  await till.add(SIXTY);
  await assert.rejects(till.cart.setDiscount(change), { code: 'discount_needs_pin' });
});

test('10.00 off needs the PIN once the cart shrinks to 20.00', async (t) => {
  const till = await startTill(t);
  await till.add(TWENTY, { qty: '5' });
  await till.cart.setDiscount({ discount: { kind: 'amount', value: '10' } });
  await till.cart.setQuantity(till.now().markedId, '1');
  await assert.rejects(till.cart.payCash('10'), { code: 'discount_needs_pin' });

  await till.cart.approveDiscounts(await sign(till, till.now().toApprove));
  assert.ok((await till.cart.payCash('10')).sale);
});

test('a lower price is a discount, a higher one is refused, and 100% off needs no tender', async (t) => {
  const till = await startTill(t);
  await till.add(TWENTY);
  const lineId = till.now().markedId;
  const price = (value) => ({ lineId, discount: { kind: 'price', value } });
  await assert.rejects(till.cart.setDiscount(price('21')), { code: 'price_too_high' });
  await assert.rejects(till.cart.setDiscount({ discount: percent('101') }), { code: 'discount_too_large' });
  await assert.rejects(till.cart.complete(), { code: 'sale_unpaid' });

  const approval = await sign(till, till.cart.previewDiscount(price('0')).toApprove);
  await till.cart.setDiscount({ ...price('0'), approval });
  const { sale } = await till.cart.complete();
  assert.deepEqual([sale.total, sale.payments, sale.lines[0].lineDiscount], ['0.00', [], '20.00']);
});

test('a price label sells at its price and takes its weight from stock', async (t) => {
  const till = await startTill(t);
  await till.add(TWO, { qty: '1', unitPrice: '12.66', stockQty: '0.423' });
  await assert.rejects(till.cart.stepQuantity(till.now().markedId, 1), { code: 'quantity_fixed' });
  assert.equal((await till.cart.payCash('12.66')).sale.total, '12.66');
  const moved = (await till.synced('stock_movements')).find(({ kind }) => kind === 'sale');
  assert.equal(moved.qty_milli, -423);
});

test('resuming a parked cart parks the open one, also after a restart', async (t) => {
  const till = await startTill(t);
  await till.add(TWENTY);
  await till.cart.park('Blue coat');
  await till.add(SIXTY);
  await till.restart();
  const [parked] = await listParkedCarts(till.device.data);
  assert.equal(parked.label, 'Blue coat');

  await till.cart.resume(parked.id);
  assert.equal(till.now().priced.total, '20.00');
  assert.deepEqual(
    (await listParkedCarts(till.device.data)).map(({ total }) => total),
    ['60.00'],
  );
  await till.cart.payCash('1');
  await assert.rejects(till.cart.park(), { code: 'cart_has_tenders' });
});

test('a cart stays within the limits of a sale, and above what is already paid', async (t) => {
  const till = await startTill(t);
  await till.add(TWENTY);
  await assert.rejects(till.cart.setQuantity(till.now().markedId, '9999999999'), {
    code: 'figure_too_large',
  });
  await assert.rejects(till.cart.setQuantity(till.now().markedId, '0'), { code: 'quantity_empty' });
  for (let taken = 1; taken < LIMITS.paymentsPerSale; taken += 1) await till.cart.payCash('0.01');
  await assert.rejects(till.cart.payCash('0.01'), { code: 'too_many_tenders' });
  await assert.rejects(till.cart.removeLine(till.now().markedId), { code: 'cart_below_tendered' });
  assert.ok((await till.cart.pay('voucher', '50', 'V-1')).sale);
  assert.deepEqual(await till.synced('flags'), []);
});

const BASKETS = new URL('../../../../../shared/data/baskets-lines.csv', import.meta.url);

test(
  'the longest real basket adds up',
  { skip: !existsSync(BASKETS) && 'needs ../shared/data' },
  async (t) => {
    const { data: rows } = Papa.parse(readFileSync(BASKETS, 'utf8'), { header: true, skipEmptyLines: true });
    const baskets = new Map();
    rows.forEach((row) => baskets.set(row.invoice, [...(baskets.get(row.invoice) ?? []), row]));
    const [basket] = [...baskets.values()].sort((a, b) => b.length - a.length);

    const till = await startTill(t);
    for (const { sku, qty, unit_price: price } of basket) {
      await till.cart.add({ product: { id: sku, sku, name: sku, price, taxRate: '20', active: true }, qty });
    }
    const total = toAmount(sum(basket.map((row) => new Decimal(row.qty).times(row.unit_price))), 'EUR');
    assert.equal(basket.length, 298);
    assert.equal((await till.cart.payCash(total)).sale.total, total);
    assert.equal((await till.synced('ledger')).length, 1);
  },
);

test('a line keeps the name, price and tax rate that it was rung up at', async (t) => {
  const till = await startTill(t);
  const pen = await till.product('mai-101');
  await till.add('mai-101');
  const changed = { ...pen, name: 'Renamed', price: '9.00', taxRate: '5.5' };
  await writeStore(till.server.services, 'store-1', (write) => saveProducts(write, [changed]));
  await till.device.data.sync.once();
  await till.add('mai-101');
  await till.cart.payCash('4.00');

  const [{ record }] = await till.synced('ledger');
  const termsOf = ({ name, price, unitPrice = price, taxRate }) => [name, unitPrice, taxRate];
  assert.deepEqual(
    JSON.parse(record).lines.map(termsOf),
    [pen, { ...changed, price: pen.price }].map(termsOf),
  );
});

test('an approval of a cart discount holds for no goods but those that were shown', async (t) => {
  const till = await startTill(t);
  await till.add(HUNDRED);
  const [first] = till.now().cart.lines;
  const change = { discount: percent('50') };
  await till.cart.setDiscount({
    ...change,
    approval: await sign(till, till.cart.previewDiscount(change).toApprove),
  });
  await till.add(SIXTY);
  await till.cart.removeLine(first.id);
  await assert.rejects(till.cart.payCash('30'), { code: 'discount_needs_pin' });

  await till.cart.approveDiscounts(await sign(till, till.now().toApprove));
  assert.equal((await till.cart.payCash('30')).sale.total, '30.00');
  assert.deepEqual(await till.synced('flags'), []);
});
