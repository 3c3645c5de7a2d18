import { Decimal, isMeasured, QUANTITY_PLACES, toPlain } from '../../../../rules/index.js';

/** How many units or pieces a price pays for. Null when the product has no price to divide it by. */
const amountBehind = (price, product) =>
  new Decimal(product.price).gt(0) ? new Decimal(price).div(product.price) : null;

const weightBehind = (price, product) => toPlain(amountBehind(price, product)?.round(QUANTITY_PLACES) ?? 0);

// A store's scale also labels a bag of four rolls, at four times the price of one.
const piecesBehind = (price, product) => {
  const pieces = amountBehind(price, product);
  return pieces?.gte(1) && pieces.eq(pieces.round(0)) ? toPlain(pieces) : '1';
};

/**
 * How much of `product` a label stands for. `packQty` is the units that the catalog gives this barcode, and `label`
 * is what the code itself says: `{weight, price, count}`, with `item` when it comes from a store's scale.
 * A price label whose weight can't be known has a `stockQty` of 0, and is not `measured`.
 */
export const measure = (product, packQty, { weight, price, count, item }) => {
  const byWeight = isMeasured(product.unit);
  const isPack = !new Decimal(packQty).eq(1);
  // Twelve hams are not twelve kilograms.
  const units = toPlain(new Decimal(packQty).times(byWeight && !isPack ? 1 : (count ?? 1)));
  // The weight on goods that are sold by the piece is for the carrier.
  const soldWeight = product.unit === 'kg' ? weight : undefined;
  const ofCase = isPack && !soldWeight && { packQty: toPlain(packQty) };
  if (!price) return { qty: soldWeight ?? units, measured: Boolean(soldWeight) || units !== '1', ...ofCase };
  const pieces = item ? piecesBehind(price, product) : units;
  const stockQty = byWeight ? (soldWeight ?? weightBehind(price, product)) : pieces;
  return { qty: '1', price, stockQty, measured: stockQty !== '0' };
};

/** Whether somebody must type a weight, a volume or a length that no label gave. */
export const needsWeight = ({ product, measured }) => isMeasured(product.unit) && !measured;
