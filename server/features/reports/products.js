import { Decimal, fromMilli, fromMinor, toMinor } from '../../../rules/index.js';
import { getProducts } from '../../company/products/products.js';
import { groupBy } from '../../core/lists.js';
import { addUp, readSums } from './sums.js';

// A taxed deposit, and what another system's tax table holds beyond its lines, are turnover of no product.
const NO_PRODUCT = ['deposit', ''];

/** A price label may stand for an unknown weight, which has no cost. */
const costOf = ({ cost } = {}, { quantity_milli: milli, amount_minor: net }, currency) =>
  cost == null || (milli === 0 && net !== 0)
    ? null
    : toMinor(new Decimal(cost).times(milli).div(1000), currency);

const soldIn = async (db, store, period) => {
  const rows = await readSums(db, [store.id], 'product', period);
  const products = await getProducts(
    db,
    store.id,
    rows.map(({ name }) => name),
  );
  return rows.map((row) => {
    const product = products.get(row.name);
    return Object.assign(row, { product, cost_minor: costOf(product, row, store.currency) });
  });
};

/** Turnover and margin by category and by product, the largest first. `limit` bounds the products. */
export const productsReport = async (db, { stores, currency, period, limit }) => {
  let sold = [];
  for (const store of stores) sold = sold.concat(await soldIn(db, store, period));

  const amount = (minor) => fromMinor(minor, currency);
  const figures = (rows) => {
    const costed = rows.filter((row) => row.cost_minor !== null);
    return {
      net: amount(addUp(rows)),
      tax: amount(addUp(rows, 'tax_minor')),
      costedNet: amount(addUp(costed)),
      margin: costed.length > 0 ? amount(addUp(costed) - addUp(costed, 'cost_minor')) : null,
    };
  };
  const largestFirst = (rows, keyOf) =>
    [...groupBy(rows, keyOf)]
      .map(([key, group]) => ({ key, group, net: addUp(group) }))
      .sort((a, b) => b.net - a.net || (a.key < b.key ? -1 : 1));

  // Stores that each imported a product know it by one SKU, under ids of their own.
  const products = largestFirst(
    sold.filter(({ name }) => !NO_PRODUCT.includes(name)),
    ({ product, name }) => product?.sku ?? name,
  );
  const categories = largestFirst(sold, ({ detail, product }) => detail || product?.category || '');
  return {
    ...figures(sold),
    categories: categories.map(({ key, group }) => ({ category: key || null, ...figures(group) })),
    productCount: products.length,
    products: products.slice(0, limit).map(({ group, group: [{ name: productId, product }] }) => ({
      productId,
      sku: product?.sku ?? null,
      name: product?.name ?? null,
      unit: product?.unit ?? null,
      qty: fromMilli(addUp(group, 'quantity_milli')),
      ...figures(group),
    })),
  };
};
