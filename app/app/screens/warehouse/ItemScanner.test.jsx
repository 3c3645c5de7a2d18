import { act, fireEvent, screen } from '@testing-library/react-native';
import { fillIn, openDevice, renderApp } from '../../../testing/renderApp';
import { startCount } from '../../data/warehouse/counting.js';
import { getCountSheet } from '../../data/warehouse/counts.js';
import { getDelivery } from '../../data/warehouse/deliveries.js';
import { PICK, putDocuments } from '../../data/warehouse/documents.js';
import { getPickOrder } from '../../data/warehouse/pickOrders.js';
import { scanStream } from '../../devices/scanStream';

// The product's own barcode, which holds no weight.
const APPLES = '2100001000004';
const productId = 'pri-101';

const scan = (code) => act(() => scanStream.scan(code, 'serial'));
const press = async (name) => {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
};

test('a count asks for the weight that a code lacks', async () => {
  const device = await openDevice({ username: 'counter' });
  const { data } = device;
  const { id: countId } = await startCount(data, { kind: 'cycle', scanMode: true, productIds: [productId] });
  await renderApp({ device, route: 'CountEntry', params: { countId } });
  await screen.findByTestId('count-line');
  await scan(APPLES);
  await press('7');
  await press('Save');
  expect((await getCountSheet(data, countId)).lines).toMatchObject([{ productId, countedQty: '7' }]);
});

test('so does a delivery, of goods that are not on its note too', async () => {
  const deliveryId = 'bl-1001';
  const { data } = await renderApp({
    username: 'receiver',
    route: 'ReceivingDetail',
    params: { deliveryId },
  });
  await screen.findByTestId('delivery-line');
  await scan(APPLES);
  await fillIn('Delivered (scanned total)', '7.5');
  await press('Save');
  const { lines } = await getDelivery(data, deliveryId);
  expect(lines.at(-1)).toMatchObject({ productId, acceptedQty: '7.5', lineStatus: 'not_ordered' });
});

test('and so does a pick, at a bin whose code is also a SKU', async () => {
  const device = await openDevice({ username: 'picker' });
  const { data } = device;
  const [storeId, orderId] = [data.storeId(), 'order'];
  const lines = [{ productId, locationId: 'bin', requestedQty: '9', pickedQty: '0' }];
  await data.db.transaction(async (tx) => {
    await tx.run("INSERT INTO locations (store_id, id, code, zone) VALUES (?, 'bin', 'EPI-001', '')", [
      storeId,
    ]);
    await putDocuments(tx, { storeId, kind: PICK, source: 'server' }, [
      { id: orderId, reference: 'CMD-1', type: 'customer', status: 'open', revision: 0, lines },
    ]);
  });
  await renderApp({ device, route: 'PickingRun', params: { orderId } });
  await screen.findByTestId('pick-step');
  await scan('EPI-001');
  await screen.findByText('At EPI-001: scan the item');
  await scan(APPLES);
  await press('7');
  await press('Save');
  await screen.findByText(/^That makes 7.* picked, and EPI-001 has 0.* on record/);
  await press('Yes, I picked that');
  expect((await getPickOrder(data, orderId)).lines).toMatchObject([{ pickedQty: '7' }]);
});
