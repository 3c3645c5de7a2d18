import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openApi } from '../../testing/api.js';
import { getStore } from '../core/db/stores.js';
import { writeStore } from '../core/db/writeStore.js';
import { changeLocation } from './products/locations.js';
import { changeProducts } from './products/products.js';
import { addAccount, changeAccount } from './staff/accounts.js';
import { addStore, changeStore } from './stores/settings.js';
import { setCardMode } from './stores/terminals.js';

const BY = { userId: 'manager', deviceId: 'office' };
const TEA = { id: 'tea', sku: 'TEA', name: 'Tea', price: '2.00', taxRate: '5.5' };
const CLERK = { username: 'clerk', roles: ['cashier'], storeIds: ['store-1'], password: 'long enough' };

const openCompany = async (t) => {
  const { server } = await openApi(t);
  const { services } = server;
  const change = (service, values, by) =>
    writeStore(services, 'store-1', (write) => service(write, values, by));
  const logged = async () => {
    const rows = await server.db
      .selectFrom('audit_entries')
      .selectAll()
      .where('device_id', '=', 'office')
      .execute();
    return rows.map((row) => ({ action: row.action, userId: row.user_id, ...JSON.parse(row.details) }));
  };
  return { services, change, logged };
};

test('each change is audited with who made it and the old value', async (t) => {
  const { services, change, logged } = await openCompany(t);
  await change(changeLocation, { code: 'Z-9' });
  await change(changeProducts, [TEA]);
  await addAccount(services, CLERK);

  await change(changeStore, { discountLimit: '35', currency: 'EUR' }, BY);
  await change(changeLocation, { code: 'Z-9', zone: 'Cellar' }, BY);
  await change(changeProducts, [{ id: 'tea', price: '2.20' }], BY);
  await changeAccount(services, { username: 'clerk', roles: ['picker'], password: 'another one' }, BY);

  const entries = await logged();
  assert.deepEqual(
    entries.map(({ action, userId, before, oldPrice }) => [action, userId, before ?? oldPrice]).sort(),
    [
      ['catalog.price_changed', 'manager', '2.00'],
      ['location.saved', 'manager', { zone: 'Z' }],
      ['store.updated', 'manager', { discountLimit: '20' }],
      ['user.saved', 'manager', { roles: ['cashier'] }],
    ],
  );
  assert.doesNotMatch(JSON.stringify(entries), /another one|scrypt/);
});

test('the card mode changes with the terminals, and not as a setting', async (t) => {
  const { services, change, logged } = await openCompany(t);
  await change(changeStore, { cardMode: 'none', demo: false });
  assert.equal((await getStore(services.db, 'store-1')).demo, true);
  await change(setCardMode, 'standalone', BY);
  assert.deepEqual((await logged())[0].before, {
    cardMode: 'linked',
    terminalIds: ['DEMO'],
    demoTerminal: true,
  });
});

test('bad input is refused by its field, and leaves no trace', async (t) => {
  const { services, change, logged } = await openCompany(t);
  await change(changeLocation, { code: 'Z-9' });
  const refusals = {
    id: () => addStore(services, { id: 'store-1' }, BY),
    timeZone: () => change(changeStore, { timeZone: 'Paris' }, BY),
    receivingLocation: () => change(changeStore, { receivingLocation: 'NOWHERE' }, BY),
    barcode: () => change(changeLocation, { code: 'Z-8', barcode: 'loc-z-9' }, BY),
    price: () => change(changeProducts, [{ ...TEA, price: '-1' }], BY),
    name: () => change(changeProducts, [{ ...TEA, name: undefined }], BY),
    username: () => addAccount(services, { ...CLERK, username: 'Manager' }, BY),
    password: () => addAccount(services, { ...CLERK, password: undefined }, BY),
    storeIds: () => addAccount(services, { ...CLERK, storeIds: ['store-9'] }, BY),
    pin: () => changeAccount(services, { username: 'cashier', pin: '135790' }, BY),
  };
  for (const [field, attempt] of Object.entries(refusals)) {
    await assert.rejects(attempt, ({ details }) => details.field === field, field);
  }
  assert.deepEqual(await logged(), []);
});
