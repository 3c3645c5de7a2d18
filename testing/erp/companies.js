import { ROLES } from '../../rules/index.js';
import { saveUser } from '../../server/company/staff/users.js';
import { saveLocations } from '../../server/company/products/locations.js';
import { saveProducts } from '../../server/company/products/products.js';
import { decimal } from '../../server/erp/connectors/tryton/rpc.js';
import { moveStock } from '../../server/core/stock/moveStock.js';
import { createStore } from '../../server/company/stores/stores.js';
import { writeStore } from '../../server/core/db/writeStore.js';
import { saveDeliveries, savePickOrders } from '../../server/features/warehouse/documents.js';
import { startServer } from '../server.js';
import { startTryton } from '../tryton.js';
import { trytonBooks } from '../tryton/books.js';
import { BARCODES, PASSWORD } from '../tryton/company.js';
import { serverView } from './shop.js';

// Each function starts a server in front of the same small company, kept in another ERP. It gives the ERP's own
// `books`, what its administrator can do there, and `exchange()`, which brings both sides up to date.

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

/** `through(url)` may give another address for the server to reach Tryton by. */
export const startWithTryton = async ({ through = (url) => url, ...options } = {}) => {
  const tryton = await startTryton();
  const config = { ...tryton.settings, erpUrl: await through(tryton.url) };
  const server = await startServer({ demo: false, jobs: false, listen: false, config, ...options });
  const countPending = async () =>
    (await server.db.selectFrom('erp_postings').select('seq').where('state', '=', 'pending').execute())
      .length;
  // On a busy machine one round's turn may end before the queue does.
  const exchange = async () => {
    const before = await countPending();
    await server.services.jobs.run('erp');
    const left = await countPending();
    if (left > 0 && left < before) await exchange();
  };
  const edit = async (model, domain, values) => {
    const ids = await tryton.admin.search(model, domain, { active_test: false });
    await tryton.admin.run(model, 'write', ids, values);
  };
  const place = async (code) => (await tryton.admin.search('stock.location', [['code', '=', code]]))[0];
  const move = async (sku, quantity, from, to) => {
    const [product] = await tryton.admin.find('product.product', [['code', '=', sku]], ['default_uom']);
    const route = { from_location: await place(from), to_location: await place(to) };
    return { product: product.id, uom: product.default_uom, quantity, ...route };
  };
  await exchange();

  return {
    server,
    tryton,
    place,
    move,
    moveByHand: async (...what) =>
      tryton.admin.run('stock.move', 'do', [await tryton.admin.create('stock.move', await move(...what))]),
    config,
    edit,
    books: trytonBooks(tryton.admin),
    exchange,
    disableUser: (login) => edit('res.user', [['login', '=', login]], { active: false }),
    sellSoapAtThreeEuros: () =>
      edit('product.template', [['name', '=', 'Soap']], { list_price: decimal('2.5') }),
    stop: async () => {
      await server.stop();
      await tryton.close();
    },
  };
};
