import { toMilli } from '../../../../rules/index.js';
import { IN_LIST, insertRows } from '../db/bulk.js';

const COLUMNS = ['item_id', 'store_id', 'product_id', 'location_id', 'qty_milli', 'at'];

export const addMovements = async (tx, item, movements, at) => {
  if (movements.length === 0) return;
  const rows = movements.map(({ productId, locationId, qty }) => [
    item.id,
    item.storeId,
    productId,
    locationId,
    toMilli(qty),
    at,
  ]);
  await insertRows(tx, 'movements', COLUMNS, rows);
  tx.touch('stock');
};

export const dropMovements = async (tx, itemIds) => {
  await tx.run(`DELETE FROM movements WHERE item_id ${IN_LIST}`, [JSON.stringify(itemIds)]);
  tx.touch('stock');
};

/** Undoes the movements of a refused item and of those that wait behind it. If it passes later, the feed brings them. */
export const dropRefusedMovements = async (tx, itemId) => {
  await tx.run(
    `DELETE FROM movements WHERE item_id IN (
       SELECT later.id FROM outbox AS refused
       JOIN outbox AS later ON later.entity_id = refused.entity_id AND later.position >= refused.position
       WHERE refused.id = ?)`,
    [itemId],
  );
  tx.touch('stock');
};

/** The server's levels, read up to `seq`, include all items acknowledged by then, so their local movements go. */
export const dropAcknowledgedMovements = async (tx, storeId, seq) => {
  const dropped = await tx.all(
    `DELETE FROM movements WHERE store_id = ?
       AND (SELECT acknowledged_seq FROM outbox WHERE outbox.id = item_id) <= ? RETURNING 1`,
    [storeId, seq],
  );
  if (dropped.length > 0) tx.touch('stock');
};
