import { expect } from '../fixtures.js';
import { BEER_CASE, tapItem } from '../pages/goods.js';
import { enterNumber, frontDialog } from '../pages/keypad.js';
import { scan } from '../pages/reader.js';
import { button, cartLines, chooseFromMenu, openTill, payExactCash, tap } from '../pages/till.js';

export const specialGoods = async (page, look) => {
  await openTill(page);
  const toggle = await button(page, 'till.quickKeys');
  if (await toggle.isVisible()) await toggle.click();
  await tapItem(page, 'Vrac', 'Lessive');
  await enterNumber(page, '2.5');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await look('category');

  await scan(page, '9529999999993');
  await tap(page, 'goods.unknown.sell');
  await look('unknown-price');
  await enterNumber(page, '3.20');
  await frontDialog(page).getByRole('button', { name: /^20/ }).waitFor();
  await look('unknown-rate');
  await frontDialog(page).getByRole('button', { name: /^20/ }).click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
  await scan(page, BEER_CASE);
  await (await button(page, 'goods.age.confirm')).waitFor();
  await look('age-check');
  await tap(page, 'goods.age.confirm');

  await chooseFromMenu(page, 'goods.empties.title');
  await frontDialog(page).getByRole('button', { name: /Bière/ }).waitFor();
  await look('empties');
  await frontDialog(page).getByRole('button', { name: /Bière/ }).click();
  await enterNumber(page, '6');
  await expect(cartLines(page)).toHaveCount(4);
  await look('till-deposits');
  await payExactCash(page);
};
