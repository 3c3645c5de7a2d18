import { saleMovements } from '../../../../rules/index.js';
import { bookEntry } from '../ledger/bookEntry.js';
import { noteChangeDue } from './changeDue.js';

// What only the open cart needs to know of a line stays out of the record.
const saleLine = ({ discount, hasOwnPrice, formerPrice, isRetired, paid, adjustments, ...line }) => ({
  ...line,
  adjustments: adjustments.length > 0 ? adjustments : undefined,
  discountPercent: discount?.kind === 'percent' ? discount.value : undefined,
});

/** Turns a paid cart into its sealed ledger entry, with its stock movements and its outbox item. */
export const bookSale = async (op, cart, { priced, settlement }) => {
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
    payments: cart.payments,
    change: settlement.change,
    cashRounding: settlement.cashRounding,
    approval: cart.approval ?? undefined,
  };
  const movements = saleMovements(store, sale);
  await noteChangeDue(op, sale);
  return bookEntry(op, 'sale', sale, { movements, audit: { approverId: cart.approval?.approverId } });
};
