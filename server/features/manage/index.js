import { productRoutes } from './products.js';
import { awaitsSetUp, setUpRoutes } from './setUp.js';
import { staffRoutes } from './staff.js';
import { storeRoutes } from './stores.js';

/** The routes behind the manager's screens. They check role and store, and leave the rest to the company's services. */
export default {
  routes(api, services) {
    for (const add of [setUpRoutes, productRoutes, staffRoutes, storeRoutes]) add(api, services);
  },
  health: async (services) => ((await awaitsSetUp(services)) ? { setUp: true } : {}),
};
