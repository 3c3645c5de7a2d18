import { hashPassword, matchesPassword } from './passwords.js';
import { foldUsername, getUser } from './users.js';

/** The accounts of a shop that has no ERP. Gives the user, or null for wrong credentials. */
export const checkAccount = async ({ db, config }, { username, password }) => {
  const row = await db
    .selectFrom('users')
    .select(['id', 'password_hash'])
    .where('username', '=', foldUsername(username))
    .where('active', '=', 1)
    .executeTakeFirst();
  if (!row?.password_hash) {
    // Takes as long as a real check, so that the delay doesn't tell which names exist.
    await hashPassword(password, config.passwordCost);
    return null;
  }
  if (!(await matchesPassword(password, row.password_hash))) return null;
  // Read after the slow check, during which the account may have been changed or disabled.
  const user = await getUser(db, row.id);
  return user.active ? user : null;
};
