import { Type } from '@sinclair/typebox';
import { ACCESS, LEDGER_KINDS, voucherKey } from '../../../rules/index.js';
import { Code, Day, Id, oneOf } from '../../../rules/schemas/common.js';
import { inStore, storesOf } from '../../core/http/access.js';
import { pageOf, pageQuery } from '../../core/http/paging.js';
import { entriesOfSale } from '../../core/ledger/entries.js';
import { unpaidCards } from '../cards/corrections.js';
import { saleHoldingVoucher } from '../sales/vouchers.js';
import { listDays, readDay } from './days.js';
import { listSales } from './listSales.js';

const Record = Type.Object({}, { additionalProperties: true });
const Entries = Type.Array(Type.Object({ kind: oneOf(LEDGER_KINDS), record: Record }));
const filters = (fields) => Type.Partial(Type.Object(fields));

const config = inStore(ACCESS.history);

const saleIdOfNumber = async (db, storeId, number) => {
  const rows = await db
    .selectFrom('ledger')
    .select(['store_id', 'sale_id'])
    .where('number', '=', number)
    .execute();
  return rows.find((row) => row.store_id === storeId)?.sale_id;
};

const routes = (api, { db }) => {
  api.get(
    '/sales',
    {
      schema: {
        summary: 'List sales, newest first, each with its payments, cancellations and returns',
        querystring: filters({ storeId: Id, date: Day, cashier: Id, customerId: Id, ...pageQuery }),
        response: { 200: pageOf('sales', Record) },
      },
      config: { access: { roles: ACCESS.history } },
    },
    (request) => listSales(db, storesOf(request, request.query.storeId), request.query),
  );

  api.get(
    '/stores/:id/ledger/days',
    {
      schema: {
        summary: 'List the business days that have ledger entries, with the position of the latest',
        params: Type.Object({ id: Id }),
        querystring: filters({ from: Day, to: Day }),
        response: {
          200: Type.Object({
            days: Type.Array(Type.Object({ day: Day, seq: Type.Integer() })),
            unpaidCards: Type.Array(Type.Object({ saleId: Type.String(), paymentId: Type.String() })),
          }),
        },
      },
      config,
    },
    async ({ params, query }) => ({
      days: await listDays(db, params.id, query),
      unpaidCards: (await unpaidCards(db, params.id)).map(({ record, paymentId }) => ({
        saleId: record.id,
        paymentId,
      })),
    }),
  );

  api.get(
    '/stores/:id/ledger/days/:day',
    {
      schema: {
        summary: "Read a business day's ledger entries after a position",
        params: Type.Object({ id: Id, day: Day }),
        querystring: filters({ after: Type.Integer({ minimum: 0, maximum: Number.MAX_SAFE_INTEGER }) }),
        response: { 200: Type.Object({ entries: Entries, seq: Type.Integer(), hasMore: Type.Boolean() }) },
      },
      config,
    },
    ({ params, query }) => readDay(db, params.id, params.day, query.after),
  );

  api.get(
    '/stores/:id/ledger/sale',
    {
      schema: {
        summary:
          'Read one sale, by id, by receipt number or by a voucher that paid it, with its cancellations and returns',
        params: Type.Object({ id: Id }),
        querystring: filters({ saleId: Id, number: Code, voucher: Code }),
        response: { 200: Type.Object({ entries: Entries }) },
      },
      config,
    },
    async ({ params, query: { saleId, number, voucher } }) => {
      const id =
        saleId ??
        (number && (await saleIdOfNumber(db, params.id, number))) ??
        (voucher && (await saleHoldingVoucher(db, voucherKey(voucher), params.id))?.id);
      return { entries: id ? await entriesOfSale(db, params.id, id) : [] };
    },
  );
};

export default { routes };
