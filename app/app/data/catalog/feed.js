import { IN_LIST, insertRows } from '../db/bulk.js';
import { keptUntilSwept } from '../db/staleRows.js';
import { foldWords } from './words.js';

const PRODUCT_COLUMNS = ['key', 'store_id', 'id', 'sku', 'active', 'quick_key', 'words', 'product'];

const codesOf = ({ barcodes, packs }) =>
  new Map([
    ...(packs ?? []).map(({ barcode, qty }) => [barcode, String(qty)]),
    ...barcodes.map((code) => [code, '1']),
  ]);

const deletePairs = (tx, table, column, pairs) =>
  tx.run(
    `DELETE FROM ${table} WHERE (${column}, product_key) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [JSON.stringify(pairs)],
  );

const deleteProducts = async (tx, where, params) => {
  const gone = await tx.all(`DELETE FROM products WHERE ${where} RETURNING key, words, product`, params);
  if (gone.length > 0) {
    const pairs = (listOf) => gone.flatMap((row) => listOf(row).map((text) => [text, row.key]));
    await deletePairs(
      tx,
      'product_words',
      'word',
      pairs((row) => row.words.split(' ')),
    );
    await deletePairs(
      tx,
      'product_codes',
      'code',
      pairs((row) => [...codesOf(JSON.parse(row.product)).keys()]),
    );
  }
  tx.touch('catalog');
};

const insertProducts = async (tx, storeId, products) => {
  let { key } = await tx.get('SELECT coalesce(max(key), 0) AS key FROM products');
  const rows = [];
  const codes = [];
  const keysByWord = Object.create(null);
  for (const product of products) {
    key += 1;
    const { id, sku, name, active, quickKey } = product;
    const words = new Set(foldWords(`${name} ${sku}`));
    for (const word of words) (keysByWord[word] ??= []).push(key);
    for (const [code, qty] of codesOf(product)) codes.push([code, key, qty]);
    rows.push([key, storeId, id, sku, active, Boolean(quickKey), ` ${[...words].join(' ')}`, product]);
  }
  await insertRows(tx, 'products', PRODUCT_COLUMNS, rows);
  await insertRows(tx, 'product_codes', ['code', 'product_key', 'qty'], codes);
  await tx.run(
    `INSERT INTO product_words (word, product_key)
     SELECT word.key, product.value FROM json_each(?) AS word, json_each(word.value) AS product`,
    [JSON.stringify(keysByWord)],
  );
};

const idsOf = (rows) => JSON.stringify(rows.map(({ id }) => id));
const present = (rows) => rows.filter(({ removed }) => !removed);

export const feed = {
  products: {
    reset: keptUntilSwept('products').reset,
    sweep: (tx, storeId) => deleteProducts(tx, 'store_id = ? AND stale', [storeId]),
    apply: async (tx, storeId, products) => {
      await deleteProducts(tx, `store_id = ? AND id ${IN_LIST}`, [storeId, idsOf(products)]);
      await insertProducts(tx, storeId, present(products));
    },
  },
  locations: {
    ...keptUntilSwept('locations', 'catalog'),
    apply: async (tx, storeId, locations) => {
      await tx.run(`DELETE FROM locations WHERE store_id = ? AND id ${IN_LIST}`, [storeId, idsOf(locations)]);
      const rows = present(locations).map(({ id, code, zone, barcode }) => [
        storeId,
        id,
        code,
        zone ?? '',
        barcode,
      ]);
      await insertRows(tx, 'locations', ['store_id', 'id', 'code', 'zone', 'barcode'], rows);
      tx.touch('catalog');
    },
  },
};
