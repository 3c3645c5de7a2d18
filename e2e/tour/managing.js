import { bareSale, toItem } from '../../testing/sales.js';
import { goOffline, TABLET } from '../fixtures.js';
import { logEntries } from '../pages/activityLog.js';
import { choose } from '../pages/history.js';
import { goBack, goHome, openModule, signOut, syncBadge } from '../pages/home.js';
import { scan } from '../pages/reader.js';
import { openReaderTest, testedTexts } from '../pages/scanning.js';
import { enterCredentials, signIn } from '../pages/signIn.js';
import { openTill, sellForCash, tap } from '../pages/till.js';
import { wordsOf } from '../pages/words.js';

const PAST_THE_SESSION_MS = 73 * 60 * 60 * 1000;

export const overseeing = async (page, look, server) => {
  const t = await wordsOf(page);
  const cashier = await server.signIn('cashier');
  await cashier.send(toItem('sale', bareSale({ cashierId: cashier.user.id })));
  await openTill(page);
  await sellForCash(page, 'CAV-004');
  await goHome(page);
  await page.getByText(t('home.waiting.flags', { count: 2 })).waitFor();
  await look('home-figures');

  await openModule(page, 'ActivityLog');
  await logEntries(page, '10').first().waitFor();
  await look('activity');
  await page.getByRole('button', { name: `${t('activity.action')},` }).click();
  await look('activity-groups');
  await tap(page, 'common.close');
  await logEntries(page, '10').first().click();
  await look('activity-entry');
  if (page.viewportSize().width < TABLET.width) await tap(page, 'common.close');
  await choose(page, 'activity.tabs.flags');
  await page.getByRole('button', { name: t('flags.seal_missing') }).waitFor();
  await look('flags');
  await page.getByRole('button', { name: t('flags.seal_missing') }).click();
  await page.getByRole('button', { name: t('history.receiptCopy') }).waitFor();
  await look('flagged-sale');
};

export const managing = async (page, look, server) => {
  await openTill(page);
  server.faults.reject({ status: 409, code: 'id_reused' });
  await sellForCash(page, 'MAI-101');
  await syncBadge(page).click();
  await tap(page, 'sync.resolve');
  await look('sync-resolve');
  await tap(page, 'common.close');
  await look('sync-error');
};

export const settings = async (page, look, server) => {
  const t = await wordsOf(page);
  await openModule(page, 'SwitchStore');
  await look('stores');
  server.faults.fail({ path: '/stores/store-2/catalog' });
  await page.getByTestId('store').last().click();
  await page.getByText(t('download.paused')).waitFor();
  await look('download');
  server.faults.clear();
  await page.getByTestId('open-Settings').waitFor({ timeout: 60_000 });
  await openReaderTest(page);
  await scan(page, ']C101030176204220031727063010L42');
  await testedTexts(page).waitFor();
  await look('reader-test');
  await goBack(page);
  await look('settings');
  await tap(page, 'settings.pin.change');
  await tap(page, 'common.save');
  await look('change-pin');
  await tap(page, 'common.close');
  await server.signIn('manager', { deviceId: 'other-till' });
  await tap(page, 'devices.title');
  await tap(page, 'devices.revoke');
  await look('revoke');
  await tap(page, 'common.close');
  await look('devices');
  await tap(page, 'devices.distrust');
  await tap(page, 'devices.trust');
  await look('trust');
  await tap(page, 'common.close');

  await signOut(page);
  await look('sign-in');
  await signIn(page, 'manager');
  await page.clock.setFixedTime(Date.now() + PAST_THE_SESSION_MS);
  await page.reload();
  await page.getByText(t('signIn.endedBy.expired')).waitFor();
  await look('session-expired');
  await goOffline(page);
  await enterCredentials(page, 'picker');
  await page.getByText(t('errors.connection_needed')).waitFor();
  await look('sign-in-offline');
};
