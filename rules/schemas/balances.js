import { Type } from '@sinclair/typebox';
import { MAX_DAYS_TO_PAY } from '../balances/spending.js';
import { LIMITS } from '../limits.js';
import { Code, Currency, Id, Instant, key, maybe, Name, Unsigned } from './common.js';
import { Payment, tillFields } from './sale.js';

const Title = Type.String({ ...Name, pattern: '^(?=\\s*\\S)[^\\u0000]*$', description: 'filled in' });

export const Customer = Type.Object({
  name: Title,
  active: Type.Boolean(),
  creditLimit: Unsigned,
  daysToPay: Type.Integer({ minimum: 0, maximum: MAX_DAYS_TO_PAY }),
  street: maybe(Name),
  postcode: maybe(Code),
  city: maybe(Name),
  siren: maybe(Code),
  vatNumber: maybe(Code),
  cardNumber: maybe(key(LIMITS.codeLength)),
  priceListId: maybe(Id),
});

export const PriceList = Type.Object({
  name: Title,
  currency: Currency,
  includesTax: Type.Boolean(),
  percentOff: maybe(Unsigned),
  prices: Type.Array(Type.Object({ productId: Id, price: Unsigned, minQty: maybe(Unsigned) }), {
    maxItems: LIMITS.linesPerDocument,
  }),
});

export const payloads = {
  // A customer pays their account. It is sealed like a sale, and holds no goods.
  settlement: Type.Object({
    id: Id,
    storeId: Id,
    cashierId: Id,
    cashierName: maybe(Name),
    customerId: Id,
    customerName: maybe(Name),
    createdAt: Instant,
    total: Unsigned,
    payments: Type.Array(Payment, { minItems: 1, maxItems: LIMITS.paymentsPerSale }),
    change: maybe(Unsigned),
    ...tillFields,
    currency: Currency,
    lines: Type.Array(Type.Never(), { maxItems: 0 }),
    taxes: Type.Array(Type.Never(), { maxItems: 0 }),
  }),
  // The till no longer needs what the server reserved for these payments.
  hold_release: Type.Object({ paymentIds: Type.Array(Id, { minItems: 1, maxItems: LIMITS.batchItems }) }),
};
