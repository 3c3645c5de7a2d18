import { KEEP_ACKNOWLEDGED_MS, Refusal } from '../../../rules/index.js';
import { isServerEntry } from '../audit/serverEntries.js';
import { selectByKeys, selectInStore } from '../db/bulk.js';
import { restoredAt } from '../feed/restores.js';

// The money has already changed hands, so these items are stored and flagged even when their author is in doubt.
const MOVED_MONEY = new Set(
  'sale cancellation return looseReturn payout settlement cash_move till_closing card_slip cart_refund refund_settlement'.split(
    ' ',
  ),
);

const wasRestoredLately = async ({ trx, store, now }) =>
  Date.parse(await restoredAt(trx, store.id)) > Date.parse(now) - KEEP_ACKNOWLEDGED_MS;

const roleFlags = ({ item, handler }, grants) => {
  const fitting = grants.filter(
    ({ user_id: id, role }) => id === item.authorId && handler.roles.includes(role),
  );
  if (fitting.length === 0) {
    const message = `Only a ${handler.roles.join(' or ')} of this store can be the author of a ${item.entityType}`;
    throw new Refusal('forbidden', message);
  }
  return fitting.some(({ held }) => held) ? [] : ['author_lost_role'];
};

/**
 * Reads what is known of the authors of `jobs`, and gives `judge(job)`. That refuses an item, or gives the `flags` to
 * store it with and those of its audit `entries` that its device may write.
 */
export const openAuthorCheck = async (write, jobs) => {
  const { trx, store } = write;
  const items = jobs.map(({ item }) => item);
  const grants = await selectByKeys(
    selectInStore(trx, 'grants', store.id).select(['user_id', 'role', 'held']),
    'user_id',
    items.flatMap(({ authorId, senderId }) => [authorId, senderId]),
  );
  const signIns = await selectByKeys(
    trx.selectFrom('device_users').selectAll(),
    'device_id',
    items.map(({ deviceId }) => deviceId),
  );
  const isManager = (id) => grants.some((row) => row.user_id === id && row.role === 'manager' && row.held);
  const isUnknown = ({ authorId }) => !grants.some(({ user_id: id }) => id === authorId);
  // A restored server may have lost the accounts and the sign-ins that came after its backup.
  const mayHaveLost =
    items.some((item) => item.replay || isUnknown(item)) && (await wasRestoredLately(write));

  return (job) => {
    const { entityType, entityId, authorId, senderId, deviceId, payload, replay, audit } = job.item;
    const wasThere = (id) => signIns.some((row) => row.device_id === deviceId && row.user_id === id);
    const speaksFor = (id) => id === senderId || (wasThere(senderId) && wasThere(id));
    const mayWrite = (entry) => entry.deviceId === deviceId && !isServerEntry(entry);
    // A server that replaces a lost one knows no earlier accounts either. Only a manager can join a device to it.
    const mayNotKnow = mayHaveLost || (replay && isManager(senderId));
    const keepsDoubt = MOVED_MONEY.has(entityType) || (replay && mayNotKnow);
    const codes = mayNotKnow && keepsDoubt && isUnknown(job.item) ? [] : roleFlags(job, grants);

    const entries = (audit ?? []).filter(
      (entry) => mayWrite(entry) && (speaksFor(entry.userId) || entry.userId === authorId),
    );
    const refusal =
      (![authorId, payload.cancelledBy || authorId].every(speaksFor) &&
        new Refusal('author_unproven', 'The author has not signed in on this device', {
          field: 'authorId',
        })) ||
      (entries.length < (audit?.length ?? 0) &&
        new Refusal('audit_unproven', 'An audit entry names another person, device or the server', {
          field: 'audit',
        }));
    if (refusal && !keepsDoubt) throw refusal;
    if (refusal) codes.push(refusal.code);
    const flags = codes.map((code) => ({ code, details: { authorId, senderId } }));
    // A record names its till for the seals and the cash-up, and only that till has it to send.
    if (payload.deviceId && payload.deviceId !== deviceId)
      flags.push({ code: 'device_differs', details: { senderId, senderDeviceId: deviceId } });
    return { entries, flags: flags.map((doubt) => ({ ...doubt, entityType, entityId })) };
  };
};
