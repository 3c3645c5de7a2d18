import { LIMITS } from '../limits.js';
import { checkTerms } from './checkTerms.js';
import { largestRemainder } from './largestRemainder.js';
import {
  addUp,
  atLeastZero,
  divideRounded,
  exactGross,
  HUNDRED,
  minorUnit,
  spell,
  toExact,
  toMillionths,
} from './units.js';

const spellRate = (rate) => spell(rate, LIMITS.decimalPlaces).replace(/\.?0+$/, '');

const groupByRate = (lines, exactLines) => {
  const groups = new Map();
  lines.forEach((line, index) => {
    const rate = toMillionths(line.taxRate);
    const key = String(rate);
    if (!groups.has(key)) groups.set(key, { rate, indexes: [], weights: [] });
    groups.get(key).indexes.push(index);
    groups.get(key).weights.push(atLeastZero(exactLines[index]));
  });
  return [...groups.values()].sort((a, b) => (a.rate < b.rate ? -1 : 1));
};

const splitTax = (base, rate, taxMode) => {
  if (taxMode === 'exclusive') return { net: base, tax: divideRounded(base * rate, HUNDRED) };
  const tax = divideRounded(base * rate, HUNDRED + rate);
  return { net: base - tax, tax };
};

/**
 * Every figure of a sale, as decimal strings:
 * - `subtotal + rounding - cartDiscount` is the `total` of an inclusive store and the `net` of an exclusive one;
 * - `taxes` has one row per rate, lowest first, and its nets and taxes add up to `total`;
 * - `lines[i].lineTotal` is what the customer is shown, and `lines[i].paid` is that line's share of `total`.
 */
export const priceSale = ({ taxMode, currency, lines, cartDiscount }) => {
  checkTerms({ taxMode, currency, lines, cartDiscount });
  const minor = minorUnit(currency);
  const exactLines = lines.map((line) => exactGross(line) - toExact(line.lineDiscount));
  const exactSum = addUp(exactLines);
  const beforeDiscount = minor.round(exactSum);
  const discount = beforeDiscount - minor.round(exactSum - toExact(cartDiscount));

  const groups = groupByRate(lines, exactLines);
  const bases = largestRemainder(
    beforeDiscount,
    groups.map(({ weights }) => addUp(weights)),
  );
  const discounts = largestRemainder(discount, bases);

  const paid = [];
  const taxes = groups.map(({ rate, indexes, weights }, group) => {
    const { net, tax } = splitTax(bases[group] - discounts[group], rate, taxMode);
    largestRemainder(net + tax, weights).forEach((share, place) => (paid[indexes[place]] = share));
    return { rate, net, tax };
  });

  const lineTotals = exactLines.map(minor.round);
  const subtotal = addUp(lineTotals);
  const net = addUp(taxes.map((row) => row.net));
  const tax = addUp(taxes.map((row) => row.tax));
  return {
    total: minor.spell(net + tax),
    net: minor.spell(net),
    tax: minor.spell(tax),
    subtotal: minor.spell(subtotal),
    rounding: minor.spell(beforeDiscount - subtotal),
    cartDiscount: minor.spell(discount),
    taxes: taxes.map((row) => ({
      rate: spellRate(row.rate),
      net: minor.spell(row.net),
      tax: minor.spell(row.tax),
    })),
    lines: lineTotals.map((lineTotal, index) => ({
      lineTotal: minor.spell(lineTotal),
      paid: minor.spell(paid[index]),
    })),
  };
};
