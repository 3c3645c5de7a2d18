import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { addressDigest, isErasedBy, KEEP_EMAIL_MS } from '../../../rules/index.js';
import { recordAudit } from '../../core/audit/record.js';
import { isPostgres } from '../../core/db/dialect.js';
import { SQLITE_BUSY_MS } from '../../core/db/open.js';
import { nativeSha256 } from '../../core/digest.js';
import { writeStore } from '../../core/db/writeStore.js';
import { dropCopies } from './unsent.js';

const READER_WAIT_MS = 250;

const removeAddresses = async (trx, narrow) => {
  const receiptIds = narrow(trx.selectFrom('receipt_addresses').select('receipt_id'));
  await dropCopies(trx, receiptIds);
  await trx
    .updateTable('receipts')
    .set({ status: 'dropped' })
    .where('status', '=', sql.lit('queued'))
    .where('id', 'in', receiptIds)
    .execute();
  return Number((await narrow(trx.deleteFrom('receipt_addresses')).executeTakeFirst()).numDeletedRows);
};

/** Takes out of a restored backup the addresses that `erasures` cover. */
export const eraseCovered = async (trx, erasures) => {
  const stored = await trx
    .selectFrom('receipt_addresses')
    .select(['receipt_id', 'store_id', 'email', 'created_at as createdAt'])
    .execute();
  const isCovered = (address) =>
    erasures.some(
      (erasure) => erasure.store_id === address.store_id && isErasedBy(erasure, address, nativeSha256),
    );
  for (const { receipt_id: id } of stored.filter(isCovered)) {
    await removeAddresses(trx, (query) => query.where('receipt_id', '=', id));
  }
};

/** For a restored backup whose later erasures nobody knows. */
export const eraseAll = (db) => db.transaction().execute((trx) => removeAddresses(trx, (query) => query));

const LOCK_NOT_AVAILABLE = '55P03';

// VACUUM FULL would copy a deleted row for as long as any older transaction runs, in any database of the cluster.
// A change of type copies only the rows that are visible.
const rewritePostgresTable = (db) =>
  db
    .transaction()
    .execute(async (trx) => {
      await sql`set local lock_timeout = ${sql.lit(READER_WAIT_MS)}`.execute(trx);
      await sql`alter table receipt_addresses alter column email type text using email || ''`.execute(trx);
    })
    .catch((error) => {
      if (error.code !== LOCK_NOT_AVAILABLE) throw error;
    });

const emptySqliteLog = (db) =>
  db.connection().execute(async (connection) => {
    const waitFor = (ms) => sql`pragma busy_timeout = ${sql.lit(ms)}`.execute(connection);
    await waitFor(READER_WAIT_MS);
    await sql`pragma wal_checkpoint(truncate)`.execute(connection).finally(() => waitFor(SQLITE_BUSY_MS));
  });

// A deleted row lives on in PostgreSQL's table until it is rewritten, and in SQLite's log until that is emptied.
// Neither waits for a backup to finish, which would hold up every till.
const scrub = (db) => (isPostgres(db) ? rewritePostgresTable(db) : emptySqliteLog(db));

/** Scrubs on every run, so that it also finishes an erasure that a crash or a long reader cut short. */
export const eraseExpired = async ({ db, clock }) => {
  const before = new Date(clock.now() - KEEP_EMAIL_MS).toISOString();
  await db.transaction().execute(async (trx) => {
    await removeAddresses(trx, (query) => query.where('created_at', '<=', before));
    const waiting = trx.selectFrom('receipts').select('id').where('status', '=', sql.lit('queued'));
    await dropCopies(trx, waiting.where('created_at', '<=', before));
    // These erasures can go: every address that they covered has expired by now.
    await trx.deleteFrom('erasures').where('at', '<=', before).execute();
  });
  await scrub(db);
};

/** Erases an address in all of a manager's stores, and leaves word in their feeds for the tills to do the same. */
export const eraseAddress = async (services, email, { user, deviceId }) => {
  const salt = randomBytes(16).toString('hex');
  const erasure = {
    salt,
    digest: addressDigest(salt, email),
    at: new Date(services.clock.now()).toISOString(),
  };
  let erased = 0;
  for (const storeId of user.storeIds) {
    erased += await writeStore(services, storeId, async (write) => {
      const count = await removeAddresses(write.trx, (query) =>
        query.where('store_id', '=', storeId).where(sql`lower(email)`, '=', email.toLowerCase()),
      );
      await write.trx
        .insertInto('erasures')
        .values({ ...erasure, store_id: storeId, seq: write.nextSeq() })
        .execute();
      await recordAudit(write, {
        userId: user.id,
        deviceId,
        action: 'receipt.erased',
        entityType: 'store',
        entityId: storeId,
        details: { count },
      });
      return count;
    });
  }
  await scrub(services.db);
  return { erased, erasure };
};
