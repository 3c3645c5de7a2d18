import { ACCESS, hasRole, Refusal } from '../../../rules/index.js';
import { recordAudit } from '../../core/audit/record.js';
import { insertRows, selectByKeys } from '../../core/db/bulk.js';
import { identifyDevice } from '../devices/identity.js';
import { setTrust } from '../devices/trust.js';
import { getStores } from '../../core/db/stores.js';
import { writeStores } from '../../core/db/writeStore.js';
import { issueToken } from './tokens.js';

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

export const deviceRowOf = (storeId, deviceId, userId, now) => ({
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
