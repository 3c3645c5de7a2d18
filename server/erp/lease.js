import { unavailable } from './errors.js';

export const LEASE_MS = 60_000;
const RENEW_EVERY_MS = 15_000;

/**
 * Runs `work(assertHeld)` unless another process is talking to the ERP, and says whether it ran. A process that
 * dies loses the lease within a minute. One that merely stalled that long is stopped by `assertHeld(db)`.
 */
export const withLease = async (services, work) => {
  const holder = services.newId();
  const extend = (db) =>
    db
      .updateTable('erp_link')
      .set({ holder, held_until: services.clock.now() + LEASE_MS })
      .returning('id');
  const renew = (db) => extend(db).where('holder', '=', holder).executeTakeFirst();

  if (!(await extend(services.db).where('held_until', '<=', services.clock.now()).executeTakeFirst()))
    return false;
  const heartbeat = setInterval(
    () => renew(services.db).catch((err) => services.log.warn({ err }, 'The ERP lease was not renewed')),
    RENEW_EVERY_MS,
  );
  try {
    await work(async (db = services.db) => {
      if (!(await renew(db))) throw unavailable('another process took over');
    });
    return true;
  } finally {
    clearInterval(heartbeat);
    await services.db
      .updateTable('erp_link')
      .set({ holder: null, held_until: 0 })
      .where('holder', '=', holder)
      .execute();
  }
};
