import { toMilli } from '../../../../rules/index.js';
import { insertRows, keptUntilSwept } from '../db/bulk.js';
import { dropMovements } from './movements.js';

const COLUMNS = ['store_id', 'product_id', 'location_id', 'qty_milli', 'updated_at'];

export const feed = {
  stockLevels: {
    ...keptUntilSwept('stock_levels', 'stock'),
    apply: async (tx, storeId, levels) => {
      const rows = levels.map(({ productId, locationId, quantity, updatedAt }) => [
        storeId,
        productId,
        locationId,
        toMilli(quantity),
        updatedAt,
      ]);
      await insertRows(tx, 'stock_levels', COLUMNS, rows, { replace: true });
      tx.touch('stock');
    },
  },
  applied: { apply: (tx, _storeId, itemIds) => dropMovements(tx, itemIds) },
};
