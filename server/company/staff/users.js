import { randomBytes } from 'node:crypto';
import { Type } from '@sinclair/typebox';
import {
  canonical,
  fitText,
  isWeakPin,
  LIMITS,
  PIN_PATTERN,
  Refusal,
  stretch,
  STRETCH_ROUNDS,
} from '../../../rules/index.js';
import { beforeAndAfter, recordAudit } from '../../core/audit/record.js';
import { insertRows } from '../../core/db/bulk.js';
import { announceStore } from '../stores/stores.js';
import { getStores } from '../../core/db/stores.js';
import { writeStores } from '../../core/db/writeStore.js';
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
  if (isWeakPin(pin)) {
    const message = 'A PIN must not be a run or a repeat, such as 123456 or 000000';
    throw new Refusal('pin_weak', message, { status: 400, field: 'pin' });
  }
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

const withChanges = (before, { id, ...changes }) => {
  const username = foldUsername(changes.username ?? before?.username ?? id);
  const value = (field, fallback) => changes[field] ?? before?.[field] ?? fallback;
  return {
    id,
    username,
    erpUserId: value('erpUserId', username),
    displayName: fitText(value('displayName', username), LIMITS.nameLength),
    roles: [...new Set(value('roles', []))],
    storeIds: [...new Set(value('storeIds', []))],
    locale: value('locale', 'fr'),
    active: value('active', true),
  };
};

const storeUser = async (trx, user, { passwordHash, pinKey }) => {
  const { id, username } = user;
  // An ERP may give a name to someone new. Whoever had it keeps their records, and goes by their id.
  await trx
    .updateTable('users')
    .set((eb) => ({ username: eb.ref('id') }))
    .where('username', '=', username)
    .where('id', '<>', id)
    .execute();
  const row = {
    id,
    username,
    erp_user_id: user.erpUserId,
    display_name: user.displayName,
    roles: JSON.stringify(user.roles),
    store_ids: JSON.stringify(user.storeIds),
    locale: user.locale,
    active: Number(user.active),
    ...(passwordHash && { password_hash: passwordHash }),
    ...(pinKey && { pin_salt: pinKey.salt }),
  };
  await insertRows(trx, 'users', [row], { replaceOn: ['id'] });
  await saveGrants(trx, user);
  // Earlier keys stay, so that an approval signed offline with the old PIN still verifies.
  if (pinKey) await insertRows(trx, 'pin_keys', [pinKey]);
  if (passwordHash || !user.active) {
    // Revoked tokens stay. They open nothing, and tell their device that it was revoked when it next calls.
    await trx.deleteFrom('tokens').where('user_id', '=', id).where('revoked', '=', 0).execute();
  }
};

/**
 * Creates or changes the user `id`: `{ username, erpUserId, displayName, roles, storeIds, locale, active, password, pin }`.
 * What is left out stays as it is. A new password, or `active: false`, ends the user's sessions.
 *
 * It locks each of the user's stores, to update their feeds and audit `entry` (`{ action, userId?, deviceId?, details? }`)
 * in the same transaction. So it can't be called inside `writeStore`. `check(before, trx)` runs under those locks,
 * and may refuse.
 */
export const saveUser = async (services, { password, pin, ...changes }, entry, check) => {
  const { db, config } = services;
  const secrets = {
    passwordHash: password && (await hashPassword(password, config.passwordCost)),
    pinKey: pin && (await newPinKey(changes.id, pin)),
  };
  for (;;) {
    const before = await getUser(db, changes.id);
    const user = withChanges(before, changes);
    if (!password && !pin && canonical(user) === canonical(before)) return user;
    const stores = await getStores(db, [...user.storeIds, ...(before?.storeIds ?? [])]);
    const isSaved = await writeStores(
      services,
      stores.map(({ id }) => id),
      async (writes, trx) => {
        // Another process changed the account meanwhile, perhaps to disable it.
        if (canonical(await getUser(trx, user.id)) !== canonical(before)) return false;
        await check?.(before, trx);
        await storeUser(trx, user, secrets);
        for (const write of writes) {
          await announceStore(write);
          if (!entry) continue;
          const details = {
            name: user.displayName,
            ...entry.details,
            ...beforeAndAfter(before, user),
          };
          await recordAudit(write, { ...entry, entityType: 'user', entityId: user.id, details });
        }
        return true;
      },
    );
    if (isSaved) return user;
  }
};
