import { cardRefundsOf, cartRefundsOf, Refusal, settlementsFrom } from '../../../../rules/index.js';
import { isPassing } from '../api/api.js';
import { askUntil, cursorNow } from './asking.js';
import { readRefund, saveRefunds } from './refundList.js';
import { chosenTerminal } from './terminalChoice.js';

const showAsQueued = (op, requests, saleNumber) =>
  saveRefunds(
    op.db,
    op.store.id,
    requests.map((request) => ({ ...request, saleNumber, status: 'queued', seq: 0, createdAt: op.now })),
  );

/** Shows a cancellation's or a return's card refunds at once. The server opens them when that record arrives. */
export const queueRefundRequest = (op, kind, record) =>
  showAsQueued(op, cardRefundsOf(kind, record), record.saleNumber);

/** Asks for the refund of those of a cart's `payments` that a card paid. */
export const requestCartRefund = async (op, { saleId, payments }) => {
  const cards = payments
    .filter(({ method, status }) => method === 'card' && status === 'approved')
    .map(({ id, amount }) => ({ id, amount }));
  if (cards.length === 0) return;
  const payload = { saleId, createdAt: op.now, payments: cards };
  for (const { id, amount } of cards) op.audit('refund.requested', 'sale', saleId, { paymentId: id, amount });
  await op.send({ entityType: 'cart_refund', entityId: saleId, payload });
  await showAsQueued(op, cartRefundsOf(payload));
};

const saveAttempt = (data, requestId) =>
  data.operate(async (op) => {
    const request = await readRefund(op.db, op.store.id, requestId);
    if (request?.status !== 'open') throw new Refusal('refund_not_open');
    const id = op.newId();
    op.audit('refund.tried', 'sale', request.saleId, { requestId, amount: request.amount });
    await op.send({ entityType: 'refund_attempt', entityId: request.saleId, payload: { id, requestId } });
    return {
      request,
      storeId: op.store.id,
      attempt: { id, terminalId: await chosenTerminal(op.db, op.store) },
      cursor: await cursorNow(op.db, op.store.id),
    };
  });

/** The customer is here with their card: sends an open request to the terminal, and resolves with its new state. */
export const refundOnTerminal = async (data, requestId, options = {}) => {
  // The server must first hear of a settlement made here, or of the tries that a restore made it forget.
  await data.sync.push();
  const { request, storeId, attempt, cursor } = await saveAttempt(data, requestId);
  let askedAtCursor;

  const ask = async () => {
    const body = { requestId, storeId, attempt: { ...attempt, askedAtCursor } };
    askedAtCursor = cursor;
    try {
      const url = `/sales/${encodeURIComponent(request.saleId)}/refund-request`;
      const { requests } = await data.api({ method: 'POST', url, data: body });
      await data.db.transaction((tx) => saveRefunds(tx, storeId, requests));
      return requests[0];
    } catch (error) {
      if (!(error instanceof Refusal && isPassing(error))) throw error;
      return { ...request, status: 'running' };
    }
  };
  return askUntil(ask, ({ status }) => status !== 'running', options);
};

/** A manager's word on a request, signed over `settlementSubject`. It works offline. */
export const settleRefund = (data, { requestId, status, note, approval }) =>
  data.operate(async (op) => {
    const request = await readRefund(op.db, op.store.id, requestId);
    if (!settlementsFrom(request?.status).includes(status)) throw new Refusal('refund_not_open');
    const { saleId, amount, attemptId } = request;
    const settledBy = approval.approverId;

    op.audit('refund.settled', 'sale', saleId, { requestId, amount, status, note, approverId: settledBy });
    await op.send({
      entityType: 'refund_settlement',
      entityId: saleId,
      payload: { requestId, status, attemptId, note, approval },
    });
    await op.db.run('UPDATE refund_requests SET status = ?, request = ? WHERE store_id = ? AND id = ?', [
      status,
      JSON.stringify({ ...request, status, note, settledBy, reason: null }),
      op.store.id,
      requestId,
    ]);
    op.db.touch('refunds');
  });
