import { readMeta, writeMeta } from '../db/meta.js';

const START = { since: null, acknowledged: null, catalogReady: false, sweeping: false, lastSyncAt: null };

/** In place of a store's id, names the company's feed. No store can have it. */
export const COMPANY = '';

/** How far this device has got with one feed: `since` in its `keys`, and for a store the last `acknowledged` item. */
export const readCursors = (db, storeId) => readMeta(db, `cursors.${storeId}`, START);

export const updateCursors = async (tx, storeId, changes) =>
  writeMeta(tx, `cursors.${storeId}`, { ...(await readCursors(tx, storeId)), ...changes });

export const seqOf = (cursor) => Number(cursor.slice(cursor.lastIndexOf('.') + 1));

/** Lets the server see whether it still has everything that it acknowledged. */
export const acknowledgedHeader = ({ acknowledged }) =>
  acknowledged ? { 'x-acknowledged': acknowledged } : {};

// The first release kept no list of the keys that it read.
const FIRST_KEYS =
  'products locations stockLevels applied ledger refundRequests erasures deliveries pickOrders counts'.split(
    ' ',
  );

/** Those of `keys` whose rows the cursor has passed unread, because an older version of the app moved it. */
export const skippedKeys = ({ since, keys: read = FIRST_KEYS }, keys) =>
  since ? keys.filter((key) => !read.includes(key)) : [];
