import { resolveScan } from '../app/app/data/scanning/resolveScan.js';
import { withCheckDigit } from '../rules/index.js';

// Whole eighths of a kilogram add up exactly in the model's plain numbers, and at these prices cost whole cents.
const APPLES = { productId: 'pri-101', unitPrice: '2.40' };
const CHEESE = { productId: 'fra-101', unitPrice: '29.90' };

export const WEIGHED_GOODS = [APPLES, CHEESE].map(({ productId }) => productId);

const scaleLabel = (item, value) => withCheckDigit(item + String(value).padStart(5, '0'));

/** A bag or a piece from the scale: the `code` on its label, and its true weight as `qty`. */
export const weighSomething = (dice) => {
  if (dice.oneIn(2)) {
    const grams = 125 * dice.between(1, 12);
    return { ...APPLES, qty: String(grams / 1000), code: scaleLabel('2100001', grams) };
  }
  const halves = dice.between(1, 4);
  return { ...CHEESE, qty: String(halves / 2), code: scaleLabel('0212345', 1495 * halves) };
};

/** A supplier's label on an item that is sold by the piece, which also gives its weight. */
export const pieceLabel = ({ barcodes }) => `01${barcodes[0].padStart(14, '0')}3103001350`;

export const scanInto = async (till, cart, code) => {
  const { product, qty, price, stockQty } = await resolveScan(till.data, code);
  await cart.add({ product, qty, unitPrice: price, stockQty });
  return cart.state.getState().cart.lines.at(-1);
};
