import { flag, MAX_NAMED_PRODUCTS } from '../audit/record.js';
import { getProducts } from '../../company/products/products.js';
import { inChunks } from '../lists.js';

/** Raises `doubt`, a flag, naming the products of `lines`. A long list takes several flags, so none is left out. */
export const askRecount = async (write, doubt, lines) => {
  const productIds = [...new Set(lines.map(({ productId }) => productId))];
  if (productIds.length === 0) return;
  const products = await getProducts(write.trx, write.store.id, productIds);
  const names = productIds.map((id) => products.get(id)?.name ?? id);
  for (const named of inChunks(names, MAX_NAMED_PRODUCTS)) {
    await flag(write, { ...doubt, details: { products: named.join(', ') } });
  }
};
