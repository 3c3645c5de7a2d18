import { randomBytes } from 'node:crypto';
import { Type } from '@sinclair/typebox';
import { canonical, fitText, LIMITS, PIN_PATTERN, stretch, STRETCH_ROUNDS } from '../../rules/index.js';
import { recordAudit } from '../audit/record.js';
import { insertRows } from '../db/bulk.js';
import { announceStore, getStores } from '../stores/stores.js';
import { writeStore } from '../stores/writeStore.js';
import { hashPassword } from './passwords.js';

export const Pin = Type.String({ pattern: PIN_PATTERN.source, description: '6 to 12 digits' });

export const foldUsername = (username) => username.trim().toLowerCase();

/** A row of `users` as the wire shows it. */
export const toUser = (row) => ({
  id: row.id,
  erpUserId: row.erp_user_id,
  displayName: row.display_name,
  roles: JSON.parse(row.roles),
  storeIds: JSON.parse(row.store_ids),
  locale: row.locale,
});

const toAccount = (row) => row && { ...toUser(row), username: row.username, active: row.active === 1 };

const rowBy = (db, column, value) =>
  db.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();

export const getUser = async (db, id) => toAccount(await rowBy(db, 'id', id));

export const findUser = async (db, username) =>
  toAccount(await rowBy(db, 'username', foldUsername(username)));

export const listUsers = async (db) =>
  (await db.selectFrom('users').selectAll().orderBy('username').execute()).map(toAccount);

const newPinKey = async (userId, pin) => {
  const stretching = { salt: randomBytes(16).toString('hex'), rounds: STRETCH_ROUNDS };
  return { user_id: userId, ...stretching, key: await stretch(pin, stretching) };
};

const saveGrants = async (trx, { id, roles, storeIds, active }) => {
  await trx.updateTable('grants').set({ held: 0 }).where('user_id', '=', id).execute();
  const grants = storeIds.flatMap((storeId) =>
    roles.map((role) => ({ store_id: storeId, user_id: id, role, held: Number(active) })),
  );
  await insertRows(trx, 'grants', grants, { replaceOn: ['store_id', 'user_id', 'role'] });
};

/**
 * Creates or changes the user `id`: `{ username, erpUserId, displayName, roles, storeIds, locale, active, password, pin }`.
 * What is left out stays as it is. A new password, or `active: false`, ends the user's sessions.
 * Opens its own transactions, so it can't be called inside `writeStore`.
 */
export const saveUser = async (services, { id, password, pin, ...changes }) => {
  const before = await getUser(services.db, id);
  const username = foldUsername(changes.username ?? before?.username ?? id);
  const value = (field, fallback) => changes[field] ?? before?.[field] ?? fallback;
  const user = {
    id,
    username,
    erpUserId: value('erpUserId', username),
    displayName: fitText(value('displayName', username), LIMITS.nameLength),
    roles: [...new Set(value('roles', []))],
    storeIds: [...new Set(value('storeIds', []))],
    locale: value('locale', 'fr'),
    active: value('active', true),
  };
  if (!password && !pin && canonical(user) === canonical(before)) return user;

  // Earlier keys stay, so that an approval signed offline with the old PIN still verifies.
  const pinKey = pin && (await newPinKey(id, pin));
  const row = {
    id,
    username,
    erp_user_id: user.erpUserId,
    display_name: user.displayName,
    roles: JSON.stringify(user.roles),
    store_ids: JSON.stringify(user.storeIds),
    locale: user.locale,
    active: Number(user.active),
    ...(password && { password_hash: await hashPassword(password, services.config.passwordCost) }),
    ...(pinKey && { pin_salt: pinKey.salt }),
  };
  await services.db.transaction().execute(async (trx) => {
    // An ERP may give a name to someone new. Whoever had it keeps their records, and goes by their id.
    await trx
      .updateTable('users')
      .set((eb) => ({ username: eb.ref('id') }))
      .where('username', '=', username)
      .where('id', '<>', id)
      .execute();
    await insertRows(trx, 'users', [row], { replaceOn: ['id'] });
    await saveGrants(trx, user);
    if (pinKey) await insertRows(trx, 'pin_keys', [pinKey]);
    if (password || !user.active) await trx.deleteFrom('tokens').where('user_id', '=', id).execute();
  });
  for (const store of await getStores(services.db, [...user.storeIds, ...(before?.storeIds ?? [])])) {
    await writeStore(services, store.id, announceStore);
  }
  return user;
};

/** `saveUser`, with the audit entry `{ action, userId?, deviceId?, details? }` in each store that a change concerns. */
export const saveUserAudited = async (services, changes, entry) => {
  const before = await getUser(services.db, changes.id);
  const user = await saveUser(services, changes);
  if (!changes.password && !changes.pin && canonical(user) === canonical(before)) return user;
  const details = { ...entry.details, name: user.displayName };
  for (const { id } of await getStores(services.db, [...user.storeIds, ...(before?.storeIds ?? [])])) {
    await writeStore(services, id, (write) =>
      recordAudit(write, { ...entry, details, entityType: 'user', entityId: user.id }),
    );
  }
  return user;
};
