import { addUp, atLeastZero, minorUnit, toExact, toMillionths } from './units.js';

/** Splits a whole BigInt in proportion to BigInt weights. The parts add up; a tie goes to the earlier one. */
export const largestRemainder = (whole, weights) => {
  const weightSum = addUp(weights);
  if (weightSum === whole) return [...weights];
  if (weightSum === 0n) return weights.map((_, index) => (index === 0 ? whole : 0n));

  const parts = weights.map((weight) => (whole * weight) / weightSum);
  const leftOver = Number(whole - addUp(parts));
  if (leftOver === 0) return parts;

  weights
    .map((weight, index) => ({ index, remainder: (whole * weight) % weightSum }))
    .sort((a, b) => (a.remainder === b.remainder ? a.index - b.index : a.remainder < b.remainder ? 1 : -1))
    .slice(0, leftOver)
    .forEach(({ index }) => (parts[index] += 1n));
  return parts;
};

/** The same for an amount of zero or more and decimal weights: `spreadAmount('0.10', [1, 1, 1], 'EUR')`. */
export const spreadAmount = (amount, weights, currency) => {
  const minor = minorUnit(currency);
  return largestRemainder(
    minor.round(toExact(amount)),
    weights.map((weight) => atLeastZero(toMillionths(weight))),
  ).map(minor.spell);
};
