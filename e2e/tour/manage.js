import { newSetUpCode } from '../../server/features/manage/setUp.js';
import { goBack, openModule } from '../pages/home.js';
import { chooseFile, fillForm, openManage, pressSave, recordRow, searchProduct } from '../pages/manage.js';
import { button, tap } from '../pages/till.js';
import { wordsOf } from '../pages/words.js';

const CATALOG = 'Référence;Désignation;Prix;Couleur\nMAI-101;;25;\nBOL;Bol en grès;12,00;bleu';

export const products = async (page, look) => {
  await openModule(page, 'Manage');
  await look('manage');
  await openManage(page, 'Products');
  await recordRow(page, '').first().waitFor();
  await look('products');
  await searchProduct(page, 'MAI-101');
  await fillForm(page, 'products', { price: '250', taxRate: '200' });
  await tap(page, 'products.add.packs');
  await pressSave(page);
  await look('product');
  await goBack(page);
  await look('discard');
  await tap(page, 'manage.leave.discard');

  await openManage(page, 'Import');
  await (await button(page, 'imports.choose')).waitFor();
  await look('import');
  await chooseFile(page, 'sku,price\nMAI-101,cheap');
  await page.getByTestId('column').first().waitFor();
  await look('import-problems');
  await chooseFile(page, CATALOG);
  await fillForm(page, 'products', { taxRate: '20' });
  await look('import-question');
  await tap(page, 'imports.useRate');
  await page.getByTestId('count-added').waitFor();
  await look('import-preview');
};

export const company = async (page, look) => {
  for (const [route, name] of Object.entries({
    Staff: 'account',
    Stores: 'store',
    Terminals: 'terminal',
    Locations: 'location',
  })) {
    await openManage(page, route);
    await recordRow(page, '').first().waitFor();
    await look(`${name}-list`);
    await recordRow(page, '').first().click();
    await (await button(page, 'common.save')).waitFor();
    await look(name);
  }
  await openManage(page, 'Join');
  await page.getByText(new URL(page.url()).origin).waitFor();
  await look('join');
};

export const setUp = async (page, look, server) => {
  const password = 'long enough';
  await page.goto('/');
  await tap(page, 'setUp.submit');
  await look('set-up');
  await fillForm(page, 'stores', { name: 'Épicerie du coin', timeZone: 'Europe/Paris' });
  const manager = { displayName: 'Responsable', username: 'boss', password, again: password, pin: '135790' };
  await fillForm(page, 'setUp', { code: await newSetUpCode(server.services), ...manager });
  await tap(page, 'setUp.submit');
  const oneByOne = page.getByRole('button', { name: (await wordsOf(page))('setUp.catalog.Products.title') });
  await oneByOne.waitFor();
  await look('first-catalog');
  await oneByOne.click();
  await (await button(page, 'products.new')).waitFor();
  await look('no-products');
};
