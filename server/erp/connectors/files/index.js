import { access, constants } from 'node:fs/promises';
import { resolve } from 'node:path';
import { LEDGER_KINDS } from '../../../../rules/index.js';
import { setting } from '../../../core/setting.js';
import { readAccounts } from '../../../features/journal/accounts.js';
import { unavailable } from '../../errors.js';
import { filesOf } from './documents.js';
import { watchIncoming } from './incoming.js';
import { openOutgoing } from './outgoing.js';

// A network folder comes and goes, so its failures are waited out like an ERP's.
const waitingOutTheFolder =
  (work) =>
  (...values) =>
    work(...values).catch((error) => {
      throw error.syscall ? unavailable(error.message) : error;
    });

const connect = ({ erpFolder, erpEncoding }, services) => {
  const folder = resolve(erpFolder);
  const accountOf = readAccounts(services.config.journalAccounts);
  const outgoing = openOutgoing(folder);
  return {
    pull: waitingOutTheFolder(watchIncoming(folder, { encoding: erpEncoding })),
    postGoods: waitingOutTheFolder(async (postings) => {
      for (const posting of postings) {
        const files = await filesOf(services.db, posting, accountOf);
        for (const file of files) await outgoing.sendOnce(posting, file);
      }
    }),
    postMoney: async () => {},
    check: () =>
      access(folder, constants.R_OK | constants.W_OK).then(
        () => [],
        () => [{ problem: `${folder} cannot be read and written.`, mend: 'Create it for this user.' }],
      ),
  };
};

/** For any ERP that reads and writes files. This server keeps the accounts, the catalog and the stock. */
export default {
  name: 'Files',
  options: [
    setting('--erp-folder <dir>', 'the folder that is shared with the ERP'),
    setting('--erp-encoding <name>', 'of the CSV files that it puts there').default('utf-8'),
  ],
  reads: [],
  posts: [...LEDGER_KINDS, 'closing', 'delivery', 'photo', 'pick', 'count', 'stockOperation'],
  connect,
};
