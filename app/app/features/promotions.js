import { migration } from '../data/promotions/migration.js';
import { feed } from '../data/promotions/promotions.js';
import en from '../locales/en/promotions.js';
import fr from '../locales/fr/promotions.js';

export default {
  migrations: { '026-promotions': migration },
  feed,
  manage: {
    Promotions: { icon: 'sell', rank: 20, load: () => import('../screens/promotions/PromotionsScreen') },
    MarkdownKeys: {
      icon: 'percent',
      rank: 21,
      load: () => import('../screens/promotions/MarkdownKeysScreen'),
    },
  },
  words: { en, fr },
};
