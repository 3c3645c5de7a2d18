import { receiptCode, withCheckDigit } from '../rules/index.js';
import { saveProducts } from '../server/company/products/products.js';
import { saveStore } from '../server/company/stores/stores.js';
import { writeStore } from '../server/core/db/writeStore.js';
import { expect, expectAccessible, test } from './fixtures.js';
import { closeTill, enterFloat, moveCash, takings } from './pages/cashUp.js';
import { returnTotal } from './pages/history.js';
import { expectSynced, goBack, openModule } from './pages/home.js';
import { enterNumber, frontDialog } from './pages/keypad.js';
import { openPayment, payBy, tenders } from './pages/payment.js';
import { scan } from './pages/reader.js';
import { signIn } from './pages/signIn.js';
import {
  addItems,
  button,
  cartLines,
  cartTotal,
  openTill,
  payExactCash,
  receipt,
  skipReceipt,
  tap,
} from './pages/till.js';

const GIFT = { id: 'gift', sku: 'GIFT', barcodes: ['9529999999993'], name: 'Panier garni', taxRate: '20' };

const saveGift = (server, changes) =>
  writeStore(server.services, 'store-1', (write) => saveProducts(write, [{ ...GIFT, ...changes }]));

const startSelling = async (page) => {
  await signIn(page);
  await openTill(page);
};

test('the second half of a double tap presses nothing in the dialog behind', async ({ page }) => {
  await startSelling(page);
  await addItems(page, 'CAV-009');
  await openPayment(page);
  await payBy(page, 'cash', '10');
  await tenders(page).getByRole('button').click();

  const confirm = await button(page, 'common.confirm');
  await confirm.click({ trial: true });
  // Clicks whatever lies under the thumb as soon as the button has gone, however busy the machine is.
  await confirm.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const watcher = new MutationObserver(() => {
      if (element.isConnected) return;
      watcher.disconnect();
      const point = [x + width / 2, y + height / 2];
      window.under = document.elementsFromPoint(...point).map((each) => each.ariaLabel);
      document.elementFromPoint(...point).click();
    });
    watcher.observe(document.body, { childList: true, subtree: true });
  });
  await confirm.click();
  await expect(tenders(page)).toHaveCount(0);
  expect(await page.evaluate(() => window.under.join(' '))).toMatch(/\d/);
  await expect(frontDialog(page)).toContainText('All that remains');
});

test('an item with no price asks for one, and 0 gives it away', async ({ page, server }) => {
  await saveGift(server, { price: '0' });
  await startSelling(page);
  await scan(page, GIFT.barcodes[0]);
  await expect(frontDialog(page)).toContainText('The catalog has no price');
  await expectAccessible(page);
  await enterNumber(page, '12.5');
  await expect(cartTotal(page)).toHaveText('€12.50');

  await scan(page, GIFT.barcodes[0]);
  await enterNumber(page, '0');
  await expect(cartLines(page)).toHaveCount(2);
  await expect(cartTotal(page)).toHaveText('€12.50');
});

test('the cart names what the catalog changed, and shows its total before tax', async ({ page, server }) => {
  await saveGift(server, { price: '7.50' });
  await writeStore(server.services, 'store-1', (write) => saveStore(write, { taxMode: 'exclusive' }));
  await startSelling(page);
  await addItems(page, 'GIFT');
  await saveGift(server, { price: '5.00', active: false });
  await expect(page.getByRole('alert')).toContainText(
    /No longer sold: Panier garni.\s+Price changed: Panier garni/,
  );
  await expect(cartLines(page)).toContainText('Was €7.50');
  await expect(page.getByText('Total before tax').locator('..')).toContainText('€5.00');
  await expect(cartTotal(page)).toHaveText('€6.00');

  await expect(page.getByRole('toolbar')).toBeVisible();
  await tap(page, 'till.quickKeys');
  await expect(page.getByRole('toolbar')).toHaveCount(0);
});

test('the change is still shown after a restart, until the receipt is closed', async ({ page }) => {
  await startSelling(page);
  await addItems(page, 'MAI-101');
  await openPayment(page);
  await payBy(page, 'cash', '20');
  await expect(await receipt(page)).toContainText('€18.00');
  await page.reload();
  await openTill(page);
  await expect(await receipt(page)).toContainText('€18.00');

  await skipReceipt(page);
  await goBack(page);
  await openTill(page);
  await addItems(page, 'MAI-101');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a return takes the cheese whose label is scanned, and asks when a barcode could be either', async ({
  page,
  server,
}) => {
  await startSelling(page);
  await addItems(page, '0212345023921', '0212345005989');
  await payExactCash(page);
  await skipReceipt(page);
  await expectSynced(page);
  const { id } = await server.db.selectFrom('ledger').select('id').executeTakeFirst();
  await scan(page, receiptCode(id));
  await tap(page, 'history.return.start');
  await expect(page.getByText('€5.98 paid for 0.2')).toBeVisible();

  await scan(page, '0212345000007');
  await expect(frontDialog(page)).toContainText(/Which one came back.*€23\.92.*€5\.98/);
  await expectAccessible(page);
  await tap(page, 'common.close');
  await scan(page, '0212345005989');
  await expect(returnTotal(page)).toContainText('€5.98');
  await scan(page, withCheckDigit('021234500700'));
  await expect(page.getByRole('alert')).toContainText('No item with this label');
  await expect(returnTotal(page)).toContainText('€5.98');
});

test('the cash-up questions a slip of the finger, counts blind, and its flag opens the Z report', async ({
  page,
}) => {
  await signIn(page, 'manager');
  await openModule(page, 'CashUp');
  await enterFloat(page, '9999999999');
  await expect(frontDialog(page)).toContainText('Is that right?');
  await expectAccessible(page);
  await tap(page, 'till.figureCheck.correct');
  await tap(page, 'common.close');
  await enterFloat(page, '100');
  await moveCash(page, 'out', '150', 'Safe');
  await expect(frontDialog(page)).toContainText('more than the drawer should hold');
  await tap(page, 'till.figureCheck.correct');
  await tap(page, 'common.close');
  await expect(takings(page)).toHaveText('€0.00');
  await expect(page.getByText('Expected cash')).toHaveCount(0);

  await tap(page, 'cashUp.close');
  await enterNumber(page, '80');
  await tap(page, 'cashUp.recount');
  await page.getByTestId('number-entry').waitFor();
  await tap(page, 'common.close');
  await closeTill(page, '91.1');
  await expect(frontDialog(page)).toContainText('Z report 1');
  await tap(page, 'common.close');
  await expectSynced(page);
  await goBack(page);
  await openModule(page, 'ActivityLog');
  await expect(page.getByText('Cash counted again')).toBeVisible();
  await page.getByRole('radio', { name: /Flag/ }).click();
  await page.getByRole('button', { name: /Till \w+ · Z report 1.*€8\.90 short/ }).click();
  await expect(frontDialog(page)).toContainText(/Z report 1.*Difference-€8\.90/);
});
