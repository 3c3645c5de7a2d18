import { enterNumber } from './keypad.js';
import { tap } from './till.js';
import { wordsOf } from './words.js';

export const takings = (page) => page.getByTestId('takings');

export const enterFloat = async (page, amount) => {
  await tap(page, 'cashUp.enterFloat');
  await enterNumber(page, amount);
};

/** `kind` is in or out. */
export const moveCash = async (page, kind, amount, reason) => {
  const t = await wordsOf(page);
  await tap(page, `cashUp.moves.${kind}`);
  await page.getByRole('textbox', { name: t('till.payment.amount') }).fill(amount);
  await page.getByRole('textbox', { name: t('cashUp.reason') }).fill(reason);
  await tap(page, 'common.save');
};

export const closeTill = async (page, counted) => {
  await tap(page, 'cashUp.close');
  await enterNumber(page, counted);
  await tap(page, 'cashUp.confirmClose');
};
