import { Refusal } from '../../../rules/index.js';
import { writeArchive } from '../../core/seals/archive.js';
import { storageOptions, withServices } from '../context.js';
import { namedStore, parseDay } from '../periods.js';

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

export default (program) =>
  storageOptions(program.command('archive'))
    .description("write a store's sealed records and totals for a period to a new folder")
    .requiredOption('--store <id>', 'the store')
    .requiredOption('--from <day>', 'first business day', parseDay)
    .requiredOption('--to <day>', 'last business day', parseDay)
    .requiredOption('--out <dir>', 'a folder that does not exist yet')
    .action((options) => withServices(options, (services) => archive(services, options)));
