import { Refusal } from '../../rules/index.js';
import { insertRows } from '../db/bulk.js';
import { nativeSha256 } from '../digest.js';
import { foldUsername } from './users.js';

const WINDOW_MS = 5 * 60_000;
const FAILURES_PER_WINDOW = 10;

/**
 * Slows the guessing of passwords without letting one person lock others out.
 *
 * Only failures count, and per name, so a shop behind one address is never locked as a whole. A device that the
 * user has signed in on before has an allowance of its own, which nobody can spend from elsewhere. All other
 * devices share one per address, so that inventing device ids gains nothing.
 */
export const limitSignIn = async ({ db, clock }, { username, deviceId, address }, check) => {
  const name = foldUsername(username);
  const isKnownDevice = await db
    .selectFrom('known_devices')
    .select('device_id')
    .where('username', '=', name)
    .where('device_id', '=', deviceId)
    .executeTakeFirst();
  const key = nativeSha256(JSON.stringify([name, isKnownDevice ? { deviceId } : { address }]));
  const now = clock.now();
  await db.deleteFrom('sign_in_attempts').where('ends_at', '<=', now).execute();
  // Counted before the check, so that guesses sent all at once can't slip under the limit together.
  const { attempts, ends_at: endsAt } = await db
    .insertInto('sign_in_attempts')
    .values({ key, attempts: 1, ends_at: now + WINDOW_MS })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({ attempts: eb('sign_in_attempts.attempts', '+', 1) })),
    )
    .returning(['attempts', 'ends_at'])
    .executeTakeFirstOrThrow();
  if (attempts > FAILURES_PER_WINDOW) {
    const seconds = Math.ceil((endsAt - now) / 1000);
    throw new Refusal('sign_in_locked', `Too many wrong passwords. Try again in ${seconds} s`, {
      status: 429,
      seconds,
    });
  }

  // An ERP that can't be reached has judged no password.
  const profile = await check().catch(async (error) => {
    await db
      .updateTable('sign_in_attempts')
      .set((eb) => ({ attempts: eb('attempts', '-', 1) }))
      .where('key', '=', key)
      .execute();
    throw error;
  });
  if (profile) {
    await db.deleteFrom('sign_in_attempts').where('key', '=', key).execute();
    await insertRows(db, 'known_devices', [{ username: name, device_id: deviceId }], {
      skipDuplicates: true,
    });
  }
  return profile;
};
