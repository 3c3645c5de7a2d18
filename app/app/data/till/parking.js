import { checkNonePending, fitText, LIMITS, Refusal } from '../../../../rules/index.js';
import { requestCartRefund } from '../cards/refunds.js';
import { emptyCart, hasTenders } from './figures.js';
import { describeLine } from './lines.js';
import { saveParkedCart, takeParkedCart } from './savedCarts.js';

/** The cart's actions that put it aside, bring it back or give it up. */
export const parkingActions = ({ inTurn, commit, newId }) => {
  const park = async (op, { cart, priced, settlement }, typed) => {
    // An unsettled card can be neither finished nor given back, and must not hold up the queue.
    if (hasTenders(cart) && !settlement.isPending) {
      throw new Refusal('cart_has_tenders', 'A cart that holds tenders cannot be parked');
    }
    // The cart carries its note, so that it still has it when it is parked again in an exchange.
    const label = fitText(typed?.trim(), LIMITS.nameLength) || cart.label;
    await saveParkedCart(op, { ...cart, label }, label ?? null);
    op.audit('cart.parked', 'sale', cart.id, { total: priced.total });
  };

  return {
    park: (label) =>
      inTurn(async (now) => {
        if (now.cart.lines.length === 0) return;
        await commit(async (op) => {
          await park(op, now, label);
          return { cart: emptyCart(newId()) };
        });
      }),

    /** Whatever is in the open cart is parked in exchange. */
    resume: (cartId) =>
      inTurn(async (now) => {
        if (now.cart.id === cartId) return;
        await commit(async (op) => {
          const cart = await takeParkedCart(op, cartId);
          if (!cart) throw new Refusal('parked_cart_gone', 'That cart is no longer parked');
          if (now.cart.lines.length > 0 || now.cart.exchange) await park(op, now);
          op.audit('cart.resumed', 'sale', cart.id, {});
          return { cart };
        });
      }),

    abandon: () =>
      inTurn(async ({ cart, priced, settlement }) => {
        if (cart.lines.length === 0) return;
        checkNonePending(settlement);
        await commit(async (op) => {
          op.audit('cart.abandoned', 'sale', cart.id, {
            total: priced.total,
            tendered: settlement.tendered,
            lines: cart.lines.map(describeLine),
          });
          await requestCartRefund(op, { saleId: cart.id, payments: cart.payments });
          return { cart: emptyCart(newId()) };
        });
      }),
  };
};
