import { endOfSession } from './credentials.js';
import { deviceSecretOf } from './deviceSecret.js';
import { keepOnlyPins } from './pins.js';
import { rememberStores } from './stores.js';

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
