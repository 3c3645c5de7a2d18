import { keepErasing } from '../data/receipts/erasure.js';
import { feed } from '../data/receipts/feed.js';
import { migration } from '../data/receipts/migration.js';
import enInvoices from '../locales/en/invoices.js';
import en from '../locales/en/receipts.js';
import frInvoices from '../locales/fr/invoices.js';
import fr from '../locales/fr/receipts.js';

export default {
  migrations: { '006-receipts': migration },
  feed,
  upkeep: keepErasing,
  words: { en: [en, enInvoices], fr: [fr, frInvoices] },
};
