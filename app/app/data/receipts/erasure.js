import { isErasedBy, KEEP_EMAIL_MS } from '../../../../rules/index.js';
import { IN_LIST } from '../db/bulk.js';

const listAddresses = (db, rest = '', params = []) =>
  db.all(
    `SELECT id, item_id, email, created_at AS createdAt FROM receipts WHERE email IS NOT NULL ${rest}`,
    params,
  );

const blank = async (tx, receipts) => {
  const listOf = (key) => [JSON.stringify(receipts.map((receipt) => receipt[key]))];
  await tx.run(`UPDATE receipts SET email = NULL WHERE id ${IN_LIST}`, listOf('id'));
  await tx.run(
    `UPDATE outbox_bodies SET body = json_set(body, '$.payload.email', NULL)
     WHERE position IN (SELECT position FROM outbox WHERE id ${IN_LIST})`,
    listOf('item_id'),
  );
};

// secure_delete zeroes the freed bytes in the database file, but the write-ahead log keeps older copies of its pages.
const emptyLog = (db) => db.all('PRAGMA wal_checkpoint(TRUNCATE)');

/** Erases the addresses that are 90 days old, also from items that never left. */
export const eraseExpired = async ({ db, clock }) => {
  const before = new Date(clock.now() - KEEP_EMAIL_MS).toISOString();
  await db.transaction(async (tx) => blank(tx, await listAddresses(tx, 'AND created_at <= ?', [before])));
  await emptyLog(db);
};

/** Applies the erasures that managers asked for. They hold for the customer, so for every store on this device. */
export const applyErasures = async (tx, erasures) => {
  const receipts = (await listAddresses(tx)).filter((receipt) =>
    erasures.some((erasure) => isErasedBy(erasure, receipt)),
  );
  if (receipts.length === 0) return;
  await blank(tx, receipts);
  tx.touch('erased');
};

/** Erases what has expired, and from then on empties the log after each erasure. */
export const keepErasing = async (data, onError) => {
  // A checkpoint can't run inside the feed's transaction, so it follows each one that erased.
  data.db.subscribe(['erased'], () => emptyLog(data.db).catch(onError));
  // A full disk must not keep the till from opening.
  await eraseExpired(data).catch(onError);
};

/** A customer's request. Resolves with how many receipts held the address on the server. */
export const eraseAddress = async (data, email) => {
  const { erased, erasure } = await data.api({ method: 'POST', url: '/receipts/erase', data: { email } });
  await data.db.transaction((tx) => applyErasures(tx, [erasure]));
  return erased;
};
