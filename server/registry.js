import audit from './core/audit/index.js';
import auth from './company/staff/index.js';
import backups from './features/backups/index.js';
import balances from './features/balances/index.js';
import cards from './features/cards/index.js';
import cashUp from './features/cashUp/index.js';
import catalog from './company/products/index.js';
import customers from './company/customers/index.js';
import devices from './company/devices/index.js';
import erp from './erp/index.js';
import feed from './core/feed/index.js';
import history from './features/history/index.js';
import imports from './features/import/routes.js';
import invoices from './features/invoices/index.js';
import journal from './features/journal/index.js';
import manage from './features/manage/index.js';
import outbox from './core/outbox/index.js';
import payouts from './features/payouts/index.js';
import promotions from './company/promotions/index.js';
import receipts from './features/receipts/index.js';
import refunds from './features/refunds/index.js';
import reports from './features/reports/index.js';
import sales from './features/sales/index.js';
import seals from './core/seals/index.js';
import stock from './core/stock/index.js';
import warehouse from './features/warehouse/index.js';

/**
 * A feature exports any of:
 *
 * - `routes(api, services)`
 * - `outbox`: by entity type, `{ roles, apply(write, item), applyMany?, storeOf?, otherStores?, authorOf?, action?, privateFields? }`
 * - `feed` and `companyFeed`: sources by key, for each store's feed and for the company's. No key is in both
 * - `feedRoles`: by key, the roles that may read a source that is not for everyone
 * - `jobs`: `[{ name, everyMs, run(services) }]`
 * - `health(services)`: more fields for the answer of `/health`
 * - `options`: flags of `serve`, which arrive in `services.config`
 * - `start(services)` and `stop(services)`, around the life of the services
 * - `restored(write)`, for each store, when the database is found to be a restored backup
 * - `demo(write, { index, products, locations, users })`, once for each demo store
 * - `booked(write, kind, records)`, for new ledger entries, in the transaction that stores them
 * - `sealed`: by entity type, `(db, storeId, ids)` gives a Map of the records as they were passed to `storeSeal`
 * - `cardCorrections(db, store)`: by business day, the card refunds that were booked and are never made
 * - `verify(services)`: sentences that say what doesn't add up
 */
const features = [
  auth,
  feed,
  catalog,
  promotions,
  stock,
  outbox,
  sales,
  audit,
  devices,
  manage,
  imports,
  customers,
  balances,
  refunds,
  payouts,
  history,
  cashUp,
  cards,
  receipts,
  warehouse,
  erp,
  seals,
  invoices,
  journal,
  reports,
  backups,
];

export const registry = {
  features,
  outbox: new Map(features.flatMap((feature) => Object.entries(feature.outbox ?? {}))),
  feed: Object.assign({}, ...features.map((feature) => feature.feed)),
  companyFeed: Object.assign({}, ...features.map((feature) => feature.companyFeed)),
  feedRoles: Object.assign({}, ...features.map((feature) => feature.feedRoles)),
  jobs: features.flatMap((feature) => feature.jobs ?? []),
};
