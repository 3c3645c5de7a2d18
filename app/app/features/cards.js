import { migration } from '../data/cards/migration.js';
import { countUnsettledRefunds, feed, REFUND_TOPICS } from '../data/cards/refundList.js';
import en from '../locales/en/cards.js';
import fr from '../locales/fr/cards.js';

export default {
  migrations: { '007-cards': migration },
  feed,
  screens: { history: { Refunds: () => require('../screens/refunds/RefundsScreen') } },
  tiles: {
    Refunds: {
      icon: 'credit-card',
      waiting: { count: countUnsettledRefunds, topics: REFUND_TOPICS, label: 'home.openRefunds' },
      shown: (store, waitingCount) => store.cardMode !== 'none' || waitingCount > 0,
    },
  },
  words: { en, fr },
};
