// Promotions, markdown keys and customers' prices need no PIN, so each must have been in force when the cart began.
import {
  adjustmentsOf,
  DAY_MS,
  Decimal,
  isMarkdownKey,
  lineDiscountAmount,
  priceCart,
  sum,
  toAmount,
  toDecimal,
} from '../../../rules/index.js';
import { revisionsSince } from '../../company/promotions/promotions.js';
import { MAX_NAMED_PRODUCTS } from '../../core/audit/record.js';
import { customerPricesOf } from './customerPrices.js';

/** When a sale's cart began, by its till's clock. One from an earlier day is priced again, so none began long before. */
export const startOf = ({ startedAt, createdAt }) => {
  const paidAt = Date.parse(createdAt);
  const begunAt = Math.min(Date.parse(startedAt ?? createdAt), paidAt);
  return new Date(Math.max(begunAt, paidAt - DAY_MS)).toISOString();
};

const ofKind = (line, ...kinds) => adjustmentsOf(line).filter(({ kind }) => kinds.includes(kind));

const amountOf = (adjustments) => sum(adjustments.map(({ amount }) => toDecimal(amount)));

// Another system may leave the revision out.
const names = (adjustment, { id, revision }) =>
  adjustment.id === id && (adjustment.revision ?? revision) === revision;

const isMarkedDownTooFar = (line, keys, currency) => {
  const markdowns = ofKind(line, 'markdown');
  if (markdowns.length === 0) return false;
  const before = { ...line, lineDiscount: amountOf(ofKind(line, 'promotion', 'customerPrice')) };
  const allows = ({ percent }) =>
    amountOf(markdowns).lte(lineDiscountAmount(before, { kind: 'percent', value: percent }, currency));
  return !keys.some((key) => names(markdowns[0], key) && allows(key));
};

const totalsById = (lines, kind) => {
  const totals = new Map();
  for (const { id, amount } of lines.flatMap((line) => ofKind(line, kind))) {
    const key = kind === 'promotion' ? id : kind;
    totals.set(key, toDecimal(amount).plus(totals.get(key) ?? 0));
  }
  return totals;
};

/** The lines that share in a saving of this kind which is larger than the `due` lines show. */
const linesAboveDue = (lines, due, kind) => {
  const [claimed, allowed] = [totalsById(lines, kind), totalsById(due, kind)];
  const isAbove = (key) => claimed.get(key).gt(allowed.get(key) ?? 0);
  return lines.filter((line) =>
    ofKind(line, kind).some(({ id }) => isAbove(kind === 'promotion' ? id : kind)),
  );
};

/** What the promotions that the sale names, and its customer's prices, take off its own list prices. */
const dueLines = async (write, sale, promotions, products, since) => {
  const listPrices = await customerPricesOf(write, sale, since);
  const lines = sale.lines.map((line, place) => {
    const { productId, kind, qty, unit, unitPrice, taxRate, stockQty, hasOwnPrice } = line;
    const claimed = line.customerPrice;
    const listed = claimed || ofKind(line, 'customerPrice').length > 0 ? listPrices[place] : undefined;
    // A list's price that has fallen or begun since takes nothing from a promotion that was the better one.
    const customerPrice = listed && new Decimal(claimed ?? 0).gt(listed) ? claimed : listed;
    const { category } = products.get(productId) ?? {};
    return { productId, kind, category, qty, unit, unitPrice, taxRate, stockQty, hasOwnPrice, customerPrice };
  });
  const store = { ...write.store, currency: sale.currency };
  return priceCart({ store, startedAt: startOf(sale), lines, promotions }).lines;
};

/** Doubts about what a sale took off without a PIN. `since` is the start of its cart, by the server's clock. */
export const savingDoubts = async (write, sale, products, since) => {
  const claims = sale.lines.flatMap((line) => ofKind(line, 'promotion', 'markdown', 'customerPrice'));
  if (claims.length === 0) return [];
  const ids = claims.flatMap(({ id }) => id ?? []);
  const standing = await revisionsSince(write.trx, write.store.id, ids, since);
  const named = standing.filter((each) => claims.some((claim) => names(claim, each)));
  const keys = named.filter(isMarkdownKey);
  const due = await dueLines(
    write,
    sale,
    named.filter((each) => !isMarkdownKey(each)),
    products,
    since,
  );
  const doubted = [
    ['promotion_not_in_force', 'promotion', linesAboveDue(sale.lines, due, 'promotion')],
    ['customer_price_not_in_force', 'customerPrice', linesAboveDue(sale.lines, due, 'customerPrice')],
    [
      'markdown_not_in_force',
      'markdown',
      sale.lines.filter((line) => isMarkedDownTooFar(line, keys, sale.currency)),
    ],
  ];
  return doubted
    .filter(([, , lines]) => lines.length > 0)
    .map(([code, kind, lines]) => ({
      code,
      details: {
        amount: toAmount(amountOf(lines.flatMap((line) => ofKind(line, kind))), sale.currency),
        products: lines
          .slice(0, MAX_NAMED_PRODUCTS)
          .map(({ name }) => name)
          .join(', '),
      },
    }));
};
