import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { toPlain } from '../../rules/index.js';
import { PASSWORD } from '../../testing/erp/company.js';
import { startWithOdoo } from '../../testing/erp/odoo.js';
import { openShop } from '../../testing/erp/shop.js';
import { checkErp } from './check.js';

let erp;
let shop;
let admin;

const addProduct = async (sku, values) =>
  erp.add('product.product', {
    name: sku,
    default_code: sku,
    list_price: 10,
    is_storable: true,
    available_in_pos: true,
    taxes_id: [await erp.one('account.tax', 'name', 'VAT 20 included')],
    ...values,
  });
const addList = (name, rules) =>
  erp.add('product.pricelist', { name, sequence: 99, item_ids: rules.map((rule) => [0, 0, rule]) });
const onProduct = (id, terms) => ({ applied_on: '0_product_variant', product_id: id, ...terms });
const percentOff = (percent) => ({ compute_price: 'percentage', percent_price: percent });
const notices = async () => (await shop.erp()).notices.map(({ name, cause }) => [name, cause.code]);

/** What Odoo itself would charge on a quotation. */
const quoted = async (list, product, qty) => {
  const order = await erp.add('sale.order', {
    partner_id: await erp.one('res.partner', 'name', 'Test customer'),
    pricelist_id: list,
  });
  const line = await erp.add('sale.order.line', {
    order_id: order,
    product_id: product,
    product_uom_qty: qty,
  });
  const [{ price_unit: price, discount }] = await admin.find(
    'sale.order.line',
    [['id', '=', line]],
    ['price_unit', 'discount'],
  );
  return (price * (1 - discount / 100)).toFixed(2);
};

before(async () => {
  erp = await startWithOdoo();
  admin = erp.odoo.admin;
  shop = await openShop(erp.server, 'manager', PASSWORD);
});
after(() => erp.stop());

test('the check passes a company that is ready, and names what another lacks', async () => {
  const problems = async () => (await checkErp(erp.config)).findings.map(({ problem }) => problem).join('\n');
  assert.equal(await problems(), '');
  await erp.edit('decimal.precision', 'name', 'Product Unit', { digits: 2 });
  await erp.edit('res.groups', 'name', 'POS store SHOP', { name: 'POS store SHOPP' });
  assert.match(await problems(), /cashier has no store[^]*rounds quantities to 2 decimals/);
  await erp.edit('decimal.precision', 'name', 'Product Unit', { digits: 3 });
  await erp.edit('res.groups', 'name', 'POS store SHOPP', { name: 'POS store SHOP' });

  const group = await admin.builtIn('purchase.group_purchase_user');
  await erp.edit('res.users', 'login', 'pos', { group_ids: [[3, group]] });
  assert.match(await problems(), /lacks the right "Purchase: User"/);
  await erp.edit('res.users', 'login', 'pos', { group_ids: [[4, group]] });
});

test('a storekeeper works in every warehouse of the company, and someone with no group nowhere', async () => {
  const addUser = async (login, group) =>
    erp.add('res.users', { name: login, login, password: PASSWORD, group_ids: [await admin.builtIn(group)] });
  await addUser('keeper', 'stock.group_stock_user');
  await addUser('clerk', 'base.group_user');
  const { user, stores } = await erp.server.signIn('keeper', { password: PASSWORD });
  assert.deepEqual([user.roles, stores.length], [['receiver', 'picker', 'counter'], 2]);
  await assert.rejects(erp.server.signIn('clerk', { password: PASSWORD }), { code: 'erp_no_access' });
});

test('variants, packagings, units, categories, services and lots come in', async () => {
  const size = await erp.add('product.attribute', {
    name: 'Size',
    value_ids: ['S', 'L'].map((name) => [0, 0, { name }]),
  });
  const values = await admin.search('product.attribute.value', [['attribute_id', '=', size]]);
  const apron = await erp.add('product.template', {
    name: 'Apron',
    list_price: 12,
    available_in_pos: true,
    taxes_id: [],
    attribute_line_ids: [[0, 0, { attribute_id: size, value_ids: values }]],
  });
  const category = await erp.add('product.category', { name: 'Dairy' });
  const milk = await addProduct('MILK', { categ_id: category, tracking: 'lot' });
  await addProduct('OIL', { uom_id: await admin.builtIn('uom.product_uom_litre') });
  await addProduct('WRAP', { type: 'service', is_storable: false });
  await erp.exchange();
  const six = await admin.builtIn('uom.product_uom_pack_6');
  await erp.add('product.uom', { product_id: milk, uom_id: six, barcode: '2000000000046' });
  const large = await admin.search('product.template.attribute.value', [
    ['product_tmpl_id', '=', apron],
    ['name', '=', 'L'],
  ]);
  await admin.write('product.template.attribute.value', large, { price_extra: 2.5 });
  await erp.exchange();

  const aprons = (await shop.feed()).products.filter(({ name }) => name.startsWith('Apron'));
  assert.deepEqual(
    aprons.map(({ name, price, taxRate, keepsStock }) => [name, price, taxRate, keepsStock]).sort(),
    [
      ['Apron (L)', '14.50', '0', false],
      ['Apron (S)', '12.00', '0', false],
    ],
  );
  const { packs, category: name } = await shop.product('MILK');
  assert.deepEqual([packs, name], [[{ barcode: '2000000000046', qty: '6' }], 'Dairy']);
  assert.equal((await shop.product('OIL')).unit, 'l');
  assert.equal((await shop.product('WRAP')).kind, 'service');
});

test("a store's price list gives Odoo's own prices, in that store alone", async () => {
  const [milk, oil, wrap] = await Promise.all(['MILK', 'OIL', 'WRAP'].map(erp.productId));
  const base = await addList('Base', [onProduct(wrap, { fixed_price: 7.77 })]);
  const list = await addList('Shelf', [
    {
      applied_on: '2_product_category',
      categ_id: await erp.one('product.category', 'name', 'Dairy'),
      ...percentOff(12.5),
    },
    onProduct(oil, { fixed_price: 8.4 }),
    onProduct(oil, { fixed_price: 1, date_end: '2020-01-01 00:00:00' }),
    onProduct(wrap, { ...percentOff(10), base: 'pricelist', base_pricelist_id: base }),
  ]);
  await erp.edit('pos.config', 'name', 'Shop', {
    use_pricelist: true,
    available_pricelist_ids: [list],
    pricelist_id: list,
  });
  await erp.exchange();
  for (const [sku, id, price] of [
    ['MILK', milk, '8.75'],
    ['OIL', oil, '8.40'],
    ['WRAP', wrap, '6.99'],
  ]) {
    assert.deepEqual([(await shop.product(sku)).price, await quoted(list, id, 1)], [price, price]);
  }
  const depot = shop.client.stores.find(({ name }) => name === 'Depot');
  const { products } = (await shop.client.get(`/stores/${depot.id}/catalog`)).data;
  assert.equal(products.find(({ sku }) => sku === 'MILK').price, '10.00');
});

test('a price or a tax that a till has no word for takes the product off sale, and is named until it is mended', async () => {
  const eco = await erp.add('account.tax', {
    name: 'Eco',
    amount_type: 'fixed',
    amount: 0.5,
    type_tax_use: 'sale',
  });
  await addProduct('LAMP', { taxes_id: [eco, await erp.one('account.tax', 'name', 'VAT 20 included')] });
  const pricelist_id = await erp.one('product.pricelist', 'name', 'Shelf');
  const rules = await admin.create('product.pricelist.item', [
    onProduct(await erp.productId('MILK'), {
      pricelist_id,
      compute_price: 'formula',
      price_surcharge: -0.01,
    }),
    onProduct(await erp.productId('OIL'), { pricelist_id, min_quantity: 5, fixed_price: 7 }),
  ]);
  await erp.exchange();
  assert.deepEqual(await notices(), [
    ['LAMP', 'odd_tax'],
    ['MILK', 'formula_price'],
    ['OIL', 'quantity_price'],
  ]);
  for (const sku of ['LAMP', 'MILK', 'OIL']) assert.equal((await shop.product(sku)).active, false);

  await admin.call('product.pricelist.item', 'unlink', { ids: rules });
  await erp.edit('product.product', 'default_code', 'LAMP', { active: false });
  await erp.edit('pos.config', 'name', 'Shop', { use_pricelist: false, pricelist_id: false });
  await erp.exchange();
  assert.deepEqual(await notices(), []);
  assert.equal((await shop.product('MILK')).price, '10.00');
});

test('a trade customer comes with their terms and price list, and a private person stays out', async () => {
  const milk = await erp.productId('MILK');
  const list = await addList('Cafés', [
    percentOff(5),
    onProduct(milk, { min_quantity: 12, fixed_price: 8.99 }),
  ]);
  await erp.add('res.partner', { name: 'Private person', customer_rank: 1 });
  await erp.add('res.partner', {
    name: 'Café Exemple',
    is_company: true,
    customer_rank: 1,
    email: 'cafe@example.test',
    company_registry: '12345678200010',
    barcode: 'CARD-7',
    credit_limit: 300,
    property_payment_term_id: await admin.builtIn('account.account_payment_term_30days'),
    specific_property_product_pricelist: list,
  });
  await erp.exchange();
  const stored = async (table) =>
    (await erp.server.db.selectFrom(table).select('record').execute()).map(({ record }) =>
      JSON.parse(record),
    );
  const [customer, ...others] = await stored('customers');
  const { name, siren, cardNumber, creditLimit, daysToPay, priceListId } = customer;
  assert.deepEqual(
    [name, siren, cardNumber, Number(creditLimit), daysToPay, others],
    ['Café Exemple', '123456782', 'CARD-7', 300, 30, []],
  );
  assert.doesNotMatch(JSON.stringify(customer), /@/);

  const [{ id, includesTax, percentOff: off, prices }] =
    await erp.server.services.erp.connector.readPriceLists();
  assert.deepEqual([id, includesTax, off], [priceListId, true, '5']);
  assert.deepEqual(prices, [
    { productId: `product-${milk}`, price: toPlain(await quoted(list, milk, 11)) },
    { productId: `product-${milk}`, price: toPlain(await quoted(list, milk, 12)), minQty: '12' },
  ]);

  await erp.add(
    'product.pricelist.item',
    onProduct(milk, { pricelist_id: list, compute_price: 'formula', price_round: 1 }),
  );
  await erp.exchange();
  assert.deepEqual(await notices(), [['Cafés', 'formula_price']]);
});

test('stock that is scrapped in Odoo down to nothing, and a product that is deleted there, both go', async () => {
  const [apples, floor] = [await erp.productId('APPLES'), await erp.one('stock.location', 'name', 'FLOOR')];
  const scrap = await erp.add('stock.scrap', { product_id: apples, scrap_qty: 8.5, location_id: floor });
  await admin.call('stock.scrap', 'do_scrap', { ids: [scrap] });
  const gone = await addProduct('GONE');
  await erp.exchange();
  await admin.call('product.product', 'unlink', { ids: [gone] });
  await erp.exchange();
  assert.equal((await shop.stock())['APPLES at FLOOR'], undefined);
  assert.equal((await shop.product('GONE')).active, false);
});

test('an account that needs a second factor is refused, and told why', async () => {
  await admin.call('ir.config_parameter', 'set_param', { key: 'auth_totp.policy', value: 'all_required' });
  await assert.rejects(erp.server.signIn('cashier', { password: PASSWORD }), { code: 'erp_two_factor' });
  await admin.call('ir.config_parameter', 'set_param', { key: 'auth_totp.policy', value: false });
});

test("a second company's warehouse has its own staff and taxes, and doesn't sell the first one's own products", async () => {
  const [first] = await admin.search('res.company', []);
  const second = await erp.add('res.company', {
    name: 'Second',
    currency_id: await admin.builtIn('base.EUR'),
  });
  const there = admin.with({ allowed_company_ids: [second, first] });
  await there.create('stock.warehouse', [{ name: 'Outlet', code: 'OUTL', company_id: second }]);
  const country = await admin.builtIn('base.fr');
  const [group] = await there.create('account.tax.group', [
    { name: 'VAT', company_id: second, country_id: country },
  ]);
  const [tax] = await there.create('account.tax', [
    { name: 'VAT 10', amount: 10, company_id: second, tax_group_id: group, country_id: country },
  ]);
  await there.write('product.product', [await erp.productId('COFFEE')], { taxes_id: [[4, tax]] });
  await addProduct('OURS', { company_id: first });
  for (const login of ['pos', 'keeper'])
    await erp.edit('res.users', 'login', login, { company_ids: [[4, second]] });
  await erp.exchange();

  const keeper = await erp.server.signIn('keeper', { password: PASSWORD });
  const outlet = keeper.stores.find(({ name }) => name === 'Outlet');
  const { products } = (await keeper.get(`/stores/${outlet.id}/catalog`)).data;
  const terms = (product) => [product.price, product.taxRate, product.active];
  const inOutlet = (wanted) => terms(products.find(({ sku }) => sku === wanted));
  assert.deepEqual([inOutlet('COFFEE'), inOutlet('OURS')[2]], [['4.38', '10', true], false]);
  assert.deepEqual(
    [terms(await shop.product('COFFEE')), terms(await shop.product('OURS'))],
    [
      ['4.20', '5.5', true],
      ['10.00', '20', true],
    ],
  );
  assert.equal((await shop.client.get(`/stores/${outlet.id}/catalog`)).status, 403);
});
