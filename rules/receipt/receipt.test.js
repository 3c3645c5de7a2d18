import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readReceiptCode } from '../barcodes/receiptCode.js';
import {
  documentHtml,
  documentText,
  formatDateTime,
  formatMoney,
  formatPrice,
  formatQty,
  priceSale,
  qrValuesOf,
  receiptDocument,
  sum,
} from '../index.js';

const STORE = {
  name: 'Épicerie',
  currency: 'EUR',
  timeZone: 'Europe/Paris',
  address: '1 rue Haute\nLyon',
  siret: '123',
};
const HEAD = { id: 'Sale_1', number: 'AB12C-000007', createdAt: '2026-07-14T22:30:00Z', currency: 'EUR' };

const saleOf = (cart, more) => {
  const { total, taxes } = priceSale({ currency: 'EUR', ...cart });
  return { ...HEAD, ...cart, total, taxes, payments: [], ...more };
};

const documentOf = (record, options) =>
  receiptDocument({ kind: 'sale', record, store: STORE, language: 'en', ...options });

const linesOf = (document) =>
  documentText(document)
    .split('\n')
    .filter((line) => !/^(-+|\d+)$/.test(line))
    .map((line) => line.replace(/ +/g, ' '));

test('figures are exact and use plain spaces', () => {
  assert.equal(formatMoney('1234.50', 'EUR', 'fr'), '1 234,50 €');
  assert.equal(formatMoney('-9999999999.99', 'EUR', 'en'), '-€9,999,999,999.99');
  assert.equal(formatMoney('1.005', 'EUR', 'fr'), '1,01 €');
  assert.equal(formatMoney('-0.001', 'EUR', 'fr'), '0,00 €');
  assert.equal(formatMoney('1500', 'XOF', 'en'), 'XOF 1,500');
  assert.equal(formatMoney('1.5', 'TND', 'fr'), '1,500 TND');
  assert.equal(formatPrice('1.7895', 'EUR', 'fr'), '1,7895 €');
  assert.equal(formatQty('2.75', 'fr', 'kg'), '2,750 kg');
  assert.equal(formatDateTime(STORE, HEAD.createdAt, 'en'), '15 Jul 2026 00:30');
});

test('a French receipt shows discounts, tenders, change and the tax table, and its code finds the sale', () => {
  const lines = [{ name: 'Crème', qty: '1', unitPrice: '2.30', lineDiscount: '0.12', taxRate: '5.5' }];
  const payments = [
    { method: 'card', amount: '2.18', status: 'declined' },
    { method: 'voucher', amount: '1.00', status: 'approved', reference: 'B7' },
    { method: 'cash', amount: '5.00', status: 'approved' },
  ];
  const sale = saleOf({ taxMode: 'inclusive', lines }, { payments, cashRounding: '0.02', change: '3.80' });
  const document = documentOf(sale, { language: 'fr', duplicate: true, store: { ...STORE, demo: true } });
  assert.deepEqual(linesOf(document), [
    'Épicerie',
    '1 rue Haute',
    'Lyon',
    'SIRET 123',
    'DÉMO - TICKET SANS VALEUR',
    'DUPLICATA',
    'Ticket AB12C-000007',
    '15/07/2026 00:30',
    'Crème 2,30 €',
    '1 x 2,30 €, TVA 5,5 %',
    'Remise -0,12 €',
    'TOTAL TTC 2,18 €',
    'Arrondi espèces 0,02 €',
    "Bon d'achat B7 1,00 €",
    'Espèces 5,00 €',
    'Rendu 3,80 €',
    'Taux HT TVA TTC',
    '5,5 % 2,07 0,11 2,18',
  ]);
  assert.deepEqual(readReceiptCode(qrValuesOf(document)[0]), { saleId: 'Sale_1' });
});

test('the figures printed above the total always add up to it', () => {
  const decimal = (max, places) =>
    fc.integer({ min: 1, max }).map((units) => (units / 10 ** places).toFixed(places));
  const line = fc.record({
    name: fc.constant('Item'),
    qty: decimal(9999, 3),
    unitPrice: decimal(99999, 2),
    taxRate: fc.constantFrom('0', '5.5', '20'),
  });
  const cart = fc.record({
    taxMode: fc.constantFrom('inclusive', 'exclusive'),
    lines: fc.array(line, { minLength: 1, maxLength: 12 }),
    cartDiscount: fc.constantFrom('0', '0.01'),
  });
  fc.assert(
    fc.property(cart, (given) => {
      const sale = saleOf(given);
      const rows = documentOf(sale).blocks.filter(
        ({ type, label }) => type === 'row' && !/^total/i.test(label),
      );
      assert.equal(sum(rows.map(({ value }) => value.replace(/[€,]/g, ''))).toFixed(2), sale.total);
    }),
    { seed: 5, numRuns: 300 },
  );
});

test('a slip names its sale and its reason, and markup in them stays text', () => {
  const record = {
    ...HEAD,
    id: 'Return_1',
    saleId: 'Sale_1',
    saleNumber: 'AB12C-000003',
    reason: '<script>alert(1)</script>\n\u001b@\u202e',
    lines: [{ name: 'Vin & "Co"', qty: '1', lineTotal: '16.25' }],
    total: '16.25',
    taxes: [{ rate: '20', net: '13.54', tax: '2.71' }],
    refunds: [{ method: 'card', amount: '16.25' }],
  };
  const document = documentOf(record, { kind: 'return' });
  assert.deepEqual(linesOf(document).slice(4), [
    'Return AB12C-000007',
    '15 Jul 2026 00:30',
    'Original receipt AB12C-000003',
    'Reason: <script>alert(1)</script> @ ',
    '1 x Vin & "Co" -€16.25',
    'REFUND €16.25',
    'Card (refund requested) €16.25',
    'Rate Net VAT Gross',
    '20% -13.54 -2.71 -16.25',
  ]);
  const [code] = qrValuesOf(document);
  assert.equal(readReceiptCode(code).saleId, 'Sale_1');
  const html = documentHtml(document, new Map([[code, '']]));
  assert.doesNotMatch(html, /<script/);
  assert.match(html, /Vin &amp; &quot;Co&quot;/);
});

test('a price label shows what it stands for in the unit of its product', () => {
  const label = { qty: '1', unitPrice: '12.66', taxRate: '20' };
  const lines = [
    { ...label, name: 'Cheese', unit: 'kg', stockQty: '0.423' },
    { ...label, name: 'Pens', stockQty: '6' },
  ];
  const details = linesOf(documentOf(saleOf({ taxMode: 'inclusive', lines }))).filter((line) =>
    line.startsWith('1 x'),
  );
  assert.deepEqual(details, ['1 x €12.66, 0.423 kg, VAT 20%', '1 x €12.66, 6, VAT 20%']);
});
