import { sql } from 'kysely';
import { Refusal } from '../../rules/index.js';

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
      await sql`rollback to savepoint part`.execute(trx).catch(() => (lostBy = error));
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

/** `writeStore` for any number of stores at once. `change(writes, trx)` gets a `write` for each. */
export const writeStores = async (services, storeIds, change) => {
  const afterCommit = [];
  const rows = [];
  const result = await services.db.transaction().execute(async (trx) => {
    // Always in one order, or two processes could each hold a lock that the other waits for.
    for (const id of storeIds.toSorted()) rows.push(await lockStore(trx, id));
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
  });
  for (const { id, lastSeq } of rows) services.feedWatch.announce(id, lastSeq);
  for (const callback of afterCommit) callback();
  return result;
};

/**
 * The one way to change a store: a transaction that holds the store's lock until it commits. Feed positions
 * are therefore handed out in commit order. Inside, use only `write.trx`: on SQLite `services.db` would wait for ever.
 * `write.attempt(part)` runs a part of the transaction that may fail alone.
 */
export const writeStore = (services, storeId, change) =>
  writeStores(services, [storeId], ([write]) => change(write));
