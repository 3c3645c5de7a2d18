import { expect, goOffline, goOnline, test, waitUntilCached } from './fixtures.js';
import {
  addGiftCard,
  cartCustomer,
  chooseCustomer,
  presentCard,
  shownCode,
  takeCard,
} from './pages/balances.js';
import { choose, giveReason, handBack, historyEntries, openHistory, openSale } from './pages/history.js';
import { expectSynced } from './pages/home.js';
import { approveWithPin, enterNumber, frontDialog } from './pages/keypad.js';
import { field, fillForm, openManage, pressSave, recordRow, saveForm } from './pages/manage.js';
import { openPayment, payBy, remaining } from './pages/payment.js';
import { scan } from './pages/reader.js';
import { signIn } from './pages/signIn.js';
import {
  addItems,
  cartTotal,
  openTill,
  payExactCash,
  receipt,
  sellForCash,
  skipReceipt,
  tap,
} from './pages/till.js';

test.use({ language: 'fr' });

const PEN = '4006381333931';

const balancesOn = async (server) => {
  const rows = await server.db.selectFrom('balances').select(['kind', 'amount_minor']).execute();
  return rows.map(({ kind, amount_minor: minor }) => [kind, minor]);
};

const openOfflineTill = async (page) => {
  await signIn(page);
  await expectSynced(page);
  await waitUntilCached(page);
  await openTill(page);
  await goOffline(page);
};

const reconnect = async (page) => {
  await goOnline(page);
  await expectSynced(page);
};

test('offline, a trade customer buys at their price on account, and pays part of it', async ({
  page,
  server,
}) => {
  await openOfflineTill(page);
  await scan(page, 'CLIENT001');
  await expect(cartCustomer(page)).toContainText('Bistrot de la Démo');
  await addItems(page, PEN, PEN);
  await expect(cartTotal(page)).toHaveText(/3,40/);
  await openPayment(page);
  await payBy(page, 'account');
  await expect(frontDialog(page)).toContainText(/Disponible\s:\s500,00/);
  await tap(page, 'balances.pay.take');
  await tap(page, 'receipts.preview');
  await expect(await receipt(page)).toContainText(/Bistrot de la Démo.*En compte.*Échéance/);
  await skipReceipt(page);
  await expect(cartCustomer(page)).toHaveCount(0);

  await chooseCustomer(page, 'demo bist');
  await expect(cartCustomer(page)).toContainText(/Doit 3,40/);
  await cartCustomer(page).click();
  await tap(page, 'balances.customer.settle');
  await enterNumber(page, '2');
  await expect(remaining(page)).toHaveText(/2,00/);
  await payBy(page, 'cash', '5');
  await expect(await receipt(page)).toContainText(/3,00.*Règlement client/);
  await skipReceipt(page);

  await reconnect(page);
  expect(await balancesOn(server)).toEqual([['account', -140]]);
  await openHistory(page);
  await expect(historyEntries(page).first()).toContainText(/Bistrot de la Démo.*2,00.*Règlement client/);
  await openSale(page, 'Surligneur');
  await tap(page, 'invoices.kinds.invoice');
  await expect(frontDialog(page).getByRole('listitem')).toContainText('Bistrot de la Démo');
});

test('offline, a gift card is sold, handed over after a restart, and spent', async ({ page, server }) => {
  await openOfflineTill(page);
  await addGiftCard(page, '5');
  await tap(page, 'till.exactCash');
  await expect(shownCode(page)).toBeVisible();
  await page.reload();
  await page.getByTestId('open-Till').click();
  const code = await takeCard(page);

  await addItems(page, PEN);
  await scan(page, code);
  await tap(page, 'balances.pay.take');
  await skipReceipt(page);

  await addItems(page, PEN, PEN);
  await openPayment(page);
  await presentCard(page, 'giftCard', code);
  await expect(page.getByTestId('number-entry')).toHaveText('3,00');
  await tap(page, 'balances.pay.take');
  await expect(remaining(page)).toHaveText(/1,00/);
  await payBy(page, 'cash');
  await skipReceipt(page);
  await reconnect(page);
  expect(await balancesOn(server)).toEqual([['giftCard', 0]]);
});

test('offline, a return becomes store credit, and taking more than it holds needs a manager', async ({
  page,
  server,
}) => {
  await openOfflineTill(page);
  await sellForCash(page, PEN);
  await openHistory(page);
  await openSale(page);
  await tap(page, 'history.return.start');
  await tap(page, 'history.return.everything');
  await tap(page, 'history.return.continue');
  await choose(page, 'balances.toStoreCredit');
  await expect(handBack(page)).toContainText(/Avoir.*2,00/);
  await giveReason(page, 'Ne convient pas');
  await approveWithPin(page);
  const code = await takeCard(page);
  await skipReceipt(page);

  await openTill(page);
  await addItems(page, PEN, PEN);
  await openPayment(page);
  await presentCard(page, 'storeCredit', code);
  await enterNumber(page, '4');
  await approveWithPin(page);
  await skipReceipt(page);
  await reconnect(page);
  expect(await balancesOn(server)).toEqual([['storeCredit', -200]]);
});

test('a manager makes a price list and a customer, who then buys at that price', async ({ page }) => {
  await signIn(page, 'manager');
  await openManage(page, 'PriceLists');
  await tap(page, 'priceLists.add');
  await fillForm(page, 'priceLists', { name: 'Écoles' });
  await (await field(page, 'priceLists.search')).fill('surligneur');
  await page.getByRole('button', { name: /Surligneur jaune/ }).click();
  await enterNumber(page, '1.25');
  await tap(page, 'common.confirm');
  await expect(page.getByTestId('list-price')).toContainText('1,25');
  await saveForm(page);

  await openManage(page, 'Customers');
  await tap(page, 'customers.add');
  await fillForm(page, 'customers', { name: 'École Exemple', siren: '123456783' });
  await page.getByRole('radio', { name: 'Écoles' }).click();
  await pressSave(page);
  await expect(page.getByText(/Un SIREN a 9 chiffres/)).toBeVisible();
  await fillForm(page, 'customers', { siren: '' });
  await saveForm(page);
  await expect(recordRow(page, 'École Exemple')).toBeVisible();

  await openTill(page);
  await chooseCustomer(page, 'ecole');
  await addItems(page, PEN);
  await expect(cartTotal(page)).toHaveText(/1,25/);
  await payExactCash(page);
});

test('a manager adjusts a gift card and blocks it', async ({ page }) => {
  await signIn(page, 'manager');
  await openTill(page);
  await addGiftCard(page, '30');
  await tap(page, 'till.exactCash');
  const code = await takeCard(page);
  await skipReceipt(page);
  await expectSynced(page);

  await openManage(page, 'GiftCards');
  await (await field(page, 'giftCards.search')).fill(code.slice(-4));
  await recordRow(page, '30,00').click();
  await tap(page, 'adjustment.title');
  await (await field(page, 'till.payment.amount')).fill('5,5');
  await (await field(page, 'history.reason')).fill('Remboursée deux fois');
  await tap(page, 'common.confirm');
  await expect(page.getByText(/Ajustement/)).toBeVisible();
  await (await field(page, 'giftCards.fields.blocked')).click();
  await saveForm(page);
  await openTill(page);
  await scan(page, code);
  await expect(frontDialog(page)).toContainText(/24,50.*bloquée/);
});
