import { setTimeout as sleep } from 'node:timers/promises';
import { CompiledQuery, SqliteDialect, SqliteDriver } from 'kysely';

const RETRY_MS = 20;

/**
 * SQLite waits for another process's write lock by blocking the thread, which would stop reads and `/health` too.
 * This driver waits on a timer instead, and lends the one connection to others meanwhile.
 */
class YieldingDriver extends SqliteDriver {
  #config;

  constructor(config) {
    super(config);
    this.#config = config;
  }

  async acquireConnection() {
    const connection = await super.acquireConnection();
    return { executeQuery: (query) => this.#execute(connection, query) };
  }

  async #execute(connection, query, giveUpAt) {
    try {
      return await connection.executeQuery(query);
    } catch (error) {
      const { database, lockMs } = this.#config;
      const deadline = giveUpAt ?? performance.now() + lockMs;
      const mayWait = error.code?.startsWith('SQLITE_BUSY') && !database.isInTransaction();
      if (!mayWait || performance.now() > deadline) throw error;
      await super.releaseConnection();
      await sleep(RETRY_MS);
      return this.#execute(await super.acquireConnection(), query, deadline);
    }
  }

  // Takes the write lock first. Until it has it the transaction has not begun, so the connection can still be lent.
  async beginTransaction(connection, { accessMode }) {
    await connection.executeQuery(
      CompiledQuery.raw(accessMode === 'read only' ? 'begin' : 'begin immediate'),
    );
  }
}

export const yieldingDialect = (config) =>
  Object.assign(new SqliteDialect(config), { createDriver: () => new YieldingDriver(config) });
