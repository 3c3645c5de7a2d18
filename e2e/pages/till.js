import { expect } from '@playwright/test';
import { openModule } from './home.js';
import { enterNumber, frontDialog } from './keypad.js';
import { wordsOf } from './words.js';

/** The button in front that a locale key names. */
export const button = async (page, key, values) =>
  page.getByRole('button', { name: (await wordsOf(page))(key, values), exact: true }).last();

export const tap = async (page, key, values) => (await button(page, key, values)).click();

export const cartLines = (page) => page.getByTestId('cart-line');
export const cartTotal = (page) => page.getByTestId('cart-total');

export const openTill = async (page) => {
  await openModule(page, 'Till');
  await expect(cartTotal(page)).toBeVisible();
};

export const searchField = async (page) =>
  page.getByRole('textbox', { name: (await wordsOf(page))('scan.field') });

/** Types each barcode or SKU by hand. None of them may be free of charge or sold by weight. */
export const addItems = async (page, ...codes) => {
  // A dialog that has yet to close would keep the focus, and take the keys.
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const field = await searchField(page);
  for (const code of codes) {
    const before = await cartTotal(page).textContent();
    await field.fill(code);
    await field.press('Enter');
    await expect(cartTotal(page)).not.toHaveText(before);
  }
};

export const discountCart = async (page, value, kind = 'percent') => {
  const t = await wordsOf(page);
  await tap(page, 'till.cartDiscount');
  await page.getByRole('radio', { name: t(`till.discount.kinds.${kind}`) }).click();
  await enterNumber(page, value);
};

export const chooseFromMenu = async (page, key) => {
  const t = await wordsOf(page);
  await tap(page, 'till.menu');
  await frontDialog(page)
    .getByRole('button', { name: t(key) })
    .click();
};

export const receipt = async (page) =>
  page.getByRole('dialog', { name: (await wordsOf(page))('receipts.title'), exact: true });

/** Leaves the receipt open. With large text, the way there is through the payment sheet. */
export const payExactCash = async (page) => {
  const isShort = await (await button(page, 'till.exactCash')).isVisible();
  for (const key of isShort ? ['till.exactCash'] : ['till.pay', 'till.tenders.cash']) await tap(page, key);
  await expect(await receipt(page)).toBeVisible();
};

export const skipReceipt = async (page) => {
  await tap(page, 'receipts.none');
  await expect(page.getByRole('dialog')).toHaveCount(0);
};

/** A whole cash sale from the open till, back to an empty cart. */
export const sellForCash = async (page, ...codes) => {
  await addItems(page, ...codes);
  await payExactCash(page);
  await skipReceipt(page);
};
