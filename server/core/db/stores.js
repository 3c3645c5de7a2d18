import { Refusal } from '../../../rules/index.js';
import { selectByKeys } from './bulk.js';

const toStore = ({ record }) => JSON.parse(record);

export const listStores = async (db) =>
  (await db.selectFrom('stores').select('record').orderBy('id').execute()).map(toStore);

/** The stores that exist among `ids`, in that order. */
export const getStores = async (db, ids) => {
  const stores = (await selectByKeys(db.selectFrom('stores').select('record'), 'id', ids)).map(toStore);
  return stores.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
};

export const getStore = async (db, id) => (await getStores(db, [id]))[0];

/** `getStore`, which refuses an id that no store has. */
export const namedStore = async (db, id, field = 'storeId') => {
  const store = await getStore(db, id);
  if (!store) throw new Refusal('store_not_found', `There is no store ${id}.`, { field });
  return store;
};
