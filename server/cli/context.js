import { PATIENT_TIMEOUTS } from '../db/open.js';
import { createLog } from '../log.js';
import { openServices } from '../services.js';
import { setting } from './setting.js';

export const storageOptions = (command) =>
  command
    .addOption(setting('--data <dir>', 'folder of the SQLite database').default('data'))
    .addOption(setting('--database-url <url>', 'PostgreSQL, in place of SQLite'));

export const commandLog = () => createLog('warn', process.stderr);

/** Runs a command's work on the database that `storageOptions` named. */
export const withServices = async ({ data, databaseUrl }, work) => {
  const services = await openServices(
    { data, databaseUrl, timeouts: PATIENT_TIMEOUTS },
    { log: commandLog() },
  );
  try {
    return await work(services);
  } finally {
    await services.close();
  }
};
