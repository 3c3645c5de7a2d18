import { Decimal, sum, toAmount, toMilli, toPlain } from './decimal.js';
import { ENTRY_KINDS, ledgerTenders, minorInStore, takesGoodsBack } from './ledger.js';
import { spreadAmount } from './money/index.js';
import { heldQuantities, paidShares, priceReturn, stillHeld } from './refunds/index.js';
import { isTurnover, kindOf, takesDiscounts } from './saleLine.js';

// The first release stored fields that it didn't know, whatever they held.
const textOrNull = (value) => (typeof value === 'string' ? value : null);

/** What was taken off each line of a sale: its own adjustments, and its share of the cart's discount. */
const discountsOf = ({ lines, cartDiscount, currency }) => {
  const own = lines.map(({ lineDiscount }) => new Decimal(lineDiscount ?? 0));
  if (new Decimal(cartDiscount ?? 0).eq(0)) return own;
  const weights = lines.map((line, place) =>
    takesDiscounts(line) ? new Decimal(line.qty).times(line.unitPrice).minus(own[place]) : 0,
  );
  return spreadAmount(cartDiscount, weights, currency).map((share, place) => own[place].plus(share));
};

const soldLines = (sale) => {
  const [shares, discounts] = [paidShares(sale), discountsOf(sale)];
  return sale.lines.map((line, place) => ({ line, ...shares[place], discount: discounts[place] }));
};

const quantityOf = (lines) => sum(lines.map(({ qty }) => qty));

/** The refund itself, or only its part that no `earlier` entry had taken back, as when two offline tills cross. */
const takenBackOnce = (store, kind, refund, { sale, earlier }) => {
  if (earlier.length === 0) return refund;
  const asked =
    kind === 'cancellation' ? sale.lines.map(({ qty }, saleLine) => ({ saleLine, qty })) : refund.lines;
  const lines = stillHeld(sale, earlier, asked);
  if (quantityOf(lines).eq(quantityOf(asked))) return refund;
  const due = priceReturn({ store, sale, linked: earlier, lines });
  return new Decimal(due.total).lt(refund.total) ? due : refund;
};

// A discount comes back by its running share, so that the returns of a whole line add up to all of it.
const returnedLines = ({ lines }, { sale, earlier }) => {
  const discounts = discountsOf(sale);
  const held = heldQuantities(sale, earlier);
  return lines.map((line) => {
    const { saleLine, qty, taxRate, lineTotal: paid, tax } = line;
    const sold = sale.lines[saleLine];
    const figures = { rate: toPlain(taxRate ?? sold?.taxRate ?? 0), paid, tax: tax ?? 0, discount: 0 };
    if (!sold || new Decimal(held[saleLine]).lte(0))
      return { line: { ...line, category: sold?.category }, ...figures };
    const discountHeld = () =>
      toAmount(discounts[saleLine].times(held[saleLine]).div(sold.qty), sale.currency);
    const before = discountHeld();
    held[saleLine] = new Decimal(held[saleLine]).gt(qty) ? new Decimal(held[saleLine]).minus(qty) : 0;
    const discount = new Decimal(before).minus(discountHeld());
    return { line: { ...line, kind: sold.kind, category: sold.category }, ...figures, discount };
  });
};

const paidOutLines = ({ lines }) =>
  lines.map((line) => ({
    line,
    rate: toPlain(line.taxRate ?? 0),
    paid: line.lineTotal,
    tax: line.tax ?? 0,
    discount: 0,
  }));

const NO_PRODUCT = {
  kind: 'unallocated',
  product_id: null,
  category: null,
  quantity_milli: 0,
  discount_minor: 0,
};

/** Another system's tax table may not fit its lines. What it holds beyond them gets a row without a product. */
const unallocatedRows = (rows, taxes, minor) => {
  const rest = new Map();
  const add = (rate, net, tax) => {
    const [netBefore, taxBefore] = rest.get(rate) ?? [0, 0];
    rest.set(rate, [netBefore + net, taxBefore + tax]);
  };
  for (const { rate, net, tax } of taxes) add(toPlain(rate), minor(net), minor(tax));
  for (const row of rows) if (row.rate !== null) add(row.rate, -row.net_minor, -row.tax_minor);
  return [...rest]
    .filter(([, [net, tax]]) => net !== 0 || tax !== 0)
    .map(([rate, [net, tax]]) => ({ ...NO_PRODUCT, rate, net_minor: net, tax_minor: tax }));
};

/**
 * What reports read of a ledger entry, all signed: `{ columns, lines, tenders }`. A cancellation or a return needs
 * `history`: its `sale`, and the `earlier` entries that took from it.
 *
 * By rate, the lines add up to the entry's tax table, and a line that is no turnover has no rate. Goods and their
 * tax come back only once: what was paid out for them again is in the tenders and in `refunded_twice_minor`.
 */
export const ledgerRows = (store, kind, record, history) => {
  const { sign, holdsGoods } = ENTRY_KINDS[kind];
  const takesBack = takesGoodsBack(kind);
  const minor = (amount) => sign * minorInStore(store, record, amount) || 0;
  const booked = takesBack ? takenBackOnce(store, kind, record, history) : record;
  const readLines = takesBack ? returnedLines : sign > 0 ? soldLines : paidOutLines;
  const goods = booked.lines?.length ? readLines(booked, history) : [];
  const lines = goods.map(({ line, rate, paid, tax, discount }) => ({
    kind: kindOf(line),
    product_id: line.productId,
    category: textOrNull(line.category),
    quantity_milli: sign * toMilli(line.stockQty ?? line.qty) || 0,
    discount_minor: minor(discount),
    rate: isTurnover(line) ? rate : null,
    net_minor: minor(paid) - minor(tax),
    tax_minor: minor(tax),
  }));
  return {
    columns: {
      customer_id: textOrNull((takesBack ? history.sale : record).customerId),
      refunded_twice_minor: minor(booked.total) - minor(record.total),
    },
    lines: [...lines, ...unallocatedRows(lines, holdsGoods ? booked.taxes : [], minor)].map((row, place) => ({
      place,
      ...row,
    })),
    tenders: Object.entries(ledgerTenders(store, kind, record)).map(([method, amount]) => ({
      method,
      amount_minor: amount,
    })),
  };
};
