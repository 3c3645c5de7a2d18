import { readFile } from 'node:fs/promises';
import { listProducts } from '../server/company/products/products.js';
import { getStore } from '../server/core/db/stores.js';
import { expect, goOffline, goOnline, TABLET, test } from './fixtures.js';
import { logEntries } from './pages/activityLog.js';
import { sellAnyway } from './pages/goods.js';
import { expectSynced, goBack, openModule, signOut } from './pages/home.js';
import {
  chooseFile,
  field,
  fillForm,
  openManage,
  pressSave,
  recordRow,
  saveForm,
  searchProduct,
} from './pages/manage.js';
import { scan } from './pages/reader.js';
import { enterCredentials, signIn } from './pages/signIn.js';
import { addItems, button, cartTotal, openTill, payExactCash, skipReceipt, tap } from './pages/till.js';

const NEW_BARCODE = '9520000009991';

const productOn = async (server, sku, storeId = 'store-1') =>
  (await listProducts(server.db, storeId)).find((product) => product.sku === sku);

const sendAsManager = async (server, method, url, changes) => {
  const { token } = await server.signIn('manager', { deviceId: 'office' });
  const { version } = (await server.request({ url, token })).data;
  await server.request({ method, url, token, body: { ...changes, version } });
};

test('a scanned product is created for all stores, and sells at once', async ({ page, server }) => {
  await signIn(page, 'manager');
  await openManage(page, 'Products');
  await recordRow(page, '').first().waitFor();
  await scan(page, NEW_BARCODE);
  await fillForm(page, 'products', { name: 'Cider', price: '3.6o', netContent: '75 cl', ageLimit: '' });
  await pressSave(page);
  await expect(page.getByText('Enter a price, such as 4.20.')).toBeVisible();
  await expect(page.getByText('This field is required.')).toBeVisible();
  await fillForm(page, 'products', { price: '3,6', taxRate: '20', sku: 'mai-101' });
  await page.getByRole('checkbox', { name: 'Make this change in all my stores' }).click();
  await pressSave(page);
  await expect(page.getByText('This is already in use.')).toBeVisible();
  await fillForm(page, 'products', { sku: 'CIDER' });
  await saveForm(page);

  expect(await productOn(server, 'CIDER')).toMatchObject({
    barcodes: [NEW_BARCODE],
    netContent: { qty: '75', unit: 'cl' },
  });
  expect((await productOn(server, 'CIDER', 'store-2')).price).toBe('3.00');
  await openTill(page);
  await addItems(page, NEW_BARCODE);
  await expect(cartTotal(page)).toHaveText('€3.60');
});

test('an item sold as unknown waits at the top of the list, until it is made a product', async ({
  page,
  server,
}) => {
  await signIn(page, 'manager');
  await openTill(page);
  await scan(page, NEW_BARCODE);
  await sellAnyway(page, '3.20', '5.5');
  await payExactCash(page);
  await skipReceipt(page);
  await expectSynced(page);
  await openManage(page, 'Products');
  await recordRow(page, 'Sold as unknown, once').click();
  await fillForm(page, 'products', { name: 'Jam' });
  await saveForm(page);
  await expect(recordRow(page, 'Jam').filter({ hasText: NEW_BARCODE })).toBeInViewport();
  await expect(recordRow(page, 'Sold as unknown')).toHaveCount(0);
  expect(await productOn(server, NEW_BARCODE)).toMatchObject({ price: '3.20', taxRate: '5.5' });
});

test('what is typed outlives another manager, a lost network and a slip of the back button', async ({
  page,
  server,
}) => {
  await signIn(page, 'manager');
  await openManage(page, 'Products');
  await searchProduct(page, 'MAI-101');
  const { price: oldPrice } = await productOn(server, 'MAI-101');
  await fillForm(page, 'products', { price: '2.75' });
  await goBack(page);
  await tap(page, 'manage.leave.stay');
  await goOffline(page);
  await expect(await button(page, 'common.save')).toBeDisabled();
  await goOnline(page);

  await sendAsManager(server, 'PUT', '/stores/store-1/products/mai-101', { name: 'Their name' });
  await pressSave(page);
  await expect(page.getByText('Name: Their name')).toBeVisible();
  await expect(await field(page, 'products.fields.price')).toHaveValue('2.75');
  expect((await productOn(server, 'MAI-101')).price).toBe(oldPrice);
  await saveForm(page);
  expect(await productOn(server, 'MAI-101')).toMatchObject({ name: 'Their name', price: '2.75' });
  await recordRow(page, 'Their name').click();
  await expect(page.getByTestId('old-price')).toContainText(oldPrice);
});

test.describe('on a tablet', () => {
  test.use({ viewport: TABLET });

  test('a setting is saved beside the list, and the log shows its old value', async ({ page, server }) => {
    await signIn(page, 'manager');
    await openManage(page, 'Stores');
    await recordRow(page, '').last().click();
    await recordRow(page, '').first().click();
    const { scaleRules } = await getStore(server.db, 'store-1');
    await fillForm(page, 'stores', { discountLimit: '35' });
    await tap(page, 'stores.add.scaleRules');
    const prefix = (await field(page, 'stores.fields.prefix')).last();
    await prefix.fill('3');
    await pressSave(page);
    await expect(page.getByText('Enter digits that start with 02 or 2')).toBeVisible();
    await prefix.fill('299');
    await saveForm(page);
    expect(await getStore(server.db, 'store-1')).toMatchObject({
      discountLimit: '35',
      scaleRules: [...scaleRules, { prefix: '299', value: 'grams' }],
    });

    await openModule(page, 'ActivityLog');
    await logEntries(page, 'Store settings changed').first().click();
    await expect(page.getByTestId('old-value').first()).toHaveText(
      'Deepest discount without a PIN (%)20 → 35',
    );
  });

  test('an account that a manager adds signs in with its roles', async ({ page }) => {
    await signIn(page, 'manager');
    await openManage(page, 'Staff');
    await tap(page, 'staff.new');
    await fillForm(page, 'staff', {
      displayName: 'Saturday till',
      username: 'cashier',
      password: 'long enough',
    });
    await pressSave(page);
    await expect(page.getByText('There is already an account with this username.')).toBeVisible();
    await fillForm(page, 'staff', { username: 'saturday' });
    await saveForm(page);
    await expect(recordRow(page, 'Saturday till')).toBeVisible();
    await signOut(page);
    await enterCredentials(page, 'saturday', 'long enough');
    await expect(page.getByTestId('open-Till')).toBeVisible();
    await expect(page.getByTestId('open-Manage')).toHaveCount(0);
  });
});

test('an import asks one question at a time, remembers its columns, and takes its own export', async ({
  page,
  server,
}) => {
  const fileAt = (price) => Buffer.from(`Nr;Ware;Preis\nK1;Käse;${price}`, 'latin1');
  await signIn(page, 'manager');
  await openManage(page, 'Import');
  await chooseFile(page, fileAt('4,20'));
  await tap(page, 'imports.encodings.windows-1252');
  for (const [heading, meaning] of Object.entries({ Nr: 'Reference', Ware: 'Name', Preis: 'Price' })) {
    await page.getByRole('button', { name: `${heading}, Not read` }).click();
    await page.getByRole('dialog').getByRole('button', { name: meaning, exact: true }).click();
    await page.getByRole('button', { name: `${heading}, ${meaning}` }).waitFor();
  }
  await fillForm(page, 'products', { taxRate: '5,5' });
  await tap(page, 'imports.useRate');
  await tap(page, 'imports.save');
  await page.getByText('Import finished').waitFor();
  expect(await productOn(server, 'K1')).toMatchObject({ name: 'Käse', price: '4.20', taxRate: '5.5' });

  await chooseFile(page, fileAt('42'));
  await tap(page, 'imports.encodings.windows-1252');
  await expect(page.getByText('Käse: €4.20 → €42.00')).toBeVisible();
  await expect(await button(page, 'imports.saveWithJumps')).toBeVisible();

  await openManage(page, 'Products');
  const download = page.waitForEvent('download');
  await tap(page, 'products.export');
  const exported = await readFile(await (await download).path());
  expect(exported.toString()).toMatch(/^\ufeffsku,/);
  await openManage(page, 'Import');
  await chooseFile(page, exported);
  const { length } = await listProducts(server.db, 'store-1');
  await expect(page.getByTestId('count-unchanged')).toHaveText(`Unchanged${length}`);
});

test("a cashier's start loads none of the manager's screens", async ({ page }) => {
  await signIn(page);
  await openTill(page);
  const loaded = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .map(({ name }) => name)
        .join(),
    );
  expect(await loaded()).not.toMatch(/Screen-/);
  await signOut(page);
  await signIn(page, 'manager');
  await openManage(page, 'Products');
  expect(await loaded()).toMatch(/ProductsScreen-/);
});

test('what an ERP owns is read-only, and says where to change it', async ({ page, server }) => {
  await signIn(page, 'manager');
  await server.services.jobs.stop();
  server.services.erp.connector = { name: 'Tryton', reads: ['products'], posts: [] };
  await openManage(page, 'Products');
  await expect(page.getByText('Read from Tryton. Make changes there')).toBeVisible();
  await searchProduct(page, 'MAI-101');
  await expect(page.getByText('Tax rate (%)')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(await button(page, 'common.save')).toHaveCount(0);
});
