import {
  ACCESS,
  hasRole,
  isWeakPin,
  PIN_PATTERN,
  Refusal,
  signApproval,
  stretch,
  verifierOf,
} from '../../../../rules/index.js';
import { tryWithLockout } from '../session/lockout.js';
import { readPin } from '../session/pins.js';

/** The store's managers who have set a PIN. */
export const listApprovers = ({ session }) =>
  session.state.getState().staff.filter((person) => person.hasPin && hasRole(person, ACCESS.management));

const checkHere = async (data, recipe, { approverId, pin, subject }) => {
  const key = await tryWithLockout(data, { name: 'pin', lockedCode: 'pin_locked' }, async () => {
    const stretched = await stretch(pin, recipe);
    return (await verifierOf(stretched, data.digest)) === recipe.verifier && stretched;
  });
  if (key) return { key, salt: recipe.salt };
  await data.operate((op) =>
    op.audit('approval.failed', 'user', approverId, { action: subject.action, entityId: subject.entityId }),
  );
  throw new Refusal('pin_wrong');
};

const checkOnServer = async (data, { approverId, pin }) => {
  const url = `/stores/${encodeURIComponent(data.store().id)}/pin-check`;
  const recipe = await data.api({ method: 'POST', url, data: { approverId, pin } }).catch((error) => {
    throw error.code === 'offline' ? new Refusal('device_untrusted') : error;
  });
  return { key: await stretch(pin, recipe), salt: recipe.salt };
};

/**
 * Signs `subject` (`{ action, entityId, ...terms }`) with a manager's PIN. A trusted device checks the PIN itself.
 * Any other holds no verifier, and asks the server.
 */
export const approve = async (data, asked) => {
  const { approverId, subject } = asked;
  if (!listApprovers(data).some(({ id }) => id === approverId)) throw new Refusal('no_approver');
  const recipe = await readPin(data.vault, data.storeId(), approverId);
  const { key, salt } = await (recipe ? checkHere(data, recipe, asked) : checkOnServer(data, asked));
  return signApproval(key, { approverId, salt, at: new Date(data.clock.now()).toISOString(), subject });
};

/** Needs the server, which hands the new verifier to every trusted device of the manager's stores. */
export const changeOwnPin = async (data, { password, pin }) => {
  if (!PIN_PATTERN.test(pin)) throw new Refusal('pin_format');
  if (isWeakPin(pin)) throw new Refusal('pin_weak');
  await data.api({ method: 'POST', url: '/auth/pin', data: { password, pin } });
  await data.sync.pull();
};
