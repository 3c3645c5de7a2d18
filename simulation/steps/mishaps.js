import { cpSync, rmSync } from 'node:fs';
import { listQueue, resolveItem, retryItems } from '../../app/app/data/outbox/queue.js';
import { DAY_MS } from '../../rules/index.js';
import { restore } from '../../server/features/backups/restore.js';
import { sqliteFile } from '../../server/core/db/open.js';
import { openServices } from '../../server/services.js';
import { announceDocuments } from './warehouse.js';

const HOUR_MS = DAY_MS / 24;
// Well inside the 35 days for which devices keep what was acknowledged.
const OLDEST_BACKUP_MS = 20 * DAY_MS;

export const CONFLICTS = ['delivery_conflict', 'pick_conflict'];

export const killSoon = ({ dice }, till) => till.disk.killIn(dice.between(1, 90));

export const fillOrFreeDisk = ({ dice }, till) => (dice.oneIn(4) ? till.disk.fill() : till.disk.makeRoom());

export const cutOrMendLink = ({ dice }, till) => {
  till.device.network.offline = dice.oneIn(3);
};

export const moveClock = async ({ dice }, till) => {
  const shiftMs = dice.between(1, 48) * HOUR_MS;
  till.device.clock.shift(till.hasWildClock && dice.oneIn(2) ? shiftMs : -shiftMs);
  if (till.hasWildClock) return;
  // The running app's heartbeat notices. One that is closed, or about to be, can't tell how much time has passed.
  till.disk.recover();
  till.disk.makeRoom();
  await till.data.clock.save();
};

export const letDaysPass = ({ dice, server }) => server.clock.advance(dice.between(8, 80) * HOUR_MS);

export const revokeTokens = ({ server }, till) =>
  server.db.deleteFrom('tokens').where('device_id', '=', till.data.deviceId).execute();

export const changeUser = async ({ dice }, till) => {
  await till.survive(() => till.data.session.signOut());
  await till.signIn(dice.pick(['manager', undefined]));
};

export const tendQueue = (_world, till) =>
  till.survive(async () => {
    const isConflict = ({ resolvable, lastError }) => resolvable && CONFLICTS.includes(lastError.code);
    const conflict = (await listQueue(till.data)).find(isConflict);
    await (conflict ? resolveItem(till.data, conflict.id) : retryItems(till.data));
  });

const whileStopped = async (world, work) => {
  world.network.dropInFlight();
  await world.server.pause();
  await work(world.server.storage.config.data);
  await world.startServer();
};

export const restartAndBackUp = (world) =>
  whileStopped(world, (folder) => {
    rmSync(world.backup.folder, { recursive: true, force: true });
    cpSync(folder, world.backup.folder, { recursive: true });
    world.backup.madeMs = world.server.clock.now();
  });

export const restoreBackup = async (world) => {
  if (!(world.server.clock.now() - world.backup.madeMs < OLDEST_BACKUP_MS)) return;
  const { config, clock, newId, log } = world.server.services;
  const withServices = async (work) => {
    const services = await openServices(config, { clock, newId, log });
    await work(services).finally(services.close);
  };
  await whileStopped(world, (folder) => {
    // A dead disk leaves nothing to carry over.
    if (world.dice.oneIn(2)) rmSync(folder, { recursive: true });
    return restore({ data: folder, force: true }, sqliteFile(world.backup.folder), {
      log,
      say: () => {},
      withServices,
    });
  });
  await announceDocuments(world);
  world.count('done.restore');
};
