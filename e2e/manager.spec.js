import { bareSale, toItem } from '../testing/sales.js';
import { expect, expectAccessible, goOffline, goOnline, test } from './fixtures.js';
import { filterLog, logEntries } from './pages/activityLog.js';
import { expectSynced, openModule, signOut, syncBadge } from './pages/home.js';
import { approveWithPin, frontDialog } from './pages/keypad.js';
import { signIn } from './pages/signIn.js';
import { addItems, cartTotal, discountCart, openTill, sellForCash } from './pages/till.js';

test('a 401 returns to Sign-in, and the unsent sale goes out under the next user, still the cashier’s', async ({
  page,
  server,
}) => {
  await signIn(page, 'cashier');
  await openTill(page);
  await goOffline(page);
  await sellForCash(page, 'MAI-101');
  await server.db.deleteFrom('tokens').execute();

  await goOnline(page);
  await expect(page.getByText('The server ended your session')).toBeVisible();
  const manager = await server.signIn('manager');
  expect((await manager.get('/sales')).data.sales).toEqual([]);

  await signIn(page, 'manager');
  await expectSynced(page);
  expect((await manager.get('/sales')).data.sales).toMatchObject([{ total: '2.00', cashierId: 'cashier' }]);

  await openModule(page, 'ActivityLog');
  await filterLog(page, 'User', (await server.signIn('cashier')).user.displayName);
  await expect(logEntries(page, 'Sale paid')).toHaveCount(1);
  await filterLog(page, 'User', manager.user.displayName);
  await expect(logEntries(page, 'Session opened')).toHaveCount(1);
  await expect(logEntries(page, 'Sale paid')).toHaveCount(0);
});

test('a refused sale shows its error in the Sync center, and Retry sends it', async ({ page, server }) => {
  await signIn(page);
  await openTill(page);
  server.faults.reject({ status: 409, code: 'too_large' });
  await sellForCash(page, 'MAI-101');

  await syncBadge(page).click();
  await expect(page.getByText('This is too large to send')).toBeVisible();
  await expectAccessible(page);

  server.faults.clear();
  await page.getByRole('button', { name: /^(Sync now|Retry all)$/ }).click();
  await expect(page.getByText('Nothing is waiting to be sent')).toBeVisible();
});

test('a manager changes their PIN and revokes a lost device', async ({ page, server }) => {
  const lost = await server.signIn('cashier');
  await signIn(page, 'manager');
  await openModule(page, 'Settings');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Change my PIN' }).click();
  await frontDialog(page).getByLabel('Password').fill('demo');
  await frontDialog(page).getByLabel('New PIN').fill('135790');
  await frontDialog(page).getByLabel('Repeat the PIN').fill('135791');
  await frontDialog(page).getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('The two PINs differ')).toBeVisible();
  await frontDialog(page).getByLabel('Repeat the PIN').fill('135790');
  await frontDialog(page).getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('PIN saved')).toBeVisible();

  await page.getByRole('button', { name: 'Store devices' }).click();
  await page.getByRole('button', { name: 'Revoke' }).click();
  await frontDialog(page).getByRole('button', { name: 'Revoke' }).click();
  await expect(page.getByText('Revoked', { exact: true })).toBeVisible();
  await expectAccessible(page);
  expect((await lost.get('/sales')).status).toBe(401);

  await signOut(page);
  await signIn(page, 'cashier');
  await openTill(page);
  await addItems(page, 'CAV-010');
  await discountCart(page, '25');
  await approveWithPin(page, '246810');
  await expect(page.getByText('Wrong PIN')).toBeVisible();
  await expectAccessible(page);
  await approveWithPin(page, '135790');
  await expect(cartTotal(page)).toHaveText('€75.00');
});

test('a sale that the server doubts is flagged, and opens from the activity log', async ({
  page,
  server,
}) => {
  await (await server.signIn('cashier')).send(toItem('sale', bareSale()));
  await signIn(page, 'manager');
  await openModule(page, 'ActivityLog');
  await page.getByRole('radio', { name: 'Flagged' }).click();
  await page.getByRole('button', { name: 'Not sealed by a till' }).click();
  await expect(page.getByText('Paid', { exact: true })).toBeVisible();
});
