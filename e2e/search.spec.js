import { expect, expectAccessible, test } from './fixtures.js';
import { frontDialog } from './pages/keypad.js';
import { scan } from './pages/reader.js';
import { signIn } from './pages/signIn.js';
import { cartLines, cartTotal, openTill, searchField } from './pages/till.js';

const PEN = '4006381333931';
const LOOSE_APPLES = '2100001000004';

const results = (page) => page.getByTestId('search-results').getByRole('button');

test.beforeEach(async ({ page }) => {
  await signIn(page, 'cashier');
  await openTill(page);
});

test('Enter keeps the results of a text with digits, and never adds a near match', async ({ page }) => {
  const field = await searchField(page);
  for (const text of ['T55', '400', '40063813', '333931', 'surligneru']) {
    await field.fill(text);
    await field.press('Enter');
    await expect(field).toHaveValue(text);
    await expect(results(page).first()).toBeVisible();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  await expect(results(page).first()).toContainText('Near match');
  await expectAccessible(page);
  await expect(cartTotal(page)).toHaveText('€0.00');
  await results(page).first().click();
  await expect(cartLines(page)).toHaveCount(1);

  await field.fill('99999');
  await field.press('Enter');
  await expect(frontDialog(page)).toContainText('Item not found');
});

test('a scan made while a weight is asked for is shown as not taken', async ({ page }) => {
  await scan(page, LOOSE_APPLES);
  await expect(frontDialog(page)).toContainText('Weight');
  await scan(page, PEN);
  await expect(page.getByText('Scan not taken. Finish this step, then scan again.').last()).toBeVisible();
  await expect(cartLines(page)).toHaveCount(0);
});
