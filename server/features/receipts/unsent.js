import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { isPostgres } from '../../core/db/dialect.js';

// PostgreSQL keeps addresses out of its write-ahead log, from which nothing can be erased, so a crash empties their
// table. Until its email has left, an address therefore has a copy that does survive. That copy goes through the log,
// and so is encrypted under the mail server's address and password, which the database never holds.

const CIPHER = 'aes-256-gcm';

const keyOf = ({ smtpUrl = '' }, receiptId) =>
  Buffer.from(hkdfSync('sha256', smtpUrl, receiptId, 'address', 32));

export const keepUnsent = async ({ trx, services }, receiptId, email) => {
  if (!isPostgres(trx)) return;
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, keyOf(services.config, receiptId), nonce);
  const text = Buffer.concat([cipher.update(email), cipher.final()]);
  const encrypted = [nonce, cipher.getAuthTag(), text].map((part) => part.toString('base64')).join('.');
  await trx.insertInto('unsent_addresses').values({ receipt_id: receiptId, encrypted }).execute();
};

/** The address in a receipt's copy. Null where there is none, or the mail server's settings have changed since. */
export const readUnsent = async ({ db, config }, receiptId) => {
  const row = await db
    .selectFrom('unsent_addresses')
    .select('encrypted')
    .where('receipt_id', '=', receiptId)
    .executeTakeFirst();
  if (!row) return null;
  const [nonce, tag, text] = row.encrypted.split('.').map((part) => Buffer.from(part, 'base64'));
  const decipher = createDecipheriv(CIPHER, keyOf(config, receiptId), nonce).setAuthTag(tag);
  try {
    return Buffer.concat([decipher.update(text), decipher.final()]).toString();
  } catch {
    return null;
  }
};

/** Deletes the copies of the receipts with these ids: a list, or a select. */
export const dropCopies = (trx, receiptIds) =>
  trx.deleteFrom('unsent_addresses').where('receipt_id', 'in', receiptIds).execute();
