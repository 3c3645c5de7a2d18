import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openShop } from '../../../../testing/shop.js';
import { insertRows } from '../db/bulk.js';
import { listLocalLog, mergeLogs } from './localLog.js';

const ids = (entries) => entries.map(({ id }) => id);

test('the date filter follows the store’s day, here the 25 hours of a clock change in Paris', async (t) => {
  const { data } = (await openShop(t)).device;
  const times = {
    before: '2025-10-25T21:59:59.999Z',
    first: '2025-10-25T22:00:00.000Z',
    last: '2025-10-26T22:59:59.999Z',
    after: '2025-10-26T23:00:00.000Z',
  };
  await insertRows(
    data.db,
    'audit_entries',
    ['id', 'store_id', 'user_id', 'device_id', 'action', 'entity_type', 'entity_id', 'at', 'details'],
    Object.entries(times).map(([id, at]) => [
      id,
      data.storeId(),
      id,
      'till',
      'sale.paid',
      'sale',
      id,
      at,
      '{}',
    ]),
  );
  const list = async (filter) => ids(await listLocalLog(data, { date: '2025-10-26', limit: 10, ...filter }));

  assert.deepEqual(await list(), ['last', 'first']);
  assert.deepEqual(await list({ user: 'first' }), ['first']);
  assert.deepEqual(await list({ action: 'sale.cancelled' }), []);
});

test('a device’s entries join the server’s once each, and never run ahead of its pages', () => {
  const at = (id, hour) => ({ id, at: `2026-07-14T${hour}:00:00.000Z` });
  const local = [at('unsent', 14), at('sent', 12), at('old', 10)];
  const remote = [at('other', 13), at('sent', 12)];

  assert.deepEqual(ids(mergeLogs(local, remote, true)), ['unsent', 'other', 'sent']);
  assert.deepEqual(ids(mergeLogs(local, remote, false)), ['unsent', 'other', 'sent', 'old']);
});
