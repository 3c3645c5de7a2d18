import assert from 'node:assert/strict';
import { test } from 'node:test';
import { foreignSale } from '../../../../testing/history.js';
import { openShop } from '../../../../testing/shop.js';
import { listEntries } from '../history/list.js';
import { storeEntries } from '../ledger/storeEntry.js';
import { feed } from './feed.js';
import { searchProducts } from './index.js';
import { migration } from './searchMigration.js';

test('words that were stored with ł or ı are found by their plain letters after the upgrade', async (t) => {
  const { data } = (await openShop(t, { listen: false })).device;
  const product = { id: 'z', sku: 'Z1', name: 'Żubrówka Biała', barcodes: ['5900343001892'], active: true };
  const lines = [{ productId: 'z', name: product.name, qty: '1', unitPrice: '5.00' }];
  const record = { taxes: [], currency: 'EUR', ...foreignSale('sale', { lines }).payload };
  const apply = (products) => data.db.transaction((tx) => feed.products.apply(tx, data.storeId(), products));
  const found = async (text) =>
    (await searchProducts(data, text)).map(({ id, isNear }) => (isNear ? 'near' : id));
  const sold = async (search) => (await listEntries(data, { search })).entries.map(({ id }) => id);
  const pens = await found('surligneur');

  await apply([product]);
  await data.db.transaction(async (tx) => {
    await storeEntries(tx, data.store(), [{ kind: 'sale', record }]);
    // As the first release folded them.
    await tx.exec(`DROP INDEX product_codes_by_end;
      UPDATE products SET words = replace(words, 'biala', 'biała');
      UPDATE history_rows SET words = replace(words, 'biala', 'biała');
      UPDATE product_words SET word = 'biała' WHERE word = 'biala';
      UPDATE history_words SET word = 'biała' WHERE word = 'biala'`);
  });
  assert.deepEqual([await found('biala'), await sold('biala')], [['near'], []]);

  await data.db.transaction(migration);
  for (const text of ['biala', 'zubrowka biała']) {
    assert.deepEqual([await found(text), await sold(text)], [['z'], ['sale']], text);
  }
  assert.ok(pens.length > 0);
  assert.deepEqual([await found('surligneur'), await found('001892')], [pens, ['z']]);

  await apply([{ id: 'z', removed: true }]);
  assert.deepEqual(await data.db.all("SELECT * FROM product_words WHERE word LIKE 'bia%'"), []);
});
