import { saveProducts } from '../server/company/products/products.js';
import { writeStore } from '../server/core/db/writeStore.js';
import { expect, expectAccessible, test } from './fixtures.js';
import { approveWithPin, frontDialog } from './pages/keypad.js';
import { scan, scanAll, scanThenPress } from './pages/reader.js';
import { openReaderTest, testedTexts } from './pages/scanning.js';
import { signIn } from './pages/signIn.js';
import { button, cartLines, cartTotal, openTill, receipt, searchField, tap } from './pages/till.js';

// At 2.00 and 3.50.
const PEN = '4006381333931';
const SPREAD = '3017620422003';
const BY_HAND = { delay: 120 };

test('a reader fills the cart with no tap first, whatever its suffix, pace or layout', async ({ page }) => {
  await signIn(page, 'cashier');
  await openTill(page);
  await scanAll(page, Array(25).fill([PEN, SPREAD]).flat());
  await expect(cartTotal(page)).toHaveText('€137.50');

  const pay = await button(page, 'till.pay');
  await pay.focus();
  await scan(page, PEN, { suffix: ['Enter', 'Enter'] });
  await scan(page, PEN, { suffix: ['Tab'] });
  await scan(page, `'àà-"_&"""ç"&`);
  await scan(page, PEN, { suffix: [] });
  await expect(cartTotal(page)).toHaveText('€145.50');
  await expect(pay).toBeFocused();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const field = await searchField(page);
  await field.pressSequentially('café m', BY_HAND);
  await expect(field).toHaveValue('café m');
  await scan(page, '400638133931');
  await expect(frontDialog(page)).toContainText('Barcode misread');
  await expect(page.locator('input')).toHaveValue('café m');
  await page.keyboard.press('Escape');
  await field.focus();
  // A first letter is shown before it is known to be a reader's, and then taken back.
  await scan(page, 'UNKNOWN-1');
  await expect(frontDialog(page)).toContainText('UNKNOWN-1');
  await expect(page.locator('input')).toHaveValue('café m');

  await scanAll(page, ['14006381333938', '2100001027506', '0212345012666']);
  await expect(cartTotal(page)).toHaveText('€184.76');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a tap straight after scans waits for them, and is dropped when one asks a question', async ({
  page,
}) => {
  await signIn(page, 'cashier');
  await openTill(page);
  await scan(page, PEN);
  await expect(cartTotal(page)).toHaveText('€2.00');
  const exactCash = await button(page, 'till.exactCash');

  await scanThenPress(exactCash, [PEN, '9529999999993']);
  await expect(frontDialog(page)).toContainText('9529999999993');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(cartTotal(page)).toHaveText('€4.00');

  await scanThenPress(exactCash, [SPREAD, SPREAD]);
  await expect(await receipt(page)).toContainText('€11.00');
});

test('a scan never lands in an amount or a PIN, where a person can still type', async ({ page }) => {
  await signIn(page, 'cashier');
  await openTill(page);
  await scan(page, PEN);
  await expect(cartLines(page)).toHaveCount(1);
  await (await button(page, 'till.cartDiscount')).focus();
  await page.keyboard.press('Enter');
  await frontDialog(page).waitFor();
  await scan(page, SPREAD);
  await page.keyboard.type('50', BY_HAND);
  await page.keyboard.press('Enter');

  await page.getByRole('dialog', { name: 'Manager approval' }).waitFor();
  await scan(page, '246810');
  await scan(page, SPREAD);
  await approveWithPin(page);
  await expect(cartTotal(page)).toHaveText('€1.00');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await scan(page, PEN);
  await expect(cartTotal(page)).not.toHaveText('€1.00');
});

test('an unknown code offers search, and a shared one asks which item', async ({ page, server }) => {
  const twin = {
    id: 'twin',
    sku: 'TWIN',
    name: 'Stylo vert',
    barcodes: [PEN],
    price: '9.00',
    taxRate: '20',
    active: true,
  };
  await writeStore(server.services, 'store-1', (write) => saveProducts(write, [twin]));
  await signIn(page, 'cashier');
  await openTill(page);
  await scan(page, '0000');
  await expect(frontDialog(page)).toContainText('Item not found');
  await expectAccessible(page);
  await tap(page, 'scan.searchByName');
  await expect(await searchField(page)).toBeFocused();

  await scan(page, PEN);
  await frontDialog(page).getByRole('button', { name: twin.name }).click();
  await expect(cartTotal(page)).toHaveText('€9.00');
  await scan(page, SPREAD);
  await expect(cartTotal(page)).toHaveText('€12.50');
});

test('the reader test shows the raw characters, with caps lock undone, and their meaning', async ({
  page,
}) => {
  await signIn(page, 'cashier');
  await openReaderTest(page);
  await page.getByText('Nothing yet').waitFor();
  // The browser's own keyboard has no caps lock to press.
  await page.evaluate((code) => {
    const press = (key, more) =>
      document.body.dispatchEvent(
        new KeyboardEvent('keydown', { key, modifierCapsLock: true, bubbles: true, ...more }),
      );
    [...`010${code}10`].forEach((key) => press(key));
    press('a', { shiftKey: true });
    press('B');
    press(']', { ctrlKey: true, code: 'BracketRight' });
    [...'17271231', 'Enter'].forEach((key) => press(key));
  }, PEN);
  await expect(testedTexts(page)).toHaveText([`010${PEN}10Ab<GS>17271231`]);
  await expect(page.getByRole('listitem')).toContainText(/Item found.*LotAb.*Use by31.*2027/);
  await expectAccessible(page);
});
