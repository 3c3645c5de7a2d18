import { cartDiscountAmount, Decimal, Refusal } from '../../../../rules/index.js';
import { checkApproved, checkGoods } from './figures.js';
import { findLine, replaceLine } from './lines.js';

const ALL = { kind: 'percent', value: '100' };

/** The cart's actions on discounts. A discount is `{ kind: 'percent' | 'amount' | 'price', value }` or null. */
export const discountActions = ({ state, inTurn, commit, price, store }) => {
  const ceilingOf = (kind, cart, line) => {
    if (kind === 'percent') return ALL.value;
    if (kind === 'price') return line.unitPrice;
    const { lines } = price(line ? replaceLine(cart, { ...line, discount: null }) : cart).priced;
    return cartDiscountAmount(
      lines.filter(({ id }) => !line || id === line.id),
      ALL,
      store().currency,
    );
  };

  const discounted = (cart, lineId, asked) => {
    const line = lineId ? findLine(cart, lineId) : null;
    if (asked && new Decimal(asked.value).gt(ceilingOf(asked.kind, cart, line))) {
      throw asked.kind === 'price'
        ? new Refusal('price_too_high', 'A price can only be lowered')
        : new Refusal('discount_too_large', 'A discount cannot exceed the price');
    }
    const isNone = !asked || new Decimal(asked.value).eq(asked.kind === 'price' ? line.unitPrice : 0);
    const discount = isNone ? null : asked;
    return line ? replaceLine(cart, { ...line, discount }) : { ...cart, discount };
  };

  const commitDiscounts = (cart, action, details) => {
    checkGoods(cart, price(cart));
    return commit((op) => {
      op.audit(action, 'sale', cart.id, details);
      return { cart };
    });
  };

  return {
    /** The figures that a discount would give, with `toApprove` set if it needs a PIN. No `lineId` is the cart. */
    previewDiscount: ({ lineId, discount }) => price(discounted(state.getState().cart, lineId, discount)),

    /** Above the limit, this refuses unless `approval` covers it. Taking a discount away never needs one. */
    setDiscount: ({ lineId, discount, approval }) =>
      inTurn(async ({ cart }) => {
        const next = { ...discounted(cart, lineId, discount), approval: approval ?? cart.approval };
        const target = lineId ? findLine(next, lineId) : next;
        if (target.discount) checkApproved(price(next));
        await commitDiscounts(next, target.discount ? 'cart.discounted' : 'cart.discount_removed', {
          name: target.name,
          ...target.discount,
          approverId: approval?.approverId,
        });
      }),

    /** For discounts that outgrew the limit or their approval when the cart changed. */
    approveDiscounts: (approval) =>
      inTurn(async ({ cart }) => {
        const next = { ...cart, approval };
        checkApproved(price(next));
        const { amount, percent } = approval.subject;
        await commitDiscounts(next, 'cart.discount_approved', {
          amount,
          percent,
          approverId: approval.approverId,
        });
      }),
  };
};
