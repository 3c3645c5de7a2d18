import { sql } from 'kysely';
import { toMinor } from '../../../rules/index.js';
import { selectInStore } from '../../core/db/bulk.js';
import { flag } from '../../core/audit/record.js';
import { writeStore } from '../../core/db/writeStore.js';
import {
  findTransaction,
  flagTransaction,
  giveUpLost,
  paymentStatus,
  runningTransactions,
  updateTransaction,
} from './outcomes.js';

// A cart may stay open a while after its card was approved, or its till may be offline.
const CLAIM_WITHIN_MS = 2 * 60 * 60 * 1000;

// Another system may charge with an amount alone, and then knows the charge only by the terminal's reference.
const chargesOf = async ({ trx, store }, { paymentId, terminalRef }) => {
  const charge = await findTransaction(trx, paymentId);
  if (charge || !terminalRef) return charge ? [charge] : [];
  return selectInStore(trx, 'card_transactions', store.id)
    .selectAll()
    .where('terminal_ref', '=', terminalRef)
    .orderBy('started_at')
    .execute();
};

/** Gives an approved charge to `claimant`, once. False when the terminal approved no such payment for this sale. */
export const claimCharge = async (write, payment, claimant) => {
  const { paymentId, saleId, amount } = payment;
  // Two payments of one sale can't both stand on a charge that neither names by its id.
  const holderOf = ({ id }) => (id === paymentId ? claimant : JSON.stringify([claimant, paymentId]));
  const charge = (await chargesOf(write, payment)).find(
    (each) =>
      each.store_id === write.store.id &&
      each.action === 'debit' &&
      (each.sale_id ?? saleId) === saleId &&
      (each.claimed_by ?? holderOf(each)) === holderOf(each) &&
      each.amount_minor === toMinor(amount, write.store.currency) &&
      paymentStatus(each) === 'approved',
  );
  if (charge) await updateTransaction(write, charge.id, { claimed_by: holderOf(charge), reviewed: 1 });
  return Boolean(charge);
};

/** Matches new sales' card payments with the terminal's approvals. A standalone terminal tells the server nothing. */
export const claimCardPayments = async (write, sales) => {
  const flags = [];
  for (const sale of sales) {
    for (const { id: paymentId, method, status, amount, terminalRef } of sale.payments) {
      if (method !== 'card' || status !== 'approved') continue;
      const claimed = await claimCharge(write, { paymentId, saleId: sale.id, amount, terminalRef }, sale.id);
      if (claimed || write.store.cardMode !== 'linked') continue;
      flags.push({
        code: 'card_not_approved',
        entityType: 'sale',
        entityId: sale.id,
        details: { paymentId, amount },
      });
    }
  }
  await flag(write, flags);
};

const DOUBTS = { approved: 'card_unclaimed', pending: 'card_outcome_unknown' };

/** Ends the transactions whose process died, and flags money that may have been taken for nothing. */
export const reviewTransactions = async (services) => {
  const before = new Date(services.clock.now() - CLAIM_WITHIN_MS).toISOString();
  const overdue = (db) =>
    db
      .selectFrom('card_transactions')
      .selectAll()
      .where('reviewed', '=', sql.lit(0))
      .where('started_at', '<', before);
  const rows = [
    ...(await runningTransactions(services.db).execute()),
    ...(await overdue(services.db).execute()),
  ];

  for (const storeId of new Set(rows.map((row) => row.store_id))) {
    await writeStore(services, storeId, async (write) => {
      await giveUpLost(write);
      for (const transaction of await overdue(write.trx).where('store_id', '=', storeId).execute()) {
        const doubt = transaction.action === 'debit' && DOUBTS[paymentStatus(transaction)];
        if (doubt) await flagTransaction(write, doubt, transaction);
        await updateTransaction(write, transaction.id, { reviewed: 1 });
      }
    });
  }
};
