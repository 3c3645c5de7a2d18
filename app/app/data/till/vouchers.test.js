import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { up } from '../../../../server/core/db/migrations/011-vouchers.js';
import { approveAsManager, flagsStarting } from '../../../../testing/cardShop.js';
import { startDevice } from '../../../../testing/device.js';
import { startTill } from '../../../../testing/till.js';
import { cancelSale, quoteCancellation } from '../refunds/cancelOrReturn.js';
import { salePaidByVoucher } from './vouchers.js';

const sellForVoucher = async (till, reference) => {
  await till.add('cav-009');
  return (await till.cart.pay('voucher', '50', reference)).sale;
};

const voucherFlags = async (till) => {
  await till.device.data.sync.once();
  return flagsStarting(till.server, 'voucher');
};

test('a voucher pays once in a sale, however it is typed, unless it was handed back', async (t) => {
  const till = await startTill(t);
  await till.add('cav-009');
  const { payment } = await till.cart.pay('voucher', '10', 'GIFT-001');
  await assert.rejects(till.cart.pay('voucher', '10', ' gift-001 '), { code: 'voucher_repeated' });
  assert.equal(till.now().settlement.remaining, '40.00');
  await till.cart.removePayment(payment.id);
  await till.cart.pay('voucher', '10', 'GIFT-001');
  assert.ok((await till.cart.pay('voucher', '40', 'GIFT-002')).sale);
  assert.deepEqual(await voucherFlags(till), []);
});

test('a voucher of an earlier sale is known offline and at another till, and is flagged if taken', async (t) => {
  const till = await startTill(t);
  const { data, network } = till.device;
  network.offline = true;
  const first = await sellForVoucher(till, 'Gift-001');
  assert.equal((await salePaidByVoucher(data, 'gift-001')).number, first.number);
  assert.equal(await salePaidByVoucher(data, 'GIFT-00'), null);
  network.offline = false;
  assert.deepEqual(await voucherFlags(till), []);

  const other = await startDevice({ server: till.server });
  t.after(() => other.stop());
  await other.data.sync.once();
  assert.equal((await salePaidByVoucher(other.data, 'GIFT-001')).number, first.number);
  await sellForVoucher(till, 'GIFT-001');
  assert.deepEqual(await voucherFlags(till), ['voucher_reused']);
});

test('a voucher that a cancellation handed back pays again without a question', async (t) => {
  const till = await startTill(t);
  const { data } = till.device;
  const { id: saleId } = await sellForVoucher(till, 'GIFT-001');
  const approval = await approveAsManager(data, (await quoteCancellation(data, { saleId })).subject);
  await cancelSale(data, { saleId, reason: 'Mistake', approval });
  assert.equal(await salePaidByVoucher(data, 'GIFT-001'), null);
  await data.sync.once();
  await sellForVoucher(till, 'GIFT-001');
  assert.deepEqual(await voucherFlags(till), []);
});

test('an upgraded server knows the vouchers of the sales that it already held', async (t) => {
  const till = await startTill(t);
  await sellForVoucher(till, 'GIFT-001');
  await till.device.data.sync.once();
  await sql`drop table voucher_uses`.execute(till.server.db);
  // The migration reads a column that a later one drops.
  await sql`alter table ledger add column voucher_minor bigint default 1`.execute(till.server.db);
  await up(till.server.db);
  await sellForVoucher(till, 'GIFT-001');
  assert.deepEqual(await voucherFlags(till), ['voucher_reused']);
});
