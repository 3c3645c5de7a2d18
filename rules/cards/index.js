import { sum, toAmount } from '../decimal.js';

/** What a manager signs when they record the slip of a card payment. */
export const cardSlipSubject = ({ id, amount, status }) => ({
  action: 'card.slip',
  entityId: id,
  amount,
  status,
});

/** What a manager signs when they settle a refund request. */
export const settlementSubject = ({ requestId, status }) => ({
  action: 'refund.settle',
  entityId: requestId,
  status,
});

/** A sale can be cancelled from two tills, so its request takes the sale's id and there is only ever one. */
export const refundRequestId = (kind, record) => (kind === 'cancellation' ? record.saleId : record.id);

/** What a cancellation or a return owes to cards. */
export const cardShare = ({ refunds, currency }) =>
  toAmount(sum(refunds.filter(({ method }) => method === 'card').map(({ amount }) => amount)), currency);

/** Statuses in which a refund request still needs someone. `queued` exists on devices only. */
export const UNSETTLED_REFUNDS = Object.freeze(['queued', 'open', 'held', 'running', 'unknown']);
