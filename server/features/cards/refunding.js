import {
  ACCESS,
  Refusal,
  settlementsFrom,
  settlementSubject,
  UNSETTLED_REFUNDS,
} from '../../../rules/index.js';
import { flag } from '../../core/audit/record.js';
import { checkApproval } from '../../company/staff/approvals.js';
import { correctedTime } from '../../core/stock/moveStock.js';
import { writeStore } from '../../core/db/writeStore.js';
import { findTransaction } from './outcomes.js';
import { findRequest, updateRequest } from './requestRows.js';
import { predatesRestore } from './restores.js';
import { awaitOutcome, beginTransaction, findRepeat, insertTransaction } from './transactions.js';

const requireRequest = async (write, id, saleId, details) => {
  const request = await findRequest(write.trx, write.store.id, id);
  if (request?.sale_id !== saleId)
    throw new Refusal('refund_not_found', 'There is no such refund request', details);
  return request;
};

const creditOf = (request, id, { userId, deviceId }) => ({
  id,
  store_id: request.store_id,
  action: 'credit',
  sale_id: request.sale_id,
  request_id: request.id,
  amount_minor: request.amount_minor,
  user_id: userId,
  device_id: deviceId,
});

/** Sends an open request to a terminal. In any other status nothing is sent, so two tills can't both refund it. */
export const refundOnTerminal = async (services, { storeId, saleId, requestId, attempt }, asker) => {
  await writeStore(services, storeId, async (write) => {
    const request = await requireRequest(write, requestId, saleId);
    const credit = creditOf(request, attempt.id, asker);
    if ((await findRepeat(write.trx, credit)) || request.status !== 'open') return;
    await updateRequest(write, requestId, { status: 'running', attempt_id: attempt.id, reason: null });
    await beginTransaction(write, credit, attempt);
  });
  await awaitOutcome(services, (await findRequest(services.db, storeId, requestId)).attempt_id ?? attempt.id);
  return findRequest(services.db, storeId, requestId);
};

export const refundAttempt = {
  roles: ACCESS.till,
  async apply(write, { payload, entityId, replay, authorId, deviceId }) {
    if (!replay || (await findTransaction(write.trx, payload.id))) return;
    const request = await requireRequest(write, payload.requestId, entityId, { retry: true });
    const credit = creditOf(request, payload.id, { userId: authorId, deviceId });
    await insertTransaction(write, { ...credit, status: 'unknown' });
    if (UNSETTLED_REFUNDS.includes(request.status)) {
      await updateRequest(write, request.id, { status: 'unknown', attempt_id: payload.id });
    }
  },
};

const doubtAbout = async (write, request, settlement) => {
  const { valid, reason } = await checkApproval(write, settlement.approval, settlementSubject(settlement));
  if (!valid) return reason;
  const isCurrent =
    request.attempt_id === (settlement.attemptId ?? null) &&
    (settlementsFrom(request.status).includes(settlement.status) || request.status === 'open');
  return isCurrent ? null : 'refund_settled_late';
};

export const refundSettlement = {
  roles: ACCESS.till,
  async apply(write, item) {
    const { payload: settlement, entityId, replay } = item;
    const request = await requireRequest(write, settlement.requestId, entityId, { retry: true });
    const { status, note, approval } = settlement;
    const doubt = await doubtAbout(write, request, settlement);
    if (doubt) await flag(write, { code: doubt, entityType: 'sale', entityId, details: { status, note } });

    // A late report that the customer was refunded still counts, so that nobody refunds them again.
    const stopsNextTry =
      doubt === 'refund_settled_late' && status === 'refunded' && ['open', 'held'].includes(request.status);
    // A settlement from before a restore must not reopen the request: a till may have refunded since, and not synced yet.
    const isOld = replay || (await predatesRestore(write, correctedTime(write, item, approval.at)));
    const stands = stopsNextTry || (!doubt && !(isOld && status === 'open'));
    // Even unchanged, the row goes down the feed again, to correct the till that showed it as settled.
    await updateRequest(
      write,
      request.id,
      stands ? { status, note, settled_by: approval.approverId, reason: null } : {},
    );
  },
};
