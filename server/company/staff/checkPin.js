import { lockedForMs, Refusal, stretch, triesAfterMiss } from '../../../rules/index.js';
import { recordAudit } from '../../core/audit/record.js';
import { insertRows } from '../../core/db/bulk.js';
import { findIdentity } from '../devices/identity.js';
import { setTrust } from '../devices/trust.js';
import { listStaff } from './roster.js';
import { writeStore } from '../../core/db/writeStore.js';
import { findPinKey } from './approvals.js';

const ofPair =
  ({ user, approverId }) =>
  (eb) =>
    eb.and({ user_id: user.id, approver_id: approverId });

// Tries belong to whoever is signed in: new devices give a guesser no more, and their misses lock out nobody else.
// A try is counted before it is checked, so that guesses sent all at once can't slip under the limit together.
const countTry = async ({ trx, now }, asker) => {
  const nowMs = Date.parse(now);
  const tries = await trx
    .selectFrom('pin_failures')
    .select(['misses', 'until_ms as untilMs'])
    .where(ofPair(asker))
    .executeTakeFirst();
  const seconds = Math.ceil(lockedForMs(tries, nowMs) / 1000);
  if (seconds > 0) {
    throw new Refusal('pin_locked', `Too many wrong PINs. Try again in ${seconds} s`, {
      status: 429,
      seconds,
    });
  }
  const { misses, untilMs } = triesAfterMiss(tries, nowMs);
  const row = { user_id: asker.user.id, approver_id: asker.approverId, misses, until_ms: untilMs };
  await insertRows(trx, 'pin_failures', [row], { replaceOn: ['user_id', 'approver_id'] });
};

/**
 * Checks a manager's PIN for a device that holds no verifier, and gives the `{ salt, rounds }` with which it can sign.
 * The manager has then been at the device, so the store trusts it.
 */
export const checkPin = async (services, { storeId, pin, ...asker }) => {
  const { user, deviceId, approverId } = asker;
  const staff = await listStaff(services.db, storeId, { withPins: true });
  const recipe = staff.find(({ id }) => id === approverId)?.pin;
  if (!recipe) throw new Refusal('no_approver', 'No such manager of this store has a PIN');

  await writeStore(services, storeId, (write) => countTry(write, asker));
  const isRight = (await stretch(pin, recipe)) === (await findPinKey(services.db, approverId, recipe.salt));
  await writeStore(services, storeId, async (write) => {
    if (!isRight) {
      const entry = { action: 'approval.failed', entityType: 'user', entityId: approverId };
      await recordAudit(write, { ...entry, userId: user.id, deviceId });
      return;
    }
    await write.trx.deleteFrom('pin_failures').where(ofPair(asker)).execute();
    if (await findIdentity(write.trx, deviceId)) {
      await setTrust(write, deviceId, true, { userId: approverId, senderId: user.id, deviceId });
    }
  });
  if (!isRight) throw new Refusal('pin_wrong', 'Wrong PIN', { status: 403, field: 'pin' });
  return { salt: recipe.salt, rounds: recipe.rounds };
};
