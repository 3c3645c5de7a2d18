import { Type } from '@sinclair/typebox';
import { ACCESS, Refusal } from '../../rules/index.js';
import { Id, Instant, maybe } from '../../rules/schemas/common.js';
import { recordAudit } from '../audit/record.js';
import { storesOf } from '../http/access.js';
import { writeStore } from '../stores/writeStore.js';

const config = { access: { roles: ACCESS.management } };

const Device = Type.Object({
  id: Id,
  storeId: Id,
  userId: Id,
  userName: Type.String(),
  signedInAt: Instant,
  revokedAt: maybe(Instant),
});

const listDevices = (db, storeIds) =>
  db
    .selectFrom('devices')
    .innerJoin('users', 'users.id', 'user_id')
    .select([
      'devices.id',
      'store_id as storeId',
      'user_id as userId',
      'display_name as userName',
      'signed_in_at as signedInAt',
      'revoked_at as revokedAt',
    ])
    .where('store_id', 'in', storeIds)
    .orderBy('signed_in_at', 'desc')
    .execute();

// Only the tokens of this store's staff: a manager has no say over another store's sessions.
const endSessions = ({ trx, store }, deviceId) =>
  trx
    .deleteFrom('tokens')
    .where('device_id', '=', deviceId)
    .where('user_id', 'in', trx.selectFrom('grants').select('user_id').where('store_id', '=', store.id))
    .execute();

const setRevoked = async (services, { params: { id }, user, deviceId }, isRevoked) => {
  if (id === deviceId) throw new Refusal('own_device', 'Use another device to do this');
  const seen = await services.db
    .selectFrom('devices')
    .select('store_id')
    .where('id', '=', id)
    .where('store_id', 'in', user.storeIds)
    .execute();
  if (seen.length === 0)
    throw new Refusal('device_not_found', 'Nobody from your stores has signed in on that device');

  for (const { store_id: storeId } of seen) {
    await writeStore(services, storeId, async (write) => {
      const changed = await write.trx
        .updateTable('devices')
        .set({ revoked_at: isRevoked ? write.now : null })
        .where('store_id', '=', storeId)
        .where('id', '=', id)
        .where('revoked_at', isRevoked ? 'is' : 'is not', null)
        .returning('id')
        .executeTakeFirst();
      if (isRevoked) await endSessions(write, id);
      if (!changed) return;
      const action = isRevoked ? 'device.revoked' : 'device.reinstated';
      await recordAudit(write, { userId: user.id, deviceId, action, entityType: 'device', entityId: id });
    });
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
  api.post(
    '/devices/:id/revoke',
    { schema: { summary: "End a lost device's sessions and refuse sign-in on it", params }, config },
    (request) => setRevoked(services, request, true),
  );
  api.post(
    '/devices/:id/reinstate',
    { schema: { summary: 'Allow sign-in again on a device that was found', params }, config },
    (request) => setRevoked(services, request, false),
  );
};

export default { routes };
