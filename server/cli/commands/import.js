import { labelToName } from '@exodus/bytes/encoding.js';
import { InvalidArgumentError, Option } from 'commander';
import { DATE_ORDERS } from '../../import/dates.js';
import { COLUMNS, headingOf } from '../../import/headings.js';
import { importFile } from '../../import/importFile.js';
import { DECIMAL_MARKS } from '../../import/numbers.js';
import { storageOptions, withServices } from '../context.js';

const parseEncoding = (label) => {
  if (!labelToName(label)) throw new InvalidArgumentError('Try utf-8, windows-1252, macintosh or utf-16.');
  return label;
};

export default (program) => {
  const group = program
    .command('import')
    .description('read a catalog, deliveries or pick orders from CSV or xlsx');
  const command = (kind, description) =>
    storageOptions(
      group.command(`${kind} <file>`).description(description).requiredOption('--store <id>', 'the store'),
    )
      .option('--check', 'name the bad rows, and save nothing')
      .option('--encoding <name>', 'of a CSV file that is not UTF-8, such as windows-1252', parseEncoding)
      .option('--sheet <name>', 'of a workbook that has several tables')
      .addOption(
        new Option('--decimal <mark>', 'settles what 1.234 means').choices(Object.keys(DECIMAL_MARKS)),
      )
      .addHelpText(
        'after',
        `\nHeadings, also in French:\n${Object.keys(COLUMNS[kind])
          .map((field) => `  ${headingOf(kind, field)}`)
          .join('\n')}`,
      )
      .action((file, options) =>
        withServices(options, async (services) => {
          console.log((await importFile(services, kind, file, options, console.error)).join('\n'));
        }),
      );

  command('catalog', 'add and change products, with their opening stock').option(
    '--own-barcodes',
    'accept numbers that have no GS1 check digit',
  );
  command('deliveries', 'announce deliveries, one row for each line').addOption(
    new Option('--dates <order>', 'settles what 01/02/2027 means').choices(DATE_ORDERS),
  );
  command('pick-orders', 'announce orders to pick, one row for each line');
};
