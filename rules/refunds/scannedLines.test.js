import assert from 'node:assert/strict';
import { test } from 'node:test';
import { priceReturn, restockOf, scannedLines } from './index.js';

const cheese = { id: 'cheese', unit: 'kg' };
const pen = { id: 'pen' };
const line = ({ id, unit }, qty, unitPrice, more) => ({ productId: id, unit, qty, unitPrice, ...more });
const saleOf = (total, ...lines) => ({
  id: 'sale',
  currency: 'EUR',
  total,
  lines,
  payments: [{ id: 'cash', method: 'cash', amount: total, status: 'approved' }],
});
const find = (sale, scan, left = sale.lines.map(({ qty }) => qty)) => scannedLines(sale, left, scan);

const outcomeOf = (sale, scan) => {
  const lines = find(sale, scan).map((found) => ({ ...found, restock: true }));
  const { total } = priceReturn({ store: { currency: 'EUR' }, sale, linked: [], lines });
  return [total, restockOf(sale, [], lines)[0].qty];
};

test('a price label takes back its own piece, once, and one that was never sold is refused', () => {
  const sale = saleOf(
    '29.90',
    line(cheese, '1', '23.92', { stockQty: '0.8' }),
    line(cheese, '1', '5.98', { stockQty: '0.2' }),
  );
  const label = (price) => ({ product: cheese, qty: '1', price, measured: true });
  assert.deepEqual(outcomeOf(sale, label('5.98')), ['5.98', '0.2']);
  assert.throws(() => find(sale, label('5.98'), ['1', '0']), { code: 'return_exceeds_sale' });
  assert.throws(() => find(sale, label('7.00')), { code: 'label_not_in_sale' });
  assert.throws(() => find(sale, { product: pen, qty: '1' }), { code: 'not_in_sale' });
});

test('a weight label takes back the line of that weight, and a plain barcode asks which', () => {
  const sale = saleOf(
    '9.00',
    line(cheese, '0.8', '10.00'),
    line(cheese, '0.2', '10.00', { lineDiscount: '1.00' }),
  );
  const label = (qty) => ({ product: cheese, qty, measured: true });
  assert.deepEqual(outcomeOf(sale, label('0.2')), ['1.00', '0.2']);
  assert.throws(() => find(sale, label('0.3')), { code: 'label_not_in_sale' });
  assert.deepEqual(find(sale, { product: cheese, qty: '1', measured: false }), [
    { saleLine: 0, qty: '0.8' },
    { saleLine: 1, qty: '0.2' },
  ]);
});

test('a discounted twin is asked about, unless its lot tells, and twins that paid the same are not', () => {
  const scan = { product: pen, qty: '1' };
  const places = (...found) => find(...found).map(({ saleLine }) => saleLine);
  const marked = saleOf(
    '5.00',
    line(pen, '2', '2.00'),
    line(pen, '1', '2.00', { lineDiscount: '1.00', lot: 'B' }),
  );
  assert.deepEqual(places(marked, scan), [0, 1]);
  assert.deepEqual(places(marked, { ...scan, lot: 'B' }), [1]);
  assert.deepEqual(places(marked, scan, ['0', '1']), [1]);
  assert.deepEqual(places(saleOf('6.00', line(pen, '2', '2.00'), line(pen, '1', '2.00')), scan), [0]);
});
