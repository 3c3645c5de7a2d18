import { decimal } from '../../server/erp/connectors/tryton/rpc.js';
import { startWithTryton } from '../../testing/erp/tryton.js';
import { serverView } from '../../testing/erp/shop.js';
import { BARCODES, PASSWORD } from '../../testing/tryton/company.js';
import { test as base, expect, expectAccessible } from '../fixtures.js';
import { startCount, typeCount } from '../pages/counting.js';
import { giveReason, openHistory, openSale, saleHeading } from '../pages/history.js';
import { expectSynced, goHome, openModule } from '../pages/home.js';
import { approveWithPin } from '../pages/keypad.js';
import { openOrder, pickStatus, pickStep } from '../pages/picking.js';
import { scanAll } from '../pages/reader.js';
import { editLine, openDelivery, saveLine, validateDelivery } from '../pages/receiving.js';
import { setPin } from '../pages/settings.js';
import { enterCredentials } from '../pages/signIn.js';
import { openTill, sellForCash, skipReceipt, tap } from '../pages/till.js';

const PIN = '135790';
const WHILE_POSTING = { timeout: 120_000 };

const test = base.extend({
  erp: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const erp = await startWithTryton({ listen: true, jobs: true });
      await use(erp);
      await erp.stop();
    },
    { timeout: 240_000 },
  ],
  server: ({ erp }, use) => use(erp.server),
});

const figure = (page, label) => page.getByText(label, { exact: true }).locator('..');

test("a day's work reaches Tryton exactly, though it is stopped for part of it", async ({ page, erp }) => {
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

  await erp.tryton.stop();
  await openTill(page);
  await sellForCash(page, BARCODES.coffee);
  await openHistory(page);
  await openSale(page, '€4.20');
  await tap(page, 'history.cancellation.start');
  await giveReason(page, 'Changed their mind');
  await approveWithPin(page, PIN);
  await skipReceipt(page);
  await expect(saleHeading(page)).toContainText('Cancelled');

  await openOrder(page, 'REFILL-3001');
  await scanAll(page, ['A-01', BARCODES.soap, BARCODES.soap]);
  await expect(pickStep(page)).toContainText('Still to pick: 4');
  await tap(page, 'warehouse.picking.confirm');
  await tap(page, 'warehouse.picking.confirmPartial');
  await expect(pickStatus(page)).toContainText('Partial');

  await startCount(page, { locations: ['A-01'], mode: 'manual' });
  await typeCount(page, 'Soap', '35');
  await tap(page, 'warehouse.counting.submit');
  await expect(page.getByTestId('count-discrepancy')).toContainText('Expected 38 · Counted 35');
  await expectSynced(page);
  await openModule(page, 'SyncCenter');
  await expect(page.getByRole('alert')).toContainText('The link to Tryton is interrupted');

  // Tryton comes back without the place where count differences go.
  await erp.server.services.jobs.stop();
  await erp.tryton.start();
  const warehouse = [['code', '=', 'WH']];
  const [{ id, lost_found_location: lost }] = await erp.tryton.admin.find('stock.location', warehouse, [
    'lost_found_location',
  ]);
  await erp.edit('stock.location', warehouse, { lost_found_location: null });
  erp.server.services.jobs.start();
  const refusal = page.getByRole('group', { name: 'Count' });
  await expect(refusal).toContainText('has no Lost and Found location', WHILE_POSTING);
  await expectAccessible(page);
  await tap(page, 'erp.dismiss');
  await expectAccessible(page);
  await tap(page, 'common.close');

  await goHome(page);
  await expect(page.getByRole('alert')).toContainText('Tryton refused 1 operation.');
  await tap(page, 'erp.review');
  await erp.edit('stock.location', warehouse, { lost_found_location: lost });
  await refusal.getByRole('button', { name: 'Retry' }).click();
  await expect(figure(page, 'Refused by Tryton')).toHaveText(/Tryton0$/);
  await expect(figure(page, 'Waiting for Tryton')).toHaveText(/Tryton0$/, WHILE_POSTING);

  for (const side of [erp.books, serverView(erp.server, `warehouse-${id}`)]) {
    expect(await side.stock()).toEqual({
      'COFFEE at FLOOR': '17',
      'SOAP at FLOOR': '21',
      'APPLES at FLOOR': '8.5',
      'SOAP at A-01': '35',
    });
    expect(await side.takings()).toMatchObject({
      cash: '6.69',
      card: '0.00',
      voucher: '0.00',
    });
  }
});

test('a manager reads what Tryton holds that the till cannot use, until it is put right', async ({
  page,
  erp,
}) => {
  test.setTimeout(300_000);
  const lists = Array.from({ length: 51 }, (_, place) => ({
    name: `Trade ${place + 10}`,
    lines: [['create', [{ formula: 'cost_price * 2' }]]],
  }));
  const ids = await erp.tryton.admin.run('product.price_list', 'create', lists);
  await erp.edit('account.tax', [['name', '=', 'VAT 20%']], { type: 'fixed', amount: decimal('1') });
  await page.goto('/');
  await enterCredentials(page, 'manager', PASSWORD);
  await page.getByTestId('store').filter({ hasText: 'Shop' }).click();
  await openModule(page, 'SyncCenter');

  const count = figure(page, 'In Tryton, but not usable at the till');
  const notices = page.getByRole('listitem');
  await expect(count).toHaveText(/till52$/, WHILE_POSTING);
  await expect(notices.first()).toHaveText(
    'The price list “Trade 10” is not appliedA till can’t apply its rule “cost_price * 2”.',
  );
  await expect(notices).toHaveCount(3);
  await tap(page, 'erp.showNotices');
  await expect(notices).toHaveCount(50);
  await expect(page.getByText('And 2 more')).toBeVisible();

  await erp.tryton.admin.run('product.price_list', 'write', ids, { active: false });
  await expect(count).toHaveText(/till1$/, WHILE_POSTING);
  await expect(notices).toHaveText(/“Soap” is not on saleIts tax in the ERP/);
  await expectAccessible(page);
});
