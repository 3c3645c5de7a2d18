import { expect } from '../fixtures.js';
import { chooseCode, openCashiers, stepAside } from '../pages/cashiers.js';
import { giveReason, openHistory, openSale } from '../pages/history.js';
import { approveWithPin, frontDialog, tapKeys } from '../pages/keypad.js';
import { openPayment, payBy, tenders } from '../pages/payment.js';
import { scan } from '../pages/reader.js';
import { signIn } from '../pages/signIn.js';
import {
  addItems,
  button,
  cartTotal,
  chooseFromMenu,
  openTill,
  payExactCash,
  receipt,
  sellForCash,
  skipReceipt,
  tap,
} from '../pages/till.js';
import { wordsOf } from '../pages/words.js';

export const MEAL_VOUCHER = '123456789010085010000007';

const payByReference = async (page, method, amount, look) => {
  await payBy(page, method, amount);
  const name = (await wordsOf(page))(`till.${method}.reference`);
  await page.getByRole('textbox', { name }).fill('0012345');
  await look(method);
  await tap(page, `till.${method}.take`);
};

/** Leaves 19.60 to pay of 63.60: after a meal voucher of 8.50, a cheque of 20, a transfer of 10 and 5.50 in cash. */
export const tenderFourWays = async (page, look) => {
  await addItems(page, 'CAV-009', 'CON-002', 'CON-002', 'CON-002', 'CON-002');
  await openPayment(page);
  await scan(page, MEAL_VOUCHER);
  await expect(tenders(page)).toHaveCount(1);
  await payByReference(page, 'cheque', '20', look);
  await expect(tenders(page)).toHaveCount(2);
  await payByReference(page, 'transfer', '10', look);
  await expect(tenders(page)).toHaveCount(3);
  await payBy(page, 'cash', '5.5');
  await expect(tenders(page)).toHaveCount(4);
  await look('four-tenders');
};

/** Brings back the whole of the latest sale, and goes as far as the till. */
export const startExchange = async (page, look) => {
  await openHistory(page);
  await openSale(page);
  await tap(page, 'history.return.start');
  await tap(page, 'history.return.everything');
  await look('return-or-exchange');
  await tap(page, 'exchange.action');
  await look('exchange-reason');
  await giveReason(page, 'Erreur de bouteille');
  await approveWithPin(page);
  await expect(await button(page, 'exchange.drop.action')).toBeVisible();
};

/** Takes back what is in the cart, up to the store credit's code. */
export const returnWithoutReceipt = async (page, look) => {
  await chooseFromMenu(page, 'history.kinds.looseReturn');
  await look('loose-return');
  await giveReason(page, 'Cadeau');
  await approveWithPin(page);
  await expect(await button(page, 'balances.handOver.done')).toBeVisible();
};

export const paying = async (page, look) => {
  await openTill(page);
  await tenderFourWays(page, look);
  await payBy(page, 'mealVoucher');
  await look('meal-voucher');
  await tap(page, 'till.mealVoucher.take');
  await expect(tenders(page).first()).toContainText('2 ×');
  await payBy(page, 'cash', '20');
  await expect(await receipt(page)).toBeVisible();
  await look('change-due');
  await skipReceipt(page);

  await sellForCash(page, 'CAV-009');
  await startExchange(page, look);
  await addItems(page, 'MAI-101');
  await look('exchange-cart');
  await payExactCash(page);
  await look('exchange-done');
  await skipReceipt(page);

  await addItems(page, 'MAI-101');
  await returnWithoutReceipt(page, look);
};

/** The cashier chooses a code and steps aside for the manager, who ends at the till. */
export const shareTill = async (page, look) => {
  await openCashiers(page);
  await chooseCode(page, '2580', look);
  await stepAside(page);
  await expect(page.getByRole('button', { name: 'Caisse', exact: true })).toBeVisible();
  await look('sign-in-by-code');
  await signIn(page, 'manager');
  await openTill(page);
};

export const cashiers = async (page, look) => {
  await openTill(page);
  await shareTill(page, look);
  await look('shared-till');
  await tap(page, 'cashiers.change');
  await look('cashiers');
  await frontDialog(page).getByRole('button', { name: 'Caisse', exact: true }).click();
  await tapKeys(page, '0001');
  await expect(frontDialog(page).getByRole('alert')).toBeVisible();
  await look('cashier-code');
  await tapKeys(page, '2580');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(cartTotal(page)).toBeVisible();
};
