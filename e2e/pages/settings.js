import { expect } from '@playwright/test';
import { openModule } from './home.js';
import { frontDialog } from './keypad.js';
import { tap } from './till.js';

export const setPin = async (page, password, pin) => {
  await openModule(page, 'Settings');
  await page.getByRole('button', { name: 'Set my PIN' }).click();
  await frontDialog(page).getByLabel('Password').fill(password);
  await frontDialog(page).getByLabel('New PIN').fill(pin);
  await frontDialog(page).getByLabel('Repeat the PIN').fill(pin);
  await tap(page, 'common.save');
  await expect(page.getByText('PIN saved')).toBeVisible();
};
