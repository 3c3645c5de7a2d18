import { migration } from '../data/till/migration.js';
import en from '../locales/en/till.js';
import fr from '../locales/fr/till.js';

export default {
  migrations: { '003-till': migration },
  screens: { till: { Till: () => require('../screens/till/TillScreen') } },
  tiles: { Till: { icon: 'point-of-sale' } },
  words: { en, fr },
};
