import { readMeta, writeMeta } from '../db/meta.js';

const EPOCH_LENGTH = 12;

// The first release kept no server id. Such a device names its server by what only that server knows: this device's
// id, and the epochs at the start of its cursors.
const earlierMarks = async (db, deviceId) => {
  const rows = await db.all("SELECT value ->> 'since' AS since FROM meta WHERE key LIKE 'cursors.%'");
  const epochs = rows.filter(({ since }) => since).map(({ since }) => since.slice(0, EPOCH_LENGTH));
  return rows.length > 0 ? [deviceId, ...epochs].join() : null;
};

/** The server that this device's work belongs to: the first at which someone signed in, until one is adopted. */
export const openOwnServer = async (db, deviceId) => {
  let id = await readMeta(db, 'serverId');
  const marks = id ? null : await earlierMarks(db, deviceId);
  return {
    /** What a request names, so that any other server turns it away. */
    claim: () => id ?? marks,
    isNamed: () => Boolean(id),
    keep: async (answeredId, tx = db) => {
      if (!answeredId || answeredId === id) return;
      await writeMeta(tx, 'serverId', answeredId);
      id = answeredId;
    },
  };
};
