import { existsSync, mkdirSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { Refusal } from '../../../rules/index.js';
import { backUp, inspectBackup, putInPlace } from '../../core/db/backup.js';
import { migrate, refuseUnknownMigrations } from '../../core/db/migrate.js';
import { sqliteFile, withDatabase } from '../../core/db/open.js';
import { noteRestore } from '../../core/feed/restores.js';
import { marksOf, recognises } from '../../core/feed/identity.js';
import { eraseAll, eraseExpired } from '../receipts/erase.js';
import { carryOver, readCarried } from './carryOver.js';
import { fileName } from './files.js';
import { describeAge, describeLosses } from './losses.js';

const tablesOf = async (db) =>
  (await db.introspection.getTables()).filter(
    ({ isView, schema = 'public' }) => !isView && schema === 'public',
  );

const holdsData = async (storage, log) =>
  storage.databaseUrl
    ? (await withDatabase(storage, log, tablesOf)).length > 0
    : existsSync(sqliteFile(storage.data));

/** Gives the file that now holds the database. One that is too damaged to copy is moved there as it is. */
const keepReplaced = async (storage) => {
  const file = join(storage.data, fileName('replaced', Date.now()));
  mkdirSync(storage.data, { recursive: true, mode: 0o700 });
  const moveAside = () => {
    for (const suffix of ['', '-wal', '-shm']) {
      const part = sqliteFile(storage.data) + suffix;
      if (existsSync(part)) renameSync(part, file + suffix);
    }
  };
  const isCopied = await backUp(storage, file, { withAddresses: false }).then(
    () => true,
    (error) => (storage.databaseUrl ? Promise.reject(error) : false),
  );
  return { file, makeRoom: isCopied ? () => {} : moveAside };
};

// `pg_restore` leaves the tables of later versions, which the upgrade could then not create.
const dropLaterTables = async (db, tables) => {
  for (const { name } of await tablesOf(db)) {
    if (!tables.includes(name)) await db.schema.dropTable(name).cascade().execute();
  }
};

/**
 * Puts a backup in the place of the database, and tells `say` what that costs. `withServices(work)` opens the
 * restored database, which starts the new epochs by which devices notice.
 */
export const restore = async ({ force, ...storage }, file, { log, say, withServices }) => {
  if (!existsSync(file)) throw new Refusal('file_not_found', `There is no file ${file}`);
  const { madeAt, migrations, tables } = await inspectBackup(storage, file);
  refuseUnknownMigrations(migrations);
  say(describeAge(madeAt, Date.now()));

  // A damaged database is the usual reason to restore, so failing to read it stops nothing.
  const readReplaced = (read) =>
    withDatabase(storage, log, read).catch((error) => {
      say(`The database that is here can't be read: ${error.message}`);
    });

  let replaced;
  if (await holdsData(storage, log)) {
    for (const line of (await readReplaced((db) => describeLosses(db, madeAt))) ?? []) say(line);
    if (!force) {
      throw new Refusal('database_exists', 'There is a database here already. Add --force to replace it.');
    }
    const kept = await keepReplaced(storage);
    replaced = await readReplaced(async (db) => {
      await migrate(db);
      return { marks: await marksOf(db), ...(await readCarried(db, madeAt)) };
    });
    kept.makeRoom();
    say(`The database that was here is kept as ${kept.file}`);
  }

  await putInPlace(storage, file);
  if (tables) await withDatabase(storage, log, (db) => dropLaterTables(db, tables));
  await withServices(async (services) => {
    if (replaced && (await recognises(services, replaced.marks))) {
      const { invoices, erasures } = await carryOver(services, replaced);
      say(
        `Carried over: accounts, devices and revocations, customers and balances, invoices (${invoices}), erasures (${erasures}).`,
      );
    } else {
      await eraseAll(services.db);
      say(
        'No later database of this server was at hand, so nothing was carried over. Make again the accounts, ' +
          'passwords and revocations since the backup. Receipt addresses were erased, as some may have been since.',
      );
    }
    await eraseExpired(services);
    await noteRestore(services);
  });
};
