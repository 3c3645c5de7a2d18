import { Type } from '@sinclair/typebox';
import {
  canonical,
  checkShape,
  Decimal,
  fitText,
  isZero,
  LIMITS,
  Refusal,
  toAmount,
  toPlain,
} from '../../../rules/index.js';
import { Product } from '../../../rules/schemas/product.js';
import { oldValues, recordAudit } from '../../core/audit/record.js';
import { insertRows, selectByKeys, selectInStore } from '../../core/db/bulk.js';
import { keepFormerPrices } from './formerPrices.js';
import { clearUnknownItems } from './unknownItems.js';

const inStore = (db, storeId) => selectInStore(db, 'products', storeId).select('record');

const toProduct = ({ record }) => JSON.parse(record);

/** A store's products by id. Unknown ids are left out. */
export const getProducts = async (db, storeId, ids) =>
  new Map(
    (await selectByKeys(inStore(db, storeId), 'id', ids)).map(toProduct).map((found) => [found.id, found]),
  );

export const listProducts = async (db, storeId) =>
  (await inStore(db, storeId).orderBy('seq').execute()).map(toProduct);

// Whatever is at its default is left out, since every device is sent every product.
const toRecord = ({ id, sku, barcodes = [], name, price, taxRate, active = true, packs, ...more }) => ({
  id,
  // A sale line copies these, and an ERP sets no limit to them.
  sku: fitText(sku, LIMITS.codeLength),
  name: fitText(name, LIMITS.nameLength),
  category: fitText(more.category?.trim(), LIMITS.nameLength) || undefined,
  barcodes,
  price: String(price),
  taxRate: toPlain(taxRate),
  active,
  unit: more.unit || undefined,
  quickKey: more.quickKey || undefined,
  packs: packs?.length ? packs : undefined,
  supplier: more.supplier?.trim() || undefined,
  cost: more.cost?.toString(),
  minStock: more.minStock?.toString(),
  deposit: isZero(more.deposit) ? undefined : String(more.deposit),
  ageLimit: more.ageLimit ?? undefined,
  mealVoucher: more.mealVoucher ?? undefined,
  kind: more.kind === 'service' ? more.kind : undefined,
  keepsStock: more.keepsStock === false ? false : undefined,
  openPrice: more.openPrice || undefined,
  netContent: more.netContent ? { qty: toPlain(more.netContent.qty), unit: more.netContent.unit } : undefined,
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
  await keepFormerPrices(write, stored, [...records.values()]);
  await clearUnknownItems(write, [...records.values()]);
  return rows.length;
};

const Changes = Type.Partial(Product);

const checkProduct = ({ currency }, fields, isNew) => {
  checkShape(isNew ? Product : Changes, fields, '');
  const refuse = (field, expected) => {
    throw new Refusal('invalid', `${field} must be ${expected}`, { field });
  };
  const { deposit, netContent, packs } = fields;
  // It goes back coin for coin, one container at a time.
  if (deposit && !new Decimal(deposit).eq(toAmount(deposit, currency)))
    refuse('deposit', `an amount of ${currency}`);
  if (netContent && isZero(netContent.qty)) refuse('netContent.qty', 'more than zero');
  const empty = (packs ?? []).findIndex(({ qty }) => isZero(qty));
  if (empty >= 0) refuse(`packs.${empty}.qty`, 'more than zero');
};

/** The audit entries of one product. An import has one entry for the whole file, so only its prices are told. */
const entriesOf = (old, product, by) => {
  const { price, ...now } = toRecord(product);
  const entry = (action, details) => ({
    ...by,
    action,
    entityType: 'product',
    entityId: now.id,
    details: { name: now.name, reference: now.sku, ...details },
  });
  if (!old) return by?.userId ? [entry('catalog.product_added', { newPrice: price })] : [];
  const fields = Object.fromEntries(Object.entries(now).map(([field, value]) => [field, value ?? null]));
  const before = by?.userId ? oldValues(old, fields) : {};
  const after = Object.fromEntries(Object.keys(before).map((field) => [field, fields[field]]));
  return [
    !new Decimal(price).eq(old.price) &&
      entry('catalog.price_changed', { oldPrice: old.price, newPrice: price }),
    Object.keys(before).length > 0 && entry('catalog.product_changed', { before, after }),
  ].filter(Boolean);
};

/**
 * Checks and saves the given fields of products, new or not, and audits what changes.
 * Gives how many were `added`, `changed` and `unchanged`.
 */
export const changeProducts = async (write, changes, by) => {
  const stored = await getProducts(
    write.trx,
    write.store.id,
    changes.map(({ id }) => id),
  );
  const products = changes.map((fields) => ({ ...stored.get(fields.id), ...fields }));
  for (const fields of changes) checkProduct(write.store, fields, !stored.has(fields.id));
  const saved = await saveProducts(write, products);
  await recordAudit(
    write,
    products.flatMap((product) => entriesOf(stored.get(product.id), product, by)),
  );
  const added = products.length - stored.size;
  return { added, changed: saved - added, unchanged: products.length - saved };
};
