import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SESSION_MS } from '../../../../rules/index.js';
import { changeAccount } from '../../../../server/company/staff/accounts.js';
import { startDevice } from '../../../../testing/device.js';
import { startTill } from '../../../../testing/till.js';

const CODE = '2580';

/** The cashier has chosen a code and stepped aside for the manager. */
const shareTill = async (t) => {
  const till = await startTill(t);
  const session = () => till.device.data.session;
  await session().setCode({ password: 'demo', code: CODE });
  await session().stepAside();
  await till.device.signIn('manager');
  return {
    till,
    session,
    userId: () => session().state.getState().user?.id,
    names: async () => (await session().cashiers()).map(({ id }) => id),
    comeBack: (code = CODE) => session().changeCashier({ userId: 'cashier', code }),
  };
};

test('a code hands over the till and its cart offline, and the sale is credited to its owner', async (t) => {
  const { till, userId, comeBack } = await shareTill(t);
  till.device.network.offline = true;
  await till.add('mai-101');
  await comeBack();
  await till.restart();
  assert.equal(userId(), 'cashier');
  await till.cart.payCash('2.00');

  till.device.network.offline = false;
  const [sale] = await till.synced('ledger');
  assert.deepEqual([sale.cashier_id, sale.sender_id], ['cashier', 'cashier']);
  assert.deepEqual(await till.synced('flags'), []);
  assert.ok((await till.synced('audit_entries')).some(({ action }) => action === 'session.took_over'));
});

test('five misses stop a code, restart or not, until the password is given', async (t) => {
  const { till, session, userId, names, comeBack } = await shareTill(t);
  for (const count of [4, 3, 2, 1]) {
    await assert.rejects(comeBack('0001'), { code: 'code_wrong', details: { count } });
    await till.restart();
  }
  await assert.rejects(comeBack('0001'), { code: 'code_spent' });
  await assert.rejects(comeBack(), { code: 'code_spent' });
  assert.deepEqual([userId(), await names()], ['manager', []]);
  assert.equal((await till.audited()).filter((action) => action === 'session.code_failed').length, 5);

  await till.device.signIn('cashier');
  await session().stepAside();
  await comeBack();
  assert.equal(userId(), 'cashier');
});

test('a code stops at a sign-out', async (t) => {
  const { session, comeBack } = await shareTill(t);
  await comeBack();
  await session().signOut();
  await assert.rejects(comeBack(), { code: 'code_spent' });
});

test('a code stops with the 72 hours of its session', async (t) => {
  const { till, comeBack } = await shareTill(t);
  till.device.clock.advance(SESSION_MS);
  await assert.rejects(comeBack(), { code: 'code_spent' });
});

test('a code stops once its owner’s password is reset', async (t) => {
  const { till, names, comeBack } = await shareTill(t);
  assert.deepEqual(await names(), ['cashier']);
  await changeAccount(till.server.services, { username: 'cashier', password: 'another password' }, {});
  till.server.clock.advance(61_000);
  await till.device.data.sync.once();
  await assert.rejects(comeBack(), { code: 'code_spent' });
});

test('a code opens no other device', async (t) => {
  const { till } = await shareTill(t);
  const other = await startDevice({ server: till.server });
  t.after(other.stop);
  await other.data.session.stepAside();
  await assert.rejects(other.data.session.changeCashier({ userId: 'cashier', code: CODE }), {
    code: 'code_spent',
  });
});

test('choosing a code takes the password, and four digits that are no run or repeat', async (t) => {
  const { session } = (await startTill(t)).device.data;
  const refused = [
    ['wrong', CODE, 'wrong_credentials'],
    ['demo', '258', 'code_format'],
    ['demo', '1234', 'code_weak'],
    ['demo', '1212', 'code_weak'],
  ];
  for (const [password, code, why] of refused) {
    await assert.rejects(session.setCode({ password, code }), { code: why });
  }
  assert.deepEqual(await session.cashiers(), []);
});
