import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findByCard, searchCustomers } from '../../../app/app/data/customers/customers.js';
import { DAY_MS, listPriceOf } from '../../../rules/index.js';
import { openBalanceShop } from '../../../testing/balances.js';
import { PEN, productByCode } from '../../../testing/shop.js';
import { writeCompany } from '../../core/feed/writeCompany.js';
import { saveCustomers } from './customers.js';

const names = async (data, text) => (await searchCustomers(data, text)).map(({ name }) => name);

const withList = async (t, list) => {
  const shop = await openBalanceShop(t);
  const { id: productId } = await productByCode(shop.till.device.data, PEN);
  const terms = { name: 'Trade', currency: 'EUR', includesTax: true };
  const setList = async ({ prices = [], ...changes }, version) =>
    shop.put('price-lists/trade', {
      ...terms,
      ...changes,
      prices: prices.map((row) => ({ productId, ...row })),
      version,
    });
  const { data: saved } = await setList(list);
  await shop.put('customers/listed', { ...shop.firm, priceListId: 'trade' });
  await shop.till.sync();
  return { ...shop, saved, setList, total: async () => (await shop.till.now()).priced.total };
};

test('a till finds a customer by the starts of their words, without accents, or by their card', async (t) => {
  const { till, put, firm } = await openBalanceShop(t);
  await put('customers/carded', {
    ...firm,
    name: 'Crêperie Témoin',
    cardNumber: '0425 6300 8123',
    email: 'a@b.test',
  });
  await put('customers/gone', { ...firm, name: 'Ancien Témoin', active: false });
  await till.sync();
  const { data } = till.device;
  assert.deepEqual(await names(data, 'temo'), ['Atelier Témoin', 'Crêperie Témoin']);
  assert.deepEqual(await names(data, 'TEM crep'), ['Crêperie Témoin']);
  assert.deepEqual(await names(data, 'emoin'), []);
  const holder = await findByCard(data, '0042563008123');
  assert.deepEqual([holder.id, holder.email], ['carded', undefined]);
  assert.equal((await findByCard(data, 'client001')).id, 'bistrot');
});

test('a device on which nobody sells is sent no customer', async (t) => {
  const { addTill } = await openBalanceShop(t);
  assert.deepEqual(await names((await addTill({ username: 'picker' })).device.data, ''), []);
});

test('a bad field is named, a stale form is refused, and a change is logged with its old value', async (t) => {
  const { put, firm, manager, server } = await openBalanceShop(t);
  const { version } = (await manager.get('/stores/store-1/customers/firm')).data;
  const bad = {
    name: ' ',
    siren: '123456783',
    daysToPay: 400,
    creditLimit: '-1',
    priceListId: 'none',
    cardNumber: 'client001',
  };
  for (const [field, value] of Object.entries(bad))
    assert.equal((await put('customers/firm', { ...firm, version, [field]: value })).data.field, field);

  assert.equal((await put('customers/firm', { ...firm, version, creditLimit: '900' })).status, 200);
  const { data: stale } = await put('customers/firm', { ...firm, version, daysToPay: 10 });
  assert.deepEqual([stale.code, stale.details.current.creditLimit], ['changed_meanwhile', '900']);
  const logged = server.db
    .selectFrom('audit_entries')
    .select('details')
    .where('action', '=', 'customer.updated');
  assert.deepEqual(
    (await logged.execute()).map(({ details }) => JSON.parse(details).before),
    [{ creditLimit: '500' }],
  );
});

test('a list’s price follows the whole quantity, whether the customer is named first or last', async (t) => {
  const { till, total, flags } = await withList(t, {
    prices: [{ price: '1.80' }, { price: '1.50', minQty: '10' }],
  });
  const cart = await till.cart();
  await till.addPens(9);
  await cart.setCustomer('listed');
  assert.equal(await total(), '16.20');
  await cart.setCustomer(null);
  assert.equal(await total(), '18.00');
  await till.payCash();

  await cart.setCustomer('listed');
  await till.addPens(9);
  await till.addPens(1);
  assert.equal(await total(), '15.00');
  await cart.saved();
  await till.device.restart();
  const sale = await till.payCash();
  assert.deepEqual(
    [sale.total, sale.customerId, (await till.now()).cart.customer],
    ['15.00', 'listed', undefined],
  );
  await till.sync();
  assert.deepEqual(await flags(), []);
});

test('a cart keeps its customer’s prices for the day, and is priced again on the next', async (t) => {
  const { till, total, setList, saved, server } = await withList(t, { prices: [{ price: '1.00' }] });
  const cart = await till.cart();
  await cart.setCustomer('listed');
  await till.addPens(1);
  await setList({ percentOff: '10' }, saved.version);
  await till.sync();
  await till.addPens(1);
  assert.equal(await total(), '2.00');
  await cart.saved();
  server.clock.advance(DAY_MS);
  await till.device.restart();
  assert.equal(await total(), '3.60');
});

test('a list that a customer has cannot be removed', async (t) => {
  const { manager, saved } = await withList(t, {});
  const { data } = await manager.post('/stores/store-1/price-lists/trade/remove', { version: saved.version });
  assert.equal(data.code, 'price_list_in_use');
});

test('a list’s prices are turned to the store’s tax mode, and ignored in another currency', () => {
  const priceIn = (taxMode, includesTax, currency = 'EUR') =>
    listPriceOf({
      store: { taxMode, currency: 'EUR' },
      list: { includesTax, currency },
      rows: [{ price: '12' }],
      qty: '1',
      unitPrice: '20',
      taxRate: '20',
    });
  assert.deepEqual(
    [
      priceIn('inclusive', false),
      priceIn('exclusive', true),
      priceIn('exclusive', false),
      priceIn('inclusive', true, 'CHF'),
    ],
    ['14.4', '10', '12', undefined],
  );
});

test('a list of thousands of prices is saved, and one changed price alone goes to the tills', async (t) => {
  const prices = Array.from({ length: 3000 }, (_, place) => ({
    productId: `product-${place}`,
    price: '1.00',
  }));
  const { saved, setList, manager } = await withList(t, { prices });
  const read = async (companySince) =>
    (await manager.get('/stores/store-1/catalog', { company: true, companySince })).data.company;
  const { cursor } = await read();
  await setList({ prices: prices.with(7, { productId: 'product-7', price: '0.90' }) }, saved.version);
  assert.deepEqual((await read(cursor)).listPrices, [
    { listId: 'trade', productId: 'product-7', rows: [{ price: '0.9', minQty: '0' }] },
  ]);
});

test('a new till can sell before it has every customer', async (t) => {
  const { server, firm, addTill } = await openBalanceShop(t);
  const many = Array.from({ length: 5400 }, (_, place) => ({
    ...firm,
    id: `c${place}`,
    name: `Firm ${place}`,
  }));
  await writeCompany(server.services, (company) => saveCustomers(company, many));
  const { device } = await addTill({ username: null });
  const couldSell = [];
  device.network.intercept = (request, send) => {
    if (request.params?.limit) couldSell.push(device.data.sync.state.getState().catalogReady);
    return send(request);
  };
  await device.signIn('cashier');
  assert.deepEqual(couldSell, [true, true]);
  assert.deepEqual(await names(device.data, 'firm 5399'), ['Firm 5399']);
});
