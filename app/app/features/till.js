import { migration } from '../data/till/migration.js';
import { countParkedCarts } from '../data/till/savedCarts.js';
import en from '../locales/en/till.js';
import fr from '../locales/fr/till.js';

export default {
  migrations: { '003-till': migration },
  screens: { till: { Till: () => require('../screens/till/TillScreen') } },
  tiles: {
    Till: {
      icon: 'point-of-sale',
      waiting: { count: countParkedCarts, topics: ['parked'], label: 'home.waiting.parked' },
    },
  },
  words: { en, fr },
};
