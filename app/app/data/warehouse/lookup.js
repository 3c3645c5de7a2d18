import { sum, toPlain } from '../../../../rules/index.js';
import { stockOf } from '../stock/levels.js';
import { withLocations } from './names.js';

/**
 * A product's total in the store, and its level and last movement at each location that has held it. `provisional`
 * says that they include movements of this device that the server has not confirmed.
 */
export const lookUpStock = async ({ db, storeId }, productId) => {
  const levels = await withLocations(db, storeId(), await stockOf(db, storeId(), productId));
  const own = await db.get('SELECT 1 FROM movements WHERE store_id = ? AND product_id = ?', [
    storeId(),
    productId,
  ]);
  return { total: toPlain(sum(levels.map(({ quantity }) => quantity))), levels, provisional: Boolean(own) };
};

/** Reads one of the server's routes under this store. */
export const askStore = (data, path, params) =>
  data.api({ url: `/stores/${encodeURIComponent(data.storeId())}/${path}`, params });
