import { DEMO_PRODUCTS } from '../server/demo/catalog.js';
import { expect, TABLET, test } from './fixtures.js';
import { scanAll } from './pages/reader.js';
import { signIn } from './pages/signIn.js';
import { button, cartLines, openTill, tap } from './pages/till.js';

const products = DEMO_PRODUCTS.filter(
  ({ sku, barcodes }) => sku.startsWith('EPI') && barcodes.length > 0,
).slice(0, 14);

for (const [device, viewport] of [
  ['phone', { width: 360, height: 640 }],
  ['tablet', TABLET],
]) {
  test(`on a ${device}, the quantity bar is off while its line is out of view`, async ({ page }) => {
    await page.setViewportSize(viewport);
    await signIn(page);
    await openTill(page);
    await scanAll(
      page,
      products.map(({ barcodes }) => barcodes[0]),
    );
    const [oldest, newest] = [products[0], products.at(-1)].map(({ name }) =>
      cartLines(page).filter({ hasText: name }),
    );
    const working = page.getByRole('toolbar').getByRole('button', { disabled: false });
    await expect(newest).toBeInViewport();
    await expect(working).toHaveCount(5);

    await newest.hover();
    await expect(async () => {
      await page.mouse.wheel(0, 1000);
      await expect(oldest).toBeInViewport({ timeout: 200 });
    }).toPass();
    await expect(working).toHaveCount(0);

    await oldest.click();
    await tap(page, 'till.more');
    await expect(oldest).toContainText('2 ×');

    // A removal goes back to the top, and its undo marks a line at the far end.
    await tap(page, 'till.removeLine');
    await expect(newest).toBeInViewport();
    await expect(await button(page, 'till.more')).toBeEnabled();
    await tap(page, 'till.restoreLine');
    await expect(working).toHaveCount(0);
  });
}
