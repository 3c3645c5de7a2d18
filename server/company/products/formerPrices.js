import { Decimal } from '../../../rules/index.js';
import { insertRows, selectByKeys, selectInStore } from '../../core/db/bulk.js';
import { groupBy } from '../../core/lists.js';

/** Keeps each `stored` price that one of `products` replaces. */
export const keepFormerPrices = (write, stored, products) =>
  insertRows(
    write.trx,
    'former_prices',
    products
      .filter(({ id, price }) => stored.has(id) && !new Decimal(price).eq(stored.get(id).price))
      .map(({ id }) => ({
        store_id: write.store.id,
        product_id: id,
        price: stored.get(id).price,
        replaced_at: write.now,
      })),
  );

/** By product, the `[{ price }]` that were still in force at `since` or later, and have been replaced. */
export const formerPrices = async (db, storeId, productIds, since) => {
  const replaced = selectInStore(db, 'former_prices', storeId)
    .select(['product_id', 'price'])
    .where('replaced_at', '>=', since);
  return groupBy(await selectByKeys(replaced, 'product_id', productIds), (row) => row.product_id);
};
