import { Value } from '@sinclair/typebox/value';
import { canonical, Decimal, toAmount, toPlain } from '../../rules/index.js';
import { Unsigned } from '../../rules/schemas/common.js';
import { selectInStore } from '../core/db/bulk.js';
import { getProducts, saveProducts } from '../company/products/products.js';
import { getSetting, saveSetting } from '../core/db/settings.js';
import { inChunks } from '../core/lists.js';
import { PRODUCTS_CURSOR } from '../core/postings/ownership.js';
import { auditImport } from './auditImport.js';

const ROWS_PER_WRITE = 250;

const shelfPrice = ({ taxMode, currency }, { netPrice, taxRate }) => {
  if (taxMode === 'inclusive')
    return toAmount(new Decimal(taxRate).plus(100).times(netPrice).div(100), currency);
  const amount = toAmount(netPrice, currency);
  return new Decimal(netPrice).eq(amount) ? amount : toPlain(netPrice);
};

// A till could take the money for a negative or outsized price, and then be unable to record the sale.
const forSale = (store, product) => {
  const price = shelfPrice(store, product);
  const fits = [price, toPlain(product.taxRate)].every((figure) => Value.Check(Unsigned, figure));
  return fits ? { ...product, price } : { ...product, price: '0', taxRate: '0', active: false };
};

const saveAndAudit = async (write, products) =>
  auditImport(write, 'catalog.imported', await saveProducts(write, products));

const save = async (write, products) => {
  const stored = await getProducts(
    write.trx,
    write.store.id,
    products.map(({ id }) => id),
  );
  await saveAndAudit(
    write,
    products.map((product) => ({
      quickKey: stored.get(product.id)?.quickKey,
      ...forSale(write.store, product),
    })),
  );
};

const retireOthers = async ({ services, change }, store, seen) => {
  const rows = await selectInStore(services.db, 'products', store.id).select('id').execute();
  const gone = rows.map(({ id }) => id).filter((id) => !seen.has(id));
  for (const ids of inChunks(gone, ROWS_PER_WRITE)) {
    await change(store.id, async (write) => {
      const products = [...(await getProducts(write.trx, store.id, ids)).values()];
      await saveAndAudit(
        write,
        products.map((product) => ({ ...product, active: false })),
      );
    });
  }
};

export const importProducts = async (link, stores) => {
  const { services, connector, change } = link;
  // A new store, or another tax mode, needs every price.
  const pricedFor = canonical(stores.map(({ id, taxMode, currency }) => [id, taxMode, currency]));
  const last = await getSetting(services.db, PRODUCTS_CURSOR);
  const seen = new Set();
  const { cursor, complete } = await connector.pullProducts({
    cursor: last?.pricedFor === pricedFor ? last.cursor : null,
    save: async (products) => {
      for (const { id } of products) seen.add(id);
      for (const store of stores) await change(store.id, (write) => save(write, products));
    },
  });
  for (const store of complete ? stores : []) await retireOthers(link, store, seen);
  await saveSetting(services.db, PRODUCTS_CURSOR, { pricedFor, cursor });
};
