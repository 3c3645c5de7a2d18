import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, expectAccessible, TABLET, test } from './fixtures.js';
import { expectSynced } from './pages/home.js';
import { signIn } from './pages/signIn.js';
import { wordsOf } from './pages/words.js';

test.use({ serverOptions: { persistent: true, jobs: false, config: { backups: 'auto' } } });

test('a till says that another server answers, and a manager adopts it', async ({ page, server }) => {
  await signIn(page, 'cashier');
  const t = await wordsOf(page);
  await server.pause();
  await server.storage.remove();
  await server.start();
  await page.reload();
  await expect(page.getByText(t('errors.other_server'))).toBeVisible();
  await expect(page.getByTestId('open-Till')).toBeVisible();

  await page.getByRole('button', { name: t('otherServer.replace') }).click();
  const adoptAs = async (username) => {
    await page.getByLabel(t('otherServer.username')).fill(username);
    await page.getByLabel(t('otherServer.password')).fill('demo');
    await page.getByRole('button', { name: t('otherServer.adopt'), exact: true }).click();
  };
  await adoptAs('cashier');
  await expect(page.getByText(t('errors.cannot_adopt'))).toBeVisible();
  await expectAccessible(page);
  await adoptAs('manager');
  await expect(page.getByText(t('otherServer.adopted'))).toBeVisible();
  await expectSynced(page);
  await expect(page.getByText(t('errors.other_server'))).toBeHidden();
});

test.describe('in French, on a tablet', () => {
  test.use({ language: 'fr', viewport: TABLET });

  test('a manager is warned when the server cannot back up', async ({ page, server }) => {
    writeFileSync(join(server.storage.config.data, 'backups'), 'a file in the place of the folder');
    await expect(server.services.jobs.run('backup')).rejects.toThrow();
    await signIn(page, 'manager');
    await expect(page.getByText('Le serveur n’a aucune bonne sauvegarde.')).toBeVisible();
    await expectAccessible(page);
  });
});
