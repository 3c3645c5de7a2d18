import { feed as catalog } from '../data/catalog/feed.js';
import { migration as search } from '../data/catalog/searchMigration.js';
import { migration as core } from '../data/db/coreMigration.js';
import { migration as ledger } from '../data/ledger/migration.js';
import { migration as retention } from '../data/retention/migration.js';
import { pruneDaily } from '../data/retention/prune.js';
import { feed as stock } from '../data/stock/feed.js';
import enCore from '../locales/en/core.js';
import enScan from '../locales/en/scan.js';
import enServer from '../locales/en/server.js';
import enShell from '../locales/en/shell.js';
import frCore from '../locales/fr/core.js';
import frScan from '../locales/fr/scan.js';
import frServer from '../locales/fr/server.js';
import frShell from '../locales/fr/shell.js';

export default {
  migrations: { '001-core': core, '002-ledger': ledger, '009-search': search, '011-retention': retention },
  feed: { ...catalog, ...stock },
  upkeep: pruneDaily,
  words: { en: [enCore, enScan, enServer, enShell], fr: [frCore, frScan, frServer, frShell] },
};
