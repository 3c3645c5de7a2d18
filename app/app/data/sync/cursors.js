import { readMeta, writeMeta } from '../db/meta.js';

const START = { since: null, acknowledged: null, catalogReady: false, sweeping: false, lastSyncAt: null };

/** How far this device has got with one store: `since` in its feed, and the last `acknowledged` item. */
export const readCursors = (db, storeId) => readMeta(db, `cursors.${storeId}`, START);

export const updateCursors = async (tx, storeId, changes) =>
  writeMeta(tx, `cursors.${storeId}`, { ...(await readCursors(tx, storeId)), ...changes });

export const seqOf = (cursor) => Number(cursor.slice(cursor.lastIndexOf('.') + 1));

/** Lets the server see whether it still has everything that it acknowledged. */
export const acknowledgedHeader = ({ acknowledged }) =>
  acknowledged ? { 'x-acknowledged': acknowledged } : {};
