import { stopRendering } from './files.js';
import { closeSeries } from './numbers.js';
import { partnerRoutes } from './partnerRoutes.js';
import { staffRoutes } from './staffRoutes.js';

export default {
  routes(api, services) {
    staffRoutes(api, services);
    partnerRoutes(api, services);
  },
  restored: closeSeries,
  stop: stopRendering,
};
