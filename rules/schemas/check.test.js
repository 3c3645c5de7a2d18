import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Value } from '@sinclair/typebox/value';
import { fitText, LIMITS } from '../limits.js';
import { checkNesting, checkShape } from './check.js';
import { Day, Id, Instant, Reason } from './common.js';
import { Sale } from './sale.js';

const line = { productId: 'p', qty: 1, unitPrice: '2.00' };
const sale = {
  id: 's',
  storeId: 'a',
  cashierId: 'c',
  createdAt: '2026-07-14T21:50Z',
  total: 2,
  payments: [],
  lines: [line],
};

test('a refusal names the field at fault and what it must be', () => {
  checkShape(Sale, sale, 'payload');
  const cases = [
    [{ id: undefined }, 'payload.id is required'],
    [{ status: 'lost' }, 'payload.status must be one of open, paid, cancelled'],
    [{ lines: [line, { ...line, taxRate: '5,5' }] }, /^payload.lines.1.taxRate must be a decimal/],
    [{ createdAt: '14/07/2026' }, /^payload.createdAt must be an ISO 8601 time/],
    [{ seal: { seq: 1, previous: 'x', hash: 'x' } }, /^payload.seal.previous /],
  ];
  for (const [change, message] of cases) {
    assert.throws(() => checkShape(Sale, { ...sale, ...change }, 'payload'), { code: 'invalid', message });
  }
});

test('nesting is refused one level past the limit', () => {
  const nested = (levels) => JSON.parse('['.repeat(levels) + ']'.repeat(levels));
  checkNesting(nested(LIMITS.nesting));
  assert.throws(() => checkNesting(nested(LIMITS.nesting + 1)), { code: 'too_deep' });
});

test('a date passes only if the calendar has it', () => {
  const twoDigits = (number) => String(number).padStart(2, '0');
  for (const year of [1900, 2000, 2024, 2026, 2096, 2100]) {
    for (let month = 1; month <= 12; month += 1) {
      for (let day = 1; day <= 31; day += 1) {
        const text = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
        const exists = new Date(Date.UTC(year, month - 1, day)).getUTCDate() === day;
        assert.deepEqual(
          [text, Value.Check(Day, text), Value.Check(Instant, `${text}T10:00Z`)],
          [text, exists, exists],
        );
      }
    }
  }
});

test('an id holds whole characters, a reason is not blank, and text is cut between characters', () => {
  const passing = (schema, texts) => texts.filter((text) => Value.Check(schema, text));
  assert.deepEqual(passing(Id, ['é🧾', 'a\ud83e', '\uddfea', 'a\0']), ['é🧾']);
  assert.deepEqual(passing(Reason, ['', ' \n', '\n Wrong item']), ['\n Wrong item']);
  assert.deepEqual([fitText('ab🧾', 3), fitText('ab🧾', 4), fitText(null, 3)], ['ab', 'ab🧾', null]);
});
