import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ledgerTenders, settle, tillFigures } from './index.js';

const paid = (method, amount) => ({ id: method, method, amount, status: 'approved' });
const sale = (payments) => ({ currency: 'EUR', total: '12.00', change: '3.00', taxes: [], payments });
const tendersOf = (record) =>
  tillFigures({ currency: 'EUR', entries: [{ kind: 'sale', record }], moves: [] }).tenders;

test('a report shows the standard tenders even at zero, and no other that was not used', () => {
  assert.deepEqual(tendersOf(sale([paid('cash', '15.00')])), {
    cash: '12.00',
    card: '0.00',
    voucher: '0.00',
  });
});

test('a tender that this version does not know is added up under its name, and cannot be taken', () => {
  const record = sale([paid('shells', '7.00'), paid('cash', '8.00')]);
  assert.deepEqual(tendersOf(record), { cash: '5.00', card: '0.00', voucher: '0.00', shells: '7.00' });
  assert.deepEqual(ledgerTenders({ currency: 'EUR' }, 'sale', record), { cash: 500, shells: 700 });
  assert.throws(() => settle(record), { code: 'tender_unknown' });
});
