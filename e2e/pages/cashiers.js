import { chooseFromMenu, tap } from './till.js';
import { wordsOf } from './words.js';

export const openCashiers = (page) => chooseFromMenu(page, 'cashiers.change');

/** From the list of cashiers, and back to it. */
export const chooseCode = async (page, code, look) => {
  const t = await wordsOf(page);
  await page.getByRole('button', { name: t('cashiers.set.title') }).click();
  await page.getByLabel(t('signIn.password'), { exact: true }).fill('demo');
  await page.getByLabel(t('cashiers.set.code'), { exact: true }).fill(code);
  await look?.('cashier-set-code');
  await tap(page, 'cashiers.set.save');
};

export const stepAside = async (page) =>
  page.getByRole('button', { name: (await wordsOf(page))('cashiers.other') }).click();
