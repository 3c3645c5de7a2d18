import { Decimal, sum, toPlain } from '../decimal.js';
import { spreadAmount } from '../money/index.js';

const weightOf = ({ qty, unitPrice, lineDiscount }) =>
  new Decimal(qty).times(unitPrice).minus(lineDiscount ?? 0);

/** The places of `lines` under each tax rate. */
export const placesByRate = (lines) => {
  const places = new Map();
  lines.forEach((line, place) => {
    const rate = toPlain(line.taxRate ?? 0);
    if (!places.has(rate)) places.set(rate, []);
    places.get(rate).push(place);
  });
  return places;
};

// Another system's tax table may not fit its lines or its total. Its lines then share the total as one group.
const taxGroups = (sale) => {
  const places = sale.lines.map((_, place) => place);
  const byRate = placesByRate(sale.lines);
  const groups = (sale.taxes ?? []).map(({ rate, net, tax }) => ({
    rate: toPlain(rate),
    paid: new Decimal(net).plus(tax),
    tax: new Decimal(tax),
    places: byRate.get(toPlain(rate)) ?? [],
  }));
  const fits =
    groups.every((group) => group.places.length > 0 && group.paid.gte(0) && group.tax.gte(0)) &&
    new Set(groups.map(({ rate }) => rate)).size === groups.length &&
    groups.flatMap((group) => group.places).length === places.length &&
    sum(groups.map(({ paid }) => paid)).eq(sale.total);
  return fits ? groups : [{ rate: '0', paid: new Decimal(sale.total), tax: new Decimal(0), places }];
};

/** What was really paid for each line, after every discount and with tax: `[{ rate, paid, tax }]`. */
export const paidShares = (sale) => {
  const shares = [];
  for (const { rate, paid, tax, places } of taxGroups(sale)) {
    const weights = places.map((place) => weightOf(sale.lines[place]));
    const paidParts = spreadAmount(paid, weights, sale.currency);
    const taxParts = spreadAmount(tax, paidParts, sale.currency);
    places.forEach((place, at) => (shares[place] = { rate, paid: paidParts[at], tax: taxParts[at] }));
  }
  return shares;
};
