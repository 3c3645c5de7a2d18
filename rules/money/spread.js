import { atLeastZero, Decimal, minorPlaces, sum, toAmount, toDecimal, ZERO } from '../decimal.js';

/** Splits a rounded Decimal in proportion to Decimal weights, by largest remainder. A tie goes to the earlier part. */
export const spread = (whole, weights, places) => {
  const weightSum = sum(weights);
  if (weightSum.eq(ZERO)) return weights.map((_, index) => (index === 0 ? whole : ZERO));

  const parts = weights.map((weight) => whole.times(weight).div(weightSum, places, Decimal.roundDown));
  const unit = new Decimal(`1e-${places}`);
  const leftOver = Number(whole.minus(sum(parts)).div(unit, 0));
  if (leftOver === 0) return parts;

  weights
    .map((weight, index) => ({ index, remainder: whole.times(weight).minus(parts[index].times(weightSum)) }))
    .sort((a, b) => b.remainder.cmp(a.remainder) || a.index - b.index)
    .slice(0, leftOver)
    .forEach(({ index }) => (parts[index] = parts[index].plus(unit)));
  return parts;
};

/** The same for an amount of zero or more and any decimal weights: `spreadAmount('0.10', [1, 1, 1], 'EUR')`. */
export const spreadAmount = (amount, weights, currency) =>
  spread(
    atLeastZero(new Decimal(toAmount(amount, currency))),
    weights.map((weight) => atLeastZero(toDecimal(weight))),
    minorPlaces(currency),
  ).map((part) => toAmount(part, currency));
