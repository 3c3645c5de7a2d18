import { InvalidArgumentError, Option } from 'commander';
import { isMatch } from 'date-fns/isMatch';
import { Refusal } from '../../../rules/index.js';
import { namedStore } from '../../core/db/stores.js';
import { totalsCsv, writeArchive } from '../../core/seals/archive.js';
import { readTotals, SPANS } from '../../core/ledger/totals.js';
import { subcommand, withOpenServices } from '../context.js';

const parseDay = (text) => {
  if (text.length !== 10 || !isMatch(text, 'yyyy-MM-dd')) {
    throw new InvalidArgumentError('It must be a date such as 2026-07-14.');
  }
  return text;
};

const archive = async (services, { store: storeId, from, to, out }) => {
  if (from > to) throw new Refusal('invalid', '--from must not be after --to.');
  const store = await namedStore(services.db, storeId);
  const { counts, fingerprint, problems } = await writeArchive(services, store, { from, to, folder: out });
  const records = Object.values(counts).reduce((total, count) => total + count, 0);
  console.log(`Wrote ${records} records to ${out}\nFingerprint (SHA-256 of SHA256SUMS): ${fingerprint}`);
  if (problems.length > 0) {
    throw new Refusal(
      'unsound',
      `The store does not verify, and the manifest says so:\n${problems.join('\n')}`,
    );
  }
};

const totals = async (services, options) =>
  process.stdout.write(
    totalsCsv(await readTotals(services, await namedStore(services.db, options.store), options)),
  );

export default (program) => {
  subcommand(program, 'archive', "write a store's sealed records and totals for a period to a new folder")
    .requiredOption('--store <id>', 'the store')
    .requiredOption('--from <day>', 'first business day', parseDay)
    .requiredOption('--to <day>', 'last business day', parseDay)
    .requiredOption('--out <dir>', 'a folder that does not exist yet')
    .action(withOpenServices(archive));
  subcommand(
    program,
    'totals',
    "print a store's daily, monthly or yearly totals and its perpetual total, as CSV",
  )
    .requiredOption('--store <id>', 'the store')
    .addOption(new Option('--by <period>', 'one row for each').choices(Object.keys(SPANS)).default('day'))
    .option('--from <day>', 'first business day', parseDay)
    .option('--to <day>', 'last business day', parseDay)
    .action(withOpenServices(totals));
};
