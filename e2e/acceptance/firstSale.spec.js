import { expect, expectAccessible, goOffline, goOnline, test, waitUntilCached } from '../fixtures.js';
import { filterLog, logEntries } from '../pages/activityLog.js';
import { expectSynced, openModule, syncBadge } from '../pages/home.js';
import { signIn } from '../pages/signIn.js';
import { addItems, cartLines, openTill, payExactCash, sellForCash, skipReceipt } from '../pages/till.js';

const TWO_ITEMS = ['4006381333931', '3017620422003'];

const salesOn = async (server) => (await (await server.signIn('manager')).get('/sales')).data.sales;

test('check 1: on a fresh install, a cash sale of 2 items is in the history as paid, and in the log', async ({
  page,
}) => {
  await signIn(page, 'manager');
  await openModule(page, 'SalesHistory');
  await expect(page.getByText('Nothing yet')).toBeVisible();

  await openTill(page);
  await sellForCash(page, ...TWO_ITEMS);

  await openModule(page, 'SalesHistory');
  await expect(page.getByRole('button', { name: /€5\.50/ }).filter({ hasText: 'Paid' })).toHaveCount(1);

  await openModule(page, 'ActivityLog');
  await filterLog(page, 'Action', 'Sales and returns', 'Sale paid');
  await expect(logEntries(page)).toHaveCount(1);
  await expect(logEntries(page, 'Sale paid')).toContainText('€5.50');
  await expectAccessible(page);
});

test('check 4: a sale in airplane mode shows 1 pending, even across a reload, then syncs', async ({
  page,
  server,
}) => {
  await signIn(page);
  await waitUntilCached(page);
  await goOffline(page);
  await page.reload();

  await openTill(page);
  await addItems(page, ...TWO_ITEMS);
  await expect(cartLines(page)).toHaveCount(2);
  await payExactCash(page);
  await skipReceipt(page);
  await expect(syncBadge(page)).toContainText('1 pending');

  await page.reload();
  await expect(syncBadge(page)).toContainText('1 pending');
  expect(await salesOn(server)).toEqual([]);

  await goOnline(page);
  await expectSynced(page);
  expect(await salesOn(server)).toMatchObject([{ total: '5.50', status: 'paid', cashierId: 'cashier' }]);
});
