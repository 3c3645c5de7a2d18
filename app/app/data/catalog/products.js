import { IN_LIST } from '../db/bulk.js';
import { compareText } from './words.js';

export const MOST_KEYS = 120;

export const productOf = (row) => JSON.parse(row.product);

const byName = (a, b) => compareText(a.name, b.name);

/** Every product, retired ones too, that holds one of these barcodes exactly, with the units that it stands for. */
export const findByCodes = async ({ db, storeId }, codes) => {
  const rows = await db.all(
    `SELECT code, qty, product FROM product_codes CROSS JOIN products ON key = product_key
     WHERE code ${IN_LIST} AND store_id = ?`,
    [JSON.stringify(codes), storeId()],
  );
  return rows.map((row) => ({ product: productOf(row), code: row.code, qty: row.qty }));
};

/** The products with this SKU, in any letter case. */
export const findBySku = async ({ db, storeId }, sku) =>
  (await db.all('SELECT product FROM products WHERE sku = ? AND store_id = ?', [sku, storeId()])).map(
    productOf,
  );

/** A map from id to product, for those ids that the catalog has. */
export const readProducts = async (db, storeId, ids) => {
  const rows = await db.all(`SELECT id, product FROM products WHERE id ${IN_LIST} AND store_id = ?`, [
    JSON.stringify(ids),
    storeId,
  ]);
  return new Map(rows.map((row) => [row.id, productOf(row)]));
};

export const getProducts = ({ db, storeId }, ids) => readProducts(db, storeId(), ids);

export const listQuickKeys = async ({ db, storeId }) => {
  const rows = await db.all(
    `SELECT product FROM products WHERE quick_key AND active AND store_id = ? LIMIT ${MOST_KEYS}`,
    [storeId()],
  );
  return rows.map(productOf).sort(byName);
};

/** The store's locations, in zone and code order. */
export const listLocations = ({ db, storeId }) =>
  db.all(
    'SELECT id, store_id AS storeId, code, zone, barcode FROM locations WHERE store_id = ? ORDER BY zone, code',
    [storeId()],
  );
