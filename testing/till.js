import { getProducts } from '../app/app/data/catalog/index.js';
import { openCart } from '../app/app/data/till/cart.js';
import { writeStore } from '../server/core/db/writeStore.js';
import { openShop } from './shop.js';

/** A cashier at a till of the first demo store, stopped when the test `t` ends. `prepare(write)` sets the store up. */
export const startTill = async (t, { prepare, ...serverOptions } = {}) => {
  const { server, device } = await openShop(t, serverOptions);
  if (prepare) {
    await writeStore(server.services, device.data.storeId(), prepare);
    await device.data.sync.once();
  }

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
