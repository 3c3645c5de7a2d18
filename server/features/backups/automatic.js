import { mkdirSync, rmSync, statfsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS, Refusal } from '../../../rules/index.js';
import { backUp } from '../../core/db/backup.js';
import { awaitsUpgrade } from '../../core/db/migrate.js';
import { sqliteFile } from '../../core/db/open.js';
import { saveSetting } from '../../core/db/settings.js';
import { listStores } from '../../core/db/stores.js';
import { fileName, HOUR_MS, listFiles, surplusOf } from './files.js';

export const LAST_BACKUP = 'backup.lastGoodAt';

export const isAutomatic = ({ backups }) => backups === 'auto';

const folderOf = ({ backupDir, data }) => backupDir ?? join(data, 'backups');

// A backup that filled the database's own disk would stop the sales that it is there to protect.
const refuseTightDisk = ({ databaseUrl, data }, folder) => {
  if (databaseUrl) return;
  const { bavail, bsize } = statfsSync(folder);
  if (bavail * bsize < 2 * statSync(sqliteFile(data)).size) {
    throw new Refusal('backup_failed', `${folder} has less free space than twice the database`);
  }
};

// An address can't be erased from a backup later, so automatic backups leave customers' addresses out.
const backUpAs = async ({ config, clock, signal, log }, kind) => {
  const folder = folderOf(config);
  const now = clock.now();
  const file = join(folder, fileName(kind, now));
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  refuseTightDisk(config, folder);
  await backUp(config, file, { withAddresses: false, now, signal });
  log.info({ file }, 'Backed up');
  return now;
};

/** Backs up if the folder has nothing from this hour, and only then thins it out. */
export const backUpIfDue = async (services) => {
  const { config, clock, db, identity } = services;
  if (!isAutomatic(config) || (await listStores(db)).length === 0) return;
  // Named after the server, so that one started on the wrong database never thins out the real one's backups.
  const kind = `auto-${identity.id.split(',')[0]}`;
  const list = () => listFiles(folderOf(config), kind);
  const whole = () => list().filter(({ isPartial }) => !isPartial);
  const hourOf = (ms) => Math.floor(ms / HOUR_MS);

  const recent = whole().find(({ ms }) => hourOf(ms) === hourOf(clock.now()));
  const madeMs = recent?.ms ?? (await backUpAs(services, kind));
  await saveSetting(db, LAST_BACKUP, new Date(madeMs).toISOString());
  const abandoned = list().filter(({ isPartial, ms }) => isPartial && madeMs - ms > DAY_MS);
  for (const { file } of [...surplusOf(whole()), ...abandoned]) rmSync(file, { force: true });
};

export const backUpBeforeUpgrade = async (services) => {
  if (!isAutomatic(services.config) || !(await awaitsUpgrade(services.db))) return;
  await backUpAs(services, 'before-upgrade').catch((error) => {
    throw new Refusal(
      'backup_failed',
      `The database was not upgraded, because it could not be backed up first: ${error.message}\n` +
        'Name another folder with --backup-dir, or back it up yourself and add --backups off.',
    );
  });
};
