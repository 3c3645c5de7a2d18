import { atLeastZero, Decimal, least, sum, toAmount } from '../decimal.js';
import { roundToStep } from '../money/settlement.js';
import { tenderOf } from '../tenders.js';

const amountOf = (list) => sum(list.map(({ amount }) => amount));
const isCash = ({ method }) => tenderOf(method).givesChange;
const isMealVoucher = ({ method }) => method === 'mealVoucher';

// Goods that an exchange paid for go back as `planExchange` noted.
const asRefundable = (payment) =>
  payment.method === 'exchange' ? { ...payment, method: payment.refundsAs ?? 'voucher' } : payment;

/** Each tender of a sale with what it has `left` to give back, in the order of refunds. All of its cash counts as one. */
const refundableTenders = (sale, linked) => {
  const earlier = linked.flatMap(({ record }) => record.refunds);
  const approved = sale.payments.filter(({ status }) => status === 'approved').map(asRefundable);
  const cash = approved.filter(isCash);
  const owed = sum([sale.total, sale.cashRounding ?? 0]);
  const change = sale.change ?? atLeastZero(amountOf(approved).minus(owed));
  const rank = ({ method }) => tenderOf(method).refundOrder;
  const tenders = approved.filter((payment) => !isCash(payment) || payment === cash[0]);
  return tenders
    .sort((a, b) => rank(a) - rank(b))
    .map((payment) => {
      const { id, method } = payment;
      const inCash = isCash(payment);
      const paid = inCash ? amountOf(cash).minus(change) : new Decimal(payment.amount);
      const given = earlier.filter(
        (each) => (each.insteadOf ?? each.method) === method && (inCash || each.paymentId === id),
      );
      const reference = inCash ? null : (payment.reference ?? payment.terminalRef ?? null);
      const paper = payment.faceValue && { faceValue: payment.faceValue };
      const balance = payment.balanceId && { balanceId: payment.balanceId };
      return {
        paymentId: id,
        method,
        reference,
        ...paper,
        ...balance,
        left: atLeastZero(paid.minus(amountOf(given))),
      };
    });
};

/**
 * Where `total` goes back. Cash is rounded to the store's step with the earlier roundings carried over, and the
 * refund that empties the sale (`isLast`) takes all that is left, so the refunds add up to what was paid.
 * Meal vouchers get back `forMeals`, the part of the total that they could have paid, and what no other tender can.
 */
export const planRefunds = ({ sale, linked, total, forMeals, isLast, cashStep }) => {
  const carried = sum(linked.map(({ record }) => record.cashRounding ?? 0));
  const inCoins = (due) => roundToStep(atLeastZero(due.minus(carried)), cashStep);
  let due = new Decimal(total);
  const tenders = refundableTenders(sale, linked);
  const othersLeft = sum(tenders.filter((tender) => !isMealVoucher(tender)).map(({ left }) => left));
  const keptForOthers = least(due.minus(forMeals ?? 0), othersLeft);
  const dueTo = (tender) =>
    isCash(tender) ? inCoins(due) : due.minus(isMealVoucher(tender) ? keptForOthers : 0);
  return tenders.flatMap(({ left, faceValue, ...tender }) => {
    const amount = isLast ? left : least(left, dueTo(tender));
    due = due.minus(amount);
    const paper = faceValue && amount.eq(left) && { faceValue };
    return amount.gt(0) ? [{ ...tender, amount: toAmount(amount, sale.currency), ...paper }] : [];
  });
};

/** Whether `refunds` give any tender more than it has left, or go to one that never paid. */
export const exceedsTenders = (sale, linked, refunds) => {
  const leftOf = (entries) => sum(refundableTenders(sale, entries).map(({ left }) => left));
  return amountOf(refunds).gt(leftOf(linked).minus(leftOf([...linked, { record: { refunds } }])));
};
