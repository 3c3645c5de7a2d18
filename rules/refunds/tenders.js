import { Decimal, sum, toAmount } from '../decimal.js';
import { tenderOf } from '../tenders.js';

const ZERO = new Decimal(0);
const atLeastZero = (value) => (value.gt(0) ? value : ZERO);
const least = (a, b) => (a.lt(b) ? a : b);
const amountOf = (list) => sum(list.map(({ amount }) => amount));
const isCash = ({ method }) => tenderOf(method).givesChange;

/** What each tender of a sale paid, in the order of refunds. */
const paidTenders = (sale) => {
  const rank = ({ method }) => tenderOf(method).refundOrder;
  const approved = sale.payments
    .filter(({ status }) => status === 'approved')
    .sort((a, b) => rank(a) - rank(b));
  const others = approved
    .filter((payment) => !isCash(payment))
    .map((payment) => ({
      paymentId: payment.id,
      method: payment.method,
      reference: payment.reference ?? payment.terminalRef ?? null,
      paid: new Decimal(payment.amount),
    }));
  const cash = approved.filter(isCash);
  if (cash.length === 0) return others;
  const change =
    sale.change ??
    atLeastZero(
      amountOf(approved)
        .minus(sale.total)
        .minus(sale.cashRounding ?? 0),
    );
  const paid = atLeastZero(amountOf(cash).minus(change));
  return [...others, { paymentId: cash[0].id, method: cash[0].method, reference: null, paid }];
};

/** Each tender of a sale with what it has `left` to give back. All of its cash counts as one tender. */
const refundableTenders = (sale, linked) => {
  const earlier = linked.flatMap(({ record }) => record.refunds);
  return paidTenders(sale).map(({ paid, ...tender }) => {
    const given = earlier.filter(
      ({ method, paymentId }) =>
        method === tender.method && (isCash(tender) || paymentId === tender.paymentId),
    );
    return { ...tender, left: atLeastZero(paid.minus(amountOf(given))) };
  });
};

/**
 * Where `total` goes back. Cash is rounded to the store's step with the earlier roundings carried over, and the
 * refund that empties the sale (`isLast`) takes all that is left, so the refunds add up to what was paid.
 */
export const planRefunds = ({ sale, linked, total, isLast, cashStep }) => {
  const carried = sum(linked.map(({ record }) => record.cashRounding ?? 0));
  const inCoins = (due) => {
    const owed = atLeastZero(due.minus(carried));
    return cashStep && new Decimal(cashStep).gt(0) ? owed.div(cashStep).round().times(cashStep) : owed;
  };
  let due = new Decimal(total);
  return refundableTenders(sale, linked).flatMap(({ left, ...tender }) => {
    const amount = isLast ? left : least(left, isCash(tender) ? inCoins(due) : due);
    due = due.minus(amount);
    return amount.gt(0) ? [{ ...tender, amount: toAmount(amount, sale.currency) }] : [];
  });
};

/** Whether `refunds` give any tender more than it has left, or go to one that never paid. */
export const exceedsTenders = (sale, linked, refunds) => {
  const leftOf = (entries) => sum(refundableTenders(sale, entries).map(({ left }) => left));
  return amountOf(refunds).gt(leftOf(linked).minus(leftOf([...linked, { record: { refunds } }])));
};
