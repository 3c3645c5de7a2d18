import { recordSource } from '../../core/feed/tableSource.js';

export default {
  feed: {
    products: recordSource('products'),
    locations: recordSource('locations'),
  },
};
