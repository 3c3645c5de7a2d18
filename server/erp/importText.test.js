import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getProducts } from '../../app/app/data/catalog/index.js';
import { openCart } from '../../app/app/data/till/cart.js';
import { LIMITS } from '../../rules/index.js';
import { openShop, salesOnServer } from '../../testing/shop.js';
import { listUsers } from '../company/staff/users.js';
import { getStores } from '../core/db/stores.js';
import { writeStore } from '../core/db/writeStore.js';
import { importUsers } from './importCompany.js';
import { importOrders } from './importOrders.js';
import { importProducts } from './importProducts.js';

const LONG = '🧾'.repeat(LIMITS.nameLength);

test('an ERP’s longest names and oddest prices stop no sale and no delivery, and its changes are logged once', async (t) => {
  const { server, device } = await openShop(t, { listen: false });
  const { services } = server;
  const product = { sku: LONG, name: LONG, barcodes: [], netPrice: '10', taxRate: '20', active: true };
  const users = (await listUsers(server.db)).map((user) =>
    user.id === 'cashier' ? { ...user, displayName: LONG } : user,
  );
  const delivery = {
    id: 'note',
    storeId: 'store-1',
    supplierName: LONG,
    noteRef: LONG,
    lines: [{ productId: 'long', orderedQty: '1' }],
  };
  const link = {
    services,
    change: (storeId, work) => writeStore(services, storeId, work),
    whenChanged: (name, rows, work) => work(),
    connector: {
      readUsers: async () => users,
      readOrders: async () => ({ deliveries: [delivery], orders: [] }),
      pullProducts: async ({ save }) => {
        await save([
          { ...product, id: 'long' },
          { ...product, id: 'negative', netPrice: '-1' },
        ]);
        return { cursor: null, complete: false };
      },
    },
  };
  const stores = await getStores(server.db, ['store-1']);
  for (const step of [importUsers, importProducts, importOrders]) {
    await step(link, stores);
    await step(link, stores);
  }

  const { data } = device;
  await data.sync.once();
  const products = await getProducts(data, ['long', 'negative']);
  const cart = await openCart(data);
  await assert.rejects(cart.add({ product: products.get('negative') }), { code: 'not_for_sale' });
  await cart.add({ product: products.get('long') });
  await cart.payCash('12.00');
  await data.sync.once();
  assert.equal((await salesOnServer(server))[0].cashierName, LONG.slice(0, LIMITS.nameLength));

  const manager = await server.signIn('manager');
  assert.ok((await manager.get('/deliveries')).data.deliveries.some(({ id }) => id === 'note'));
  for (const action of ['user.saved', 'catalog.imported', 'deliveries.imported']) {
    assert.equal((await manager.get('/audit', { action })).data.entries.length, 1, action);
  }
});
