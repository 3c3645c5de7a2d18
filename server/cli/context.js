import { PATIENT_TIMEOUTS } from '../core/db/open.js';
import { parseDatabaseUrl } from '../core/db/postgresTools.js';
import { createLog } from '../core/log.js';
import { openServices } from '../services.js';
import { setting } from '../core/setting.js';

/** Adds a command, with the options that name its database. */
export const subcommand = (parent, usage, description) =>
  parent
    .command(usage)
    .description(description)
    .addOption(setting('--data <dir>', 'folder of the SQLite database').default('data'))
    .addOption(setting('--database-url <url>', 'PostgreSQL, in place of SQLite'))
    .addOption(
      setting('--backup-dir <dir>', 'folder of the automatic backups (default: backups, in the data folder)'),
    )
    .addOption(
      setting('--backups <mode>', 'off if you back up by other means')
        .choices(['auto', 'off'])
        .default('auto'),
    )
    // Not as the option's parser, whose complaint would quote the password.
    .hook('preAction', (ran) => void (ran.opts().databaseUrl && parseDatabaseUrl(ran.opts().databaseUrl)));

export const commandLog = () => createLog('warn', process.stderr);

/** Runs a command's work on the database that its options name. */
export const withServices = async ({ data, databaseUrl, backupDir, backups }, work) => {
  const services = await openServices(
    { data, databaseUrl, backupDir, backups, timeouts: PATIENT_TIMEOUTS },
    { log: commandLog() },
  );
  try {
    return await work(services);
  } finally {
    await services.close();
  }
};

/** A command's action: `work(services, ...arguments, options)`. */
export const withOpenServices =
  (work) =>
  (...args) =>
    withServices(args.at(-2), (services) => work(services, ...args));
