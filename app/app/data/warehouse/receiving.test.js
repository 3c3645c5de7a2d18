import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GS, LIMITS } from '../../../../rules/index.js';
import { saveDeliveries } from '../../../../server/features/warehouse/documents.js';
import {
  deviceStock,
  FLOOR,
  openWarehouse,
  resolveAsManager,
  syncUntilFailed,
} from '../../../../testing/warehouse.js';
import { listQueue } from '../outbox/queue.js';
import { findDeliveries, getDelivery, listDeliveries } from './deliveries.js';
import { readPhoto } from './photos.js';
import {
  discardDelivery,
  removeDeliveryLine,
  saveDeliveryLine,
  scanDeliveryItem,
  validateDelivery,
} from './receiving.js';

const deliveryId = 'bl-1001';
const productId = 'epi-101';
const line = { deliveryId, productId };
const SIX_OF_TEN = { ...line, acceptedQty: '6', rejectedQty: '4', reason: 'damaged' };
const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xe0, 1, 2, 3, 0xff, 0xd9]).toString('base64');

const open = async (t) => {
  const shop = await openWarehouse(t);
  const before = Number(await shop.stock(productId, FLOOR));
  return {
    ...shop,
    clerk: await shop.device('receiver'),
    rise: async (device) =>
      Number(await (device ? deviceStock(device, productId, FLOOR) : shop.stock(productId, FLOOR))) - before,
  };
};

const linesOf = async ({ data }, id = deliveryId) => (await getDelivery(data, id)).lines;

test('6 accepted and 4 damaged of 10, offline and across a restart, adds 6 to stock once', async (t) => {
  const { clerk, rise, server } = await open(t);
  clerk.network.offline = true;
  await saveDeliveryLine(clerk.data, SIX_OF_TEN);
  await clerk.restart();
  assert.equal((await listDeliveries(clerk.data))[0].status, 'in_progress');
  assert.equal((await linesOf(clerk))[0].lineStatus, 'partial');
  assert.equal(await rise(clerk), 0);

  await Promise.all([
    validateDelivery(clerk.data, { deliveryId }),
    validateDelivery(clerk.data, { deliveryId }),
  ]);
  assert.equal((await listQueue(clerk.data)).length, 1);
  assert.deepEqual([await rise(clerk), (await getDelivery(clerk.data, deliveryId)).unsent], [6, true]);
  await assert.rejects(scanDeliveryItem(clerk.data, line), { code: 'delivery_locked' });

  clerk.network.offline = false;
  await clerk.data.sync.push();
  assert.equal((await getDelivery(clerk.data, deliveryId)).status, 'validated');
  await clerk.data.sync.pull();
  assert.deepEqual([await rise(), await rise(clerk)], [6, 6]);
  const logged = await server.db
    .selectFrom('audit_entries')
    .select('action')
    .where('entity_id', '=', deliveryId)
    .execute();
  assert.deepEqual(logged.map(({ action }) => action).sort(), [
    'delivery.line_changed',
    'delivery.started',
    'delivery.validated',
  ]);
});

test('figures that break a rule are refused and start nothing', async (t) => {
  const { clerk } = await open(t);
  for (const [figures, code] of [
    [{ acceptedQty: '7' }, 'more_than_delivered'],
    [{ reason: null }, 'rejection_needs_reason'],
    [{ rejectedQty: '0' }, 'reason_needs_rejection'],
    [{ acceptedQty: '2.5' }, 'quantity_not_whole'],
    [{ acceptedQty: '-1' }, 'quantity_invalid'],
    [{ photo: { jpegBase64: 'bm90IGEgSlBFRw==' } }, 'invalid'],
    [{ photo: { jpegBase64: `/9j/${'A'.repeat(LIMITS.photoBytes * 2)}` } }, 'invalid'],
  ]) {
    await assert.rejects(saveDeliveryLine(clerk.data, { ...SIX_OF_TEN, ...figures }), { code });
  }
  assert.equal((await getDelivery(clerk.data, deliveryId)).status, 'expected');
});

test('scans count up from zero, and the total can be typed over', async (t) => {
  const { clerk } = await open(t);
  assert.equal((await linesOf(clerk))[0].scannedQty, '10');
  await scanDeliveryItem(clerk.data, line);
  await scanDeliveryItem(clerk.data, line);
  assert.equal((await linesOf(clerk))[0].scannedQty, '2');
  await assert.rejects(saveDeliveryLine(clerk.data, SIX_OF_TEN), { code: 'more_than_delivered' });
  await saveDeliveryLine(clerk.data, { ...line, scannedQty: '12', acceptedQty: '12' });
  assert.equal((await linesOf(clerk))[0].lineStatus, 'accepted');
});

test('an item that is not on the note gets a not-ordered line, which can be taken back', async (t) => {
  const { clerk } = await open(t);
  await scanDeliveryItem(clerk.data, { deliveryId, productId: 'mai-101', qty: '10' });
  const [, added] = await linesOf(clerk);
  assert.deepEqual(
    [added.name, added.acceptedQty, added.lineStatus],
    ['Surligneur jaune', '10', 'not_ordered'],
  );
  await removeDeliveryLine(clerk.data, { deliveryId, productId: 'mai-101' });
  assert.equal((await linesOf(clerk)).length, 1);
});

for (const [unchecked, expected] of [
  ['accept', 10],
  ['missing', 0],
]) {
  test(`a line that nobody checked is asked about, and "${unchecked}" adds ${expected}`, async (t) => {
    const { clerk, rise } = await open(t);
    await assert.rejects(validateDelivery(clerk.data, { deliveryId }), { code: 'lines_unchecked' });
    await validateDelivery(clerk.data, { deliveryId, unchecked });
    assert.ok(await clerk.data.sync.once());
    assert.equal(await rise(), expected);
  });
}

test('a note is found by its reference, its QR code or an SSCC', async (t) => {
  const { clerk } = await open(t);
  const [sscc] = (await getDelivery(clerk.data, deliveryId)).sscc;
  for (const text of [
    'BL-1001',
    ' bl-1001 ',
    'https://example.test/notes?ref=BL-1001',
    sscc,
    `]C100${sscc}`,
    `${GS}00${sscc}`,
    `(00)${sscc}`,
  ]) {
    assert.deepEqual(
      (await findDeliveries(clerk.data, text)).map(({ id }) => id),
      [deliveryId],
      text,
    );
  }
  await assert.rejects(findDeliveries(clerk.data, '123456789012345676'), { code: 'code_misread' });
  for (const text of ['123456789012345675', 'BL-100', 'BL-2001']) {
    await assert.rejects(findDeliveries(clerk.data, text), { code: 'delivery_not_found' });
  }
});

test('the second device to validate is a conflict that keeps its figures until a manager resolves it', async (t) => {
  const { clerk, device, rise } = await open(t);
  const second = await device('receiver');
  await validateDelivery(clerk.data, { deliveryId, unchecked: 'accept' });
  await saveDeliveryLine(second.data, SIX_OF_TEN);
  await validateDelivery(second.data, { deliveryId });
  await clerk.data.sync.once();

  await second.data.sync.once();
  assert.deepEqual([(await getDelivery(second.data, deliveryId)).refused, await rise(second)], [true, 10]);

  const [item] = await syncUntilFailed(second);
  assert.equal(item.lastError.code, 'delivery_conflict');
  assert.equal(await rise(), 10);
  const kept = await getDelivery(second.data, deliveryId);
  assert.deepEqual([kept.refused, kept.lines[0].acceptedQty], [true, '6']);

  await resolveAsManager(second, item);
  const settled = await getDelivery(second.data, deliveryId);
  assert.deepEqual([settled.refused, settled.lines[0].acceptedQty, await rise(second)], [false, '10', 10]);
});

test('the feed never overwrites a draft, whether the delivery was validated elsewhere or withdrawn', async (t) => {
  const { clerk, device, write } = await open(t);
  await saveDeliveryLine(clerk.data, SIX_OF_TEN);
  await scanDeliveryItem(clerk.data, { deliveryId: 'bl-1003', productId: 'mai-101' });
  const other = await device('receiver');
  await validateDelivery(other.data, { deliveryId, unchecked: 'accept' });
  await other.data.sync.once();
  await write((w) =>
    saveDeliveries(
      w,
      ['bl-1002', 'bl-1003'].map((id) => ({ id, removed: true })),
    ),
  );
  await clerk.data.sync.once();

  const listed = await listDeliveries(clerk.data);
  assert.deepEqual(
    listed.map(({ id, status, overtaken }) => [id, status, overtaken]),
    [
      ['bl-1001', 'in_progress', true],
      ['bl-1003', 'in_progress', true],
    ],
  );
  assert.equal((await linesOf(clerk))[0].acceptedQty, '6');
  await discardDelivery(clerk.data, { deliveryId });
  assert.equal((await linesOf(clerk))[0].acceptedQty, '10');
  await validateDelivery(clerk.data, { deliveryId: 'bl-1003', unchecked: 'missing' });
  assert.equal((await syncUntilFailed(clerk))[0].lastError.code, 'delivery_withdrawn');
});

test('a photo taken offline reaches the server and another device', async (t) => {
  const { clerk, device, server } = await open(t);
  clerk.network.offline = true;
  await saveDeliveryLine(clerk.data, { ...SIX_OF_TEN, photo: { jpegBase64: JPEG } });
  await validateDelivery(clerk.data, { deliveryId });
  const [{ photoId }] = await linesOf(clerk);
  assert.equal(await readPhoto(clerk.data, photoId), JPEG);

  clerk.network.offline = false;
  await clerk.data.sync.once();
  const manager = await device('manager');
  const [{ photoUri }] = await linesOf(manager);
  assert.equal(await readPhoto(manager.data, photoId), JPEG);
  assert.equal((await (await server.signIn('manager')).get(photoUri)).headers['content-type'], 'image/jpeg');
  assert.equal((await (await server.signIn('cashier')).get(photoUri)).status, 403);
});

test('a cashier cannot receive', async (t) => {
  const { device } = await open(t);
  await assert.rejects(scanDeliveryItem((await device('cashier')).data, line), { code: 'forbidden' });
});
