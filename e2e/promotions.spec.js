import { salesOnServer } from '../testing/shop.js';
import { expect, goOffline, goOnline, test } from './fixtures.js';
import { expectSynced } from './pages/home.js';
import { enterNumber } from './pages/keypad.js';
import { fillForm, openManage, pressSave, recordRow, saveForm } from './pages/manage.js';
import { capWarning, chooseKind, markDown, promoteProduct } from './pages/promotions.js';
import { signIn } from './pages/signIn.js';
import { addItems, cartLines, cartTotal, openTill, payExactCash, skipReceipt, tap } from './pages/till.js';

test.use({ language: 'fr' });

const lineOf = (page, name) => cartLines(page).filter({ hasText: name });

test('each kind of promotion and a markdown key sell offline, named on their lines', async ({
  page,
  server,
}) => {
  await signIn(page);
  await openTill(page);
  await goOffline(page);

  await addItems(page, 'OFF-003', 'OFF-002', 'OFF-001');
  await expect(cartTotal(page)).toHaveText('10,00 €');
  await expect(lineOf(page, 'verveine')).toContainText('Tisanes : 3 pour 2 : -1,00 €');
  await addItems(page, 'OFF-006', 'OFF-007', 'OFF-006');
  await expect(cartTotal(page)).toHaveText('15,00 €');
  await addItems(page, 'OFF-005');
  await tap(page, 'till.quantityIs', { qty: '1' });
  await enterNumber(page, '12');
  await expect(lineOf(page, 'poire')).toContainText('dès 12 : -2,40 €');
  await addItems(page, 'OFF-004');
  await markDown(page, 'Date courte');
  await expect(lineOf(page, 'Nougat')).toContainText('Date courte : -0,90 €');
  await expect(cartTotal(page)).toHaveText('38,70 €');

  await payExactCash(page);
  await skipReceipt(page);
  await goOnline(page);
  await expectSynced(page);
  expect(await salesOnServer(server)).toMatchObject([{ total: '38.70' }]);
  expect(await server.db.selectFrom('flags').select('code').execute()).toEqual([]);
});

test('a manager sets up a promotion and a key, is warned of the cap, and the till uses both', async ({
  page,
}) => {
  await signIn(page, 'manager');
  await openManage(page, 'Promotions');
  await tap(page, 'promotions.new');
  await chooseKind(page, 'bundle');
  await fillForm(page, 'promotions', { name: 'Duo', qty: '2', price: '2,50' });
  await pressSave(page);
  await expect(page.getByText('ou une catégorie')).toBeVisible();
  await promoteProduct(page, 'Surligneur');
  await expect(await capWarning(page)).toContainText('37,5 %');
  await fillForm(page, 'promotions', { price: '3' });
  await expect(await capWarning(page)).toHaveCount(0);
  await saveForm(page);
  await expect(recordRow(page, 'Duo')).toContainText('2 pour 3,00 €');

  await recordRow(page, 'Nougat').click();
  await tap(page, 'promotions.remove');
  await tap(page, 'promotions.remove');
  await expect(recordRow(page, 'Duo')).toBeVisible();
  await expect(recordRow(page, 'Nougat')).toHaveCount(0);

  await openManage(page, 'MarkdownKeys');
  await tap(page, 'markdownKeys.new');
  await fillForm(page, 'markdownKeys', { name: 'Abîmé', percent: '50' });
  await saveForm(page);

  await openTill(page);
  await addItems(page, 'OFF-004', 'MAI-101', 'MAI-101');
  await expect(cartTotal(page)).toHaveText('7,00 €');
  await markDown(page, 'Abîmé');
  await expect(cartTotal(page)).toHaveText('5,50 €');
});
