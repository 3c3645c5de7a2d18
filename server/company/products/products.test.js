import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApi } from '../../../testing/api.js';
import { writeStore } from '../../core/db/writeStore.js';
import { changeProducts, getProducts } from './products.js';

const BY = { userId: 'manager', deviceId: 'office' };
const CIDER = { id: 'cider', sku: 'CIDER', name: 'Cidre', price: '3.105', taxRate: '20' };
const MORE = {
  category: 'Cave',
  cost: '1.80',
  supplier: 'Cidrerie',
  minStock: '6',
  deposit: '0.30',
  ageLimit: 18,
  mealVoucher: 'food',
  kind: 'service',
  keepsStock: false,
  openPrice: true,
  netContent: { qty: '75', unit: 'cl' },
  unit: 'l',
};

const openCatalog = async (t) => {
  const { server } = await openApi(t);
  return {
    db: server.db,
    change: (fields) =>
      writeStore(server.services, 'store-1', (write) => changeProducts(write, [fields], BY)),
    read: async () => {
      const { updatedAt: _, ...product } = (await getProducts(server.db, 'store-1', ['cider'])).get('cider');
      return product;
    },
  };
};

test('a product keeps its optional fields until null clears them, and the log has the old values', async (t) => {
  const { db, change, read } = await openCatalog(t);
  const plain = { ...CIDER, active: true, barcodes: [] };
  await change({ ...CIDER, ...MORE });
  await change({ id: 'cider', deposit: '0.30' });
  assert.deepEqual(await read(), { ...plain, ...MORE });
  await change({ id: 'cider', ...Object.fromEntries(Object.keys(MORE).map((field) => [field, null])) });
  assert.deepEqual(await read(), plain);

  const rows = await db
    .selectFrom('audit_entries')
    .selectAll()
    .where('entity_id', '=', 'cider')
    .orderBy('action')
    .execute();
  assert.deepEqual(
    rows.map(({ action, details }) => [action, JSON.parse(details).before]),
    [
      ['catalog.product_added', undefined],
      ['catalog.product_changed', MORE],
    ],
  );
});

test('a wrong value is refused by its field', async (t) => {
  const { change } = await openCatalog(t);
  const wrong = [
    ['deposit', { deposit: '0.205' }],
    ['cost', { cost: '-1' }],
    ['ageLimit', { ageLimit: 17.5 }],
    ['unit', { unit: 'pint' }],
    ['kind', { kind: 'deposit' }],
    ['mealVoucher', { mealVoucher: 'yes' }],
    ['netContent.qty', { netContent: { qty: '0', unit: 'g' } }],
    ['packs.0.qty', { packs: [{ barcode: '1', qty: '0' }] }],
  ];
  for (const [field, fields] of wrong)
    await assert.rejects(change({ ...CIDER, ...fields }), { code: 'invalid', details: { field } });
});
