import audit from './audit/index.js';
import auth from './auth/index.js';
import backups from './backups/index.js';
import cards from './cards/index.js';
import cashUp from './cashUp/index.js';
import catalog from './catalog/index.js';
import writeAheadLog from './db/writeAheadLog.js';
import devices from './devices/index.js';
import erp from './erp/index.js';
import feed from './feed/index.js';
import history from './history/index.js';
import invoices from './invoices/index.js';
import outbox from './outbox/index.js';
import receipts from './receipts/index.js';
import refunds from './refunds/index.js';
import sales from './sales/index.js';
import seals from './seals/index.js';
import stock from './stock/index.js';
import stores from './stores/index.js';
import warehouse from './warehouse/index.js';

/**
 * A feature exports any of:
 *
 * - `routes(api, services)`
 * - `outbox`: by entity type, `{ roles, apply(write, item), applyMany?, storeOf?, authorOf?, action?, privateFields? }`
 * - `feed`: sources by key
 * - `feedRoles`: by key, the roles that may read a source that is not for everyone
 * - `jobs`: `[{ name, everyMs, run(services) }]`
 * - `options`: flags of `serve`, which arrive in `services.config`
 * - `start(services)` and `stop(services)`, around the life of the services
 * - `restored(write)`, for each store, when the database is found to be a restored backup
 * - `demo(write, { index, products, locations, users })`, once for each demo store
 * - `sealed`: by entity type, `(db, storeId, ids)` gives a Map of the records as they were passed to `storeSeal`
 * - `verify(services)`: sentences that say what doesn't add up
 */
const features = [
  auth,
  feed,
  stores,
  catalog,
  stock,
  outbox,
  sales,
  audit,
  devices,
  refunds,
  history,
  cashUp,
  cards,
  receipts,
  warehouse,
  erp,
  seals,
  invoices,
  writeAheadLog,
  backups,
];

export const registry = {
  features,
  outbox: new Map(features.flatMap((feature) => Object.entries(feature.outbox ?? {}))),
  feed: Object.assign({}, ...features.map((feature) => feature.feed)),
  feedRoles: Object.assign({}, ...features.map((feature) => feature.feedRoles)),
  jobs: features.flatMap((feature) => feature.jobs ?? []),
};
