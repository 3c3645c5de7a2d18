import { decimal } from '../../server/erp/connectors/tryton/rpc.js';
import { startTryton } from '../tryton.js';
import { trytonBooks } from '../tryton/books.js';
import { startLinkedServer } from './linkedServer.js';

/** `through(url)` may give another address for the server to reach Tryton by. */
export const startWithTryton = async ({ series, through = (url) => url, ...options } = {}) => {
  const tryton = await startTryton(series);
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
    return { product: product.id, [tryton.admin.unitField()]: product.default_uom, quantity, ...route };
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
    changePassword: (login, password) => edit('res.user', [['login', '=', login]], { password }),
    addToCustomerOrder: async (qty) => {
      const { admin } = tryton;
      const [order] = await admin.find(
        'stock.shipment.out',
        [['state', '=', 'waiting']],
        ['outgoing_moves.quantity'],
      );
      const [{ id, quantity }] = order['outgoing_moves.'];
      await admin.run('stock.shipment.out', 'draft', [order.id]);
      await admin.run('stock.move', 'write', [id], { quantity: quantity + Number(qty) });
      await admin.run('stock.shipment.out', 'wait', [order.id]);
    },
    addCustomer: async () => {
      const [product] = await tryton.admin.search('product.product', [['code', '=', 'SOAP']]);
      const lines = [['create', [{ product, formula: '1.80' }]]];
      return tryton.admin.create('party.party', {
        name: 'Trade customer',
        addresses: [['create', [{ city: 'Lyon' }]]],
        credit_limit_amount: decimal('500'),
        sale_price_list: await tryton.admin.create('product.price_list', { name: 'Trade', lines }),
      });
    },
    stop: async () => {
      await server.stop();
      await tryton.close();
    },
  };
};
