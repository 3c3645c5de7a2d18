import { fromMilli } from '../../../../rules/index.js';
import { IN_LIST } from '../db/bulk.js';

// `stock_parts` is the server's levels together with this device's movements that they don't hold yet.
const readLevels = async (db, where, params) => {
  const rows = await db.all(
    `SELECT product_id, location_id, sum(qty_milli) AS qty_milli, max(at) AS at FROM stock_parts
     WHERE ${where} GROUP BY product_id, location_id`,
    params,
  );
  return rows.map((row) => ({
    productId: row.product_id,
    locationId: row.location_id,
    quantity: fromMilli(row.qty_milli),
    updatedAt: row.at,
  }));
};

/** A product's `{ productId, locationId, quantity, updatedAt }` at each location that has held it. */
export const stockOf = (db, storeId, productId) =>
  readLevels(db, 'store_id = ? AND product_id = ?', [storeId, productId]);

/** The same for every product at the given locations. */
export const stockAt = (db, storeId, locationIds) =>
  readLevels(db, `store_id = ? AND location_id ${IN_LIST}`, [storeId, JSON.stringify(locationIds)]);
