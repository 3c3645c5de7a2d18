import { saleIdOf } from '../../../../rules/index.js';
import { noteBalanceEntries } from './balances.js';
import { ensureOpenTill } from './tillSession.js';
import { readMeta, writeMeta } from '../db/meta.js';
import { storeEntry } from './storeEntry.js';

const ACTIONS = {
  sale: 'sale.paid',
  cancellation: 'sale.cancelled',
  return: 'sale.returned',
  looseReturn: 'sale.loose_return',
  payout: 'payout.made',
  settlement: 'account.settled',
};

// Taken inside the entry's own transaction, so the numbers of a till have no gap.
const nextNumber = async (op) => {
  const key = `receiptNumber.${op.store.id}`;
  const count = (await readMeta(op.db, key, 0)) + 1;
  await writeMeta(op.db, key, count);
  return `${op.tillCode}-${String(count).padStart(6, '0')}`;
};

/**
 * Numbers, seals, stores, audits and queues a sale, a cancellation or a return, in the open till session.
 * `audit` adds details to its audit entry. Booking an id twice gives back the first record and changes nothing.
 */
export const bookEntry = async (op, kind, fields, { movements, audit } = {}) => {
  const booked = await op.db.get('SELECT record FROM ledger WHERE id = ?', [fields.id]);
  if (booked) return JSON.parse(booked.record);

  const tillSessionId = await ensureOpenTill(op);
  const record = await op.seal(kind, {
    storeId: op.store.id,
    cashierId: op.user.id,
    createdAt: op.now,
    currency: op.store.currency,
    ...fields,
    number: await nextNumber(op),
    deviceId: op.deviceId,
    tillSessionId,
  });
  const saleId = saleIdOf(kind, record);
  await storeEntry(op.db, op.store, kind, record);
  op.audit(ACTIONS[kind], 'sale', saleId, { number: record.number, total: record.total, ...audit });
  const itemId = await op.send({ entityType: kind, entityId: saleId, payload: record, movements });
  await noteBalanceEntries(op, kind, record, itemId);
  return record;
};
