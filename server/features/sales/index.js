import { ACCESS } from '../../../rules/index.js';
import { cancelAsSent } from '../refunds/index.js';
import { storeSales } from './storeSales.js';

const applyMany = async (write, items) => {
  await storeSales(write, items);
  for (const item of items) if (item.payload.status === 'cancelled') await cancelAsSent(write, item);
};

export default {
  outbox: {
    sale: {
      roles: ACCESS.till,
      action: 'sale.received',
      authorOf: ({ payload }) => payload.cashierId,
      apply: (write, item) => applyMany(write, [item]),
      applyMany,
    },
  },
};
