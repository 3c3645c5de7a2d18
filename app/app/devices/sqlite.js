import { Mutex } from 'async-mutex';
import { openDatabaseAsync } from 'expo-sqlite';
import { claimStorage } from './storage';

const FILE = 'warehouse-pos.db';
const STATEMENTS_KEPT = 128;

/** The data layer's driver: one connection, with its most recently used statements kept prepared. */
export const openDriver = async () => {
  await claimStorage();
  const database = await openDatabaseAsync(FILE);
  // A browser has no shared memory, so WAL works there only under an exclusive lock.
  await database.execAsync(
    'PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL',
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

  return {
    exec: (sql) => mutex.runExclusive(() => database.execAsync(sql)),
    run: async (sql, params) => ({ changes: (await execute(sql, params)).changes }),
    all: async (sql, params) => (await execute(sql, params)).rows,
    close: () => mutex.runExclusive(() => database.closeAsync()),
  };
};
