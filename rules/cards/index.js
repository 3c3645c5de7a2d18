import { canonical, sha256Hex } from '../digest.js';
import { Decimal, toAmount } from '../decimal.js';

/** What a manager signs when they record the slip of a card payment. */
export const cardSlipSubject = ({ id, amount, status }) => ({
  action: 'card.slip',
  entityId: id,
  amount,
  status,
});

/** What a manager signs when they settle a refund request. It names the last try, so it can't allow another after it. */
export const settlementSubject = ({ requestId, status, attemptId }) => ({
  action: 'refund.settle',
  entityId: requestId,
  status,
  attemptId: attemptId ?? null,
});

/**
 * The refund requests that a cancellation, a return or an abandoned cart makes: one for each card, since each
 * must be shown to the terminal. Device and server derive the same ids, and so do two tills that cancel one sale.
 */
export const cardRefundsOf = (cause, { id, saleId, refunds }) =>
  refunds
    .filter(({ method, amount }) => method === 'card' && new Decimal(amount).gt(0))
    .map(({ paymentId, amount }) => ({
      id: sha256Hex(canonical([saleId, paymentId, cause === 'return' ? id : null])).slice(0, 32),
      saleId,
      paymentId,
      amount,
      cause,
    }));

/** As `cardRefundsOf`, for the card payments of a cart that will never become a sale. */
export const cartRefundsOf = ({ saleId, payments }) =>
  cardRefundsOf('cart', {
    saleId,
    refunds: payments.map(({ id, amount }) => ({ paymentId: id, method: 'card', amount })),
  });

const inOrderMade = (a, b) =>
  Date.parse(a.record.createdAt) - Date.parse(b.record.createdAt) || (a.record.id < b.record.id ? -1 : 1);

/**
 * What became of each card refund that a sale's cancellations and returns (`linked`) booked, going by the sale's
 * refund `requests`: `{ record, request, due, correction, reason }`. `due` goes back to the card, or has gone.
 * `correction` never will, so it returns to the takings: it was `waived`, or another entry had asked for it (`doubled`).
 */
export const cardRefundOutcomes = (linked, requests) => {
  const taken = new Set();
  return [...linked].sort(inOrderMade).flatMap(({ kind, record }) =>
    cardRefundsOf(kind, record).map((asked) => {
      const request = requests.find(({ id }) => id === asked.id) ?? { ...asked, status: 'queued' };
      const booked = new Decimal(asked.amount);
      const allowed = new Decimal(taken.has(asked.id) ? 0 : request.amount);
      taken.add(asked.id);
      const isWaived = request.status === 'waived' && allowed.gt(0);
      const due = isWaived ? 0 : allowed.lt(booked) ? allowed : booked;
      return {
        record,
        request,
        due: toAmount(due, record.currency),
        correction: toAmount(booked.minus(due), record.currency),
        reason: isWaived ? 'waived' : 'doubled',
      };
    }),
  );
};

/** Those of `cardRefundOutcomes` that correct the takings. */
export const cardCorrections = (linked, requests) =>
  cardRefundOutcomes(linked, requests).filter(({ correction }) => new Decimal(correction).gt(0));

/** What leaves the takings for those of a sale's card payments that the terminal declined after a slip said paid. */
export const unpaidCorrections = (sale, paymentIds) =>
  sale.payments
    .filter(({ id, status }) => status === 'approved' && paymentIds.includes(id))
    .map(({ id, amount }) => ({
      record: sale,
      paymentId: id,
      correction: toAmount(new Decimal(amount).neg(), sale.currency),
      reason: 'unpaid',
    }));

/** Statuses in which a refund request still needs someone. `queued` exists on devices only. */
export const UNSETTLED_REFUNDS = Object.freeze(['queued', 'open', 'held', 'running', 'unknown']);

/** What a manager may say of a request: the money went back, none is due, or it can go to the terminal (again). */
export const SETTLEMENTS = Object.freeze(['refunded', 'waived', 'open']);

export const settlementsFrom = (status) =>
  ['open', 'held', 'unknown'].includes(status) ? SETTLEMENTS.filter((other) => other !== status) : [];
