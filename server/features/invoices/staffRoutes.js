import { Type } from '@sinclair/typebox';
import { ACCESS, hasRole, Refusal, toBuyer } from '../../../rules/index.js';
import { Id } from '../../../rules/schemas/common.js';
import { inStore } from '../../core/http/access.js';
import { getStore } from '../../core/db/stores.js';
import { writeStore } from '../../core/db/writeStore.js';
import { readConsumerTotals } from './consumerTotals.js';
import { documentsOfSale } from './documents.js';
import { readFile } from './files.js';
import { issueInvoice } from './issue.js';
import { consumerTotalsSchema, EncodedFile, FileParams, Party, Summary, toSummary } from './schemas.js';

const SALE_INVOICE = '/stores/:id/sales/:saleId/invoice';

const ofSale = {
  params: Type.Object({ id: Id, saleId: Id }),
  response: { 200: Type.Object({ documents: Type.Array(Summary) }) },
};

export const staffRoutes = (api, services) => {
  const { db } = services;
  const config = inStore(ACCESS.history);
  const listDocuments = async ({ params }) => ({
    documents: (await documentsOfSale(db, params.id, params.saleId)).map(toSummary),
  });

  api.get(
    SALE_INVOICE,
    { schema: { summary: "List a sale's invoice and credit notes", ...ofSale }, config },
    listDocuments,
  );

  api.post(
    SALE_INVOICE,
    {
      schema: {
        summary: 'Issue the invoice of a sale to a business',
        description:
          'The same buyer again changes nothing. `neverInvoiced` lets a manager invoice a sale from before a restore.',
        body: Type.Object({ buyer: Party, neverInvoiced: Type.Optional(Type.Boolean()) }),
        ...ofSale,
      },
      config,
    },
    async (request) => {
      const { params, body, user, deviceId } = request;
      if (body.neverInvoiced && !hasRole(user, ACCESS.management)) {
        throw new Refusal('forbidden', 'Only a manager may send neverInvoiced');
      }
      const asked = {
        saleId: params.saleId,
        buyer: toBuyer(body.buyer),
        neverInvoiced: body.neverInvoiced,
        author: { userId: user.id, deviceId },
      };
      await writeStore(services, params.id, (write) => issueInvoice(write, asked));
      return listDocuments(request);
    },
  );

  api.get(
    '/stores/:id/invoices/:number/:format',
    {
      schema: {
        summary: 'Read an invoice or a credit note as a file in JSON',
        params: FileParams,
        response: { 200: EncodedFile },
      },
      config,
    },
    ({ params }) => readFile(services, params.id, params),
  );

  api.get(
    '/stores/:id/consumer-totals',
    { schema: consumerTotalsSchema, config: inStore(ACCESS.management) },
    async ({ params, query }) => readConsumerTotals(db, await getStore(db, params.id), query),
  );
};
