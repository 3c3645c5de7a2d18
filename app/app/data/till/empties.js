// Empties are lines of the cart and no part of its sale. A payout refunds them in cash, and that cash pays the sale first.
import { atLeastZero, Decimal, DEPOSIT_ID, inCoins, settle, toAmount } from '../../../../rules/index.js';
import { bookEntry } from '../ledger/bookEntry.js';

export const isEmpties = ({ kind }) => kind === 'empties';

/** What `cart.add` takes for `qty` containers that each bear `deposit`. */
export const emptiesItem = ({ name, deposit, qty }) => ({
  product: { id: DEPOSIT_ID, kind: 'empties', name, price: deposit, taxRate: '0', active: true },
  unitPrice: deposit,
  qty,
});

/** What the customer has to pay for a cart's figures. Below zero, it is owed to them. */
export const dueAfterEmpties = ({ priced, empties }) => new Decimal(priced.total).minus(empties?.total ?? 0);

/** As `settle`, after the empties have paid their part. What they are worth beyond the `total` is the change. */
export const settleAfterEmpties = ({ total, payments }, empties, store) => {
  const owed = new Decimal(total).minus(empties?.total ?? 0);
  const { currency, cashRounding: cashStep } = store;
  const settlement = settle({ total: atLeastZero(owed), currency, payments, cashStep });
  if (owed.gte(0)) return settlement;
  const { cash, rounding } = inCoins(owed.neg(), store);
  return { ...settlement, change: cash, cashRounding: toAmount(new Decimal(rounding).neg(), currency) };
};

const payoutIdOf = (cart) => `${cart.id}-empties`;

/** The first payment of a sale whose customer brought empties. */
export const emptiesPayment = (cart, { total }) => ({
  id: payoutIdOf(cart),
  saleId: cart.id,
  method: 'cash',
  amount: total,
  status: 'approved',
  payoutId: payoutIdOf(cart),
});

/** Seals the payout. With a `sale`, any rounding of the cash is on that sale. */
export const bookPayout = (op, cart, empties, sale) => {
  const id = payoutIdOf(cart);
  const { cash, rounding } = inCoins(empties.total, sale ? { currency: op.store.currency } : op.store);
  return bookEntry(op, 'payout', {
    id,
    cashierName: op.user.displayName,
    saleId: sale?.id,
    saleNumber: sale?.number,
    taxMode: op.store.taxMode,
    ...empties,
    refunds: [{ paymentId: id, method: 'cash', amount: cash }],
    cashRounding: rounding,
  });
};
