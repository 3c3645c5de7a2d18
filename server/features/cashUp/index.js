import { Type } from '@sinclair/typebox';
import { ACCESS, PAYLOADS } from '../../../rules/index.js';
import { Day, Id } from '../../../rules/schemas/common.js';
import { inStore } from '../../core/http/access.js';
import { pageOf, pageQuery, readPage, whereGiven } from '../../core/http/paging.js';
import { reviewClosings, sealedRecords, storeCashMove, storeClosing } from './records.js';

const authorOf = ({ payload }) => payload.cashierId;

const routes = (api, { db }) =>
  api.get(
    '/stores/:id/closings',
    {
      schema: {
        summary: 'The Z reports of a store, newest first',
        params: Type.Object({ id: Id }),
        querystring: Type.Object({ date: Type.Optional(Day), closingId: Type.Optional(Id), ...pageQuery }),
        response: { 200: pageOf('closings', PAYLOADS.till_closing) },
      },
      config: inStore(ACCESS.management),
    },
    async ({ params, query }) => {
      const select = whereGiven(db.selectFrom('till_records').select(['id', 'created_at', 'record']), {
        store_id: params.id,
        entity_type: 'till_closing',
        business_day: query.date,
        id: query.closingId,
      });
      const { rows, ...page } = await readPage(select, ['created_at', 'id'], query);
      return { closings: rows.map(({ record }) => JSON.parse(record)), ...page };
    },
  );

export default {
  routes,
  jobs: [{ name: 'closing-review', everyMs: 5 * 60_000, run: reviewClosings }],
  sealed: { cash_move: sealedRecords('cash_move'), till_closing: sealedRecords('till_closing') },
  outbox: {
    cash_move: { roles: ACCESS.till, action: 'till.cash_moved', authorOf, apply: storeCashMove },
    till_closing: { roles: ACCESS.till, action: 'till.closed', authorOf, apply: storeClosing },
  },
};
