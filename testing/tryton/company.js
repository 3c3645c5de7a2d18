import { day, decimal } from '../../server/erp/connectors/tryton/rpc.js';
import { BARCODES, PASSWORD } from '../erp/company.js';

export { BARCODES, PASSWORD };

const findId = async (rpc, model, field, value) => (await rpc.search(model, [[field, '=', value]]))[0];

const createParty = (rpc, values) =>
  rpc.create('party.party', { ...values, addresses: [['create', [{ city: 'Lyon' }]]] });

/** Runs as an administrator who has no company yet, and so in a session of its own. */
export const createCompany = async (rpc) => {
  const currency = await rpc.create('currency.currency', { name: 'Euro', code: 'EUR', symbol: '€' });
  const party = await createParty(rpc, { name: 'Test company' });
  const company = await rpc.create('company.company', { party, currency });
  const admin = await findId(rpc, 'res.user', 'login', 'admin');
  await rpc.run('res.user', 'write', [admin], { companies: [['add', [company]]], company });
};

const createChart = async (rpc, company) => {
  const template = await findId(rpc, 'account.account.template', 'name', 'Minimal Account Chart');
  const [wizard] = await rpc.call('wizard.account.create_chart.create', []);
  const form = { account: { company, account_template: template } };
  await rpc.call('wizard.account.create_chart.execute', [wizard, form, 'create_account']);
  const rows = await rpc.find('account.account', [['name', 'like', 'Main %']], ['name']);
  const accounts = Object.fromEntries(rows.map(({ id, name }) => [name.slice(5).toLowerCase(), id]));
  await rpc.run('account.configuration', 'write', [1], {
    default_account_receivable: accounts.receivable,
    default_account_payable: accounts.payable,
    default_category_account_revenue: accounts.revenue,
    default_category_account_expense: accounts.expense,
  });
  const journal = await findId(rpc, 'account.journal', 'type', 'cash');
  const tenders = [
    'Cash',
    'Card',
    'Voucher',
    'Cheque',
    'Transfer',
    'Meal Voucher',
    'Store Credit',
    'Exchange',
  ];
  for (const name of [...tenders, 'Gift Card', 'Deposit'].map((each) => `POS ${each}`)) {
    const [account] = await rpc.run('account.account', 'copy', [accounts.cash], { name });
    await rpc.create('account.invoice.payment.method', {
      name,
      journal,
      debit_account: account,
      credit_account: account,
    });
  }
  return accounts;
};

const createFiscalYear = async (rpc, year) => {
  const sequence = async (model, type) =>
    rpc.create(model, {
      name: `${type} ${year}`,
      sequence_type: await findId(rpc, 'ir.sequence.type', 'name', type),
    });
  const invoices = await sequence('ir.sequence.strict', 'Invoice');
  const kinds = ['out_invoice', 'in_invoice', 'out_credit_note', 'in_credit_note'];
  const id = await rpc.create('account.fiscalyear', {
    name: String(year),
    start_date: day(`${year}-01-01`),
    end_date: day(`${year}-12-31`),
    post_move_sequence: await sequence('ir.sequence', 'Account Move'),
    invoice_sequences: [
      ['create', [Object.fromEntries(kinds.map((kind) => [`${kind}_sequence`, invoices]))]],
    ],
  });
  for (let month = 1; month <= 12; month += 1) {
    const [first, last] = [Date.UTC(year, month - 1, 1), Date.UTC(year, month, 0)].map((time) =>
      new Date(time).toISOString().slice(0, 10),
    );
    await rpc.create('account.period', {
      name: first,
      fiscalyear: id,
      start_date: day(first),
      end_date: day(last),
    });
  }
};

const createProducts = async (rpc, accounts) => {
  const category = async (name, rate) => {
    const tax = await rpc.create('account.tax', {
      name,
      description: name,
      type: 'percentage',
      rate: decimal(rate),
      invoice_account: accounts.tax,
      credit_note_account: accounts.tax,
    });
    return rpc.create('product.category', {
      name,
      accounting: true,
      account_revenue: accounts.revenue,
      account_expense: accounts.expense,
      customer_taxes: [['add', [tax]]],
    });
  };
  const [reduced, standard] = [await category('VAT 5.5%', '0.055'), await category('VAT 20%', '0.2')];
  const each = await findId(rpc, 'product.uom', 'name', 'Unit');
  const kilogram = await findId(rpc, 'product.uom', 'name', 'Kilogram');
  await rpc.run('product.uom', 'write', [kilogram], { rounding: 0.001, digits: 3 });

  const products = {};
  for (const [key, name, price, taxes, uom] of [
    ['coffee', 'Coffee 250 g', '3.981', reduced, each],
    ['soap', 'Soap', '2.075', standard, each],
    ['apples', 'Apples', '2.8341', reduced, kilogram],
  ]) {
    const template = await rpc.create('product.template', {
      name,
      type: 'goods',
      list_price: decimal(price),
      account_category: taxes,
      default_uom: uom,
      salable: true,
      sale_uom: uom,
      purchasable: true,
      purchase_uom: uom,
      products: [],
    });
    const product = await rpc.create('product.product', {
      template,
      suffix_code: key.toUpperCase(),
      cost_price: decimal('1'),
      identifiers: [['create', [{ type: 'ean', code: BARCODES[key] }]]],
    });
    products[key] = { product, uom };
  }
  return products;
};

const createWarehouses = async (rpc) => {
  const place = (name, code, parent) => rpc.create('stock.location', { name, code, parent, type: 'storage' });
  const warehouse = await findId(rpc, 'stock.location', 'code', 'WH');
  const storage = await findId(rpc, 'stock.location', 'code', 'STO');
  const lost = await findId(rpc, 'stock.location', 'type', 'lost_found');
  const floor = await place('Sales floor', 'FLOOR', storage);
  const bin = await place('Bin A-01', 'A-01', storage);
  await rpc.run('stock.location', 'write', [warehouse], {
    name: 'Shop',
    picking_location: floor,
    lost_found_location: lost,
  });
  const depot = await place('Depot storage', 'DEPOT');
  await rpc.create('stock.location', {
    name: 'Depot',
    code: 'DP',
    type: 'warehouse',
    input_location: await place('Depot input', 'DP-IN'),
    output_location: await place('Depot output', 'DP-OUT'),
    storage_location: depot,
    lost_found_location: lost,
  });
  return { warehouse, floor, bin, lost };
};

const createUsers = async (rpc, company, warehouse) => {
  const roles = ['POS Cashier', 'POS Receiver', 'POS Picker', 'POS Counter', 'POS Manager'];
  const stores = ['POS Store WH', 'POS Store DP'];
  for (const name of [...roles, ...stores]) await rpc.create('res.group', { name });
  const user = async (login, groups, values) =>
    rpc.create('res.user', {
      login,
      name: login,
      password: PASSWORD,
      company,
      companies: [['add', [company]]],
      groups: [['add', await rpc.search('res.group', [['name', 'in', groups]])]],
      ...values,
    });
  await user('cashier', ['POS Cashier', 'POS Store WH'], { warehouse });
  await user('manager', [...roles, ...stores]);
  await user('accountant', ['Account'], { warehouse });
  await user('pos', ['Sales', 'Stock', 'Stock Force Assignment', 'Account']);
};

const createOrder = async (rpc, model, values, lines) => {
  const [{ addresses }] = await rpc.read('party.party', [values.party], ['addresses']);
  const id = await rpc.create(model, {
    ...values,
    invoice_address: addresses[0],
    ...(model === 'sale.sale' && { shipment_address: addresses[0] }),
    invoice_method: 'manual',
    lines: [
      [
        'create',
        lines.map(([{ product, uom }, quantity]) => ({
          product,
          unit: uom,
          quantity,
          unit_price: decimal('1'),
        })),
      ],
    ],
  });
  await rpc.run(model, 'quote', [id]);
  await rpc.run(model, 'confirm', [id]);
};

/** A small company, set up as docs/erp-tryton.md asks, with stock, a purchase, a customer's order and an internal one. */
export const fillCompany = async (rpc, year) => {
  const company = await rpc.companyId();
  const accounts = await createChart(rpc, company);
  for (const offset of [-1, 0, 1]) await createFiscalYear(rpc, year + offset);
  const { coffee, soap, apples } = await createProducts(rpc, accounts);
  const { warehouse, floor, bin, lost } = await createWarehouses(rpc);
  await createUsers(rpc, company, warehouse);
  await createParty(rpc, { name: 'Till customers', code: 'POS' });

  const move = ({ product, uom }, quantity, from, to) => ({
    product,
    [rpc.unitField()]: uom,
    quantity,
    from_location: from,
    to_location: to,
  });
  const opening = await rpc.run('stock.move', 'create', [
    move(coffee, 12, lost, floor),
    move(soap, 20, lost, floor),
    move(apples, 8.5, lost, floor),
    move(soap, 40, lost, bin),
  ]);
  await rpc.run('stock.move', 'do', opening);

  const supplier = await createParty(rpc, { name: 'Test supplier' });
  await createOrder(rpc, 'purchase.purchase', { party: supplier, warehouse, reference: 'BL-1001' }, [
    [coffee, 10],
  ]);
  const customer = await createParty(rpc, { name: 'Test customer' });
  await createOrder(rpc, 'sale.sale', { party: customer, warehouse, reference: 'WEB-2001' }, [[soap, 5]]);
  const refill = await rpc.create('stock.shipment.internal', {
    reference: 'REFILL-3001',
    from_location: bin,
    to_location: floor,
    moves: [['create', [move(soap, 6, bin, floor)]]],
  });
  await rpc.run('stock.shipment.internal', 'wait', [refill]);
};
