import { tillCodeOf } from '../app/app/data/ids.js';
import { expect, expectAccessible, goOffline, goOnline, test, waitUntilCached } from './fixtures.js';
import { logEntries } from './pages/activityLog.js';
import { expectSynced, openModule } from './pages/home.js';
import { approveWithPin, frontDialog } from './pages/keypad.js';
import { signIn } from './pages/signIn.js';
import { addItems, discountCart, openTill } from './pages/till.js';

const HOUR_MS = 3_600_000;

test('a manager withdraws and gives trust, and the log names the device concerned', async ({
  page,
  server,
}) => {
  const code = tillCodeOf((await server.signIn('cashier')).deviceId);
  await signIn(page, 'manager');
  await openModule(page, 'Settings');
  await page.getByRole('button', { name: 'Store devices' }).click();
  const row = page.getByTestId('device').filter({ hasText: code });
  await row.getByRole('button', { name: 'Withdraw trust' }).click();
  await expect(row).toContainText('Not trusted');
  await expectAccessible(page);
  await row.getByRole('button', { name: 'Trust', exact: true }).click();
  await frontDialog(page).getByRole('button', { name: 'Trust', exact: true }).click();
  await expect(row).toContainText('Trusted');
  await row.getByRole('button', { name: 'Revoke' }).click();
  await frontDialog(page).getByRole('button', { name: 'Revoke' }).click();
  await expect(row).toContainText('Revoked');

  await page.reload();
  await openModule(page, 'ActivityLog');
  await expect(logEntries(page).filter({ hasText: 'Device revoked' })).toContainText(code);
});

test('an untrusted till says that the PIN needs the server, and then takes it online', async ({
  page,
  server,
}) => {
  await signIn(page, 'cashier');
  const manager = await server.signIn('manager');
  const { devices } = (await manager.get('/devices', { storeId: 'store-1' })).data;
  const renewed = page.waitForResponse(
    async (answer) => answer.url().endsWith('/auth/renew') && (await answer.json()).pins.length === 0,
  );
  await manager.post(`/devices/${devices.find(({ userId }) => userId === 'cashier').id}/distrust`);
  await renewed;

  await openTill(page);
  await addItems(page, 'CAV-010');
  await discountCart(page, '25');
  await goOffline(page);
  await approveWithPin(page, '246810');
  await expect(page.getByText('This device is not trusted yet')).toBeVisible();
  await goOnline(page);
  await approveWithPin(page, '246810');
  await expect(page.getByText('Manager approval')).toBeHidden();
});

test('offline, a store that was never downloaded has a way back, also after a restart', async ({
  page,
  server,
}) => {
  const [first, second] = (await server.signIn('manager')).stores;
  await signIn(page, 'manager');
  await waitUntilCached(page);
  await goOffline(page);
  await page.getByRole('button', { name: 'Switch store' }).click();
  await page.getByRole('button', { name: second.name }).click();
  await expect(page.getByText('Downloading the catalog')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Downloading the catalog')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: `Switch to ${first.name}` }).click();
  await openTill(page);
});

test("the till warns through a session's last 12 hours, until the server is back", async ({ page }) => {
  await signIn(page, 'cashier');
  await expectSynced(page);
  await waitUntilCached(page);
  await goOffline(page);
  await page.clock.setSystemTime(Date.now() + 61 * HOUR_MS);
  await page.reload();
  await openTill(page);
  const warning = page.getByText(/^Session ends/).filter({ visible: true });
  await expect(warning).toBeVisible();
  await expectAccessible(page);
  await goOnline(page);
  await expect(warning).toBeHidden();
});
