import { nanoid } from 'nanoid';
import { Refusal, SESSION_MS } from '../../../../rules/index.js';
import { isPassing } from '../api/api.js';
import { readMeta, writeMeta } from '../db/meta.js';
import { tryWithLockout } from './lockout.js';
import { keepOnlyPins } from './pins.js';
import { rememberStores } from './stores.js';

const SECRET_LENGTH = 32;

/**
 * What proves to the server that this device's id is its own. It opens nothing without a password, and lies beside the
 * id so that the two are never parted: Android's keystore can lose a value, and unsent work would be stranded.
 */
const deviceSecretOf = async (db) =>
  (await readMeta(db, 'deviceSecret')) ??
  db.transaction(async (tx) => {
    const secret = await readMeta(tx, 'deviceSecret', nanoid(SECRET_LENGTH));
    await writeMeta(tx, 'deviceSecret', secret);
    return secret;
  });

/** Checks a saved account's password on this device, with limited tries. */
export const checkPassword = async (data, accounts, account, password) => {
  const lock = { name: `password.${account.user.id}`, lockedCode: 'sign_in_locked' };
  if (!(await tryWithLockout(data, lock, () => accounts.hasPassword(account, password)))) {
    throw new Refusal('wrong_credentials');
  }
};

const checkOffline = async (data, accounts, { username, password }) => {
  const account = await accounts.byUsername(username);
  if (!account || account.expiresMs <= data.clock.now()) throw new Refusal('connection_needed');
  await checkPassword(data, accounts, account, password);
  return { ...account, offline: true };
};

// A password that this device accepts and the server refuses has been changed or withdrawn.
const forgetIfOutdated = async (accounts, { username, password }) => {
  const account = await accounts.byUsername(username);
  if (account && (await accounts.hasPassword(account, password))) await accounts.forget(account.user.id);
};

/** Whoever holds a revoked device must not get in, or try PINs, by switching its network off. */
export const forgetEveryone = async (data, accounts) => {
  await accounts.forgetAll();
  await keepOnlyPins(data, []);
};

/** When a session that the server has just vouched for ends on this device. */
const endOfSession = ({ clock }, { expiresAt }) => Math.min(Date.parse(expiresAt), clock.now() + SESSION_MS);

/** The account that these credentials open: by the server's word, or else by this device's, unless `onlineOnly`. */
export const checkCredentials = async (data, accounts, { username, password, onlineOnly }) => {
  const credentials = { username: username.trim(), password };
  const deviceSecret = await deviceSecretOf(data.db);
  let answer;
  try {
    answer = await data.api({
      method: 'POST',
      url: '/auth/login',
      data: { ...credentials, deviceId: data.deviceId, deviceSecret },
      anonymous: true,
    });
  } catch (error) {
    if (isPassing(error) && error.details.status !== 429) {
      if (onlineOnly) throw new Refusal('connection_needed');
      return checkOffline(data, accounts, credentials);
    }
    if (error.code === 'wrong_credentials') await forgetIfOutdated(accounts, credentials);
    if (error.code === 'device_revoked') await forgetEveryone(data, accounts);
    throw error;
  }
  await rememberStores(data.db, answer.stores);
  const expiresMs = endOfSession(data, answer);
  return accounts.remember({ ...credentials, token: answer.token, user: answer.user, expiresMs });
};

/**
 * Starts the 72 hours of whoever is signed in again, and drops each password and PIN that the server has stopped
 * taking. An answer that comes after another sign-in knows nothing of it, so it counts only while `isCurrent()`.
 */
export const renewAccount = async (data, accounts, isCurrent) => {
  const deviceSecret = await deviceSecretOf(data.db);
  const saved = await accounts.users();
  if (!isCurrent()) return;
  const answer = await data.api({ method: 'POST', url: '/auth/renew', data: { deviceSecret } });
  if (!isCurrent()) return;
  for (const { id } of saved) if (!answer.userIds.includes(id)) await accounts.forget(id);
  await keepOnlyPins(data, answer.pins);
  await rememberStores(data.db, answer.stores);
  await accounts.updateUser(answer.user);
  await accounts.extend(answer.user.id, endOfSession(data, answer));
};
