import { sql } from 'kysely';
import { documentHtml, documentText, plainLine, qrValuesOf, receiptDocument } from '../../../rules/index.js';
import { flag } from '../../core/audit/record.js';
import { findEntry } from '../../core/ledger/entries.js';
import { isUndeliverable, mailMode, sendMail } from './mail.js';
import { saveStore } from '../../company/stores/stores.js';
import { getStore, listStores } from '../../core/db/stores.js';
import { writeStore } from '../../core/db/writeStore.js';
import { mayKeep } from './queue.js';
import { dropCopies, readUnsent } from './unsent.js';

const MINUTE_MS = 60_000;
// From one minute to six hours apart, for about two days.
const MAX_TRIES = 16;
const pauseAfter = (tries) => Math.min(2 ** (tries - 1), 360) * MINUTE_MS;
// Longer than a send can take, so that no other process starts the same one.
const LEASE_MS = 10 * MINUTE_MS;

/** Tells the tills whether they can offer email. */
export const announceMail = async (services) => {
  const mode = mailMode(services.config);
  const changes = { mail: Boolean(mode), demoMail: mode === 'demo' };
  for (const store of await listStores(services.db)) {
    if (store.mail === changes.mail && Boolean(store.demoMail) === changes.demoMail) continue;
    await writeStore(services, store.id, (write) => saveStore(write, changes));
  }
};

// Loaded at first use, like the mailer.
const drawQr = async (text) => (await import('qrcode')).toBuffer(text, { scale: 8 });

const messageOf = async (db, receipt, email) => {
  const store = await getStore(db, receipt.store_id);
  const { kind, record } = await findEntry(db, receipt.entry_id);
  const document = receiptDocument({
    kind,
    record,
    store,
    language: receipt.language,
    duplicate: Boolean(receipt.duplicate),
  });
  const [code] = qrValuesOf(document);
  return {
    fromName: plainLine(store.name),
    to: { address: email },
    subject: `${plainLine(store.name)} - ${document.title}`,
    text: documentText(document),
    html: documentHtml(document, new Map([[code, '<img src="cid:qr" width="140" height="140" alt="QR">']])),
    attachments: [{ cid: 'qr', filename: 'qr.png', content: await drawQr(code) }],
  };
};

const inMs = ({ clock }, ms) => new Date(clock.now() + ms).toISOString();

const update = (db, { id }, changes) => db.updateTable('receipts').set(changes).where('id', '=', id);

const trySending = async (services, receipt) => {
  const { db, config, log } = services;
  const address = await db
    .selectFrom('receipt_addresses')
    .select('email')
    .where('receipt_id', '=', receipt.id)
    .executeTakeFirst();
  const email = address?.email ?? (await readUnsent(services, receipt.id));
  if (!email) return { status: 'failed' };
  // An erasure finds receipts by their address, and so misses one whose address a crash had taken.
  const where = { storeId: receipt.store_id, nowMs: services.clock.now() };
  if (!address && !(await mayKeep(db, where, { email, createdAt: receipt.created_at })))
    return { status: 'dropped' };
  try {
    await sendMail(config, await messageOf(db, receipt, email));
    return { status: 'sent', sent_at: inMs(services, 0) };
  } catch (error) {
    // A mail server's words often quote the address, so only codes are logged.
    const { name, code, responseCode } = error;
    log.warn({ receiptId: receipt.id, error: { name, code, responseCode } }, 'A receipt was not emailed');
    const tries = receipt.attempts + 1;
    const isFinal = isUndeliverable(error) || tries >= MAX_TRIES;
    return isFinal ? { status: 'failed' } : { next_try_at: inMs(services, pauseAfter(tries)) };
  }
};

const sendOne = async (services, receipt) => {
  const lease = { attempts: receipt.attempts + 1, next_try_at: inMs(services, LEASE_MS) };
  const taken = await update(services.db, receipt, lease)
    .where('attempts', '=', receipt.attempts)
    .where('status', '=', 'queued')
    .returning('id')
    .executeTakeFirst();
  if (!taken) return;
  const changes = await trySending(services, receipt);
  const record = async (trx) => {
    await update(trx, receipt, changes).execute();
    if (changes.status) await dropCopies(trx, [receipt.id]);
  };
  // Only a flag needs the store's lock. Timing out on it after a send would have the email sent again.
  if (changes.status !== 'failed') await services.db.transaction().execute(record);
  else {
    await writeStore(services, receipt.store_id, async (write) => {
      await record(write.trx);
      await flag(write, { code: 'email_failed', entityType: 'sale', entityId: receipt.sale_id });
    });
  }
};

export const sendReceipts = async (services) => {
  await announceMail(services);
  if (!mailMode(services.config)) return;
  const due = await services.db
    .selectFrom('receipts')
    .selectAll()
    .where('status', '=', sql.lit('queued'))
    .where('next_try_at', '<=', inMs(services, 0))
    .orderBy('next_try_at')
    .execute();
  for (const receipt of due) if (!services.signal.aborted) await sendOne(services, receipt);
};
