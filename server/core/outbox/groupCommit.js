import { setImmediate as nextTurn } from 'node:timers/promises';
import { LIMITS } from '../../../rules/index.js';
import { outageOf } from '../db/outages.js';
import { getStores } from '../db/stores.js';
import { writeStores } from '../db/writeStore.js';
import { storeItems } from './storeItems.js';

const MOST_GATHERED = 64;

// SQLite never yields, so the requests already on the sockets get their turns here. Node accepts one connection in a
// turn and reads it in the next: with one turn for each commit, tills that reconnect together would wait for many.
const gather = async (queue) => {
  let quietTurns = 0;
  do {
    const { length } = queue;
    await nextTurn();
    quietTurns = queue.length > length ? 0 : quietTurns + 1;
  } while (quietTurns < 2 && queue.length < MOST_GATHERED);
};

// An item may change other stores too. Their locks are taken with the store's own, and reach it as `write.others`.
const storeJobs = async (services, storeId, jobs) => {
  const named = jobs.flatMap(({ item, handler }) => handler.otherStores?.(item) ?? []);
  const otherIds = (await getStores(services.db, named)).map(({ id }) => id);
  await writeStores(services, [storeId, ...otherIds], (writes) => {
    const own = writes.find(({ store }) => store.id === storeId);
    return storeItems({ ...own, others: writes.filter((write) => write !== own) }, jobs);
  });
};

/**
 * Gives `commit(storeId, jobs)`, which resolves once the jobs are on disk. Requests that arrive while a store is
 * being written share its next transaction, and so one flush to disk.
 */
export const createGroupCommit = (services) => {
  const queues = new Map();

  const takeGroup = (queue) => {
    let count = 0;
    for (let items = 0; count < queue.length && items < LIMITS.batchItems; count += 1)
      items += queue[count].jobs.length;
    return queue.splice(0, count);
  };

  const drain = async (storeId, queue) => {
    do {
      await gather(queue);
      const group = takeGroup(queue);
      try {
        await storeJobs(
          services,
          storeId,
          group.flatMap(({ jobs }) => jobs),
        );
        for (const { resolve } of group) resolve();
      } catch (error) {
        // When the database is busy, the queued requests fail too. Otherwise they would pile up as their tills try again.
        const isBusy = (outageOf(error) ?? error).code === 'database_busy';
        for (const { reject } of isBusy ? [...group, ...queue.splice(0)] : group) reject(error);
      }
    } while (queue.length > 0);
    queues.delete(storeId);
  };

  return (storeId, jobs) =>
    new Promise((resolve, reject) => {
      if (queues.has(storeId)) return queues.get(storeId).push({ jobs, resolve, reject });
      queues.set(storeId, [{ jobs, resolve, reject }]);
      drain(storeId, queues.get(storeId));
    });
};
