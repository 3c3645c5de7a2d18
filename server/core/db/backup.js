import { existsSync } from 'node:fs';
import { open, rename, rm, writeFile } from 'node:fs/promises';
import { devNull } from 'node:os';
import Database from 'better-sqlite3';
import { Tinypool } from 'tinypool';
import { Refusal } from '../../../rules/index.js';
import { makePrivate, sqliteFile } from './open.js';
import { runPostgresTool } from './postgresTools.js';

const ADDRESS_TABLES = ['receipt_addresses', 'unsent_addresses'];

// SQLite works without a pause, and every till would wait for a copy made on the server's own thread.
const onThread = async (name, task) => {
  const filename = new URL('./backupThread.js', import.meta.url).href;
  const pool = new Tinypool({ filename, execArgv: [], minThreads: 1, maxThreads: 1 });
  return pool.run(task, { name }).finally(() => pool.destroy());
};

const inspectDump = async (file) => {
  const read = (...args) => runPostgresTool('pg_restore', [...args, '--', file]);
  await read('--file', devNull);
  const list = await read('--list');
  const applied = await read('--data-only', '--table=kysely_migration', '--file=-');
  const migrations = applied.match(/^\d{3}-\S+/gm);
  if (!migrations) throw new Error('it holds no database of this program');
  return {
    migrations,
    madeAt: new Date(`${/Archive created at (\S+ \S+)/.exec(list)[1]}Z`).toISOString(),
    tables: Array.from(list.matchAll(/ TABLE (?!DATA )\S+ (\S+)/g), ([, table]) => table),
  };
};

/** Reads a backup through, and refuses one that is not whole. Gives `{ madeAt, migrations, tables? }`. */
export const inspectBackup = ({ databaseUrl }, file) =>
  (databaseUrl ? inspectDump(file) : onThread('inspect', file)).catch((error) => {
    throw new Refusal('backup_damaged', `${file} is not a whole backup (${error.message.trim()})`);
  });

const copy = ({ data, databaseUrl }, file, { withAddresses, now, signal }) => {
  const emptied = withAddresses ? [] : ADDRESS_TABLES;
  if (databaseUrl) {
    const args = [
      '--format=custom',
      '--file',
      file,
      ...emptied.map((table) => `--exclude-table-data=${table}`),
    ];
    return runPostgresTool('pg_dump', args, { databaseUrl, signal });
  }
  const task = { source: sqliteFile(data), file, emptied, madeAt: new Date(now).toISOString() };
  return onThread('copy', task).catch((error) => {
    throw new Refusal('backup_failed', `The database could not be copied: ${error.message}`);
  });
};

/** Writes a consistent copy while the server goes on serving. The file has its name only once it is checked. */
export const backUp = async (storage, file, { withAddresses = true, now = Date.now(), signal } = {}) => {
  if (existsSync(file)) throw new Refusal('file_exists', `${file} exists already`);
  if (!storage.databaseUrl && !existsSync(sqliteFile(storage.data))) {
    throw new Refusal('database_not_found', `There is no database in ${storage.data}`);
  }
  const partial = `${file}.${process.pid}.partial`;
  try {
    // Made first, so that nobody else can read it while it fills.
    await writeFile(partial, '', { mode: 0o600 });
    await copy(storage, partial, { withAddresses, now, signal });
    const written = await open(partial, 'r+');
    await written.sync().finally(() => written.close());
    await inspectBackup(storage, partial);
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
};

/** Replaces the database with a backup, in one step. */
export const putInPlace = async ({ data, databaseUrl }, file) => {
  if (databaseUrl) {
    const args = ['--clean', '--if-exists', '--single-transaction', '--', file];
    return runPostgresTool('pg_restore', args, { databaseUrl });
  }
  makePrivate(sqliteFile(data));
  const source = new Database(file, { readonly: true });
  // SQLite's own copy is atomic, and leaves no stale write-ahead log beside the new content.
  return source.backup(sqliteFile(data)).finally(() => source.close());
};
