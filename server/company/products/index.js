import { recordSource, tableSource } from '../../core/feed/tableSource.js';
import { unknownItemRoutes } from './unknownItemRoutes.js';

// What the shop pays, and to whom, is for managers, whose screens ask the server for it.
const withoutBuyingTerms = ({ record }) => {
  const { cost: _cost, supplier: _supplier, ...product } = JSON.parse(record);
  return product;
};

export default {
  routes: unknownItemRoutes,
  feed: {
    products: tableSource('products', withoutBuyingTerms, { columns: ['record'] }),
    locations: recordSource('locations'),
  },
};
