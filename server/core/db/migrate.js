import { readdirSync } from 'node:fs';
import { Migrator, sql } from 'kysely';
import { Refusal } from '../../../rules/index.js';
import { isPostgres } from './dialect.js';

const FOLDER = new URL('./migrations/', import.meta.url);

const migrationNames = () => readdirSync(FOLDER).map((file) => file.replace(/\.js$/, ''));

const getMigrations = async () =>
  Object.fromEntries(
    await Promise.all(
      migrationNames().map(async (name) => [name, await import(new URL(`${name}.js`, FOLDER))]),
    ),
  );

const appliedMigrations = async (db) => {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === 'kysely_migration')) return [];
  return (await db.selectFrom('kysely_migration').select('name').execute()).map(({ name }) => name);
};

/** Refuses a database that a later release has changed, before anything is written to it. */
export const refuseUnknownMigrations = (applied) => {
  const known = migrationNames();
  const unknown = applied.find((name) => !known.includes(name));
  if (unknown) {
    throw new Refusal(
      'database_newer',
      `This database comes from a newer version (it has migration ${unknown}). Upgrade warehouse-pos; nothing was changed.`,
    );
  }
};

/** Whether `migrate` would change a database that is not empty. */
export const awaitsUpgrade = async (db) => {
  const applied = await appliedMigrations(db);
  refuseUnknownMigrations(applied);
  return applied.length > 0 && applied.length < migrationNames().length;
};

const migrateToLatest = async (db) => {
  const migrator = new Migrator({ db, provider: { getMigrations }, allowUnorderedMigrations: true });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
};

export const migrate = async (db) => {
  refuseUnknownMigrations(await appliedMigrations(db));
  if (isPostgres(db)) return migrateToLatest(db);
  // Kysely opens a transaction on PostgreSQL only, and a crash must not leave half a migration. SQLite has one
  // connection, which rolls back when a failed start closes it.
  await sql`begin immediate`.execute(db);
  await migrateToLatest(db);
  return sql`commit`.execute(db);
};
