import { migration } from '../data/cashUp/migration.js';
import en from '../locales/en/cashUp.js';
import fr from '../locales/fr/cashUp.js';

export default {
  migrations: { '004-cashUp': migration },
  screens: { till: { CashUp: () => require('../screens/cashUp/CashUpScreen') } },
  tiles: { CashUp: { icon: 'payments' } },
  words: { en, fr },
};
