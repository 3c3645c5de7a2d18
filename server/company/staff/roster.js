import { verifierOf } from '../../../rules/index.js';
import { selectInStore } from '../../core/db/bulk.js';
import { storesTrusting } from '../devices/trust.js';

/** Who works at a store, and `withPins` the verifier of each manager's PIN. The key that signs never leaves the server. */
export const listStaff = async (db, storeId, { withPins }) => {
  const members = selectInStore(db, 'grants', storeId).select('user_id').where('held', '=', 1);
  const rows = await db
    .selectFrom('users')
    .leftJoin('pin_keys', (join) => join.onRef('user_id', '=', 'users.id').onRef('salt', '=', 'pin_salt'))
    .select(['id', 'display_name', 'roles', 'salt', 'rounds', 'key'])
    .where('id', 'in', members)
    .orderBy('display_name')
    .execute();
  return rows.map(({ id, display_name: displayName, salt, rounds, key, ...row }) => {
    const roles = JSON.parse(row.roles);
    const hasPin = Boolean(key) && roles.includes('manager');
    const pin = hasPin && withPins ? { salt, rounds, verifier: verifierOf(key) } : undefined;
    return { id, displayName, roles, hasPin, pin };
  });
};

/** The feed's `stores`: the store's settings with its staff. */
export const storeSource = async (db, { storeId, deviceId, after, upTo }) => {
  const { record, changed_seq: seq } = await db
    .selectFrom('stores')
    .select(['record', 'changed_seq'])
    .where('id', '=', storeId)
    .executeTakeFirstOrThrow();
  // A first page always carries the store, so that a device knows its rules and staff before its catalog.
  if (after > 0 && (seq <= after || seq > upTo)) return { entries: [] };
  const withPins = (await storesTrusting(db, deviceId)).includes(storeId);
  return {
    entries: [
      {
        seq: after > 0 ? seq : 1,
        row: { ...JSON.parse(record), staff: await listStaff(db, storeId, { withPins }) },
      },
    ],
  };
};
