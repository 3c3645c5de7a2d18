import { Type } from '@sinclair/typebox';
import { ACCESS } from '../../../rules/index.js';
import { Instant, maybe } from '../../../rules/schemas/common.js';
import { getSetting } from '../../core/db/settings.js';
import { backUpIfDue, isAutomatic, LAST_BACKUP } from './automatic.js';
import { HOUR_MS } from './files.js';

const OVERDUE_MS = 3 * HOUR_MS;
const CHECK_EVERY_MS = 300_000;

/** The services whose last try at a backup failed. */
const failing = new WeakSet();

const run = async (services) => {
  try {
    await backUpIfDue(services);
    failing.delete(services);
  } catch (error) {
    failing.add(services);
    if (!services.signal.aborted) throw error;
  }
};

const routes = (api, services) => {
  const { db, clock, config } = services;
  const startedMs = clock.now();
  api.get(
    '/backups',
    {
      schema: {
        summary: 'When the server last backed itself up, and whether that is too long ago',
        response: {
          200: Type.Object({
            automatic: Type.Boolean(),
            lastGoodAt: maybe(Instant),
            overdue: Type.Boolean(),
          }),
        },
      },
      config: { access: { roles: ACCESS.management } },
    },
    async () => {
      const automatic = isAutomatic(config);
      const lastGoodAt = await getSetting(db, LAST_BACKUP);
      const isOld = (ms) => clock.now() - ms > OVERDUE_MS;
      // A server that has just started gets the time to make one, unless it has tried and failed.
      const hadItsChance = failing.has(services) || isOld(startedMs);
      const overdue = automatic && hadItsChance && (!lastGoodAt || isOld(Date.parse(lastGoodAt)));
      return { automatic, lastGoodAt, overdue };
    },
  );
};

export default { routes, jobs: [{ name: 'backup', everyMs: CHECK_EVERY_MS, run }] };
