import { expect } from '@playwright/test';
import { openModule } from './home.js';
import { frontDialog } from './keypad.js';
import { tap } from './till.js';
import { wordsOf } from './words.js';

const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });

export const historyEntries = (page) => shown(page, 'history-entry');
export const takings = (page) => shown(page, 'history-takings');
export const saleHeading = (page) => shown(page, 'sale-heading');
export const handBack = (page) => frontDialog(page).getByTestId('hand-back');
export const returnTotal = (page) => shown(page, 'return-total');

export const openHistory = (page) => openModule(page, 'SalesHistory');

/** Opens the sale of the first entry that shows `text`. */
export const openSale = async (page, text = '') => {
  await historyEntries(page).filter({ hasText: text }).first().click();
  await expect(saleHeading(page)).toBeVisible();
};

export const searchHistory = async (page, text) =>
  page.getByRole('textbox', { name: (await wordsOf(page))('history.search') }).fill(text);

export const choose = async (page, key) =>
  page
    .getByRole('radio', { name: (await wordsOf(page))(key), exact: true })
    .last()
    .click();

export const filterHistory = async (page, key) => {
  await tap(page, 'history.filters');
  await choose(page, key);
  await tap(page, 'history.showSales');
};

/** Answers the dialog of a cancellation or a return, up to the manager's PIN. */
export const giveReason = async (page, reason) => {
  await page.getByRole('textbox', { name: (await wordsOf(page))('history.reason') }).fill(reason);
  await tap(page, 'history.askManager');
};
