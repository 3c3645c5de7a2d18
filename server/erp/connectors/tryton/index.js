import { LEDGER_KINDS } from '../../../../rules/index.js';
import { refused } from '../../errors.js';
import { mirror } from './changes.js';
import { mapPlaces, readStores, readUsers, readWarehouses } from './company.js';
import { createOrderReader } from './orders.js';
import { postBuyer } from './postBuyer.js';
import { postCount } from './postCount.js';
import { postMoney } from './postMoney.js';
import { postPick } from './postPick.js';
import { postReceipt } from './postReceipt.js';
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
  ['receipt', { goods: alone(postReceipt) }],
  ['pick', { goods: alone(postPick) }],
  ['count', { goods: alone(postCount) }],
  ['invoice', { money: alone(postBuyer) }],
]);

const stepsOf = ([{ kind }]) => {
  if (STEPS.has(kind)) return STEPS.get(kind);
  throw refused(`The Tryton connector cannot post a ${kind}.`, { code: 'unknown_kind', name: kind });
};

/** The connector for Tryton 6.0. docs/erp-connectors.md describes each function. */
export const connectTryton = (settings) => {
  const rpc = createRpc(settings);
  const readLocations = mirror(
    rpc,
    'stock.location',
    [['type', 'in', ['warehouse', 'view', 'storage']]],
    ['name', 'code', 'parent', 'type'],
  );
  const readPlaces = async () => mapPlaces(await readWarehouses(rpc), await readLocations());
  const readOrders = createOrderReader(rpc);

  return {
    name: 'Tryton',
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
    postGoods: async (postings) => stepsOf(postings).goods?.(rpc, postings),
    postMoney: async (postings) => stepsOf(postings).money?.(rpc, postings),
  };
};
