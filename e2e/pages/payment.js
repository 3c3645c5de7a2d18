import { expect } from '@playwright/test';
import { tapKeys } from './keypad.js';
import { tap } from './till.js';

export const remaining = (page) => page.getByTestId('remaining');
export const tenders = (page) => page.getByTestId('tender');

export const openPayment = async (page) => {
  await tap(page, 'till.pay');
  await expect(remaining(page)).toBeVisible();
};

/** `method` is cash, card or voucher. Without an amount it pays all that remains. */
export const payBy = async (page, method, amount) => {
  if (amount) await tapKeys(page, amount);
  await tap(page, `till.tenders.${method}`);
};
