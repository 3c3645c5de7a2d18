import { saleMovements } from '../../../../rules/index.js';
import { bookEntry } from '../ledger/bookEntry.js';
import { noteChangeDue } from './changeDue.js';
import { bookPayout, emptiesPayment } from './empties.js';

// What only the open cart needs to know of a line stays out of the record.
const saleLine = ({
  discount,
  hasOwnPrice,
  formerPrice,
  isRetired,
  deposit,
  paid,
  adjustments,
  ...line
}) => ({
  ...line,
  adjustments: adjustments.length > 0 ? adjustments : undefined,
  discountPercent: discount?.kind === 'percent' ? discount.value : undefined,
});

/**
 * Turns a paid cart into its sealed ledger entry, with its stock movements and its outbox item. Empties
 * make a payout beside it, and a cart that holds nothing else gives that payout alone.
 */
export const bookSale = async (op, cart, { priced, empties, settlement }) => {
  if (priced.lines.length === 0) return bookPayout(op, cart, empties);
  const { store } = op;
  const sale = {
    id: cart.id,
    storeId: store.id,
    cashierId: op.user.id,
    cashierName: op.user.displayName,
    createdAt: op.now,
    status: 'paid',
    taxMode: store.taxMode,
    lines: priced.lines.map(saleLine),
    cartDiscount: priced.cartDiscount,
    total: priced.total,
    taxes: priced.taxes,
    payments: empties ? [emptiesPayment(cart, empties), ...cart.payments] : cart.payments,
    change: settlement.change,
    cashRounding: settlement.cashRounding,
    approval: cart.approval ?? undefined,
  };
  const movements = saleMovements(store, sale);
  await noteChangeDue(op, sale);
  const record = await bookEntry(op, 'sale', sale, {
    movements,
    audit: { approverId: cart.approval?.approverId },
  });
  if (empties) await bookPayout(op, cart, empties, record);
  return record;
};
