import { labelLocation } from '../catalog/locations.js';
import {
  getProducts,
  listLocations,
  listProducts,
  moveStock,
  saveLocations,
  saveProducts,
  selectByKeys,
} from '../core.js';
import { barcodeKey } from './barcodes.js';
import { caseBarcodesOf, codeKey, indexBy, indexLocations } from './lookups.js';
import { readCatalog } from './readCatalog.js';

const SHOWN_BARCODES = 10;

const noteSharedBarcodes = (table, products, items) => {
  const after = new Map(products.map((product) => [product.id, product]));
  for (const { changes } of items) after.set(changes.id, { ...after.get(changes.id), ...changes });
  const codesOf = (product) => [...(product.barcodes ?? []), ...caseBarcodesOf(product)];
  const active = [...after.values()].filter((product) => product.active !== false);
  const owners = indexBy(active, (product) => codesOf(product).map(barcodeKey));
  const written = new Set(items.flatMap(({ changes }) => codesOf(changes)));
  const shared = [...written].filter((code) => owners(barcodeKey(code)).length > 1);
  if (shared.length === 0) return;
  const more = shared.length > SHOWN_BARCODES ? ` and ${shared.length - SHOWN_BARCODES} more` : '';
  table.notes.push(
    `Several products have the barcode ${shared.slice(0, SHOWN_BARCODES).join(', ')}${more}. The till will ask which one.`,
  );
};

/** Gives the id of a location by its code, and first creates those that the store lacks. */
const openLocations = async (write, codes, count) => {
  const stored = codes.length > 0 ? await listLocations(write.trx, write.store.id) : [];
  const findStored = indexLocations(stored);
  const missing = new Map(codes.filter((code) => !findStored(code)).map((code) => [codeKey(code), code]));
  const created = [...missing.values()].map((code) => ({
    id: write.services.newId(),
    ...labelLocation(code),
  }));
  if (created.length > 0) count('locations created', await saveLocations(write, created));
  const find = indexLocations([...stored, ...created]);
  return (code) => (code ? find(code).id : write.store.salesLocationId);
};

// Stock that was ever sold, received, counted or imported has a level. From then on only a count may set it.
const bookOpeningStock = async (write, items, count) => {
  const stocked = items.filter(({ stock }) => stock.length > 0);
  const levels = await selectByKeys(
    write.trx.selectFrom('stock_levels').select('product_id').where('store_id', '=', write.store.id),
    'product_id',
    stocked.map(({ changes }) => changes.id),
  );
  const opened = new Set(levels.map((level) => level.product_id));
  const opening = stocked.filter(({ changes }) => !opened.has(changes.id));
  const lines = opening.flatMap(({ changes, stock }) =>
    stock.map((line) => ({ ...line, productId: changes.id })),
  );
  const locationId = await openLocations(write, lines.map(({ location }) => location).filter(Boolean), count);
  await moveStock(
    write,
    lines.map(({ productId, location, qty }) => ({
      productId,
      locationId: locationId(location),
      qty,
      kind: 'opening',
      sourceId: 'import',
    })),
  );
  count('with opening stock booked', opening.length);
  count('whose stock is already kept, and changes by a count only', stocked.length - opening.length);
  return opening.length;
};

export const catalog = {
  noun: 'Products',
  action: 'catalog.imported',

  async plan({ db }, store, table, options) {
    const products = await listProducts(db, store.id);
    const items = readCatalog(table, store, products, options);
    noteSharedBarcodes(table, products, items);
    return items;
  },

  weigh: ({ stock }) => 1 + stock.length,

  async save(write, items, count) {
    const stored = await getProducts(
      write.trx,
      write.store.id,
      items.map(({ changes }) => changes.id),
    );
    const saved = await saveProducts(
      write,
      items.map(({ changes }) => ({ ...stored.get(changes.id), ...changes })),
    );
    const added = items.length - stored.size;
    count('added', added);
    count('changed', saved - added);
    count('unchanged', items.length - saved);
    return saved + (await bookOpeningStock(write, items, count)) > 0;
  },
};
