import { jsonSource } from '../../core/feed/tableSource.js';

const toJson = ({ record }) => record;

export default {
  feed: {
    products: jsonSource('products', toJson, { columns: ['record'] }),
    locations: jsonSource('locations', toJson, { columns: ['record'] }),
  },
};
