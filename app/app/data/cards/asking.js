import { readCursors } from '../sync/cursors.js';

// The server holds each ask for some seconds, so this only spaces out the ones that fail at once.
const PAUSE_MS = 1000;

/**
 * Saved before a request first leaves and sent with each repeat. From it the server tells an id that never
 * arrived, which it may charge, from one that a restore made it forget, which it must not.
 */
export const cursorNow = async (db, storeId) => (await readCursors(db, storeId)).since ?? '';

/** Calls `ask` until `isOver` says so of its answer, or `signal` aborts. Resolves with the last answer. */
export const askUntil = async (ask, isOver, { signal, pauseMs = PAUSE_MS }) => {
  for (;;) {
    const answer = await ask();
    if (isOver(answer) || signal?.aborted) return answer;
    await new Promise((resolve) => setTimeout(resolve, pauseMs));
    if (signal?.aborted) return answer;
  }
};
