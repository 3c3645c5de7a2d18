// What the till's item pane offers, and what the catalog says of deposits and tax rates.
import { Decimal } from '../../../../rules/index.js';
import { MOST_KEYS, productOf } from './products.js';
import { compareText } from './words.js';

const BEST_SELLERS = 24;
const SALES_READ = 300;
const MOST_CATEGORIES = 60;
// A shop has a handful of rates, and reading every product for them would hold up the till.
const PRODUCTS_READ_FOR_RATES = 5000;

const ascending = (a, b) => new Decimal(a).cmp(b);

/** The largest categories, by name. */
export const listCategories = async ({ db, storeId }) => {
  const rows = await db.all(
    `SELECT category FROM products WHERE store_id = ? AND category IS NOT NULL AND active
     GROUP BY category ORDER BY count(*) DESC LIMIT ${MOST_CATEGORIES}`,
    [storeId()],
  );
  return rows.map(({ category }) => category).sort(compareText);
};

export const listCategory = async ({ db, storeId }, category) => {
  const rows = await db.all(
    `SELECT product FROM products WHERE store_id = ? AND category = ? AND active LIMIT ${MOST_KEYS}`,
    [storeId(), category],
  );
  return rows.map(productOf).sort((a, b) => compareText(a.name, b.name));
};

/** The products of most of the latest sales. A new store's places are filled from the start of its catalog. */
export const listBestSellers = async ({ db, storeId }) => {
  const sold = await db.all(
    `SELECT key, product FROM (
       SELECT value ->> 'productId' AS id, count(*) AS times FROM (
         SELECT record FROM ledger WHERE store_id = ? AND kind = 'sale' ORDER BY position DESC LIMIT ${SALES_READ}
       ), json_each(record, '$.lines') GROUP BY 1
     ) CROSS JOIN products USING (id) WHERE store_id = ? AND active ORDER BY times DESC, key LIMIT ${BEST_SELLERS}`,
    [storeId(), storeId()],
  );
  const first = await db.all(
    `SELECT key, product FROM products WHERE store_id = ? AND active ORDER BY key LIMIT ${BEST_SELLERS}`,
    [storeId()],
  );
  const others = first.filter(({ key }) => !sold.some((row) => row.key === key));
  return [...sold, ...others].slice(0, BEST_SELLERS).map(productOf);
};

/** Each deposit of the catalog, lowest first, as `{ deposit, name }` with one product that bears it. */
export const listDeposits = async ({ db, storeId }) => {
  const rows = await db.all(
    `SELECT deposit, product ->> 'name' AS name FROM products WHERE key IN (
       SELECT min(key) FROM products WHERE store_id = ? AND deposit IS NOT NULL GROUP BY CAST(deposit AS REAL))`,
    [storeId()],
  );
  return rows.sort((a, b) => ascending(a.deposit, b.deposit));
};

export const listTaxRates = async ({ db, storeId }) => {
  const rows = await db.all(
    `SELECT DISTINCT product ->> 'taxRate' AS rate FROM (
       SELECT product FROM products WHERE store_id = ? AND active LIMIT ${PRODUCTS_READ_FOR_RATES})`,
    [storeId()],
  );
  return rows.map(({ rate }) => rate).sort(ascending);
};
