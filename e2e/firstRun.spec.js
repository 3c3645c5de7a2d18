import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spawnServer } from '../testing/cli.js';
import { expect, expectAccessible, test as base } from './fixtures.js';
import { expectSynced } from './pages/home.js';
import { chooseFile, field, fillForm, openManage } from './pages/manage.js';
import { openReport, reportRows, saveWith } from './pages/reports.js';
import { addItems, cartTotal, payExactCash, skipReceipt, tap } from './pages/till.js';
import { wordsOf } from './pages/words.js';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  server: async ({}, use) => {
    const data = mkdtempSync(join(tmpdir(), 'first-run-'));
    const server = await spawnServer(['--data', data]);
    await use(server);
    await server.kill();
    rmSync(data, { recursive: true });
  },
});

test.use({ language: 'fr', timezoneId: 'Europe/Paris' });

const PASSWORD = 'un long secret';
const CATALOG = 'Référence;Désignation;Prix TTC;TVA\nCAFE;Café moulu;4,22;5,5\nSAVON;Savon;2,40;20\n';

test('an empty database gets to a sale and a VAT report with no command but serve', async ({
  page,
  server,
}) => {
  const t = await wordsOf(await page.goto('/').then(() => page));
  await fillForm(page, 'stores', { name: 'Épicerie du coin' });
  const manager = { displayName: 'Responsable', username: 'chef', password: PASSWORD, again: PASSWORD };
  await fillForm(page, 'setUp', { code: 'AAAA-AAAA-AAAA', ...manager, pin: '135790' });
  await tap(page, 'setUp.submit');
  await expect(page.getByText(t('errors.wrong_code'))).toBeVisible();
  await expectAccessible(page);
  await (await field(page, 'setUp.fields.code')).fill(await server.setUpCode);
  await tap(page, 'setUp.submit');

  const importing = page.getByRole('button', { name: t('setUp.catalog.Import.title') });
  await importing.waitFor();
  await expectAccessible(page);
  await importing.click();
  await chooseFile(page, CATALOG);
  await expect(page.getByTestId('count-added')).toContainText('2');
  await tap(page, 'imports.save');
  await tap(page, 'imports.toTill');

  await addItems(page, 'CAFE', 'SAVON');
  await expect(cartTotal(page)).toHaveText(/6,62\s€/);
  await payExactCash(page);
  await skipReceipt(page);
  await expectSynced(page);
  const { token } = (await server.call('/auth/login', { body: { username: 'chef', password: PASSWORD } }))
    .data;
  await expect
    .poll(async () => (await server.call('/sales', { token })).data.sales.map(({ total }) => total))
    .toEqual(['6.62']);

  await openManage(page, 'Reports');
  await openReport(page, 'taxes');
  await expect(reportRows(page)).toHaveText([
    /^5,5\s%HT\s:\s4,00\s€.*0,22\s€$/,
    /^20\s%HT\s:\s2,00\s€.*0,40\s€$/,
  ]);
  await expect(page.getByTestId('report-figures')).toContainText(/TVA0,62\s€/);
  await tap(page, 'history.export.title');
  expect(await saveWith(page, 'history.export.save')).toContain(
    '5,5;4,00;0,22;4,22;EUR\r\n20;2,00;0,40;2,40;EUR',
  );
});
