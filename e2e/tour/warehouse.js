import { expect } from '@playwright/test';
import { writeStore } from '../../server/core/db/writeStore.js';
import { saveDeliveries } from '../../server/features/warehouse/documents.js';
import { goOffline } from '../fixtures.js';
import { countLines, discrepancies, startCount, typeCount } from '../pages/counting.js';
import { openModule } from '../pages/home.js';
import { frontDialog } from '../pages/keypad.js';
import { orderRow, pickStatus, pickStep } from '../pages/picking.js';
import { scan, scanAll } from '../pages/reader.js';
import { deliveryLines, deliveryRow, editLine, saveLine, takePhoto } from '../pages/receiving.js';
import { stockTotal } from '../pages/stockLookup.js';
import { button, tap } from '../pages/till.js';
import { wordsOf } from '../pages/words.js';

const PEN = '4006381333931';
const PASTA = '9520000010096';

export const receiving = async (page, look, server) => {
  await look('home-receiver');
  await openModule(page, 'ReceivingList');
  await deliveryRow(page, 'BL-1002').waitFor();
  await look('deliveries');
  const namesake = {
    id: 'namesake',
    supplierName: 'Papeterie du Nord',
    noteRef: 'BL-1002',
    lines: [{ productId: 'mai-101', orderedQty: '5' }],
  };
  await writeStore(server.services, 'store-1', (write) => saveDeliveries(write, [namesake]));
  await deliveryRow(page, namesake.supplierName).waitFor();
  await scan(page, 'BL-1002');
  await frontDialog(page).waitFor();
  await look('which-delivery');
  await deliveryRow(frontDialog(page), 'Laiterie').click();
  await editLine(page, 'Lait', { accepted: '42', rejected: '6', reason: 'damaged' });
  await look('delivery-line');
  await tap(page, 'common.close');
  await look('delivery-line-unsaved');
  await tap(page, 'warehouse.receiving.keepEditing');
  await takePhoto(page);
  await (await button(page, 'warehouse.receiving.retakePhoto')).waitFor();
  await saveLine(page);
  await editLine(page, 'Beurre', { accepted: '20' });
  await saveLine(page);
  await look('delivery');
  await tap(page, 'warehouse.findItem');
  await frontDialog(page).getByRole('textbox').fill('beurre');
  await frontDialog(page).getByText('Beurre doux').waitFor();
  await look('find-item');
  await tap(page, 'common.close');
  await tap(page, 'warehouse.discard');
  await look('discard');
  await tap(page, 'common.close');
  await scan(page, PEN);
  await deliveryLines(page).filter({ hasText: 'Surligneur' }).waitFor();
  await tap(page, 'warehouse.receiving.validate');
  await look('delivery-unchecked');
  await goOffline(page);
  await tap(page, 'warehouse.receiving.acceptUnchecked');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await look('delivery-validated');
  await deliveryLines(page).filter({ hasText: 'Lait' }).click();
  await frontDialog(page).locator('img').waitFor({ state: 'attached' });
  await look('delivery-photo');
  await tap(page, 'common.close');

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
  await page.getByRole('button', { name: (await wordsOf(page))('warehouse.picking.any.status') }).click();
  await look('order-status');
  await tap(page, 'common.close');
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
  await page
    .getByRole('button', { name: (await wordsOf(page))('warehouse.counting.changeLocation') })
    .click();
  await frontDialog(page).getByText('A-01').waitFor();
  await look('count-locations');
  await tap(page, 'common.close');
  await tap(page, 'warehouse.counting.submit');
  await look('count-uncounted');
  await tap(page, 'warehouse.counting.skipUncounted');
  await discrepancies(page).first().waitFor();
  await look('count-review');
};
