import { expect } from '@playwright/test';
import { goOffline } from '../fixtures.js';
import { countLines, discrepancies, startCount, typeCount } from '../pages/counting.js';
import { openModule } from '../pages/home.js';
import { orderRow, pickStatus, pickStep } from '../pages/picking.js';
import { scan, scanAll } from '../pages/reader.js';
import { deliveryLines, deliveryRow, editLine, saveLine } from '../pages/receiving.js';
import { stockTotal } from '../pages/stockLookup.js';
import { tap } from '../pages/till.js';

const PEN = '4006381333931';
const PASTA = '9520000010096';

export const receiving = async (page, look) => {
  await look('home-receiver');
  await openModule(page, 'ReceivingList');
  await deliveryRow(page, 'BL-1002').waitFor();
  await look('deliveries');
  await deliveryRow(page, 'BL-1002').click();
  await editLine(page, 'Lait', { accepted: '42', rejected: '6', reason: 'damaged' });
  await look('delivery-line');
  await saveLine(page);
  await editLine(page, 'Beurre', { accepted: '20' });
  await saveLine(page);
  await look('delivery');
  await scan(page, PEN);
  await deliveryLines(page).filter({ hasText: 'Surligneur' }).waitFor();
  await tap(page, 'warehouse.receiving.validate');
  await look('delivery-unchecked');
  await goOffline(page);
  await tap(page, 'warehouse.receiving.acceptUnchecked');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await look('delivery-validated');

  await openModule(page, 'StockLookup');
  await look('stock-empty');
  await scan(page, PASTA);
  await stockTotal(page).filter({ hasText: /\d/ }).waitFor();
  await look('stock');
};

export const picking = async (page, look) => {
  await openModule(page, 'PickingList');
  await orderRow(page, 'CMD-1002').waitFor();
  await look('orders');
  await orderRow(page, 'CMD-1002').click();
  await pickStep(page).waitFor();
  await scan(page, 'LOC-C-02');
  await page.getByRole('alert').waitFor();
  await look('pick-wrong-location');
  await scanAll(page, ['LOC-A-03', PASTA, PASTA]);
  await expect(pickStep(page)).toContainText(/:\s4/);
  await look('pick');
  await tap(page, 'warehouse.picking.confirm');
  await look('pick-short');
  await tap(page, 'warehouse.picking.confirmPartial');
  await pickStatus(page).waitFor();
  await look('pick-confirmed');
};

export const counting = async (page, look) => {
  await openModule(page, 'CountSetup');
  await page.getByRole('checkbox', { name: 'A-01' }).waitFor();
  await look('count-setup');
  await startCount(page, { locations: ['A-01'], mode: 'manual' });
  await typeCount(page, 'Farine', '10');
  await typeCount(page, 'Sucre', '13');
  await countLines(page).first().scrollIntoViewIfNeeded();
  await look('count');
  await tap(page, 'warehouse.counting.submit');
  await look('count-uncounted');
  await tap(page, 'warehouse.counting.skipUncounted');
  await discrepancies(page).first().waitFor();
  await look('count-review');
};
