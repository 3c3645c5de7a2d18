import {
  addLot,
  canonical,
  operationReference,
  Refusal,
  sum,
  toPlain,
  transferIdOf,
} from '../../../rules/index.js';
import { getProducts } from '../../company/products/products.js';
import { recordAudit } from '../../core/audit/record.js';
import { insertRows, selectByKeys, selectInStore } from '../../core/db/bulk.js';
import { listStores } from '../../core/db/stores.js';
import { writeCompany } from '../../core/feed/writeCompany.js';
import { groupBy } from '../../core/lists.js';
import { flagProducts } from '../../core/stock/flagProducts.js';
import { putDocument } from './documents.js';

/** Gives the id that a store has for each of another store's `products`: the same, or else the one with that SKU. */
export const matchProducts = async ({ trx, store }, products) => {
  const sameId = await getProducts(trx, store.id, products.keys());
  const rows = await selectByKeys(
    selectInStore(trx, 'products', store.id).select(['id', 'sku']),
    'sku',
    [...products.values()].filter(({ id }) => !sameId.has(id)).map(({ sku }) => sku),
  );
  const bySku = new Map(rows.map(({ id, sku }) => [sku, id]));
  return (id) => (sameId.has(id) ? id : bySku.get(products.get(id).sku));
};

/**
 * Makes a `send` the other store's expected delivery, and gives that store's name. Both happen in the sender's
 * transaction, so no crash and no backup can hold one without the other.
 */
export const announceTransfer = async (write, operation, products) => {
  const there = write.others.find(({ store }) => store.id === operation.toStoreId);
  if (!there) {
    throw new Refusal('store_not_found', `There is no store ${operation.toStoreId}`, {
      field: 'payload.toStoreId',
    });
  }
  const idThere = await matchProducts(there, products);
  const byProduct = groupBy(operation.lines, ({ productId }) => idThere(productId) ?? productId);
  const [id, noteRef] = [transferIdOf(operation), operationReference(operation)];
  await putDocument(there, 'deliveries', {
    id,
    storeId: there.store.id,
    supplierName: write.store.name,
    noteRef,
    sscc: [],
    expectedOn: null,
    status: 'expected',
    transfer: { fromStoreId: write.store.id, operationId: operation.id },
    lines: [...byProduct].map(([productId, lines]) => ({
      productId,
      // For a product that the other store's catalog lacks.
      sentName: products.get(lines[0].productId).name,
      orderedQty: toPlain(sum(lines.map(({ qty }) => qty))),
      sentLots: lines.reduce(addLot, []),
    })),
  });
  await recordAudit(there, {
    action: 'store.transfer_expected',
    entityType: 'delivery',
    entityId: id,
    details: { noteRef, name: write.store.name },
  });
  const unknown = operation.lines.filter(({ productId }) => !idThere(productId));
  await flagProducts(
    there,
    { code: 'product_unknown', entityType: 'delivery', entityId: id },
    unknown.map(({ productId }) => ({ productId, name: products.get(productId).name })),
  );
  return there.store.name;
};

/** Tells every device the company's stores, so that a clerk who works in one can send to any, offline. */
export const publishStoreNames = async (services) => {
  const stores = await listStores(services.db);
  const rows = await services.db.selectFrom('store_names').select('record').execute();
  const published = new Set(rows.map(({ record }) => record));
  const changed = stores
    .map(({ id, name, address }) => ({ id, record: canonical({ id, name, address }) }))
    .filter(({ record }) => !published.has(record));
  if (changed.length === 0) return;
  await writeCompany(services, (write) =>
    insertRows(
      write.trx,
      'store_names',
      changed.map((row) => ({ ...row, seq: write.nextSeq() })),
      { replaceOn: ['id'] },
    ),
  );
};
