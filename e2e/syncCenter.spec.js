import { sql } from 'kysely';
import { bareSale, toItem } from '../testing/sales.js';
import { expect, goOffline, goOnline, test } from './fixtures.js';
import { openModule, signOut } from './pages/home.js';
import { signIn } from './pages/signIn.js';
import { openTill, sellForCash } from './pages/till.js';
import { saveUser } from '../server/company/staff/users.js';

test('a sale of another store says who must sign in, and Sync now does not call that finished', async ({
  page,
  server,
}) => {
  await saveUser(server.services, { id: 'picker', storeIds: ['store-2'] });
  await signIn(page, 'cashier');
  await openTill(page);
  await goOffline(page);
  await sellForCash(page, 'MAI-101');
  await signOut(page);
  await goOnline(page);
  await signIn(page, 'picker');

  await openModule(page, 'SyncCenter');
  await page.getByRole('button', { name: 'Sync now' }).click();
  await expect(page.getByText('Not everything went through. Nothing is lost.')).toBeVisible();
  const { displayName } = (await server.signIn('cashier')).user;
  await expect(
    page.getByText(`Made at Épicerie du Marché. It goes out when ${displayName},`).first(),
  ).toBeVisible();
});

test("a manager's Home says that the server's disk is full", async ({ page, server }) => {
  const cashier = await server.signIn('cashier');
  const allowPages = (count) => sql`pragma max_page_count = ${sql.lit(count)}`.execute(server.db);
  await allowPages(1);
  await cashier.send(Array.from({ length: 200 }, () => toItem('sale', bareSale())));
  await allowPages(1_000_000);
  await signIn(page, 'manager');
  await expect(page.getByText('its disk is full or failing')).toBeVisible();
});
