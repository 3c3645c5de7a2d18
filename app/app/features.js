import { ACCESS, hasRole } from '../../rules/index.js';
import balances from './features/balances.js';
import cards from './features/cards.js';
import cashUp from './features/cashUp.js';
import core from './features/core.js';
import goods from './features/goods.js';
import history from './features/history.js';
import manage from './features/manage.js';
import management from './features/management.js';
import promotions from './features/promotions.js';
import receipts from './features/receipts.js';
import reports from './features/reports.js';
import tenders from './features/tenders.js';
import till from './features/till.js';
import warehouse from './features/warehouse.js';

/**
 * Node loads this list too, so a feature imports no screen. It has any of:
 *
 * - `migrations`: by name, SQL or a function of the transaction. They run in the order of their names.
 * - `feed`: by key, `{ apply(tx, storeId, rows) }`. After a restore, `reset(tx, storeId)` runs before the feed is read
 *   again from its start, and `sweep(tx, storeId)` once it has been read through. `company: true` marks a key of the
 *   company's feed.
 * - `upkeep(data, onError)`: runs each time that the data layer opens
 * - `screens`: by name in `ACCESS`, then by route, `() => require(file)`, or `() => import(file)` for one that a
 *   browser should fetch only when it is opened
 * - `tiles`: by route, `{ icon, waiting?, shown? }`. `waiting` is the work that waits behind the tile: its `label`,
 *   with `count(data)` and `topics`, or else with `ask(data)` where only the server knows.
 *   `shown(store, waitingCount)` may hide the tile. Home shows tiles in the order of this list.
 * - `manage`: by route, a row of the Manage hub: `{ icon, load: () => import(file), rank?, shown?(store) }`. Its words
 *   are `manage.rows.<route>.title` and `.hint`. A lower `rank` comes first.
 * - `words`: by language, one or more files of `locales/`
 */
export const features = [
  core,
  till,
  tenders,
  goods,
  promotions,
  balances,
  history,
  cashUp,
  cards,
  receipts,
  warehouse,
  manage,
  reports,
  management,
];

const MIDDLE_RANK = 50;

const manageRows = features
  .flatMap(({ manage = {} }) => Object.entries(manage))
  .map(([route, row]) => ({ route, rank: MIDDLE_RANK, ...row }))
  .sort((a, b) => a.rank - b.rank);

export const manageRowsOf = (store) => manageRows.filter(({ shown }) => shown?.(store) ?? true);

/** By route, what loads each screen that `user` may open. */
export const screensOf = (user) => {
  const groups = features.flatMap(({ screens = {} }) => Object.entries(screens));
  groups.push(['management', Object.fromEntries(manageRows.map(({ route, load }) => [route, load]))]);
  const allowed = groups.filter(([access]) => hasRole(user, ACCESS[access]));
  return Object.assign({}, ...allowed.map(([, screens]) => screens));
};

export const tilesOf = (user) => {
  const screens = screensOf(user);
  const all = features.flatMap(({ tiles = {} }) => Object.entries(tiles));
  return all.filter(([route]) => route in screens).map(([route, tile]) => ({ route, ...tile }));
};
