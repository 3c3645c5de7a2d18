import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect } from 'kysely';

const CACHED_STATEMENTS = 500;
const SQLITE_BUSY_MS = 30_000;

export const sqliteFile = (directory) => join(directory, 'warehouse-pos.sqlite');

// Kysely prepares each query anew, which costs more than running most of them.
const withStatementCache = (sqlite) => {
  const statements = new Map();
  return {
    close: () => sqlite.close(),
    prepare(text) {
      if (!statements.has(text)) {
        if (statements.size === CACHED_STATEMENTS) statements.delete(statements.keys().next().value);
        statements.set(text, sqlite.prepare(text));
      }
      return statements.get(text);
    },
  };
};

const sqliteDialect = (directory) => {
  if (directory) mkdirSync(directory, { recursive: true, mode: 0o700 });
  const sqlite = new Database(directory ? sqliteFile(directory) : ':memory:', { timeout: SQLITE_BUSY_MS });
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('secure_delete = ON');
  // 8 MB holds all that a full batch changes, and the system caches the rest.
  sqlite.pragma('cache_size = -8000');
  sqlite.pragma('temp_store = MEMORY');
  // `writeAheadLog.js` copies the log aside. Under writes that never pause, this copies the rest and lets it restart.
  sqlite.pragma('wal_autocheckpoint = 8000');
  return new SqliteDialect({ database: withStatementCache(sqlite) });
};

const openPool = async (connectionString, log) => {
  const { default: pg } = await import('pg');
  // Counters, minor units and their sums are whole numbers far below 2^53, and read as SQLite gives them.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types });
  // Unheard, a lost connection would end the process. Its query fails, and the pool opens another.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
  return pool;
};

/** PostgreSQL at `databaseUrl`, else SQLite in the folder `data`, else SQLite in memory. */
export const openDatabase = ({ databaseUrl, data }, log) =>
  new Kysely({
    dialect: databaseUrl
      ? new PostgresDialect({ pool: () => openPool(databaseUrl, log) })
      : sqliteDialect(data),
  });
