import assert from 'node:assert/strict';
import { test } from 'node:test';
import { i18n } from '../../locales/index.js';
import { REPORTS } from './reports.js';
import { toCsv } from './toCsv.js';

const linesOf = (id, report, language) =>
  toCsv(
    REPORTS.find((table) => table.id === id),
    { currency: 'EUR', storeIds: ['a-store'], ...report },
    { language, t: i18n.getFixedT(language), storeName: () => 'A store' },
  ).split('\r\n');

test('French Excel gets semicolons and decimal commas, and a refund stays a number', () => {
  const report = { net: '-4.00', tax: '-0.22', taxes: [{ rate: '5.5', net: '-4.00', tax: '-0.22' }] };
  assert.deepEqual(linesOf('taxes', report, 'fr').slice(0, 3), [
    '\ufeffTaux de TVA;HT;TVA;TTC;Devise',
    '5,5;-4,00;-0,22;-4,22;EUR',
    '',
  ]);
});

test('a name or a code that looks like a formula or a number stays text', () => {
  const product = {
    name: '=1+1',
    supplier: 'A, B',
    sku: '007',
    onHand: '0',
    minStock: '1.5',
    missing: '1.5',
  };
  const [, row] = linesOf('reorder', { products: [product] }, 'en');
  assert.equal(row, '"=""=1+1""","A, B","=""007""",0,1.5,1.5,,,EUR');
});
