import { setCardMode } from '../server/company/stores/terminals.js';
import { DEMO_PRODUCTS } from '../server/demo/catalog.js';
import { writeStore } from '../server/core/db/writeStore.js';
import { expect, expectAccessible, TABLET, test } from './fixtures.js';
import { closeTill, enterFloat, moveCash, takings } from './pages/cashUp.js';
import { expectSynced, goBack, openModule } from './pages/home.js';
import { enterNumber, frontDialog } from './pages/keypad.js';
import { openPayment, payBy, remaining, tenders } from './pages/payment.js';
import { scan, scanAll } from './pages/reader.js';
import { signIn } from './pages/signIn.js';
import {
  addItems,
  button,
  cartLines,
  cartTotal,
  chooseFromMenu,
  openTill,
  receipt,
  searchField,
  sellForCash,
  tap,
} from './pages/till.js';

test('a page reloaded in the middle of a payment comes back with its tenders', async ({ page }) => {
  await signIn(page);
  await openTill(page);
  await addItems(page, 'CAV-009');
  await openPayment(page);
  await payBy(page, 'card', '0.51');
  await expect(tenders(page)).toContainText('Declined');
  await page.getByRole('button', { name: '2', exact: true }).click();
  // The page times this double tap, so that a busy machine can't stretch it into two separate ones.
  await (
    await button(page, 'till.tenders.cash')
  ).evaluate(async (cash) => {
    cash.click();
    await new Promise((resolve) => setTimeout(resolve, 200));
    cash.click();
  });
  await expect(remaining(page)).toHaveText('€48.00');

  await page.reload();
  await page.getByTestId('open-Till').click();
  await expect(remaining(page)).toHaveText('€48.00');
  await payBy(page, 'voucher', '50');
  await expect(frontDialog(page)).toContainText('€2.00 more than what remains');
  await scan(page, 'GIFT-004512');
  await expect(page.getByRole('textbox', { name: 'Reference' })).toHaveValue('GIFT-004512');
  await tap(page, 'till.voucher.take');
  await tap(page, 'receipts.preview');
  await expect(await receipt(page)).toContainText('GIFT-004512');

  await scan(page, '4006381333931');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(cartTotal(page)).toHaveText('€2.00');
});

test('a long cart scrolls down to its first line, and back to the top at the next scan', async ({ page }) => {
  const products = DEMO_PRODUCTS.filter(({ barcodes, unit }) => barcodes.length > 0 && !unit).slice(0, 41);
  const [first, last] = [products[0], products.pop()];
  await signIn(page);
  await openTill(page);
  await scanAll(
    page,
    products.map(({ barcodes }) => barcodes[0]),
  );
  await expect(cartLines(page).first()).toContainText(products.at(-1).name);

  await cartLines(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(cartLines(page).filter({ hasText: first.name })).toBeInViewport({ timeout: 200 });
  }).toPass();
  await expect(cartLines(page)).toHaveCount(40);

  await scan(page, last.barcodes[0]);
  await expect(cartLines(page).filter({ hasText: last.name })).toBeInViewport();
});

test('on a tablet: search, weigh, remove and undo, park and resume', async ({ page }) => {
  await page.setViewportSize(TABLET);
  await signIn(page);
  await openTill(page);
  await (await searchField(page)).fill('millesime mag');
  await page.getByRole('button', { name: 'Magnum millésimé' }).click();
  await page.getByRole('button', { name: 'Bananes' }).click();
  await enterNumber(page, '0.5');
  await expect(cartTotal(page)).toHaveText('€101.00');
  await expectAccessible(page);

  await tap(page, 'till.removeLine');
  await expect(cartTotal(page)).toHaveText('€100.00');
  await tap(page, 'till.restoreLine');
  await expect(cartLines(page)).toHaveCount(2);

  await chooseFromMenu(page, 'till.parked.park');
  await tap(page, 'till.parked.confirm');
  await expect(cartTotal(page)).toHaveText('€0.00');
  await sellForCash(page, 'MAI-101');
  await tap(page, 'till.parked.button', { count: 1 });
  await frontDialog(page).getByRole('button', { name: 'Magnum' }).click();
  await expect(cartTotal(page)).toHaveText('€101.00');
});

test('a slip from a standalone terminal finishes a sale', async ({ page, server }) => {
  await writeStore(server.services, 'store-1', (write) => setCardMode(write, 'standalone'));
  await signIn(page);
  await openTill(page);
  await addItems(page, 'CAV-009');
  await openPayment(page);
  await payBy(page, 'card');
  await expect(frontDialog(page)).toContainText('Key €50.00 on the card terminal');
  await tap(page, 'till.slip.approved');
  await expect(await receipt(page)).toBeVisible();
});

test('a cash-up from the float to the Z report', async ({ page, server }) => {
  await signIn(page);
  await openModule(page, 'CashUp');
  await enterFloat(page, '100');
  await expect(takings(page)).toHaveText('€0.00');
  await goBack(page);
  await openTill(page);
  await sellForCash(page, 'CAV-009');

  await chooseFromMenu(page, 'cashUp.title');
  await moveCash(page, 'out', '12,50', 'Stamps');
  await expect(takings(page)).toHaveText('€50.00');
  await tap(page, 'cashUp.xReport');
  await expect(frontDialog(page)).toContainText('Cash out€12.50');
  await expect(frontDialog(page)).not.toContainText('Expected cash');
  await tap(page, 'common.close');
  await expectAccessible(page);
  await closeTill(page, '137');
  await expect(frontDialog(page)).toContainText(/Z report 1.*Difference-€0\.50/);

  await tap(page, 'common.close');
  await expectSynced(page);
  expect(await server.db.selectFrom('flags').select('code').execute()).toEqual([{ code: 'cash_difference' }]);
});

test('a sale from the keyboard alone', async ({ page }) => {
  const byHand = { delay: 150 };
  const tabTo = async (control) => {
    await control.waitFor();
    await expect(async () => {
      await page.keyboard.press('Tab');
      await expect(control).toBeFocused({ timeout: 50 });
    }).toPass({ intervals: [0] });
  };
  await page.setViewportSize(TABLET);
  await signIn(page);
  await tabTo(page.getByTestId('open-Till'));
  await page.keyboard.press('Enter');
  await cartTotal(page).waitFor();

  await page.keyboard.type('magnum', byHand);
  await expect(await searchField(page)).toHaveValue('magnum');
  await tabTo(page.getByRole('button', { name: 'Magnum millésimé' }));
  await page.keyboard.press('Enter');
  await expect(cartTotal(page)).toHaveText('€100.00');
  await page.keyboard.type('mai-101', byHand);
  await page.keyboard.press('Enter');
  await expect(cartTotal(page)).toHaveText('€102.00');

  await page.keyboard.press('F2');
  await remaining(page).waitFor();
  await page.keyboard.type('110', byHand);
  await page.keyboard.press('Enter');
  await expect(await receipt(page)).toContainText('Change due€8.00');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(cartTotal(page)).toHaveText('€0.00');
});
