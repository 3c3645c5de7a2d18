import { checkShape } from '../../../rules/index.js';
import { Id } from '../../../rules/schemas/common.js';
import { namedStore } from '../../core/db/stores.js';
import { createPartner, listPartners, revokePartner } from '../../features/invoices/partners.js';
import { subcommand, withOpenServices } from '../context.js';

const create = async (services, name, options) => {
  checkShape(Id, name, 'name');
  const storeIds = [...new Set(options.store)];
  for (const id of storeIds) await namedStore(services.db, id);
  console.log(await createPartner(services, name, storeIds));
};

const revoke = async (services, name) => {
  await revokePartner(services, name);
  console.log(`Revoked partner ${name}`);
};

const list = async ({ db }) => console.table(await listPartners(db));

export default (program) => {
  const partner = program
    .command('partner')
    .description('give an accountant or an e-invoicing platform a token to read invoices and daily totals');
  subcommand(partner, 'create <name>', 'print a new token, this once')
    .requiredOption('--store <ids...>', 'the stores that it may read')
    .action(withOpenServices(create));
  subcommand(partner, 'revoke <name>', 'end a token at once').action(withOpenServices(revoke));
  subcommand(partner, 'list', 'list the partners and their stores').action(withOpenServices(list));
};
