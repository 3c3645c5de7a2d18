import { Type } from '@sinclair/typebox';
import { canonical, checkShape, Decimal, fitText, LIMITS, toPlain } from '../../../rules/index.js';
import { Unsigned } from '../../../rules/schemas/common.js';
import { recordAudit } from '../../core/audit/record.js';
import { insertRows, selectByKeys, selectInStore } from '../../core/db/bulk.js';

const inStore = (db, storeId) => selectInStore(db, 'products', storeId).select('record');

const toProduct = ({ record }) => JSON.parse(record);

/** A store's products by id. Unknown ids are left out. */
export const getProducts = async (db, storeId, ids) =>
  new Map(
    (await selectByKeys(inStore(db, storeId), 'id', ids)).map(toProduct).map((found) => [found.id, found]),
  );

export const listProducts = async (db, storeId) =>
  (await inStore(db, storeId).orderBy('seq').execute()).map(toProduct);

const toRecord = ({
  id,
  sku,
  barcodes = [],
  name,
  price,
  taxRate,
  active = true,
  unit,
  quickKey,
  packs,
}) => ({
  id,
  // A sale line copies both, and an ERP sets no limit to either.
  sku: fitText(sku, LIMITS.codeLength),
  barcodes,
  name: fitText(name, LIMITS.nameLength),
  price: String(price),
  taxRate: toPlain(taxRate),
  active,
  unit: unit || undefined,
  quickKey: quickKey || undefined,
  packs: packs?.length ? packs : undefined,
});

/** Adds or replaces products of the store, and returns how many changed. To retire one, save it as not `active`. */
export const saveProducts = async (write, products) => {
  const records = new Map(products.map((product) => [product.id, toRecord(product)]));
  const stored = await getProducts(write.trx, write.store.id, records.keys());
  const isChanged = (record) =>
    !stored.has(record.id) || canonical(toRecord(stored.get(record.id))) !== canonical(record);
  const rows = [...records.values()].filter(isChanged).map((record) => ({
    store_id: write.store.id,
    id: record.id,
    sku: record.sku,
    seq: write.nextSeq(),
    record: JSON.stringify({ ...record, updatedAt: write.now }),
  }));
  await insertRows(write.trx, 'products', rows, { replaceOn: ['store_id', 'id'] });
  return rows.length;
};

const Filled = Type.String({ minLength: 1 });

const Product = Type.Object({ id: Filled, sku: Filled, name: Filled, price: Unsigned, taxRate: Unsigned });

const Changes = Type.Partial(Product);

const priceEntry = ({ id, name, sku, price }, newPrice) => ({
  action: 'catalog.price_changed',
  entityType: 'product',
  entityId: id,
  details: { name, reference: sku, oldPrice: price, newPrice },
});

/**
 * Checks and saves the given fields of products, new or not, and audits each price that changes.
 * Gives how many were `added`, `changed` and `unchanged`.
 */
export const changeProducts = async (write, changes, by) => {
  const stored = await getProducts(
    write.trx,
    write.store.id,
    changes.map(({ id }) => id),
  );
  const products = changes.map((fields) => ({ ...stored.get(fields.id), ...fields }));
  for (const fields of changes) checkShape(stored.has(fields.id) ? Changes : Product, fields, '');
  const saved = await saveProducts(write, products);
  const repriced = products.filter(
    ({ id, price }) => stored.has(id) && !new Decimal(price).eq(stored.get(id).price),
  );
  await recordAudit(
    write,
    repriced.map(({ id, price }) => ({ ...by, ...priceEntry(stored.get(id), price) })),
  );
  const added = products.length - stored.size;
  return { added, changed: saved - added, unchanged: products.length - saved };
};
