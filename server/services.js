import { nanoid } from 'nanoid';
import { checkAccount } from './company/staff/accounts.js';
import { usersOnDevice } from './company/staff/tokens.js';
import { backUpBeforeUpgrade } from './features/backups/automatic.js';
import { migrate } from './core/db/migrate.js';
import { openDatabase, SERVING_TIMEOUTS, withDatabase } from './core/db/open.js';
import { prepareDemo } from './demo/index.js';
import { openEpochs } from './core/feed/epochs.js';
import { createFeedWatch } from './core/feed/watch.js';
import { openIdentity } from './core/feed/identity.js';
import { createJobs } from './core/jobs.js';
import { createLog } from './core/log.js';
import { registry } from './registry.js';

/**
 * @typedef {object} Services What one process shares. Routes, jobs and commands get it as their first argument.
 * @property {object} config The command's options
 * @property {import('kysely').Kysely} db For reads. A store is changed through `writeStore`
 * @property {{ now(): number }} clock Tests pass in their own, and their own `newId()`
 * @property {import('pino').Logger} log
 * @property {object} registry What the features declare, from `registry.js`
 * @property {{ authenticate: Function }} erp Who checks passwords: the linked ERP, or else the server's own accounts
 * @property {Function} usersOnDevice Everyone with a session on a device, for the feed, which can't import the staff
 * @property {object} feedWatch Wakes the requests that wait for a store's next change
 * @property {object} jobs Runs the features' timed jobs
 * @property {{ id: string, key: string }} identity The server's name in answers, and the key that signs its cursors
 * @property {AbortSignal} signal Aborts when the process begins to stop
 */

/**
 * Opens the database and all that features share. `config.demo` must match the database; a command that leaves
 * it undefined works on either kind.
 */
export const openServices = async (
  config,
  { clock = Date, newId = nanoid, log = createLog(config.logLevel) } = {},
) => {
  const { timeouts = SERVING_TIMEOUTS } = config;
  const db = openDatabase(config, log, timeouts);
  const stopping = new AbortController();
  const services = {
    config: { ...config, timeouts },
    db,
    clock,
    newId,
    log,
    registry,
    erp: { authenticate: (credentials) => checkAccount(services, credentials) },
    usersOnDevice: (deviceId, user) => usersOnDevice(services, deviceId, user),
    signal: stopping.signal,
    abort: () => stopping.abort(),
    async close() {
      stopping.abort();
      await services.jobs.stop();
      for (const { stop } of registry.features) await stop?.(services);
      await db.destroy();
    },
  };
  services.feedWatch = createFeedWatch(services);
  services.jobs = createJobs(services);
  try {
    await backUpBeforeUpgrade(services);
    // A migration may outlast a serving connection's time-outs, which only PostgreSQL has.
    await (config.databaseUrl ? withDatabase(config, log, migrate) : migrate(db));
    services.identity = await openIdentity(db);
    await prepareDemo(services);
    await openEpochs(services);
    for (const { start } of registry.features) await start?.(services);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return services;
};
