import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  creditAmounts,
  depositLines,
  formatLineQty,
  fromMinor,
  invoiceAmounts,
  latestBirthDate,
  priceCart,
  priceEmpties,
  priceReturn,
  sum,
  toMinor,
  withDeposits,
} from './index.js';

const STORE = { taxMode: 'inclusive', currency: 'EUR', timeZone: 'Europe/Paris' };
const BEERS = {
  id: 'a',
  productId: 'beer',
  name: 'Bière',
  qty: '6',
  unitPrice: '2.50',
  taxRate: '20',
  deposit: '0.20',
};

const sell = (store, goods, percent = '0') => {
  const lines = [...goods, ...depositLines(store, goods)];
  const priced = priceCart({ store, lines, discount: { kind: 'percent', value: percent } });
  const payments = [{ id: 'p', method: 'cash', amount: priced.total, status: 'approved' }];
  return { id: 'sale', ...store, ...priced, payments };
};

const giveBack = (store, sale, linked, lines) =>
  priceReturn({ store, sale, linked, lines: withDeposits({ sale, linked, lines }) });

test('a taxed deposit is in the tax table, and takes no share of a discount', () => {
  const inclusive = sell({ ...STORE, depositTaxRate: '20' }, [BEERS], '10');
  assert.deepEqual(
    [inclusive.total, inclusive.taxes, inclusive.lines.map(({ paid }) => paid), inclusive.rounding],
    ['14.70', [{ rate: '20', net: '12.25', tax: '2.45' }], ['13.50', '1.20'], '0.00'],
  );
  const store = { ...STORE, taxMode: 'exclusive', depositTaxRate: '20' };
  assert.equal(sell(store, [BEERS], '100').total, '1.44');
  assert.equal(priceEmpties(store, [{ qty: '6', unitPrice: '0.20' }]).total, '1.44');
});

test('a return brings back the deposits of its goods, and of no others', () => {
  const sale = sell(STORE, [BEERS, { ...BEERS, id: 'b', productId: 'water', deposit: '1.50' }], '10');
  const refund = giveBack(STORE, sale, [], [{ saleLine: 0, qty: '2' }]);
  assert.deepEqual(
    refund.lines.map(({ lineTotal }) => lineTotal),
    ['4.50', '0.40'],
  );
});

test('a pouring has one container, which comes back with the last of it', () => {
  const sale = sell(STORE, [{ ...BEERS, unit: 'l', qty: '2.5', unitPrice: '4.00' }]);
  const first = giveBack(STORE, sale, [], [{ saleLine: 0, qty: '2' }]);
  const last = giveBack(STORE, sale, [{ kind: 'return', record: first }], [{ saleLine: 0, qty: '0.5' }]);
  assert.deepEqual([sale.total, first.total, last.total], ['10.20', '8.00', '2.20']);
});

test('an invoice and its credit note show a deposit at 0%, with the reason', () => {
  const sale = sell(STORE, [BEERS]);
  const invoice = invoiceAmounts(sale);
  assert.deepEqual(invoice.taxes, [
    { rate: '0', net: '1.20', tax: '0.00' },
    { rate: '20', net: '12.50', tax: '2.50' },
  ]);
  assert.deepEqual([invoice.net, invoice.total, invoice.lines[1].name], ['13.70', '16.20', 'Consigne Bière']);
  assert.match(invoice.vatExemption, /hors du champ/);
  const credit = creditAmounts(giveBack(STORE, sale, [], [{ saleLine: 0, qty: '6' }]));
  assert.deepEqual([credit.taxes, credit.total], [invoice.taxes, invoice.total]);
});

test('an invoice with goods at 0% and a deposit gives both reasons', () => {
  const sale = sell(STORE, [{ ...BEERS, taxRate: '0' }]);
  const { taxes, vatExemption } = invoiceAmounts(sale, 'Article 261 du CGI');
  assert.deepEqual(taxes, [{ rate: '0', net: '16.20', tax: '0.00' }]);
  assert.match(vatExemption, /^Article 261 du CGI ; sommes hors du champ/);
  assert.match(invoiceAmounts(sale, null).vatExemption, /^taux zéro ; sommes hors du champ/);
});

test('deposits are paid in full, and returns of one piece at a time add up to the sale and its tax', () => {
  const cents = (range) => fc.integer(range).map((minor) => fromMinor(minor, 'EUR'));
  const anyLine = fc.record({
    qty: fc.integer({ min: 1, max: 5 }).map(String),
    unitPrice: cents({ min: 1, max: 2000 }),
    taxRate: fc.constantFrom('0', '5.5', '20'),
    deposit: fc.option(cents({ min: 1, max: 300 }), { nil: undefined }),
  });
  const anyStore = fc.record({
    currency: fc.constant('EUR'),
    taxMode: fc.constantFrom('inclusive', 'exclusive'),
    depositTaxRate: fc.constantFrom(null, '5.5', '20'),
  });
  const anyLines = fc.array(anyLine, { minLength: 1, maxLength: 4 });
  const property = fc.property(anyStore, anyLines, fc.nat(100), (store, lines, percent) => {
    const goods = lines.map((line, place) => ({ ...line, id: `${place}`, productId: `${place}` }));
    const sale = sell(store, goods, String(percent));
    if (store.taxMode === 'inclusive' || !store.depositTaxRate) {
      assert.deepEqual(
        sale.lines.slice(goods.length).map(({ paid }) => toMinor(paid, 'EUR')),
        goods.filter(({ deposit }) => deposit).map(({ qty, deposit }) => qty * Math.round(deposit * 100)),
      );
    }
    const linked = [];
    for (const [saleLine, { qty }] of goods.entries()) {
      for (let left = Number(qty); left > 0; left -= 1)
        linked.push({ kind: 'return', record: giveBack(store, sale, linked, [{ saleLine, qty: '1' }]) });
    }
    const refunds = linked.map(({ record }) => record);
    assert.ok(sum(refunds.map(({ total }) => total)).eq(sale.total));
    assert.ok(sum(refunds.flatMap(({ taxes }) => taxes.map(({ tax }) => tax))).eq(sale.tax));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test("the latest date of birth goes by the store's calendar", () => {
  const at = ['2027-01-06T10:00:00Z', '2027-01-06T23:30:00Z', '2028-02-29T10:00:00Z'];
  assert.deepEqual(
    at.map((instant) => latestBirthDate(STORE, instant, 18)),
    ['2009-01-06', '2009-01-07', '2010-02-28'],
  );
});

test('a quantity reads in whole cases, or in its unit', () => {
  const lines = [
    { qty: '24', packQty: '12' },
    { qty: '23', packQty: '12' },
    { qty: '1.5', unit: 'm' },
    { qty: '0.125', unit: 'l' },
  ];
  assert.deepEqual(
    lines.map((line) => formatLineQty(line, 'fr')),
    ['2 × 12', '23', '1,50 m', '0,125 L'],
  );
});
