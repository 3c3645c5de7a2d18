import { IN_LIST, insertRows, keptUntilSwept } from '../db/bulk.js';
import { addWords, removeWords, wordsToIndex } from './wordIndex.js';
import { foldWords } from './words.js';

const PRODUCT_COLUMNS = 'key store_id id sku active quick_key category deposit words product'.split(' ');

// Where a code is both a pack's and the product's own, the later row stands.
const codeRows = ({ barcodes, packs }, key) => {
  const own = barcodes.map((code) => [code, key, '1']);
  return packs ? [...packs.map(({ barcode, qty }) => [barcode, key, String(qty)]), ...own] : own;
};

const isFirst = (word, index, words) => words.indexOf(word) === index;

const deleteProducts = async (tx, where, params) => {
  const gone = await tx.all(`DELETE FROM products WHERE ${where} RETURNING key, words, product`, params);
  if (gone.length > 0) {
    await removeWords(tx, gone);
    const codes = gone.flatMap(({ key, product }) => codeRows(JSON.parse(product), key));
    await tx.run(
      'DELETE FROM product_codes WHERE (code, product_key) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))',
      [JSON.stringify(codes)],
    );
  }
  tx.touch('catalog');
};

const insertProducts = async (tx, storeId, products) => {
  const { firstKey } = await tx.get('SELECT coalesce(max(key), 0) + 1 AS firstKey FROM products');
  const wordLists = products.map(({ name, sku }) => foldWords(`${name} ${sku}`).filter(isFirst));
  const rows = products.map((product, index) => {
    const { id, sku, active, quickKey, category, deposit } = product;
    return [
      firstKey + index,
      storeId,
      id,
      sku,
      active,
      Boolean(quickKey),
      category ?? null,
      deposit ?? null,
      ` ${wordLists[index].join(' ')}`,
      product,
    ];
  });
  const codes = products.flatMap((product, index) => codeRows(product, firstKey + index));
  await insertRows(tx, 'products', PRODUCT_COLUMNS, rows);
  await insertRows(tx, 'product_codes', ['code', 'product_key', 'qty'], codes, { replace: true });
  await addWords(
    tx,
    wordLists.map((words, index) => [firstKey + index, wordsToIndex(words, products[index].sku)]),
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
