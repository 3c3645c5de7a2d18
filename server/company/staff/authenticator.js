import { Semaphore } from 'async-mutex';
import { Refusal } from '../../../rules/index.js';
import { insertRows } from '../../core/db/bulk.js';
import { findIdentity, isBorrowedId } from '../devices/identity.js';
import { nativeSha256 } from '../../core/digest.js';
import { foldUsername } from './users.js';

const WINDOW_MS = 5 * 60_000;
const FAILURES_PER_NAME = 10;
const FAILURES_PER_ADDRESS = 50;
const CHECKS_AT_ONCE = 4;

const allowance = (limit, ...parts) => ({ limit, key: nativeSha256(JSON.stringify(parts)) });

// A device that the user has signed in on has an allowance of its own, which nobody can spend from elsewhere.
// All other devices share their address's, so that inventing device ids or names gains nothing.
const allowancesOf = async (db, { username, deviceId, address }, { identity, isBorrowed }) => {
  const isKnown = await db
    .selectFrom('known_devices')
    .select('device_id')
    .where('username', '=', username)
    .where('device_id', '=', deviceId)
    .executeTakeFirst();
  if (!isKnown || isBorrowed) {
    return [
      allowance(FAILURES_PER_NAME, 'address', address, username),
      allowance(FAILURES_PER_ADDRESS, 'address', address),
    ];
  }
  // With no secret, only its address tells a device from someone who names it.
  return [allowance(FAILURES_PER_NAME, 'device', deviceId, username, identity?.hash ?? address)];
};

const refuseSpent = async (db, { key, limit }, now) => {
  const spent = await db
    .selectFrom('sign_in_failures')
    .select('ends_at')
    .where('key', '=', key)
    .where('failures', '>=', limit)
    .where('ends_at', '>', now)
    .executeTakeFirst();
  if (!spent) return;
  const seconds = Math.ceil((spent.ends_at - now) / 1000);
  throw new Refusal('sign_in_locked', `Too many wrong passwords. Try again in ${seconds} s`, {
    status: 429,
    seconds,
  });
};

const countFailure = async (db, allowances, now) => {
  await db.deleteFrom('sign_in_failures').where('ends_at', '<=', now).execute();
  await db
    .insertInto('sign_in_failures')
    .values(allowances.map(({ key }) => ({ key, failures: 1, ends_at: now + WINDOW_MS })))
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({ failures: eb('sign_in_failures.failures', '+', 1) })),
    )
    .execute();
};

const check = async ({ db, clock, erp }, { password, ...asker }) => {
  const username = foldUsername(asker.username);
  const identity = await findIdentity(db, asker.deviceId);
  const isBorrowed = !asker.hasSession && isBorrowedId(identity, asker.deviceSecret);
  const allowances = await allowancesOf(db, { ...asker, username }, { identity, isBorrowed });
  for (const each of allowances) await refuseSpent(db, each, clock.now());
  const profile = await erp.authenticate({ username: asker.username, password });
  if (!profile) await countFailure(db, allowances, clock.now());
  else if (!isBorrowed) {
    await insertRows(db, 'known_devices', [{ username, device_id: asker.deviceId }], {
      skipDuplicates: true,
    });
  }
  return profile;
};

/**
 * Gives `authenticate({ username, password, deviceId, deviceSecret?, hasSession?, address })`: the ERP's profile of
 * the user, or null. With `hasSession`, a token has proved the device already.
 * It stops the guessing of passwords without letting one person lock the others out.
 */
export const createAuthenticator = (services) => {
  const lines = new Map();
  // An address waits in line, so that guesses sent all at once can't slip under the limit together.
  return async (asker) => {
    const line = lines.get(asker.address) ?? { turns: new Semaphore(CHECKS_AT_ONCE), length: 0 };
    lines.set(asker.address, line);
    line.length += 1;
    try {
      return await line.turns.runExclusive(() => check(services, asker));
    } finally {
      line.length -= 1;
      if (line.length === 0) lines.delete(asker.address);
    }
  };
};
