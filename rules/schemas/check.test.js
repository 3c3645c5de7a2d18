import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../limits.js';
import { checkNesting, checkShape } from './check.js';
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
