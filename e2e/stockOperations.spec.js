import { withCheckDigit } from '../rules/index.js';
import { saveLocations } from '../server/company/products/locations.js';
import { saveProducts } from '../server/company/products/products.js';
import { writeStore } from '../server/core/db/writeStore.js';
import { saveDeliveries } from '../server/features/warehouse/documents.js';
import { levelOf } from '../testing/api.js';
import { STORE_ID } from '../testing/warehouse.js';
import { expect, goOffline, goOnline, test, waitUntilCached } from './fixtures.js';
import { expectSynced, openModule, signOut } from './pages/home.js';
import { enterNumber, frontDialog } from './pages/keypad.js';
import { decode, printed } from './pages/paper.js';
import { openOrder, pickStep } from './pages/picking.js';
import { scan, scanAll } from './pages/reader.js';
import {
  deliveryLines,
  deliveryRow,
  editLine,
  openDelivery,
  saveLine,
  takePhoto,
  validateDelivery,
} from './pages/receiving.js';
import { signIn } from './pages/signIn.js';
import { lookUp, stockAt } from './pages/stockLookup.js';
import {
  chooseChip,
  chooseInField,
  openOperation,
  operationLines,
  recentOperations,
  saveOperation,
} from './pages/stockOperation.js';
import { tap } from './pages/till.js';

const FLOUR = '9520000010010';
const PEN = '4006381333931';
const TEN_PENS = '14006381333938';

const write = (server, work) => writeStore(server.services, STORE_ID, work);

const startOffline = async (page, username, options) => {
  await signIn(page, username, options);
  await waitUntilCached(page);
  await expectSynced(page);
  await goOffline(page);
};

test('a delivery of 200 lines is checked offline, with a restart midway, and its problems come first', async ({
  page,
  server,
}) => {
  test.slow();
  const products = Array.from({ length: 200 }, (_, n) => ({
    id: `long-${n}`,
    sku: `LONG-${n}`,
    name: `Article ${n + 1000}`,
    price: '1',
    taxRate: '20',
    barcodes: [withCheckDigit(`952999900${n + 100}`)],
  }));
  const lines = products.map(({ id }) => ({ productId: id, orderedQty: 1 }));
  await write(server, async (store) => {
    await saveProducts(store, products);
    await saveDeliveries(store, [{ id: 'long', supplierName: 'Dupont & <Fils>', noteRef: 'BL-200', lines }]);
  });
  const codes = products.map(({ barcodes }) => barcodes[0]);
  const progress = page.getByTestId('delivery-progress');

  await startOffline(page, 'receiver');
  await openDelivery(page, 'BL-200');
  await scanAll(page, codes.slice(0, 100));
  await expect(progress).toHaveText('100 of 200 checked', { timeout: 60_000 });
  await page.reload();
  await openDelivery(page, 'BL-200');
  await expect(progress).toHaveText('100 of 200 checked');
  await scanAll(page, codes.slice(100, 198));
  await expect(progress).toHaveText('198 of 200 checked', { timeout: 60_000 });

  await chooseInField(page, 'warehouse.receiving.filter', 'To check');
  await expect(deliveryLines(page).filter({ visible: true })).toHaveCount(2);
  await editLine(page, 'Article 1199', { rejected: '1', reason: 'damaged' });
  await takePhoto(page);
  await page.getByRole('button', { name: 'Retake' }).waitFor();
  await saveLine(page);
  await validateDelivery(page, 'missUnchecked');
  await expect(page.getByText('2 lines differ from the note')).toBeVisible();
  await expect(deliveryLines(page).filter({ hasText: 'Article 1198' })).toBeInViewport();

  const report = await printed(page, () => tap(page, 'paper.printReport'));
  await expect(report.getByText('Dupont & <Fils>')).toBeVisible();
  await expect(report.locator('tbody tr')).toHaveText([/Article 11981001$/, /Article 11991010Damaged/]);
  expect(await report.locator('img').evaluate((image) => image.naturalWidth)).toBe(1280);

  await goOnline(page);
  await expectSynced(page);
  const levels = await Promise.all(products.map(({ id }) => levelOf(server, id)));
  expect(levels).toEqual([...Array(198).fill(1), 0, 0]);
  await tap(page, 'common.done');
  await expect(deliveryRow(page, 'BL-200')).toContainText('2 discrepancies');
});

test('a transfer is sent and received offline, with a restart midway on each side, and its note opens it', async ({
  page,
  server,
}) => {
  const levels = async () => [
    await levelOf(server, 'mai-101'),
    await levelOf(server, 'mai-101', 'store-2-magasin'),
  ];
  const [there, here] = await levels();
  await startOffline(page, 'receiver');
  await openOperation(page, 'send');
  await chooseInField(page, 'moves.toLabel', 'Halle des Pros');
  await scan(page, TEN_PENS);
  await expect(operationLines(page)).toContainText(/10$/);
  await page.reload();
  await openOperation(page, 'send');
  await scan(page, TEN_PENS);
  await expect(operationLines(page)).toContainText(/20$/);
  await saveOperation(page, 'send');
  await expect(recentOperations(page)).toContainText('Not sent yet');
  const note = await printed(page, () => tap(page, 'paper.printNote'));
  await expect(note.locator('body')).toContainText(/Épicerie du Marché.*Halle des Pros.*Surligneur.*20/s);
  const [reference] = await decode(note);
  await goOnline(page);
  await expectSynced(page);

  await signOut(page);
  await signIn(page, 'manager', { store: 1 });
  if (!(await page.getByRole('heading', { name: 'Halle des Pros' }).isVisible())) {
    await page.getByTestId('open-SwitchStore').click();
    await page.getByTestId('store').nth(1).click();
    await page.getByRole('heading', { name: 'Halle des Pros' }).waitFor();
  }
  await openModule(page, 'ReceivingList');
  await deliveryRow(page, reference).waitFor();
  await goOffline(page);
  await scan(page, reference);
  await editLine(page, 'Surligneur', { delivered: '19', rejected: '3', reason: 'damaged' });
  await saveLine(page);
  await page.reload();
  await openDelivery(page, reference);
  await validateDelivery(page);
  await expect(deliveryLines(page)).toContainText('Accepted 16 · Rejected 3Damaged · 1 missing');
  await goOnline(page);
  await expectSynced(page);
  expect(await levels()).toEqual([there - 20, here + 16]);
});

test('printed shelf and location labels are read back by the app’s decoder, and name the right thing', async ({
  page,
  server,
}) => {
  const jam = { id: 'jam', sku: 'JAM-1', name: 'Confiture <b>fraise</b>', price: '2.35', taxRate: '5.5' };
  await write(server, async (store) => {
    await saveProducts(store, [{ ...jam, netContent: { qty: '375', unit: 'g' } }]);
    await saveLocations(store, [{ id: 'reserve', code: 'RÉSERVE', barcode: 'LOC-RÉSERVE' }]);
  });
  await startOffline(page, 'receiver');
  await openModule(page, 'StockLookup');
  await chooseChip(page, 'warehouse.stock.views.labels');
  await tap(page, 'paper.allLocations');
  await page.getByRole('button', { name: 'Print 10 labels' }).waitFor();
  await scanAll(page, [FLOUR, 'JAM-1']);
  const sheet = await printed(page, () => page.getByRole('button', { name: 'Print 12 labels' }).click());

  const labels = await sheet.locator('.label').all();
  await expect(labels[11]).toContainText(/Confiture <b>fraise<\/b>.*375 g · €6\.27 \/ kg.*€2\.35/s);
  const read = [];
  for (const label of labels) read.push(...(await decode(label)));
  const bins = 'A-01 A-02 A-03 B-01 B-02 B-03 C-01 C-02 MAGASIN RÉSERVE'.split(' ');
  expect(read.slice(0, 10).sort()).toEqual(bins.map((code) => `LOC-${code}`));
  expect(read.slice(10)).toEqual([FLOUR, 'JAM-1']);

  await openOperation(page, 'move');
  await scanAll(page, [
    read.find((text) => text.endsWith('A-01')),
    read[10],
    read.find((text) => text.endsWith('C-02')),
  ]);
  await page.getByRole('button', { name: 'To, To C-02' }).waitFor();
  await saveOperation(page, 'move');
  await lookUp(page, read[10]);
  await expect(stockAt(page, 'C-02')).toContainText(/1$/);
  await expect(stockAt(page, 'A-01')).toContainText(/11$/);
});

test('an expired case is asked about, and its lot is traced to the order that took it', async ({
  page,
  server,
}) => {
  server.clock.set('2026-07-14T08:00:00Z');
  await signIn(page, 'manager');
  await openOperation(page, 'receive');
  await scan(page, `]C1010${FLOUR}1726070110L42`);
  await expect(operationLines(page)).toContainText('Lot L42 · until 1 Jul 2026Expired');
  await tap(page, 'moves.save.receive');
  await tap(page, 'lots.acceptExpired');
  await recentOperations(page).waitFor();

  await openOrder(page, 'CMD-1001');
  await scan(page, 'LOC-A-01');
  await expect(pickStep(page)).toContainText('At A-01');
  await tap(page, 'warehouse.picking.typeQty');
  await tap(page, 'lots.add');
  await frontDialog(page).getByLabel('Lot', { exact: true }).fill('L42');
  await enterNumber(page, '5');
  await tap(page, 'warehouse.picking.confirm');
  const note = await printed(page, () => tap(page, 'paper.printNote'));
  await expect(note.locator('tbody tr')).toHaveText([/Farine.*L425$/]);
  await expectSynced(page);

  await openModule(page, 'StockLookup');
  await chooseChip(page, 'warehouse.stock.views.expiring');
  await expect(page.getByTestId('lot-line')).toHaveText([/Received without a note.*L42.*Expired/]);
  await chooseChip(page, 'warehouse.stock.views.lot');
  await scan(page, 'l42');
  await expect(page.getByTestId('lot-line')).toHaveCount(2);
  await expect(page.getByTestId('lot-line').filter({ hasText: 'Café de la Place' })).toContainText(/5$/);
});

test('stock lookup leads to a write-off, and then shows it among the movements', async ({ page }) => {
  await signIn(page, 'manager');
  await lookUp(page, PEN);
  await expect(page.getByTestId('stock-price')).toHaveText('€2.00');
  await expect(page.getByTestId('stock-elsewhere')).toContainText('Halle des Pros');
  await tap(page, 'moves.kinds.writeOff');
  await enterNumber(page, '2');
  await tap(page, 'moves.save.writeOff');
  await expect(page.getByText('Choose a reason for the write-off.')).toBeVisible();
  await chooseInField(page, 'moves.reason', 'Another reason');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Dried out');
  await saveOperation(page, 'writeOff');
  await expectSynced(page);
  await lookUp(page, PEN);
  await expect(page.getByTestId('stock-movement').filter({ hasText: 'Write-off' })).toContainText('−2');
});
