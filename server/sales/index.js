import { ACCESS } from '../../rules/index.js';
import { storeSales } from './storeSales.js';

export default {
  outbox: {
    sale: {
      roles: ACCESS.till,
      action: 'sale.received',
      authorOf: ({ payload }) => payload.cashierId,
      apply: (write, item) => storeSales(write, [item]),
      applyMany: storeSales,
    },
  },
};
