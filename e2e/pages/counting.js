import { expect } from '@playwright/test';
import { openModule } from './home.js';
import { enterNumber } from './keypad.js';
import { tap } from './till.js';
import { wordsOf } from './words.js';

export const countLines = (page) => page.getByTestId('count-line');
export const discrepancies = (page) => page.getByTestId('count-discrepancy');
export const countStatus = (page) => page.getByTestId('count-status');

/** Starts a cycle count of the named locations, or a full count when there is none. */
export const startCount = async (page, { locations = [], mode = 'scan' } = {}) => {
  const t = await wordsOf(page);
  await openModule(page, 'CountSetup');
  await page.getByRole('radio', { name: t(`warehouse.counting.modes.${mode}`) }).click();
  if (locations.length === 0)
    await page.getByRole('radio', { name: t('warehouse.counting.kinds.full') }).click();
  for (const name of locations) await page.getByRole('checkbox', { name }).click();
  await tap(page, 'warehouse.counting.start');
  await expect(countLines(page).first()).toBeVisible();
};

export const typeCount = async (page, name, qty) => {
  await countLines(page).filter({ hasText: name }).click();
  await enterNumber(page, qty);
  await expect(page.getByRole('dialog')).toHaveCount(0);
};
