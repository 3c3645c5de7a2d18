/** The store's locations, in zone and code order. */
export const listLocations = ({ db, storeId }) =>
  db.all(
    'SELECT id, store_id AS storeId, code, zone, barcode FROM locations WHERE store_id = ? ORDER BY zone, code',
    [storeId()],
  );
