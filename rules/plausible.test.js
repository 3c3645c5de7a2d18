import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isImplausible } from './plausible.js';

const isAsked = ([kind, value, expected, currency = 'EUR']) =>
  isImplausible({ kind, value, expected, currency });

test('a barcode in a number field, grams for kilograms and more cash than the drawer holds are asked about', () => {
  const slips = [
    ['tender', '3017620422', '9.90'],
    ['weight', '1500'],
    ['pieces', '96385074'],
    ['price', '990000'],
    ['drawer', '9999999999'],
    ['cashOut', '100.01', '100.00'],
    ['stock', '96385074', '10'],
  ];
  assert.deepEqual(slips.filter(isAsked), slips);
});

test('everyday figures, and large ones that were expected, are not', () => {
  const facts = [
    ['tender', '500', '9.90'],
    ['tender', '3000', '2990.00'],
    ['tender', '10000', '350', 'XOF'],
    ['weight', '1.5'],
    ['pieces', '48'],
    ['drawer', '500'],
    ['drawer', '8000', '7990.00'],
    ['cashOut', '100.00', '100.00'],
    ['stock', '12000', '12000'],
    ['stock', '3', '-900'],
  ];
  assert.deepEqual(facts.filter(isAsked), []);
});
