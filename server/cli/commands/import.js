import { labelToName } from '@exodus/bytes/encoding.js';
import { InvalidArgumentError, Option } from 'commander';
import { fold } from '../../features/import/cells.js';
import { DATE_ORDERS } from '../../features/import/dates.js';
import { COLUMNS, fieldHeaded, headingOf } from '../../features/import/headings.js';
import { importFile } from '../../features/import/importFile.js';
import { DECIMAL_MARKS } from '../../features/import/numbers.js';
import { subcommand, withOpenServices } from '../context.js';

const parseEncoding = (label) => {
  if (!labelToName(label)) throw new InvalidArgumentError('Try utf-8, windows-1252, macintosh or utf-16.');
  return label;
};

const parseTaxRate = (text) => {
  const rate = text.replace(',', '.').replace(/ ?%$/, '');
  if (!/^(0|[1-9]\d?(\.\d{1,4})?)$/.test(rate) && !/^0[.,]\d{1,4} ?%$/.test(text)) {
    throw new InvalidArgumentError('Write a percentage, such as 20, 5.5 or 0.9%.');
  }
  return rate;
};

const columnParser = (kind) => (text, earlier) => {
  const [, heading, meaning = ''] = /^(.+)=([^=]+)$/.exec(text) ?? [];
  const field = fieldHeaded(kind, meaning);
  if (field || fold(meaning) === 'ignore') return { ...earlier, [heading]: field ?? null };
  const meanings = Object.keys(COLUMNS[kind])
    .map((each) => headingOf(kind, each))
    .join(', ');
  throw new InvalidArgumentError(`Write "HEADING=MEANING", with one of these: ${meanings}, ignore.`);
};

export default (program) => {
  const group = program
    .command('import')
    .description('read a catalog, customers, deliveries or pick orders from CSV, xlsx, xls or ods');
  const command = (kind, description) =>
    subcommand(group, `${kind} <file>`, description)
      .requiredOption('--store <id>', 'the store')
      .option('--check', 'show what would change, and save nothing')
      .option(
        '--column <heading=meaning>',
        'say what a column holds, or "ignore"; may be repeated',
        columnParser(kind),
      )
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
      .action(
        withOpenServices(async (services, file, { column: columns = {}, ...options }) => {
          const report = await importFile(services, kind, file, { ...options, columns }, console.error);
          console.log(report.join('\n'));
        }),
      );

  command('catalog', 'add and change products, with their opening stock')
    .option('--own-barcodes', 'accept numbers that have no GS1 check digit')
    .option('--tax-rate <percent>', 'for new products to which the file gives none', parseTaxRate)
    .option('--accept-price-jumps', 'save prices that more than triple, or fall by more than two thirds');
  command('customers', "add and change the company's trade customers");
  command('deliveries', 'announce deliveries, one row for each line').addOption(
    new Option('--dates <order>', 'settles what 01/02/2027 means').choices(DATE_ORDERS),
  );
  command('pick-orders', 'announce orders to pick, one row for each line');
};
