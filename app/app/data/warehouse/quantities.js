import { Decimal, isMeasured, parseTyped, Refusal, toMilli } from '../../../../rules/index.js';
import { readProducts } from '../catalog/index.js';

const isWhole = (qty) => new Decimal(qty).mod(1).eq(0);

/** Whether a quantity is a fraction of goods that come by the piece. A document that asks for a fraction allows one. */
export const splitsPiece = (qty, { unit, askedQty = 0 }) =>
  !isMeasured(unit) && isWhole(askedQty) && !isWhole(qty);

/** A product's quantity of zero or more, in thousandths. Anything else is refused before it reaches a draft. */
export const checkedMilli = async (op, { productId, askedQty }, qty) => {
  const parsed = parseTyped(String(qty));
  if (parsed === null) throw new Refusal('quantity_invalid');
  const product = (await readProducts(op.db, op.store.id, [productId])).get(productId);
  if (product && splitsPiece(parsed, { unit: product.unit, askedQty }))
    throw new Refusal('quantity_not_whole');
  return toMilli(parsed);
};
