import { sql } from 'kysely';
import { fromMilli } from '../../../rules/index.js';
import { tableSource } from '../feed/tableSource.js';

const toLevel = (row) => ({
  productId: row.product_id,
  locationId: row.location_id,
  quantity: fromMilli(row.quantity_milli),
  updatedAt: row.moved_at,
});

/** One sentence for each stock level that is not the sum of its movements. */
const verify = async ({ db }) => {
  const { rows } = await sql`
    select store_id, product_id, location_id, sum(held) as held, sum(moved) as moved from (
      select store_id, product_id, location_id, quantity_milli as held, 0 as moved from stock_levels
      union all
      select store_id, product_id, location_id, 0, qty_milli from stock_movements
    ) as both_tables
    group by store_id, product_id, location_id having sum(held) <> sum(moved)`.execute(db);
  return rows.map(
    (row) =>
      `Store ${row.store_id}: stock of ${row.product_id} at ${row.location_id} is ${fromMilli(row.held)}, but its movements add up to ${fromMilli(row.moved)}`,
  );
};

export default { feed: { stockLevels: tableSource('stock_levels', toLevel) }, verify };
