import { saleMovements } from '../../../../rules/index.js';
import { newCard } from '../ledger/balances.js';
import { bookEntry } from '../ledger/bookEntry.js';
import { noteChangeDue } from './changeDue.js';
import { isSettling } from './customerCart.js';
import { bookPayout, emptiesPayment } from './empties.js';
import { bookExchange } from './exchange.js';

// What only the open cart needs to know of a line stays out of the record.
const saleLine = ({ discount, formerPrice, isRetired, deposit, paid, adjustments, ...line }) => ({
  ...line,
  adjustments: adjustments.length > 0 ? adjustments : undefined,
  discountPercent: discount?.kind === 'percent' ? discount.value : undefined,
});

/** A gift card gets its code only now that it is paid for. Its line keeps the digest, and the last digits as its SKU. */
const withCardCodes = async (op, lines) => {
  for (const line of lines.filter(({ kind }) => kind === 'giftCard')) {
    const { balanceId, reference } = await newCard(op, 'giftCard');
    Object.assign(line, { balanceId, sku: reference });
  }
  return lines;
};

const bookSettlement = async (op, { id, customer, payments }, { total }, { change, cashRounding }) => {
  const paid = { id, total, payments, change, cashRounding, lines: [], taxes: [] };
  await noteChangeDue(op, paid);
  const names = { cashierName: op.user.displayName, customerId: customer.id, customerName: customer.name };
  return bookEntry(op, 'settlement', { ...paid, ...names }, { audit: { name: customer.name } });
};

/** The kind of the entry that `bookSale` gave. */
export const kindOfBooked = ({ refunds, lines }) => {
  if (refunds) return 'payout';
  return lines.length > 0 ? 'sale' : 'settlement';
};

/**
 * Turns a paid cart into its sealed ledger entry, with its stock movements and its outbox item. Empties
 * make a payout beside it, and a cart that holds nothing else gives that payout alone.
 */
export const bookSale = async (op, cart, { priced, empties, settlement }) => {
  if (priced.lines.length === 0) return bookPayout(op, cart, empties);
  if (isSettling(cart)) return bookSettlement(op, cart, priced, settlement);
  const { store } = op;
  const { exchange, payments: exchanged = [] } = cart.exchange
    ? await bookExchange(op, cart, priced.total)
    : {};
  const sale = {
    id: cart.id,
    storeId: store.id,
    cashierId: op.user.id,
    cashierName: op.user.displayName,
    customerId: cart.customer?.id,
    customerName: cart.customer?.name,
    startedAt: cart.startedAt,
    createdAt: op.now,
    status: 'paid',
    taxMode: store.taxMode,
    lines: await withCardCodes(op, priced.lines.map(saleLine)),
    cartDiscount: priced.cartDiscount,
    total: priced.total,
    taxes: priced.taxes,
    payments: [...exchanged, ...(empties ? [emptiesPayment(cart, empties)] : []), ...cart.payments],
    exchange,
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
