import { Type } from '@sinclair/typebox';
import { SETTLEMENTS } from '../cards/index.js';
import { LIMITS } from '../limits.js';
import { Approval, Code, Id, Instant, maybe, oneOf, Reason, Unsigned } from './common.js';

export const CardCharge = Type.Object({
  // Only an id that the caller saved first makes a repeat harmless. Without one, the answer names a new one.
  id: maybe(Id),
  amount: Unsigned,
  saleId: maybe(Id),
  storeId: maybe(Id),
  terminalId: maybe(Id),
  // Set when the device has asked before: the feed cursor that it held the first time.
  askedAtCursor: maybe(Code),
  // The customer may have left: no terminal is woken, and the answer is the terminal's own, whatever a slip said.
  askOnly: maybe(Type.Boolean()),
});

/** Without `attempt` this only asks for the refund. With it, the customer is at the terminal with their card. */
export const RefundAsk = Type.Object({
  requestId: maybe(Id),
  storeId: maybe(Id),
  attempt: maybe(Type.Object({ id: Id, terminalId: maybe(Id), askedAtCursor: maybe(Code) })),
});

/** Outbox payload schemas by entity type. */
export const payloads = {
  // A manager read the terminal's slip, because the outcome of a payment could not be learnt.
  card_slip: Type.Object({
    id: Id,
    saleId: Id,
    amount: Unsigned,
    status: oneOf(['approved', 'declined']),
    terminalRef: maybe(Code),
    approval: Approval,
  }),
  // Card payments of a cart that will never become a sale.
  cart_refund: Type.Object({
    saleId: Id,
    createdAt: Instant,
    payments: Type.Array(Type.Object({ id: Id, amount: Unsigned }), {
      minItems: 1,
      maxItems: LIMITS.paymentsPerSale,
    }),
  }),
  // Saved before a refund is sent to the terminal. Its replay tells a restored server of a try that it has forgotten.
  refund_attempt: Type.Object({ id: Id, requestId: Id }),
  refund_settlement: Type.Object({
    requestId: Id,
    status: oneOf(SETTLEMENTS),
    // The try that the manager was judging, so that a late settlement can't reopen a newer one.
    attemptId: maybe(Id),
    note: Reason,
    approval: Approval,
  }),
};
