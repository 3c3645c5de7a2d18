import { tap } from './till.js';
import { wordsOf } from './words.js';

export const addressField = async (page) =>
  page.getByRole('textbox', { name: (await wordsOf(page))('receipts.email.address') });

/** From the open receipt. */
export const emailReceiptTo = async (page, address) => {
  await tap(page, 'receipts.email.action');
  await (await addressField(page)).fill(address);
  await tap(page, 'receipts.email.send');
};

/** The page that the browser's print dialog was last given. */
export const printedPage = (page) => page.frameLocator('iframe').locator('body');
