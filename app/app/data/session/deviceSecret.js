import { nanoid } from 'nanoid';
import { readMeta, writeMeta } from '../db/meta.js';

const SECRET_LENGTH = 32;

/**
 * What proves to the server that this device's id is its own. It opens nothing without a password, and lies beside the
 * id so that the two are never parted: Android's keystore can lose a value, and unsent work would be stranded.
 */
export const deviceSecretOf = async (db) =>
  (await readMeta(db, 'deviceSecret')) ??
  db.transaction(async (tx) => {
    const secret = await readMeta(tx, 'deviceSecret', nanoid(SECRET_LENGTH));
    await writeMeta(tx, 'deviceSecret', secret);
    return secret;
  });
