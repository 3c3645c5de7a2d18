import { Type } from '@sinclair/typebox';
import { LIMITS } from '../limits.js';
import { EXCHANGE_REFUNDS } from '../refunds/exchange.js';
import { TAX_MODES } from '../money/index.js';
import { TENDERS } from '../tenders.js';
import { ADJUSTMENT_KINDS, LINE_KINDS } from '../saleLine.js';
import {
  Approval,
  Code,
  Currency,
  Day,
  Id,
  Instant,
  key,
  maybe,
  Name,
  oneOf,
  Seal,
  Signed,
  text,
  Unsigned,
} from './common.js';

export const TaxTable = Type.Array(Type.Object({ rate: Unsigned, net: Signed, tax: Signed }), {
  maxItems: LIMITS.linesPerSale,
});

/** What a till adds to each ledger entry. Another system may leave these out. */
export const tillFields = {
  deviceId: maybe(Id),
  number: maybe(key(LIMITS.codeLength)),
  tillSessionId: maybe(Id),
  currency: maybe(Currency),
  taxes: maybe(TaxTable),
  cashRounding: maybe(Signed),
  approval: maybe(Approval),
  seal: maybe(Seal),
  sealVersion: maybe(Type.Integer()),
};

const DiscountTerms = { amount: Unsigned, percent: Unsigned };

// `discountToApprove` reads these terms, so their shape is checked like any other figure.
const DiscountApproval = Type.Object({
  ...Approval.properties,
  subject: Type.Object({
    ...Approval.properties.subject.properties,
    cart: maybe(Type.Object(DiscountTerms)),
    goods: maybe(
      Type.Array(Type.Object({ productId: Id, qty: Unsigned }), { maxItems: LIMITS.linesPerSale }),
    ),
    lines: maybe(
      Type.Array(Type.Object({ key: Id, productId: Id, ...DiscountTerms }), {
        maxItems: LIMITS.linesPerSale,
      }),
    ),
  }),
});

export const LineKind = oneOf(Object.keys(LINE_KINDS).filter((kind) => kind !== 'settlement'));

const Adjustment = Type.Object({
  kind: oneOf(ADJUSTMENT_KINDS),
  id: maybe(Id),
  revision: maybe(Type.Integer({ minimum: 1, maximum: 2 ** 31 - 1 })),
  name: maybe(text(LIMITS.promotionNameLength)),
  amount: Unsigned,
});

const SaleLine = Type.Object({
  productId: Id,
  kind: maybe(LineKind),
  category: maybe(Name),
  qty: Unsigned,
  unitPrice: Unsigned,
  hasOwnPrice: maybe(Type.Boolean()),
  customerPrice: maybe(Unsigned),
  lineDiscount: maybe(Unsigned),
  adjustments: maybe(Type.Array(Adjustment, { maxItems: LIMITS.adjustmentsPerLine })),
  lineTotal: maybe(Signed),
  discountPercent: maybe(Unsigned),
  id: maybe(Id),
  name: maybe(Name),
  sku: maybe(Code),
  unit: maybe(Code),
  taxRate: maybe(Unsigned),
  // What leaves stock where that is not `qty`: the weight behind a price label.
  stockQty: maybe(Unsigned),
  keepsStock: maybe(Type.Boolean()),
  // The units in each case, where the goods were scanned by the case.
  packQty: maybe(Unsigned),
  // What was scanned, where the catalog has no such product.
  barcode: maybe(key(LIMITS.codeLength)),
  // On a deposit, the place of its goods among the lines.
  depositOf: maybe(Type.Integer({ minimum: 0, maximum: LIMITS.linesPerSale - 1 })),
  mealVoucher: maybe(Code),
  lot: maybe(Code),
  expiry: maybe(Day),
  // On a gift card, the digest of its code.
  balanceId: maybe(Id),
});

export const Payment = Type.Object({
  id: Id,
  saleId: maybe(Id),
  method: oneOf(TENDERS),
  // Cash is what the customer handed over; the sale's `change` is what went back.
  amount: Unsigned,
  // What a meal voucher is worth, which may be more than it paid.
  faceValue: maybe(Unsigned),
  // How the `exchange` tender goes back.
  refundsAs: maybe(oneOf(EXCHANGE_REFUNDS)),
  status: oneOf(['approved', 'declined', 'pending']),
  terminalRef: maybe(Code),
  // This cash is what a payout owed for empties, and never left the drawer.
  payoutId: maybe(Id),
  // The customer's id, or the digest of a card's code. The receipt shows what is `left` on a card.
  balanceId: maybe(Id),
  left: maybe(Unsigned),
  dueDate: maybe(Day),
  cardMode: maybe(oneOf(['standalone', 'linked'])),
  reference: maybe(Code),
  approval: maybe(Approval),
});

/** The return that a sale was exchanged for, with the `refunds` that were left to hand back. */
const Exchange = Type.Object({
  returnId: Id,
  returnNumber: Code,
  saleId: Id,
  total: Unsigned,
  refunds: Type.Array(Type.Object({ paymentId: Id, method: oneOf(TENDERS), amount: Unsigned }), {
    maxItems: LIMITS.paymentsPerSale,
  }),
});

export const Sale = Type.Object({
  id: Id,
  storeId: Id,
  cashierId: Id,
  cashierName: maybe(Name),
  customerId: maybe(Id),
  customerName: maybe(Name),
  // When the cart began, which is the moment that it is priced at.
  startedAt: maybe(Instant),
  createdAt: Instant,
  status: maybe(oneOf(['open', 'paid', 'cancelled'])),
  // Another system's sale may arrive cancelled already. A till sends a cancellation of its own.
  cancelReason: maybe(text(LIMITS.reasonLength)),
  cancelledBy: maybe(key(LIMITS.idLength)),
  lines: Type.Array(SaleLine, { minItems: 1, maxItems: LIMITS.linesPerSale }),
  cartDiscount: maybe(Unsigned),
  total: Unsigned,
  payments: Type.Array(Payment, { maxItems: LIMITS.paymentsPerSale }),
  taxMode: maybe(oneOf(TAX_MODES)),
  change: maybe(Unsigned),
  exchange: maybe(Exchange),
  ...tillFields,
  approval: maybe(DiscountApproval),
});

export const payloads = { sale: Sale };
