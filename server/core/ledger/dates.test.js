import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../../rules/index.js';
import { flagsOf, openApi } from '../../../testing/api.js';
import { cancellationOf, sendSale } from '../../../testing/invoices.js';
import { toItem } from '../../../testing/sales.js';
import { createClock } from '../../../testing/server.js';
import { openShop, sellForCash } from '../../../testing/shop.js';

const dateFlagsOf = async (server, { id }) =>
  (await flagsOf(server, id)).filter((code) => code.startsWith('dated'));

for (const [when, offlineMs] of [
  ['at once', 60_000],
  ['after that day has passed', 1.5 * DAY_MS],
]) {
  test(`sales made under a clock a day ahead are flagged when the till reconnects ${when}`, async (t) => {
    const { server, device } = await openShop(t, { clock: createClock('2026-07-14T08:00:00Z') });
    const sell = () => server.clock.advance(60_000) && sellForCash(device.data);
    device.network.offline = true;
    const sales = [await sell()];
    device.clock.shift(DAY_MS);
    sales.push(await sell());
    device.clock.shift(-DAY_MS);
    sales.push(await sell());
    server.clock.advance(offlineMs);
    device.network.offline = false;
    await device.data.sync.once();
    sales.push(await sell());
    await device.data.sync.once();

    assert.deepEqual(await Promise.all(sales.map((sale) => dateFlagsOf(server, sale))), [
      [],
      ['dated_ahead'],
      ['dated_ahead'],
      [],
    ]);
  });
}

test('a sale or a cancellation dated years ago is flagged, and one sent a month late is not', async (t) => {
  const { server, cashier } = await openApi(t);
  const old = await sendSale(cashier, { createdAt: '2019-03-01T10:00:00Z' });
  const late = await sendSale(cashier, { createdAt: new Date(Date.now() - 30 * DAY_MS).toISOString() });
  const cancellation = cancellationOf(old);
  await cashier.send(toItem('cancellation', cancellation));
  assert.deepEqual(await Promise.all([old, cancellation, late].map((entry) => dateFlagsOf(server, entry))), [
    ['dated_behind'],
    ['dated_behind'],
    [],
  ]);
});
