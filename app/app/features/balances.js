import { feed } from '../data/customers/feed.js';
import { migration } from '../data/customers/migration.js';
import enBalances from '../locales/en/balances.js';
import enCustomers from '../locales/en/customers.js';
import frBalances from '../locales/fr/balances.js';
import frCustomers from '../locales/fr/customers.js';

const hasCards = ({ tenders }) => ['giftCard', 'storeCredit'].some((method) => tenders?.includes(method));

export default {
  migrations: { '021-balances': migration },
  feed,
  manage: {
    Customers: { icon: 'person', load: () => import('../screens/customers/CustomersScreen') },
    PriceLists: { icon: 'sell', load: () => import('../screens/customers/PriceListsScreen') },
    GiftCards: {
      icon: 'card-giftcard',
      shown: hasCards,
      load: () => import('../screens/customers/GiftCardsScreen'),
    },
  },
  words: { en: [enBalances, enCustomers], fr: [frBalances, frCustomers] },
};
