import {
  Decimal,
  isMeasured,
  isPriceLabel,
  isZero,
  QUANTITY_PLACES,
  Refusal,
  toPlain,
} from '../../../../rules/index.js';
import { checkFits } from './figures.js';

// A cart holds what was asked for, and no figure that follows from it: `priceCart` gives those.
// A line that did not change keeps its identity, so the screen redraws only the rows that did.

/** A catalog price of 0 means that nobody has set one. */
export const hasPrice = (product) => !isZero(product.price);

export const asksPrice = (product) => Boolean(product.openPrice) || !hasPrice(product);

/** Whether the customer's age must be checked first. One check covers a sale, up to the age that it was for. */
export const needsAgeCheck = (cart, { ageLimit }) => ageLimit > (cart.checkedAge ?? 0);

export const findLine = (cart, lineId) => {
  const line = cart.lines.find(({ id }) => id === lineId);
  if (!line) throw new Refusal('line_gone', 'That line is no longer in the cart');
  return line;
};

export const replaceLine = (cart, line) => ({
  ...cart,
  lines: cart.lines.map((each) => (each.id === line.id ? line : each)),
});

export const withQuantity = (line, qty) => {
  const quantity = new Decimal(qty).round(QUANTITY_PLACES);
  if (quantity.lte(0)) throw new Refusal('quantity_empty', 'A quantity must be more than zero');
  checkFits(toPlain(quantity));
  return { ...line, qty: toPlain(quantity) };
};

/** The line at another catalog price. It remembers the first one, so that the till can say what changed. */
export const withPrice = (line, unitPrice) => {
  if (new Decimal(unitPrice).eq(line.unitPrice)) return line;
  const first = line.formerPrice ?? line.unitPrice;
  const formerPrice = new Decimal(first).eq(unitPrice) ? undefined : first;
  // A price that was typed lower is no discount once the catalog's is lower still.
  const isOvertaken = line.discount?.kind === 'price' && new Decimal(line.discount.value).gte(unitPrice);
  return { ...line, unitPrice, formerPrice, discount: isOvertaken ? null : line.discount };
};

const newLine = (id, { product, unitPrice, stockQty, packQty, lot, expiry }) => ({
  id,
  productId: product.id,
  kind: product.kind ?? undefined,
  category: product.category ?? undefined,
  name: product.name,
  sku: product.sku,
  unit: product.unit ?? undefined,
  unitPrice: unitPrice ?? product.price,
  hasOwnPrice: unitPrice ? true : undefined,
  taxRate: product.taxRate,
  stockQty: stockQty ?? undefined,
  packQty: packQty ?? undefined,
  keepsStock: product.keepsStock ?? undefined,
  barcode: product.barcode,
  deposit: product.deposit ?? undefined,
  mealVoucher: product.mealVoucher ?? undefined,
  lot: lot ?? undefined,
  expiry: expiry ?? undefined,
  discount: null,
});

// Each weighing stays a line of its own, and a marked-down piece does not mark down the next one.
const canJoin = (line, added) =>
  line.productId === added.productId &&
  line.unitPrice === added.unitPrice &&
  line.hasOwnPrice === added.hasOwnPrice &&
  line.taxRate === added.taxRate &&
  line.lot === added.lot &&
  line.expiry === added.expiry &&
  line.packQty === added.packQty &&
  line.deposit === added.deposit &&
  !isMeasured(line.unit) &&
  !line.discount &&
  !isPriceLabel(line) &&
  !isPriceLabel(added);

export const isAtCatalogPrice = (line) => !line.hasOwnPrice && !isPriceLabel(line);

// All units of a product cost the same in one cart: the lowest price that the catalog gave while it was open.
const atOnePrice = (lines, added) => {
  const isSame = (line) => line.productId === added.productId && isAtCatalogPrice(line);
  const earlier = isAtCatalogPrice(added) && lines.find(isSame);
  if (!earlier) return { lines, added };
  if (new Decimal(added.unitPrice).gte(earlier.unitPrice)) {
    return { lines, added: { ...added, unitPrice: earlier.unitPrice } };
  }
  return {
    lines: lines.map((line) => (isSame(line) ? withPrice(line, added.unitPrice) : line)),
    added,
  };
};

/** The cart with an item as its last line: a new one, or the same goods' line with a larger quantity. */
export const withItem = (cart, item, id) => {
  if (!item.product.active) {
    throw new Refusal('not_for_sale', 'This product is no longer sold', { name: item.product.name });
  }
  const scanned = withQuantity(newLine(id, item), item.qty ?? '1');
  const { lines, added } = atOnePrice(cart.lines, scanned);
  const same = lines.find((line) => canJoin(line, added));
  const last = same ? withQuantity(same, new Decimal(same.qty).plus(added.qty)) : added;
  return { ...cart, lines: [...lines.filter((line) => line !== same), last] };
};

/** What the activity log keeps of a line. */
export const describeLine = ({ productId, name, qty, unitPrice }) => ({ productId, name, qty, unitPrice });
