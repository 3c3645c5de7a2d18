import { Refusal } from '../../../rules/index.js';
import { requireStore } from '../http/access.js';
import { toErrorBody } from '../http/errors.js';
import { admit } from './admit.js';

// Other tills wait for the whole of a commit, so a full batch takes two.
const ITEMS_PER_COMMIT = 250;

const textOrNull = (value) => (typeof value === 'string' ? value : null);

/** The results of one request, and the entities whose later items must wait behind a failed one. */
const openBatch = (sentItems, log) => {
  const results = new Array(sentItems.length);
  const firstFailures = new Map();
  const idAt = (index) => textOrNull(sentItems[index]?.id);
  const batch = {
    results,
    accept({ index }, cursor) {
      results[index] = { id: idAt(index), status: 'ok', cursor };
    },
    fail({ index }, cause) {
      const isRefusal = cause instanceof Refusal;
      if (!isRefusal) log.error({ err: cause, itemId: idAt(index) }, 'An outbox item could not be stored');
      const refusal = isRefusal
        ? cause
        : new Refusal('server_error', 'The server could not store this item', { retry: true });
      results[index] = { id: idAt(index), status: 'error', error: toErrorBody(refusal) };
      const entityId = sentItems[index]?.entityId;
      firstFailures.set(entityId, Math.min(index, firstFailures.get(entityId) ?? index));
    },
    holdsBack(job) {
      const isHeld = firstFailures.get(job.item.entityId) < job.index;
      if (isHeld)
        batch.fail(
          job,
          new Refusal('held_back', 'An earlier item about the same entity failed', { retry: true }),
        );
      return isHeld;
    },
  };
  return batch;
};

/** Stores a request's items in order, and answers for each. It answers only once they are on disk. */
export const receive = async (services, commit, { body: sentItems, user, deviceId, log }) => {
  const batch = openBatch(sentItems, log);
  let waiting = [];
  const commitWaiting = async () => {
    const jobs = waiting;
    waiting = [];
    if (jobs.length > 0) await commit(jobs[0].item.storeId, jobs);
  };
  const attempt = (index, step) => {
    try {
      return step();
    } catch (error) {
      return batch.fail({ index }, error);
    }
  };

  for (const [index, sent] of sentItems.entries()) {
    const admitted = attempt(index, () => admit(services, sent, { user, deviceId }));
    if (!admitted) continue;
    const { item, handler, digest } = admitted;
    if (!item.storeId && handler.storeOf) {
      // What it refers to may be earlier in this very batch.
      await commitWaiting();
      item.storeId = await handler.storeOf(services.db, item);
    }
    item.storeId ??= user.storeIds[0];
    if (!attempt(index, () => requireStore(user, item.storeId))) continue;
    if (item.storeId !== waiting[0]?.item.storeId) await commitWaiting();
    waiting.push({ item, handler, digest, index, batch });
    if (waiting.length === ITEMS_PER_COMMIT) await commitWaiting();
  }
  await commitWaiting();
  return batch.results;
};
