import { insertRows } from './bulk.js';

/** Settings that stay on the server. A store's own settings go to its devices, and so hold no secret. */
export const getSetting = async (db, key) => {
  const row = await db.selectFrom('settings').select('value').where('key', '=', key).executeTakeFirst();
  return row ? JSON.parse(row.value) : null;
};

export const saveSetting = (db, key, value) =>
  insertRows(db, 'settings', [{ key, value: JSON.stringify(value) }], { replaceOn: ['key'] });
