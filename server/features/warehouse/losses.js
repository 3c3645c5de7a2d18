import { Decimal, isLargeLoss, stockValue, sum, toAmount } from '../../../rules/index.js';
import { getProducts } from '../../company/products/products.js';
import { MAX_NAMED_PRODUCTS } from '../../core/audit/record.js';
import { flagProducts } from '../../core/stock/flagProducts.js';

/** Adds to each line the `value` of its signed `field`. */
export const withValues = async (db, store, lines, field) => {
  const products = await getProducts(
    db,
    store.id,
    lines.map(({ productId }) => productId),
  );
  return lines.map((line) => ({
    ...line,
    value: stockValue(products.get(line.productId), line[field], store.currency),
  }));
};

/** Flags `subject` once if the goods that it `lost`, `[{ productId, qty }]`, are a large loss. It names the dearest. */
export const flagLargeLoss = async (write, subject, lost) => {
  const valued = await withValues(write.trx, write.store, lost, 'qty');
  if (!isLargeLoss(valued, write.store.currency)) return;
  valued.sort((a, b) => new Decimal(b.value).cmp(a.value));
  const details = { amount: toAmount(sum(valued.map(({ value }) => value)), write.store.currency) };
  await flagProducts(write, { ...subject, code: 'large_loss', details }, valued.slice(0, MAX_NAMED_PRODUCTS));
};
