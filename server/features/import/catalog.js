import { canonical, isPriceJump } from '../../../rules/index.js';
import { labelLocation, listLocations, saveLocations } from '../../company/products/locations.js';
import { changeProducts, getProducts, listProducts } from '../../company/products/products.js';
import { selectByKeys, selectInStore } from '../../core/db/bulk.js';
import { moveStock } from '../../core/stock/moveStock.js';
import { barcodeKey } from './barcodes.js';
import { caseBarcodesOf, codeKey, indexBy, indexLocations, stableId } from './lookups.js';
import { readCatalog } from './readCatalog.js';

const SHOWN = 10;

const someOf = (codes) =>
  codes.slice(0, SHOWN).join(', ') + (codes.length > SHOWN ? ` and ${codes.length - SHOWN} more` : '');

const noteSharedBarcodes = (table, products, items) => {
  const after = new Map(products.map((product) => [product.id, product]));
  for (const { changes } of items) after.set(changes.id, { ...after.get(changes.id), ...changes });
  const codesOf = (product) => [...(product.barcodes ?? []), ...caseBarcodesOf(product)];
  const active = [...after.values()].filter((product) => product.active !== false);
  const owners = indexBy(active, (product) => codesOf(product).map(barcodeKey));
  const written = new Set(items.flatMap(({ changes }) => codesOf(changes)));
  const shared = [...written].filter((code) => owners(barcodeKey(code)).length > 1);
  if (shared.length === 0) return;
  const value = someOf(shared);
  table.note(`Several products have the barcode ${value}. The till will ask which one.`, 'sharedBarcodes', {
    value,
  });
};

/** Gives each stock line its `locationId`, and returns the locations that the store lacks. */
const placeStock = (store, stored, items) => {
  const findStored = indexLocations(stored);
  const created = new Map();
  const locate = (code) => {
    const key = codeKey(code);
    const found = findStored(code) ?? created.get(key);
    if (!found) created.set(key, { id: stableId(`${store.id}\n${key}`), ...labelLocation(code) });
    return (found ?? created.get(key)).id;
  };
  for (const line of items.flatMap(({ stock }) => stock)) {
    line.locationId = line.location ? locate(line.location) : store.salesLocationId;
  }
  return [...created.values()];
};

// Stock that was ever sold, received, counted or imported has a level. From then on only a count may set it.
// A product missing from the catalog still gets its opening stock: after a restore, replayed sales give it a level.
const sortOutStock = async (db, storeId, items) => {
  const stocked = items.filter(({ stock }) => stock.length > 0);
  const levels = await selectByKeys(
    selectInStore(db, 'stock_levels', storeId).select(['product_id', 'counted_at']),
    'product_id',
    stocked.map(({ changes }) => changes.id),
  );
  const known = await getProducts(
    db,
    storeId,
    levels.map((level) => level.product_id),
  );
  const opened = new Set(
    levels
      .filter((level) => level.counted_at || known.has(level.product_id))
      .map((level) => level.product_id),
  );
  const opening = stocked.filter(({ changes }) => !opened.has(changes.id));
  return { opening, keptCount: stocked.length - opening.length };
};

export const STOCK_OUTCOMES = {
  opened: 'with opening stock booked',
  kept: 'whose stock is already kept, and changes by a count only',
};

const countStock = ({ opening, keptCount }, count) => {
  count(STOCK_OUTCOMES.opened, opening.length);
  count(STOCK_OUTCOMES.kept, keptCount);
};

const bookOpeningStock = async (write, { opening, keptCount }, count) => {
  const movements = opening.flatMap(({ changes, stock }) =>
    stock.map(({ locationId, qty }) => ({
      productId: changes.id,
      locationId,
      qty,
      kind: 'opening',
      sourceId: 'import',
    })),
  );
  await moveStock(write, movements);
  countStock({ opening, keptCount }, count);
  return opening.length;
};

// A stored product leaves out an empty list and whatever is off, but for stock that is not kept.
const isSame = (field, a, b) => {
  const spell = (value) => canonical(!value || value.length === 0 ? null : value);
  return field === 'keepsStock' ? (a === false) === (b === false) : spell(a) === spell(b);
};

const toRecord = ({ stored, changes }) => {
  const differences = Object.entries(changes)
    .filter(
      ([field, to]) =>
        !['id', 'sku'].includes(field) &&
        !isSame(field, stored ? stored[field] : field === 'active' && !to, to),
    )
    .map(([field, to]) => ({ field, from: stored?.[field] ?? null, to: to ?? null }));
  const outcome = differences.length > 0 ? 'changed' : 'unchanged';
  return {
    outcome: stored ? outcome : 'added',
    key: changes.sku,
    name: changes.name ?? stored.name,
    changes: differences,
  };
};

const jumps = ({ stored, changes }) => stored && changes.price && isPriceJump(stored.price, changes.price);

export const catalog = {
  noun: 'Products',
  action: 'catalog.imported',

  async plan({ db }, store, table, options) {
    const products = await listProducts(db, store.id);
    const items = readCatalog(table, store, products, options);
    noteSharedBarcodes(table, products, items);
    const locations = placeStock(store, await listLocations(db, store.id), items);
    const value = someOf(locations.map(({ code }) => code));
    if (value) table.note(`New locations: ${value}.`, 'newLocations', { value });
    // All in one step: a rerun that found only "01" stored would take "1" for the same place.
    return [{ locations, stock: [] }, ...items];
  },

  priceJumps: (items) =>
    items.filter(jumps).map(({ line, stored, changes }) => ({
      line,
      key: stored.sku,
      name: stored.name,
      from: stored.price,
      to: changes.price,
    })),

  async preview({ db }, store, items, count) {
    const records = items.filter(({ changes }) => changes).map(toRecord);
    for (const { outcome } of records) count(outcome);
    countStock(await sortOutStock(db, store.id, items), count);
    return records;
  },

  weigh: ({ stock }) => 1 + stock.length,

  async save(write, step, count, by) {
    const locations = step.flatMap((item) => item.locations ?? []);
    const placed = locations.length > 0 ? await saveLocations(write, locations) : 0;
    const items = step.filter(({ changes }) => changes);
    const stock = await sortOutStock(write.trx, write.store.id, items);
    const counts = await changeProducts(
      write,
      items.map(({ changes }) => changes),
      by,
    );
    for (const [outcome, number] of Object.entries(counts)) count(outcome, number);
    return placed + counts.added + counts.changed + (await bookOpeningStock(write, stock, count)) > 0;
  },
};
