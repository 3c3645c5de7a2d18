import { expect } from '@playwright/test';
import { tapKeys } from './keypad.js';
import { button, tap } from './till.js';

export const remaining = (page) => page.getByTestId('remaining');
export const tenders = (page) => page.getByTestId('tender');

export const openPayment = async (page) => {
  await tap(page, 'till.pay');
  await expect(remaining(page)).toBeVisible();
};

/** Without an amount it pays all that remains. A tender with no tile of its own is behind the first. */
export const payBy = async (page, method, amount) => {
  if (amount) await tapKeys(page, amount);
  const [tile, others] = [await button(page, `till.tenders.${method}`), await button(page, 'tenders.others')];
  await expect(tile.or(others).first()).toBeVisible();
  if (await tile.isVisible()) return tile.click();
  await others.click();
  return tap(page, `history.tenders.${method}`);
};
