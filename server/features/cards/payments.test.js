import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { askCard, cardState, chargeCard, recordSlip } from '../../../app/app/data/cards/payments.js';
import { chooseTerminal } from '../../../app/app/data/cards/terminalChoice.js';
import { openCart } from '../../../app/app/data/till/cart.js';
import { cardSlipSubject, Refusal } from '../../../rules/index.js';
import {
  approveAsManager,
  FAST,
  flagsStarting,
  linkTestTerminal,
  openCardShop,
  sellByCard,
  SQLITE_ONLY,
  startCardPayment,
  takeBackup,
} from '../../../testing/cardShop.js';
import { runCommand } from '../../../testing/cli.js';
import { startServer } from '../../../testing/server.js';
import { openShop, salesOnServer } from '../../../testing/shop.js';
import { getStore } from '../../core/db/stores.js';

const CLI = fileURLToPath(new URL('../../cli/main.js', import.meta.url));
const HOUR_MS = 3_600_000;
const PAYMENT = { id: 'pay-1', saleId: 'sale-1', amount: '30.00' };

const loseNextCardCall = (device, { arrives }) => {
  device.network.intercept = async (request, send) => {
    if (request.url !== '/payments/card') return send(request);
    device.network.intercept = null;
    if (arrives) await send(request);
    throw new Refusal('timeout');
  };
};

const readSlip = async (data, payment, status) =>
  recordSlip(data, {
    ...payment,
    status,
    approval: await approveAsManager(data, cardSlipSubject({ ...payment, status })),
  });

test('the reply to an approval is lost: one charge, and nothing for the next cart', async (t) => {
  const { server, device, terminal } = await openCardShop(t);
  const { cart, payment } = await startCardPayment(device.data);
  loseNextCardCall(device, { arrives: true });
  const lost = await askCard(device.data, payment);
  assert.deepEqual([lost.status, lost.unreachable], ['pending', true]);

  const state = await chargeCard(device.data, payment, FAST);
  const { sale } = await cart.settleCard(state);
  await cart.settleCard(state);
  await device.data.sync.once();
  assert.equal(terminal.requests.length, 1);
  assert.equal(sale.payments[0].terminalRef, '973580');
  assert.deepEqual(cart.state.getState().cart.payments, []);
  assert.equal((await salesOnServer(server)).length, 1);
  assert.deepEqual(await flagsStarting(server, 'card'), []);
});

test('a request that never arrived is charged when it is asked again', async (t) => {
  const { device, terminal } = await openCardShop(t);
  loseNextCardCall(device, { arrives: false });
  assert.equal((await chargeCard(device.data, PAYMENT, FAST)).status, 'approved');
  assert.equal(terminal.requests.length, 1);
});

test('a command that runs between the two asks does not make the outcome unknown', async (t) => {
  const { server, device, terminal } = await openCardShop(t, { persistent: true });
  loseNextCardCall(device, { arrives: false });
  await askCard(device.data, PAYMENT);
  assert.equal((await runCommand(['store', 'list', ...server.storage.flags])).code, 0);
  assert.equal((await chargeCard(device.data, PAYMENT, FAST)).status, 'approved');
  assert.equal(terminal.requests.length, 1);
});

test('a slow approval is pending, takes no second tender even after a restart, and then pays', async (t) => {
  const { device, terminal } = await openCardShop(t);
  terminal.behaviour = 'stall';
  const { payment } = await startCardPayment(device.data);
  assert.equal((await askCard(device.data, payment)).status, 'pending');

  const data = await device.restart();
  const cart = await openCart(data);
  assert.equal((await cardState(data, payment.id)).status, 'pending');
  await assert.rejects(cart.payCash('30.00'), { code: 'tender_pending' });
  await terminal.answer('approve');
  assert.equal((await cart.settleCard(await chargeCard(data, payment, FAST))).sale.total, '30.00');
  assert.equal(terminal.requests.length, 1);
});

test('a declined card leaves the amount remaining as it was', async (t) => {
  const { device, terminal } = await openCardShop(t);
  terminal.behaviour = 'decline';
  assert.equal(await sellByCard(device.data), undefined);
  const { cart, settlement } = (await openCart(device.data)).state.getState();
  assert.deepEqual([cart.payments[0].status, settlement.remaining], ['declined', '30.00']);
});

test('two API processes share one id and one terminal', async (t) => {
  const { server, terminal } = await openCardShop(t, { persistent: true });
  // SQLite's driver blocks the thread while it waits for a lock, so two servers in one thread take turns.
  const second = await startServer({ storage: server.storage, jobs: false, config: { cardWaitMs: 50 } });
  const [here, there] = [await server.signIn('cashier'), await second.signIn('manager')];
  const ask = async (client, changes) =>
    (await client.post('/payments/card', { ...PAYMENT, ...changes })).data;
  terminal.behaviour = 'stall';

  const answers = [...(await Promise.all([ask(here), ask(here), ask(here)])), await ask(there)];
  assert.deepEqual(new Set(answers.map(({ status }) => status)), new Set(['pending']));
  assert.equal((await ask(there, { id: 'pay-2' })).reason, 'terminal_busy');
  assert.equal((await ask(there, { amount: '31.00' })).code, 'id_reused');
  await terminal.answer('approve');
  while ((await ask(there)).status === 'pending');
  assert.equal((await ask(there)).status, 'approved');
  assert.equal(terminal.requests.length, 1);
  await second.stop();
});

test('after the API is killed mid-payment, the outcome is unknown and the terminal is not asked again', async (t) => {
  const { server, device, terminal } = await openCardShop(t, { persistent: true });
  const { token } = await server.signIn('cashier');
  const api = spawn(process.execPath, [CLI, 'serve', '--demo', '--port', '0', ...server.storage.flags]);
  t.after(() => api.kill('SIGKILL'));
  let url;
  for await (const line of createInterface(api.stdout)) if ((url = /http:[^"]+/.exec(line)?.[0])) break;

  terminal.behaviour = 'stall';
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const cut = assert.rejects(
    fetch(`${url}/payments/card`, { method: 'POST', headers, body: JSON.stringify(PAYMENT) }),
  );
  await terminal.asked();
  api.kill('SIGKILL');
  await Promise.all([once(api, 'exit'), cut]);

  assert.equal((await askCard(device.data, PAYMENT)).unknown, false);
  server.clock.advance(5 * 60_000);
  assert.equal((await askCard(device.data, PAYMENT)).unknown, true);
  terminal.behaviour = 'approve';
  assert.equal((await chargeCard(device.data, { ...PAYMENT, id: 'pay-2' }, FAST)).status, 'approved');
  assert.equal(terminal.requests.length, 2);
});

test('a restored server does not charge again for a device that is only asking', SQLITE_ONLY, async (t) => {
  const { server, device, terminal } = await openCardShop(t, { persistent: true, config: {} });
  const restore = await takeBackup(t, server);
  loseNextCardCall(device, { arrives: true });
  await askCard(device.data, PAYMENT);
  await restore();
  await device.data.sync.once();

  const state = await chargeCard(device.data, PAYMENT, FAST);
  assert.deepEqual([state.status, state.unknown, terminal.requests.length], ['pending', true, 1]);
});

test('when the terminal hangs up, only a manager’s reading of the slip settles the payment', async (t) => {
  const { server, device, terminal } = await openCardShop(t);
  terminal.behaviour = 'hangUp';
  const { cart, payment } = await startCardPayment(device.data);
  assert.equal((await chargeCard(device.data, payment, FAST)).unknown, true);

  device.network.offline = true;
  const { sale } = await cart.settleCard(await readSlip(device.data, payment, 'approved'));
  assert.equal(sale.payments[0].approval.approverId, 'manager');
  device.network.offline = false;
  await device.data.sync.once();
  assert.deepEqual(await flagsStarting(server, 'card', 'approv'), []);
  assert.equal(terminal.requests.length, 1);
});

test('a slip that the terminal contradicts, and the charge left over, are flagged', async (t) => {
  const { server, device } = await openCardShop(t, { config: {} });
  loseNextCardCall(device, { arrives: true });
  await askCard(device.data, PAYMENT);
  await readSlip(device.data, PAYMENT, 'declined');
  await device.data.sync.once();
  await server.services.jobs.run('card-review');
  assert.deepEqual(await flagsStarting(server, 'card'), ['card_slip_differs']);

  server.clock.advance(3 * HOUR_MS);
  await server.services.jobs.run('card-review');
  await server.services.jobs.run('card-review');
  assert.deepEqual(await flagsStarting(server, 'card'), ['card_slip_differs', 'card_unclaimed']);
});

test(
  'a slip of "not paid" is flagged when a restore has lost the terminal’s answer',
  SQLITE_ONLY,
  async (t) => {
    const { server, device } = await openCardShop(t, { persistent: true, config: {} });
    const restore = await takeBackup(t, server);
    loseNextCardCall(device, { arrives: true });
    await askCard(device.data, PAYMENT);
    await readSlip(device.data, PAYMENT, 'declined');
    await device.data.sync.once();
    await restore();
    await device.data.sync.once();
    await device.data.sync.once();
    assert.deepEqual(await flagsStarting(server, 'card'), ['card_slip_unchecked']);
  },
);

test('a sale with a card payment that no terminal approved is stored and flagged', async (t) => {
  const { server, device } = await openCardShop(t);
  const { cart, payment } = await startCardPayment(device.data);
  await cart.settleCard({ id: payment.id, status: 'approved' });
  await device.data.sync.once();
  assert.equal((await salesOnServer(server)).length, 1);
  assert.deepEqual(await flagsStarting(server, 'card'), ['card_not_approved']);
});

test('with two terminals, a till must say which is beside it', async (t) => {
  const { server, device, terminal } = await openCardShop(t);
  const other = await linkTestTerminal(t, server, 'T2');
  await device.data.sync.once();
  assert.equal((await chargeCard(device.data, PAYMENT, FAST)).reason, 'terminal_not_chosen');
  await chooseTerminal(device.data, 'T2');
  assert.equal((await chargeCard(device.data, { ...PAYMENT, id: 'pay-2' }, FAST)).status, 'approved');
  assert.deepEqual([terminal.requests.length, other.requests.length], [0, 1]);
});

test('the demo terminal declines 0.51 only, and no terminal takes a part of a cent', async (t) => {
  const cashier = await (await openShop(t)).server.signIn('cashier');
  const ask = async (amount) => (await cashier.post('/payments/card', { id: `pay-${amount}`, amount })).data;
  assert.match((await ask('30.51')).terminalRef, /^DEMO-/);
  assert.equal((await ask('0.51')).status, 'declined');
  for (const amount of ['0', '1.005', '-1']) assert.equal((await ask(amount)).field, 'amount');
});

test('the terminal command links, refuses one address twice, and goes standalone', async (t) => {
  const { server } = await openShop(t, { persistent: true });
  const run = (...words) =>
    execFileSync(
      process.execPath,
      [CLI, 'terminal', ...words, '--store', 'store-1', ...server.storage.flags],
      {
        encoding: 'utf8',
        stdio: 'pipe',
      },
    );
  assert.equal(run('link', 'T1', '127.0.0.1'), 'store-1: linked\n  T1  127.0.0.1:8888\n');
  assert.throws(() => run('link', 'T2', '127.0.0.1:8888'), /already has the address/);
  assert.doesNotMatch(JSON.stringify(await getStore(server.db, 'store-1')), /127\.0/);
  assert.equal(run('standalone'), 'store-1: standalone\n');
});
