import { canonical, isSignedBy } from '../../../rules/index.js';
import { selectInStore } from '../../core/db/bulk.js';

const doubt = (reason) => ({ valid: false, reason });

/** The key behind the PIN, present or past, that `salt` names. */
export const findPinKey = async (db, userId, salt) => {
  const keys = db.selectFrom('pin_keys').select('key').where('user_id', '=', userId);
  return (await keys.where('salt', '=', salt).executeTakeFirst())?.key;
};

/**
 * Whether a manager of this store signed `approval` for `expected`: `{ action, entityId }` and any further terms.
 * Gives `{ valid, reason }`, where `reason` is a flag code.
 */
export const checkApproval = async (write, approval, expected) => {
  if (!approval) return doubt('approval_missing');
  const covers = Object.entries(expected).every(
    ([term, value]) => canonical(approval.subject[term]) === canonical(value),
  );
  const key = await findPinKey(write.trx, approval.approverId, approval.salt);
  if (!covers || !key || !isSignedBy(key, approval)) return doubt('approval_invalid');
  const grant = await selectInStore(write.trx, 'grants', write.store.id)
    .select('held')
    .where('user_id', '=', approval.approverId)
    .where('role', '=', 'manager')
    .executeTakeFirst();
  return grant?.held ? { valid: true, reason: null } : doubt('approver_not_manager');
};
