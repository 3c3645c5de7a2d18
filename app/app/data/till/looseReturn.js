import {
  canonical,
  isZero,
  looseReturnMovements,
  looseReturnSubject,
  priceLooseReturn,
  Refusal,
  tendersOf,
} from '../../../../rules/index.js';
import { newCard } from '../ledger/balances.js';
import { bookEntry } from '../ledger/bookEntry.js';
import { emptyCart } from './figures.js';

const NO_GOODS = ['giftCard', 'settlement', 'empties'];

export const takesLooseReturns = (store) => tendersOf(store).includes('storeCredit');

/** Goods that come back without a receipt are scanned into the cart, which then becomes their return. */
export const looseReturnActions = ({ state, inTurn, commit, store, newId }) => {
  const quote = ({ cart, priced }, restock) => {
    if (!takesLooseReturns(store())) throw new Refusal('tender_off');
    if (cart.payments.length > 0 || cart.exchange) throw new Refusal('exchange_till_busy');
    if (isZero(priced.total) || cart.lines.some(({ kind }) => NO_GOODS.includes(kind))) {
      throw new Refusal('loose_return_unfit');
    }
    const figures = priceLooseReturn({ id: cart.id, priced, store: store(), restock });
    return { figures, subject: looseReturnSubject(figures) };
  };

  return {
    /** What the cart is worth in store credit (`figures`), and what the manager must approve (`subject`). */
    quoteLooseReturn: () => quote(state.getState(), true),

    /** Gives the sealed record. Damaged goods, which are not to `restock`, stay out of stock. */
    returnLoose: ({ reason, approval, restock }) =>
      inTurn((now) => {
        if (!reason?.trim()) throw new Refusal('refund_reason_missing', undefined, { field: 'reason' });
        if (!approval) throw new Refusal('refund_approval_missing');
        const { figures, subject } = quote(now, restock);
        if (canonical(approval.subject) !== canonical(subject)) throw new Refusal('refund_changed');
        return commit(async (op) => {
          const fields = {
            ...figures,
            refunds: [{ ...figures.refunds[0], ...(await newCard(op, 'storeCredit')) }],
            cashierName: op.user.displayName,
            taxMode: op.store.taxMode,
            reason: reason.trim(),
            approval,
          };
          const record = await bookEntry(op, 'looseReturn', fields, {
            movements: looseReturnMovements(op.store, figures),
            audit: { reason: fields.reason, approverId: approval.approverId },
          });
          return { cart: emptyCart(newId()), result: record };
        });
      }),
  };
};
