import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, sum } from '../../../rules/index.js';
import { flagsOf, openApi, outcomes } from '../../../testing/api.js';
import { createTill, toItem } from '../../../testing/sales.js';
import { changeProducts } from '../../company/products/products.js';
import { changePromotion, removeMarkdownKey, removePromotion } from '../../company/promotions/promotions.js';
import { writeStore } from '../../core/db/writeStore.js';
import { withVersion } from '../../core/http/editing.js';
import { findCustomer, saveCustomers } from '../../company/customers/customers.js';
import { getPriceList, savePriceLists } from '../../company/customers/priceLists.js';
import { inCompany } from '../../core/feed/writeCompany.js';

const MINUTE_MS = 60_000;

const taking = (productId, adjustments, more) => ({
  productId,
  adjustments,
  lineDiscount: sum(adjustments.map(({ amount }) => amount)).toFixed(2),
  ...more,
});
const promotion = (id, amount) => ({ kind: 'promotion', id, revision: 1, amount });
const markdown = (id, amount) => ({ kind: 'markdown', id, revision: 1, amount });
const customerPrice = (amount) => ({ kind: 'customerPrice', amount });

const openSales = async (t) => {
  const { server, cashier } = await openApi(t);
  const sell = createTill();
  return {
    server,
    at: (offsetMs) => new Date(server.clock.now() + offsetMs).toISOString(),
    change: (work) => writeStore(server.services, 'store-1', work),
    flagsAfter: async (lines, changes) => {
      const sale = sell({ lines, createdAt: new Date(server.clock.now()).toISOString(), ...changes });
      assert.deepEqual(outcomes(await cashier.send(toItem('sale', sale))), ['ok']);
      return flagsOf(server, sale.id);
    },
  };
};

test('a promotion that is made up, stretched, moved to other goods or stacked is flagged', async (t) => {
  const { flagsAfter, change } = await openSales(t);
  const twin = { id: 'twin', name: 'Twin', kind: 'percent', percent: '25', productIds: ['off-004'] };
  await change((write) => changePromotion(write, twin));
  assert.deepEqual(await flagsAfter([taking('off-004', [promotion('nougat', '1.00')])]), []);
  const forged = [
    taking('off-004', [promotion('made-up', '1.00')]),
    taking('off-004', [{ kind: 'promotion', amount: '1.00' }]),
    taking('off-004', [promotion('nougat', '1.01')]),
    taking('off-004', [promotion('short-date', '1.00')]),
    taking('off-004', [promotion('nougat', '1.00'), promotion('twin', '1.00')]),
    taking('mai-101', [promotion('nougat', '0.50')]),
    taking('mai-101', [promotion('teas', '2.00')], { qty: '3', category: 'Tisanes' }),
    taking('off-005', [promotion('juice', '2.20')], { qty: '11' }),
  ];
  for (const line of forged) assert.deepEqual(await flagsAfter([line]), ['promotion_not_in_force']);
});

test('a markdown is held to its key, out of what a promotion left', async (t) => {
  const { flagsAfter } = await openSales(t);
  const nougat = (...markdowns) => [taking('off-004', [promotion('nougat', '1.00'), ...markdowns])];
  const fair = markdown('short-date', '0.90');
  assert.deepEqual(await flagsAfter(nougat(fair)), []);
  for (const forged of [[markdown('short-date', '0.91')], [markdown('nougat', '0.50')], [fair, fair]])
    assert.deepEqual(await flagsAfter(nougat(...forged)), ['markdown_not_in_force']);
});

test("a customer's price is held to that customer's list", async (t) => {
  const { flagsAfter } = await openSales(t);
  const pen = (amount, price) => [taking('mai-101', [customerPrice(amount)], { customerPrice: price })];
  assert.deepEqual(await flagsAfter(pen('0.30', '1.70'), { customerId: 'bistrot' }), []);
  const forged = [
    [pen('0.50', '1.50'), 'bistrot'],
    [pen('0.30', '1.70'), 'cantine'],
    [pen('0.30', '1.70'), undefined],
  ];
  for (const [lines, customerId] of forged)
    assert.deepEqual(await flagsAfter(lines, { customerId }), ['customer_price_not_in_force']);
});

for (const [what, changeIt] of Object.entries({
  'a price goes up': (company, list) =>
    savePriceLists(company, [{ ...list, prices: [{ productId: 'mai-101', price: '1.90' }] }]),
  'the list is removed': (company) => savePriceLists(company, [], { complete: true }),
  'the customer loses the list': async (company) =>
    saveCustomers(company, [{ ...(await findCustomer(company.trx, 'bistrot')), priceListId: null }]),
})) {
  test(`when ${what}, a customer's former price is flagged only in carts that began later`, async (t) => {
    const { server, flagsAfter, change, at } = await openSales(t);
    const before = at(-MINUTE_MS);
    const list = await getPriceList(server.db, 'restaurateurs');
    await change((write) => inCompany(write, (company) => changeIt(company, list)));
    server.clock.advance(DAY_MS / 4);
    const flagsAt = (startedAt, amount, price) =>
      flagsAfter([taking('mai-101', [customerPrice(amount)], { customerPrice: price })], {
        customerId: 'bistrot',
        startedAt,
      });
    assert.deepEqual(await flagsAt(before, '0.30', '1.70'), []);
    assert.deepEqual(await flagsAt(before, '0.50', '1.50'), ['customer_price_not_in_force']);
    assert.deepEqual(await flagsAt(at(-MINUTE_MS), '0.30', '1.70'), ['customer_price_not_in_force']);
  });
}

test('a cart begun on the last day of a promotion is paid after midnight with no flag', async (t) => {
  const { flagsAfter, change } = await openSales(t);
  const terms = { id: 'jan', name: 'January', kind: 'percent', percent: '20', productIds: ['mai-101'] };
  await change((write) => changePromotion(write, { ...terms, until: '2026-01-31' }));
  const isFlagged = async (startedAt, createdAt) => {
    const flags = await flagsAfter([taking('mai-101', [promotion('jan', '0.40')])], { startedAt, createdAt });
    return flags.includes('promotion_not_in_force');
  };
  assert.equal(await isFlagged('2026-01-31T22:58:00Z', '2026-01-31T23:02:00Z'), false);
  assert.equal(await isFlagged('2026-01-31T23:02:00Z', '2026-01-31T23:03:00Z'), true);
  assert.equal(await isFlagged('2026-01-31T22:58:00Z', '2026-02-03T10:00:00Z'), true);
});

test('what was replaced after the cart began raises no flag, and what was replaced before does', async (t) => {
  const { server, flagsAfter, change, at } = await openSales(t);
  const terms = { id: 'pens', name: 'Pens', kind: 'percent', percent: '20', productIds: ['mai-101'] };
  const before = at(-MINUTE_MS);
  await change(async (write) => {
    await removePromotion(write, withVersion(await changePromotion(write, terms)));
    const key = { id: 'short-date', revision: 1, name: 'Date courte', kind: 'markdown', percent: '30' };
    await removeMarkdownKey(write, withVersion(key));
    await changeProducts(write, [{ id: 'mai-101', price: '2.50' }]);
  });
  server.clock.advance(DAY_MS / 4);
  const lines = [taking('mai-101', [promotion('pens', '0.40'), markdown('short-date', '0.48')])];
  assert.deepEqual(await flagsAfter(lines, { startedAt: before }), []);
  assert.deepEqual(await flagsAfter(lines, { startedAt: at(-MINUTE_MS) }), [
    'markdown_not_in_force',
    'price_differs',
    'promotion_not_in_force',
  ]);
});
