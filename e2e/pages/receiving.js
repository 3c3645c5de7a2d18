import { expect } from '@playwright/test';
import { openModule } from './home.js';
import { frontDialog } from './keypad.js';
import { tap } from './till.js';
import { wordsOf } from './words.js';

export const deliveryLines = (page) => page.getByTestId('delivery-line');

export const deliveryRow = (page, noteRef) => page.getByRole('button', { name: noteRef });

export const openDelivery = async (page, noteRef) => {
  await openModule(page, 'ReceivingList');
  await deliveryRow(page, noteRef).click();
  await expect(deliveryLines(page).first()).toBeVisible();
};

/** Opens a line and fills in any of `delivered`, `accepted`, `rejected` and `reason`, without saving. */
export const editLine = async (page, name, { reason, ...quantities }) => {
  const t = await wordsOf(page);
  await deliveryLines(page).filter({ hasText: name }).click();
  for (const [field, qty] of Object.entries(quantities)) {
    await frontDialog(page)
      .getByLabel(t(`warehouse.receiving.${field}`), { exact: true })
      .fill(qty);
  }
  if (reason) await page.getByRole('radio', { name: t(`warehouse.receiving.reasons.${reason}`) }).click();
};

/** Gives the open line a picture of 1600 by 400 pixels. */
export const takePhoto = async (page) => {
  const picture = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1600, height: 400 });
    canvas.getContext('2d').fillRect(0, 0, 800, 400);
    return canvas.toDataURL().split(',')[1];
  });
  const choosing = page.waitForEvent('filechooser');
  await tap(page, 'warehouse.receiving.takePhoto');
  await (
    await choosing
  ).setFiles({ name: 'carton.png', mimeType: 'image/png', buffer: Buffer.from(picture, 'base64') });
};

export const saveLine = async (page) => {
  await tap(page, 'common.save');
  await expect(page.getByRole('dialog')).toHaveCount(0);
};

/** `unchecked` answers the question about lines that nobody checked: 'acceptUnchecked' or 'missUnchecked'. */
export const validateDelivery = async (page, unchecked) => {
  const t = await wordsOf(page);
  await tap(page, 'warehouse.receiving.validate');
  if (unchecked) await tap(page, `warehouse.receiving.${unchecked}`);
  await expect(page.getByText(t('warehouse.receiving.validated'))).toBeVisible();
};
