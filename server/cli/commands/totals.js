import { Option } from 'commander';
import { totalsCsv } from '../../core/seals/archive.js';
import { readTotals, SPANS } from '../../core/ledger/totals.js';
import { storageOptions, withServices } from '../context.js';
import { namedStore, parseDay } from '../periods.js';

export default (program) =>
  storageOptions(program.command('totals'))
    .description("print a store's daily, monthly or yearly totals and its perpetual total, as CSV")
    .requiredOption('--store <id>', 'the store')
    .addOption(new Option('--by <period>', 'one row for each').choices(Object.keys(SPANS)).default('day'))
    .option('--from <day>', 'first business day', parseDay)
    .option('--to <day>', 'last business day', parseDay)
    .action((options) =>
      withServices(options, async ({ db }) => {
        process.stdout.write(totalsCsv(await readTotals(db, await namedStore(db, options.store), options)));
      }),
    );
