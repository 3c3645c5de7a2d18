import { expect } from '@playwright/test';
import { enterNumber, frontDialog } from './keypad.js';
import { payBy } from './payment.js';
import { chooseFromMenu, tap } from './till.js';

export const cartCustomer = (page) => page.getByTestId('cart-customer');

export const chooseCustomer = async (page, text) => {
  await chooseFromMenu(page, 'balances.customer.title');
  await frontDialog(page).getByRole('textbox').fill(text);
  await expect(page.getByTestId('customer')).toHaveCount(1);
  await page.getByTestId('customer').click();
  await expect(cartCustomer(page)).toBeVisible();
};

export const addGiftCard = async (page, amount) => {
  await chooseFromMenu(page, 'balances.sell.title');
  await enterNumber(page, amount);
  await expect(page.getByRole('dialog')).toHaveCount(0);
};

export const shownCode = (page) => page.getByText(/^99[12]( \d{4}){5}$/);

/** Takes the new card that is on screen, and gives its code. */
export const takeCard = async (page) => {
  const code = (await shownCode(page).textContent()).replaceAll(' ', '');
  await tap(page, 'balances.handOver.done');
  await expect(shownCode(page)).toHaveCount(0);
  return code;
};

/** From the payment sheet, as far as the amount. */
export const presentCard = async (page, method, code) => {
  await payBy(page, method);
  await frontDialog(page).getByRole('textbox').fill(code);
  await tap(page, 'balances.pay.next');
  await expect(page.getByTestId('number-entry')).toBeVisible();
};
