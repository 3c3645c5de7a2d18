import { sql } from 'kysely';
import { fromMinor } from '../../../rules/index.js';
import { flag, recordAudit } from '../../core/audit/record.js';
import { findRequest, requestsOfSale, updateRequest } from './requestRows.js';
import { predatesRestore } from './restores.js';

/** How long a customer may take at a terminal. */
export const TERMINAL_TIMEOUT_MS = 180_000;
// Past this, the process that was talking to the terminal has died.
const LOST_AFTER_MS = TERMINAL_TIMEOUT_MS + 20_000;

const REQUEST_STATUS = { approved: 'refunded', declined: 'open', unknown: 'unknown' };

export const findTransaction = (db, id) =>
  db.selectFrom('card_transactions').selectAll().where('id', '=', id).executeTakeFirst();

export const updateTransaction = (write, id, changes) =>
  write.trx.updateTable('card_transactions').set(changes).where('id', '=', id).execute();

// A literal, so that the partial index serves the query.
export const runningTransactions = (db) =>
  db.selectFrom('card_transactions').selectAll().where('status', '=', sql.lit('running'));

export const isLost = ({ clock }, { status, started_at: startedAt }) =>
  status === 'running' && clock.now() - Date.parse(startedAt) > LOST_AFTER_MS;

export const isAnswered = ({ status }) => status === 'approved' || status === 'declined';

/** The terminal's answer if it gave one, or else what a manager read on the slip. */
export const paymentStatus = (transaction) =>
  isAnswered(transaction) ? transaction.status : (transaction.slip_status ?? 'pending');

export const flagTransaction = (write, code, transaction) =>
  flag(write, {
    code,
    entityType: 'sale',
    entityId: transaction.sale_id ?? transaction.id,
    details: { paymentId: transaction.id, amount: fromMinor(transaction.amount_minor, write.store.currency) },
  });

const settleRequest = async (write, transaction, { status, reason = null, terminalRef = null }) => {
  const request = await findRequest(write.trx, write.store.id, transaction.request_id);
  const isAwaited = request.attempt_id === transaction.id && ['running', 'unknown'].includes(request.status);
  if (!isAwaited && status !== 'approved') return;
  if (!isAwaited) await flagTransaction(write, 'refund_settled_late', transaction);
  const missedHold = status === 'declined' && (await predatesRestore(write, transaction.started_at));
  await updateRequest(write, request.id, {
    status: missedHold ? 'held' : REQUEST_STATUS[status],
    reason,
    terminal_ref: terminalRef,
  });
};

// The slip vouched for these refunds, and the terminal now says that the card never paid.
const holdRefundsOf = async (write, { id, sale_id: saleId }) => {
  for (const request of await requestsOfSale(write.trx, write.store.id, saleId)) {
    if (request.payment_id === id && request.status === 'open')
      await updateRequest(write, request.id, { status: 'held' });
  }
};

/** Keeps what became of a transaction. A terminal's late answer may still replace "unknown". */
export const recordOutcome = async (write, id, outcome) => {
  const transaction = await findTransaction(write.trx, id);
  if (isAnswered(transaction) || transaction.status === outcome.status) return;
  const { status, reason, terminalRef } = outcome;
  await updateTransaction(write, id, { status, reason, terminal_ref: terminalRef });

  const isRefund = transaction.action === 'credit';
  await recordAudit(write, {
    userId: transaction.user_id,
    deviceId: transaction.device_id,
    action: `${isRefund ? 'refund' : 'card'}.${status}`,
    entityType: 'sale',
    entityId: transaction.sale_id ?? id,
    details: {
      amount: fromMinor(transaction.amount_minor, write.store.currency),
      terminalId: transaction.terminal_id ?? undefined,
      reference: terminalRef ?? undefined,
    },
  });
  if (isRefund) await settleRequest(write, transaction, outcome);
  if (isAnswered(outcome) && transaction.slip_status && transaction.slip_status !== status) {
    await flagTransaction(write, 'card_slip_differs', transaction);
    if (status === 'declined') await holdRefundsOf(write, transaction);
  }
};

/** Frees the terminals whose process died. What they did meanwhile is unknown. */
export const giveUpLost = async (write) => {
  const running = await runningTransactions(write.trx).where('store_id', '=', write.store.id).execute();
  for (const { id } of running.filter((transaction) => isLost(write.services, transaction))) {
    await recordOutcome(write, id, { status: 'unknown' });
  }
};
