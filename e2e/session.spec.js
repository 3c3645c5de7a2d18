import { expect, expectAccessible, goOffline, goOnline, test, waitUntilCached } from './fixtures.js';
import { expectSynced, signOut, syncBadge } from './pages/home.js';
import { enterCredentials, signIn } from './pages/signIn.js';

test('offline, only someone who signed in here before comes in, and only with their password', async ({
  page,
}) => {
  await page.goto('/');
  await enterCredentials(page, 'cashier', 'not-it');
  await expect(page.getByText('Wrong credentials')).toBeVisible();
  await expectAccessible(page);
  await signIn(page, 'cashier');
  await signOut(page);
  await waitUntilCached(page);

  await goOffline(page);
  await page.reload();
  await enterCredentials(page, 'picker');
  await expect(page.getByText('Connection needed')).toBeVisible();
  await enterCredentials(page, 'cashier', 'not-it');
  await expect(page.getByText('Wrong credentials')).toBeVisible();
  await signIn(page, 'cashier');
  await expect(syncBadge(page)).toContainText('Offline');

  await goOnline(page);
  await expectSynced(page);
});

test('the store and the language are remembered, and a second tab says why it cannot start', async ({
  page,
  server,
}) => {
  const [first, second] = (await server.signIn('manager')).stores;
  await signIn(page, 'manager', { store: 1 });
  await page.getByRole('radio', { name: 'Français' }).click();
  await page.reload();
  await expect(page.getByRole('heading', { name: second.name })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Changer de magasin' }).click();
  await page.getByRole('button', { name: first.name }).click();
  await expect(page.getByRole('heading', { name: first.name })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Caisse', exact: true })).toBeVisible();

  const otherTab = await page.context().newPage();
  await otherTab.goto('/');
  await expect(otherTab.getByText('déjà ouverte dans un autre onglet')).toBeVisible();
});
