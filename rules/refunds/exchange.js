import { Decimal, least, sum, toAmount } from '../decimal.js';
import { tenderOf, tendersOf } from '../tenders.js';

// An exchange is a return and a sale. The `exchange` tender leaves the one and pays the other, so it adds up to zero.

const amountOf = (list) => sum(list.map(({ amount }) => amount));
const isCash = ({ method }) => tenderOf(method).givesChange;

// A meal voucher goes back as itself, or an exchange would let it pay for goods that it may not. So does what
// was put on account: nobody has paid it, and the return's credit note cancels the invoice that asked for it.
const isCredit = ({ method }) => !['mealVoucher', 'account'].includes(method);

/** How the `exchange` tender can go back, should the new goods be returned too. */
export const EXCHANGE_REFUNDS = Object.freeze(['voucher', 'storeCredit', 'cash']);

// Only cash is cash again, and a card can't be refunded from another sale. Store credit keeps that money on the books.
const refundsAsOf = (store, method) => {
  if (EXCHANGE_REFUNDS.includes(method)) return method;
  return tendersOf(store).includes('storeCredit') ? 'storeCredit' : 'voucher';
};

/** What a quoted return is worth towards new goods. */
export const exchangeCredit = ({ refunds }) => amountOf(refunds.filter(isCredit));

/** The refunds of a quoted return that go back as they are, whatever the new goods cost. */
export const refundsApart = ({ refunds }) => refunds.filter((refund) => !isCredit(refund));

/**
 * Spends a quoted return on goods that cost `total`. Gives the return's `refunds` and `cashRounding` as they then
 * are, and the `payments` of the new sale. Vouchers are spent first and cash last. The cash that is left goes down
 * to the store's step, so that it is never more than was paid.
 */
export const planExchange = (quoted, total, store) => {
  const { currency, cashRounding: step } = store;
  const spell = (amount) => toAmount(amount, currency);
  let due = new Decimal(total);
  const refunds = quoted.refunds.flatMap((refund) => {
    const spent = isCredit(refund) ? least(due, new Decimal(refund.amount)) : new Decimal(0);
    if (spent.eq(0)) return refund;
    due = due.minus(spent);
    const left = new Decimal(refund.amount).minus(spent);
    const back = step && isCash(refund) ? left.minus(left.mod(step)) : left;
    return [
      { paymentId: refund.paymentId, method: 'exchange', insteadOf: refund.method, amount: spell(spent) },
      ...(back.gt(0) ? [{ ...refund, amount: spell(back) }] : []),
    ];
  });
  const payments = EXCHANGE_REFUNDS.flatMap((refundsAs) => {
    const spent = refunds.filter(
      ({ method, insteadOf }) => method === 'exchange' && refundsAsOf(store, insteadOf) === refundsAs,
    );
    return spent.length > 0 ? { method: 'exchange', amount: spell(amountOf(spent)), refundsAs } : [];
  });
  return { refunds, cashRounding: spell(amountOf(refunds).minus(quoted.total)), payments };
};

/** What went back to the customer of a sale that was an exchange. */
export const exchangeRefunds = (sale) => sale.exchange?.refunds ?? [];
