import { backUp, restore } from '../../db/backup.js';
import { noteRestore } from '../../feed/restores.js';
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
    .option('--force', 'replace the database that is there')
    .action(async (file, options) => {
      await restore(options, file, commandLog());
      // Opening it starts new epochs, by which devices notice the restore.
      await withServices(options, noteRestore);
      console.log(`Restored from ${file}. Devices will send again what they kept.`);
    });
};
