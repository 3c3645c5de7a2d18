import { Mutex } from 'async-mutex';
import { sql } from 'kysely';
import { Tinypool } from 'tinypool';
import { isPostgres } from './dialect.js';
import { sqliteFile } from './open.js';

// Copying more often writes the same pages again, and its flushes slow the commits.
const PAGES_WORTH_COPYING = 5000;
const THREAD_IDLE_MS = 30_000;

const pools = new WeakMap();

// SQLite refuses a checkpoint while another runs, and does not wait for it.
const checkpointing = new Mutex();

const openPool = ({ log }) =>
  new Tinypool({
    filename: new URL('./checkpointThread.js', import.meta.url).href,
    execArgv: [],
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: THREAD_IDLE_MS,
    resourceLimits: { maxYoungGenerationSizeMb: 1 },
  }).on('error', (err) => log.warn({ err }, 'The thread that makes checkpoints ended while idle'));

/** Copies the log into the database on another thread. Otherwise a commit does it, and every till waits for that. */
const checkpointAside = async (services) => {
  const { db, config } = services;
  if (isPostgres(db)) return;
  const [{ log, checkpointed }] = (await sql`pragma wal_checkpoint(noop)`.execute(db)).rows;
  if (log - checkpointed < PAGES_WORTH_COPYING) return;
  if (!pools.has(services)) pools.set(services, openPool(services));
  await checkpointing.runExclusive(() => pools.get(services).run(sqliteFile(config.data)));
};

/** Leaves nothing in SQLite's log, unless a reader still needs it after `waitMs`. */
export const emptySqliteLog = (db, waitMs) =>
  checkpointing.runExclusive(() =>
    db.connection().execute(async (connection) => {
      const [{ timeout }] = (await sql`pragma busy_timeout`.execute(connection)).rows;
      const setTimeoutTo = (ms) => sql`pragma busy_timeout = ${sql.lit(ms)}`.execute(connection);
      await setTimeoutTo(waitMs);
      await sql`pragma wal_checkpoint(truncate)`.execute(connection).finally(() => setTimeoutTo(timeout));
    }),
  );

export default {
  jobs: [{ name: 'checkpoint', everyMs: 200, run: checkpointAside }],
  stop: (services) => pools.get(services)?.destroy(),
};
