import { restore } from '../../features/backups/restore.js';
import { backUp } from '../../core/db/backup.js';
import { commandLog, subcommand, withServices } from '../context.js';

export default (program) => {
  subcommand(program, 'backup <file>', 'copy the database, also while it is being served').action(
    async (file, options) => {
      await backUp(options, file);
      console.log(`Backed up to ${file}`);
    },
  );

  subcommand(program, 'restore <file>', 'put a backup in place; stop the server first')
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
