import { drawsOnBalance } from '../balances/entries.js';
import { priceReturn } from './priceRefund.js';

// A meal voucher must not become credit that buys anything.
const staysAsItIs = (refund) => drawsOnBalance(refund) || refund.method === 'mealVoucher';

/**
 * `priceReturn`, with a new store credit in the place of the money that would be handed back. What a card or an account
 * paid still goes back there.
 */
export const priceReturnToCredit = ({ store, ...facts }) => {
  const figures = priceReturn({ ...facts, store: { ...store, cashRounding: null } });
  const toCredit = ({ paymentId, method, amount }) => ({
    paymentId,
    method: 'storeCredit',
    amount,
    insteadOf: method,
  });
  return {
    ...figures,
    refunds: figures.refunds.map((refund) => (staysAsItIs(refund) ? refund : toCredit(refund))),
  };
};
