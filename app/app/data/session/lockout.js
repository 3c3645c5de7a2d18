import { Refusal } from '../../../../rules/index.js';
import { readMeta, writeMeta } from '../db/meta.js';

const FREE_TRIES = 5;
const FIRST_DELAY_MS = 30_000;
const LONGEST_DELAY_MS = 60 * 60_000;

/**
 * Checks a secret, with a growing delay after five misses in a row. Resolves with what `check` found, or with
 * nothing on a miss. The try is counted before it is checked, so killing the app does not take it back.
 */
export const tryWithLockout = async ({ db, clock }, { name, lockedCode }, check) => {
  const key = `lockout.${name}`;
  await db.transaction(async (tx) => {
    const { misses, untilMs } = await readMeta(tx, key, { misses: 0, untilMs: 0 });
    const waitMs = untilMs - clock.now();
    // A longer wait than any delay means that the lock was taken while the clock ran ahead.
    if (misses >= FREE_TRIES && waitMs > 0 && waitMs <= LONGEST_DELAY_MS) {
      throw new Refusal(lockedCode, 'Too many wrong tries', { seconds: Math.ceil(waitMs / 1000) });
    }
    const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (misses + 1 - FREE_TRIES), LONGEST_DELAY_MS);
    await writeMeta(tx, key, { misses: misses + 1, untilMs: clock.now() + delayMs });
    await clock.save(tx);
  });
  const found = await check();
  if (found) await db.run('DELETE FROM meta WHERE key = ?', [key]);
  return found;
};
