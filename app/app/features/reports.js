import en from '../locales/en/reports.js';
import fr from '../locales/fr/reports.js';

export default {
  manage: { Reports: { icon: 'bar-chart', rank: 5, load: () => import('../screens/reports/ReportsScreen') } },
  words: { en, fr },
};
