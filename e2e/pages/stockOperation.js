import { expect } from '@playwright/test';
import { openModule } from './home.js';
import { frontDialog } from './keypad.js';
import { tap } from './till.js';
import { wordsOf } from './words.js';

export const operationLines = (page) => page.getByTestId('operation-line');
export const recentOperations = (page) => page.getByTestId('recent-operation');

export const chooseChip = async (page, key) =>
  page.getByRole('radio', { name: (await wordsOf(page))(key), exact: true }).click();

export const openOperation = async (page, kind) => {
  await openModule(page, 'StockOperation');
  await chooseChip(page, `moves.kinds.${kind}`);
  const field = { receive: 'toLabel' }[kind] ?? 'fromLabel';
  await fieldOf(page, (await wordsOf(page))(`moves.${field}`)).waitFor();
};

const fieldOf = (page, label) => page.getByRole('button', { name: new RegExp(`^${label}, `) });

/** Opens the list of the field whose label has this key, and chooses the row that holds `text`. */
export const chooseInField = async (page, labelKey, text) => {
  await fieldOf(page, (await wordsOf(page))(labelKey)).click();
  await frontDialog(page).getByRole('button', { name: text }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
};

export const saveOperation = async (page, kind) => {
  await tap(page, `moves.save.${kind}`);
  await recentOperations(page).first().waitFor();
};
