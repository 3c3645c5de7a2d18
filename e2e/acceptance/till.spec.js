import { expect, expectAccessible, goOffline, test } from '../fixtures.js';
import { expectSynced } from '../pages/home.js';
import { approveWithPin, frontDialog } from '../pages/keypad.js';
import { openPayment, payBy, remaining } from '../pages/payment.js';
import { signIn } from '../pages/signIn.js';
import {
  addItems,
  button,
  cartTotal,
  discountCart,
  openTill,
  receipt,
  skipReceipt,
  tap,
} from '../pages/till.js';

test.beforeEach(async ({ page }) => {
  await signIn(page);
  await openTill(page);
});

test('check 2: 20 in cash and 30 by card pay a cart of 50.00', async ({ page, server }) => {
  await addItems(page, 'CAV-009');
  await expect(cartTotal(page)).toHaveText('€50.00');
  await expectAccessible(page);

  await openPayment(page);
  await payBy(page, 'cash', '20');
  await expect(remaining(page)).toHaveText('€30.00');
  await expectAccessible(page);
  await payBy(page, 'card');
  await expect(await receipt(page)).toContainText('€50.00');

  await skipReceipt(page);
  await expectSynced(page);
  expect(await server.db.selectFrom('ledger').selectAll().execute()).toMatchObject([
    { kind: 'sale', total_minor: 5000 },
  ]);
  expect(await server.db.selectFrom('ledger_tenders').selectAll().orderBy('method').execute()).toMatchObject([
    { method: 'card', amount_minor: 3000 },
    { method: 'cash', amount_minor: 2000 },
  ]);
});

test('check 3: 25% off a cart of 100 is applied only with a manager’s PIN', async ({ page }) => {
  await addItems(page, 'CAV-010');
  await discountCart(page, '25');
  await expect(frontDialog(page)).toContainText('Discount of €25.00');
  await tap(page, 'common.close');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(cartTotal(page)).toHaveText('€100.00');

  await discountCart(page, '25');
  await approveWithPin(page);
  await expect(cartTotal(page)).toHaveText('€75.00');
});

test('check 5: offline, the card option is disabled and says why', async ({ page }) => {
  await addItems(page, 'CAV-009');
  await openPayment(page);
  await expect(await button(page, 'till.tenders.card')).toBeEnabled();

  await goOffline(page);
  await expect(await button(page, 'till.tenders.card')).toBeDisabled();
  await expect(page.getByText('Card payment needs a connection')).toBeVisible();
  await payBy(page, 'cash');
  await expect(await receipt(page)).toBeVisible();
});
