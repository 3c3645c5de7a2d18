import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fitLots, inCases, lotsReceived, openLots, shelfPrices, splitByLot } from '../index.js';

const [A, B] = [{ lot: 'A' }, { lot: 'B', expiry: '2027-01-06' }];

test('a lot that makes up its whole line follows the typed quantity, and one that does not keeps its own', () => {
  const scanned = [{ ...A, qty: '1' }];
  assert.deepEqual(fitLots(openLots(scanned, '1'), '10'), [{ ...A, qty: '10' }]);
  assert.deepEqual(fitLots(openLots(scanned, '4'), '10'), scanned);
  assert.deepEqual(fitLots(openLots(scanned, '1', B), '3.5'), [...scanned, { ...B, qty: '2.5' }]);
  assert.throws(() => fitLots([A, B], '2'), { code: 'lots_need_quantities' });
});

test('a movement splits into its lots and a rest, with its sign', () => {
  assert.deepEqual(splitByLot({ productId: 'p', qty: '-5' }, [{ ...B, qty: '2' }]), [
    { productId: 'p', ...B, qty: '-2' },
    { productId: 'p', qty: '-3' },
  ]);
});

test('a short transfer of two lots is given neither', () => {
  const sent = {
    orderedQty: '4',
    sentLots: [
      { ...A, qty: '2' },
      { ...B, qty: '2' },
    ],
  };
  assert.deepEqual(lotsReceived({ acceptedQty: '4' }, sent), sent.sentLots);
  assert.deepEqual(lotsReceived({ acceptedQty: '3' }, sent), []);
});

test('a quantity is spelt in the largest case that it fills', () => {
  const packs = [{ qty: '6' }, { qty: '24' }, { qty: '1' }];
  assert.deepEqual(
    ['5', '12', '51'].map((qty) => inCases(qty, packs)),
    [null, { cases: 2, size: '6', loose: '0' }, { cases: 2, size: '24', loose: '3' }],
  );
});

test('a shelf label has the price with tax, and that of a kilogram or a litre', () => {
  const label = (taxMode, price, qty, unit) =>
    shelfPrices({ taxMode, currency: 'EUR' }, { price, taxRate: '20', netContent: { qty, unit } });
  assert.deepEqual(label('inclusive', '2.35', '375', 'g'), {
    price: '2.35',
    perUnit: { price: '6.27', unit: 'kg' },
  });
  assert.deepEqual(label('inclusive', '4.50', '198', 'cl').perUnit, { price: '2.27', unit: 'l' });
  assert.deepEqual(label('exclusive', '2.50', '500', 'ml'), {
    price: '3.00',
    beforeTax: '2.50',
    perUnit: { price: '6.00', unit: 'l' },
  });
});
