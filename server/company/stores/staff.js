import { verifierOf } from '../../../rules/index.js';

/** Who works at a store, and `withPins` the verifier of each manager's PIN. The key that signs never leaves the server. */
export const listStaff = async (db, storeId, { withPins }) => {
  const members = db
    .selectFrom('grants')
    .select('user_id')
    .where('store_id', '=', storeId)
    .where('held', '=', 1);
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
