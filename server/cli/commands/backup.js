import { restore } from '../../features/backups/restore.js';
import { backUp } from '../../core/db/backup.js';
import { commandLog, storageOptions, withServices } from '../context.js';

export default (program) => {
  storageOptions(
    program.command('backup <file>').description('copy the database, also while it is being served'),
  ).action(async (file, options) => {
    await backUp(options, file);
    console.log(`Backed up to ${file}`);
  });

  storageOptions(
    program.command('restore <file>').description('put a backup in place; stop the server first'),
  )
    .option('--force', 'replace the database that is there, which is kept in the data folder')
    .action(async (file, options) => {
      await restore(options, file, {
        log: commandLog(),
        say: console.log,
        // The file is already the backup from before any upgrade.
        withServices: (work) => withServices({ ...options, backups: 'off' }, work),
      });
      console.log(`Restored from ${file}. Devices will send again what they hold.`);
    });
};
