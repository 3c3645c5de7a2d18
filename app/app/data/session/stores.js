import { IN_LIST } from '../db/bulk.js';
import { keepPin } from './pins.js';

export const rememberStores = (db, stores) =>
  db.run(
    `INSERT INTO stores (id, store) SELECT value ->> 'id', value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET store = excluded.store`,
    [JSON.stringify(stores)],
  );

export const readStores = async (db, ids) => {
  const rows = await db.all(`SELECT store FROM stores WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
  const stores = new Map(rows.map(({ store }) => JSON.parse(store)).map((store) => [store.id, store]));
  return ids.map((id) => stores.get(id)).filter(Boolean);
};

export const readStaff = async (db, storeId) =>
  JSON.parse((await db.get('SELECT staff FROM stores WHERE id = ?', [storeId]))?.staff ?? '[]');

/** Keeps a store as the feed sent it. PIN verifiers go to secure storage, never to the database. */
export const saveStoreAndStaff = async ({ db, vault }, { staff, ...store }) => {
  const withPin = [...(await readStaff(db, store.id)), ...staff].filter(({ hasPin }) => hasPin);
  for (const id of new Set(withPin.map((person) => person.id))) {
    await keepPin(vault, store.id, id, staff.find((person) => person.id === id)?.pin);
  }
  await db.run('INSERT OR REPLACE INTO stores (id, store, staff) VALUES (?, ?, ?)', [
    store.id,
    JSON.stringify(store),
    JSON.stringify(staff.map(({ id, displayName, roles, hasPin }) => ({ id, displayName, roles, hasPin }))),
  ]);
};
