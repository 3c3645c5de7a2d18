import { Refusal, stockKey } from '../../../rules/index.js';
import { insertRows, selectByKeys, selectInStore } from '../db/bulk.js';

export const rowKey = (row) => stockKey({ productId: row.product_id, locationId: row.location_id });

/**
 * The stock levels that `lines` touch, held in memory while movements are added to them. A level is only ever
 * a cache of the sum of its movements, and this is the one place that writes either.
 */
export const openLevels = async (write, lines) => {
  const storeId = write.store.id;
  const stored = await selectByKeys(
    selectInStore(write.trx, 'stock_levels', storeId).selectAll(),
    'product_id',
    lines.map(({ productId }) => productId),
  );
  const levels = new Map(stored.map((level) => [rowKey(level), level]));
  const touched = new Set();
  const movements = [];
  const totals = new Map();
  const addToTotal = ({ product_id: id }, milli) => totals.set(id, (totals.get(id) ?? 0) + milli);
  for (const level of stored) addToTotal(level, level.quantity_milli);

  return {
    of({ productId, locationId }) {
      const key = stockKey({ productId, locationId });
      if (!levels.has(key)) {
        levels.set(key, {
          store_id: storeId,
          product_id: productId,
          location_id: locationId,
          quantity_milli: 0,
          moved_at: '',
          counted_at: null,
          counted_until: null,
          seq: 0,
        });
      }
      return levels.get(key);
    },

    /** What the whole store holds of a product, in thousandths. */
    totalOf: (productId) => totals.get(productId) ?? 0,

    move(level, qtyMilli, { kind, sourceId, at }) {
      touched.add(level);
      if (at > level.moved_at) level.moved_at = at;
      if (qtyMilli === 0) return;
      level.quantity_milli += qtyMilli;
      addToTotal(level, qtyMilli);
      if (!Number.isSafeInteger(level.quantity_milli)) {
        throw new Refusal('figure_too_large', `The stock of ${level.product_id} could no longer be added up`);
      }
      movements.push({
        store_id: storeId,
        seq: write.nextSeq(),
        product_id: level.product_id,
        location_id: level.location_id,
        qty_milli: qtyMilli,
        kind,
        source_id: sourceId,
        at,
      });
    },

    async save() {
      await insertRows(write.trx, 'stock_movements', movements);
      for (const level of touched) level.seq = write.nextSeq();
      await insertRows(write.trx, 'stock_levels', [...touched], {
        replaceOn: ['store_id', 'product_id', 'location_id'],
      });
    },
  };
};
