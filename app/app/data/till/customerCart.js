import { Refusal } from '../../../../rules/index.js';

// What settles a debt must be money, and not another promise.
const SETTLING_TENDERS = ['cash', 'card', 'cheque', 'transfer'];

/** Whether the cart is no sale, but the payment of its customer's account. */
export const isSettling = ({ lines }) => lines.some(({ kind }) => kind === 'settlement');

/** Whether a tender can pay this cart at all. */
export const tenderFits = (cart, method) =>
  isSettling(cart) ? SETTLING_TENDERS.includes(method) : method !== 'account' || Boolean(cart.customer);

export const checkMoneyLines = (cart) => {
  if (isSettling(cart) && cart.lines.length > 1) throw new Refusal('settlement_not_alone');
  if (cart.lines.some(({ kind, qty }) => ['giftCard', 'settlement'].includes(kind) && qty !== '1'))
    throw new Refusal('money_line_fixed');
};
