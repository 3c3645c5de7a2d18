import { Refusal } from '../../../../rules/index.js';
import { migration as cards } from '../cards/migration.js';
import { migration as cashUp } from '../cashUp/migration.js';
import { migration as search } from '../catalog/searchMigration.js';
import { migration as history } from '../history/migration.js';
import { migration as ledger } from '../ledger/migration.js';
import { migration as receipts } from '../receipts/migration.js';
import { migration as retention } from '../retention/migration.js';
import { migration as till } from '../till/migration.js';
import { migration as warehouse } from '../warehouse/migration.js';
import { migration as scans } from '../warehouse/scansMigration.js';
import { migration as core } from './coreMigration.js';

// A migration's number is its place in this list. Once released, one never changes: add another at the end.
// Each is SQL, or a function of the transaction where SQL can't do the work.
const MIGRATIONS = [
  core,
  ledger,
  till,
  cashUp,
  history,
  receipts,
  cards,
  warehouse,
  search,
  scans,
  retention,
];

/** Brings the database up to this version of the app, wholly or not at all. */
export const migrate = async (db) => {
  const { user_version: version } = await db.get('PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new Refusal('database_newer', `The database is at version ${version}, newer than this app's`);
  }
  if (version === MIGRATIONS.length) return;
  await db.transaction(async (tx) => {
    for (const migration of MIGRATIONS.slice(version)) {
      await (typeof migration === 'function' ? migration(tx) : tx.exec(migration));
    }
    await tx.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
};
