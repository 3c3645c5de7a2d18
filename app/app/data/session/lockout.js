import { lockedForMs, Refusal, triesAfterMiss } from '../../../../rules/index.js';
import { readMeta, writeMeta } from '../db/meta.js';

/**
 * Checks a secret, with a growing delay after five misses in a row. Resolves with what `check` found, or with
 * nothing on a miss. The try is counted before it is checked, so killing the app does not take it back.
 */
export const tryWithLockout = async ({ db, clock }, { name, lockedCode }, check) => {
  const key = `lockout.${name}`;
  await db.transaction(async (tx) => {
    const tries = await readMeta(tx, key);
    const seconds = Math.ceil(lockedForMs(tries, clock.now()) / 1000);
    if (seconds > 0) throw new Refusal(lockedCode, 'Too many wrong tries', { seconds });
    await writeMeta(tx, key, triesAfterMiss(tries, clock.now()));
    await clock.save(tx);
  });
  const found = await check();
  if (found) await db.run('DELETE FROM meta WHERE key = ?', [key]);
  return found;
};
