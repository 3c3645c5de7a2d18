import { bareSale, createTill, toItem } from '../testing/sales.js';
import { expect, goOffline, TABLET, test } from './fixtures.js';
import { filterLog, logEntries } from './pages/activityLog.js';
import { choose } from './pages/history.js';
import { expectSynced, goHome, openModule } from './pages/home.js';
import { frontDialog } from './pages/keypad.js';
import { signIn } from './pages/signIn.js';
import { openTill, sellForCash } from './pages/till.js';

const now = () => new Date().toISOString();

test('a manager’s Home adds up every till, and offline says what it leaves out', async ({ page, server }) => {
  await (await server.signIn('cashier')).send(toItem('sale', createTill()({ createdAt: now() })));
  await signIn(page, 'manager');
  const takings = page.getByTestId('todays-takings');
  await expect(takings).toContainText(/1 sale.*€2\.00/);

  await openTill(page);
  await sellForCash(page, 'CAV-010');
  await expectSynced(page);
  await goHome(page);
  await expect(takings).toContainText(/2 sales.*€102\.00/);

  await goOffline(page);
  await expect(takings).toContainText(/1 sale.*€100\.00.*Only this device’s sales/);
  await openTill(page);
  await sellForCash(page, 'MAI-101');
  await goHome(page);
  await expect(takings).toContainText('€102.00');
  await expect(page.getByTestId('open-SyncCenter')).toContainText(/\d to send/);
});

test('a cashier’s Home has no takings', async ({ page }) => {
  await signIn(page, 'cashier');
  await expect(page.getByTestId('open-Till')).toBeVisible();
  await expect(page.getByTestId('todays-takings')).toHaveCount(0);
});

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET });

  test('flags wait on Home, open beside their list, and go once they are seen', async ({ page, server }) => {
    const cashier = await server.signIn('cashier');
    await cashier.send(toItem('sale', bareSale()), toItem('sale', bareSale()));
    await signIn(page, 'manager');
    await expect(page.getByTestId('open-ActivityLog')).toContainText('4 flagged');

    await openModule(page, 'ActivityLog');
    await choose(page, 'activity.tabs.flags');
    const flags = page.getByTestId('flag');
    const unsealed = flags.filter({ hasText: 'Not sealed by a till' }).first();
    await expect(unsealed).toContainText(new RegExp(`Till \\w+ · ${cashier.user.displayName}.*€2\\.00`));
    await unsealed.getByRole('button').first().click();
    await expect(page.getByText('Paid', { exact: true })).toBeVisible();
    await unsealed.getByRole('button', { name: 'Mark as seen' }).click();
    await expect(flags).toHaveCount(3);

    await page.getByRole('button', { name: 'Mark all as seen' }).click();
    await frontDialog(page).getByRole('button', { name: 'Mark all as seen' }).click();
    await expect(page.getByText('No flag is waiting')).toBeVisible();
    await filterLog(page, 'Flags shown', 'All flags');
    await expect(flags.filter({ hasText: 'Seen by' })).toHaveCount(4);

    await choose(page, 'activity.tabs.log');
    await filterLog(page, 'Action', 'Store and server', 'Flag marked as seen');
    await expect(logEntries(page)).toHaveText([/Quantity: 3/, /Not sealed by a till/]);
    await goHome(page);
    await expect(page.getByTestId('open-ActivityLog')).not.toContainText('flagged');
  });
});

test('the open log shows what another till does', async ({ page, server }) => {
  const cashier = await server.signIn('cashier');
  await signIn(page, 'manager');
  await openModule(page, 'ActivityLog');
  await filterLog(page, 'User', cashier.user.displayName);
  await expect(logEntries(page)).toHaveCount(1);
  await cashier.send(toItem('sale', bareSale()));
  await expect(logEntries(page)).toHaveCount(2, { timeout: 30_000 });
});
