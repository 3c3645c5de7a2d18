import { frontDialog } from './keypad.js';
import { wordsOf } from './words.js';

export const issuedDocuments = (page) => frontDialog(page).getByRole('listitem');

export const buyerField = async (page, name) =>
  page.getByRole('textbox', { name: (await wordsOf(page))(`invoices.buyer.${name}`), exact: true });

export const fillBuyer = async (page, buyer) => {
  for (const [name, value] of Object.entries(buyer)) await (await buyerField(page, name)).fill(value);
};

/** Resolves with the download. */
export const savePdf = async (page, row) =>
  (await Promise.all([page.waitForEvent('download'), row.getByRole('button').click()]))[0];
