import { Decimal, isMarkdownKey, isShopWide } from '../../../../rules/index.js';
import { compareText } from '../catalog/words.js';
import { IN_LIST, insertRows, keptUntilSwept } from '../db/bulk.js';

export const feed = {
  promotions: {
    ...keptUntilSwept('promotions', 'promotions'),
    apply: async (tx, storeId, records) => {
      const ids = JSON.stringify(records.map(({ id }) => id));
      await tx.run(`DELETE FROM promotions WHERE store_id = ? AND id ${IN_LIST}`, [storeId, ids]);
      const rows = records.filter(({ removed }) => !removed).map((record) => [storeId, record.id, record]);
      await insertRows(tx, 'promotions', ['store_id', 'id', 'record'], rows, { replace: true });
      tx.touch('promotions');
    },
  },
};

/** A store's `{ promotions, markdownKeys }`, but for those that ended before the business day `from`. */
export const readPromotions = async (db, storeId, from) => {
  const rows = await db.all(
    "SELECT record FROM promotions WHERE store_id = ? AND coalesce(record ->> 'until', ?) >= ?",
    [storeId, from, from],
  );
  const records = rows.map(({ record }) => JSON.parse(record));
  return {
    promotions: records.filter((record) => !isMarkdownKey(record)),
    markdownKeys: records.filter(isMarkdownKey).sort((a, b) => new Decimal(a.percent).cmp(b.percent)),
  };
};

/** The highest price among the products on sale that a promotion covers, or "0". */
export const dearestCovered = async ({ db, storeId }, scope) => {
  const row = await db.get(
    `SELECT product ->> 'price' AS price FROM products
     WHERE store_id = ? AND active AND (? OR id ${IN_LIST} OR category ${IN_LIST})
     ORDER BY CAST(price AS REAL) DESC LIMIT 1`,
    [
      storeId(),
      Number(isShopWide(scope)),
      JSON.stringify(scope.productIds ?? []),
      JSON.stringify(scope.categories ?? []),
    ],
  );
  return row?.price ?? '0';
};

/** Every category that has a product on sale, by name. */
export const listAllCategories = async ({ db, storeId }) => {
  const rows = await db.all(
    'SELECT DISTINCT category FROM products WHERE store_id = ? AND category IS NOT NULL AND active',
    [storeId()],
  );
  return rows.map(({ category }) => category).sort(compareText);
};
