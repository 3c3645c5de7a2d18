import { checkShape } from '../../../rules/index.js';
import { Id } from '../../../rules/schemas/common.js';
import { createPartner, listPartners, revokePartner } from '../../features/invoices/partners.js';
import { storageOptions, withServices } from '../context.js';
import { namedStore } from '../periods.js';

export default (program) => {
  const partner = program
    .command('partner')
    .description('give an accountant or an e-invoicing platform a token to read invoices and daily totals');
  const command = (usage, description) => storageOptions(partner.command(usage).description(description));

  command('create <name>', 'print a new token, this once')
    .requiredOption('--store <ids...>', 'the stores that it may read')
    .action((name, options) =>
      withServices(options, async (services) => {
        checkShape(Id, name, 'name');
        const storeIds = [...new Set(options.store)];
        for (const id of storeIds) await namedStore(services.db, id);
        console.log(await createPartner(services, name, storeIds));
      }),
    );
  command('revoke <name>', 'end a token at once').action((name, options) =>
    withServices(options, async (services) => {
      await revokePartner(services, name);
      console.log(`Revoked partner ${name}`);
    }),
  );
  command('list', 'list the partners and their stores').action((options) =>
    withServices(options, async ({ db }) => console.table(await listPartners(db))),
  );
};
