import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { anySale, BUYER, cancellationOf, returnOf } from '../../testing/invoices.js';
import { Decimal, sum, toAmount } from '../decimal.js';
import { priceSale } from '../money/index.js';
import {
  creditAmounts,
  creditsOf,
  invoiceAmounts,
  isFrenchVatNumber,
  isSiren,
  toBuyer,
  toSeller,
} from './index.js';

const SEEDED = { seed: 16931, numRuns: 500 };
const store = { cashRounding: '0.05' };

const cents = (value) => toAmount(value, 'EUR');
const added = (rows, field) => cents(sum(rows.map((row) => row[field])));

const assertSumRules = ({ lines, adjustments, taxes, net, tax, total }, receipt) => {
  assert.deepEqual({ taxes, total }, { taxes: receipt.taxes, total: receipt.total });
  for (const line of lines) {
    assert.ok(new Decimal(line.price).gte(0), 'BR-27');
    assert.equal(
      line.net,
      cents(new Decimal(cents(new Decimal(line.qty).times(line.price))).minus(line.discount)),
    );
  }
  for (const row of taxes) {
    const ofRate = (rows) => rows.filter(({ rate }) => rate === row.rate);
    assert.equal(
      cents(sum([added(ofRate(lines), 'net'), added(ofRate(adjustments), 'amount')])),
      row.net,
      'BR-S-08',
    );
    if (row.rate === '0') assert.equal(row.tax, '0.00', 'BR-Z-09');
    // The official rules allow a whole euro.
    assert.ok(new Decimal(row.net).times(row.rate).div(100).minus(row.tax).abs().lt('0.1'), 'BR-CO-17');
  }
  assert.equal(cents(sum([added(lines, 'net'), added(adjustments, 'amount')])), net, 'BR-CO-13');
  assert.equal(added(taxes, 'tax'), tax, 'BR-CO-14');
  assert.equal(cents(sum([net, tax])), total, 'BR-CO-15');
};

test('an invoice keeps the sum rules of EN 16931, and the figures of its receipt', () => {
  fc.assert(
    fc.property(anySale, (sale) => {
      const amounts = invoiceAmounts(sale);
      assertSumRules(amounts, sale);
      // An adjustment must not hide a wrong price: with no cart discount it is a few cents a line at most.
      const most = new Decimal('0.04').times(sale.lines.length).plus(sale.cartDiscount);
      for (const { amount } of amounts.adjustments) assert.ok(most.gte(new Decimal(amount).abs()));
    }),
    SEEDED,
  );
});

const partOf = ({ qty }, percent) =>
  new Decimal(qty).times(percent).div(100).round(3, Decimal.roundUp).toFixed();

test('credit notes keep them too, and together undo the invoice', () => {
  fc.assert(
    fc.property(anySale, fc.integer({ min: 1, max: 100 }), (sale, percent) => {
      const first = {
        kind: 'return',
        record: returnOf(sale, [{ saleLine: 0, qty: partOf(sale.lines[0], percent) }]),
      };
      const linked = [first, { kind: 'cancellation', record: cancellationOf(sale, [first]) }];
      const notes = creditsOf({ store, sale, linked }).map(creditAmounts);
      notes.forEach((note, place) => assertSumRules(note, linked[place].record));
      assert.deepEqual([added(notes, 'total'), added(notes, 'tax')], [sale.total, added(sale.taxes, 'tax')]);
    }),
    SEEDED,
  );
});

test('a worked example with tax included', () => {
  const terms = {
    taxMode: 'inclusive',
    currency: 'EUR',
    cartDiscount: '1.20',
    lines: [{ name: 'Pen', qty: '3', unitPrice: '2.00', lineDiscount: '0.60', taxRate: '20' }],
  };
  const { total, taxes } = priceSale(terms);
  assert.deepEqual(invoiceAmounts({ ...terms, total, taxes }), {
    lines: [
      {
        name: 'Pen',
        sku: null,
        unit: null,
        qty: '3',
        rate: '20',
        price: '1.6667',
        discount: '0.50',
        net: '4.50',
      },
    ],
    adjustments: [{ rate: '20', amount: '-1.00', reason: 'discount' }],
    taxes: [{ rate: '20', net: '3.50', tax: '0.70' }],
    net: '3.50',
    tax: '0.70',
    total: '4.20',
  });
});

test('one wrong digit fails a SIREN or a VAT number', () => {
  assert.ok(isSiren(BUYER.siren) && isFrenchVatNumber(BUYER.vatNumber));
  const withWrongDigit = (text, place) =>
    `${text.slice(0, place)}${(Number(text[place]) + 1) % 10}${text.slice(place + 1)}`;
  for (let place = 0; place < 9; place += 1) assert.ok(!isSiren(withWrongDigit(BUYER.siren, place)));
  for (let place = 2; place < 13; place += 1)
    assert.ok(!isFrenchVatNumber(withWrongDigit(BUYER.vatNumber, place)));
  assert.ok(!isSiren('') && !isSiren('1234567820') && !isFrenchVatNumber('BE0123456782'));
});

test('a buyer is read as people type it', () => {
  assert.deepEqual(
    toBuyer({ ...BUYER, name: ' Restaurant\nExemple', siren: '123 456 782', vatNumber: 'fr 11 123.456.782' }),
    BUYER,
  );
  assert.throws(() => toBuyer({ ...BUYER, city: '\u0007' }), { details: { field: 'buyer.city' } });
});

test("the seller's address is split at its postcode", () => {
  const split = (address) => {
    const { street, postcode, city } = toSeller({ id: 'a', address, taxId: BUYER.vatNumber });
    return [street, postcode, city];
  };
  assert.deepEqual(split('ZA Nord, BP 40012\n69007 Lyon Cedex 07, France'), [
    'ZA Nord, BP 40012',
    '69007',
    'Lyon Cedex 07',
  ]);
  assert.throws(() => split('Lyon'), { details: { setting: '--address' } });
});
