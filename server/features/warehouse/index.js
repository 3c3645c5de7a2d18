import { ACCESS } from '../../../rules/index.js';
import { tableSource } from '../../core/feed/tableSource.js';
import { countHandler, fullCountHandler } from './counting.js';
import { demo } from './demo.js';
import { pickHandler, pickProgressHandler } from './picking.js';
import { deliveryHandler, deliveryProgressHandler, photoHandler } from './receiving.js';
import { routes } from './routes.js';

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
  outbox: {
    delivery: deliveryHandler,
    deliveryPhoto: photoHandler,
    deliveryProgress: deliveryProgressHandler,
    pick: pickHandler,
    pickProgress: pickProgressHandler,
    fullCount: fullCountHandler,
    count: countHandler,
  },
  feed: {
    deliveries: documentSource('deliveries', ['id', 'removed', 'document']),
    pickOrders: documentSource('pick_orders', ['id', 'removed', 'document']),
    counts: documentSource('counts', ['document']),
  },
  feedRoles: { deliveries: ACCESS.receiving, pickOrders: ACCESS.picking },
};
