import { expect } from '@playwright/test';
import { openModule } from './home.js';
import { wordsOf } from './words.js';

/** Opens a row of the Manage hub, named by its route. */
export const openManage = async (page, route) => {
  await openModule(page, 'Manage');
  await page.getByTestId(`open-${route}`).click();
  await expect(page.getByTestId('back')).toHaveCount(2);
};

export const recordRow = (page, text) => page.getByTestId('record').filter({ hasText: text, visible: true });

/** The input that a locale key labels. */
export const field = async (page, key) =>
  page.getByLabel((await wordsOf(page))(key), { exact: true }).filter({ visible: true });

/** Types `values`, by field name, into the form whose words lie under `words`. */
export const fillForm = async (page, words, values) => {
  for (const [name, text] of Object.entries(values))
    await (await field(page, `${words}.fields.${name}`)).fill(text);
};

export const pressSave = async (page) =>
  page.getByRole('button', { name: (await wordsOf(page))('common.save'), exact: true }).click();

export const saveForm = async (page) => {
  const t = await wordsOf(page);
  await pressSave(page);
  await expect(page.getByText(t('manage.saved'), { exact: true }).filter({ visible: true })).toBeVisible();
};

/** Gives the import screen a file. `content` is its text or its bytes. */
export const chooseFile = async (page, content, name = 'catalog.csv') => {
  const t = await wordsOf(page);
  const chooser = page.waitForEvent('filechooser');
  const button = (key) => page.getByRole('button', { name: t(key), exact: true });
  await button('imports.choose').or(button('imports.chooseAnother')).click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
};

export const searchProduct = async (page, text) => {
  await (await field(page, 'products.search')).fill(text);
  await recordRow(page, text).first().click();
};
