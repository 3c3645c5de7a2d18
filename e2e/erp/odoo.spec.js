import { businessDay } from '../../rules/index.js';
import { BARCODES, PASSWORD } from '../../testing/erp/company.js';
import { startWithOdoo } from '../../testing/erp/odoo.js';
import { serverView } from '../../testing/erp/shop.js';
import { test as base, expect } from '../fixtures.js';
import { closeTill } from '../pages/cashUp.js';
import { startCount, typeCount } from '../pages/counting.js';
import { giveReason, openHistory, openSale, saleHeading } from '../pages/history.js';
import { expectSynced, openModule } from '../pages/home.js';
import { approveWithPin, frontDialog } from '../pages/keypad.js';
import { openOrder, pickStatus, pickStep } from '../pages/picking.js';
import { scanAll } from '../pages/reader.js';
import { editLine, openDelivery, saveLine, validateDelivery } from '../pages/receiving.js';
import { setPin } from '../pages/settings.js';
import { enterCredentials } from '../pages/signIn.js';
import { chooseFromMenu, openTill, sellForCash, skipReceipt, tap } from '../pages/till.js';

const PIN = '135790';
const WHILE_POSTING = { timeout: 120_000 };

const test = base.extend({
  erp: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const erp = await startWithOdoo({ listen: true, jobs: true });
      await use(erp);
      await erp.stop();
    },
    { timeout: 240_000 },
  ],
  server: ({ erp }, use) => use(erp.server),
});

test("a day's work and its closing reach Odoo's books, though it is stopped for part of it", async ({
  page,
  erp,
}) => {
  test.setTimeout(300_000);
  await page.goto('/');
  await enterCredentials(page, 'manager', PASSWORD);
  await page.getByTestId('store').filter({ hasText: 'Shop' }).click();
  await setPin(page, PASSWORD, PIN);

  await openTill(page);
  await sellForCash(page, BARCODES.coffee, BARCODES.soap);
  await openDelivery(page, 'BL-1001');
  await editLine(page, 'Coffee', { accepted: '6', rejected: '4', reason: 'damaged' });
  await saveLine(page);
  await validateDelivery(page);
  await expectSynced(page);
  await expect.poll(async () => (await erp.books.stock())['COFFEE at FLOOR'], WHILE_POSTING).toBe('17');

  await erp.stopErp();
  await openTill(page);
  await sellForCash(page, BARCODES.coffee);
  await openHistory(page);
  await openSale(page, '€4.20');
  await tap(page, 'history.cancellation.start');
  await giveReason(page, 'Changed their mind');
  await approveWithPin(page, PIN);
  await skipReceipt(page);
  await expect(saleHeading(page)).toContainText('Cancelled');

  await openOrder(page, '/INT/');
  await scanAll(page, ['A-01', BARCODES.soap, BARCODES.soap]);
  await expect(pickStep(page)).toContainText('Still to pick: 4');
  await tap(page, 'warehouse.picking.confirm');
  await tap(page, 'warehouse.picking.confirmPartial');
  await expect(pickStatus(page)).toContainText('Partial');

  await startCount(page, { locations: ['A-01'], mode: 'manual' });
  await typeCount(page, 'Soap', '35');
  await tap(page, 'warehouse.counting.submit');
  await expect(page.getByTestId('count-discrepancy')).toContainText('Expected 38 · Counted 35');

  await openTill(page);
  await chooseFromMenu(page, 'cashUp.title');
  await closeTill(page, '6.69');
  await expect(frontDialog(page)).toContainText('Z report 1');
  await tap(page, 'common.close');
  await expectSynced(page);
  await openModule(page, 'SyncCenter');
  await expect(page.getByRole('alert')).toContainText('The link to Odoo is interrupted');

  await erp.startErp();
  const figure = (label) => page.getByText(label, { exact: true }).locator('..');
  await expect(figure('Waiting for Odoo')).toHaveText(/Odoo0$/, WHILE_POSTING);
  await expect(figure('Refused by Odoo')).toHaveText(/Odoo0$/);

  const storeId = `warehouse-${await erp.one('stock.warehouse', 'code', 'SHOP')}`;
  for (const side of [erp.books, serverView(erp.server, storeId)]) {
    expect(await side.stock()).toEqual({
      'COFFEE at FLOOR': '17',
      'SOAP at FLOOR': '21',
      'APPLES at FLOOR': '8.5',
      'SOAP at A-01': '35',
    });
  }
  expect(await erp.books.totals(businessDay({ timeZone: 'Europe/Paris' }, new Date().toISOString()))).toEqual(
    {
      taxes: [
        { rate: '5.5', net: '3.98', tax: '0.22' },
        { rate: '20', net: '2.07', tax: '0.42' },
      ],
      tenders: { cash: '6.69', card: '0.00', voucher: '0.00' },
    },
  );
});
