import { Refusal } from '../../../rules/index.js';
import { readHead } from '../../core/ledger/chain.js';
import seals from '../../core/seals/index.js';
import { resolvedSeals } from '../../core/seals/resolved.js';
import { listStores } from '../../core/db/stores.js';
import { subcommand, withOpenServices } from '../context.js';

const verify = async (services) => {
  const stores = await listStores(services.db);
  // A mistyped folder opens as an empty database, which must not pass for a sound one.
  if (stores.length === 0)
    throw new Refusal('store_not_found', 'This database has no store, so nothing was verified.');

  // Seals go first: they name the record, where the other checks see only its effects.
  const features = [seals, ...services.registry.features.filter((feature) => feature !== seals)];
  let count = 0;
  for (const feature of features) {
    for (const problem of (await feature.verify?.(services)) ?? []) {
      console.log(problem);
      count += 1;
    }
  }
  if (count > 0) throw new Refusal('unsound', 'Verification failed.');
  for (const { id } of stores) {
    const { place, hash } = await readHead(services.db, id);
    console.log(`Store ${id}: ${place} records, chain head ${hash}`);
    for (const seal of await resolvedSeals(services.db, id)) {
      console.log(
        `Store ${id}: a manager resolved ${seal.entity_type} ${seal.entity_id}, record ${seal.seq} of device ${seal.device_id}. See the activity log.`,
      );
    }
  }
  console.log('Seals, totals and stock add up.');
};

export default (program) =>
  subcommand(
    program,
    'verify',
    'check that no record was altered, removed or is missing, and that totals and stock add up',
  ).action(withOpenServices(verify));
