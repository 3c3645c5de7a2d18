import { sha256Hex, stretch, STRETCH_ROUNDS, verifierOf } from '../../../../rules/index.js';
import { createShortCodes } from './shortCodes.js';

// Secure storage takes few characters in a key and little in a value, so only the secrets go there.
const vaultKey = (userId) => `account.${sha256Hex(userId)}`;

const nameKey = (username) => username.trim().toLowerCase();

/** The people who signed in online on this device, with what it takes to let them in again offline. */
export const createAccounts = ({ db, vault, newId, digest }) => {
  const codes = createShortCodes({ vault, newId, digest });
  const verifierFor = async (password, recipe) => verifierOf(await stretch(password, recipe), digest);

  const forget = async (userId) => {
    await db.run('DELETE FROM accounts WHERE user_id = ?', [userId]);
    await vault.remove(vaultKey(userId));
    await codes.forget(userId);
  };

  const load = async (column, value) => {
    const row = await db.get(`SELECT * FROM accounts WHERE ${column} = ?`, [value]);
    const secrets = row && (await vault.get(vaultKey(row.user_id)));
    return secrets ? { user: JSON.parse(row.user), expiresMs: row.expires_ms, ...JSON.parse(secrets) } : null;
  };

  const users = async () => (await db.all('SELECT user FROM accounts')).map(({ user }) => JSON.parse(user));

  return {
    codes,
    forget,
    users,
    forgetAll: async () => {
      for (const { id } of await users()) await forget(id);
    },
    byUserId: (userId) => load('user_id', userId),
    byUsername: (username) => load('username', nameKey(username)),
    hasPassword: async (account, password) => (await verifierFor(password, account)) === account.verifier,
    extend: (userId, expiresMs) =>
      db.run('UPDATE accounts SET expires_ms = ? WHERE user_id = ?', [expiresMs, userId]),
    updateUser: (user) =>
      db.run('UPDATE accounts SET user = ? WHERE user_id = ?', [JSON.stringify(user), user.id]),

    remember: async ({ username, password, token, user, expiresMs }) => {
      const recipe = { salt: newId(), rounds: STRETCH_ROUNDS };
      const verifier = await verifierFor(password, recipe);
      await vault.set(vaultKey(user.id), JSON.stringify({ token, ...recipe, verifier }));
      await db.run(
        'INSERT OR REPLACE INTO accounts (user_id, username, user, expires_ms) VALUES (?, ?, ?, ?)',
        [user.id, nameKey(username), JSON.stringify(user), expiresMs],
      );
      return { user, token, expiresMs };
    },
  };
};
