import { Decimal } from '../decimal.js';
import { Refusal } from '../Refusal.js';
import { isPriceLabel, unitOf } from '../saleLine.js';
import { isMeasured } from '../units.js';

const isWeighing = ({ product, measured }) => isMeasured(product.unit) && measured;

// A label stands for the one piece that it was stuck on. A plain barcode stands for any line of its product.
const carries = (line, scan) => {
  if (scan.price) return isPriceLabel(line) && new Decimal(line.unitPrice).eq(scan.price);
  return !isWeighing(scan) || new Decimal(line.stockQty ?? line.qty).eq(scan.qty);
};

const quantityOf = (line, left, scan) => {
  if (isPriceLabel(line)) return '1';
  return isMeasured(unitOf(line)) && !isWeighing(scan) ? left : scan.qty;
};

const termsOf = ({ unitPrice, lineDiscount, qty: sold, stockQty }, qty) =>
  [new Decimal(unitPrice), new Decimal(lineDiscount ?? 0).div(sold), stockQty, qty].join();

/**
 * The lines of a sale that a scanned item may be, as `[{ saleLine, qty }]`. `left` is what can still come back of
 * each line, and `scan` is `{ product, qty, measured, price?, lot? }`. Lines that would refund the same count as one,
 * so more than one answer means that somebody must choose. Throws a Refusal where there is none.
 */
export const scannedLines = (sale, left, scan) => {
  const ofProduct = sale.lines
    .map((line, saleLine) => ({ line, saleLine }))
    .filter(({ line }) => line.productId === scan.product.id);
  if (ofProduct.length === 0) throw new Refusal('not_in_sale');
  const sold = ofProduct.filter(({ line }) => carries(line, scan));
  if (sold.length === 0) throw new Refusal('label_not_in_sale');

  const ofLot = sold.filter(({ line }) => scan.lot && line.lot === scan.lot);
  const byTerms = new Map();
  for (const { line, saleLine } of ofLot.length > 0 ? ofLot : sold) {
    const qty = quantityOf(line, left[saleLine], scan);
    if (new Decimal(qty).lte(0) || new Decimal(qty).gt(left[saleLine])) continue;
    const terms = termsOf(line, qty);
    if (!byTerms.has(terms)) byTerms.set(terms, { saleLine, qty });
  }
  if (byTerms.size === 0) throw new Refusal('return_exceeds_sale');
  return [...byTerms.values()];
};
