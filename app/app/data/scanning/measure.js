import { Decimal, toPlain } from '../../../../rules/index.js';

const weightBehind = (price, product) =>
  new Decimal(product.price).gt(0) ? toPlain(new Decimal(price).div(product.price).round(3)) : '1';

/**
 * How much of `product` a label stands for. `packQty` is the units that the catalog gives this barcode, and `label`
 * is what the code itself says: `{weight, price, count}`, with `item` when it comes from a store's scale.
 */
export const measure = (product, packQty, { weight, price, count, item }) => {
  const byWeight = product.unit === 'kg';
  const isPack = !new Decimal(packQty).eq(1);
  // Twelve hams are not twelve kilograms.
  const units = toPlain(new Decimal(packQty).times(byWeight && !isPack ? 1 : (count ?? 1)));
  // The weight on a case of counted goods is for the carrier.
  const soldWeight = byWeight || (!isPack && !count) ? weight : undefined;
  if (!price) return { qty: soldWeight ?? units, measured: Boolean(soldWeight) || units !== '1' };
  const stockQty = soldWeight ?? (byWeight || item ? weightBehind(price, product) : units);
  return { qty: '1', price, stockQty, measured: true };
};

/** Whether somebody must type the weight: the goods are weighed, and no label gave it. */
export const needsWeight = ({ product, measured }) => product.unit === 'kg' && !measured;
