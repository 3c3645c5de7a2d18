import { Type } from '@sinclair/typebox';
import { ACCESS, isZero, Refusal } from '../../../rules/index.js';
import { Id } from '../../../rules/schemas/common.js';
import { getStore } from '../../core/db/stores.js';
import { selectInStore } from '../../core/db/bulk.js';
import { inStore, storesOf } from '../../core/http/access.js';
import { pageOf, pageQuery, readPage } from '../../core/http/paging.js';
import { markOf, summaryOf } from './counting.js';
import { withValues } from './losses.js';

// A count that was stored without a summary has all its lines read to make one.
const PAGE_COUNTS = 20;

const Count = Type.Object({ id: Id, storeId: Id }, { additionalProperties: true });

const readCount = async (db, storeId, id) => {
  const row = await selectInStore(db, 'counts', storeId)
    .select(['record', 'summary'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row?.record) throw new Refusal('count_not_found', 'No such count has been submitted');
  const [store, record] = [await getStore(db, storeId), JSON.parse(row.record)];
  // The first release kept no values, so its counts are valued as of today.
  const lines = row.summary ? record.lines : await withValues(db, store, record.lines, 'bookedQty');
  return { summary: summaryOf(store, { ...record, lines }), lines };
};

export const countRoutes = (api, { db }) => {
  api.get(
    '/counts',
    {
      schema: {
        summary: 'Submitted counts with the value of their variances, the latest first',
        querystring: Type.Object({ storeId: Type.Optional(Id), ...pageQuery }),
        response: { 200: pageOf('counts', Count) },
      },
      config: { access: { roles: ACCESS.management } },
    },
    async (request) => {
      const select = db
        .selectFrom('counts')
        .select(['seq', 'store_id', 'id', 'summary'])
        .where('store_id', 'in', storesOf(request, request.query.storeId))
        .where('status', '=', 'submitted');
      const { rows, ...page } = await readPage(select, ['seq', 'store_id'], {
        limit: PAGE_COUNTS,
        ...request.query,
      });
      const counts = [];
      for (const { store_id: storeId, id, summary } of rows) {
        counts.push(summary ? JSON.parse(summary) : (await readCount(db, storeId, id)).summary);
      }
      return { counts, ...page };
    },
  );

  api.get(
    '/stores/:id/counts/:countId',
    {
      schema: {
        summary: 'A submitted count, with each line that has a variance or a mark',
        params: Type.Object({ id: Id, countId: Id }),
        response: { 200: Count },
      },
      config: inStore(ACCESS.management),
    },
    async ({ params }) => {
      const { summary, lines } = await readCount(db, params.id, params.countId);
      const shown = lines.filter(({ variance, disturbed }) => !isZero(variance) || disturbed);
      return {
        ...summary,
        lines: shown.map((line) => {
          const { productId, locationId, expectedQty, countedQty, variance, value } = line;
          return { productId, locationId, expectedQty, countedQty, variance, value, mark: markOf(line) };
        }),
      };
    },
  );
};
