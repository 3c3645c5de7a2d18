import { toAmount } from '../../../../rules/index.js';
import { dueAfterEmpties } from './empties.js';
import { cartFigures, hasTenders } from './figures.js';

export const loadOpenCart = async (db, storeId) => {
  const row = await db.get('SELECT cart FROM carts WHERE store_id = ? AND parked_at IS NULL', [storeId]);
  return row ? JSON.parse(row.cart) : null;
};

/** Whether any of the store's carts holds a tender, be it open or set aside. */
export const anyCartHasTenders = async (db, storeId) => {
  const rows = await db.all('SELECT cart FROM carts WHERE store_id = ?', [storeId]);
  return rows.some(({ cart }) => hasTenders(JSON.parse(cart)));
};

export const saveOpenCart = (tx, storeId, cart) =>
  tx.run('INSERT OR REPLACE INTO carts (id, store_id, cart) VALUES (?, ?, ?)', [
    cart.id,
    storeId,
    JSON.stringify(cart),
  ]);

export const saveParkedCart = async (op, cart, label) => {
  await op.db.run(
    'INSERT OR REPLACE INTO carts (id, store_id, parked_at, label, cart) VALUES (?, ?, ?, ?, ?)',
    [cart.id, op.store.id, op.now, label, JSON.stringify(cart)],
  );
  op.db.touch('parked');
};

export const takeParkedCart = async (op, id) => {
  const row = await op.db.get(
    'SELECT cart FROM carts WHERE id = ? AND store_id = ? AND parked_at IS NOT NULL',
    [id, op.store.id],
  );
  if (!row) return null;
  await op.db.run('DELETE FROM carts WHERE id = ?', [id]);
  op.db.touch('parked');
  return JSON.parse(row.cart);
};

/** The store's parked carts on this device, oldest first. Topic: `parked`. */
export const countParkedCarts = async ({ db, storeId }) =>
  (
    await db.get('SELECT count(*) AS carts FROM carts WHERE store_id = ? AND parked_at IS NOT NULL', [
      storeId(),
    ])
  ).carts;

export const listParkedCarts = async (data) => {
  const store = data.store();
  const rows = await data.db.all(
    'SELECT * FROM carts WHERE store_id = ? AND parked_at IS NOT NULL ORDER BY parked_at',
    [store.id],
  );
  return rows.map((row) => {
    const cart = JSON.parse(row.cart);
    return {
      id: row.id,
      label: row.label,
      parkedAt: row.parked_at,
      names: cart.lines.map(({ name }) => name),
      total: toAmount(dueAfterEmpties(cartFigures(cart, store)), store.currency),
    };
  });
};
