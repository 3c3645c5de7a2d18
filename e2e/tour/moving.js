import { expect } from '@playwright/test';
import { DAY_MS } from '../../rules/index.js';
import { writeStore } from '../../server/core/db/writeStore.js';
import { savePickOrders } from '../../server/features/warehouse/documents.js';
import { discrepancies, startCount, typeCount } from '../pages/counting.js';
import { expectSynced, goBack, openModule } from '../pages/home.js';
import { enterNumber, frontDialog } from '../pages/keypad.js';
import { openOrder } from '../pages/picking.js';
import { scan, scanAll } from '../pages/reader.js';
import { lookUp } from '../pages/stockLookup.js';
import {
  chooseChip,
  chooseInField,
  openOperation,
  operationLines,
  recentOperations,
  saveOperation,
} from '../pages/stockOperation.js';
import { tap } from '../pages/till.js';

const FLOUR = '9520000010010';
const PEN = '4006381333931';

const labelOf = (server, gtin, lot, inDays) => {
  const day = new Date(server.clock.now() + inDays * DAY_MS).toISOString();
  return `]C1010${gtin}17${day.slice(2, 10).replaceAll('-', '')}10${lot}`;
};

export const moving = async (page, look, server) => {
  await openOperation(page, 'receive');
  await scanAll(page, [labelOf(server, FLOUR, 'L41', -9), labelOf(server, FLOUR, 'L42', 4), PEN]);
  await expect(operationLines(page)).toHaveCount(2);
  await look('operation-receive');
  await operationLines(page).filter({ hasText: 'Farine' }).click();
  await frontDialog(page).waitFor();
  await look('operation-line');
  await enterNumber(page, '12');
  await tap(page, 'moves.save.receive');
  await frontDialog(page).waitFor();
  await look('operation-expired');
  await tap(page, 'lots.acceptExpired');
  await recentOperations(page).waitFor();

  await openOperation(page, 'send');
  await chooseInField(page, 'moves.toLabel', 'Halle des Pros');
  await scanAll(page, ['LOC-A-01', PEN]);
  await operationLines(page).waitFor();
  await tap(page, 'moves.save.send');
  await frontDialog(page).waitFor();
  await look('operation-overdrawn');
  await tap(page, 'moves.confirmOverdrawn');
  await recentOperations(page).waitFor();
  await expectSynced(page);
  await look('operation-sent');

  await lookUp(page, FLOUR);
  await page.getByTestId('stock-elsewhere').waitFor();
  await look('stock-manager');
  await tap(page, 'moves.kinds.writeOff');
  await look('stock-where-from');
  await frontDialog(page).getByRole('button', { name: 'A-01' }).click();
  await enterNumber(page, '2');
  await chooseInField(page, 'moves.reason', /Damaged|Casse/);
  await look('operation-write-off');
  await saveOperation(page, 'writeOff');
  await goBack(page);
  await chooseChip(page, 'warehouse.stock.views.expiring');
  await page.getByTestId('lot-line').first().waitFor();
  await look('stock-expiring');
  await chooseChip(page, 'warehouse.stock.views.lot');
  await scan(page, 'L42');
  await page.getByTestId('lot-line').waitFor();
  await look('stock-lot');
  await chooseChip(page, 'warehouse.stock.views.labels');
  await scanAll(page, [FLOUR, 'LOC-A-01']);
  await expect(page.getByTestId('label-line')).toHaveCount(2);
  await look('stock-labels');

  const order = {
    id: 'pens',
    reference: 'CMD-2001',
    type: 'customer',
    lines: [{ productId: 'mai-101', requestedQty: 23 }],
  };
  await writeStore(server.services, 'store-1', (write) => savePickOrders(write, [order]));
  await openOrder(page, order.reference);
  await expect(page.getByTestId('pick-step')).toContainText(/2 \w+ \w+ 10 \+ 3/);
  await look('pick-cases');

  await openModule(page, 'CountSetup');
  await startCount(page, { locations: ['Zone A'], mode: 'manual' });
  await typeCount(page, 'Farine', '7');
  await tap(page, 'warehouse.counting.submit');
  await tap(page, 'warehouse.counting.skipUncounted');
  await discrepancies(page).waitFor();
  await openModule(page, 'CountSetup');
  await page.getByTestId('store-count').scrollIntoViewIfNeeded();
  await look('store-counts');
  await page.getByTestId('store-count').click();
  await expect(discrepancies(page)).toContainText('€');
  await look('store-count');
};
