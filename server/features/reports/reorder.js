import { Decimal, fromMilli, movesStock, toAmount, toMilli } from '../../../rules/index.js';
import { selectByKeys, selectInStore } from '../../core/db/bulk.js';
import { groupBy } from '../../core/lists.js';
import { addUp } from './sums.js';

const shortIn = async (db, store) => {
  const rows = await selectInStore(db, 'products', store.id)
    .select('record')
    .where('record', 'like', '%"minStock":%')
    .execute();
  const products = rows
    .map(({ record }) => JSON.parse(record))
    .filter((product) => product.active && product.minStock != null && movesStock(product));
  const levels = await selectByKeys(
    selectInStore(db, 'stock_levels', store.id).select(['product_id', 'quantity_milli']),
    'product_id',
    products.map(({ id }) => id),
  );
  const levelsOf = groupBy(levels, (level) => level.product_id);
  return products.flatMap(({ id: productId, sku, name, unit = null, supplier = null, minStock, cost }) => {
    const held = addUp(levelsOf.get(productId) ?? [], 'quantity_milli');
    if (held >= toMilli(minStock)) return [];
    const missing = fromMilli(toMilli(minStock) - held);
    const value = cost == null ? null : toAmount(new Decimal(cost).times(missing), store.currency);
    const onHand = fromMilli(held);
    return { storeId: store.id, supplier, productId, sku, name, unit, onHand, minStock, missing, value };
  });
};

const { compare } = new Intl.Collator();

/** The products that a store holds less of than their minimum, by supplier. Those without one come last. */
export const reorderReport = async (db, { stores }) => {
  let products = [];
  for (const store of stores) products = products.concat(await shortIn(db, store));
  products.sort(
    (a, b) => !a.supplier - !b.supplier || compare(a.supplier, b.supplier) || compare(a.name, b.name),
  );
  return { products };
};
