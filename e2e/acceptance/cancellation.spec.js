import { expect, expectAccessible, test } from '../fixtures.js';
import { logEntries } from '../pages/activityLog.js';
import {
  giveReason,
  handBack,
  historyEntries,
  openHistory,
  openSale,
  saleHeading,
  takings,
} from '../pages/history.js';
import { expectSynced, goBack, openModule, signOut } from '../pages/home.js';
import { approveWithPin } from '../pages/keypad.js';
import { signIn } from '../pages/signIn.js';
import { openTill, sellForCash, skipReceipt, tap } from '../pages/till.js';

test('check 11: a sale of today is cancelled with a reason and a PIN, and the log says who, when and what', async ({
  page,
}) => {
  await signIn(page, 'cashier');
  await openTill(page);
  await sellForCash(page, '4006381333931', '3017620422003');
  await openHistory(page);
  await openSale(page, '€5.50');

  await tap(page, 'history.cancellation.start');
  await expect(handBack(page)).toContainText('Cash€5.50');
  await giveReason(page, '');
  await expect(page.getByText('Give a reason.')).toBeVisible();
  await giveReason(page, 'Left without paying');
  await approveWithPin(page);
  await skipReceipt(page);
  await expect(saleHeading(page)).toContainText('Cancelled');
  await expectAccessible(page);

  await goBack(page);
  await expect(historyEntries(page).filter({ hasText: 'Cancelled' })).toHaveCount(1);
  await expect(takings(page)).toContainText('1 sale · 1 refund€0.00');
  await expectSynced(page);

  await signOut(page);
  await signIn(page, 'manager');
  await openModule(page, 'ActivityLog');
  const entry = logEntries(page, 'Sale cancelled');
  for (const text of ['Caisse', /\d\d:\d\d/, '€5.50', 'Left without paying', 'Responsable'])
    await expect(entry).toContainText(text);
});
