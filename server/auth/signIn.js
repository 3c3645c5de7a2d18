import { Refusal } from '../../rules/index.js';
import { recordAudit } from '../audit/record.js';
import { insertRows, selectByKeys } from '../db/bulk.js';
import { getStores } from '../stores/stores.js';
import { writeStores } from '../stores/writeStore.js';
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

const noteSignIn = async (write, userId, deviceId) => {
  const device = { store_id: write.store.id, id: deviceId, user_id: userId, signed_in_at: write.now };
  await insertRows(write.trx, 'devices', [device], { replaceOn: ['store_id', 'id'] });
  await recordAudit(write, {
    userId,
    deviceId,
    action: 'token.issued',
    entityType: 'user',
    entityId: userId,
  });
};

/** Opens a session on a device for the stored user whom the ERP has just vouched for. */
export const signIn = async (services, profile, deviceId) => {
  const { id, erpUserId, displayName, roles, storeIds, locale } = profile;
  const stores = await getStores(services.db, storeIds);
  // Under the stores' locks, so that a revocation either refuses this token or finds it.
  const session = await writeStores(
    services,
    stores.map((store) => store.id),
    async (writes, trx) => {
      await refuseRevoked(trx, deviceId, storeIds);
      for (const write of writes) await noteSignIn(write, id, deviceId);
      return issueToken({ ...services, db: trx }, id, deviceId);
    },
  );
  return { ...session, user: { id, erpUserId, displayName, roles, storeIds, locale }, stores };
};
