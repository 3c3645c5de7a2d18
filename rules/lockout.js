const FREE_TRIES = 5;
const FIRST_DELAY_MS = 30_000;
const LONGEST_DELAY_MS = 60 * 60_000;

/** How long `tries` (`{ misses, untilMs }`, or nothing) keep the next one waiting: not at all before five misses. */
export const lockedForMs = (tries, nowMs) => {
  const waitMs = tries?.misses >= FREE_TRIES ? tries.untilMs - nowMs : 0;
  // A longer wait than any delay means that the lock was taken while the clock ran ahead.
  return waitMs > 0 && waitMs <= LONGEST_DELAY_MS ? waitMs : 0;
};

/** Each miss doubles the delay, up to an hour. */
export const triesAfterMiss = (tries, nowMs) => {
  const misses = (tries?.misses ?? 0) + 1;
  return { misses, untilMs: nowMs + Math.min(FIRST_DELAY_MS * 2 ** (misses - FREE_TRIES), LONGEST_DELAY_MS) };
};
