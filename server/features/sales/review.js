import {
  Decimal,
  DEFAULT_DISCOUNT_LIMIT,
  discountToApprove,
  isMeasured,
  isPriceLabel,
  isZero,
  kindOf,
  movesStock,
  takesDiscounts,
  toAmount,
} from '../../../rules/index.js';
import { MAX_NAMED_PRODUCTS } from '../../core/audit/record.js';
import { formerPrices } from '../../company/products/formerPrices.js';
import { checkApproval } from '../../company/staff/approvals.js';
import { amountDue, amountPaid, isSame, isSameTaxTable } from '../../core/ledger/saleFigures.js';
import { correctedTime } from '../../core/stock/moveStock.js';
import { savingDoubts, startOf } from './savings.js';
import { tenderDoubts } from './tenderDoubts.js';

// A label has a price of its own, which may lie under the catalog's as far as a discount that needs no PIN.
const isLabelTooCheap = (line, product, { discountLimit }) => {
  const stock = new Decimal(line.stockQty);
  // The weight behind a price is rounded to the gram, and a piece is never less than one.
  const least = isMeasured(product.unit)
    ? stock.minus('0.001')
    : stock.gt(line.qty)
      ? stock
      : new Decimal(line.qty);
  const share = new Decimal(100).minus(discountLimit ?? DEFAULT_DISCOUNT_LIMIT).div(100);
  return new Decimal(line.qty).times(line.unitPrice).lt(least.times(product.price).times(share));
};

// Where the catalog has no price, or an open one, the cashier types it.
const priceDiffers = (line, product, store) =>
  isPriceLabel(line)
    ? isLabelTooCheap(line, product, store)
    : !isSame(line.unitPrice, product.price) && !isZero(product.price) && !product.openPrice;

const LINE_DOUBTS = Object.entries({
  product_unknown: (line, product) => !product && takesDiscounts(line),
  // Sold as something else, goods would escape their tax or their stock.
  kind_differs: (line, product) =>
    product && (kindOf(line) !== kindOf(product) || movesStock(line) !== movesStock(product)),
  product_retired: (line, product) => product?.active === false,
  price_differs: (line, product, store, former) =>
    product &&
    [product, ...(former.get(product.id) ?? [])].every(({ price }) =>
      priceDiffers(line, { ...product, price }, store),
    ),
  weight_unknown: (line) => isPriceLabel(line) && isZero(line.stockQty),
  tax_rate_differs: (line, product) => product && !isSame(line.taxRate, product.taxRate),
});

/** The prices that the catalog has replaced `since` the cart began. Most sales need no such lookup. */
const pricesReplaced = ({ trx, store }, { lines }, products, since) => {
  const differs = (line) =>
    products.has(line.productId) && priceDiffers(line, products.get(line.productId), store);
  const ids = lines.filter(differs).map(({ productId }) => productId);
  return ids.length > 0 ? formerPrices(trx, store.id, ids, since) : new Map();
};

const catalogDoubts = (sale, products, store, former) =>
  LINE_DOUBTS.flatMap(([code, applies]) => {
    const lines = sale.lines.filter((line) => applies(line, products.get(line.productId), store, former));
    if (lines.length === 0) return [];
    return {
      code,
      details: {
        products: lines
          .slice(0, MAX_NAMED_PRODUCTS)
          .map(({ name }) => name)
          .join(', '),
      },
    };
  });

const figureDoubts = (sale, priced, store) => {
  const doubts = [];
  if (!isSame(priced.total, sale.total)) {
    doubts.push({ code: 'total_differs', details: { total: sale.total, expected: priced.total } });
  } else if (!isSameTaxTable(priced.taxes, sale.taxes)) {
    doubts.push({ code: 'taxes_differ' });
  }
  const paid = amountPaid(sale);
  if (!paid.eq(amountDue(sale)) || new Decimal(sale.cashRounding ?? 0).abs().gt(store.cashRounding ?? 0)) {
    doubts.push({
      code: 'payments_differ',
      details: { total: sale.total, paid: toAmount(paid, sale.currency) },
    });
  }
  if (sale.currency !== store.currency || sale.taxMode !== store.taxMode)
    doubts.push({ code: 'settings_differ' });
  return doubts;
};

const discountDoubts = async (write, sale) => {
  const { discountLimit } = write.store;
  const subject = discountToApprove(sale, discountLimit);
  if (!subject) return [];
  const details = { amount: subject.amount, percent: subject.percent };
  if (discountToApprove(sale, discountLimit, sale.approval?.subject))
    return [{ code: 'discount_unapproved', details }];
  const { valid, reason } = await checkApproval(write, sale.approval, {
    action: 'discount',
    entityId: sale.id,
  });
  return valid ? [] : [{ code: reason, details }];
};

/** The flags of a complete sale. None of them refuses it: money was taken. */
export const reviewSale = async (write, { item, record: sale, priced }, products) => {
  const since = correctedTime(write, item, startOf(sale));
  const former = await pricesReplaced(write, sale, products, since);
  return [
    ...catalogDoubts(sale, products, write.store, former),
    ...(await savingDoubts(write, sale, products, since)),
    ...figureDoubts(sale, priced, write.store),
    ...(await tenderDoubts(write, sale)),
    ...(await discountDoubts(write, sale)),
  ].map((doubt) => ({ ...doubt, entityType: 'sale', entityId: sale.id }));
};
