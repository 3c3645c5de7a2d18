import en from '../locales/en/tenders.js';
import fr from '../locales/fr/tenders.js';

export default { words: { en, fr } };
