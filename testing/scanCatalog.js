import { feed } from '../app/app/data/catalog/feed.js';
import { createDatabase } from '../app/app/data/db/database.js';
import { migrate } from '../app/app/data/db/migrate.js';
import { features } from '../app/app/features.js';
import { openSqliteDriver } from './sqliteDriver.js';

const NOW = Date.parse('2026-07-14T22:30:00Z');

/** As much of a device as `resolveScan` reads: a real catalog in a Paris store, where it is 15 July 2026. */
export const openScanCatalog = async ({ products, locations = [], scaleRules = [] }) => {
  const store = { id: 'store', currency: 'EUR', timeZone: 'Europe/Paris', scaleRules };
  const db = createDatabase(openSqliteDriver());
  await migrate(db, features);
  const complete = (product) => ({
    sku: `SKU-${product.id}`,
    name: product.id,
    price: '2.00',
    active: true,
    ...product,
  });
  await db.transaction(async (tx) => {
    await feed.products.apply(tx, store.id, products.map(complete));
    await feed.locations.apply(tx, store.id, locations);
  });
  return {
    db,
    storeId: () => store.id,
    store: () => store,
    clock: { now: () => NOW },
  };
};
