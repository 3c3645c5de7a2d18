import { saveStore } from '../server/company/stores/stores.js';
import { writeStore } from '../server/core/db/writeStore.js';
import { expect, goOffline, goOnline, test, waitUntilCached } from './fixtures.js';
import { expectSynced } from './pages/home.js';
import { frontDialog, tapKeys } from './pages/keypad.js';
import { openPayment, payBy, remaining, tenders } from './pages/payment.js';
import { scan } from './pages/reader.js';
import { signIn } from './pages/signIn.js';
import {
  addItems,
  button,
  cartTotal,
  chooseFromMenu,
  openTill,
  payExactCash,
  receipt,
  sellForCash,
  skipReceipt,
  tap,
} from './pages/till.js';
import {
  MEAL_VOUCHER,
  returnWithoutReceipt,
  shareTill,
  startExchange,
  tenderFourWays,
} from './tour/paying.js';

test.use({ language: 'fr' });

const unseen = () => {};

const openOffline = async (page) => {
  await signIn(page);
  await waitUntilCached(page);
  await openTill(page);
  await goOffline(page);
};

/** The server's ledger once the till has synced, none of it flagged. */
const syncedLedger = async (page, { db }) => {
  await goOnline(page);
  await expectSynced(page);
  expect(await db.selectFrom('flags').select('code').execute()).toEqual([]);
  return db.selectFrom('ledger').select(['kind', 'total_minor', 'cashier_id']).orderBy('seq').execute();
};

test('a meal voucher, a cheque, a transfer and cash stay in view, and reach the cash-up', async ({
  page,
  server,
}) => {
  await openOffline(page);
  await tenderFourWays(page, unseen);
  for (const tender of await tenders(page).all()) await expect(tender).toBeInViewport({ ratio: 1 });
  await scan(page, MEAL_VOUCHER);
  await expect(frontDialog(page)).toContainText('déjà dans cette vente');
  await expect(remaining(page)).toHaveText(/^19,60/);

  await payBy(page, 'cash', '20');
  await expect(await receipt(page)).toContainText(/0,40/);
  await expect(await receipt(page)).not.toContainText('TOTAL TTC');
  await tap(page, 'receipts.preview');
  await expect(await receipt(page)).toContainText(/Titre-restaurant.*8,50.*Chèque 0012345.*Virement/);
  await skipReceipt(page);
  await chooseFromMenu(page, 'cashUp.title');
  await expect(page.getByText('Titres-restaurant, valeur faciale (1)')).toBeVisible();
  expect(await syncedLedger(page, server)).toMatchObject([{ total_minor: 6360 }]);
});

test('a store that switched nothing on sees three tenders, its cash ceiling, and no word of mail', async ({
  page,
  server,
}) => {
  const settings = { tenders: null, cashCeiling: '40', mail: false };
  await writeStore(server.services, 'store-1', (write) => saveStore(write, settings));
  await openOffline(page);
  await addItems(page, 'CAV-009');
  await openPayment(page);
  await expect(await button(page, 'tenders.others')).toHaveCount(0);
  await payBy(page, 'cash');
  await expect(frontDialog(page)).toContainText('au plus 40 EUR en espèces');
  await payBy(page, 'voucher', '10');
  await scan(page, 'BON-0001');
  await tap(page, 'till.voucher.take');
  await expect(tenders(page)).toHaveCount(1);
  await payBy(page, 'cash');
  await expect(await receipt(page)).not.toContainText('messagerie');
  await tap(page, 'receipts.email.action');
  await expect(await receipt(page)).toContainText('aucun serveur de messagerie');
});

test('an exchange ends on the difference to hand back', async ({ page, server }) => {
  await openOffline(page);
  await sellForCash(page, 'CAV-009');
  await startExchange(page, unseen);
  await addItems(page, 'MAI-101');
  await payExactCash(page);
  await expect(await receipt(page)).toContainText(/48,00/);
  await skipReceipt(page);
  const totals = (await syncedLedger(page, server)).map((row) => row.total_minor);
  expect(totals.sort((a, b) => a - b)).toEqual([-5000, 200, 5000]);
});

test('goods without a receipt give a store credit', async ({ page, server }) => {
  await openOffline(page);
  await addItems(page, 'CAV-009');
  await returnWithoutReceipt(page, unseen);
  await expect(frontDialog(page)).toContainText(/50,00/);
  await tap(page, 'balances.handOver.done');
  await skipReceipt(page);
  await expect(cartTotal(page)).toHaveText(/^0,00/);
  expect(await syncedLedger(page, server)).toMatchObject([{ kind: 'looseReturn', total_minor: -5000 }]);
});

test('a name and a code hand over the till with its cart', async ({ page, server }) => {
  await signIn(page);
  await waitUntilCached(page);
  await openTill(page);
  await shareTill(page, unseen);
  await goOffline(page);
  await addItems(page, 'MAI-101');
  await tap(page, 'cashiers.change');
  await frontDialog(page).getByRole('button', { name: 'Caisse', exact: true }).click();
  await tapKeys(page, '2580');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(cartTotal(page)).toHaveText(/^2,00/);
  await payExactCash(page);
  await skipReceipt(page);
  expect(await syncedLedger(page, server)).toMatchObject([{ cashier_id: 'cashier' }]);
});
