import { SESSION_MS } from '../../../rules/index.js';
import { selectInStore } from '../../core/db/bulk.js';
import { parseCursor } from '../../core/feed/epochs.js';
import { restoredAt } from '../../core/feed/restores.js';
import { updateRequest } from './requestRows.js';

// A restored database has forgotten the refunds made since its backup, until the tills that made them say so.

export const holdOpenRequests = async (write) => {
  const open = await selectInStore(write.trx, 'refund_requests', write.store.id)
    .select('id')
    .where('status', '=', 'open')
    .execute();
  for (const { id } of open) await updateRequest(write, id, { status: 'held' });
};

const restoredMs = async ({ trx, store }) => Date.parse(await restoredAt(trx, store.id));

/** Whether what was done at `instant` may have been followed by a refund that is now forgotten. */
export const predatesRestore = async (write, instant) => Date.parse(instant) <= (await restoredMs(write));

/** Whether a till that has not synced since the restore may still be about to report a refund of this sale. */
export const awaitsReplays = async (write, sale) =>
  (await predatesRestore(write, sale.createdAt)) &&
  Date.parse(write.now) < (await restoredMs(write)) + SESSION_MS;

/** When each process started, and the epochs that were over by then. */
const beginnings = new WeakMap();

export const noteBeginning = async (services) => {
  const closed = await services.db.selectFrom('closed_epochs').select('epoch').execute();
  beginnings.set(services, { ms: services.clock.now(), epochs: new Set(closed.map(({ epoch }) => epoch)) });
};

/**
 * Whether a device that first asked at `cursor` may be asking about a transaction that a restore has wiped out.
 * A restore opens a new epoch, but so does every command. An epoch that ended while this process ran is a command's.
 */
export const mayBeForgotten = async (write, cursor) => {
  if (typeof cursor !== 'string') return false;
  const { epoch } = parseCursor(cursor);
  if (epoch === write.epoch) return false;
  const beginning = beginnings.get(write.services);
  if (beginning.epochs.has(epoch) || (await restoredMs(write)) >= beginning.ms) return true;
  return !(await write.trx
    .selectFrom('closed_epochs')
    .select('epoch')
    .where('epoch', '=', epoch)
    .executeTakeFirst());
};
