import { odooBooks } from '../odoo/books.js';
import { startOdoo } from '../odoo/start.js';
import { startLinkedServer } from './linkedServer.js';

/** `through(url)` may give another address for the server to reach Odoo by. */
export const startWithOdoo = async ({ through = (url) => url, ...options } = {}) => {
  const odoo = await startOdoo();
  const { admin } = odoo;
  const config = { ...odoo.settings, erpUrl: await through(odoo.url) };
  const { server, exchange } = await startLinkedServer(config, options);
  const one = async (model, field, value) =>
    (await admin.with({ active_test: false }).search(model, [[field, '=', value]]))[0];
  const edit = async (model, field, value, values) =>
    admin.write(model, [await one(model, field, value)], values);
  const add = async (model, values) => (await admin.create(model, [values]))[0];
  const productId = (sku) => one('product.product', 'default_code', sku);

  return {
    server,
    odoo,
    config,
    one,
    edit,
    add,
    productId,
    books: odooBooks(admin),
    exchange,
    stopErp: () => odoo.stop(),
    startErp: () => odoo.start(),
    disableUser: (login) => edit('res.users', 'login', login, { active: false }),
    changePassword: (login, password) => edit('res.users', 'login', login, { password }),
    sellSoapAtThreeEuros: () => edit('product.template', 'name', 'Soap', { list_price: 2.5 }),
    addToCustomerOrder: async (qty) => {
      const [line] = await admin.find('sale.order.line', [], ['product_uom_qty']);
      await admin.write('sale.order.line', [line.id], {
        product_uom_qty: line.product_uom_qty + Number(qty),
      });
    },
    addCustomer: async () => {
      const soap = {
        applied_on: '0_product_variant',
        product_id: await productId('SOAP'),
        fixed_price: 1.8,
      };
      const list = await add('product.pricelist', { name: 'Trade', sequence: 99, item_ids: [[0, 0, soap]] });
      const terms = { credit_limit: 500, specific_property_product_pricelist: list };
      return add('res.partner', { name: 'Trade customer', is_company: true, ...terms });
    },
    stop: async () => {
      await server.stop();
      await odoo.close();
    },
  };
};
