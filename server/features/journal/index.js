import { Type } from '@sinclair/typebox';
import { ACCESS, Refusal } from '../../../rules/index.js';
import { Day, Id } from '../../../rules/schemas/common.js';
import { getStore } from '../../core/db/stores.js';
import { inStore } from '../../core/http/access.js';
import { setting } from '../../core/setting.js';
import { readAccounts } from './accounts.js';
import { periodEntries } from './entries.js';
import { toFec } from './fec.js';

const routes = (api, { db, config }) =>
  api.get(
    '/stores/:id/journal',
    {
      schema: {
        summary: "The sales journal of the closings between two business days, in the FEC's columns",
        params: Type.Object({ id: Id }),
        querystring: Type.Object({ from: Day, to: Day }),
        response: { 200: Type.Object({ name: Type.String(), text: Type.String() }) },
      },
      config: inStore(ACCESS.management),
    },
    async ({ params, query: { from, to } }) => {
      if (from > to) throw new Refusal('invalid', 'to must not be before from', { field: 'to' });
      const store = await getStore(db, params.id);
      const entries = await periodEntries(db, store, { from, to });
      return {
        name: `journal-${store.id}-${from}-${to}.txt`,
        text: toFec(entries, store, readAccounts(config.journalAccounts)),
      };
    },
  );

export default {
  routes,
  options: [setting('--journal-accounts <list>', 'account numbers, as in cash=531000,vat:5.5=445712')],
  // A mistyped setting stops the start, and not the first closing.
  start: ({ config }) => void readAccounts(config.journalAccounts),
};
