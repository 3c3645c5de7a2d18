import { atLeastZero, minorPlaces, sum, toDecimal } from '../decimal.js';
import { amountsApart, exactTotalOf, isTurnover, placesByRate } from '../saleLine.js';
import { checkTerms } from './checkTerms.js';
import { spread } from './spread.js';

const splitTax = (base, rate, taxMode, places) => {
  const isOnTop = taxMode === 'exclusive';
  const tax = base.times(rate).div(isOnTop ? 100 : sum([100, rate]), places);
  return { net: isOnTop ? base : base.minus(tax), tax };
};

/**
 * Every figure of a sale, as decimal strings:
 * - `taxes` has one row per rate of the turnover, lowest first, and `net` and `tax` are their sums;
 * - `apart` is what is no turnover, which takes no share of the cart discount; `net + tax + apart` is the `total`;
 * - `subtotal + rounding - cartDiscount` is the `total`, before its tax in an exclusive store;
 * - `lines[i].lineTotal` is what the customer is shown, and `lines[i].paid` is that line's share of `total`.
 */
export const priceSale = ({ taxMode, currency, lines, cartDiscount }) => {
  checkTerms({ taxMode, currency, lines, cartDiscount });
  const places = minorPlaces(currency);
  const round = (value) => atLeastZero(value).round(places);
  const spell = (value) => value.toFixed(places);

  const exact = lines.map(exactTotalOf);
  const turnover = sum(exact.filter((_, place) => isTurnover(lines[place])));
  const beforeDiscount = round(turnover);
  const discount = beforeDiscount.minus(round(turnover.minus(toDecimal(cartDiscount))));

  const groups = placesByRate(lines);
  const weights = groups.map((group) => group.places.map((place) => atLeastZero(exact[place])));
  const bases = spread(beforeDiscount, weights.map(sum), places);
  const discounts = spread(discount, bases, places);

  const lineTotals = exact.map(round);
  const paid = [...lineTotals];
  const taxes = groups.map((group, row) => {
    const { net, tax } = splitTax(bases[row].minus(discounts[row]), group.rate, taxMode, places);
    spread(net.plus(tax), weights[row], places).forEach((share, at) => (paid[group.places[at]] = share));
    return { rate: group.rate, net, tax };
  });

  const shown = lines.map(({ kind }, place) => ({ kind, lineTotal: spell(lineTotals[place]) }));
  const apart = amountsApart({ lines: shown, currency });
  const held = sum(apart.map(({ amount }) => amount));
  const subtotal = sum(lineTotals);
  const [net, tax] = ['net', 'tax'].map((field) => sum(taxes.map((row) => row[field])));
  return {
    total: spell(sum([net, tax, held])),
    net: spell(net),
    tax: spell(tax),
    apart,
    subtotal: spell(subtotal),
    rounding: spell(beforeDiscount.plus(held).minus(subtotal)),
    cartDiscount: spell(discount),
    taxes: taxes.map((row) => ({ rate: row.rate, net: spell(row.net), tax: spell(row.tax) })),
    lines: shown.map(({ lineTotal }, place) => ({ lineTotal, paid: spell(paid[place]) })),
  };
};
