import { execFile } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import Database from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { Refusal } from '../../rules/index.js';
import { refuseNewer } from './migrate.js';
import { openDatabase, sqliteFile } from './open.js';

// The password goes by the environment, since any user of the machine can read a command line.
const runPostgresTool = async (tool, databaseUrl, args) => {
  const url = new URL(databaseUrl);
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  await promisify(execFile)(tool, ['--no-owner', '--dbname', url.href, ...args], { env }).catch((error) => {
    throw new Refusal('backup_failed', `${tool} failed: ${error.stderr || error.message}`);
  });
};

const copySqlite = (data, file) => {
  if (!existsSync(sqliteFile(data)))
    throw new Refusal('database_not_found', `There is no database in ${data}`);
  const sqlite = new Database(sqliteFile(data));
  try {
    // Copies live rows only, so nothing that was erased reaches the backup.
    sqlite.prepare('vacuum into ?').run(file);
  } finally {
    sqlite.close();
  }
};

/** Writes a consistent copy while the server goes on serving. The file has its name only once it is whole. */
export const backUp = async ({ data, databaseUrl }, file) => {
  if (existsSync(file)) throw new Refusal('file_exists', `${file} exists already`);
  const partial = `${file}.partial`;
  await rm(partial, { force: true });
  // Made first, so that nobody else can read it while it fills.
  await writeFile(partial, '', { flag: 'wx', mode: 0o600 });
  if (databaseUrl) await runPostgresTool('pg_dump', databaseUrl, ['--format=custom', '--file', partial]);
  else copySqlite(data, partial);
  await rename(partial, file);
};

const refuseDamaged = (source, file) => {
  try {
    source.prepare('select name from kysely_migration').all();
    const verdict = source.pragma('integrity_check', { simple: true });
    if (verdict !== 'ok') throw new Error(verdict);
  } catch (error) {
    throw new Refusal(
      'backup_damaged',
      `${file} is not a whole backup (${error.message}); nothing was changed`,
    );
  }
};

const restoreSqlite = async (data, file) => {
  const source = new Database(file, { readonly: true });
  try {
    refuseDamaged(source, file);
    await refuseNewer(new Kysely({ dialect: new SqliteDialect({ database: source }) }));
    mkdirSync(data, { recursive: true, mode: 0o700 });
    // SQLite's own copy is atomic, and leaves no stale write-ahead log beside the new content.
    await source.backup(sqliteFile(data));
  } finally {
    source.close();
  }
};

const holdsData = async (storage, log) => {
  if (!storage.databaseUrl) return existsSync(sqliteFile(storage.data));
  const db = openDatabase(storage, log);
  const tables = await db.introspection.getTables().finally(() => db.destroy());
  return tables.length > 0;
};

export const restore = async ({ data, databaseUrl, force }, file, log) => {
  if (!existsSync(file)) throw new Refusal('file_not_found', `There is no file ${file}`);
  if (!force && (await holdsData({ data, databaseUrl }, log))) {
    throw new Refusal('database_exists', 'There is a database here already. Add --force to replace it.');
  }
  if (!databaseUrl) return restoreSqlite(data, file);
  return runPostgresTool('pg_restore', databaseUrl, [
    '--clean',
    '--if-exists',
    '--single-transaction',
    '--',
    file,
  ]);
};
