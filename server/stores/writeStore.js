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

/**
 * The one way to change a store: a transaction that holds the store's lock until it commits. Feed positions
 * are therefore handed out in commit order. Inside, use only `write.trx`: on SQLite `services.db` would wait for ever.
 * `write.attempt(part)` runs a part of the transaction that may fail alone.
 */
export const writeStore = async (services, storeId, change) => {
  const afterCommit = [];
  let seq;
  const result = await services.db.transaction().execute(async (trx) => {
    // Writing the row is what takes the lock, on either database.
    const locked =
      await sql`update stores set seq = seq where id = ${storeId} returning record, epoch, seq`.execute(trx);
    const [row] = locked.rows;
    if (!row) throw new Refusal('store_not_found', `There is no store ${storeId}`);
    seq = row.seq;
    const { attempt, refuseIfLost } = openAttempts(trx, afterCommit);
    const write = {
      services,
      trx,
      store: JSON.parse(row.record),
      epoch: row.epoch,
      now: new Date(services.clock.now()).toISOString(),
      nextSeq: () => (seq += 1),
      afterCommit: (callback) => afterCommit.push(callback),
      attempt,
    };
    const value = await change(write);
    refuseIfLost();
    if (seq !== row.seq) await sql`update stores set seq = ${seq} where id = ${storeId}`.execute(trx);
    return value;
  });
  services.feedWatch.announce(storeId, seq);
  for (const callback of afterCommit) callback();
  return result;
};
