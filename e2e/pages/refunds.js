import { approveWithPin, frontDialog } from './keypad.js';
import { tap } from './till.js';
import { wordsOf } from './words.js';

/** The row of a refund request in that status, on the Refunds screen or in a sale's detail. */
export const refundRow = async (page, status) =>
  page.getByRole('button').filter({ hasText: (await wordsOf(page))(`refunds.statuses.${status}`) });

/** From the open request. */
export const settleRefund = async (page, status, note) => {
  const t = await wordsOf(page);
  await tap(page, 'refunds.settle.open');
  await page.getByRole('radio', { name: t(`refunds.settle.as.${status}`) }).click();
  await frontDialog(page).getByRole('textbox').fill(note);
  await tap(page, 'common.confirm');
  await approveWithPin(page);
};
