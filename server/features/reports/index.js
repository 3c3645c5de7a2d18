import { Type } from '@sinclair/typebox';
import { ACCESS, Refusal } from '../../../rules/index.js';
import { Currency, Day, Id } from '../../../rules/schemas/common.js';
import { readSnapshot } from '../../core/db/dialect.js';
import { getStores } from '../../core/db/stores.js';
import { storesOf } from '../../core/http/access.js';
import { readOwed } from '../balances/owed.js';
import { catchUp, catchUpAll } from './catchUp.js';
import { closingsReport } from './closings.js';
import { productsReport } from './products.js';
import { reorderReport } from './reorder.js';
import { salesReport } from './sales.js';

const DEFAULT_PRODUCTS = 100;
const PERIOD = { from: Day, to: Day };

const REPORTS = {
  sales: {
    summary: 'Takings by day and hour, VAT by rate, tenders and cashiers, over business days',
    query: PERIOD,
    readsSums: true,
    read: salesReport,
  },
  products: {
    summary: 'Turnover and margin by category, and the best sellers',
    query: { ...PERIOD, limit: Type.Integer({ minimum: 1, maximum: 1_000_000 }) },
    readsSums: true,
    read: productsReport,
  },
  closings: { summary: "Every till's Z reports, newest first", query: PERIOD, read: closingsReport },
  owed: {
    summary: "What is owed now on the company's accounts, gift cards and store credit",
    read: (db, { currency }) => readOwed(db, currency),
  },
  reorder: { summary: 'The products below their minimum stock, by supplier', read: reorderReport },
};

/** What a request asks about. Its stores share one currency, since two can't be added together. */
const scopeOf = async (db, request) => {
  const { storeId, currency, from = '1000-01-01', to = '2999-12-31', limit } = request.query;
  if (from > to) throw new Refusal('invalid', 'to must not be before from', { field: 'to' });
  const own = await getStores(db, storesOf(request, storeId));
  const stores = own.filter((store) => !currency || store.currency === currency);
  const currencies = [...new Set(stores.map((store) => store.currency))];
  if (currencies.length !== 1) {
    const used = [...new Set(own.map((store) => store.currency))].join(', ');
    throw new Refusal('invalid', `Give a storeId, or one currency among ${used}`, { field: 'currency' });
  }
  return { stores, currency: currencies[0], period: { from, to }, limit: limit ?? DEFAULT_PRODUCTS };
};

const routes = (api, services) => {
  for (const [name, { summary, query, readsSums, read }] of Object.entries(REPORTS)) {
    const schema = {
      summary,
      querystring: Type.Partial(Type.Object({ storeId: Id, currency: Currency, ...query })),
      response: { 200: Type.Object({}, { additionalProperties: true }) },
    };
    api.get(
      `/reports/${name}`,
      { schema, config: { access: { roles: ACCESS.management } } },
      async (request) => {
        const scope = await scopeOf(services.db, request);
        if (readsSums) for (const store of scope.stores) await catchUp(services, store);
        const report = await readSnapshot(services.db, (trx) => read(trx, scope));
        return { storeIds: scope.stores.map(({ id }) => id), currency: scope.currency, ...report };
      },
    );
  }
};

export default { routes, jobs: [{ name: 'report-sums', everyMs: 10_000, run: catchUpAll }] };
