import { Refusal } from '../../../rules/index.js';
import { recordAudit } from '../../core/audit/record.js';
import { announceStore } from '../stores/stores.js';
import { findIdentity } from './identity.js';

/** A query for each store's devices, with all that `isTrusted` reads. */
export const deviceRows = (db) =>
  db
    .selectFrom('devices')
    .innerJoin('stores', 'stores.id', 'store_id')
    .leftJoin('device_secrets', 'device_secrets.id', 'devices.id')
    .select(['store_id', 'stores.record', 'trusted', 'hash', 'revoked_at']);

/** The demo's PIN is public, so there a secret is enough until a manager says otherwise. */
export const isTrusted = ({ trusted, hash, record, revoked_at: revokedAt }) =>
  !revokedAt && Boolean(trusted ?? (hash && JSON.parse(record).demo));

/** The ids of the stores whose PIN verifiers a device may hold. */
export const storesTrusting = async (db, deviceId) =>
  (await deviceRows(db).where('devices.id', '=', deviceId).execute())
    .filter(isTrusted)
    .map((row) => row.store_id);

/** Gives or withdraws a store's trust in device `id`, in the name of `by`: `{ userId, deviceId }`. */
export const setTrust = async (write, id, trusted, by) => {
  const { trx, store } = write;
  if (trusted && !(await findIdentity(trx, id))) {
    throw new Refusal('device_unproven', 'This device has no secret to prove itself with. Update its app');
  }
  const wasTrusted = (await storesTrusting(trx, id)).includes(store.id);
  await trx
    .updateTable('devices')
    .set({ trusted: Number(trusted) })
    .where('store_id', '=', store.id)
    .where('id', '=', id)
    .execute();
  if (wasTrusted === trusted) return;
  await announceStore(write);
  const action = trusted ? 'device.trusted' : 'device.distrusted';
  await recordAudit(write, { ...by, action, entityType: 'device', entityId: id });
};
