import { wordsOf } from './words.js';

export const frontDialog = (page) => page.getByRole('dialog').last();

/** Taps a number, written with a point, on the keypad in front. */
export const tapKeys = async (page, text) => {
  const t = await wordsOf(page);
  for (const key of text) {
    const name = key === '.' ? t('common.decimalPoint') : key;
    await page.getByRole('button', { name, exact: true }).last().click();
  }
};

/** Answers a dialog that asks for one number. */
export const enterNumber = async (page, text) => {
  await tapKeys(page, text);
  await frontDialog(page).getByRole('button').last().click();
};

/** Answers the manager's approval, as the first manager listed. */
export const approveWithPin = async (page, pin = '246810') => {
  const t = await wordsOf(page);
  const dialog = page.getByRole('dialog', { name: t('approval.title') });
  await dialog.waitFor();
  if (await dialog.getByRole('radio').count()) await dialog.getByRole('radio').first().click();
  await tapKeys(page, pin);
  await dialog.getByRole('button', { name: t('approval.approve') }).click();
};
