import { readMeta, writeMeta } from './db/meta.js';

const JITTER_MS = 1000;
const PUT_RIGHT_WITHIN_MS = 10 * 60_000;
const FRESH_MS = 60_000;

/**
 * The time that records and sessions go by: the device's clock, set by the server's at each contact, and
 * carried on through any setting back. Only the server can move it backwards.
 */
export const openClock = async (db, { wallClock, monotonicClock }) => {
  const state = await readMeta(db, 'clock', { offsetMs: 0, setBackMs: 0, lastMs: 0, checkedMs: null });
  let lastTick = monotonicClock();

  const now = () => {
    const tick = monotonicClock();
    const jumpMs = Math.round(
      wallClock() + state.offsetMs + state.setBackMs - (state.lastMs + tick - lastTick),
    );
    lastTick = tick;
    // A jump forwards can't be told from sleep, unless it undoes the setting back.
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
      // Being behind by just what was put right shows that it was sleep after all. Until then the clock was right.
      const slept = state.putRight && Math.abs(errorMs + state.putRight.byMs) <= JITTER_MS;
      const rightUntilMs = slept ? state.putRight.afterMs + 1 : (state.checkedMs ?? 0);
      Object.assign(state, { checkedMs: serverMs, putRight: undefined });
      // The answer may have spent the whole round trip on its way here.
      if (errorMs >= -JITTER_MS && errorMs <= monotonicClock() - sentTick + JITTER_MS) return;
      Object.assign(state, { offsetMs: serverMs - wallClock(), setBackMs: 0, lastMs: serverMs });
      await db.transaction(async (tx) => {
        // An item that the error would date before the last check was made before the clock went wrong.
        await tx.run(
          `UPDATE outbox SET clock_error_ms = clock_error_ms + ?
           WHERE state IN ('queued', 'refused') AND made_ms - clock_error_ms - max(?, 0) >= ?`,
          [errorMs, errorMs, rightUntilMs],
        );
        await save(tx);
      });
    };
  };

  // A setting back made while the app was closed is known only now, and must not be forgotten again.
  await save();

  return {
    now,
    save,
    startCheck,
    isFresh: () => state.checkedMs !== null && now() - state.checkedMs < FRESH_MS,
  };
};
