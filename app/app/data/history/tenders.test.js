import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foreignSale } from '../../../../testing/history.js';
import { openShop } from '../../../../testing/shop.js';
import { writeMeta } from '../db/meta.js';
import { storeEntries } from '../ledger/storeEntry.js';
import { removeOldSales } from '../retention/oldSales.js';
import { exportCsv } from './exportCsv.js';
import { listEntries, listTenders } from './list.js';
import { summarize } from './summary.js';

const sale = (id, createdAt, amounts) => {
  const payments = Object.entries(amounts).map(([method, amount]) => ({
    id: method,
    method,
    amount,
    status: 'approved',
  }));
  const lines = [{ productId: 'z', name: 'Zest', qty: '1', unitPrice: '5.00' }];
  const { payload } = foreignSale(id, { createdAt, lines, total: '5.00', payments });
  return { kind: 'sale', record: { taxes: [], currency: 'EUR', ...payload } };
};

test('a tender from a newer till shows in the list, the takings and the export, and only once used', async (t) => {
  const { data } = (await openShop(t, { listen: false, device: { username: 'manager' } })).device;
  assert.deepEqual(await listTenders(data), ['cash', 'card', 'voucher']);
  await data.db.transaction((tx) =>
    storeEntries(tx, data.store(), [
      sale('old', '2020-01-02T10:00:00Z', { card: '5.00' }),
      sale('split', '2026-07-14T10:00:00Z', { shells: '3.50', cash: '1.50' }),
    ]),
  );
  await data.db.transaction(async (tx) => {
    await writeMeta(tx, 'pruneBefore', '2021-01-01T00:00:00Z');
    await removeOldSales(tx, '2021-01-01T00:00:00Z', 10);
  });

  const { entries } = await listEntries(data, { tender: 'shells' });
  assert.deepEqual(
    entries.map(({ id, tenders }) => [id, tenders]),
    [['split', ['cash', 'shells']]],
  );
  for (const filter of [{}, { tender: 'shells' }, { search: 'zest' }]) {
    const { saleCount, takings, tenders, cashRounding } = await summarize(data, filter);
    assert.deepEqual(
      [saleCount, takings, tenders, cashRounding],
      [1, '5.00', { cash: '1.50', card: '0.00', voucher: '0.00', shells: '3.50' }, '0.00'],
    );
  }
  let csv = '';
  const write = (text) => (csv += text);
  await exportCsv(data, {}, { language: 'en', word: String, nameOf: String, write, allowPartial: true });
  assert.match(csv, /csv\.voucher,csv\.shells,csv\.cashRounding[^]*,1\.50,0\.00,0\.00,3\.50,0\.00,EUR/);
});
