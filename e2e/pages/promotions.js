import { expect } from '@playwright/test';
import { frontDialog } from './keypad.js';
import { field } from './manage.js';
import { tap } from './till.js';
import { wordsOf } from './words.js';

/** Marks the marked line down with the key of this name. */
export const markDown = async (page, name) => {
  await tap(page, 'till.lineDiscount');
  await frontDialog(page).getByRole('button', { name }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
};

export const chooseKind = async (page, kind) =>
  page.getByRole('radio', { name: (await wordsOf(page))(`promotions.kinds.${kind}`) }).click();

export const promoteProduct = async (page, name) => {
  await (await field(page, 'promotions.findProduct')).fill(name);
  await page.getByRole('button', { name }).first().click();
};

export const capWarning = async (page) =>
  page.getByRole('alert').filter({ hasText: (await wordsOf(page))('promotions.overCap.title') });
