import en from '../locales/en/erp.js';
import fr from '../locales/fr/erp.js';

export default {
  screens: {
    management: {
      ActivityLog: () => require('../screens/activity/ActivityLogScreen'),
      Devices: () => require('../screens/settings/DevicesScreen'),
    },
    sync: { SyncCenter: () => require('../screens/sync/SyncCenterScreen') },
    settings: {
      Settings: () => require('../screens/settings/SettingsScreen'),
      ReaderTest: () => require('../screens/settings/ReaderTestScreen'),
    },
  },
  tiles: { ActivityLog: { icon: 'history' }, SyncCenter: { icon: 'sync' }, Settings: { icon: 'settings' } },
  words: { en, fr },
};
