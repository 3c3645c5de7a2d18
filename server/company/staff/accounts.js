import { hashPassword, matchesPassword } from './passwords.js';
import { foldUsername, getUser } from './users.js';

/** The accounts of a shop that has no ERP. Gives the user, or null for wrong credentials. */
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
