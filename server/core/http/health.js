import { statfs } from 'node:fs/promises';
import { sql } from 'kysely';
import { LIMITS } from '../../../rules/index.js';
import { isPostgres } from '../db/dialect.js';
import { databaseBusy, failedLately, storageFailing } from '../db/outages.js';

const ANSWER_MS = 3000;
// Some weeks of a busy shop's sales: time enough to make room.
const LOW_DISK_BYTES = 512 * 1024 * 1024;

const checkAnswers = (db) =>
  new Promise((resolve, reject) => {
    const refuse = () => reject(databaseBusy());
    const timer = setTimeout(refuse, ANSWER_MS);
    sql`select 1`
      .execute(db)
      .then(resolve, refuse)
      .finally(() => clearTimeout(timer));
  });

// PostgreSQL's disk is out of sight: only a write that fails tells of it.
const freeBytes = async ({ db, config }) => {
  if (isPostgres(db) || !config.data) return Infinity;
  const { bavail, bsize } = await statfs(config.data);
  return bavail * bsize;
};

export const serveHealth = (api, services) =>
  api.get(
    '/health',
    { schema: { summary: 'Whether the server can read and save' }, config: { access: 'public' } },
    async () => {
      await checkAnswers(services.db);
      const free = await freeBytes(services);
      if (free < LIMITS.bodyBytes || failedLately(services)) throw storageFailing();
      const more = await Promise.all(services.registry.features.map(({ health }) => health?.(services)));
      return {
        ...Object.assign({}, ...more),
        status: 'ok',
        demo: Boolean(services.config.demo),
        ...(free < LOW_DISK_BYTES && { diskLow: true }),
      };
    },
  );
