import { insertRows } from '../../core/db/bulk.js';
import { identifyDevice } from '../devices/identity.js';
import { storesTrusting } from '../devices/trust.js';
import { listStaff } from './roster.js';
import { getStores } from '../../core/db/stores.js';
import { deviceRowOf } from './signIn.js';
import { renewToken, usersOnDevice } from './tokens.js';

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
