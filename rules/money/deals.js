// What one offer would save on the units that are still free.
//
// A lot is one line: `{ productId, price, free, own, isPieces }`, where `free` is the quantity that no promotion has
// taken, and `own` what the customer's price saves on each unit. Lots come dearest first.
//
// A deal is one group of units, `times` over: `{ parts: [{ lot, qty, weight }], saving, times? }`. Its saving is
// rounded, and is shared out by weight. Like groups are counted and not listed, so a large quantity costs no more.
import { Decimal, least, toDecimal, ZERO } from '../decimal.js';

const HUNDREDTH = new Decimal('0.01');

const totalOf = (parts, field) =>
  parts.reduce((total, part, at) => (at === 0 ? part[field] : total.plus(part[field])), ZERO);

/** All units of a product are one group. `savingOf(lot)` is what one of them saves, or null. */
export const dealsByProduct = (lots, savingOf, places, minQty) => {
  const byProduct = new Map();
  for (const lot of lots) {
    const saving = savingOf(lot);
    if (!saving) continue;
    const part = { lot, qty: lot.free, weight: saving.times(lot.free) };
    if (byProduct.has(lot.productId)) byProduct.get(lot.productId).push(part);
    else byProduct.set(lot.productId, [part]);
  }
  const deals = [];
  byProduct.forEach((parts) => {
    if (minQty && totalOf(parts, 'qty').lt(minQty)) return;
    deals.push({ parts, saving: totalOf(parts, 'weight').round(places) });
  });
  return deals;
};

const partOf = (lot, count) => {
  const qty = new Decimal(count);
  return { lot, qty, weight: lot.price.times(qty) };
};

const groupsOf = (lots, size) => {
  const groups = [];
  let [open, filled] = [[], 0];
  for (const lot of lots) {
    let left = lot.isPieces ? Math.floor(lot.free.toNumber()) : 0;
    while (left > 0) {
      if (filled === 0 && left >= size) {
        groups.push({ parts: [partOf(lot, size)], times: new Decimal(Math.floor(left / size)) });
        left %= size;
        continue;
      }
      const count = Math.min(left, size - filled);
      open.push([lot, count]);
      left -= count;
      filled += count;
      if (filled < size) continue;
      groups.push({ parts: open.map(([from, taken]) => partOf(from, taken)) });
      [open, filled] = [[], 0];
    }
  }
  return groups;
};

const dealsByGroup = (lots, size, savingOf, places) =>
  groupsOf(lots, Number(size)).map(({ parts, times }) => {
    const listed = totalOf(parts, 'weight');
    // With prices finer than a cent, rounding must not make a group save more than it costs.
    const saving = least(savingOf(parts, listed).round(places), listed.round(places, Decimal.roundDown));
    return { parts, times, saving };
  });

const aboveOwn = (saving, lot) => (saving.gt(lot.own) ? saving : null);

const DEALS = {
  percent: ({ percent }, lots, places) => {
    const share = toDecimal(percent).times(HUNDREDTH);
    return dealsByProduct(lots, (lot) => aboveOwn(lot.price.times(share), lot), places);
  },
  price: ({ price, minQty }, lots, places) => {
    const each = toDecimal(price);
    const savingOf = (lot) => aboveOwn(lot.price.minus(each), lot);
    return dealsByProduct(lots, savingOf, places, minQty && toDecimal(minQty));
  },
  nth: ({ nth, percent }, lots, places) =>
    dealsByGroup(
      lots,
      nth,
      (parts) => parts[parts.length - 1].lot.price.times(toDecimal(percent)).times(HUNDREDTH),
      places,
    ),
  bundle: ({ qty, price }, lots, places) =>
    dealsByGroup(lots, qty, (_, listed) => listed.minus(toDecimal(price)), places),
};

/** The `deals` in which a promotion beats the customer's own prices, and its `gain`: by how much in all. */
export const dealsOf = (promotion, lots, places) => {
  const deals = [];
  let gain = ZERO;
  for (const deal of DEALS[promotion.kind](promotion, lots, places)) {
    let more = deal.saving;
    for (const { lot, qty } of deal.parts) if (lot.own !== ZERO) more = more.minus(lot.own.times(qty));
    if (!more.gt(ZERO)) continue;
    deals.push(deal);
    gain = gain.plus(deal.times ? more.times(deal.times) : more);
  }
  return { deals, gain };
};
