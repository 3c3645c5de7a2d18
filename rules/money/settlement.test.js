import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Decimal, fromMinor, sum } from '../decimal.js';
import { ledgerFigures } from '../ledger.js';
import { acceptTender, likelyNotes, settle } from './index.js';

const paid = (method, amount, status = 'approved') => ({ method, amount, status });
const after = (total, payments, cashStep) => settle({ total, currency: 'EUR', payments, cashStep });

test('only cash gives change', () => {
  for (const method of ['card', 'voucher'])
    assert.equal(after('8.00', [paid(method, '10.00')]).change, '0.00');
  assert.equal(after('749.00', [paid('cash', '1000.00')]).change, '251.00');
});

test('a total of zero is paid with no tender', () => {
  assert.ok(after('0.00', []).isPaid);
});

test('only the cash that finishes a sale is rounded', () => {
  const open = after('12.13', [], '0.05');
  assert.deepEqual([open.remaining, open.cashDue], ['12.13', '12.15']);
  assert.equal(after('12.13', [paid('card', '12.13')], '0.05').cashRounding, '0.00');
  assert.equal(after('12.13', [paid('card', '10.00')], '0.05').cashDue, '2.15');
  assert.equal(after('12.13', [paid('card', '10.00'), paid('cash', '2.15')], '0.05').cashRounding, '0.02');
});

test('rounding down counts towards paying', () => {
  const { isPaid, cashRounding, change } = after('12.12', [paid('cash', '12.10')], '0.05');
  assert.deepEqual([isPaid, cashRounding, change], [true, '-0.02', '0.00']);
});

test('declined and pending cards pay nothing, and a pending one blocks the next tender', () => {
  const settlement = after('30.00', [paid('card', '30.00', 'declined'), paid('card', '30.00', 'pending')]);
  assert.equal(settlement.remaining, '30.00');
  assert.throws(() => acceptTender(settlement, paid('cash', '30.00'), 'EUR'), { code: 'tender_pending' });
});

test('a card may not overpay, and a voucher pays at most what remains', () => {
  const accept = (tender) => acceptTender(after('8.00', []), tender, 'EUR');
  assert.throws(() => accept(paid('card', '8.01')), { code: 'card_overpayment' });
  assert.throws(() => accept(paid('cash', '0')), { code: 'tender_empty' });
  assert.throws(() => accept(paid('voucher', '5')), { code: 'voucher_reference_missing' });
  assert.deepEqual(accept({ ...paid('voucher', '10'), reference: 'V1' }), { amount: '8.00', excess: '2.00' });
});

test('likely notes are the next round sums', () => {
  assert.deepEqual(likelyNotes('12.13', 'EUR'), ['15.00', '20.00', '50.00']);
  assert.deepEqual(likelyNotes('749.00', 'EUR'), ['750.00', '800.00', '1000.00']);
  assert.deepEqual(likelyNotes('0.00', 'EUR'), []);
});

test('any mix of tenders adds up to the total, and change never exceeds the cash', () => {
  const cents = fc.integer({ min: 1, max: 9000 }).map((minor) => fromMinor(minor, 'EUR'));
  const tenders = fc.array(fc.tuple(fc.constantFrom('cash', 'card', 'voucher'), cents), { maxLength: 6 });
  fc.assert(
    fc.property(cents, tenders, fc.constantFrom(null, '0.05', '0.10'), (total, offered, step) => {
      const payments = [];
      const offer = (method, amount) => {
        const now = after(total, payments, step);
        if (now.isPaid || (method === 'card' && new Decimal(amount).gt(now.remaining))) return;
        payments.push(paid(method, acceptTender(now, { method, amount, reference: 'V' }, 'EUR').amount));
      };
      offered.forEach(([method, amount]) => offer(method, amount));
      offer('cash', after(total, payments, step).cashDue);

      const settlement = after(total, payments, step);
      const figures = ledgerFigures('sale', { ...settlement, total, currency: 'EUR', payments, taxes: [] });
      assert.ok(settlement.isPaid);
      assert.ok(sum(Object.values(figures.tenders)).minus(settlement.cashRounding).eq(total));
      assert.ok(new Decimal(figures.tenders.cash).gte(0));
    }),
    { seed: 4, numRuns: 1000 },
  );
});
