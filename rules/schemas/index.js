import { Type } from '@sinclair/typebox';
import { payloads as balances } from './balances.js';
import { payloads as cards } from './cards.js';
import { payloads as cashUp } from './cashUp.js';
import { Code, Id, maybe, Reason } from './common.js';
import { payloads as payout } from './payout.js';
import { payloads as receipts } from './receipts.js';
import { payloads as refunds } from './refunds.js';
import { payloads as sale } from './sale.js';
import { payloads as warehouse } from './warehouse.js';

/** The payload schema of every outbox entity type. A device checks them before it writes, the server on arrival. */
export const PAYLOADS = Object.freeze({
  // Carries nothing but the audit entries in its envelope.
  audit: Type.Object({}),
  // A manager gave up on an item that can never pass; its figures are in the envelope's audit entry.
  resolution: Type.Object({ itemId: Id, entityType: Code, note: maybe(Reason) }),
  ...sale,
  ...refunds,
  ...payout,
  ...cashUp,
  ...balances,
  ...cards,
  ...receipts,
  ...warehouse,
});
