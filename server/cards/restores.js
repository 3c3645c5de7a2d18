import { SESSION_MS } from '../../rules/index.js';
import { restoredAt } from '../core.js';
import { updateRequest } from './requestRows.js';

// A restored database has forgotten the refunds made since its backup, until the tills that made them say so.

export const holdOpenRequests = async (write) => {
  const open = await write.trx
    .selectFrom('refund_requests')
    .select('id')
    .where('store_id', '=', write.store.id)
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
