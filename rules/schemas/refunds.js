import { Type } from '@sinclair/typebox';
import { LIMITS } from '../limits.js';
import { TENDERS } from '../tenders.js';
import { Code, Currency, Id, Instant, maybe, Name, oneOf, Reason, Signed, Unsigned } from './common.js';
import { LineKind, TaxTable, tillFields } from './sale.js';

/** Goods that come back. `saleLine` is the line's place in the sale; `lineTotal` is what was really paid for `qty`. */
const RefundLine = Type.Object({
  saleLine: Type.Integer({ minimum: 0, maximum: LIMITS.linesPerSale - 1 }),
  productId: Id,
  kind: maybe(LineKind),
  qty: Unsigned,
  lineTotal: Unsigned,
  // False for damaged goods, which stay out of stock.
  restock: Type.Boolean(),
  name: maybe(Name),
  sku: maybe(Code),
  unit: maybe(Code),
  stockQty: maybe(Unsigned),
  unitPrice: maybe(Unsigned),
  taxRate: maybe(Unsigned),
  tax: maybe(Signed),
  balanceId: maybe(Id),
});

/** Money that goes back to one payment of the sale. */
export const Refund = Type.Object({
  paymentId: Id,
  method: oneOf(TENDERS),
  amount: Unsigned,
  reference: maybe(Code),
  balanceId: maybe(Id),
  // The tender that paid, where the money goes back another way.
  insteadOf: maybe(oneOf(TENDERS)),
  // Set where a meal voucher leaves the drawer again.
  faceValue: maybe(Unsigned),
});

// An exchange may split one refund in two.
const Refunds = Type.Array(Refund, { maxItems: LIMITS.paymentsPerSale + 1 });
const lines = (minItems) => Type.Array(RefundLine, { minItems, maxItems: LIMITS.linesPerSale });

export const Cancellation = Type.Object({
  saleId: Id,
  cancelReason: Reason,
  cancelledBy: Id,
  createdAt: Instant,
  id: maybe(Id),
  saleNumber: maybe(Code),
  storeId: maybe(Id),
  cashierId: maybe(Id),
  total: maybe(Unsigned),
  refunds: maybe(Refunds),
  lines: maybe(lines(0)),
  ...tillFields,
});

export const Return = Type.Object({
  id: Id,
  saleId: Id,
  storeId: Id,
  cashierId: Id,
  createdAt: Instant,
  reason: Reason,
  total: Unsigned,
  refunds: Refunds,
  lines: lines(1),
  exchangeSaleId: maybe(Id),
  saleNumber: maybe(Code),
  ...tillFields,
});

const LooseLine = Type.Object({
  ...Type.Omit(RefundLine, ['saleLine']).properties,
  taxRate: Unsigned,
  tax: Signed,
});

/** Goods that came back without a receipt, for store credit. */
const LooseReturn = Type.Object({
  ...Type.Omit(Return, ['saleId', 'saleNumber', 'exchangeSaleId']).properties,
  currency: Currency,
  taxes: TaxTable,
  lines: Type.Array(LooseLine, { minItems: 1, maxItems: LIMITS.linesPerSale }),
  refunds: Type.Array(Type.Object({ ...Refund.properties, method: Type.Literal('storeCredit') }), {
    maxItems: 1,
  }),
});

export const payloads = { cancellation: Cancellation, return: Return, looseReturn: LooseReturn };
