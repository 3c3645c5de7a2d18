import { expect, expectAccessible, test } from '../fixtures.js';
import { openCamera } from '../pages/scanning.js';
import { signIn } from '../pages/signIn.js';
import { scan } from '../pages/reader.js';
import { addItems, cartLines, openTill, tap } from '../pages/till.js';

// The browser has a camera, and says no when the page asks for it.
test.use({
  launchOptions: ({ launchOptions }, use) =>
    use({
      ...launchOptions,
      args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream=deny'],
    }),
});

test('check 12: with the camera denied, manual entry works and nothing crashes', async ({ page }) => {
  await signIn(page, 'cashier');
  await openTill(page);
  await openCamera(page);
  await expect(page.getByRole('dialog', { name: 'Camera access denied' })).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'scan.camera.goOnWithout');

  await addItems(page, '4006381333931');
  await scan(page, '3017620422003');
  await expect(cartLines(page)).toHaveCount(2);
});
