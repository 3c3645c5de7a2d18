import { feed } from '../data/history/feed.js';
import { migration } from '../data/history/migration.js';
import { migration as tenders } from '../data/history/tendersMigration.js';
import en from '../locales/en/history.js';
import fr from '../locales/fr/history.js';

export default {
  migrations: { '005-history': migration, '012-tenders': tenders },
  feed,
  screens: {
    history: {
      SalesHistory: () => require('../screens/history/SalesHistoryScreen'),
      SaleDetail: () => require('../screens/history/SaleDetailScreen'),
      SaleReturn: () => require('../screens/history/SaleReturnScreen'),
    },
  },
  tiles: { SalesHistory: { icon: 'receipt-long' } },
  words: { en, fr },
};
