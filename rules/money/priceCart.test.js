import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  adjustmentsOf,
  amountsApart,
  discountToApprove,
  fromMilli,
  fromMinor,
  LINE_KINDS,
  priceCancellation,
  priceCart,
  priceReturn,
  refundMovements,
  saleMovements,
  sum,
} from '../index.js';

const store = { taxMode: 'inclusive', currency: 'EUR', salesLocationId: 'floor' };
const percent = (value) => ({ kind: 'percent', value });
const line = (kind, qty, unitPrice, more) => ({
  productId: kind,
  kind,
  qty,
  unitPrice,
  taxRate: '20',
  ...more,
});
const beers = [line('goods', '6', '2.50'), line('deposit', '6', '0.20')];

const sell = (cart) => {
  const priced = priceCart({ store, ...cart });
  const payments = [{ id: 'p', method: 'cash', amount: priced.total, status: 'approved' }];
  return { id: 'sale', currency: 'EUR', taxMode: (cart.store ?? store).taxMode, ...priced, payments };
};

test('a deposit takes no share of the cart discount', () => {
  assert.equal(sell({ lines: beers, discount: percent('10') }).total, '14.70');
  assert.equal(sell({ lines: beers, discount: percent('100') }).total, '1.20');
  assert.equal(sell({ lines: beers, discount: { kind: 'amount', value: '99' } }).total, '1.20');
});

test('a gift card is paid in full, and is no turnover', () => {
  const lines = [line('goods', '1', '30.00'), line('giftCard', '1', '50.00', { discount: percent('50') })];
  const sale = sell({ lines, discount: percent('10') });
  assert.equal(sale.total, '77.00');
  assert.deepEqual(sale.taxes, [{ rate: '20', net: '22.50', tax: '4.50' }]);
  assert.deepEqual(sale.apart, [{ kind: 'giftCard', amount: '50.00' }]);
  assert.deepEqual(
    sale.lines.map(({ paid }) => paid),
    ['27.00', '50.00'],
  );
});

test('a gift card does not make a discount look smaller', () => {
  const lines = [line('goods', '1', '30.00'), line('giftCard', '1', '50.00')];
  assert.equal(discountToApprove(sell({ lines, discount: { kind: 'amount', value: '15' } })).percent, '50');
});

test('a line names its discount, worked out afresh, and a bare one reads as manual', () => {
  const manual = [{ kind: 'manual', amount: '0.12' }];
  const [priced] = sell({
    lines: [line('goods', '1', '2.30', { discount: percent('5'), lineDiscount: '2.00' })],
  }).lines;
  assert.deepEqual([priced.adjustments, priced.lineDiscount, priced.lineTotal], [manual, '0.12', '2.18']);
  assert.deepEqual(adjustmentsOf({ lineDiscount: '0.12' }), manual);
  assert.deepEqual(
    adjustmentsOf({ lineDiscount: '0.12', adjustments: [{ kind: 'promotion', amount: '1' }] }),
    manual,
  );
});

test('only what the cashier takes off counts towards the limit, out of what a promotion left', () => {
  const toApprove = (amount) => {
    const adjustments = [
      { kind: 'promotion', amount: '50' },
      { kind: 'manual', amount },
    ];
    const lines = [line('goods', '1', '100', { adjustments, lineDiscount: String(50 + amount) })];
    return discountToApprove({ id: 'sale', currency: 'EUR', lines });
  };
  assert.equal(toApprove(10), null);
  assert.equal(toApprove(15).percent, '30');
});

test('a deposit comes back whole and untaxed, and only goods move stock', () => {
  const sale = sell({ lines: [...beers, line('service', '1', '5.00')], discount: percent('10') });
  const back = [0, 1, 2].map((saleLine) => ({ saleLine, qty: '1', restock: true }));
  const refund = priceReturn({ store, sale, linked: [], lines: back });
  assert.deepEqual([refund.total, refund.taxes], ['6.95', [{ rate: '20', net: '5.62', tax: '1.13' }]]);
  assert.deepEqual(amountsApart({ ...refund, currency: 'EUR' }), [{ kind: 'deposit', amount: '0.20' }]);
  const movement = { productId: 'goods', locationId: 'floor' };
  assert.deepEqual(saleMovements(store, sale), [{ ...movement, qty: '-6' }]);
  assert.deepEqual(refundMovements(store, sale, [], back), [{ ...movement, qty: '1' }]);
});

test('a cart that could only be priced wrongly is refused by its field', () => {
  const cases = {
    'lines.0.kind': { lines: [line('giftcard', '1', '5')] },
    'lines.0.discount.value': { lines: [line('goods', '1', '5', { discount: percent('5%') })] },
    'discount.kind': { lines: [], discount: { kind: 'price', value: '1' } },
    'lines.0.customerPrice': { lines: [line('goods', '1', '5', { customerPrice: '-1' })] },
  };
  for (const [field, cart] of Object.entries(cases)) assert.throws(() => sell(cart), { details: { field } });
});

test('lines of any kind add up to the total, and a cancellation gives the same figures back', () => {
  const anyDiscount = fc.option(fc.nat(100).map(percent));
  const anyLine = fc.record({
    productId: fc.constant('a'),
    kind: fc.constantFrom(...Object.keys(LINE_KINDS)),
    qty: fc.integer({ min: 1, max: 9000 }).map(fromMilli),
    unitPrice: fc.nat(9000).map((cents) => fromMinor(cents, 'EUR')),
    taxRate: fc.constantFrom('0', '5.5', '20'),
    discount: anyDiscount,
  });
  const anyCart = fc.record({
    store: fc.constantFrom(store, { ...store, taxMode: 'exclusive' }),
    lines: fc.array(anyLine, { minLength: 1, maxLength: 8 }),
    discount: anyDiscount,
  });
  const property = fc.property(anyCart, (cart) => {
    const sale = sell(cart);
    const refund = priceCancellation({ store, sale, linked: [] });
    assert.ok(
      sum([
        ...sale.taxes.flatMap(({ net, tax }) => [net, tax]),
        ...sale.apart.map(({ amount }) => amount),
      ]).eq(sale.total),
    );
    assert.deepEqual(
      refund.lines.map(({ lineTotal }) => lineTotal),
      sale.lines.map(({ paid }) => paid),
    );
    assert.deepEqual(
      [refund.total, refund.taxes, amountsApart({ ...refund, currency: 'EUR' })],
      [sale.total, sale.taxes, sale.apart],
    );
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
