import { Refusal, SESSION_MS } from '../../../../rules/index.js';
import { isPassing } from '../sync/api.js';
import { tryWithLockout } from './lockout.js';
import { rememberStores } from './stores.js';

const checkOffline = async (data, accounts, { username, password }) => {
  const account = await accounts.byUsername(username);
  if (!account || account.expiresMs <= data.clock.now()) throw new Refusal('connection_needed');
  const lock = { name: `password.${account.user.id}`, lockedCode: 'sign_in_locked' };
  if (!(await tryWithLockout(data, lock, () => accounts.hasPassword(account, password)))) {
    throw new Refusal('wrong_credentials');
  }
  return { ...account, offline: true };
};

// A password that this device accepts and the server refuses has been changed or withdrawn.
const forgetIfOutdated = async (accounts, { username, password }) => {
  const account = await accounts.byUsername(username);
  if (account && (await accounts.hasPassword(account, password))) await accounts.forget(account.user.id);
};

/** The account that these credentials open: by the server's word, or else by this device's, unless `onlineOnly`. */
export const checkCredentials = async (data, accounts, { username, password, onlineOnly }) => {
  const credentials = { username: username.trim(), password };
  let answer;
  try {
    answer = await data.api({
      method: 'POST',
      url: '/auth/login',
      data: { ...credentials, deviceId: data.deviceId },
      anonymous: true,
    });
  } catch (error) {
    if (isPassing(error) && error.details.status !== 429) {
      if (onlineOnly) throw new Refusal('connection_needed');
      return checkOffline(data, accounts, credentials);
    }
    if (error.code === 'wrong_credentials') await forgetIfOutdated(accounts, credentials);
    // Whoever holds a revoked device must not get in by switching its network off.
    if (error.code === 'device_revoked')
      for (const { id } of await accounts.users()) await accounts.forget(id);
    throw error;
  }
  await rememberStores(data.db, answer.stores);
  const expiresMs = Math.min(Date.parse(answer.expiresAt), data.clock.now() + SESSION_MS);
  return accounts.remember({ ...credentials, token: answer.token, user: answer.user, expiresMs });
};
