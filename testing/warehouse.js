import { listQueue, resolveItem } from '../app/app/data/outbox/queue.js';
import { lookUpStock } from '../app/app/data/warehouse/lookup.js';
import { fromMilli, MAX_ATTEMPTS } from '../rules/index.js';
import { writeStore } from '../server/core/db/writeStore.js';
import { startDevice } from './device.js';
import { createClock, startServer } from './server.js';

export const STORE_ID = 'store-1';
export const FLOOR = { id: 'store-1-magasin', code: 'MAGASIN' };
export const bin = (code) => ({ id: `store-1-${code.toLowerCase()}`, code });

/** The server's level of a product at a location of the first demo store. */
export const serverStock = async (server, productId, location) => {
  const row = await server.db
    .selectFrom('stock_levels')
    .select('quantity_milli')
    .where('store_id', '=', STORE_ID)
    .where('product_id', '=', productId)
    .where('location_id', '=', location.id)
    .executeTakeFirst();
  return fromMilli(row?.quantity_milli ?? 0);
};

export const deviceStock = async ({ data }, productId, location) => {
  const { levels } = await lookUpStock(data, productId);
  return levels.find(({ locationId }) => locationId === location.id)?.quantity ?? '0';
};

/** The demo server on a clock that moves only when told to, stopped with the test. */
export const openWarehouse = async (t) => {
  const clock = createClock('2026-07-14T08:00:00Z');
  const server = await startServer({ clock, listen: false, jobs: false });
  t.after(() => server.stop());
  return {
    server,
    device: (username) => startDevice({ server, username }),
    write: (work) => writeStore(server.services, STORE_ID, work),
    stock: (productId, location) => serverStock(server, productId, location),
    later: () => clock.advance(60_000),
  };
};

/** Syncs until a refused item has used up its tries, and gives the queue. */
export const syncUntilFailed = async ({ data }) => {
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) await data.sync.once();
  return listQueue(data);
};

export const resolveAsManager = async (device, item) => {
  await device.data.session.signOut();
  await device.signIn('manager');
  await resolveItem(device.data, item.id);
  await device.data.sync.once();
};
