import { chmodSync, existsSync, mkdirSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import Database from 'better-sqlite3';
import { Kysely, PostgresDialect } from 'kysely';
import { databaseBusy } from './outages.js';
import { yieldingDialect } from './sqliteDriver.js';

const CACHED_STATEMENTS = 500;
// How long SQLite itself may hold up the thread for a lock. The driver does the rest of the waiting.
export const SQLITE_BUSY_MS = 5;

/** A till gives up after 15 s, and should hear the reason before then. */
export const SERVING_TIMEOUTS = { connectMs: 5000, lockMs: 8000, statementMs: 30_000 };
/** For commands and migrations, which may go through years of sales in one statement. */
export const PATIENT_TIMEOUTS = { connectMs: 15_000, lockMs: 60_000, statementMs: 3_600_000 };

export const sqliteFile = (directory) => join(directory, 'warehouse-pos.sqlite');

const OTHERS = 0o077;

/**
 * Makes a file that only its owner may read, or narrows the one that is there, whatever its folder allows. SQLite
 * gives its logs the database's mode. A file that exists is never opened: closing it would drop SQLite's locks.
 */
export const makePrivate = (file) => {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  for (const path of [file, `${file}-wal`, `${file}-shm`]) {
    if (statSync(path, { throwIfNoEntry: false })?.mode & OTHERS) chmodSync(path, 0o600);
  }
};

// Kysely prepares each query anew, which costs more than running most of them.
const withStatementCache = (sqlite) => {
  const statements = new Map();
  return {
    close: () => sqlite.close(),
    isInTransaction: () => sqlite.inTransaction,
    prepare(text) {
      if (!statements.has(text)) {
        if (statements.size === CACHED_STATEMENTS) statements.delete(statements.keys().next().value);
        statements.set(text, sqlite.prepare(text));
      }
      return statements.get(text);
    },
  };
};

const sqliteDialect = (directory, { lockMs }) => {
  if (directory) makePrivate(sqliteFile(directory));
  const sqlite = new Database(directory ? sqliteFile(directory) : ':memory:', { timeout: lockMs });
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('secure_delete = ON');
  // 8 MB holds all that a full batch changes, and the system caches the rest.
  sqlite.pragma('cache_size = -8000');
  sqlite.pragma('temp_store = MEMORY');
  // A commit copies the log into the database every 32 MB. More often, it would write the same pages again and again.
  sqlite.pragma('wal_autocheckpoint = 8000');
  sqlite.pragma(`busy_timeout = ${SQLITE_BUSY_MS}`);
  return yieldingDialect({ database: withStatementCache(sqlite), lockMs });
};

// A connection that went silent is closed. Back in the pool, it would keep every later query waiting.
const givingUpAfter = (Client, silenceMs) =>
  class extends Client {
    query(...args) {
      return new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
          reject(databaseBusy());
          this.end();
        }, silenceMs);
        super
          .query(...args)
          .then(resolve, reject)
          .finally(() => clearTimeout(timer));
      });
    }
  };

const openPool = async (connectionString, log, { connectMs, lockMs, statementMs }) => {
  const { default: pg } = await import('pg');
  // Counters, minor units and their sums are whole numbers far below 2^53, and read as SQLite gives them.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: connectMs,
    Client: givingUpAfter(pg.Client, statementMs + connectMs),
    // The last of these frees a store whose lock is held by a process that froze.
    onConnect: (client) =>
      client.query(
        `set lock_timeout = ${lockMs}; set statement_timeout = ${statementMs};
         set idle_in_transaction_session_timeout = ${2 * statementMs}`,
      ),
  });
  // An error with no listener would end the process. The query fails by itself, and the pool opens a new connection.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection was lost'));
  return pool;
};

/** PostgreSQL at `databaseUrl`, else SQLite in the folder `data`, else SQLite in memory. */
export const openDatabase = ({ databaseUrl, data }, log, timeouts = PATIENT_TIMEOUTS) =>
  new Kysely({
    dialect: databaseUrl
      ? new PostgresDialect({ pool: () => openPool(databaseUrl, log, timeouts) })
      : sqliteDialect(data, timeouts),
  });

/** Runs `work(db)` on a connection of its own, with the patient time-outs. */
export const withDatabase = async (storage, log, work) => {
  const db = openDatabase(storage, log);
  return work(db).finally(() => db.destroy());
};
