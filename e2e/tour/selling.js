import { expect } from '@playwright/test';
import { saveProducts } from '../../server/company/products/products.js';
import { writeStore } from '../../server/core/db/writeStore.js';
import { goOffline, goOnline } from '../fixtures.js';
import { enterFloat } from '../pages/cashUp.js';
import { choose, giveReason, historyEntries, openHistory, openSale, returnTotal } from '../pages/history.js';
import { expectSynced, goBack, openModule, syncBadge } from '../pages/home.js';
import { approveWithPin, enterNumber, frontDialog, tapKeys } from '../pages/keypad.js';
import { openPayment, payBy, tenders } from '../pages/payment.js';
import { scan, scanAll } from '../pages/reader.js';
import { refundRow } from '../pages/refunds.js';
import {
  addItems,
  button,
  cartLines,
  chooseFromMenu,
  discountCart,
  openTill,
  payExactCash,
  receipt,
  searchField,
  sellForCash,
  skipReceipt,
  tap,
} from '../pages/till.js';

const BASKET = ['BOU-001', 'FRA-002', 'FRA-005', 'FRA-009', 'EPI-021', 'CAV-004'];
const UNKNOWN_CODE = '9529999999993';
const COMTE_LABEL = '0212345007457';
const PEN = '4006381333931';
const EXPIRED_SPREAD = '(01)03017620422003(17)200131';

const close = (page) => tap(page, 'common.close');

export const till = async (page, look) => {
  await look('home');
  await openTill(page);
  await look('till-empty');
  await tap(page, 'till.useCamera');
  await frontDialog(page).waitFor();
  await look('no-camera');
  await close(page);
  await (await searchField(page)).fill('beurre');
  await page.getByRole('button', { name: 'Beurre demi-sel' }).waitFor();
  await look('till-search');
  await scan(page, UNKNOWN_CODE);
  await frontDialog(page).waitFor();
  await look('unknown-code');
  await close(page);
  await (await searchField(page)).fill('PRI-001');
  await (await searchField(page)).press('Enter');
  await frontDialog(page).waitFor();
  await look('weight');
  await enterNumber(page, '845');
  await (await button(page, 'till.figureCheck.keep')).waitFor();
  await look('figure-check');
  await tap(page, 'till.figureCheck.correct');
  for (let digits = 3; digits > 0; digits -= 1) await tap(page, 'common.erase');
  await enterNumber(page, '0.845');
  await expect(cartLines(page)).toHaveCount(1);
  await addItems(page, COMTE_LABEL, ...BASKET);
  await (await searchField(page)).blur();
  await look('till');

  await openPayment(page);
  await look('payment-empty');
  await payBy(page, 'voucher', '5');
  await scan(page, 'GIFT-004512');
  await look('voucher');
  await tap(page, 'till.voucher.take');
  await expect(tenders(page)).toHaveCount(1);
  await tapKeys(page, '50');
  await look('payment');
  await payBy(page, 'cash');
  await expect(await receipt(page)).toBeVisible();
  await look('receipt');
  await tap(page, 'receipts.email.action');
  await look('email');
  await close(page);
  await skipReceipt(page);
};

export const cart = async (page, look) => {
  await openTill(page);
  await goOffline(page);
  await addItems(page, 'MAI-014', 'MAI-013', 'EPI-005');
  await tap(page, 'till.removeLine');
  await expect(cartLines(page)).toHaveCount(2);
  await look('line-removed');
  await tap(page, 'till.restoreLine');
  await expect(cartLines(page)).toHaveCount(3);
  await tap(page, 'till.lineDiscount');
  await look('discount');
  await enterNumber(page, '10');
  await discountCart(page, '30');
  await look('approval');
  await approveWithPin(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await look('till-discounted');
  await openPayment(page);
  await look('payment-offline');
  await close(page);
  await tap(page, 'till.menu');
  await look('cart-menu');
  await tap(page, 'till.parked.park');
  await look('park');
  await tap(page, 'till.parked.confirm');
  await expect(cartLines(page)).toHaveCount(0);
  await sellForCash(page, 'MAI-101');
  await chooseFromMenu(page, 'till.parked.title');
  await look('parked');
  await close(page);
  await syncBadge(page).click();
  await look('sync-offline');
};

export const oddScans = async (page, look, server) => {
  const twin = { id: 'twin', sku: 'TWIN', name: 'Stylo vert', barcodes: [PEN], price: '9.00', taxRate: '20' };
  await writeStore(server.services, 'store-1', (write) => saveProducts(write, [{ ...twin, active: true }]));
  await openTill(page);
  await (await searchField(page)).fill(twin.sku);
  await page.getByRole('button', { name: twin.name }).waitFor();
  await scan(page, PEN);
  await frontDialog(page).waitFor();
  await look('shared-barcode');
  await frontDialog(page).getByRole('button', { name: twin.name }).click();
  await expect(cartLines(page)).toHaveCount(1);

  await scanAll(page, [UNKNOWN_CODE, EXPIRED_SPREAD]);
  await (await button(page, 'till.expired.sell')).waitFor();
  const [toast, title] = await Promise.all(
    ['alert', 'heading'].map((role) => frontDialog(page).getByRole(role).boundingBox()),
  );
  expect(toast.y + toast.height).toBeLessThanOrEqual(title.y);
  await look('past-its-date');
};

export const cashUp = async (page, look) => {
  await openModule(page, 'CashUp');
  await look('cash-up-empty');
  await enterFloat(page, '150');
  await openTill(page);
  await sellForCash(page, 'CAV-009', 'BOU-001');
  await chooseFromMenu(page, 'cashUp.title');
  await tap(page, 'cashUp.moves.out');
  await tap(page, 'common.save');
  await look('cash-move');
  await close(page);
  await look('cash-up');
  await tap(page, 'cashUp.close');
  await enterNumber(page, '200');
  await look('close-till');
  await tap(page, 'cashUp.confirmClose');
  await frontDialog(page)
    .getByText(/ Z |^Z /)
    .first()
    .waitFor();
  await look('z-report');
};

export const history = async (page, look) => {
  await openHistory(page);
  await look('history-empty');
  await openTill(page);
  await addItems(page, ...BASKET.slice(1, 5));
  await payExactCash(page);
  await skipReceipt(page);
  await addItems(page, 'CAV-005');
  await openPayment(page);
  await payBy(page, 'card');
  await skipReceipt(page);
  await expectSynced(page);
  await openHistory(page);
  await expect(historyEntries(page)).toHaveCount(2);
  await look('history');
  await tap(page, 'history.filters');
  await look('history-filters');
  await close(page);
  await tap(page, 'history.export.title');
  await look('history-export');
  await close(page);

  await openSale(page, 'Beurre');
  await look('sale');
  await tap(page, 'invoices.kinds.invoice');
  await tap(page, 'invoices.issue');
  await look('invoice');
  await close(page);
  await tap(page, 'history.return.start');
  await returnTotal(page).waitFor();
  await tap(page, 'history.return.everything');
  await look('return');

  await openHistory(page);
  await goOffline(page);
  await choose(page, 'history.periods.range');
  await look('history-offline');
  await openSale(page, 'Champagne');
  await tap(page, 'history.cancellation.start');
  await look('cancel');
  await giveReason(page, 'Erreur de caisse');
  await look('cancel-approval');
  await approveWithPin(page);
  await skipReceipt(page);
  await expect(await button(page, 'history.cancellation.start')).toHaveCount(0);
  await look('sale-cancelled');

  await goOnline(page);
  await openModule(page, 'Refunds');
  const request = await refundRow(page, 'open');
  await request.waitFor();
  await look('refunds');
  await request.click();
  await look('refund');
  await tap(page, 'refunds.settle.open');
  await look('refund-settle');
  await close(page);
  await close(page);
  await goBack(page);
  await look('home-manager');
};
