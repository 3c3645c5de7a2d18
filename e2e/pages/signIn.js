import { expect } from '@playwright/test';
import { wordsOf } from './words.js';

/** Fills in the sign-in form that is on screen, and sends it. */
export const enterCredentials = async (page, username, password = 'demo') => {
  const t = await wordsOf(page);
  await page.getByLabel(t('signIn.username'), { exact: true }).fill(username);
  await page.getByLabel(t('signIn.password'), { exact: true }).fill(password);
  await page.getByRole('button', { name: t('signIn.submit') }).click();
};

/** Opens the app if need be, and goes as far as Home. `store` is a place in the picker's list. */
export const signIn = async (page, username = 'cashier', { store = 0 } = {}) => {
  if (page.url() === 'about:blank') await page.goto('/');
  await enterCredentials(page, username);
  const t = await wordsOf(page);
  const home = page.getByRole('button', { name: t('home.modules.Settings') });
  const stores = page.getByTestId('store');
  await expect(home.or(stores.first())).toBeVisible();
  if (await stores.first().isVisible()) await stores.nth(store).click();
  await expect(home).toBeVisible();
};
