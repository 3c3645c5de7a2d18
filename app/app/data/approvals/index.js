import {
  ACCESS,
  hasRole,
  PIN_PATTERN,
  Refusal,
  signApproval,
  stretch,
  verifierOf,
} from '../../../../rules/index.js';
import { tryWithLockout } from '../session/lockout.js';
import { pinVaultKey } from '../session/stores.js';

/** The store's managers who have set a PIN. */
export const listApprovers = ({ session }) =>
  session.state.getState().staff.filter((person) => person.hasPin && hasRole(person, ACCESS.management));

/** Checks a manager's PIN on this device, and signs `subject` (`{ action, entityId, ...terms }`) with it. */
export const approve = async (data, { approverId, pin, subject }) => {
  const isApprover = listApprovers(data).some(({ id }) => id === approverId);
  const recipe = isApprover && JSON.parse(await data.vault.get(pinVaultKey(data.storeId(), approverId)));
  if (!recipe) throw new Refusal('no_approver');

  const key = await tryWithLockout(data, { name: 'pin', lockedCode: 'pin_locked' }, async () => {
    const stretched = await stretch(pin, recipe);
    return (await verifierOf(stretched, data.digest)) === recipe.verifier && stretched;
  });
  if (!key) {
    await data.operate((op) =>
      op.audit('approval.failed', 'user', approverId, { action: subject.action, entityId: subject.entityId }),
    );
    throw new Refusal('pin_wrong');
  }
  const at = new Date(data.clock.now()).toISOString();
  return signApproval(key, { approverId, salt: recipe.salt, at, subject });
};

/** Needs the server, which hands the new verifier to every device of the manager's stores. */
export const changeOwnPin = async (data, { password, pin }) => {
  if (!PIN_PATTERN.test(pin)) throw new Refusal('pin_format');
  await data.api({ method: 'POST', url: '/auth/pin', data: { password, pin } });
  await data.sync.pull();
};
