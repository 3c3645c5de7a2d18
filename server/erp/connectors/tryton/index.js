import { LEDGER_KINDS } from '../../../../rules/index.js';
import { checkErpUrl, ERP_PASSWORD, ERP_URL, ERP_USER } from '../../options.js';
import { mirror } from './changes.js';
import { mapPlaces, readStores, readUsers, readWarehouses } from './company.js';
import { createOrderReader } from './orders.js';
import { postBuyer } from './postBuyer.js';
import { postCount } from './postCount.js';
import { postMoney } from './postMoney.js';
import { postPick } from './postPick.js';
import { postDelivery } from './postDelivery.js';
import { postSales } from './postSale.js';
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
  ['delivery', { goods: alone(postDelivery) }],
  ['pick', { goods: alone(postPick) }],
  ['count', { goods: alone(postCount) }],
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
    readStores: () => readStores(rpc),
    readUsers: () => readUsers(rpc, [['groups.name', 'ilike', 'POS %']]),
    readLocations: async () => {
      const places = await readPlaces();
      return places.shelves.map(places.toLocation);
    },
    readOrders: async () => readOrders(await readPlaces()),
    pullProducts: (request) => pullProducts(rpc, request),
    pullStock: async (request) => pullStock(rpc, await readPlaces(), request),
    postGoods: async (postings) => STEPS.get(postings[0].kind).goods?.(rpc, postings),
    postMoney: async (postings) => STEPS.get(postings[0].kind).money?.(rpc, postings),
  };
};

/** The connector for Tryton 6.0. */
export default {
  name: 'Tryton',
  options: [ERP_URL, ERP_USER, ERP_PASSWORD],
  signsIn: true,
  reads: ['stores', 'users', 'locations', 'products', 'stock', 'orders'],
  posts: [...STEPS.keys()],
  connect,
};
