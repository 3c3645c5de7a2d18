import { Type } from '@sinclair/typebox';
import { checkShape, LIMITS, Refusal, ROLES } from '../../../rules/index.js';
import { oneOf, text } from '../../../rules/schemas/common.js';
import { namedStore } from '../../core/db/stores.js';
import { hashPassword, matchesPassword } from './passwords.js';
import { findUser, foldUsername, getUser, Pin, saveUser } from './users.js';

export const Account = Type.Partial(
  Type.Object({
    username: text(LIMITS.idLength, 1),
    displayName: text(LIMITS.nameLength, 1),
    roles: Type.Array(oneOf(ROLES)),
    storeIds: Type.Array(Type.String()),
    locale: oneOf(['fr', 'en']),
    active: Type.Boolean(),
    password: Type.String({
      minLength: LIMITS.shortestPassword,
      maxLength: LIMITS.nameLength,
      description: `${LIMITS.shortestPassword} to ${LIMITS.nameLength} characters long`,
    }),
    pin: Pin,
  }),
);

const saveAccount = async (services, changes, roles, by, check) => {
  checkShape(Account, changes, '');
  for (const id of changes.storeIds ?? []) await namedStore(services.db, id, 'storeIds');
  if (changes.pin && !roles.includes('manager'))
    throw new Refusal('invalid', 'Only a manager has a PIN', { field: 'pin' });
  const details = { roles, newPassword: Boolean(changes.password), newPin: Boolean(changes.pin) };
  const action = changes.active === false ? 'user.disabled' : 'user.saved';
  return saveUser(services, changes, { ...by, action, details }, check);
};

/** Checks, creates and audits an account of a shop that has no ERP. */
export const addAccount = async (services, account, by) => {
  checkShape(Type.Required(Type.Pick(Account, ['username', 'roles', 'storeIds', 'password'])), account, '');
  const refuseTaken = async (before, trx) => {
    if (!(await findUser(trx, account.username))) return;
    throw new Refusal('user_exists', `There is already a user ${account.username}`, { field: 'username' });
  };
  return saveAccount(services, { ...account, id: services.newId() }, account.roles, by, refuseTaken);
};

/** Checks, saves and audits what is given of an account. Its username stays. `check` is as for `saveUser`. */
export const changeAccount = async (services, { username, ...changes }, by, check) => {
  const user = await findUser(services.db, username);
  if (!user) throw new Refusal('user_not_found', `There is no user ${username}`, { field: 'username' });
  return saveAccount(services, { ...changes, id: user.id }, changes.roles ?? user.roles, by, check);
};

/** Signs in where there is no ERP. Gives the user, or null for wrong credentials. */
export const checkAccount = async ({ db, config }, { username, password }) => {
  const account = db
    .selectFrom('users')
    .select(['id', 'password_hash'])
    .where('username', '=', foldUsername(username))
    .where('active', '=', 1);
  const row = await account.executeTakeFirst();
  if (!row?.password_hash) {
    // Takes as long as a real check, so that the delay doesn't tell which names exist.
    await hashPassword(password, config.passwordCost);
    return null;
  }
  if (!(await matchesPassword(password, row.password_hash))) return null;
  // During the slow check, the account may have been disabled or given another password.
  const unchanged = await account.where('password_hash', '=', row.password_hash).executeTakeFirst();
  return unchanged ? getUser(db, row.id) : null;
};
