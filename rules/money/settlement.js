import { Decimal, sum, toAmount, ZERO } from '../decimal.js';
import { Refusal } from '../Refusal.js';
import { tenderOf } from '../tenders.js';

const LIKELY_NOTES = 3;

export const roundToStep = (amount, step) =>
  step && ZERO.lt(step) ? amount.div(step).round().times(step) : amount;

const applyPayment = (state, { method, amount }, step) => {
  const { remaining } = state;
  const given = new Decimal(amount);
  const { givesChange } = tenderOf(method);
  const due = givesChange ? roundToStep(remaining, step) : remaining;
  if (given.lt(due) && given.lt(remaining)) return { ...state, remaining: remaining.minus(given) };
  if (!givesChange) return { ...state, remaining: ZERO };
  const taken = given.lt(due) ? given : due;
  return {
    remaining: ZERO,
    change: state.change.plus(given.minus(taken)),
    cashRounding: state.cashRounding.plus(taken.minus(remaining)),
  };
};

/**
 * Where a sale stands after its payments, taken in order. Only the cash that finishes a sale is rounded to the
 * store's `cashStep`, and only cash gives change. `cashDue` is the cash that would finish it now.
 */
export const settle = ({ total, currency, payments, cashStep }) => {
  const approved = payments.filter(({ status }) => status === 'approved');
  const { remaining, change, cashRounding } = approved.reduce(
    (state, payment) => applyPayment(state, payment, cashStep),
    { remaining: new Decimal(total), change: ZERO, cashRounding: ZERO },
  );
  return {
    tendered: toAmount(sum(approved.map(({ amount }) => amount)), currency),
    remaining: toAmount(remaining, currency),
    cashDue: toAmount(roundToStep(remaining, cashStep), currency),
    change: toAmount(change, currency),
    cashRounding: toAmount(cashRounding, currency),
    isPaid: remaining.eq(0),
    isPending: payments.some(({ status }) => status === 'pending'),
  };
};

/** While a card's outcome is unknown, nothing may change what is owed or what was paid. */
export const checkNonePending = (settlement) => {
  if (settlement.isPending) throw new Refusal('tender_pending', 'A card payment is still pending');
};

/** The `amount` that a new tender pays and the `excess` that is lost. Throws a Refusal. */
export const acceptTender = (settlement, { method, amount, reference }, currency) => {
  checkNonePending(settlement);
  if (settlement.isPaid) throw new Refusal('tender_not_needed', 'The sale is already paid');

  const { givesChange, losesExcess, needsReference } = tenderOf(method);
  const given = new Decimal(toAmount(amount, currency));
  // A last cent or two can round down to no coin at all.
  const roundsAway = givesChange && ZERO.eq(settlement.cashDue);
  if (given.lt(0) || (given.eq(0) && !roundsAway)) {
    throw new Refusal('tender_empty', 'A tender must be more than zero', { field: 'amount' });
  }
  if (needsReference && !reference?.trim()) {
    throw new Refusal(`${method}_reference_missing`, 'This tender needs its reference', {
      field: 'reference',
    });
  }
  const excess = !givesChange && given.gt(settlement.remaining) ? given.minus(settlement.remaining) : ZERO;
  if (!losesExcess && excess.gt(0)) {
    throw new Refusal(`${method}_overpayment`, 'This tender cannot pay more than what remains', {
      field: 'amount',
    });
  }
  return { amount: toAmount(given.minus(excess), currency), excess: toAmount(excess, currency) };
};

/** The round sums that a customer is likely to hand over: 15, 20 and 50 for 12.13. */
export const likelyNotes = (due, currency) => {
  const amount = new Decimal(due);
  const notes = new Set();
  for (let power = new Decimal(1); amount.gt(0) && notes.size < LIKELY_NOTES; power = power.times(10)) {
    [5, 10, 20]
      .map((factor) => power.times(factor))
      .filter((note) => note.times(20).gt(amount))
      .map((note) => amount.div(note).round(0, Decimal.roundUp).times(note))
      .filter((handed) => handed.gt(amount))
      .forEach((handed) => notes.add(toAmount(handed, currency)));
  }
  return [...notes].sort((a, b) => new Decimal(a).cmp(b)).slice(0, LIKELY_NOTES);
};
