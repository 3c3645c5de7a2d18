import en from '../locales/en/manage.js';
import fr from '../locales/fr/manage.js';

export default {
  screens: { management: { Manage: () => require('../screens/manage/ManageScreen') } },
  tiles: { Manage: { icon: 'tune' } },
  manage: { Join: { icon: 'qr-code', rank: 90, load: () => import('../screens/manage/JoinScreen') } },
  words: { en, fr },
};
