import { expect } from '@playwright/test';
import { wordsOf } from './words.js';

/** The badge in the header of the screen in front. */
export const syncBadge = (page) => page.getByTestId('sync-badge').filter({ visible: true });

export const expectSynced = async (page) => {
  const t = await wordsOf(page);
  await expect(syncBadge(page)).toContainText(t('sync.synced'), { timeout: 60_000 });
};

export const goBack = (page) => page.getByTestId('back').filter({ visible: true }).click();

export const goHome = async (page) => {
  const backButtons = page.getByTestId('back');
  for (let depth = await backButtons.count(); depth > 0; depth -= 1) {
    // On a phone, an open form stands in the place of its list, and going back closes it first.
    const coversList = (await page.getByTestId('form-alone').count()) > 0;
    if (coversList) await goBack(page);
    await goBack(page);
    await expect(backButtons).toHaveCount(depth - 1);
  }
};

/** Goes back to Home and taps a tile, named by its route: 'Till', 'SalesHistory', 'ReceivingList'... */
export const openModule = async (page, route) => {
  await goHome(page);
  await page.getByTestId(`open-${route}`).click();
  await expect(page.getByTestId('back')).toBeVisible();
};

export const signOut = async (page) => {
  const t = await wordsOf(page);
  await goHome(page);
  await page.getByRole('button', { name: t('shell.signOut') }).click();
};
