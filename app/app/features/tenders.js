import enCashiers from '../locales/en/cashiers.js';
import enExchanges from '../locales/en/exchanges.js';
import en from '../locales/en/tenders.js';
import frCashiers from '../locales/fr/cashiers.js';
import frExchanges from '../locales/fr/exchanges.js';
import fr from '../locales/fr/tenders.js';

export default { words: { en: [en, enExchanges, enCashiers], fr: [fr, frExchanges, frCashiers] } };
