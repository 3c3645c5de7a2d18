import { sql } from 'kysely';
import { Refusal } from '../../rules/index.js';

/**
 * The one way to change a store: a transaction that holds the store's lock until it commits. Feed positions
 * are therefore handed out in commit order. Inside, use only `write.trx`: on SQLite `services.db` would wait for ever.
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
    const write = {
      services,
      trx,
      store: JSON.parse(row.record),
      epoch: row.epoch,
      now: new Date(services.clock.now()).toISOString(),
      nextSeq: () => (seq += 1),
      afterCommit: (callback) => afterCommit.push(callback),
      /** Runs a part of the transaction that may fail alone. */
      async attempt(part) {
        const callbackCount = afterCommit.length;
        await sql`savepoint part`.execute(trx);
        try {
          return await part();
        } catch (error) {
          await sql`rollback to savepoint part`.execute(trx);
          afterCommit.length = callbackCount;
          throw error;
        } finally {
          await sql`release savepoint part`.execute(trx);
        }
      },
    };
    const value = await change(write);
    if (seq !== row.seq) await sql`update stores set seq = ${seq} where id = ${storeId}`.execute(trx);
    return value;
  });
  services.feedWatch.announce(storeId, seq);
  for (const callback of afterCommit) callback();
  return result;
};
