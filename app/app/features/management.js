import { countUnseenFlags } from '../data/activity/flags.js';
import { countQueue } from '../data/outbox/queue.js';
import enErp from '../locales/en/erp.js';
import enOverview from '../locales/en/overview.js';
import frErp from '../locales/fr/erp.js';
import frOverview from '../locales/fr/overview.js';

const countUnsent = async ({ db }) => {
  const { pending, failed } = await countQueue(db);
  return pending + failed;
};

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
  tiles: {
    ActivityLog: {
      icon: 'history',
      waiting: { ask: countUnseenFlags, label: 'home.waiting.flags' },
    },
    SyncCenter: {
      icon: 'sync',
      waiting: { count: countUnsent, topics: ['outbox'], label: 'home.waiting.unsent' },
    },
    Settings: { icon: 'settings' },
  },
  words: { en: [enErp, enOverview], fr: [frErp, frOverview] },
};
