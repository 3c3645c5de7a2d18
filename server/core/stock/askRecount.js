import { flag, MAX_NAMED_PRODUCTS } from '../audit/record.js';
import { selectByKeys } from '../db/bulk.js';
import { inChunks } from '../lists.js';

/** Raises `doubt`, a flag, naming the products of `lines`. A long list takes several flags, so none is left out. */
export const askRecount = async (write, doubt, lines) => {
  const productIds = [...new Set(lines.map(({ productId }) => productId))];
  if (productIds.length === 0) return;
  const products = write.trx
    .selectFrom('products')
    .select(['id', 'record'])
    .where('store_id', '=', write.store.id);
  const rows = await selectByKeys(products, 'id', productIds);
  const nameById = new Map(rows.map(({ id, record }) => [id, JSON.parse(record).name]));
  const names = productIds.map((id) => nameById.get(id) ?? id);
  for (const named of inChunks(names, MAX_NAMED_PRODUCTS)) {
    await flag(write, { ...doubt, details: { products: named.join(', ') } });
  }
};
