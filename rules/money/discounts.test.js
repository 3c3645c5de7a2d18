import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fromMilli, fromMinor } from '../decimal.js';
import { cartDiscountAmount, discountToApprove, lineDiscountAmount } from './index.js';

const line = (id, unitPrice, lineDiscount, qty = '1') => ({
  id,
  productId: id,
  qty,
  unitPrice,
  lineDiscount,
});
const sale = (lines, cartDiscount) => ({ id: 'sale', currency: 'EUR', lines, cartDiscount });

test('exactly the limit never needs a PIN, however it rounds', () => {
  const twenty = { kind: 'percent', value: '20' };
  fc.assert(
    fc.property(fc.nat(100_000), fc.nat(9000), (cents, grams) => {
      const plain = line('a', fromMinor(cents, 'EUR'), '0', fromMilli(grams));
      const lineDiscount = lineDiscountAmount(plain, twenty, 'EUR');
      assert.equal(discountToApprove(sale([{ ...plain, lineDiscount }])), null);
      assert.equal(discountToApprove(sale([plain], cartDiscountAmount([plain], twenty, 'EUR'))), null);
    }),
    { seed: 2, numRuns: 1000 },
  );
});

test('one cent over the limit needs it', () => {
  assert.equal(discountToApprove(sale([line('a', '100.00', '20.01')])).percent, '20.01');
  assert.equal(discountToApprove(sale([line('a', '100.00')], '20.01')).amount, '20.01');
});

test('line and cart discounts count together', () => {
  assert.equal(discountToApprove(sale([line('a', '100.00', '15.00')], '12.75')).percent, '27.75');
});

test('the manager is shown the percentage that was meant', () => {
  assert.equal(discountToApprove(sale([line('a', '10.02')], '2.51')).percent, '25');
  assert.equal(discountToApprove(sale([line('a', '0.20', '0.20')])).percent, '100');
});

test('the limit is the store’s', () => {
  const discounted = sale([line('a', '100.00')], '25.00');
  assert.equal(discountToApprove(discounted, '30'), null);
  assert.ok(discountToApprove(sale([line('a', '100.00')], '1.00'), 0));
});

test('an approval covers what was shown and nothing larger, deeper or elsewhere', () => {
  const shown = sale([line('a', '10.00', '5.00', '2'), line('b', '20.00')]);
  const subject = discountToApprove(shown);
  const isCovered = (changed) => discountToApprove(changed, '20', subject) === null;

  assert.ok(isCovered(shown));
  assert.ok(isCovered(sale([...shown.lines, line('c', '3.00', '0.30')])));
  assert.ok(!isCovered(sale([line('a', '10.00', '7.50', '3')])));
  assert.ok(!isCovered(sale([line('a', '10.00', '5.00', '1')])));
  assert.ok(!isCovered(sale([line('b', '20.00', '5.00')])));
  assert.ok(!isCovered(sale([shown.lines[0], shown.lines[0]])));
  assert.ok(!isCovered(sale(shown.lines, '1.00')));
  assert.ok(!isCovered({ ...shown, id: 'another' }));
});

test('any subject covers the sale that it was made for', () => {
  const cents = (max) => fc.nat(max).map((minor) => fromMinor(minor, 'EUR'));
  fc.assert(
    fc.property(fc.array(fc.tuple(cents(5000), cents(1500)), { maxLength: 5 }), cents(3000), (rows, off) => {
      const any = sale(
        rows.map(([unitPrice, discount], index) => line(`p${index}`, unitPrice, discount)),
        off,
      );
      assert.equal(discountToApprove(any, '20', discountToApprove(any)), null);
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test('a cart’s approval covers fewer of its goods, but no others and no more of them', () => {
  const subject = discountToApprove(sale([line('a', '100.00'), line('b', '10.00')], '55.00'));
  const isCovered = (lines, off, signed = subject) =>
    discountToApprove(sale(lines, off), '20', signed) === null;

  assert.ok(isCovered([line('a', '100.00')], '50.00'));
  assert.ok(!isCovered([line('c', '60.00')], '30.00'));
  assert.ok(!isCovered([line('b', '10.00', '0', '3')], '15.00'));
  // A phone that has not been upgraded yet signs no goods.
  assert.ok(isCovered([line('c', '60.00')], '30.00', { ...subject, goods: undefined }));
});
