import { ACCESS } from '../../../rules/index.js';
import { recordSource, tableSource } from '../../core/feed/tableSource.js';
import { countHandler, fullCountHandler } from './counting.js';
import { demo } from './demo.js';
import { goodsInHandHandler } from './goodsInHand.js';
import { operationHandler } from './operations.js';
import { pickHandler, pickProgressHandler } from './picking.js';
import { deliveryHandler, deliveryProgressHandler, photoHandler } from './receiving.js';
import { routes } from './routes.js';
import { publishStoreNames } from './transfers.js';

// A row carries all its lines, so pages are shorter than the catalog's.
const PAGE_ROWS = 100;

const documentSource = (table, columns) =>
  tableSource(
    table,
    ({ id, removed, document }) => (removed ? { id, removed: true } : JSON.parse(document)),
    {
      pageRows: PAGE_ROWS,
      columns,
    },
  );

export default {
  routes,
  demo,
  start: publishStoreNames,
  jobs: [{ name: 'storeNames', everyMs: 10_000, run: publishStoreNames }],
  outbox: {
    delivery: deliveryHandler,
    deliveryPhoto: photoHandler,
    deliveryProgress: deliveryProgressHandler,
    pick: pickHandler,
    pickProgress: pickProgressHandler,
    fullCount: fullCountHandler,
    count: countHandler,
    stockOperation: operationHandler,
    goodsInHand: goodsInHandHandler,
  },
  feed: {
    deliveries: documentSource('deliveries', ['id', 'removed', 'document']),
    pickOrders: documentSource('pick_orders', ['id', 'removed', 'document']),
    counts: documentSource('counts', ['document']),
  },
  companyFeed: { storeNames: recordSource('store_names') },
  feedRoles: { deliveries: ACCESS.receiving, pickOrders: ACCESS.picking },
};
