import { selectCounters } from './counters.js';

const POLL_MS = 250;

/**
 * Wakes the long polls of a feed when its counter moves. A commit in this process wakes them at once.
 * One query, repeated only while somebody waits, finds the commits of other processes.
 */
export const createFeedWatch = ({ db, log, signal }) => {
  const waitersByFeed = new Map();
  let waiterCount = 0;
  let timer = null;

  const announce = (feedId, seq) => {
    for (const waiter of waitersByFeed.get(feedId) ?? []) if (seq > waiter.after) waiter.wake();
  };

  const poll = async () => {
    try {
      for (const { id, seq } of await selectCounters(db).execute()) announce(id, seq);
    } catch (err) {
      log.warn({ err }, 'The feed counters could not be read');
    }
    timer = waiterCount > 0 ? setTimeout(poll, POLL_MS) : null;
  };

  signal.addEventListener('abort', () => {
    clearTimeout(timer);
    for (const feedId of waitersByFeed.keys()) announce(feedId, Infinity);
  });

  /** Resolves when any `{ feedId, after }` of `places` is passed, when the time is up, or when the server stops. */
  const waitPast = (places, timeoutMs) =>
    new Promise((resolve) => {
      if (signal.aborted) return resolve();
      const wake = () => {
        clearTimeout(timeout);
        for (const waiter of waiters) waitersByFeed.get(waiter.feedId).delete(waiter);
        waiterCount -= 1;
        resolve();
      };
      const timeout = setTimeout(wake, timeoutMs);
      const waiters = places.map(({ feedId, after }) => ({ feedId, after, wake }));
      for (const waiter of waiters) {
        waitersByFeed.set(waiter.feedId, (waitersByFeed.get(waiter.feedId) ?? new Set()).add(waiter));
      }
      waiterCount += 1;
      timer ??= setTimeout(poll, POLL_MS);
    });

  return { announce, waitPast };
};
