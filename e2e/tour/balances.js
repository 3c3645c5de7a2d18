import { expect } from '../fixtures.js';
import { cartCustomer, presentCard, shownCode, takeCard } from '../pages/balances.js';
import { expectSynced } from '../pages/home.js';
import { enterNumber } from '../pages/keypad.js';
import { openManage, recordRow } from '../pages/manage.js';
import { openPayment, payBy } from '../pages/payment.js';
import { addItems, chooseFromMenu, openTill, skipReceipt, tap } from '../pages/till.js';

export const balances = async (page, look) => {
  await openTill(page);
  await chooseFromMenu(page, 'balances.sell.title');
  await look('gift-card-sale');
  await enterNumber(page, '30');
  await tap(page, 'till.exactCash');
  await expect(shownCode(page)).toBeVisible();
  await look('gift-card-code');
  const code = await takeCard(page);
  await skipReceipt(page);

  await chooseFromMenu(page, 'balances.customer.title');
  await expect(page.getByTestId('customer').first()).toBeVisible();
  await look('customer-search');
  await page.getByTestId('customer').first().click();
  await addItems(page, 'CAV-009');
  await look('customer-cart');
  await cartCustomer(page).click();
  await look('customer-account');
  await tap(page, 'common.close');
  await openPayment(page);
  await presentCard(page, 'giftCard', code);
  await look('gift-card-amount');
  await enterNumber(page, '1');
  await expect(page.getByTestId('tender')).toHaveCount(1);
  await payBy(page, 'account');
  await look('on-account');
  await tap(page, 'balances.pay.take');
  await skipReceipt(page);
  await expectSynced(page);

  for (const [route, row] of Object.entries({ Customers: 'Bistrot', PriceLists: 'Tarif', GiftCards: '*' })) {
    await openManage(page, route);
    await expect(recordRow(page, row)).toBeVisible();
    await look(`manage-${route}`);
    await recordRow(page, row).click();
    await page.getByRole('heading', { level: 2 }).filter({ visible: true }).first().waitFor();
    await look(`manage-${route}-form`);
  }
  await tap(page, 'adjustment.title');
  await look('balance-adjustment');
};
