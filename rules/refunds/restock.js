import { Decimal, fromMilli, toMilli } from '../decimal.js';
import { movesStock } from '../saleLine.js';
import { heldQuantities } from './standing.js';

/**
 * What refund lines put back on the shelf, as `[{ productId, qty }]`. Only goods that the customer still held
 * count, so stock comes back once however many tills take the same sale back.
 */
export const restockOf = (sale, linked, lines) => {
  const held = heldQuantities(sale, linked).map((qty) => new Decimal(qty));
  const milliByProduct = new Map();
  for (const { saleLine, qty, restock } of lines) {
    const before = held[saleLine];
    if (!before?.gt(0)) continue;
    held[saleLine] = before.gt(qty) ? before.minus(qty) : new Decimal(0);
    const sold = sale.lines[saleLine];
    if (!restock || !movesStock(sold)) continue;
    const stockMilli = (heldQty) => toMilli(heldQty.times(sold.stockQty ?? sold.qty).div(sold.qty));
    const milli = stockMilli(before) - stockMilli(held[saleLine]);
    milliByProduct.set(sold.productId, (milliByProduct.get(sold.productId) ?? 0) + milli);
  }
  return [...milliByProduct]
    .filter(([, milli]) => milli > 0)
    .map(([productId, milli]) => ({ productId, qty: fromMilli(milli) }));
};

/** The same as movements, at the place that the sale took them from. */
export const refundMovements = (store, sale, linked, lines) =>
  restockOf(sale, linked, lines).map((goods) => ({ ...goods, locationId: store.salesLocationId }));
