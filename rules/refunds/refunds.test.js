import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import {
  Decimal,
  exceedsTenders,
  fromMinor,
  heldQuantities,
  invoiceAmounts,
  ledgerFigures,
  priceCancellation,
  priceReturn,
  priceSale,
  restockOf,
  saleStanding,
  settle,
  sum,
  TENDERS,
  whyNotCancel,
  whyNotReturn,
} from '../index.js';

const PARIS = { currency: 'EUR', taxMode: 'inclusive', timeZone: 'Europe/Paris', cashRounding: null };

/** A paid sale: `tenders` first, then cash for the rest. */
const sell = ({
  store = PARIS,
  lines,
  cartDiscount = '0',
  tenders = [],
  createdAt = '2026-07-14T10:00Z',
}) => {
  const { currency, taxMode, cashRounding: cashStep } = store;
  const sold = lines.map((line, place) => ({ productId: `p${place}`, qty: '1', taxRate: '20', ...line }));
  const { total, taxes } = priceSale({ taxMode, currency, lines: sold, cartDiscount });
  const payments = (typeof tenders === 'function' ? tenders(total) : tenders).map(
    ([method, amount], place) => ({ id: `pay${place}`, method, amount, status: 'approved' }),
  );
  if (!settle({ total, currency, payments, cashStep }).isPaid) {
    payments.push({ id: 'cash', method: 'cash', amount: '5000', status: 'approved' });
  }
  const { change, cashRounding } = settle({ total, currency, payments, cashStep });
  return {
    id: 's',
    currency,
    createdAt,
    lines: sold,
    cartDiscount,
    total,
    taxes,
    payments,
    change,
    cashRounding,
  };
};

const giveBack = (sale, linked, lines, store = PARIS) => ({
  kind: 'return',
  record: { currency: store.currency, ...priceReturn({ store, sale, linked, lines }) },
});
const one = (saleLine, qty = '1') => [{ saleLine, qty, restock: true }];
const payouts = ({ refunds }) => refunds.map(({ method, amount }) => [method, amount]);

describe('what goes back', () => {
  const discounted = sell({ lines: [{ unitPrice: '20.00' }, { unitPrice: '60.00' }], cartDiscount: '15.00' });

  test('cancelling 20.00 and 60.00 less 15.00 refunds 65.00, not the cash handed over', () => {
    const cancellation = priceCancellation({ store: PARIS, sale: discounted, linked: [] });
    assert.deepEqual(payouts(cancellation), [['cash', '65.00']]);
    assert.deepEqual(cancellation.taxes, discounted.taxes);
  });

  test('returning its first line refunds 16.25', () => {
    assert.deepEqual(payouts(giveBack(discounted, [], one(0)).record), [['cash', '16.25']]);
  });

  test('a voucher is made good first and never becomes cash', () => {
    const sale = sell({ lines: [{ qty: '3', unitPrice: '10.00' }], tenders: [['voucher', '15.00']] });
    const first = giveBack(sale, [], one(0));
    const second = giveBack(sale, [first], one(0));
    assert.deepEqual(payouts(first.record), [['voucher', '10.00']]);
    assert.deepEqual(payouts(second.record), [
      ['voucher', '5.00'],
      ['cash', '5.00'],
    ]);
    assert.equal(exceedsTenders(sale, [], [{ paymentId: 'cash', method: 'cash', amount: '15.01' }]), true);
    assert.equal(exceedsTenders(sale, [first], second.record.refunds), false);
  });

  test('a declined card gets nothing', () => {
    const sale = sell({ lines: [{ unitPrice: '5.00' }] });
    sale.payments.unshift({ id: 'no', method: 'card', amount: '5.00', status: 'declined' });
    assert.deepEqual(payouts(priceCancellation({ store: PARIS, sale, linked: [] })), [['cash', '5.00']]);
  });

  test('12.12 paid with 12.10 in cash gives 12.10 back', () => {
    const store = { ...PARIS, cashRounding: '0.05' };
    const sale = sell({ store, lines: [{ unitPrice: '12.12' }] });
    const cancellation = priceCancellation({ store, sale, linked: [] });
    assert.deepEqual([payouts(cancellation), cancellation.cashRounding], [[['cash', '12.10']], '-0.02']);
  });

  test('a sale with only the fields of the contract can be taken back', () => {
    const sale = {
      id: 's',
      total: 7.5,
      lines: [{ productId: 'p', qty: 3, unitPrice: 2.5 }],
      payments: [{ id: 'c', method: 'cash', amount: 10, status: 'approved' }],
    };
    assert.deepEqual(payouts(priceCancellation({ store: PARIS, sale, linked: [] })), [['cash', '7.50']]);
  });

  test('returns in any steps add up to the sale: total, each tax, each tender and the rounding', () => {
    const cents = (max) => fc.integer({ min: 0, max }).map((minor) => fromMinor(minor, 'EUR'));
    const line = fc.record({
      qty: fc.constantFrom('1', '2', '3', '7', '0.435', '2.75'),
      unitPrice: cents(3000),
      taxRate: fc.constantFrom('0', '5.5', '20'),
    });
    const scenario = fc.record({
      taxMode: fc.constantFrom('inclusive', 'exclusive'),
      cashRounding: fc.constantFrom(null, '0.05', '0.50'),
      lines: fc.array(line, { minLength: 1, maxLength: 5 }),
      cartDiscount: cents(500),
      shares: fc.tuple(fc.constantFrom(0, 0.2, 0.5), fc.constantFrom(0, 0.33, 0.5)),
      picks: fc.infiniteStream(fc.nat()),
    });
    const addsUp = ({ taxMode, cashRounding, lines, cartDiscount, shares, picks }) => {
      const store = { ...PARIS, taxMode, cashRounding };
      const part = (total, share) => new Decimal(total).times(share).round(2, Decimal.roundDown).toFixed(2);
      const tenders = (total) => ['voucher', 'card'].map((method, at) => [method, part(total, shares[at])]);
      const sale = sell({ store, lines, cartDiscount, tenders });
      const linked = [];
      while (saleStanding(sale, linked) !== 'returned') {
        const held = heldQuantities(sale, linked).flatMap((qty, at) => (qty === '0' ? [] : [[at, qty]]));
        const [saleLine, qty] = held[picks.next().value % held.length];
        const entry = giveBack(sale, linked, one(saleLine, new Decimal(qty).gt(1) ? '1' : qty), store);
        assert.equal(exceedsTenders(sale, linked, entry.record.refunds), false);
        for (const { amount } of entry.record.refunds.filter(({ method }) => method === 'cash')) {
          assert.ok(new Decimal(amount).mod(cashRounding ?? '0.01').eq(0), `${amount} can be paid in coins`);
        }
        linked.push(entry);
      }
      const all = [{ kind: 'sale', record: sale }, ...linked].map(({ kind, record }) =>
        ledgerFigures(kind, record),
      );
      const taxes = all.flatMap((figures) => figures.taxes);
      const balances = [
        all.map(({ total }) => total),
        all.map((figures) => figures.cashRounding),
        ...TENDERS.map((method) => all.map((figures) => figures.tenders[method] ?? 0)),
        ...sale.taxes.map(({ rate }) => taxes.filter((row) => row.rate === rate).map(({ tax }) => tax)),
      ];
      for (const amounts of balances) assert.equal(sum(amounts).abs().toFixed(2), '0.00');
    };
    fc.assert(fc.property(scenario, addsUp), { seed: 5, numRuns: 400 });
  });
});

describe('what is allowed', () => {
  const pair = sell({ lines: [{ qty: '2', unitPrice: '4.00' }] });

  test('sell 2, return 1 three times: the third is refused', () => {
    const linked = [];
    for (const standing of ['partly_returned', 'returned']) {
      assert.equal(whyNotReturn({ sale: pair, linked, lines: one(0) }), null);
      linked.push(giveBack(pair, linked, one(0)));
      assert.equal(saleStanding(pair, linked), standing);
    }
    assert.equal(whyNotReturn({ sale: pair, linked, lines: one(0) }), 'sale_returned');
  });

  test('a return needs goods of this sale, and no more than were sold', () => {
    const why = (lines) => whyNotReturn({ sale: pair, linked: [], lines });
    assert.equal(why([]), 'return_empty');
    assert.equal(why(one(0, '0')), 'return_empty');
    assert.equal(why(one(1)), 'return_exceeds_sale');
    assert.equal(why([...one(0), ...one(0, '1.001')]), 'return_exceeds_sale');
  });

  test('a sale with a return and a cancelled sale cannot be cancelled', () => {
    const why = (sale, linked) => whyNotCancel({ store: PARIS, sale, linked, at: sale.createdAt });
    const record = priceCancellation({ store: PARIS, sale: pair, linked: [] });
    assert.equal(why(pair, [giveBack(pair, [], one(0))]), 'sale_has_return');
    assert.equal(why(pair, [{ kind: 'cancellation', record }]), 'sale_cancelled');
  });

  const DAYS = [
    ['a second before midnight in Paris', '2026-07-14T21:50:00Z', '2026-07-14T21:59:59Z', null],
    ['at 22:30Z, the 15th in Paris', '2026-07-14T21:50:00Z', '2026-07-14T22:30:00Z', 'cancel_too_late'],
    ['across midnight in UTC only', '2026-07-14T22:10:00Z', '2026-07-15T08:00:00Z', null],
    ['at the end of the 23-hour day', '2026-03-28T23:00:00Z', '2026-03-29T21:59:00Z', null],
    ['23 hours into the 23-hour day', '2026-03-28T23:00:00Z', '2026-03-29T22:00:00Z', 'cancel_too_late'],
    ['nearly 25 hours into the 25-hour day', '2026-10-24T22:00:00Z', '2026-10-25T22:59:00Z', null],
    ['after the 25-hour day', '2026-10-24T22:00:00Z', '2026-10-25T23:00:00Z', 'cancel_too_late'],
  ];
  for (const [name, createdAt, at, code] of DAYS) {
    test(`cancelling ${name} is ${code ? 'refused' : 'allowed'}`, () =>
      assert.equal(whyNotCancel({ store: PARIS, sale: { ...pair, createdAt }, linked: [], at }), code));
  }
});

describe('what goes back on the shelf', () => {
  test('a price label brings back the weight behind it', () => {
    const sale = sell({ lines: [{ unitPrice: '12.66', stockQty: '0.423' }] });
    assert.deepEqual(restockOf(sale, [], one(0)), [{ productId: 'p0', qty: '0.423' }]);
  });

  test('a price label goes back as one piece, with its weight beside it', () => {
    const sale = sell({ lines: [{ unitPrice: '12.66', unit: 'kg', stockQty: '0.423' }] });
    const [{ qty, unit, stockQty }] = giveBack(sale, [], one(0)).record.lines;
    assert.deepEqual([qty, unit, stockQty], ['1', null, '0.423']);
    assert.equal(invoiceAmounts(sale).lines[0].unit, null);
  });

  test('damaged goods stay out, even when another till then cancels the whole sale', () => {
    const sale = sell({ lines: [{ qty: '3', unitPrice: '1.00' }] });
    const damaged = giveBack(sale, [], [{ saleLine: 0, qty: '1', restock: false }]);
    assert.deepEqual(restockOf(sale, [], damaged.record.lines), []);
    assert.deepEqual(restockOf(sale, [damaged], one(0, '3')), [{ productId: 'p0', qty: '2' }]);
  });
});
