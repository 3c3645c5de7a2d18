import { fromMilli } from '../../../../rules/index.js';

/** A product's `{ productId, locationId, quantity, updatedAt }` at each location that has held it. */
export const stockOf = async (db, storeId, productId) => {
  // `stock_parts` is the server's levels together with this device's movements that they don't hold yet.
  const rows = await db.all(
    `SELECT location_id, sum(qty_milli) AS qty_milli, max(at) AS at FROM stock_parts
     WHERE store_id = ? AND product_id = ? GROUP BY location_id`,
    [storeId, productId],
  );
  return rows.map((row) => ({
    productId,
    locationId: row.location_id,
    quantity: fromMilli(row.qty_milli),
    updatedAt: row.at,
  }));
};
