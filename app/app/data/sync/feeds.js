import { feed as cards } from '../cards/feed.js';
import { feed as catalog } from '../catalog/feed.js';
import { feed as history } from '../history/feed.js';
import { feed as receipts } from '../receipts/feed.js';
import { feed as stock } from '../stock/feed.js';
import { feed as warehouse } from '../warehouse/feed.js';

/**
 * What to do with each key of the feed. `apply` takes its rows. After a restore, `reset` runs before the feed is
 * read again from the start, and `sweep` once it has been read through.
 */
export const FEEDS = Object.entries({
  ...catalog,
  ...stock,
  ...history,
  ...cards,
  ...receipts,
  ...warehouse,
});
