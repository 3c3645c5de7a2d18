import { linkTerminal } from '../server/company/stores/terminals.js';
import { writeStore } from '../server/core/db/writeStore.js';
import { startMailServer } from '../testing/mailServer.js';
import { startTerminal } from '../testing/terminal.js';
import { expect, expectAccessible, goOffline, goOnline, test as base } from './fixtures.js';
import { giveReason, openHistory, openSale } from './pages/history.js';
import { expectSynced, openModule } from './pages/home.js';
import { approveWithPin, frontDialog } from './pages/keypad.js';
import { openPayment, payBy, remaining } from './pages/payment.js';
import { scan } from './pages/reader.js';
import { addressField, emailReceiptTo, printedPage } from './pages/receipt.js';
import { refundRow, settleRefund } from './pages/refunds.js';
import { signIn } from './pages/signIn.js';
import {
  addItems,
  cartLines,
  chooseFromMenu,
  openTill,
  payExactCash,
  receipt,
  skipReceipt,
  tap,
} from './pages/till.js';

const PEN = '4006381333931';
const WINE = 'CAV-009';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  mail: async ({}, use) => {
    const mail = await startMailServer();
    await use(mail);
    await mail.close();
  },
  serverOptions: ({ mail }, use) => use({ config: mail.config }),
  terminal: async ({ server }, use) => {
    const terminal = await startTerminal();
    await writeStore(server.services, 'store-1', (write) => linkTerminal(write, { ...terminal, id: 'T1' }));
    await use(terminal);
    await terminal.close();
  },
});

test('a receipt is printed, skipped by the next scan, or emailed once the network is back', async ({
  page,
  mail,
}) => {
  await signIn(page, 'cashier');
  await openTill(page);
  await addItems(page, PEN);
  await payExactCash(page);
  await expectAccessible(page);
  await tap(page, 'receipts.print');
  await expect(printedPage(page)).toContainText(/TOTAL\s*€2\.00/);
  await expect(printedPage(page).locator('svg')).toHaveCount(1);
  await expect(printedPage(page).locator('td').last()).toHaveCSS('text-align', 'center');

  await addItems(page, PEN);
  await payExactCash(page);
  await scan(page, PEN);
  await expect(await receipt(page)).toBeHidden();
  await expect(cartLines(page)).toHaveCount(1);

  await goOffline(page);
  await payExactCash(page);
  await emailReceiptTo(page, 'client@example');
  await expect(page.getByText('Enter an address such as')).toBeVisible();
  await (await addressField(page)).fill('client@example.com');
  await tap(page, 'receipts.email.send');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await goOnline(page);
  await expectSynced(page);
  await expect
    .poll(() => mail.messages.map(({ recipients }) => recipients))
    .toEqual([['client@example.com']]);
});

test('a manager reads the slip of a payment, the cart is given up, and the card is refunded', async ({
  terminal,
  page,
}) => {
  terminal.behaviour = 'hangUp';
  await signIn(page, 'cashier');
  await openTill(page);
  await addItems(page, WINE);
  await openPayment(page);
  await payBy(page, 'card', '30');
  await tap(page, 'cards.slip.open');
  await tap(page, 'cards.slip.approved');
  await approveWithPin(page);
  await expect(remaining(page)).toContainText('20.00');
  await tap(page, 'common.close');
  await chooseFromMenu(page, 'till.abandon.title');
  await tap(page, 'till.abandon.confirm');

  await openModule(page, 'Refunds');
  await (await refundRow(page, 'open')).click();
  await expectAccessible(page);
  expect(terminal.requests).toHaveLength(1);
  await tap(page, 'refunds.refund');
  await expect(frontDialog(page)).toContainText('Outcome unknown');

  terminal.behaviour = 'approve';
  await settleRefund(page, 'open', 'The terminal shows no refund');
  await tap(page, 'refunds.refund');
  await expect(frontDialog(page)).toContainText('The customer has been refunded.');
  await tap(page, 'common.close');
  await expect(page.getByText('Nothing yet')).toBeVisible();
});

test('a card sale cancelled offline shows its refund as queued, and is refunded from its detail', async ({
  page,
}) => {
  await signIn(page, 'cashier');
  await openTill(page);
  await addItems(page, WINE);
  await openPayment(page);
  await payBy(page, 'card');
  await skipReceipt(page);
  await openHistory(page);
  await openSale(page);

  await goOffline(page);
  await tap(page, 'history.cancellation.start');
  await giveReason(page, 'Wrong item');
  await approveWithPin(page);
  await expect(await receipt(page)).toContainText('Card (refund requested)');
  await skipReceipt(page);
  await expect(await refundRow(page, 'queued')).toBeVisible();

  await goOnline(page);
  await (await refundRow(page, 'open')).click();
  await tap(page, 'refunds.refund');
  await expect(frontDialog(page)).toContainText('The customer has been refunded.');
});
