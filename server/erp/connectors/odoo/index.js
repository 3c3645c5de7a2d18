import { LEDGER_KINDS } from '../../../../rules/index.js';
import { groupBy } from '../../../core/lists.js';
import { checkErpUrl, ERP_PASSWORD, ERP_URL } from '../../options.js';
import { createApi, SIGN_IN_TIMEOUT_MS } from './api.js';
import { remembered } from './changes.js';
import { checkAccess, checkCompany } from './check.js';
import { LOCATIONS, mapPlaces, readCompany, readUsers, toStore } from './company.js';
import { createPriceListReader, pullCustomers } from './customers.js';
import { missing } from './names.js';
import { postPhoto, postRejections } from './notes.js';
import { createOrderReader } from './orders.js';
import { postClosing } from './postClosing.js';
import { postInvoice } from './postInvoice.js';
import { postOrders } from './postOrders.js';
import { postArrival, postCount, postOperation, postSoldGoods } from './postStock.js';
import { postDelivery, postPick } from './postTransfer.js';
import { RULES } from './priceRules.js';
import { pullProducts, readPricing } from './products.js';
import { closePastSessions } from './sessions.js';
import { pullStock } from './stock.js';

const alone =
  (post) =>
  (warehouse, [posting], services) =>
    post(warehouse, posting, services);

const receive = (warehouse, posting) =>
  (posting.document.transfer ? postArrival : postDelivery)(warehouse, posting);

// Only ledger entries come several at a time.
const STEPS = new Map([
  ...LEDGER_KINDS.map((kind) => [kind, { goods: postSoldGoods, money: postOrders }]),
  ['delivery', { goods: alone(receive), money: alone(postRejections) }],
  ['photo', { money: alone(postPhoto) }],
  ['pick', { goods: alone(postPick) }],
  ['count', { goods: alone(postCount) }],
  ['stockOperation', { goods: alone(postOperation) }],
  ['invoice', { money: alone(postInvoice) }],
  ['closing', { money: alone(postClosing) }],
]);

const connect = ({ erpUrl: url, erpPassword: key }, services) => {
  checkErpUrl(url);
  const api = createApi({ url, key, signal: services.signal });
  const readLocations = remembered(...LOCATIONS);
  const readRules = remembered(...RULES);
  const readOrders = createOrderReader();
  const readPriceLists = createPriceListReader();
  // Each exchange begins with `readStores`, which renews this for its other stages.
  let company;
  let pricing;
  let productsSaved = 0;
  const readPlaces = async () => mapPlaces(company.warehouses, await readLocations(company.odoo));

  const post = (step) => async (postings) => {
    company ??= await readCompany(api);
    for (const [storeId, own] of groupBy(postings, ({ store }) => store.id)) {
      const warehouse = company.warehouses.find((each) => each.storeId === storeId);
      if (!warehouse) throw missing(storeId);
      await STEPS.get(own[0].kind)[step]?.(warehouse, own, services);
    }
  };

  return {
    authenticate: async ({ username, password }) => {
      const deadline = Date.now() + SIGN_IN_TIMEOUT_MS;
      const id = await api.checkPassword(username, password, deadline);
      if (!id) return null;
      return (await readUsers(api.until(deadline), [['id', '=', id]]))[0] ?? null;
    },
    readStores: async () => {
      company = await readCompany(api);
      pricing = undefined;
      return company.warehouses.map(toStore);
    },
    readUsers: () => readUsers(api),
    readLocations: async () => (await readPlaces()).locations,
    pullProducts: async ({ cursor, save }) => {
      pricing ??= await readPricing(company, readRules);
      const counted = (products) => {
        productsSaved += 1;
        return save(products);
      };
      return pullProducts(company, pricing, { cursor, save: counted });
    },
    pullCustomers: (request) => pullCustomers(company, request),
    readPriceLists: async () => {
      pricing ??= await readPricing(company, readRules);
      return readPriceLists(company, pricing, productsSaved);
    },
    pull: (link, stores) => closePastSessions(company, stores, services.clock.now()),
    pullStock: async (request) => pullStock(company, await readPlaces(), request),
    readOrders: async () => readOrders(company, await readPlaces()),
    postGoods: post('goods'),
    postMoney: post('money'),
    check: async () => {
      const findings = await checkAccess(api);
      return findings.length > 0 ? findings : checkCompany(await readCompany(api));
    },
  };
};

/** The connector for Odoo 19 Community. */
export default {
  name: 'Odoo',
  options: [ERP_URL, ERP_PASSWORD],
  signsIn: true,
  reads: ['stores', 'users', 'locations', 'products', 'customers', 'priceLists', 'stock', 'orders'],
  posts: [...STEPS.keys()],
  merges: 5000,
  storesAtOnce: 4,
  connect,
};
