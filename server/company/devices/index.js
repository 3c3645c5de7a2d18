import { Type } from '@sinclair/typebox';
import { ACCESS, Refusal } from '../../../rules/index.js';
import { Id, Instant, maybe } from '../../../rules/schemas/common.js';
import { selectInStore } from '../../core/db/bulk.js';
import { recordAudit } from '../../core/audit/record.js';
import { storesOf } from '../../core/http/access.js';
import { writeStore } from '../../core/db/writeStore.js';
import { deviceRows, isTrusted, setTrust } from './trust.js';

const config = { access: { roles: ACCESS.management } };

const Device = Type.Object({
  id: Id,
  storeId: Id,
  userId: Id,
  userName: Type.String(),
  signedInAt: Instant,
  revokedAt: maybe(Instant),
  trusted: Type.Boolean(),
});

const listDevices = async (db, storeIds) => {
  const rows = await deviceRows(db)
    .innerJoin('users', 'users.id', 'user_id')
    .select(['devices.id', 'user_id', 'display_name', 'signed_in_at'])
    .where('store_id', 'in', storeIds)
    .orderBy('signed_in_at', 'desc')
    .execute();
  return rows.map((row) => ({
    id: row.id,
    storeId: row.store_id,
    userId: row.user_id,
    userName: row.display_name,
    signedInAt: row.signed_in_at,
    revokedAt: row.revoked_at,
    trusted: isTrusted(row),
  }));
};

// Only the tokens of this store's staff: a manager has no say over another store's sessions.
const endSessions = ({ trx, store }, deviceId) =>
  trx
    .updateTable('tokens')
    .set({ revoked: 1 })
    .where('device_id', '=', deviceId)
    .where('user_id', 'in', selectInStore(trx, 'grants', store.id).select('user_id'))
    .execute();

const setRevoked = async (write, id, isRevoked, by) => {
  const changed = await write.trx
    .updateTable('devices')
    .set({ revoked_at: isRevoked ? write.now : null })
    .where('store_id', '=', write.store.id)
    .where('id', '=', id)
    .where('revoked_at', isRevoked ? 'is' : 'is not', null)
    .returning('id')
    .executeTakeFirst();
  if (isRevoked) await endSessions(write, id);
  if (!changed) return;
  const action = isRevoked ? 'device.revoked' : 'device.reinstated';
  await recordAudit(write, { ...by, action, entityType: 'device', entityId: id });
};

const CHANGES = {
  revoke: { summary: "End a lost device's sessions and refuse sign-in on it", set: setRevoked, to: true },
  reinstate: { summary: 'Allow sign-in again on a device that was found', set: setRevoked, to: false },
  trust: { summary: 'Let a device hold the PIN verifiers, to approve offline', set: setTrust, to: true },
  distrust: { summary: 'Take the PIN verifiers back from a device', set: setTrust, to: false },
};

/** Makes a change in each of the manager's stores that knows the device. */
const changeDevice = async (services, { params: { id }, user, deviceId }, { set, to }) => {
  if (id === deviceId && set === setRevoked) throw new Refusal('own_device', 'Use another device to do this');
  const seen = await services.db
    .selectFrom('devices')
    .select('store_id')
    .where('id', '=', id)
    .where('store_id', 'in', user.storeIds)
    .execute();
  if (seen.length === 0)
    throw new Refusal('device_not_found', 'Nobody from your stores has signed in on that device');

  for (const { store_id: storeId } of seen) {
    await writeStore(services, storeId, (write) => set(write, id, to, { userId: user.id, deviceId }));
  }
  return { status: 'ok' };
};

const routes = (api, services) => {
  const listSchema = {
    summary: 'The devices that staff have signed in on',
    querystring: Type.Object({ storeId: Type.Optional(Id) }),
    response: { 200: Type.Object({ devices: Type.Array(Device) }) },
  };
  api.get('/devices', { schema: listSchema, config }, async (request) => ({
    devices: await listDevices(services.db, storesOf(request, request.query.storeId)),
  }));

  const params = Type.Object({ id: Id });
  for (const [verb, { summary, ...change }] of Object.entries(CHANGES)) {
    api.post(`/devices/:id/${verb}`, { schema: { summary, params }, config }, (request) =>
      changeDevice(services, request, change),
    );
  }
};

export default { routes };
