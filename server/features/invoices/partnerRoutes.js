import { Type } from '@sinclair/typebox';
import { Refusal } from '../../../rules/index.js';
import { CURSOR_PATTERN, parseCursor, refuseLostCursor, toCursor } from '../../core/feed/epochs.js';
import { bearerToken } from '../../core/http/access.js';
import { PAGE_ROWS, pageOf, pageQuery } from '../../core/http/paging.js';
import { getStore } from '../../core/db/stores.js';
import { readConsumerTotals } from './consumerTotals.js';
import { documentsAfter } from './documents.js';
import { readFile } from './files.js';
import { findPartner } from './partners.js';
import { consumerTotalsSchema, FileParams, StoreParams, Summary, toSummary } from './schemas.js';

export const partnerRoutes = (api, services) => {
  const { db } = services;

  const onRequest = async (request) => {
    const token = bearerToken(request);
    const partner = token && (await findPartner(db, token));
    if (!partner) throw new Refusal('unauthorized', 'This route needs a partner token');
    if (!partner.storeIds.includes(request.params.id))
      throw new Refusal('forbidden', 'This token is not for this store');
  };

  // `public` only turns the check of staff sessions off. No staff token passes `onRequest`.
  const get = (path, schema, handler) =>
    api.get(
      `/partner/stores/:id/${path}`,
      {
        schema: {
          ...schema,
          description: 'Needs a token from `warehouse-pos partner create`.',
          security: [{ bearer: [] }],
        },
        config: { access: 'public' },
        onRequest,
      },
      handler,
    );

  get(
    'documents',
    {
      summary: "Read a store's invoices and credit notes after a cursor, oldest first",
      params: StoreParams,
      querystring: Type.Object({
        cursor: Type.Optional(
          Type.String({ pattern: CURSOR_PATTERN, description: 'a cursor that this route issued' }),
        ),
        limit: pageQuery.limit,
      }),
      response: { 200: pageOf('documents', Summary) },
    },
    async ({ params, query: { cursor = null, limit = PAGE_ROWS } }) => {
      await refuseLostCursor(db, cursor, params.id);
      const found = await documentsAfter(db, params.id, cursor ? parseCursor(cursor).seq : 0, limit + 1);
      const rows = found.slice(0, limit);
      const last = rows.at(-1);
      return {
        documents: rows.map(({ document }) => toSummary(document)),
        cursor: last ? toCursor(last.epoch, last.seq) : cursor,
        hasMore: found.length > limit,
      };
    },
  );

  get(
    'documents/:number/:format',
    { summary: 'Download an invoice or a credit note', params: FileParams },
    async ({ params }, reply) => {
      const { name, mimeType, base64 } = await readFile(services, params.id, params);
      reply.type(mimeType).header('content-disposition', `attachment; filename="${name}"`);
      return Buffer.from(base64, 'base64');
    },
  );

  get('consumer-totals', consumerTotalsSchema, async ({ params, query }) =>
    readConsumerTotals(db, await getStore(db, params.id), query),
  );
};
