import { Type } from '@sinclair/typebox';
import { ACCESS, LIMITS, Refusal } from '../../../rules/index.js';
import { Id, maybe, Name, text, Unsigned } from '../../../rules/schemas/common.js';
import { Product } from '../../../rules/schemas/product.js';
import { fromOtherTaxMode, toPrice } from '../../company/products/prices.js';
import { changeProducts, getProducts } from '../../company/products/products.js';
import { selectInStore } from '../../core/db/bulk.js';
import { getStores } from '../../core/db/stores.js';
import { writeStores } from '../../core/db/writeStore.js';
import { inStore } from '../../core/http/access.js';
import {
  authorOf,
  ownerOf,
  refuseIfChanged,
  refuseIfOwned,
  Version,
  withVersion,
} from '../../core/http/editing.js';

const RECENT = 50;
const MONEY = ['price', 'cost', 'deposit'];

const Barcode = text(LIMITS.codeLength, 1);

const Fields = Type.Partial(
  Type.Object({
    ...Type.Omit(Product, ['id']).properties,
    sku: Id,
    name: Type.String({ ...Name, minLength: 1 }),
    barcodes: Type.Array(Barcode),
    packs: maybe(Type.Array(Type.Object({ barcode: Barcode, qty: Unsigned }))),
  }),
);

const getProduct = async (db, storeId, id) => (await getProducts(db, storeId, [id])).get(id);

// In any letter case, as the import and a scan match them. The databases fold only ASCII alike.
const findBySku = async ({ trx, store }, sku) => {
  const rows = await selectInStore(trx, 'products', store.id).select(['id', 'sku']).execute();
  const found = rows.find((row) => row.sku.toLowerCase() === sku.toLowerCase());
  return found && getProduct(trx, store.id, found.id);
};

const toChanges = (body, currency) =>
  Object.fromEntries(
    Object.entries(body)
      .filter(([key]) => Object.hasOwn(Fields.properties, key))
      .map(([key, value]) => [key, MONEY.includes(key) && value !== null ? toPrice(value, currency) : value]),
  );

const saveIn = async (write, id, changes, by) => {
  const twin = changes.sku && (await findBySku(write, changes.sku));
  if (twin && twin.id !== id) throw new Refusal('taken', `${twin.name} has this sku`, { field: 'sku' });
  await changeProducts(write, [{ ...changes, id }], by);
};

/**
 * Makes the same change in another store, where the sku finds the product. A new product is added there, but an edit
 * adds nothing to a store that doesn't sell it. Gives whether the store took the change.
 */
const copyTo = async (write, { store, stored, saved, changes }, by) => {
  const twin = await findBySku(write, (stored ?? saved).sku);
  // One store's new product must not overwrite another's old one.
  if (Boolean(twin) !== Boolean(stored)) return false;
  if (write.store.currency !== store.currency && MONEY.some((key) => changes[key])) return false;
  const copy = { ...changes };
  if (changes.price && write.store.taxMode !== store.taxMode)
    copy.price = fromOtherTaxMode(changes.price, changes.taxRate ?? twin.taxRate, write.store);
  const isIdFree = !twin && !(await getProduct(write.trx, write.store.id, saved.id));
  await saveIn(write, twin?.id ?? (isIdFree ? saved.id : write.services.newId()), copy, by);
  return true;
};

const saveProduct = async (services, request) => {
  refuseIfOwned(services, 'products');
  const { params, body, user } = request;
  const others = body.allStores ? await getStores(services.db, user.storeIds) : [];
  return writeStores(services, [params.id, ...others.map(({ id }) => id)], async (writes, trx) => {
    const write = writes.find(({ store }) => store.id === params.id);
    const stored = await getProduct(trx, params.id, params.productId);
    refuseIfChanged(stored, body.version);
    const changes = toChanges(body, write.store.currency);
    await saveIn(write, params.productId, changes, authorOf(request));
    const saved = await getProduct(trx, params.id, params.productId);
    const leftOut = [];
    for (const other of writes.filter((each) => each !== write)) {
      const change = { store: write.store, stored, saved, changes };
      if (!(await copyTo(other, change, authorOf(request)))) leftOut.push(other.store.name);
    }
    return { product: withVersion(saved), leftOut };
  });
};

export const productRoutes = (api, services) => {
  const { db } = services;
  const config = inStore(ACCESS.management);
  const params = Type.Object({ id: Id, productId: Id });

  api.get(
    '/stores/:id/products',
    { schema: { summary: 'The products that changed last', params: Type.Object({ id: Id }) }, config },
    async (request) => {
      const newest = selectInStore(db, 'products', request.params.id).select('record').orderBy('seq', 'desc');
      const rows = await newest.limit(RECENT).execute();
      return {
        products: rows.map(({ record }) => JSON.parse(record)),
        ownedBy: ownerOf(services, 'products'),
      };
    },
  );

  api.get(
    '/stores/:id/products/:productId',
    { schema: { summary: 'A product, with its version', params }, config },
    async (request) => {
      const product = await getProduct(db, request.params.id, request.params.productId);
      if (!product) throw new Refusal('not_found', 'There is no such product');
      return withVersion(product);
    },
  );

  const body = Type.Object({
    ...Fields.properties,
    version: Version,
    allStores: Type.Optional(Type.Boolean()),
  });
  api.put(
    '/stores/:id/products/:productId',
    {
      schema: {
        summary: "Add a product or change the fields that are given, here or in all the manager's stores",
        params,
        body,
      },
      config,
    },
    (request) => saveProduct(services, request),
  );
};
