import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bin, openWarehouse, STORE_ID } from '../../../../testing/warehouse.js';
import { startCount } from './counting.js';
import { scanCountItem } from './countLines.js';
import { scanPickItem, scanPickLocation } from './picking.js';
import { scanDeliveryItem } from './receiving.js';

test('every scan that changes a draft reaches the log, a refused one does not, and none shows in the badge', async (t) => {
  const { server, device } = await openWarehouse(t);
  const { data } = await device('manager');
  await data.session.chooseStore(STORE_ID);
  const [productId, orderId, location] = ['epi-001', 'cmd-1001', bin('A-01')];

  await scanDeliveryItem(data, { deliveryId: 'bl-1001', productId, qty: '6' });
  await scanPickLocation(data, { orderId, location });
  await scanPickItem(data, { orderId, productId, qty: '2' });
  await assert.rejects(scanPickItem(data, { orderId, productId, qty: '4' }), { code: 'more_than_requested' });
  const { id: countId } = await startCount(data, {
    kind: 'cycle',
    scanMode: true,
    locationIds: [location.id],
  });
  await scanCountItem(data, { countId, productId });
  assert.equal(data.sync.state.getState().pending, 0);

  assert.ok(await data.sync.once());
  const rows = await server.db
    .selectFrom('audit_entries')
    .select(['action', 'details'])
    .where('action', 'like', '%.item_scanned')
    .orderBy('action')
    .execute();
  assert.deepEqual(
    rows.map(({ action, details }) => ({ action, ...JSON.parse(details) })),
    [
      { action: 'count.item_scanned', productId, locationId: location.id, qty: '1' },
      { action: 'delivery.item_scanned', productId, noteRef: 'BL-1001', qty: '6' },
      { action: 'pick.item_scanned', productId, locationId: location.id, reference: 'CMD-1001', qty: '2' },
    ],
  );
});
