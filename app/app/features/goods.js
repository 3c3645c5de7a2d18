import { migration } from '../data/catalog/categoriesMigration.js';
import en from '../locales/en/goods.js';
import fr from '../locales/fr/goods.js';

export default {
  migrations: { '020-categories': migration },
  words: { en, fr },
};
