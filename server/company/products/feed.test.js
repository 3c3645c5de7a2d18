import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApi } from '../../../testing/api.js';
import { writeStore } from '../../core/db/writeStore.js';
import { changeProducts } from './products.js';

test("a product's cost and supplier reach a manager's form, and no device's catalog", async (t) => {
  const { server, cashier, manager } = await openApi(t);
  const terms = { cost: '0.80', supplier: 'Papeterie du Nord' };
  await writeStore(server.services, 'store-1', (write) =>
    changeProducts(write, [{ id: 'mai-101', ...terms }]),
  );

  const { cost, supplier } = (await manager.get('/stores/store-1/products/mai-101')).data;
  assert.deepEqual({ cost, supplier }, terms);
  const { products } = (await cashier.get('/stores/store-1/catalog')).data;
  assert.ok(products.some(({ id }) => id === 'mai-101'));
  assert.doesNotMatch(JSON.stringify(products), /"(cost|supplier)":/);
});
