const POLL_MS = 250;

/**
 * Wakes the long polls of a store when its counter moves. A commit in this process wakes them at once.
 * One query, repeated only while somebody waits, finds the commits of other processes.
 */
export const createFeedWatch = ({ db, log, signal }) => {
  const waitersByStore = new Map();
  let waiterCount = 0;
  let timer = null;

  const announce = (storeId, seq) => {
    for (const waiter of waitersByStore.get(storeId) ?? []) if (seq > waiter.after) waiter.wake();
  };

  const poll = async () => {
    try {
      for (const { id, seq } of await db.selectFrom('stores').select(['id', 'seq']).execute())
        announce(id, seq);
    } catch (err) {
      log.warn({ err }, 'The feed counters could not be read');
    }
    timer = waiterCount > 0 ? setTimeout(poll, POLL_MS) : null;
  };

  signal.addEventListener('abort', () => {
    clearTimeout(timer);
    for (const storeId of waitersByStore.keys()) announce(storeId, Infinity);
  });

  /** Resolves when the store's counter passes `after`, when the time is up, or when the server stops. */
  const waitPast = (storeId, after, timeoutMs) =>
    new Promise((resolve) => {
      if (signal.aborted) return resolve();
      if (!waitersByStore.has(storeId)) waitersByStore.set(storeId, new Set());
      const waiters = waitersByStore.get(storeId);
      const wake = () => {
        clearTimeout(timeout);
        waiters.delete(waiter);
        waiterCount -= 1;
        resolve();
      };
      const timeout = setTimeout(wake, timeoutMs);
      const waiter = { after, wake };
      waiters.add(waiter);
      waiterCount += 1;
      timer ??= setTimeout(poll, POLL_MS);
    });

  return { announce, waitPast };
};
