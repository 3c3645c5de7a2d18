import cards from './cards.js';
import cashUp from './cashUp.js';
import core from './core.js';
import erp from './erp.js';
import health from './health.js';
import history from './history.js';
import imports from './imports.js';
import invoices from './invoices.js';
import receipts from './receipts.js';
import recovery from './recovery.js';
import scan from './scan.js';
import server from './server.js';
import shell from './shell.js';
import till from './till.js';
import warehouse from './warehouse.js';

export default [
  shell,
  core,
  server,
  health,
  scan,
  till,
  cashUp,
  cards,
  receipts,
  recovery,
  history,
  warehouse,
  erp,
  invoices,
  imports,
];
