import {
  balanceSubject,
  canonical,
  Decimal,
  dueDateOf,
  Refusal,
  storeTime,
  toAmount,
  toMinor,
} from '../../../../rules/index.js';
import { askServer, readBalance } from '../customers/balances.js';

const UNUSED_HOLDS = `
  FROM balance_holds AS hold WHERE store_id = ? AND NOT EXISTS (
    SELECT 1 FROM carts, json_each(cart, '$.payments') AS payment WHERE payment.value ->> 'id' = hold.id)`;

/** Drops the holds that no cart's payment uses, and queues their release where the server may have them. */
export const releaseUnusedHolds = async (data, storeId) => {
  if (data.storeId() !== storeId || !(await data.db.get(`SELECT 1 ${UNUSED_HOLDS}`, [storeId]))) return;
  await data.operate(async (op) => {
    const dropped = await op.db.all(`DELETE ${UNUSED_HOLDS} RETURNING id, asked`, [op.store.id]);
    const paymentIds = dropped.filter(({ asked }) => asked).map(({ id }) => id);
    op.db.touch('balances');
    if (paymentIds.length > 0)
      await op.send({
        entityType: 'hold_release',
        entityId: op.newId(),
        payload: { paymentIds },
        counted: false,
      });
  });
};

/**
 * Makes sure of a gift card's, a store credit's or an account's payment, and gives the fields to add to it. Online the
 * server reserves the amount. Offline the till goes by what it knows. Throws `balance_needs_pin` with the `subject`
 * that a manager can approve.
 */
export const secureBalance = async (data, cart, tender) => {
  const { id, method, amount, approval } = tender;
  const store = data.store();
  const balanceId = method === 'account' ? cart.customer.id : tender.balanceId;
  if (!balanceId) throw new Refusal('gift_card_code_wrong');

  await releaseUnusedHolds(data, store.id);
  const known = await readBalance(data, method, balanceId);
  const subject = balanceSubject({ saleId: cart.id, balanceId, amount });
  const isApproved = canonical(approval?.subject) === canonical(subject);
  const needsPin = (why) => new Refusal('balance_needs_pin', 'A manager must approve', { subject, why });
  const asks = data.sync.state.getState().online;

  // Saved before the request leaves, so that a hold whose answer is lost is still used or released.
  await data.db.transaction(async (tx) => {
    const row = [id, store.id, balanceId, toMinor(amount, store.currency), Number(asks)];
    await tx.run('INSERT INTO balance_holds VALUES (?, ?, ?, ?, ?, 0)', row);
    tx.touch('balances');
  });
  const request = { id, saleId: cart.id, method, balanceId, amount, approval };
  const reserved =
    asks &&
    (await askServer(data, 'holds', request).catch((error) => {
      throw method === 'account' && error.code === 'balance_exceeded' && !approval
        ? needsPin('limit')
        : error;
    }));

  if (reserved) await data.db.run('UPDATE balance_holds SET reserved = 1 WHERE id = ?', [id]);
  else if (known.isBlocked) throw new Refusal('gift_card_blocked');
  else if (new Decimal(amount).gt(known.offline) && !isApproved)
    throw needsPin((method === 'account' && 'limit') || (known.isKnown ? 'offline' : 'unknown'));

  const today = storeTime(store, data.clock.now()).date;
  const leftHere = new Decimal(known.available).minus(amount);
  const left = reserved ? reserved.left : leftHere.gte(0) && toAmount(leftHere, store.currency);
  return {
    balanceId,
    left: (method !== 'account' && left) || undefined,
    reference: tender.reference,
    approval: isApproved ? approval : undefined,
    dueDate: method === 'account' ? dueDateOf(today, (known.customer ?? cart.customer).daysToPay) : undefined,
  };
};
