import { getProducts } from '../app/app/data/catalog/index.js';
import { openCart } from '../app/app/data/till/cart.js';
import { saveStore, writeStore } from '../server/core.js';
import { startDevice } from './device.js';
import { startServer } from './server.js';

/** A cashier at a till of the first demo store, stopped when the test `t` ends. `store` changes its settings. */
export const startTill = async (t, { store, ...serverOptions } = {}) => {
  const server = await startServer({ listen: false, ...serverOptions });
  if (store) await writeStore(server.services, 'store-1', (write) => saveStore(write, store));
  const device = await startDevice({ server });
  t.after(async () => {
    await device.stop();
    await server.stop();
  });

  const till = {
    server,
    device,
    cart: await openCart(device.data),
    now: () => till.cart.state.getState(),
    product: async (id) => (await getProducts(device.data, [id])).get(id),
    add: async (id, item) => till.cart.add({ product: await till.product(id), ...item }),
    audited: async () =>
      (await device.data.db.all('SELECT action FROM audit_entries ORDER BY rowid')).map(
        ({ action }) => action,
      ),

    /** As if the app were killed and opened again. */
    async restart() {
      await till.cart.saved();
      till.cart = await openCart(await device.restart());
    },

    /** Syncs, and answers the rows that the server then holds in a table. */
    async synced(table) {
      await device.data.sync.once();
      return server.db.selectFrom(table).selectAll().execute();
    },
  };
  return till;
};
