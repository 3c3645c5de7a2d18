import { once } from 'node:events';
import { linkTestTerminal } from '../testing/cardShop.js';
import { salesOnServer } from '../testing/shop.js';
import { expect, test } from './fixtures.js';
import { expectSynced } from './pages/home.js';
import { openPayment, payBy, remaining } from './pages/payment.js';
import { signIn } from './pages/signIn.js';
import { addItems, openTill, receipt, sellForCash, skipReceipt, tap } from './pages/till.js';

/** Chromium on a profile that is really on disk, with a way to `kill -9` every one of its processes. */
const launch = async ({ playwright, launchOptions, viewport, server }, profile) => {
  const options = { ...launchOptions, viewport, locale: 'en-GB', baseURL: server.url };
  const context = await playwright.chromium.launchPersistentContext(profile, options);
  await context.addInitScript(() => {
    localStorage.preferences ??= JSON.stringify({ state: { language: 'en' }, version: 0 });
  });
  const kill = async () => {
    const session = await context.browser().newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const closed = once(context, 'close');
    // Playwright starts the browser as the leader of a process group of its own.
    process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
    await closed;
  };
  return { context, page: context.pages()[0], kill };
};

test('kill -9 of the browser in the middle of a card payment loses nothing and charges once', async ({
  playwright,
  launchOptions,
  viewport,
  server,
}, testInfo) => {
  const start = () => launch({ playwright, launchOptions, viewport, server }, testInfo.outputPath('profile'));
  const endings = [];
  const terminal = await linkTestTerminal({ after: (ending) => endings.push(ending) }, server);
  terminal.behaviour = 'stall';
  server.faults.fail();

  const first = await start();
  await signIn(first.page);
  await openTill(first.page);
  await sellForCash(first.page, '4006381333931');
  await addItems(first.page, 'CAV-009');
  await openPayment(first.page);
  await payBy(first.page, 'cash', '20');
  await expect(remaining(first.page)).toHaveText('€30.00');
  await payBy(first.page, 'card');
  await terminal.asked();
  await first.kill();

  await terminal.answer('approve');
  server.faults.clear();
  const { page, context } = await start();
  await page.goto('/');
  await page.getByTestId('open-Till').click();
  await tap(page, 'receipts.preview');
  await expect(await receipt(page)).toContainText('30.00');
  await skipReceipt(page);
  await expectSynced(page);

  const sales = await salesOnServer(server);
  expect(
    sales.map(({ payments }) => payments.map(({ method, amount }) => `${method} ${amount}`)).sort(),
  ).toEqual([['cash 2.00'], ['cash 20.00', 'card 30.00']]);
  expect(terminal.requests).toHaveLength(1);
  await context.close();
  for (const ending of endings) await ending();
});
