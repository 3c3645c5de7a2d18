import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ledgerRows } from './ledgerRows.js';

test('an entry that moves money without goods has tenders and no lines', () => {
  const payments = [{ method: 'cash', amount: '5.00', status: 'approved' }];
  const record = { currency: 'EUR', total: '5.00', taxes: [], payments };
  const { lines, tenders } = ledgerRows({ currency: 'EUR' }, 'sale', record);
  assert.deepEqual([lines, tenders], [[], [{ method: 'cash', amount_minor: 500 }]]);
});
