import {
  checkNonePending,
  depositLines,
  discountToApprove,
  LIMITS,
  priceCart,
  priceEmpties,
  Refusal,
  withCustomerPrices,
} from '../../../../rules/index.js';
import { outgrowsMealVouchers } from './tenderLimits.js';
import { checkMoneyLines } from './customerCart.js';
import { isEmpties, settleAfterEmpties } from './empties.js';
import { dueAfterExchange } from './exchange.js';

export const emptyCart = (id) => ({ id, lines: [], discount: null, approval: null, payments: [] });

export const hasTenders = (cart) => cart.payments.some(({ status }) => status !== 'declined');

/** All that follows from a cart: its prices, its empties, what remains to pay, and the discount that still needs a PIN. */
export const cartFigures = (cart, store) => {
  const { currency } = store;
  const goods = cart.lines.filter((line) => !isEmpties(line));
  const empties = goods.length < cart.lines.length ? priceEmpties(store, cart.lines.filter(isEmpties)) : null;
  const priced = priceCart({
    store,
    lines: [...withCustomerPrices(goods, cart, store), ...depositLines(store, goods)],
    discount: cart.discount,
    startedAt: cart.startedAt,
    promotions: cart.promotions,
  });
  return {
    priced,
    empties,
    settlement: settleAfterEmpties(
      { total: dueAfterExchange(cart, priced.total), payments: cart.payments },
      empties,
      store,
    ),
    hasTooManyMealVouchers: outgrowsMealVouchers(store, cart, priced),
    toApprove: discountToApprove(
      { id: cart.id, currency, ...priced },
      store.discountLimit,
      cart.approval?.subject,
    ),
  };
};

export const checkFits = (figure) => {
  if (figure.split('.')[0].length > LIMITS.wholeDigits) {
    throw new Refusal('figure_too_large', 'That figure is too large for one sale');
  }
};

/** Refuses a change to the goods that the sale's record could not hold, or that its tenders rule out. */
export const checkGoods = (cart, { priced, empties, settlement, hasTooManyMealVouchers }) => {
  checkNonePending(settlement);
  checkMoneyLines(cart);
  if (priced.lines.length + (empties?.lines.length ?? 0) > LIMITS.linesPerSale) {
    throw new Refusal('cart_full', 'The cart is full', { limit: LIMITS.linesPerSale });
  }
  [
    priced.subtotal,
    priced.total,
    empties?.total ?? '0',
    ...priced.lines.map(({ lineDiscount }) => lineDiscount),
  ].forEach(checkFits);
  if (hasTooManyMealVouchers) throw new Refusal('mealVoucher_outgrown');
  if (settlement.isPaid && hasTenders(cart)) {
    throw new Refusal('cart_below_tendered', 'The total would fall to what is already paid');
  }
};

export const checkApproved = ({ toApprove: subject }) => {
  if (subject) throw new Refusal('discount_needs_pin', 'A discount needs a manager’s PIN', { subject });
};
