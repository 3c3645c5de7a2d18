import { ACCESS, hasRole } from '../../rules/index.js';
import cards from './features/cards.js';
import cashUp from './features/cashUp.js';
import core from './features/core.js';
import history from './features/history.js';
import management from './features/management.js';
import receipts from './features/receipts.js';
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
 * - `screens`: by name in `ACCESS`, then by route, `() => require(file)`
 * - `tiles`: by route, `{ icon, waiting?, shown? }`. `waiting` is `{ count(data), topics, label }`, the work that waits
 *   behind the tile, and `shown(store, waitingCount)` may hide it. Home shows tiles in the order of this list.
 * - `words`: by language, one or more files of `locales/`
 */
export const features = [core, till, history, cashUp, cards, receipts, warehouse, management];

/** By route, what loads each screen that `user` may open. */
export const screensOf = (user) => {
  const groups = features.flatMap(({ screens = {} }) => Object.entries(screens));
  const allowed = groups.filter(([access]) => hasRole(user, ACCESS[access]));
  return Object.assign({}, ...allowed.map(([, screens]) => screens));
};

export const tilesOf = (user) => {
  const screens = screensOf(user);
  const all = features.flatMap(({ tiles = {} }) => Object.entries(tiles));
  return all.filter(([route]) => route in screens).map(([route, tile]) => ({ route, ...tile }));
};
