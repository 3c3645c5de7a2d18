import { ACCESS, hasRole, Refusal } from '../../../../rules/index.js';
import { UNSENT } from '../outbox/queue.js';
import { queueReplays } from './restore.js';

/**
 * Makes the other server at this device's address its own, in place of one that is gone for good. That takes a
 * manager there of every store that the device has worked for, since it is then sent all that the device holds.
 */
export const adoptServer = async (data, { username, password }) => {
  const { db, session, sync } = data;
  await data.api({ url: '/health', anonymous: true }).catch(() => {});
  const serverId = sync.state.getState().otherServerId;
  if (!serverId) throw new Refusal('connection_needed');
  const { user } = await data.api({
    method: 'POST',
    url: '/auth/login',
    data: { username: username.trim(), password },
    anonymous: true,
    serverId,
  });
  const storeIds = (await db.all('SELECT store_id FROM outbox UNION SELECT store_id FROM ledger')).map(
    (row) => row.store_id,
  );
  if (!hasRole(user, ACCESS.management) || storeIds.some((id) => !user.storeIds.includes(id))) {
    throw new Refusal('cannot_adopt', `Only a manager of ${storeIds.join(', ')} can adopt this server`);
  }

  // The old server's tokens and cursors mean nothing there.
  await session.signOut();
  await db.transaction(async (tx) => {
    for (const { id } of await tx.all('SELECT id FROM stores')) await queueReplays(data, tx, id);
    // Unsent items go as replays too: the old server may have taken them, and the new one never saw their authors.
    await tx.run(`UPDATE outbox SET replay = 1 WHERE ${UNSENT}`);
    await data.ownServer.keep(serverId, tx);
  });
  await session.signIn({ username, password, onlineOnly: true });
  if (!data.storeId()) return;
  await data.operate((op) => op.audit('server.adopted', 'device', op.deviceId, {}));
};
