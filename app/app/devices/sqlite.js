import { Mutex } from 'async-mutex';
import { openDatabaseAsync } from 'expo-sqlite';
import { claimStorage } from './storage';

const FILE = 'warehouse-pos.db';
const STATEMENTS_KEPT = 128;
const CACHE_KB = 16_000;
const IDLE_MS = 1000;

/** The data layer's driver: one connection, with its most recently used statements kept prepared. */
export const openDriver = async () => {
  await claimStorage();
  const database = await openDatabaseAsync(FILE);
  // A browser has no shared memory, so WAL works there only under an exclusive lock.
  await database.execAsync(
    `PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL;
     PRAGMA cache_size = -${CACHE_KB}`,
  );

  const statements = new Map();
  // A statement has one cursor: running it again would cut short whoever is still reading.
  const mutex = new Mutex();

  const keep = async (sql, statement) => {
    statements.set(sql, statement);
    if (statements.size <= STATEMENTS_KEPT) return;
    const [[oldestSql, oldest]] = statements;
    statements.delete(oldestSql);
    await oldest.finalizeAsync();
  };

  const execute = (sql, params = []) =>
    mutex.runExclusive(async () => {
      const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
      statements.delete(sql);
      let outcome;
      try {
        const result = await statement.executeAsync(params);
        outcome = { rows: await result.getAllAsync(), changes: result.changes };
      } catch (error) {
        // Finalizing a failed statement fails again, with a message that hides the first.
        await statement.finalizeAsync().catch(() => {});
        throw error;
      }
      await keep(sql, statement);
      return outcome;
    });

  // Left alone, SQLite empties the log inside whichever commit fills it, which may be a sale's.
  let idle;
  const checkpoint = async () => {
    if (!(await database.isInTransactionAsync())) await database.execAsync('PRAGMA wal_checkpoint(PASSIVE)');
  };
  const checkpointWhenIdle = () => {
    clearTimeout(idle);
    // One that fails loses nothing: the pages stay in the log for the next.
    idle = setTimeout(() => mutex.runExclusive(checkpoint).catch(() => {}), IDLE_MS);
  };

  return {
    exec: (sql) => mutex.runExclusive(() => database.execAsync(sql)).finally(checkpointWhenIdle),
    run: async (sql, params) => ({ changes: (await execute(sql, params)).changes }),
    all: async (sql, params) => (await execute(sql, params)).rows,
    close: () => mutex.runExclusive(() => database.closeAsync()).finally(() => clearTimeout(idle)),
  };
};
