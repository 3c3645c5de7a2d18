import { Decimal, minorPlaces, sum, toAmount, toPlain, ZERO } from '../decimal.js';
import { spreadAmount } from '../money/index.js';
import { shareAmong } from '../money/shareAmong.js';
import { exactTotalOf, isTurnover, placesByRate } from '../saleLine.js';

const untaxed = (paid, places) => ({ rate: '0', paid, tax: ZERO, places });

// Another system's tax table may not fit its lines or its total. Its lines then share the total as one group.
const taxGroups = (sale) => {
  const places = sale.lines.map((_, place) => place);
  const byRate = new Map(placesByRate(sale.lines).map((group) => [group.rate, group.places]));
  const taxed = (sale.taxes ?? []).map(({ rate, net, tax }) => ({
    rate: toPlain(rate),
    paid: new Decimal(net).plus(tax),
    tax: new Decimal(tax),
    places: byRate.get(toPlain(rate)) ?? [],
  }));
  const apart = sale.lines.flatMap((line, place) =>
    isTurnover(line) ? [] : untaxed(new Decimal(toAmount(exactTotalOf(line), sale.currency)), [place]),
  );
  const groups = [...taxed, ...apart];
  const fits =
    groups.every((group) => group.places.length > 0 && group.paid.gte(0) && group.tax.gte(0)) &&
    new Set(taxed.map(({ rate }) => rate)).size === taxed.length &&
    groups.flatMap((group) => group.places).length === places.length &&
    sum(groups.map(({ paid }) => paid)).eq(sale.total);
  return fits ? groups : [untaxed(new Decimal(sale.total), places)];
};

/** What was really paid for each line, after every discount and with tax: `[{ rate, paid, tax }]`. */
export const paidShares = (sale) => {
  const shares = [];
  for (const { rate, paid, tax, places } of taxGroups(sale)) {
    const lines = places.map((place) => sale.lines[place]);
    const whole = new Decimal(toAmount(paid, sale.currency));
    const paidParts = shareAmong(whole, lines, sale.taxMode, minorPlaces(sale.currency)).map((part) =>
      toAmount(part, sale.currency),
    );
    const taxParts = spreadAmount(tax, paidParts, sale.currency);
    places.forEach((place, at) => (shares[place] = { rate, paid: paidParts[at], tax: taxParts[at] }));
  }
  return shares;
};
