// What the first release stored must open whole. `testing/formats/README.md` says what was recorded.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { approve } from '../app/app/data/approvals/index.js';
import { listRefunds } from '../app/app/data/cards/refundList.js';
import { closeTill } from '../app/app/data/cashUp/operations.js';
import { listClosings, readOpenTill } from '../app/app/data/cashUp/reports.js';
import { readSaleDetail } from '../app/app/data/history/saleDetail.js';
import { summarize } from '../app/app/data/history/summary.js';
import { quoteReturn, returnGoods } from '../app/app/data/refunds/cancelOrReturn.js';
import { requestInvoice } from '../app/app/data/invoices/invoices.js';
import { listQueue } from '../app/app/data/outbox/queue.js';
import { openCart } from '../app/app/data/till/cart.js';
import { listParkedCarts } from '../app/app/data/till/savedCarts.js';
import { submitCount } from '../app/app/data/warehouse/counting.js';
import { lookUpStock } from '../app/app/data/warehouse/lookup.js';
import { confirmPick } from '../app/app/data/warehouse/picking.js';
import { validateDelivery } from '../app/app/data/warehouse/receiving.js';
import { DAY_MS } from '../rules/index.js';
import { outcomes } from '../testing/api.js';
import { startDevice } from '../testing/device.js';
import { checkServer, verify } from '../testing/formats/checkServer.js';
import { assertHolds, openReleasedShop, RELEASED } from '../testing/formats/open.js';
import { BUYER } from '../testing/invoices.js';
import { startServer } from '../testing/server.js';
import { POSTGRES_URL } from '../testing/storage.js';

const DEVICES = Object.entries(RELEASED.devices);

const askAsManager = async (server, url, params) =>
  (await (await server.signIn('manager')).get(url, params)).data;

const dailyTotals = async (server) =>
  (await askAsManager(server, '/stores/store-1/totals')).totals.map(({ sales, total }) => [sales, total]);

const flagCodes = async (server) =>
  (await askAsManager(server, '/flags', { storeId: 'store-1' })).flags.map(({ code }) => code);

const sendAll = async ({ data }) => {
  await data.sync.once();
  assert.deepEqual(await listQueue(data), []);
};

const readShown = async (data, { levels, sales }) => {
  const { cart, priced, settlement } = (await openCart(data)).state.getState();
  const levelsOf = async (id) => [id, (await lookUpStock(data, id)).levels];
  return {
    queue: await listQueue(data),
    cart: { ...cart, total: priced.total, remaining: settlement.remaining },
    parked: await listParkedCarts(data),
    closings: await listClosings(data),
    openTill: await readOpenTill(data),
    summary: await summarize(data, { from: '2026-07-13', to: '2026-07-14' }),
    refunds: await listRefunds(data),
    levels: Object.fromEntries(await Promise.all(Object.keys(levels).map(levelsOf))),
    sales: await Promise.all(sales.map(({ sale }) => readSaleDetail(data, sale.id))),
  };
};

test('a released server keeps every record, total, invoice and seal', async (t) => {
  const { server } = await openReleasedShop(t);
  await checkServer(server, RELEASED.stored);
  await server.restart();
  await checkServer(server, RELEASED.stored);
});

for (const [name, { deviceId, userId, shown }] of DEVICES) {
  test(`a released ${name} opens offline, signed in, with all that it showed`, async (t) => {
    const device = await (await openReleasedShop(t)).openDevice(name);
    device.network.offline = true;
    assert.equal(device.data.deviceId, deviceId);
    assert.equal(device.data.session.state.getState().user.id, userId);
    assertHolds(await readShown(device.data, shown), shown);

    await device.data.session.signOut();
    await device.data.session.signIn({ username: userId, password: 'demo' });
    assert.equal(device.data.storeId(), 'store-1');
  });
}

test('what upgraded devices had not sent arrives once, though an answer is lost', async (t) => {
  const { server, openDevice } = await openReleasedShop(t);
  for (const [name] of DEVICES) {
    const device = await openDevice(name);
    server.faults.dropReply({ times: 1 });
    await device.data.sync.once();
    await sendAll(device);
  }
  await checkServer(server, RELEASED.synced);
});

test('a device that is upgraded months later sends everything after a sign-in', async (t) => {
  const { server, openDevice } = await openReleasedShop(t);
  server.clock.advance(100 * DAY_MS);
  for (const [name, { userId }] of DEVICES) {
    const device = await openDevice(name);
    await device.signIn(userId);
    await sendAll(device);
  }
  assert.deepEqual(await dailyTotals(server), [
    [4, '75.06'],
    [6, '95.06'],
  ]);
  await verify(server);
});

const TOKENS = {
  'the token that it holds': (_server, { token }) => token,
  'a new plain sign-in': async (server, { userId, deviceId }) => {
    const body = { username: userId, password: 'demo', deviceId };
    return (await server.request({ method: 'POST', url: '/auth/login', body })).data.token;
  },
};

for (const [way, tokenOf] of Object.entries(TOKENS)) {
  test(`a device still on the release sends its outbox with ${way}, and a repeat changes nothing`, async (t) => {
    const { server } = await openReleasedShop(t);
    for (const [, device] of DEVICES) {
      const { outbox: body, headers } = device;
      const request = { method: 'POST', url: '/sync/outbox', body, headers };
      const token = await tokenOf(server, device);
      for (const attempt of ['first', 'repeated']) {
        const { data } = await server.request({ ...request, token });
        assert.deepEqual(outcomes(data), Array(body.length).fill('ok'), attempt);
      }
    }
    await checkServer(server, RELEASED.synced);
  });
}

test('carts left by the release are paid, its sales returned and invoiced, and its till closed', async (t) => {
  const { server, openDevice } = await openReleasedShop(t);
  const [till, handheld] = [await openDevice('till'), await openDevice('handheld')];
  const { data } = till;
  const { sales, parked } = RELEASED.devices.till.shown;
  server.clock.advance(60_000);

  const cart = await openCart(data);
  assertHolds((await cart.payCash('13.00')).sale, {
    total: '30.00',
    change: '0.00',
    payments: [{ method: 'card' }, { method: 'voucher' }, { method: 'cash' }],
  });
  await cart.resume(parked[0].id);
  const { sale } = await cart.payCash('20.00');
  assertHolds(sale, { total: '18.95', change: '1.05' });
  assert.equal((await (await openCart(handheld.data)).payCash('11.48')).sale.total, '11.48');

  const goods = { saleId: sales[0].sale.id, lines: [{ saleLine: 0, qty: '1', restock: true }] };
  const { subject } = await quoteReturn(data, goods);
  const approval = await approve(data, { approverId: 'manager', pin: '246810', subject });
  assert.equal((await returnGoods(data, { ...goods, reason: 'Faulty', approval })).total, '2.00');

  // The session already held a sale of 2.00, and the two closings before it 168.12.
  const closing = await closeTill(data, { tillSessionId: (await readOpenTill(data)).id, counted: '31.95' });
  assertHolds(closing, { number: 3, total: '48.95', difference: '0.00', grandTotal: '217.07' });

  await sendAll(till);
  await sendAll(handheld);
  assert.match((await requestInvoice(data, sale.id, { buyer: BUYER }))[0].number, /^F-\w+-00003$/);
  assert.deepEqual(await dailyTotals(server), [
    [4, '75.06'],
    [9, '153.49'],
  ]);
  const { days } = await askAsManager(server, '/reports/sales', { storeId: 'store-1' });
  assert.deepEqual(
    days.map(({ total }) => total),
    ['75.06', '153.49'],
  );
  // The half-paid cart held 20 pens where 8 were in stock. No seal or approval is doubted.
  assert.deepEqual(await flagCodes(server), ['stock_negative', 'cash_difference', 'cash_difference']);
  await verify(server);
});

test('a delivery, a pick and a count begun on the release are finished with their figures', async (t) => {
  const { server, openDevice } = await openReleasedShop(t);
  const device = await openDevice('handheld');
  server.clock.advance(60_000);
  await validateDelivery(device.data, { deliveryId: 'bl-1003', unchecked: 'missing' });
  await confirmPick(device.data, { orderId: 'cmd-1002' });
  await submitCount(device.data, { countId: RELEASED.countId, uncounted: 'skip' });
  await sendAll(device);

  const catalog = '/stores/store-1/catalog';
  const levelIn = ({ stockLevels }, place) =>
    Number(stockLevels.find((level) => `${level.productId} ${level.locationId}` === place).quantity);
  const [before, after] = [RELEASED.stored.answers[catalog], await askAsManager(server, catalog)];
  const changeAt = (place) => levelIn(after, place) - levelIn(before, place);
  assert.equal(changeAt('mai-001 store-1-magasin'), 12);
  assert.equal(changeAt('epi-009 store-1-a-03'), -2);
  assert.equal(levelIn(after, 'epi-018 store-1-magasin'), 31);
  await verify(server);
});

const SQLITE_SCHEMA = "select sql from sqlite_master where name not like 'sqlite_%' order by name";
const POSTGRES_SCHEMA = `
  select concat_ws(' ', table_name, column_name, data_type, is_nullable, column_default, collation_name) as sql
  from information_schema.columns where table_schema = 'public'
  union all select indexdef from pg_indexes where schemaname = 'public'
  union all select conname || pg_get_constraintdef(oid) from pg_constraint where connamespace = 'public'::regnamespace
  order by 1`;

// An edit to a released migration reaches new databases only, so the two would differ.
test('released migrations are unchanged: an upgraded database has the schema of a new one', async (t) => {
  const released = await openReleasedShop(t);
  const server = await startServer({ demo: false, listen: false, jobs: false });
  const device = await startDevice({ server, username: null });
  t.after(() => device.stop().then(server.stop));

  const ofServer = async ({ db }) =>
    (await sql.raw(POSTGRES_URL ? POSTGRES_SCHEMA : SQLITE_SCHEMA).execute(db)).rows;
  const ofDevice = ({ driver }) => driver.all(SQLITE_SCHEMA, []);
  assert.deepEqual(await ofServer(released.server), await ofServer(server));
  assert.deepEqual(await ofDevice(await released.openDevice('till')), await ofDevice(device));
});
