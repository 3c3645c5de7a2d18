import { ROLES } from '../../rules/index.js';
import { saveUser } from '../../server/company/staff/users.js';
import { saveLocations } from '../../server/company/products/locations.js';
import { saveProducts } from '../../server/company/products/products.js';
import { moveStock } from '../../server/core/stock/moveStock.js';
import { createStore } from '../../server/company/stores/stores.js';
import { writeStore } from '../../server/core/db/writeStore.js';
import { saveDeliveries, savePickOrders } from '../../server/features/warehouse/documents.js';
import { startServer } from '../server.js';
import { BARCODES, PASSWORD } from './company.js';
import { serverView } from './shop.js';

/** The test company, kept by the server itself. */
export const startWithBuiltIn = async () => {
  const server = await startServer({ demo: false, jobs: false, listen: false });
  const { services } = server;
  const change = (apply) => writeStore(services, 'shop', apply);
  const product = (id, name, price, taxRate, unit) => ({
    id,
    sku: id.toUpperCase(),
    barcodes: [BARCODES[id]],
    name,
    price,
    taxRate,
    unit,
  });
  const stock = (productId, locationId, qty) => ({
    productId,
    locationId,
    qty,
    kind: 'opening',
    sourceId: 'test',
  });
  const soapFrom = (locationId, requestedQty) => [{ productId: 'soap', locationId, requestedQty }];

  await createStore(services, { id: 'shop', name: 'Shop', salesLocationId: 'floor' });
  await createStore(services, { id: 'depot', name: 'Depot' });
  await saveUser(services, { id: 'cashier', password: PASSWORD, roles: ['cashier'], storeIds: ['shop'] });
  await saveUser(services, { id: 'manager', password: PASSWORD, roles: ROLES, storeIds: ['shop', 'depot'] });
  await change(async (write) => {
    await saveLocations(write, [
      { id: 'floor', code: 'FLOOR' },
      { id: 'bin', code: 'A-01' },
    ]);
    await saveProducts(write, [
      product('coffee', 'Coffee 250 g', '4.20', '5.5'),
      product('soap', 'Soap', '2.49', '20'),
      product('apples', 'Apples', '2.99', '5.5', 'kg'),
    ]);
    await moveStock(write, [
      stock('coffee', 'floor', '12'),
      stock('soap', 'floor', '20'),
      stock('apples', 'floor', '8.5'),
      stock('soap', 'bin', '40'),
    ]);
    const lines = [{ productId: 'coffee', orderedQty: '10' }];
    await saveDeliveries(write, [
      { id: 'purchase', supplierName: 'Test supplier', noteRef: 'BL-1001', lines },
    ]);
    await savePickOrders(write, [
      { id: 'web', type: 'customer', lines: soapFrom('floor', '5') },
      { id: 'refill', type: 'internal', lines: soapFrom('bin', '6') },
    ]);
  });

  return {
    server,
    books: serverView(server, 'shop'),
    exchange: () => services.jobs.run('erp'),
    disableUser: (id) => saveUser(services, { id, active: false }),
    sellSoapAtThreeEuros: () =>
      change((write) => saveProducts(write, [product('soap', 'Soap', '3.00', '20')])),
    stop: () => server.stop(),
  };
};
