import { ACCESS, isErasedBy, KEEP_EMAIL_MS, Refusal, saleIdOf } from '../../../rules/index.js';
import { insertNew, selectInStore } from '../../core/db/bulk.js';
import { nativeSha256 } from '../../core/digest.js';
import { findEntry } from '../../core/ledger/entries.js';
import { correctedTime } from '../../core/stock/moveStock.js';
import { keepUnsent } from './unsent.js';

/** Whether an address that was given at `createdAt` has neither expired nor been erased on request. */
export const mayKeep = async (db, { storeId, nowMs }, address) => {
  if (!address.email || nowMs - Date.parse(address.createdAt) >= KEEP_EMAIL_MS) return false;
  const erasures = await selectInStore(db, 'erasures', storeId).selectAll().execute();
  return !erasures.some((erasure) => isErasedBy(erasure, address, nativeSha256));
};

/** Queues a receipt for the mail job, once for each id. Gives false when the id was known. */
export const queueReceipt = async (write, { id, saleId, entryId, email, language, duplicate, createdAt }) => {
  const { trx, store, now, services } = write;
  const entry = await findEntry(trx, entryId ?? saleId);
  if (entry?.storeId !== store.id || saleIdOf(entry.kind, entry.record) !== saleId) {
    throw new Refusal('receipt_sale_not_found', 'The server does not have this sale', { retry: true });
  }
  const isKept = await mayKeep(trx, { storeId: store.id, nowMs: Date.parse(now) }, { email, createdAt });
  const added = await insertNew(trx, 'receipts', {
    id,
    store_id: store.id,
    sale_id: saleId,
    entry_id: entry.record.id,
    language,
    duplicate: Number(Boolean(duplicate)),
    status: isKept ? 'queued' : 'dropped',
    attempts: 0,
    next_try_at: now,
    created_at: createdAt,
  });
  if (added && isKept) {
    await trx
      .insertInto('receipt_addresses')
      .values({ receipt_id: id, store_id: store.id, email, created_at: createdAt })
      .execute();
    await keepUnsent(write, id, email);
    write.afterCommit(() => services.jobs.wake('receipt-mail'));
  }
  return added;
};

export const receiptItem = {
  roles: ACCESS.till,
  privateFields: ['email'],
  action: 'receipt.emailed',
  apply: (write, item) => {
    const { payload, replay } = item;
    return queueReceipt(write, {
      ...payload,
      // The customer had this email before the server was restored.
      email: replay ? null : payload.email,
      language: payload.language ?? 'fr',
      createdAt: correctedTime(write, item, payload.createdAt),
    });
  },
};
