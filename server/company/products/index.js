import { recordSource } from '../../core/feed/tableSource.js';
import { unknownItemRoutes } from './unknownItemRoutes.js';

export default {
  routes: unknownItemRoutes,
  feed: {
    products: recordSource('products'),
    locations: recordSource('locations'),
  },
};
