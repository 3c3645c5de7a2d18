import { flag, MAX_NAMED_PRODUCTS } from '../audit/record.js';
import { selectByKeys, selectInStore } from '../db/bulk.js';
import { inChunks } from '../lists.js';

/** Raises `doubt`, a flag, naming the products of `lines`, which may bring their own `name`.
 * A long list takes several flags, so none is left out. */
export const flagProducts = async (write, doubt, lines) => {
  const productIds = [...new Set(lines.map(({ productId }) => productId))];
  if (productIds.length === 0) return;
  const products = selectInStore(write.trx, 'products', write.store.id).select(['id', 'record']);
  const rows = await selectByKeys(products, 'id', productIds);
  const nameById = new Map(rows.map(({ id, record }) => [id, JSON.parse(record).name]));
  for (const { productId, name } of lines) if (name) nameById.set(productId, name);
  const names = productIds.map((id) => nameById.get(id) ?? id);
  for (const named of inChunks(names, MAX_NAMED_PRODUCTS)) {
    await flag(write, { ...doubt, details: { ...doubt.details, products: named.join(', ') } });
  }
};
