import { expect, test } from './fixtures.js';
import { signIn } from './pages/signIn.js';
import { cartLines } from './pages/till.js';
import { cart, till } from './tour/selling.js';

const KEYS = /^[10]$/;
const WHOLE = { ratio: 0.99 };

test.use({ language: 'fr' });

for (const walk of [till, cart]) {
  test(`${walk.name}: at 200% text, a small phone shows three lines and whole keypads`, async ({
    page,
    context,
  }) => {
    test.slow();
    const browser = await context.newCDPSession(page);
    await browser.send('Page.enable');
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await signIn(page, 'cashier');
    await expect(page.locator('html')).toHaveCSS('font-size', '32px');

    await walk(page, async (name) => {
      if (name === 'till') await expect(cartLines(page).nth(2)).toBeInViewport(WHOLE);
      for (const key of await page.getByRole('button', { name: KEYS }).all()) {
        await expect(key, name).toBeInViewport(WHOLE);
      }
    });
  });
}
