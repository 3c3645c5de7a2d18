import { readMeta, writeMeta } from './db/meta.js';

// Two clocks that differ by less than this agree.
const JITTER_MS = 1000;
// Someone who corrects a clock by hand comes at least this near to the right time.
const PUT_RIGHT_WITHIN_MS = 10 * 60_000;
const FRESH_MS = 60_000;

/**
 * The time that records and sessions go by: the device's clock, plus `offsetMs` to match the server's, plus
 * `setBackMs` to cancel any turning back of the device's clock. So only the server can move it backwards.
 * `lastMs` is the latest time given out, and `checkedMs` the server's time at the last contact.
 */
export const openClock = async (db, { wallClock, monotonicClock }) => {
  const state = await readMeta(db, 'clock', { offsetMs: 0, setBackMs: 0, lastMs: 0, checkedMs: null });
  let lastTick = monotonicClock();

  const now = () => {
    const tick = monotonicClock();
    // Nobody can set the monotonic clock, so any gap between the two shows that the device's clock jumped.
    const jumpMs = Math.round(
      wallClock() + state.offsetMs + state.setBackMs - (state.lastMs + tick - lastTick),
    );
    lastTick = tick;
    // The monotonic clock stops while the device sleeps, so a jump forwards usually means that time has passed.
    // One about as large as the turning back is taken for someone putting the clock right again.
    const putRight = jumpMs > JITTER_MS && Math.abs(jumpMs - state.setBackMs) < PUT_RIGHT_WITHIN_MS;
    if (jumpMs < -JITTER_MS) state.setBackMs -= jumpMs;
    else if (putRight) {
      state.putRight = { afterMs: state.lastMs, byMs: Math.min(jumpMs, state.setBackMs) };
      state.setBackMs -= state.putRight.byMs;
    }
    state.lastMs = Math.max(state.lastMs, wallClock() + state.offsetMs + state.setBackMs);
    return state.lastMs;
  };

  const save = (tx = db) => {
    now();
    return writeMeta(tx, 'clock', state);
  };

  /** Starts timing a request. Call the result with the time that the server put on its answer. */
  const startCheck = () => {
    const sentTick = monotonicClock();
    return async (serverMs) => {
      const errorMs = now() - serverMs;
      // If we are behind the server by exactly that jump, the device had slept after all, and times were right until then.
      const slept = state.putRight && Math.abs(errorMs + state.putRight.byMs) <= JITTER_MS;
      const rightUntilMs = slept ? state.putRight.afterMs + 1 : (state.checkedMs ?? 0);
      Object.assign(state, { checkedMs: serverMs, putRight: undefined });
      // The answer may have spent the whole round trip on its way here.
      if (errorMs >= -JITTER_MS && errorMs <= monotonicClock() - sentTick + JITTER_MS) return;
      Object.assign(state, { offsetMs: serverMs - wallClock(), setBackMs: 0, lastMs: serverMs });
      await db.transaction(async (tx) => {
        // Unsent items tell the server how wrong their time is. One that the correction would move to before the
        // clock was last right was made before the error began, and is left alone.
        await tx.run(
          `UPDATE outbox SET clock_error_ms = clock_error_ms + ?
           WHERE state IN ('queued', 'refused') AND made_ms - clock_error_ms - max(?, 0) >= ?`,
          [errorMs, errorMs, rightUntilMs],
        );
        await save(tx);
      });
    };
  };

  // The clock may have been turned back while the app was closed. Saving now keeps that through another restart.
  await save();

  return {
    now,
    save,
    startCheck,
    isFresh: () => state.checkedMs !== null && now() - state.checkedMs < FRESH_MS,
  };
};
