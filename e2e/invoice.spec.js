import { readFileSync } from 'node:fs';
import { noteRestore } from '../server/core/feed/restores.js';
import { startDevice } from '../testing/device.js';
import { BUYER } from '../testing/invoices.js';
import { sellForCash } from '../testing/shop.js';
import { expect, expectAccessible, goOffline, goOnline, test } from './fixtures.js';
import { giveReason, openHistory, openSale } from './pages/history.js';
import { buyerField, fillBuyer, issuedDocuments, savePdf } from './pages/invoice.js';
import { approveWithPin, frontDialog } from './pages/keypad.js';
import { signIn } from './pages/signIn.js';
import { skipReceipt, tap } from './pages/till.js';

test.use({ language: 'fr' });

const openNewSale = async (page, server, username) => {
  const other = await startDevice({ server });
  await sellForCash(other.data);
  await other.data.sync.once();
  await other.stop();
  await signIn(page, username);
  await openHistory(page);
  await openSale(page);
};

test('a cashier invoices a sale and saves the PDF, and its cancellation becomes a credit note', async ({
  page,
  server,
}) => {
  await openNewSale(page, server, 'cashier');
  await goOffline(page);
  await tap(page, 'invoices.kinds.invoice');
  await expect(frontDialog(page)).toContainText('une fois en ligne');
  await goOnline(page);

  await fillBuyer(page, { ...BUYER, siren: '123 456 783' });
  await tap(page, 'invoices.issue');
  await expect(frontDialog(page).getByRole('alert')).toHaveText(/Vérifiez les 9 chiffres/);
  await expectAccessible(page);
  await tap(page, 'common.close');
  await tap(page, 'invoices.kinds.invoice');
  await expect(await buyerField(page, 'name')).toHaveValue(BUYER.name);
  await fillBuyer(page, { siren: '123 456 782' });
  await tap(page, 'invoices.issue');

  await expect(issuedDocuments(page)).toHaveText([/Facture F-\w{5}-00001.*Restaurant Exemple/]);
  const download = await savePdf(page, issuedDocuments(page));
  expect(download.suggestedFilename()).toMatch(/^F-\w{5}-00001\.pdf$/);
  const { base64 } = await server.db.selectFrom('invoice_files').select('base64').executeTakeFirst();
  expect(readFileSync(await download.path(), 'base64')).toBe(base64);

  await tap(page, 'common.close');
  await tap(page, 'history.cancellation.start');
  await giveReason(page, 'Erreur de caisse');
  await approveWithPin(page);
  await skipReceipt(page);
  await tap(page, 'invoices.kinds.invoice');
  await expect(issuedDocuments(page)).toHaveText([/Facture F-/, /Avoir A-\w{5}-00001/]);
  await expectAccessible(page);
});

test('after a restore, a manager vouches that an earlier sale had no invoice', async ({ page, server }) => {
  await openNewSale(page, server, 'manager');
  await noteRestore(server.services);
  await tap(page, 'invoices.kinds.invoice');
  await fillBuyer(page, { ...BUYER, vatNumber: '' });
  await tap(page, 'invoices.issue');
  await expect(frontDialog(page).getByRole('alert')).toContainText('a pu perdre sa facture');
  await tap(page, 'invoices.issueAnyway');
  await expect(issuedDocuments(page)).toHaveCount(1);
});
