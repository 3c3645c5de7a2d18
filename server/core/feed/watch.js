import { selectCounters } from './counters.js';

const POLL_MS = 250;

/**
 * Wakes the long polls of a feed when its counter moves. A commit in this process wakes them at once.
 * One query, repeated only while somebody waits, finds the commits of other processes.
 */
export const createFeedWatch = ({ db, log, signal }) => {
  const waiters = new Set();
  let timer = null;

  const announce = (feedId, seq) => {
    const isPassed = (place) => place.feedId === feedId && seq > place.after;
    for (const { places, wake } of waiters) if (places.some(isPassed)) wake();
  };

  const poll = async () => {
    try {
      for (const { id, seq } of await selectCounters(db).execute()) announce(id, seq);
    } catch (err) {
      log.warn({ err }, 'The feed counters could not be read');
    }
    timer = waiters.size > 0 ? setTimeout(poll, POLL_MS) : null;
  };

  signal.addEventListener('abort', () => {
    clearTimeout(timer);
    for (const { wake } of waiters) wake();
  });

  /** Resolves when any `{ feedId, after }` of `places` is passed, when the time is up, or when the server stops. */
  const waitPast = (places, timeoutMs) =>
    new Promise((resolve) => {
      if (signal.aborted) return resolve();
      const wake = () => {
        clearTimeout(timeout);
        waiters.delete(waiter);
        resolve();
      };
      const timeout = setTimeout(wake, timeoutMs);
      const waiter = { places, wake };
      waiters.add(waiter);
      timer ??= setTimeout(poll, POLL_MS);
    });

  return { announce, waitPast };
};
