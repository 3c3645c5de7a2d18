import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Decimal, parseTyped, sum, toAmount } from '../decimal.js';
import { cartDiscountAmount, lineDiscountAmount, priceSale, spreadAmount } from './index.js';

const line = (unitPrice, more) => ({ qty: '1', unitPrice, taxRate: '20', ...more });
const price = (lines, more) => priceSale({ taxMode: 'inclusive', currency: 'EUR', lines, ...more });
const percent = (value) => ({ kind: 'percent', value });

test('2.30 less 5% is 2.18', () => {
  const lineDiscount = lineDiscountAmount(line('2.30'), percent('5'), 'EUR');
  assert.equal(lineDiscount, '0.12');
  assert.equal(price([line('2.30', { lineDiscount })]).total, '2.18');
});

test('terms that could only be priced wrongly are refused by their field', () => {
  const cases = {
    taxMode: { taxMode: 'Exclusive' },
    currency: { currency: 'xof' },
    cartDiscount: { cartDiscount: '-1.00' },
    lines: { lines: undefined },
    'lines.0.qty': { lines: [line('1.00', { qty: NaN })] },
    'lines.1.unitPrice': { lines: [line('1.00'), line('1,50')] },
    'lines.0.lineDiscount': { lines: [line('1.00', { lineDiscount: '0.0000001' })] },
    'lines.0.taxRate': { lines: [line('1.00', { taxRate: '20%' })] },
  };
  for (const [field, terms] of Object.entries(cases))
    assert.throws(() => price([], terms), { code: 'invalid', details: { field } });
});

test('exclusive tax is rounded once per rate', () => {
  const lines = [line('1.48', { qty: '4' }), line('1.52'), line('1.54'), line('0.39')];
  const priced = price(
    lines.map((each) => ({ ...each, taxRate: '21' })),
    { taxMode: 'exclusive' },
  );
  assert.deepEqual(priced.taxes, [{ rate: '21', net: '9.37', tax: '1.97' }]);
  assert.equal(priced.total, '11.34');
});

test('100% off leaves no net, tax or total', () => {
  const lines = [line('1300.00')];
  const priced = price(lines, { cartDiscount: cartDiscountAmount(lines, percent('100'), 'EUR') });
  assert.deepEqual([priced.net, priced.tax, priced.total], ['0.00', '0.00', '0.00']);
});

test('5.5% off 100.00 is 94.50', () => {
  const lines = [line('100.00')];
  assert.equal(
    price(lines, { cartDiscount: cartDiscountAmount(lines, percent('5.5'), 'EUR') }).total,
    '94.50',
  );
});

test('a typed amount takes a comma or a point, once', () => {
  assert.deepEqual(
    ['12,50', '12.50', '1,2,3'].map((text) => parseTyped(text)),
    ['12.50', '12.50', null],
  );
});

test('each line knows its share of what was paid', () => {
  const priced = price([line('20.00'), line('60.00')], { cartDiscount: '15.00' });
  assert.deepEqual(
    priced.lines.map(({ paid }) => paid),
    ['16.25', '48.75'],
  );
});

test('the total is rounded once, and the rounding line explains the difference', () => {
  const priced = price([line('1.01', { qty: '0.5' }), line('1.01', { qty: '0.5' })]);
  assert.deepEqual([priced.subtotal, priced.rounding, priced.total], ['1.02', '-0.01', '1.01']);
});

test('JSON numbers, missing fields and two spellings of a rate are understood', () => {
  const priced = price([
    { qty: 1, unitPrice: 1.005, taxRate: 5.5 },
    { qty: 3, unitPrice: 0.1, taxRate: '5.50', lineDiscount: null },
    { qty: 1, unitPrice: 1 },
  ]);
  assert.equal(priced.total, '2.31');
  assert.deepEqual(
    priced.taxes.map(({ rate }) => rate),
    ['0', '5.5'],
  );
});

test('a currency rounds to its own minor unit', () => {
  const lines = [line('10.4567')];
  assert.equal(price(lines, { currency: 'XOF' }).total, '10');
  assert.equal(price(lines, { currency: 'TND' }).total, '10.457');
});

test('a lower price and an oversized amount become discounts within the line', () => {
  const three = line('2.00', { qty: '3' });
  assert.equal(lineDiscountAmount(three, { kind: 'price', value: '1.50' }, 'EUR'), '1.50');
  assert.equal(lineDiscountAmount(three, { kind: 'amount', value: '9' }, 'EUR'), '6.00');
});

test('the odd cent goes to the largest remainder', () => {
  assert.deepEqual(spreadAmount('0.10', ['1', '1', '1'], 'EUR'), ['0.04', '0.03', '0.03']);
  assert.deepEqual(spreadAmount('1.00', ['1', '2'], 'EUR'), ['0.33', '0.67']);
});

const scaled = (max, places) => fc.nat(max).map((integer) => new Decimal(`${integer}e-${places}`).toFixed());
const anySale = fc.record({
  taxMode: fc.constantFrom('inclusive', 'exclusive'),
  currency: fc.constantFrom('EUR', 'XOF', 'TND'),
  cartDiscount: scaled(50_000, 2),
  lines: fc.array(
    fc.record({
      qty: scaled(20_000, 3),
      unitPrice: scaled(20_000, 2),
      lineDiscount: scaled(2000, 2),
      taxRate: fc.constantFrom('0', '2.1', '5.5', '10', '20'),
    }),
    { maxLength: 12 },
  ),
});

test('any sale follows the formula, is never negative, and adds up three ways', () => {
  fc.assert(
    fc.property(anySale, (sale) => {
      const priced = priceSale(sale);
      const exact = sum(
        sale.lines.map((each) => new Decimal(each.qty).times(each.unitPrice).minus(each.lineDiscount)),
      ).minus(sale.cartDiscount);
      const figure = toAmount(exact.lt(0) ? 0 : exact, sale.currency);
      const shown = sum(priced.lines.map(({ lineTotal }) => lineTotal));
      const cells = priced.taxes.flatMap(({ net, tax }) => [net, tax]);
      const shares = priced.lines.map(({ paid }) => paid);

      assert.equal(sale.taxMode === 'inclusive' ? priced.total : priced.net, figure);
      assert.ok(shown.plus(priced.rounding).minus(priced.cartDiscount).eq(figure));
      assert.ok(sum(cells).eq(priced.total));
      assert.ok(sum(shares).eq(priced.total));
      assert.ok([priced.total, ...cells, ...shares].every((amount) => !amount.startsWith('-')));
    }),
    { seed: 1, numRuns: 2000 },
  );
});
