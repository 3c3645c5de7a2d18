import { startCount, submitCount } from '../app/app/data/warehouse/counting.js';
import { setCountedQty } from '../app/app/data/warehouse/countLines.js';
import { writeStore } from '../server/core/db/writeStore.js';
import { saveDeliveries } from '../server/features/warehouse/documents.js';
import { startDevice } from '../testing/device.js';
import { bin, STORE_ID } from '../testing/warehouse.js';
import { expect, expectAccessible, goOffline, goOnline, test, waitUntilCached } from './fixtures.js';
import { expectSynced, openModule } from './pages/home.js';
import { scan } from './pages/reader.js';
import {
  deliveryLines,
  deliveryRow,
  editLine,
  openDelivery,
  saveLine,
  takePhoto,
  validateDelivery,
} from './pages/receiving.js';
import { signIn } from './pages/signIn.js';
import { lookUp, stockAt } from './pages/stockLookup.js';

test('a new delivery, a full count and another device’s stock change show with no tap', async ({
  page,
  server,
}) => {
  await signIn(page, 'manager');
  await openModule(page, 'ReceivingList');
  const sscc = '123456789012345675';
  const lines = [{ productId: 'epi-001', orderedQty: 3 }];
  await writeStore(server.services, STORE_ID, (write) =>
    saveDeliveries(write, [{ id: 'new', supplierName: 'Minoterie', noteRef: 'BL-77', sscc: [sscc], lines }]),
  );
  await expect(deliveryRow(page, 'BL-77')).toBeVisible();
  await expectAccessible(page);
  await scan(page, `]C100${sscc}`);
  await expect(deliveryLines(page)).toContainText('Farine');

  const { data, stop } = await startDevice({ server, username: 'counter' });
  await openModule(page, 'Till');
  const { id: countId } = await startCount(data, { kind: 'full', scanMode: false });
  await data.sync.once();
  await expect(page.getByText('A full count is in progress')).toBeVisible();

  await lookUp(page, 'EPI-001');
  await expect(stockAt(page, 'A-01')).toContainText(/Zone A.*Last movement.*12$/);
  await setCountedQty(data, { countId, productId: 'epi-001', locationId: bin('A-01').id, qty: '7' });
  await submitCount(data, { countId, uncounted: 'skip' });
  await data.sync.once();
  await expect(stockAt(page, 'A-01')).toContainText(/7$/);
  await expectAccessible(page);
  await stop();
});

test('a line and its photo survive a reload offline, and the shrunk photo reaches the server', async ({
  page,
  server,
}) => {
  await signIn(page, 'receiver');
  await waitUntilCached(page);
  await goOffline(page);
  await openDelivery(page, 'BL-1001');
  await editLine(page, 'Pâte à tartiner', { rejected: '4', reason: 'damaged' });
  await takePhoto(page);
  await expect(page.getByRole('button', { name: 'Retake' })).toBeVisible();
  await expectAccessible(page);
  await saveLine(page);

  await page.reload();
  await openDelivery(page, 'BL-1001');
  await expect(deliveryLines(page)).toContainText('Accepted 6 · Rejected 4Damaged · Photo');
  await validateDelivery(page);
  await goOnline(page);
  await expectSynced(page);

  const receiver = await server.signIn('receiver');
  const [{ lines }] = (await receiver.get('/deliveries', { status: 'validated' })).data.deliveries;
  const { jpegBase64 } = (await receiver.get(lines[0].photoUri, { encoding: 'base64' })).data;
  const size = await page.evaluate(async (base64) => {
    const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
    await image.decode();
    return [image.width, image.height];
  }, jpegBase64);
  expect(size).toEqual([1280, 320]);
});
