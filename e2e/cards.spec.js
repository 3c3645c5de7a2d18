import { linkTestTerminal } from '../testing/cardShop.js';
import { expect, goOffline, goOnline, test } from './fixtures.js';
import { giveReason, openHistory, openSale, takings } from './pages/history.js';
import { goBack } from './pages/home.js';
import { approveWithPin, frontDialog } from './pages/keypad.js';
import { openPayment, payBy } from './pages/payment.js';
import { refundRow, settleRefund } from './pages/refunds.js';
import { signIn } from './pages/signIn.js';
import { addItems, openTill, receipt, sellForCash, skipReceipt, tap } from './pages/till.js';

const withTerminal = test.extend({
  terminal: async ({ server }, use) => {
    let close;
    const terminal = await linkTestTerminal({ after: (hook) => (close = hook) }, server);
    terminal.behaviour = 'stall';
    await use(terminal);
    await close();
  },
});

const startCard = async (page, terminal) => {
  await signIn(page);
  await openTill(page);
  await addItems(page, 'CAV-009');
  await openPayment(page);
  await payBy(page, 'card');
  await terminal.asked();
};

withTerminal(
  'a card that is approved while the sheet is closed is booked at once',
  async ({ page, terminal }) => {
    await startCard(page, terminal);
    await tap(page, 'common.close');
    await terminal.answer('approve');
    await expect(await receipt(page)).toBeVisible();
  },
);

withTerminal(
  'a cart waits in sight for its terminal while the queue is served',
  async ({ page, terminal }) => {
    await startCard(page, terminal);
    await tap(page, 'cards.setAside.action');
    await expect(page.getByText('its card payment of €50.00 is unsettled')).toBeVisible();
    await sellForCash(page, 'MAI-101');
    await terminal.answer('approve');
    await expect(page.getByText('its card paid €50.00')).toBeVisible();
    await tap(page, 'cards.setAside.resume');
    await expect(await receipt(page)).toBeVisible();
    await skipReceipt(page);
    await expect(page.getByText('Cart set aside')).toHaveCount(0);
  },
);

withTerminal('an approval that follows a slip of "not paid" pays the cart', async ({ page, terminal }) => {
  await startCard(page, terminal);
  await goOffline(page);
  await tap(page, 'cards.slip.open');
  await tap(page, 'cards.slip.declined');
  await approveWithPin(page);
  await expect(page.getByText('shows that it was not paid')).toBeVisible();
  await terminal.answer('approve');
  await goOnline(page);
  await expect(await receipt(page)).toBeVisible();
  expect(terminal.requests).toHaveLength(1);
});

test('the till asks before it takes a voucher that has paid before', async ({ page }) => {
  const offerVoucher = async () => {
    await addItems(page, 'CAV-009');
    await openPayment(page);
    await payBy(page, 'voucher');
    await frontDialog(page).getByRole('textbox', { name: 'Reference' }).fill('GIFT-001');
    await tap(page, 'till.voucher.take');
  };
  await signIn(page);
  await openTill(page);
  await offerVoucher();
  await skipReceipt(page);
  await offerVoucher();
  await expect(frontDialog(page)).toContainText('GIFT-001 paid sale');
  await tap(page, 'vouchers.spent.take');
  await expect(await receipt(page)).toBeVisible();
});

test('a card refund that is waived is never shown as given back', async ({ page }) => {
  await signIn(page);
  await openTill(page);
  await addItems(page, 'CAV-009');
  await openPayment(page);
  await payBy(page, 'card');
  await skipReceipt(page);
  await openHistory(page);
  await openSale(page);
  await tap(page, 'history.cancellation.start');
  await giveReason(page, 'Mistake');
  await approveWithPin(page);
  await skipReceipt(page);
  await expect(page.getByText('Not given back yet: Card €50.00')).toBeVisible();

  await (await refundRow(page, 'open')).click();
  await settleRefund(page, 'waived', 'Exchanged');
  await expect(frontDialog(page)).toContainText('No refund is to be made');
  await tap(page, 'common.close');
  await expect(page.getByText('Card takings corrected')).toBeVisible();
  await expect(page.getByText(/given back/i)).toHaveCount(0);
  await goBack(page);
  await expect(takings(page)).toContainText('Card€50.00');
});
