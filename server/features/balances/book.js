import {
  balanceEntries,
  balanceSubject,
  fromMinor,
  offlineCardLimit,
  toMinor,
  toUtc,
} from '../../../rules/index.js';
import { findCustomer } from '../../company/customers/customers.js';
import { checkApproval } from '../../company/staff/approvals.js';
import { flag } from '../../core/audit/record.js';
import { insertNew } from '../../core/db/bulk.js';
import { inCompany } from '../../core/feed/writeCompany.js';
import { findBalance, newBalance, saveBalance } from './balances.js';

const takeHold = async (trx, { holdId, balanceId }) =>
  Boolean(holdId) &&
  Boolean(
    await trx
      .deleteFrom('balance_holds')
      .where('id', '=', holdId)
      .where('balance_id', '=', balanceId)
      .returning('id')
      .executeTakeFirst(),
  );

/** Why a debit that the server did not reserve should be looked at, as a flag's code, or null. */
const doubtOf = async (write, { record, entry, before, customer }) => {
  const { balanceId, currency, minor, approval } = entry;
  const after = (before?.minor ?? 0) + minor;
  const unlessApproved = async (code) => {
    if (!approval) return code;
    const subject = balanceSubject({ saleId: record.id, balanceId, amount: fromMinor(-minor, currency) });
    return (await checkApproval(write, approval, subject)).reason;
  };
  if (entry.kind === 'account')
    return after < -toMinor(customer?.creditLimit ?? 0, currency)
      ? unlessApproved('account_over_limit')
      : null;
  if (!before) return 'gift_card_unknown';
  if (after < 0) return 'gift_card_overspent';
  if (before.blocked) return 'gift_card_blocked';
  // A restored server may have lost the hold.
  return -minor > offlineCardLimit(write.store) && !write.replay ? unlessApproved('approval_missing') : null;
};

const bookOne = async (write, company, { kind, record, entry }) => {
  const { trx, store } = write;
  const { id, balanceId, currency, minor } = entry;
  const amount = fromMinor(Math.abs(minor), currency);
  if (!balanceId) return { code: 'balance_unnamed', details: { method: entry.kind, amount } };

  const isNew = await insertNew(trx, 'balance_entries', {
    id,
    balance_id: balanceId,
    currency,
    amount_minor: minor,
    store_id: store.id,
    device_id: record.deviceId ?? null,
    record_kind: kind,
    record_id: record.id,
    number: record.number ?? null,
    at: toUtc(record.createdAt),
  });
  // A restore carries entries over before their records are sent again.
  if (!isNew)
    return write.replay ? null : { code: 'payment_reused', details: { method: entry.kind, amount } };

  const before = await findBalance(trx, balanceId, currency);
  const balance = before ?? newBalance({ ...entry, id: balanceId }, toUtc(record.createdAt));
  await saveBalance(company, { ...balance, minor: balance.minor + minor });

  const customer = entry.kind === 'account' ? await findCustomer(trx, balanceId) : undefined;
  const wasReserved = await takeHold(trx, entry);
  // What a till took offline meanwhile can overspend a card even under a hold.
  const isSafe = minor > 0 || (wasReserved && balance.minor + minor >= 0);
  const code = isSafe ? null : await doubtOf(write, { record, entry, before, customer });
  const details = {
    name: customer?.name ?? entry.reference ?? balanceId,
    amount,
    balance: fromMinor(balance.minor + minor, currency),
  };
  return code && { code, details };
};

/** Books what new ledger entries do to balances. Money that a till took is a fact, so a broken rule only flags it. */
export const bookBalances = async (write, kind, records) => {
  const bookings = records.flatMap((record) =>
    balanceEntries(kind, record).map((entry) => ({ kind, record, entry })),
  );
  if (bookings.length === 0) return;
  await inCompany(write, async (company) => {
    for (const booking of bookings) {
      const { id: entityId, number } = booking.record;
      const doubt = await bookOne(write, company, booking);
      if (doubt)
        await flag(write, { ...doubt, entityType: kind, entityId, details: { number, ...doubt.details } });
    }
  });
};
