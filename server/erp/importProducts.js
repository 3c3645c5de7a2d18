import { Value } from '@sinclair/typebox/value';
import { canonical, Decimal, toAmount, toPlain } from '../../rules/index.js';
import { Unsigned } from '../../rules/schemas/common.js';
import { selectInStore } from '../core/db/bulk.js';
import { getProducts, saveProducts } from '../company/products/products.js';
import { getSetting, saveSetting } from '../core/db/settings.js';
import { inChunks } from '../core/lists.js';
import { PRODUCTS_CURSOR } from '../core/postings/ownership.js';
import { auditImport } from './auditImport.js';
import { saveNotices } from './notices.js';
import { postQueue } from './post.js';

const ROWS_PER_WRITE = 250;

// Enough for a price without tax to give back the price with it.
const NET_PRICE_PLACES = 4;

// What an ERP may say of a product, and so takes back by leaving it out. The rest, such as a quick key, is kept here.
const UNSAID = {
  unit: undefined,
  packs: undefined,

  kind: undefined,
  keepsStock: undefined,
};

const shelfPrice = ({ taxMode, currency }, { price, includesTax, taxRate }) => {
  const gross = new Decimal(taxRate).plus(100).div(100);
  if (taxMode === 'inclusive') return toAmount(includesTax ? price : gross.times(price), currency);
  const net = includesTax ? new Decimal(price).div(gross).round(NET_PRICE_PLACES) : new Decimal(price);
  const amount = toAmount(net, currency);
  return net.eq(amount) ? amount : toPlain(net);
};

const forSale = (store, { netPrice, storePrices, ...product }) => {
  const own = storePrices?.find(({ storeId }) => storeId === store.id);
  const taxRate = own?.taxRate ?? product.taxRate;
  const price = shelfPrice(store, { price: own?.price ?? netPrice, includesTax: own?.includesTax, taxRate });
  // A till could take the money for a negative or outsized price, and then be unable to record the sale.
  const fits = [price, toPlain(taxRate)].every((figure) => Value.Check(Unsigned, figure));
  const unsupported = own?.unsupported ?? product.unsupported ?? (fits ? undefined : { code: 'odd_price' });
  if (!unsupported) return { ...product, price, taxRate };
  return { ...product, price: '0', taxRate: '0', active: false, unsupported: product.active && unsupported };
};

const saveAndAudit = async (write, products) => {
  await auditImport(write, 'catalog.imported', await saveProducts(write, products));
  await saveNotices(write, 'product', products);
};

const save = async (write, given) => {
  const products = given.map((product) => forSale(write.store, product));
  const stored = await getProducts(
    write.trx,
    write.store.id,
    products.map(({ id }) => id),
  );
  await saveAndAudit(
    write,
    products.map((product) => ({ ...stored.get(product.id), ...UNSAID, ...product })),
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
      // A long catalog keeps no sale waiting.
      await postQueue(link);
    },
  });
  for (const store of complete ? stores : []) await retireOthers(link, store, seen);
  await saveSetting(services.db, PRODUCTS_CURSOR, { pricedFor, cursor });
};
