import enCompany from '../locales/en/company.js';
import enManage from '../locales/en/manage.js';
import enProducts from '../locales/en/products.js';
import frCompany from '../locales/fr/company.js';
import frManage from '../locales/fr/manage.js';
import frProducts from '../locales/fr/products.js';

const countUnknownItems = async (data) =>
  (await data.api({ url: `/stores/${encodeURIComponent(data.storeId())}/unknown-items` })).items.length;

export default {
  screens: { management: { Manage: () => require('../screens/manage/ManageScreen') } },
  tiles: {
    Manage: { icon: 'tune', waiting: { ask: countUnknownItems, label: 'home.waiting.unknownItems' } },
  },
  manage: {
    Products: {
      icon: 'inventory-2',
      rank: 10,
      load: () => import('../screens/manage/products/ProductsScreen'),
    },
    Import: { icon: 'upload-file', rank: 70, load: () => import('../screens/manage/import/ImportScreen') },
    Staff: { icon: 'badge', rank: 80, load: () => import('../screens/manage/StaffScreen') },
    Stores: { icon: 'storefront', rank: 81, load: () => import('../screens/manage/stores/StoresScreen') },
    Terminals: {
      icon: 'credit-card',
      rank: 82,
      load: () => import('../screens/manage/stores/TerminalsScreen'),
    },
    Locations: { icon: 'place', rank: 83, load: () => import('../screens/manage/stores/LocationsScreen') },
    Join: { icon: 'qr-code', rank: 90, load: () => import('../screens/manage/JoinScreen') },
  },
  words: { en: [enManage, enProducts, enCompany], fr: [frManage, frProducts, frCompany] },
};
