import { Decimal, fromMinor, sum, toMinor, toPlain } from '../decimal.js';

/** Splits an amount in proportion to weights, by largest remainder, so that the parts add up to it. */
const split = (amount, weights, currency) => {
  const whole = sum(weights);
  if (whole.eq(0))
    return split(
      amount,
      weights.map(() => new Decimal(1)),
      currency,
    );
  const minor = toMinor(amount, currency);
  const parts = weights.map((weight) => {
    const scaled = weight.times(minor);
    const rest = scaled.mod(whole);
    return { minor: scaled.minus(rest).div(whole).toNumber(), rest };
  });
  const spare = minor - parts.reduce((total, part) => total + part.minor, 0);
  for (const part of [...parts].sort((a, b) => b.rest.cmp(a.rest)).slice(0, spare)) part.minor += 1;
  return parts.map((part) => new Decimal(fromMinor(part.minor, currency)));
};

const weightOf = ({ qty, unitPrice, lineDiscount }) => {
  const value = new Decimal(qty).times(unitPrice).minus(lineDiscount ?? 0);
  return value.gt(0) ? value : new Decimal(0);
};

// Another system's tax table may not fit its lines or its total. Its lines then share the total as one group.
const taxGroups = (sale) => {
  const places = sale.lines.map((_, place) => place);
  const groups = (sale.taxes ?? []).map(({ rate, net, tax }) => ({
    rate: toPlain(rate),
    paid: new Decimal(net).plus(tax),
    tax: new Decimal(tax),
    places: places.filter((place) => new Decimal(sale.lines[place].taxRate ?? 0).eq(rate)),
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
    const paidParts = split(paid, weights, sale.currency);
    const taxParts = split(tax, paidParts, sale.currency);
    places.forEach((place, at) => (shares[place] = { rate, paid: paidParts[at], tax: taxParts[at] }));
  }
  return shares;
};
