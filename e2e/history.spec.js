import { readFileSync } from 'node:fs';
import { receiptCode } from '../rules/index.js';
import { startDevice } from '../testing/device.js';
import { PEN, sellForCash } from '../testing/shop.js';
import { expect, expectAccessible, goOffline, TABLET, test } from './fixtures.js';
import {
  choose,
  filterHistory,
  giveReason,
  handBack,
  historyEntries,
  openHistory,
  returnTotal,
  saleHeading,
  searchHistory,
} from './pages/history.js';
import { approveWithPin } from './pages/keypad.js';
import { scan } from './pages/reader.js';
import { signIn } from './pages/signIn.js';
import { button, skipReceipt, tap } from './pages/till.js';

const SPREAD = '3017620422003';

test.use({ language: 'fr', viewport: TABLET });

test('another till’s receipt is scanned, one damaged item is returned offline, and the day is exported', async ({
  page,
  server,
}) => {
  const other = await startDevice({ server });
  await sellForCash(other.data);
  const sale = await sellForCash(other.data, [PEN, SPREAD]);
  await other.data.sync.once();
  await other.stop();

  await signIn(page, 'manager');
  await openHistory(page);
  await expect(historyEntries(page)).toHaveCount(2);
  await goOffline(page);
  await expect(page.getByText('Cet appareil uniquement')).toBeVisible();

  await scan(page, receiptCode(sale.id));
  await expect(saleHeading(page)).toContainText(sale.number);
  await tap(page, 'history.return.start');
  await expect(returnTotal(page)).toContainText('0,00');
  await scan(page, SPREAD);
  await choose(page, 'history.return.damaged');
  await expect(returnTotal(page)).toContainText('3,50');
  await expectAccessible(page);
  await tap(page, 'history.return.continue');
  await expect(handBack(page)).toContainText('Espèces3,50');
  await giveReason(page, 'Pot fêlé');
  await approveWithPin(page);
  await skipReceipt(page);

  await expect(saleHeading(page)).toContainText('Retour partiel');
  await expect(await button(page, 'history.cancellation.start')).toBeDisabled();
  await searchHistory(page, 'pate');
  await expect(historyEntries(page)).toHaveCount(2);
  await searchHistory(page, '');
  await expect(historyEntries(page)).toHaveCount(3);
  await filterHistory(page, 'history.statuses.returned');
  await expect(historyEntries(page)).toHaveCount(2);

  await tap(page, 'history.export.title');
  await tap(page, 'history.export.save');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'history.export.anyway')]);
  const [heading, returned] = readFileSync(await download.path(), 'utf8').split('\r\n');
  expect(heading).toContain('\ufeffDate;Heure;Numéro');
  expect(returned).toMatch(/;Retour;.*;-3,50;.*;Pot fêlé;Responsable$/);
});
