import { decimal } from '../../server/erp/connectors/tryton/rpc.js';
import { startTryton } from '../tryton.js';
import { trytonBooks } from '../tryton/books.js';
import { startLinkedServer } from './linkedServer.js';

/** `through(url)` may give another address for the server to reach Tryton by. */
export const startWithTryton = async ({ through = (url) => url, ...options } = {}) => {
  const tryton = await startTryton();
  const config = { ...tryton.settings, erpUrl: await through(tryton.url) };
  const { server, exchange } = await startLinkedServer(config, options);
  const edit = async (model, domain, values) => {
    const ids = await tryton.admin.search(model, domain, { active_test: false });
    await tryton.admin.run(model, 'write', ids, values);
  };
  const place = async (code) => (await tryton.admin.search('stock.location', [['code', '=', code]]))[0];
  const move = async (sku, quantity, from, to) => {
    const [product] = await tryton.admin.find('product.product', [['code', '=', sku]], ['default_uom']);
    const route = { from_location: await place(from), to_location: await place(to) };
    return { product: product.id, uom: product.default_uom, quantity, ...route };
  };

  return {
    server,
    tryton,
    place,
    move,
    moveByHand: async (...what) =>
      tryton.admin.run('stock.move', 'do', [await tryton.admin.create('stock.move', await move(...what))]),
    config,
    edit,
    books: trytonBooks(tryton.admin),
    exchange,
    stopErp: () => tryton.stop(),
    startErp: () => tryton.start(),
    disableUser: (login) => edit('res.user', [['login', '=', login]], { active: false }),
    sellSoapAtThreeEuros: () =>
      edit('product.template', [['name', '=', 'Soap']], { list_price: decimal('2.5') }),
    stop: async () => {
      await server.stop();
      await tryton.close();
    },
  };
};
