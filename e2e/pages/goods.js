import { SPECIAL_GOODS } from '../../server/demo/specialGoods.js';
import { enterNumber, frontDialog } from './keypad.js';
import { chooseFromMenu, tap } from './till.js';

export const BEER_CASE = SPECIAL_GOODS[0].packs[0].barcode;

const chooseRow = (page, name) => frontDialog(page).getByRole('button', { name }).click();

/** On a phone, with the item pane open. */
export const tapItem = async (page, category, name) => {
  await page.getByRole('tab', { name: category }).click();
  await page.getByRole('group', { name: category }).getByRole('button', { name }).click();
};

/** From "Item not found". `rate` is as the screen spells it. */
export const sellAnyway = async (page, price, rate) => {
  await tap(page, 'goods.unknown.sell');
  await enterNumber(page, price);
  await chooseRow(page, rate);
};

export const takeEmpties = async (page, deposit, count) => {
  await chooseFromMenu(page, 'goods.empties.title');
  await chooseRow(page, deposit);
  await enterNumber(page, count);
};
