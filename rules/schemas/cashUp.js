import { Type } from '@sinclair/typebox';
import { ENTRY_KINDS, LEDGER_KINDS } from '../ledger.js';
import { STANDARD_TENDERS, TENDERS } from '../tenders.js';
import { Code, Currency, Id, Instant, maybe, Name, oneOf, Reason, Seal, Unsigned } from './common.js';
import { TaxTable } from './sale.js';

const Count = Type.Integer({ minimum: 0, maximum: 2 ** 31 - 1 });

// A sum over many sales outgrows the digits of any one amount.
const Sum = Type.String({
  pattern: '^-?\\d{1,18}(\\.\\d{1,3})?$',
  description: 'a decimal, such as "-0.02"',
});

// A closing lists the other tenders and kinds only where its till used them.
const keyedBy = (keys, always, schema) =>
  Type.Object(
    Object.fromEntries(keys.map((key) => [key, always.includes(key) ? schema : Type.Optional(schema)])),
  );

const STANDARD_KINDS = LEDGER_KINDS.filter((kind) => ENTRY_KINDS[kind].standard);

const signature = {
  id: Id,
  storeId: Id,
  deviceId: Id,
  cashierId: Id,
  cashierName: maybe(Name),
  createdAt: Instant,
  currency: Currency,
  seal: Seal,
  sealVersion: maybe(Type.Integer()),
};

/** Outbox payload schemas by entity type. */
export const payloads = {
  cash_move: Type.Object({
    ...signature,
    tillSessionId: Id,
    kind: oneOf(['float', 'in', 'out']),
    amount: Unsigned,
    reason: maybe(Reason),
  }),
  // The Z report. Its id is its till session's.
  till_closing: Type.Object({
    ...signature,
    tillCode: Code,
    number: Count,
    openedAt: Instant,
    kinds: keyedBy(LEDGER_KINDS, STANDARD_KINDS, Type.Object({ count: Count, total: Sum })),
    total: Sum,
    grandTotal: Sum,
    cashRounding: Sum,
    tenders: keyedBy(TENDERS, STANDARD_TENDERS, Sum),
    taxes: Type.Array(Type.Object({ rate: Unsigned, net: Sum, tax: Sum }), { maxItems: TaxTable.maxItems }),
    mealVouchers: maybe(
      Type.Object({
        count: Type.Integer({ minimum: -Count.maximum, maximum: Count.maximum }),
        faceValue: Sum,
      }),
    ),
    float: Sum,
    cashIn: Sum,
    cashOut: Sum,
    expectedCash: Sum,
    countedCash: Unsigned,
    difference: Sum,
    note: maybe(Reason),
  }),
};
