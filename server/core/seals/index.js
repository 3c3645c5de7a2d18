import { Type } from '@sinclair/typebox';
import { ACCESS, TENDERS } from '../../../rules/index.js';
import { Day, fieldsOf, Id, oneOf } from '../../../rules/schemas/common.js';
import { inStore } from '../http/access.js';
import { getStore } from '../db/stores.js';
import { readTotals, SPANS } from '../ledger/totals.js';
import { verifySeals } from './verify.js';

const Period = Type.Object({
  period: Type.String(),
  ...fieldsOf('sales cancellations returns', Type.Integer()),
  ...fieldsOf('total tax', Type.String()),
  ...fieldsOf(TENDERS.join(' '), Type.Optional(Type.String())),
  ...fieldsOf('cashRounding perpetualTotal cardCorrections refundedTwice', Type.String()),
});

const routes = (api, services) => {
  api.get(
    '/stores/:id/totals',
    {
      schema: {
        summary: "Read a store's daily, monthly or yearly totals, with its perpetual total",
        params: Type.Object({ id: Id }),
        querystring: Type.Partial(Type.Object({ by: oneOf(Object.keys(SPANS)), from: Day, to: Day })),
        response: { 200: Type.Object({ currency: Type.String(), totals: Type.Array(Period) }) },
      },
      config: inStore(ACCESS.management),
    },
    async ({ params, query }) => {
      const store = await getStore(services.db, params.id);
      return { currency: store.currency, totals: await readTotals(services, store, query) };
    },
  );
};

export default { routes, verify: verifySeals };
