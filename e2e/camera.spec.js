import { rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { barcodePicture, fakeCameraArgs, writeVideo } from './fakeCamera.js';
import { expect, expectAccessible, goOffline, test, waitUntilCached } from './fixtures.js';
import { closeCamera, openCamera } from './pages/scanning.js';
import { signIn } from './pages/signIn.js';
import { cartLines, cartTotal, openTill } from './pages/till.js';

const VIDEO = join(tmpdir(), `camera-${process.pid}.y4m`);

test.use({
  launchOptions: ({ launchOptions }, use) => use({ ...launchOptions, args: fakeCameraArgs(VIDEO) }),
});
test.afterAll(() => rmSync(VIDEO, { force: true }));

test('offline, a barcode held before the camera makes one cart line', async ({ page }) => {
  writeVideo(VIDEO, [await barcodePicture('4006381333931', 'EAN13')]);
  await signIn(page, 'cashier');
  await waitUntilCached(page);
  await goOffline(page);
  await openTill(page);
  await openCamera(page);
  await expect(cartLines(page)).toHaveCount(1);
  // Long enough for a label that stays in view to be counted again, if it were going to be.
  await page.waitForTimeout(2500);
  await expect(cartTotal(page)).toHaveText('€2.00');
  await expectAccessible(page);

  await test.step('GS1 fields keep their separators, in DataMatrix and in DataBar', async () => {
    const labels = [
      ['(02)14006381333938(10)A1(37)2', 'DataMatrix', '€42.00'],
      ['(01)02100001000004(3103)002500', 'DataBarExp', '€48.00'],
    ];
    for (const [text, format, total] of labels) {
      await closeCamera(page);
      writeVideo(VIDEO, [await barcodePicture(text, format, 'gs1')]);
      await openCamera(page);
      await expect(cartTotal(page)).toHaveText(total);
    }
  });
});
