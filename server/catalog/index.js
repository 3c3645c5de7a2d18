import { tableSource } from '../feed/tableSource.js';

const toRecord = ({ record }) => JSON.parse(record);

export default {
  feed: {
    products: tableSource('products', toRecord, { columns: ['record'] }),
    locations: tableSource('locations', toRecord, { columns: ['record'] }),
  },
};
