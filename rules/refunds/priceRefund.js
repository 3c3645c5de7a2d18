import { atLeastZero, Decimal, fromMilli, sum, toAmount, toMilli, toPlain } from '../decimal.js';
import { suitsMealVouchers } from '../money/tenderLimits.js';
import { isPriceLabel, kindOf, placesByRate, unitOf } from '../saleLine.js';
import { paidShares } from './shares.js';
import { heldQuantities } from './standing.js';
import { planRefunds } from './tenders.js';

// Each return pays up to the running share, less what went back before. No rounding can then pile up.
const priceLine = (sale, share, earlier, { saleLine, qty, restock }) => {
  const sold = sale.lines[saleLine];
  const backQty = sum([qty, ...earlier.map((line) => line.qty)]);
  const owed = (whole, field) => {
    const running = backQty.gte(sold.qty) ? whole : new Decimal(whole).times(backQty).div(sold.qty);
    const rest = new Decimal(toAmount(running, sale.currency)).minus(
      sum(earlier.map((line) => line[field] ?? 0)),
    );
    return toAmount(atLeastZero(rest), sale.currency);
  };
  return {
    saleLine,
    productId: sold.productId,
    ...(kindOf(sold) !== 'goods' && { kind: sold.kind }),
    ...(sold.kind === 'giftCard' && sold.balanceId && { balanceId: sold.balanceId }),
    name: sold.name ?? null,
    sku: sold.sku ?? null,
    unit: unitOf(sold),
    unitPrice: toPlain(sold.unitPrice),
    taxRate: share.rate,
    qty: toPlain(qty),
    ...(isPriceLabel(sold) && {
      stockQty: fromMilli(toMilli(new Decimal(sold.stockQty).times(qty).div(sold.qty))),
    }),
    lineTotal: owed(share.paid, 'lineTotal'),
    tax: owed(share.tax, 'tax'),
    restock,
  };
};

/** The tax table of refund lines. `amountsApart` gives the rest of their total. */
export const refundTaxes = (lines, currency) =>
  placesByRate(lines).map(({ rate, places }) => {
    const taxed = places.map((place) => lines[place]);
    const tax = sum(taxed.map((line) => line.tax ?? 0));
    const net = sum(taxed.map((line) => line.lineTotal)).minus(tax);
    return { rate, net: toAmount(net, currency), tax: toAmount(tax, currency) };
  });

/**
 * The figures of a return of `lines` (`[{ saleLine, qty, restock }]`), all positive but for `cashRounding`:
 * `{ saleId, saleNumber, lines, total, taxes, refunds, cashRounding }`.
 */
export const priceReturn = ({ store, sale: sold, linked, lines: chosen }) => {
  const sale = { ...sold, currency: sold.currency ?? store.currency };
  const shares = paidShares(sale);
  const takenBack = sale.lines.map(() => []);
  for (const line of linked.flatMap(({ record }) => record.lines)) takenBack[line.saleLine]?.push(line);
  const lines = chosen.map((line) => {
    const priced = priceLine(sale, shares[line.saleLine], takenBack[line.saleLine], line);
    takenBack[line.saleLine].push(priced);
    return priced;
  });
  const withThis = [...linked, { record: { lines } }];
  const total = sum(lines.map(({ lineTotal }) => lineTotal));
  const isLast = sum(heldQuantities(sale, withThis)).eq(0);
  const meals = lines.filter(({ saleLine }) => suitsMealVouchers(store, sale.lines[saleLine]));
  const forMeals = sum(meals.map(({ lineTotal }) => lineTotal));
  const refunds = planRefunds({ sale, linked, total, forMeals, isLast, cashStep: store.cashRounding });
  return {
    saleId: sale.id,
    saleNumber: sale.number ?? null,
    lines,
    total: toAmount(total, sale.currency),
    taxes: refundTaxes(lines, sale.currency),
    refunds,
    cashRounding: toAmount(sum(refunds.map(({ amount }) => amount)).minus(total), sale.currency),
  };
};

/** The figures of a cancellation: all that the customer still holds comes back, and goes back on sale. */
export const priceCancellation = ({ store, sale, linked }) =>
  priceReturn({
    store,
    sale,
    linked,
    lines: heldQuantities(sale, linked).flatMap((qty, saleLine) =>
      qty === '0' ? [] : [{ saleLine, qty, restock: true }],
    ),
  });
