import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApi } from '../../testing/api.js';
import { findCustomer } from '../company/customers/customers.js';
import { listPriceLists } from '../company/customers/priceLists.js';
import { getProducts } from '../company/products/products.js';

const open = async (t, connector) => {
  const { server, manager, cashier } = await openApi(t);
  server.services.erp.connector = { name: 'Notebook', posts: [], ...connector };
  const exchange = async (storeId = 'store-1') => {
    await server.services.jobs.run('erp');
    return (await manager.get(`/stores/${storeId}/erp`)).data;
  };
  return { server, cashier, exchange };
};

const pulling =
  (rows) =>
  async ({ save }) => {
    await save(rows);
    return { cursor: 1, complete: false };
  };

const PEN = { id: 'pen', sku: 'PEN', barcodes: [], name: 'Pen', netPrice: '1', taxRate: '20', active: true };

test("a store's own price is converted to its tax mode, and the others take the usual one", async (t) => {
  const storePrices = [{ storeId: 'store-2', price: '2.99', includesTax: true, taxRate: '10' }];
  const { server, exchange } = await open(t, {
    reads: ['products'],
    pullProducts: pulling([{ ...PEN, storePrices }]),
  });
  await exchange();
  const priceIn = async (storeId) => (await getProducts(server.db, storeId, ['pen'])).get('pen').price;
  assert.deepEqual([await priceIn('store-1'), await priceIn('store-2')], ['1.20', '2.7182']);
});

test("a product that a till can't price is off sale and named, until the ERP mends it", async (t) => {
  const rows = [
    { ...PEN, unsupported: { code: 'odd_tax' } },
    { ...PEN, id: 'rebate', name: 'Rebate', netPrice: '-1' },
    { ...PEN, id: 'old', name: 'Old', active: false, unsupported: { code: 'odd_tax' } },
  ];
  const { server, exchange } = await open(t, { reads: ['products'], pullProducts: pulling(rows) });
  const named = async () => (await exchange()).notices.map(({ name, cause }) => `${name} ${cause.code}`);
  const isOnSale = async () => (await getProducts(server.db, 'store-1', ['pen'])).get('pen').active;
  assert.deepEqual([await named(), await isOnSale()], [['Pen odd_tax', 'Rebate odd_price'], false]);
  rows[0] = PEN;
  assert.deepEqual([await named(), await isOnSale()], [['Rebate odd_price'], true]);
});

test('a new password in the ERP ends the sessions of that user alone', async (t) => {
  const user = (id) => ({ id, roles: [id], storeIds: ['store-1'], passwordStamp: 'first' });
  const users = [user('cashier'), user('manager')];
  const { cashier, exchange } = await open(t, { reads: ['users'], readUsers: async () => users });
  const status = async () => (await cashier.get('/stores/store-1/catalog')).status;
  await exchange();
  assert.equal(await status(), 200);
  users[0].passwordStamp = 'second';
  assert.equal((await exchange()).name, 'Notebook');
  assert.equal(await status(), 401);
});

test('customers and price lists arrive, and a list with a rule that no till has is named instead', async (t) => {
  const terms = { currency: 'EUR', includesTax: false, prices: [{ productId: 'pen', price: '0.8' }] };
  const customer = { id: 'mill', name: 'Mill', active: true, creditLimit: '500', daysToPay: 30 };
  let customers = [customer, { ...customer, id: 'slow', name: 'Slow', daysToPay: 9999 }];
  const { server, exchange } = await open(t, {
    reads: ['customers', 'priceLists'],
    readPriceLists: async () => [
      { id: 'trade', name: 'Trade', ...terms },
      { id: 'margin', name: 'Margin', ...terms, unsupported: { code: 'odd_rule', name: 'cost * 2' } },
    ],
    pullCustomers: async ({ save }) => save(customers).then(() => ({ cursor: 1, complete: true })),
  });
  const { problem, notices } = await exchange();
  assert.deepEqual([problem, notices.map(({ name }) => name)], [null, ['Slow', 'Margin']]);
  assert.deepEqual(
    (await listPriceLists(server.db)).map(({ name }) => name),
    ['Trade'],
  );
  assert.equal((await findCustomer(server.db, 'mill')).creditLimit, '500');
  customers = [];
  await exchange();
  assert.equal((await findCustomer(server.db, 'mill')).active, false);
});
