import { LEDGER_KINDS } from '../../../../rules/index.js';
import { checkErpUrl, ERP_PASSWORD, ERP_URL, ERP_USER } from '../../options.js';
import { mirror } from './changes.js';
import { check } from './check.js';
import { mapPlaces, readStores, readUsers, readWarehouses } from './company.js';
import { pullCustomers } from './customers.js';
import { createOrderReader } from './orders.js';
import { postBuyer } from './postBuyer.js';
import { postMoney } from './postMoney.js';
import { postPick } from './postPick.js';
import { postDelivery } from './postDelivery.js';
import { postSales } from './postSale.js';
import { postArrival, postCount, postStockOperation } from './postStock.js';
import { createPriceListReader } from './priceLists.js';
import { pullProducts } from './products.js';
import { createRpc } from './rpc.js';
import { pullStock } from './stock.js';

// The device gives up after 15 s, and must hear before then that it may use its offline sign-in.
const SIGN_IN_TIMEOUT_MS = 10_000;

const alone =
  (post) =>
  (rpc, [posting]) =>
    post(rpc, posting);

// Only ledger entries come several at a time.
const STEPS = new Map([
  ...LEDGER_KINDS.map((kind) => [kind, { goods: postSales, money: postMoney }]),
  [
    'delivery',
    {
      goods: alone((rpc, posting) => (posting.document.transfer ? postArrival : postDelivery)(rpc, posting)),
    },
  ],
  ['pick', { goods: alone(postPick) }],
  ['count', { goods: alone(postCount) }],
  ['stockOperation', { goods: alone(postStockOperation) }],
  ['invoice', { money: alone(postBuyer) }],
]);

const connect = ({ erpUrl: url, erpUser: username, erpPassword: password }, { signal }) => {
  checkErpUrl(url);
  const rpc = createRpc({ url, username, password, signal });
  const readLocations = mirror(
    rpc,
    'stock.location',
    [['type', 'in', ['warehouse', 'view', 'storage']]],
    ['name', 'code', 'parent', 'type'],
  );
  const readPlaces = async () => mapPlaces(await readWarehouses(rpc), await readLocations());
  const readOrders = createOrderReader(rpc);

  return {
    authenticate: async ({ username, password }) => {
      const options = { deadline: Date.now() + SIGN_IN_TIMEOUT_MS };
      const id = await rpc.checkPassword(username, password, options);
      const [user] = id ? await readUsers(rpc, [['id', '=', id]], options) : [];
      return user ?? null;
    },
    check: () => check(rpc),
    readStores: () => readStores(rpc),
    readUsers: () => readUsers(rpc, [['groups.name', 'ilike', 'POS %']]),
    readLocations: async () => {
      const places = await readPlaces();
      return places.shelves.map(places.toLocation);
    },
    readOrders: async () => readOrders(await readPlaces()),
    pullProducts: (request) => pullProducts(rpc, request),
    pullCustomers: (request) => pullCustomers(rpc, request),
    readPriceLists: createPriceListReader(rpc),
    pullStock: async (request) => pullStock(rpc, await readPlaces(), request),
    postGoods: async (postings) => STEPS.get(postings[0].kind).goods?.(rpc, postings),
    postMoney: async (postings) => STEPS.get(postings[0].kind).money?.(rpc, postings),
  };
};

/** The connector for Tryton 6.0 and 7.0. */
export default {
  name: 'Tryton',
  options: [ERP_URL, ERP_USER, ERP_PASSWORD],
  signsIn: true,
  reads: ['stores', 'users', 'locations', 'products', 'priceLists', 'customers', 'stock', 'orders'],
  posts: [...STEPS.keys()],
  merges: 5000,
  storesAtOnce: 4,
  connect,
};
