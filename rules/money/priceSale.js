import { atLeastZero, minorPlaces, sum, toDecimal } from '../decimal.js';
import { amountsApart, exactTotalOf, placesByRate, takesDiscounts } from '../saleLine.js';
import { checkTerms } from './checkTerms.js';
import { shareAmong } from './shareAmong.js';
import { spread } from './spread.js';

const splitTax = (base, rate, taxMode, places) => {
  const isOnTop = taxMode === 'exclusive';
  const tax = base.times(rate).div(isOnTop ? 100 : sum([100, rate]), places);
  return { net: isOnTop ? base : base.minus(tax), tax };
};

/** `priceSale` of terms that have been checked. */
export const priceChecked = ({ taxMode, currency, lines, cartDiscount }) => {
  const places = minorPlaces(currency);
  const round = (value) => atLeastZero(value).round(places);
  const spell = (value) => value.toFixed(places);

  const exact = lines.map(exactTotalOf);
  const lineTotals = exact.map(round);
  const isDiscounted = lines.map(takesDiscounts);
  const goods = sum(exact.filter((_, place) => isDiscounted[place]));
  const beforeDiscount = round(goods);
  const discount = beforeDiscount.minus(round(goods.minus(toDecimal(cartDiscount))));
  const undiscounted = (at) =>
    sum(at.filter((place) => !isDiscounted[place]).map((place) => lineTotals[place]));

  const groups = placesByRate(lines);
  const weights = groups.map((group) =>
    sum(group.places.filter((place) => isDiscounted[place]).map((place) => atLeastZero(exact[place]))),
  );
  const bases = spread(beforeDiscount, weights, places);
  const discounts = spread(discount, bases, places);

  const paid = [...lineTotals];
  const taxes = groups.map((group, row) => {
    const base = bases[row].minus(discounts[row]).plus(undiscounted(group.places));
    const { net, tax } = splitTax(base, group.rate, taxMode, places);
    const ofRate = group.places.map((place) => lines[place]);
    shareAmong(net.plus(tax), ofRate, taxMode, places).forEach(
      (share, at) => (paid[group.places[at]] = share),
    );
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
    rounding: spell(beforeDiscount.plus(undiscounted([...lines.keys()])).minus(subtotal)),
    cartDiscount: spell(discount),
    taxes: taxes.map((row) => ({ rate: row.rate, net: spell(row.net), tax: spell(row.tax) })),
    lines: shown.map(({ lineTotal }, place) => ({ lineTotal, paid: spell(paid[place]) })),
  };
};

/**
 * Every figure of a sale, as decimal strings:
 * - `taxes` has one row per rate of the turnover, lowest first, and `net` and `tax` are their sums;
 * - `apart` is what is no turnover, which takes no share of the cart discount; `net + tax + apart` is the `total`;
 * - `subtotal + rounding - cartDiscount` is the `total`, before its tax in an exclusive store;
 * - `lines[i].lineTotal` is what the customer is shown, and `lines[i].paid` is that line's share of `total`.
 */
export const priceSale = (terms) => {
  checkTerms(terms);
  return priceChecked(terms);
};
