import { Type } from '@sinclair/typebox';
import { LIMITS } from '../limits.js';
import { TAX_MODES } from '../money/index.js';
import { Code, Currency, Id, Instant, maybe, Name, oneOf, Signed, Unsigned } from './common.js';
import { TaxTable, tillFields } from './sale.js';

const EmptiesLine = Type.Object({
  productId: Id,
  kind: oneOf(['deposit', 'taxedDeposit']),
  qty: Unsigned,
  unitPrice: Unsigned,
  taxRate: Unsigned,
  lineTotal: Unsigned,
  tax: Signed,
});

/** Deposits paid back for empties. `saleId` is the sale that its cash went towards, if there was one. */
const Payout = Type.Object({
  ...tillFields,
  id: Id,
  storeId: Id,
  cashierId: Id,
  cashierName: maybe(Name),
  createdAt: Instant,
  saleId: maybe(Id),
  saleNumber: maybe(Code),
  currency: Currency,
  taxMode: oneOf(TAX_MODES),
  lines: Type.Array(EmptiesLine, { minItems: 1, maxItems: LIMITS.linesPerSale }),
  total: Unsigned,
  taxes: TaxTable,
  refunds: Type.Array(Type.Object({ paymentId: Id, method: Type.Literal('cash'), amount: Unsigned }), {
    maxItems: 1,
  }),
});

export const payloads = { payout: Payout };
