import { ACCESS, hasRole, Refusal } from '../../../rules/index.js';
import { recordAudit } from '../../core/audit/record.js';
import { insertRows, selectByKeys } from '../../core/db/bulk.js';
import { identifyDevice } from '../devices/identity.js';
import { setTrust, storesTrusting } from '../devices/trust.js';
import { getStores } from '../../core/db/stores.js';
import { writeStores } from '../../core/db/writeStore.js';
import { listStaff } from './roster.js';
import { issueToken, renewToken, usersOnDevice } from './tokens.js';

const refuseRevoked = async (db, deviceId, storeIds) => {
  const revoked = db
    .selectFrom('devices')
    .select('id')
    .where('id', '=', deviceId)
    .where('revoked_at', 'is not', null);
  if ((await selectByKeys(revoked, 'store_id', storeIds)).length > 0) {
    throw new Refusal('device_revoked', 'A manager has revoked this device', { status: 403 });
  }
};

const deviceRowOf = (storeId, deviceId, userId, now) => ({
  store_id: storeId,
  id: deviceId,
  user_id: userId,
  signed_in_at: now,
});

const noteSignIn = async (write, user, device) => {
  const by = { userId: user.id, deviceId: device.id };
  await insertRows(write.trx, 'devices', [deviceRowOf(write.store.id, device.id, user.id, write.now)], {
    replaceOn: ['store_id', 'id'],
  });
  await recordAudit(write, { ...by, action: 'token.issued', entityType: 'user', entityId: user.id });
  if (device.isProven && hasRole(user, ACCESS.management)) await setTrust(write, device.id, true, by);
};

/** Opens a session for the stored user whom the ERP has just vouched for. `claim` is `{ deviceId, deviceSecret? }`. */
export const signIn = async (services, profile, claim) => {
  const { id, erpUserId, displayName, roles, storeIds, locale } = profile;
  const stores = await getStores(services.db, storeIds);
  // Under the stores' locks, so that a revocation either refuses this token or finds it.
  const session = await writeStores(
    services,
    stores.map((store) => store.id),
    async (writes, trx) => {
      const device = await identifyDevice(trx, profile, claim);
      for (const deviceId of new Set([claim.deviceId, device.id]))
        await refuseRevoked(trx, deviceId, storeIds);
      for (const write of writes) await noteSignIn(write, profile, device);
      return issueToken({ ...services, db: trx }, id, device.id);
    },
  );
  return { ...session, user: { id, erpUserId, displayName, roles, storeIds, locale }, stores };
};

const listPins = async (db, deviceId) => {
  const pins = [];
  for (const storeId of await storesTrusting(db, deviceId)) {
    const staff = await listStaff(db, storeId, { withPins: true });
    pins.push(...staff.filter(({ pin }) => pin).map(({ id, pin }) => ({ storeId, userId: id, ...pin })));
  }
  return pins;
};

/**
 * Starts a session's 72 hours again, and says all that its device may rely on offline: the user's stores, whose
 * sessions still hold there, and the PIN verifiers of every store that trusts it.
 */
export const renewSession = async (services, { token, user, deviceId, deviceSecret }) => {
  const { db, clock } = services;
  const stores = await getStores(db, user.storeIds);
  const expiresAt = await db.transaction().execute(async (trx) => {
    // An app that was upgraded during a session shows its secret here for the first time.
    await identifyDevice(trx, user, { deviceId, deviceSecret });
    // A store that was granted during the session must be able to see and revoke the device.
    const now = new Date(clock.now()).toISOString();
    const rows = stores.map(({ id }) => deviceRowOf(id, deviceId, user.id, now));
    await insertRows(trx, 'devices', rows, { skipDuplicates: true });
    return renewToken({ db: trx, clock }, token);
  });
  const others = await usersOnDevice(services, deviceId, user);
  const userIds = [...new Set([user, ...others].map(({ id }) => id))];
  return { expiresAt, user, stores, userIds, pins: await listPins(db, deviceId) };
};
