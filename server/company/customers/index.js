import { Type } from '@sinclair/typebox';
import { ACCESS, LIMITS, Refusal } from '../../../rules/index.js';
import { Customer, PriceList } from '../../../rules/schemas/balances.js';
import { Id } from '../../../rules/schemas/common.js';
import { writeStore } from '../../core/db/writeStore.js';
import { recordSource } from '../../core/feed/tableSource.js';
import { inStore } from '../../core/http/access.js';
import { authorOf, ownerOf, Version, withVersion } from '../../core/http/editing.js';
import { pageOf, pageQuery, readPage } from '../../core/http/paging.js';
import { changeCustomer, findCustomer } from './customers.js';
import { demo } from './demo.js';
import { changePriceList, getPriceList, listPriceLists, removePriceList } from './priceLists.js';

const Record = Type.Object({}, { additionalProperties: true });
const StoreParams = Type.Object({ id: Id });
const RecordParams = Type.Object({ id: Id, recordId: Id });
const withItsVersion = ({ properties }) => Type.Object({ ...properties, version: Version });

// They belong to the company. The store in the address is the one whose activity log keeps the change.
const routes = (api, services) => {
  const { db } = services;
  const options = (summary, schema) => ({
    schema: { summary, params: RecordParams, response: { 200: Record }, ...schema },
    config: inStore(ACCESS.management),
  });
  const changing = (change) => async (request) => {
    const { id, recordId } = request.params;
    const changed = await writeStore(services, id, (write) =>
      change(write, { ...request.body, id: recordId }, authorOf(request)),
    );
    return changed ? withVersion(changed) : {};
  };

  api.get(
    '/stores/:id/customers',
    options("List the company's customers, the last changed first", {
      params: StoreParams,
      querystring: Type.Object(pageQuery),
      response: { 200: pageOf('customers', Record) },
    }),
    async ({ query }) => {
      const { rows, ...page } = await readPage(db.selectFrom('customers').selectAll(), ['seq'], query);
      return { customers: rows.map(({ record }) => withVersion(JSON.parse(record))), ...page };
    },
  );
  api.get('/stores/:id/customers/:recordId', options('Read a customer'), async ({ params }) => {
    const customer = await findCustomer(db, params.recordId);
    if (!customer) throw new Refusal('customer_not_found', 'There is no such customer');
    return withVersion(customer);
  });
  api.put(
    '/stores/:id/customers/:recordId',
    options('Add or change a customer', { body: withItsVersion(Customer) }),
    changing(changeCustomer),
  );

  api.get(
    '/stores/:id/price-lists',
    options('List the price lists, without their prices', { params: StoreParams }),
    async () => ({
      priceLists: await listPriceLists(db),
      ownedBy: ownerOf(services, 'priceLists'),
      customersOwnedBy: ownerOf(services, 'customers'),
    }),
  );
  api.get('/stores/:id/price-lists/:recordId', options('Read a price list'), async ({ params }) =>
    withVersion(await getPriceList(db, params.recordId)),
  );
  api.put(
    '/stores/:id/price-lists/:recordId',
    {
      ...options('Add or replace a price list', { body: withItsVersion(PriceList) }),
      bodyLimit: LIMITS.pageBytes,
    },
    changing(changePriceList),
  );
  api.post(
    '/stores/:id/price-lists/:recordId/remove',
    options('Remove a price list that no customer has', { body: Type.Object({ version: Version }) }),
    changing(removePriceList),
  );
};

export default {
  routes,
  demo,
  companyFeed: {
    customers: recordSource('customers'),
    listPrices: recordSource('list_prices'),
    priceLists: recordSource('price_lists'),
  },
  feedRoles: { customers: ACCESS.till, listPrices: ACCESS.till, priceLists: ACCESS.till },
};
