import { Mutex, withTimeout } from 'async-mutex';
import { sql } from 'kysely';
import { Refusal } from '../../../rules/index.js';
import { databaseBusy, isStorageFailure, noteFailure } from './outages.js';

/**
 * @typedef {object} Write One open transaction on one store. Whatever changes a store takes it as its first argument.
 * @property {import('kysely').Transaction} trx Query only this: on SQLite, `services.db` would wait for it for ever
 * @property {object} services
 * @property {object} store The store's settings
 * @property {string} epoch The store's present epoch, for cursors
 * @property {string} now The time of the whole transaction, in ISO 8601
 * @property {() => number} nextSeq Gives a changed row its position in the feed
 * @property {(callback: Function) => void} afterCommit
 * @property {(part: Function) => Promise} attempt Runs a part that is undone alone if it fails
 * @property {Write[]} [others] For an outbox item, the stores that its handler's `otherStores` named
 * @property {boolean} [replay] Whether the outbox item in hand is sent again after a restore
 */

const openAttempts = (trx, afterCommit) => {
  // On a full disk SQLite may undo the whole transaction. What came next would then commit on its own.
  let lostBy = null;
  const refuseIfLost = () => {
    if (lostBy) throw lostBy;
  };

  const attempt = async (part) => {
    refuseIfLost();
    const callbackCount = afterCommit.length;
    await sql`savepoint part`.execute(trx);
    try {
      return await part();
    } catch (error) {
      afterCommit.length = callbackCount;
      if (isStorageFailure(error)) lostBy = error;
      else await sql`rollback to savepoint part`.execute(trx).catch(() => (lostBy = error));
      throw error;
    } finally {
      if (!lostBy) await sql`release savepoint part`.execute(trx);
    }
  };

  return { attempt, refuseIfLost };
};

// Writing the row is what takes the lock, on either database.
const lockStore = async (trx, storeId) => {
  const { rows } =
    await sql`update stores set seq = seq where id = ${storeId} returning id, record, epoch, seq`.execute(
      trx,
    );
  if (rows.length === 0) throw new Refusal('store_not_found', `There is no store ${storeId}`);
  return { ...rows[0], lastSeq: rows[0].seq };
};

const turnsByDatabase = new WeakMap();

// A store's writers queue here and not in the database, where those of one locked store would use up the connections.
const inTurn = ({ db, config }, [storeId, ...others], work) => {
  if (storeId === undefined) return work();
  if (!turnsByDatabase.has(db)) turnsByDatabase.set(db, new Map());
  const turns = turnsByDatabase.get(db);
  if (!turns.has(storeId))
    turns.set(storeId, withTimeout(new Mutex(), config.timeouts.lockMs, databaseBusy()));
  return turns.get(storeId).runExclusive(() => inTurn({ db, config }, others, work));
};

/** `writeStore` for any number of stores at once. `change(writes, trx)` gets a `write` for each. */
export const writeStores = async (services, storeIds, change) => {
  // Always in one order, or two writers could each hold a lock that the other waits for.
  const ids = [...new Set(storeIds)].sort();
  const afterCommit = [];
  const rows = [];
  const transact = async (trx) => {
    for (const id of ids) rows.push(await lockStore(trx, id));
    const { attempt, refuseIfLost } = openAttempts(trx, afterCommit);
    const writes = rows.map((row) => ({
      services,
      trx,
      store: JSON.parse(row.record),
      epoch: row.epoch,
      now: new Date(services.clock.now()).toISOString(),
      nextSeq: () => (row.lastSeq += 1),
      afterCommit: (callback) => afterCommit.push(callback),
      attempt,
    }));
    const value = await change(writes, trx);
    refuseIfLost();
    for (const { id, seq, lastSeq } of rows) {
      if (lastSeq !== seq) await sql`update stores set seq = ${lastSeq} where id = ${id}`.execute(trx);
    }
    return value;
  };
  const result = await inTurn(services, ids, () => services.db.transaction().execute(transact)).catch(
    (error) => {
      noteFailure(services, error);
      throw error;
    },
  );
  for (const { id, lastSeq } of rows) services.feedWatch.announce(id, lastSeq);
  for (const callback of afterCommit) callback();
  return result;
};

/** The one way to change a store. It holds the store's lock until it commits, so feed positions follow commit order. */
export const writeStore = (services, storeId, change) =>
  writeStores(services, [storeId], ([write]) => change(write));
