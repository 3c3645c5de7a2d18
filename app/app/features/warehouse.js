import { feed } from '../data/warehouse/feed.js';
import { migration as lots } from '../data/warehouse/lotsMigration.js';
import { migration } from '../data/warehouse/migration.js';
import { migration as scans } from '../data/warehouse/scansMigration.js';
import { countsInProgress, deliveriesToReceive, ordersToPick } from '../data/warehouse/waiting.js';
import enMoves from '../locales/en/moves.js';
import en from '../locales/en/warehouse.js';
import frMoves from '../locales/fr/moves.js';
import fr from '../locales/fr/warehouse.js';

export default {
  migrations: { '008-warehouse': migration, '010-scans': scans, '023-lots': lots },
  feed,
  screens: {
    receiving: {
      ReceivingList: () => require('../screens/warehouse/receiving/ReceivingListScreen'),
      ReceivingDetail: () => require('../screens/warehouse/receiving/ReceivingDetailScreen'),
    },
    picking: {
      PickingList: () => require('../screens/warehouse/picking/PickingListScreen'),
      PickingRun: () => require('../screens/warehouse/picking/PickingRunScreen'),
    },
    counting: {
      CountSetup: () => require('../screens/warehouse/counting/CountSetupScreen'),
      CountEntry: () => require('../screens/warehouse/counting/CountEntryScreen'),
      CountReview: () => require('../screens/warehouse/counting/CountReviewScreen'),
    },
    moving: { StockOperation: () => require('../screens/warehouse/operation/StockOperationScreen') },
    stock: { StockLookup: () => require('../screens/warehouse/lookup/StockLookupScreen') },
  },
  tiles: {
    ReceivingList: {
      icon: 'local-shipping',
      waiting: { ...deliveriesToReceive, label: 'home.waiting.deliveries' },
    },
    PickingList: { icon: 'shopping-basket', waiting: { ...ordersToPick, label: 'home.waiting.orders' } },
    CountSetup: { icon: 'fact-check', waiting: { ...countsInProgress, label: 'home.waiting.counts' } },
    StockOperation: { icon: 'swap-horiz' },
    StockLookup: { icon: 'inventory-2' },
  },
  words: { en: [en, enMoves], fr: [fr, frMoves] },
};
