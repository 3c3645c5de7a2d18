import { changeProducts, listProducts } from '../server/company/products/products.js';
import { writeStore } from '../server/core/db/writeStore.js';
import { salesOnServer } from '../testing/shop.js';
import { expect, goOffline, goOnline, TABLET, test } from './fixtures.js';
import { BEER_CASE, sellAnyway, takeEmpties, tapItem } from './pages/goods.js';
import { historyEntries, openHistory, openSale, returnTotal } from './pages/history.js';
import { expectSynced, goBack } from './pages/home.js';
import { enterNumber, frontDialog } from './pages/keypad.js';
import { scan } from './pages/reader.js';
import { signIn } from './pages/signIn.js';
import { cartLines, cartTotal, openTill, payExactCash, receipt, skipReceipt, tap } from './pages/till.js';

const UNKNOWN = '9529999999993';

test.use({ language: 'fr' });

const openTillOffline = async (page) => {
  await signIn(page);
  await openTill(page);
  await goOffline(page);
};

const payAndSync = async (page) => {
  await payExactCash(page);
  await skipReceipt(page);
  await goOnline(page);
  await expectSynced(page);
};

test('an unknown item is sold at a typed price and rate, and waits for a manager', async ({
  page,
  server,
}) => {
  await openTillOffline(page);
  await scan(page, UNKNOWN);
  await sellAnyway(page, '3.20', '5,5');
  await expect(cartTotal(page)).toHaveText('3,20 €');
  await scan(page, UNKNOWN);
  await expect(cartLines(page)).toContainText('2 × 3,20 €');
  await payAndSync(page);

  const { data } = await (await server.signIn('manager')).get('/stores/store-1/unknown-items');
  expect(data.items).toMatchObject([{ barcode: UNKNOWN, price: '3.20', taxRate: '5.5', sales: 1 }]);
});

test('the tabs sell litres, metres, a service, a bag and an open price', async ({ page, server }) => {
  await openTillOffline(page);
  await tap(page, 'till.quickKeys');
  await tapItem(page, 'Vrac', 'Lessive');
  await enterNumber(page, '2.5');
  await tapItem(page, 'Vrac', 'Toile');
  await enterNumber(page, '1.4');
  await tapItem(page, 'Comptoir', 'Livraison');
  await tapItem(page, 'Comptoir', 'Sac');
  await tapItem(page, 'Comptoir', 'Divers');
  await enterNumber(page, '4.2');
  await tap(page, 'till.backToCart');
  await expect(cartLines(page).last()).toContainText('2,50 L × 3,459 €/L');
  await expect(cartLines(page).nth(3)).toContainText('1,40 m × 7,90 €/m');
  await payAndSync(page);
  expect((await salesOnServer(server)).map(({ total }) => total)).toEqual(['29.06']);
});

test('two cases of beer ask the age once, and their deposit comes back with a bottle', async ({ page }) => {
  await openTillOffline(page);
  await scan(page, BEER_CASE);
  await tap(page, 'goods.age.refuse');
  await expect(cartLines(page)).toHaveCount(0);
  await scan(page, BEER_CASE);
  await expect(frontDialog(page)).toContainText(/Né\(e\) le \d\d\/\d\d\/\d{4} ou avant/);
  await tap(page, 'goods.age.confirm');
  await expect(cartLines(page)).toHaveCount(1);
  await scan(page, BEER_CASE);
  await expect(cartLines(page)).toContainText('2 × 12 × 2,50 €');
  await expect(cartTotal(page)).toHaveText('64,80 €');
  await payExactCash(page);
  await skipReceipt(page);

  await goBack(page);
  await openHistory(page);
  await openSale(page);
  await tap(page, 'history.return.start');
  await tap(page, 'history.return.more', { name: 'Bière blonde consignée 33 cl' });
  await expect(returnTotal(page)).toContainText('2,70 €');
});

test('empties are paid back, against a sale or alone', async ({ page, server }) => {
  await openTillOffline(page);
  await scan(page, 'CON-001');
  await tap(page, 'goods.age.confirm');
  await takeEmpties(page, '0,20', '8');
  await expect(cartTotal(page)).toHaveText('1,10 €');
  await takeEmpties(page, '1,50', '1');
  await tap(page, 'till.pay');
  await expect((await receipt(page)).getByRole('status')).toContainText('0,40 €');
  await skipReceipt(page);

  await takeEmpties(page, '0,50', '3');
  await tap(page, 'till.pay');
  await expect((await receipt(page)).getByRole('status')).toContainText('1,50 €');
  await skipReceipt(page);
  await goOnline(page);
  await expectSynced(page);
  const rows = await server.db.selectFrom('ledger').selectAll().orderBy('seq').execute();
  expect(rows.map((row) => [row.kind, row.total_minor])).toEqual([
    ['sale', 270],
    ['payout', -310],
    ['payout', -150],
  ]);

  await goBack(page);
  await openHistory(page);
  await historyEntries(page).first().click();
  await expect(page.getByText('3 x Consigne')).toBeVisible();
});

test('a tablet with no quick keys is filled with best sellers', async ({ page, server }) => {
  await writeStore(server.services, 'store-1', async (write) => {
    const products = await listProducts(write.trx, 'store-1');
    await changeProducts(
      write,
      products.map(({ id }) => ({ id, quickKey: false })),
    );
  });
  await page.setViewportSize(TABLET);
  await openTillOffline(page);
  await expect(page.getByRole('group', { name: 'Meilleures ventes' }).getByRole('button')).toHaveCount(24);
});
