import { bin, FLOOR, serverStock } from '../../testing/warehouse.js';
import { expect, goOffline, goOnline, test } from '../fixtures.js';
import { countLines, countStatus, discrepancies, startCount, typeCount } from '../pages/counting.js';
import { expectSynced, goBack, syncBadge } from '../pages/home.js';
import { openOrder, orderRow, pickStatus, pickStep } from '../pages/picking.js';
import { scan, scanAll } from '../pages/reader.js';
import { deliveryLines, editLine, openDelivery, saveLine, validateDelivery } from '../pages/receiving.js';
import { signIn } from '../pages/signIn.js';
import { lookUp, stockTotal } from '../pages/stockLookup.js';
import { tap } from '../pages/till.js';

const SPREAD = '3017620422003';
const PEN = '4006381333931';
const FLOUR = '9520000010010';

const AMBER = 'rgb(254, 243, 199)';
const GREY = 'rgb(231, 229, 228)';

const expectBadge = (row, word, colour) =>
  expect(row.getByText(word, { exact: true }).locator('..')).toHaveCSS('background-color', colour);

for (const offline of [false, true]) {
  const start = async (page, username) => {
    await signIn(page, username);
    await expectSynced(page);
    if (offline) await goOffline(page);
  };
  const sync = async (page) => {
    if (offline) await expect(syncBadge(page)).toContainText('1 pending');
    await goOnline(page);
    await expectSynced(page);
  };

  test.describe(offline ? 'offline, then synced' : 'online', () => {
    test('check 6: 6 accepted and 4 damaged of 10 is amber, and adds 6 to stock', async ({
      page,
      server,
    }) => {
      const before = Number(await serverStock(server, 'epi-101', FLOOR));
      await start(page, 'receiver');
      await openDelivery(page, 'BL-1001');
      await editLine(page, 'Pâte à tartiner', { accepted: '6', rejected: '4', reason: 'damaged' });
      await saveLine(page);
      await expectBadge(deliveryLines(page), 'Partial', AMBER);
      await validateDelivery(page);
      await expectBadge(deliveryLines(page), 'Partial', AMBER);

      await lookUp(page, SPREAD);
      await expect(stockTotal(page)).toHaveText(String(before + 6));
      await sync(page);
      expect((await serverStock(server, 'epi-101', FLOOR)) - before).toBe(6);
      await expect(stockTotal(page)).toHaveText(String(before + 6));
    });

    test('check 7: an item that is not on the note adds a grey line', async ({ page, server }) => {
      const before = await serverStock(server, 'mai-101', FLOOR);
      await start(page, 'receiver');
      await openDelivery(page, 'BL-1001');
      await scan(page, PEN);
      await expect(deliveryLines(page)).toHaveCount(2);
      await expectBadge(deliveryLines(page).filter({ hasText: 'Surligneur' }), 'Not ordered', GREY);

      await validateDelivery(page, 'acceptUnchecked');
      await sync(page);
      expect((await serverStock(server, 'mai-101', FLOOR)) - before).toBe(1);
    });

    test('check 8: the wrong location is refused with a warning', async ({ page }) => {
      await start(page, 'picker');
      await openOrder(page, 'CMD-1001');
      await scan(page, 'LOC-B-02');
      await expect(page.getByRole('alert')).toContainText('Wrong location: B-02. Go to A-01.');
      await scan(page, FLOUR);
      await expect(page.getByRole('alert')).toContainText('Scan location A-01 first.');
      await expect(pickStep(page)).toContainText('Still to pick: 5');
    });

    test('check 9: 3 picked of 5 confirms as partial', async ({ page, server }) => {
      await start(page, 'picker');
      await openOrder(page, 'CMD-1001');
      await scanAll(page, ['LOC-A-01', FLOUR, FLOUR, FLOUR]);
      await expect(pickStep(page)).toContainText('Still to pick: 2');
      await tap(page, 'warehouse.picking.confirm');
      await tap(page, 'warehouse.picking.confirmPartial');
      await expectBadge(pickStatus(page), 'Partial', AMBER);

      await sync(page);
      await goBack(page);
      await expectBadge(orderRow(page, 'CMD-1001'), 'Partial', AMBER);
      expect(await serverStock(server, 'epi-001', bin('A-01'))).toBe('9');
    });

    test('check 10: 10 counted of 12 is flagged as -2 in the review', async ({ page, server }) => {
      await start(page, 'counter');
      await startCount(page, { locations: ['A-01'], mode: 'manual' });
      await typeCount(page, 'Farine', '10');
      await expect(countLines(page).filter({ hasText: '12' })).toHaveCount(0);
      await tap(page, 'warehouse.counting.submit');
      await expect(page.getByRole('dialog', { name: '3 items are not counted' })).toContainText('Sucre');
      await tap(page, 'warehouse.counting.skipUncounted');
      await expect(discrepancies(page)).toHaveText([/Expected 12 · Counted 10−2Discrepancy/]);

      await sync(page);
      await expect(countStatus(page)).toContainText('Synced');
      expect(await serverStock(server, 'epi-001', bin('A-01'))).toBe('10');
    });
  });
}
