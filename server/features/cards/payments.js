import { ACCESS, cardSlipSubject, Decimal, fromMinor, Refusal, toMinor } from '../../../rules/index.js';
import { flag } from '../../core/audit/record.js';
import { checkApproval } from '../../company/staff/approvals.js';
import { correctedTime } from '../../core/stock/moveStock.js';
import { writeStore } from '../../core/db/writeStore.js';
import { flagTransaction, isAnswered, paymentStatus, updateTransaction } from './outcomes.js';
import { predatesRestore } from './restores.js';
import { awaitOutcome, beginTransaction, findRepeat, insertTransaction } from './transactions.js';

// An amount in Caisse-AP has twelve digits at most.
const MAX_MINOR = 10 ** 12 - 1;

const debitOf = ({ store }, { id, saleId, amount }, { userId, deviceId }) => {
  const minor = toMinor(amount, store.currency);
  if (minor <= 0 || minor > MAX_MINOR || !new Decimal(amount).eq(fromMinor(minor, store.currency))) {
    throw new Refusal('invalid', `amount must be above zero, in whole minor units of ${store.currency}`, {
      field: 'amount',
    });
  }
  return {
    id,
    store_id: store.id,
    action: 'debit',
    sale_id: saleId,
    amount_minor: minor,
    user_id: userId,
    device_id: deviceId,
  };
};

/** Charges a card the first time that an id is seen, and afterwards says what became of that. */
export const chargeCard = async (services, storeId, charge, asker) => {
  await writeStore(services, storeId, async (write) => {
    const debit = debitOf(write, charge, asker);
    if (!(await findRepeat(write.trx, debit))) await beginTransaction(write, debit, charge);
  });
  const transaction = await awaitOutcome(services, charge.id);
  const status = charge.askOnly && !isAnswered(transaction) ? 'pending' : paymentStatus(transaction);
  return {
    id: charge.id,
    status,
    terminalRef: transaction.terminal_ref,
    reason: status === 'declined' ? (transaction.reason ?? 'slip') : undefined,
    unknown: status === 'pending' ? transaction.status === 'unknown' : undefined,
  };
};

export const cardSlip = {
  roles: ACCESS.till,
  async apply(write, item) {
    const { payload: slip, authorId, deviceId } = item;
    const debit = debitOf(write, slip, { userId: authorId, deviceId });
    const known = await findRepeat(write.trx, debit);
    // The payment request may arrive after its slip. This row uses up the id, so that it then charges no card.
    if (!known) await insertTransaction(write, { ...debit, status: 'unknown' });

    const { valid, reason } = await checkApproval(write, slip.approval, cardSlipSubject(slip));
    if (!valid) return flag(write, { code: reason, entityType: 'sale', entityId: slip.saleId });
    if (known && isAnswered(known)) {
      return known.status === slip.status ? undefined : flagTransaction(write, 'card_slip_differs', known);
    }
    // The terminal may have approved after the slip, and a restore have wiped out its answer.
    const isOld = item.replay || (await predatesRestore(write, correctedTime(write, item, slip.approval.at)));
    if (isOld && slip.status === 'declined') await flagTransaction(write, 'card_slip_unchecked', debit);
    return updateTransaction(write, slip.id, { slip_status: slip.status, terminal_ref: slip.terminalRef });
  },
};
