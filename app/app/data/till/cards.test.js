import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cardSlipSubject } from '../../../../rules/index.js';
import { linkTerminal, setCardMode } from '../../../../server/company/stores/terminals.js';
import { startTerminal } from '../../../../testing/terminal.js';
import { startTill } from '../../../../testing/till.js';
import { approve } from '../approvals/index.js';
import { askCard, chargeCard, recordSlip } from '../cards/payments.js';

/** A cart of 50.00, at a till linked to a terminal over TCP. */
const startLinkedTill = async (t, behaviour) => {
  const terminal = await startTerminal(behaviour);
  t.after(terminal.close);
  const { host, port } = terminal;
  const till = await startTill(t, { prepare: (write) => linkTerminal(write, { id: 'T1', host, port }) });
  await till.add('cav-009');
  return { till, terminal };
};

const follow = async (till, payment) => till.cart.settleCard(await chargeCard(till.device.data, payment));

const loseNextReply = ({ device: { network } }) => {
  network.intercept = async (request, send) => {
    network.intercept = null;
    const answer = await send(request);
    network.offline = true;
    return answer;
  };
};

test('an approval whose reply is lost charges once, and credits nothing to the next cart', async (t) => {
  const { till, terminal } = await startLinkedTill(t, 'approve');
  await till.cart.payCash('20');
  const { payment } = await till.cart.startCard('30');
  loseNextReply(till);
  await till.cart.settleCard(await askCard(till.device.data, payment));
  assert.deepEqual([till.now().settlement.isPending, till.now().settlement.remaining], [true, '30.00']);

  till.device.network.offline = false;
  const { sale } = await follow(till, payment);
  assert.ok(sale.payments[1].terminalRef);
  await till.add('cav-009');
  await follow(till, payment);
  assert.equal(till.now().settlement.remaining, '50.00');
  assert.equal(terminal.requests.length, 1);
  assert.deepEqual(await till.synced('flags'), []);
});

test('a pending card blocks every other tender and change, also after a restart', async (t) => {
  const { till, terminal } = await startLinkedTill(t, 'stall');
  const [{ payment }] = await Promise.all([till.cart.startCard('50'), till.cart.startCard('50')]);
  await till.restart();
  await till.device.data.sync.once();
  const asking = follow(till, till.now().cart.payments[0]);

  const { cart } = till;
  for (const attempt of [
    () => cart.payCash('50'),
    () => cart.startCard('50'),
    cart.abandon,
    () => till.add('mai-101'),
  ]) {
    await assert.rejects(attempt(), { code: 'tender_pending' });
  }
  await terminal.answer('approve');
  assert.deepEqual(
    (await asking).sale.payments.map(({ id, status }) => [id, status]),
    [[payment.id, 'approved']],
  );
});

test('a declined card is recorded and leaves the amount remaining', async (t) => {
  const { till } = await startLinkedTill(t, 'decline');
  await assert.rejects(till.cart.startCard('50.01'), { code: 'card_overpayment' });
  await follow(till, (await till.cart.startCard('50')).payment);
  assert.equal(till.now().settlement.remaining, '50.00');

  const { sale } = await till.cart.payCash('50');
  assert.deepEqual(
    sale.payments.map(({ status }) => status),
    ['declined', 'approved'],
  );
});

test('an unknown outcome stays pending until a manager reads the slip', async (t) => {
  const { till } = await startLinkedTill(t, 'hangUp');
  const { data } = till.device;
  const { payment } = await till.cart.startCard('50');
  await follow(till, payment);
  assert.ok(till.now().settlement.isPending);

  const subject = cardSlipSubject({ ...payment, status: 'approved' });
  const approval = await approve(data, { approverId: 'manager', pin: '246810', subject });
  const { sale } = await till.cart.settleCard(
    await recordSlip(data, { ...payment, status: 'approved', approval }),
  );
  assert.equal(sale.payments[0].approval.approverId, 'manager');
  const logged = (await till.synced('audit_entries')).find(({ action }) => action === 'card.slip_recorded');
  assert.equal(JSON.parse(logged.details).approverId, 'manager');
});

test('giving back an approved card, or giving up its cart, asks for its refund', async (t) => {
  const { till } = await startLinkedTill(t, 'approve');
  const { payment } = await follow(till, (await till.cart.startCard('10')).payment);
  await till.cart.removePayment(payment.id);
  await follow(till, (await till.cart.startCard('30')).payment);
  await till.cart.abandon();
  assert.deepEqual(
    (await till.synced('refund_requests')).map((request) => request.amount_minor).sort(),
    [1000, 3000],
  );
});

test('a standalone terminal needs the device online, and the cashier’s word for the slip', async (t) => {
  const till = await startTill(t, { prepare: (write) => setCardMode(write, 'standalone') });
  const { sync } = till.device.data;
  await till.add('cav-009');
  sync.setPlatformOnline(false);
  await assert.rejects(till.cart.startCard('50'), { code: 'card_offline' });

  sync.setPlatformOnline(true);
  await sync.once();
  const { payment } = await till.cart.startCard('50');
  assert.ok((await till.cart.settleCard({ id: payment.id, status: 'approved', terminalRef: '123456' })).sale);
  assert.deepEqual(await till.synced('flags'), []);
});

test('with no terminal set up, a card is refused', async (t) => {
  const till = await startTill(t, { prepare: (write) => setCardMode(write, 'none') });
  await till.add('cav-009');
  await assert.rejects(till.cart.startCard('50'), { code: 'card_not_set_up' });
});
