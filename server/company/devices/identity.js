import { ACCESS, hasRole } from '../../../rules/index.js';
import { insertRows } from '../../core/db/bulk.js';
import { nativeSha256 } from '../../core/digest.js';

const STAND_IN_LENGTH = 21;

/** The device's `{ hash }`, whose hash is null for one of the first release. Nothing for a client with no secret. */
export const findIdentity = (db, deviceId) =>
  db.selectFrom('device_secrets').select('hash').where('id', '=', deviceId).executeTakeFirst();

/** Whether `deviceId` belongs to a device whose secret the caller doesn't have. */
export const isBorrowedId = (identity, deviceSecret) =>
  Boolean(identity?.hash) && identity.hash !== nativeSha256(deviceSecret ?? '');

/** A query for the ids of those who have signed in on a device that proved itself. */
export const peopleOn = (db, deviceId) =>
  db.selectFrom('device_users').select('user_id').where('device_id', '=', deviceId);

// A device of the first release has no secret. It counts as proven for a manager, or someone who has used it before.
const mayVouch = async (db, user, deviceId) =>
  hasRole(user, ACCESS.management) ||
  Boolean(await peopleOn(db, deviceId).where('user_id', '=', user.id).executeTakeFirst());

const keepFirstSecret = (trx, deviceId, deviceSecret) =>
  trx
    .insertInto('device_secrets')
    .values({ id: deviceId, hash: nativeSha256(deviceSecret) })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ hash: nativeSha256(deviceSecret) })
        .where('device_secrets.hash', 'is', null),
    )
    .returning('id')
    .executeTakeFirst();

/**
 * Settles which device `user` is on, and gives its `{ id, isProven }`. An id belongs to the first secret that comes
 * with it. Whoever names it without that secret is given an id of their own.
 */
export const identifyDevice = async (trx, user, { deviceId, deviceSecret }) => {
  const identity = await findIdentity(trx, deviceId);
  if (isBorrowedId(identity, deviceSecret)) {
    return { id: nativeSha256(`${deviceId}/${user.id}`).slice(0, STAND_IN_LENGTH), isProven: false };
  }
  const isProven = identity ? identity.hash || (await mayVouch(trx, user, deviceId)) : deviceSecret;
  if (!isProven) return { id: deviceId, isProven: false };

  const isFirstSecret = deviceSecret && !identity?.hash;
  // Another sign-in may have brought its secret first.
  if (isFirstSecret && !(await keepFirstSecret(trx, deviceId, deviceSecret))) {
    return identifyDevice(trx, user, { deviceId, deviceSecret });
  }
  await insertRows(trx, 'device_users', [{ device_id: deviceId, user_id: user.id }], {
    skipDuplicates: true,
  });
  if (isFirstSecret) {
    // Ends the sessions of those who only claimed this id, or they would share the trust that the device now gets.
    await trx
      .deleteFrom('tokens')
      .where('device_id', '=', deviceId)
      .where('user_id', 'not in', peopleOn(trx, deviceId))
      .execute();
  }
  return { id: deviceId, isProven: true };
};
