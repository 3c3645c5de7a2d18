import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { DAY_MS, Refusal, SESSION_MS } from '../../../rules/index.js';
import { peopleOn } from '../devices/identity.js';
import { nativeSha256 } from '../../core/digest.js';
import { toUser } from './users.js';

const RENEWABLE_MS = 30 * DAY_MS;

const isoNow = (clock, laterMs = 0) => new Date(clock.now() + laterMs).toISOString();

/** Only a token's hash is stored, so a copy of the database signs nobody in. */
export const issueToken = async ({ db, clock }, userId, deviceId) => {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = isoNow(clock, SESSION_MS);
  await db
    .insertInto('tokens')
    .values({
      hash: nativeSha256(token),
      user_id: userId,
      device_id: deviceId,
      issued_at: isoNow(clock),
      expires_at: expiresAt,
    })
    .execute();
  return { token, expiresAt };
};

const tokenRow = (db, token) =>
  db.selectFrom('tokens').selectAll().where('hash', '=', nativeSha256(token)).executeTakeFirst();

/** Why a token opens nothing. A revoked device is told so, and then forgets everyone who signed in on it. */
export const refusalOfToken = async ({ db }, token) => {
  const isRevoked = token && (await tokenRow(db, token))?.revoked;
  return new Refusal('unauthorized', 'Sign in again', isRevoked ? { deviceRevoked: true } : {});
};

/** Extends a token to 72 hours from now, but at most 30 days after its sign-in. Gives its new end. */
export const renewToken = async ({ db, clock }, token) => {
  const row = await tokenRow(db, token);
  if (!row) throw await refusalOfToken({ db }, token);
  const issuedAt = row.issued_at ?? new Date(Date.parse(row.expires_at) - SESSION_MS).toISOString();
  const endMs = Math.min(clock.now() + SESSION_MS, Date.parse(issuedAt) + RENEWABLE_MS);
  const expiresAt = new Date(endMs).toISOString();
  await db
    .updateTable('tokens')
    .set({ issued_at: issuedAt, expires_at: expiresAt })
    .where('hash', '=', row.hash)
    .execute();
  return expiresAt;
};

/** The `{ user, username, deviceId }` behind a token that still holds. Roles and stores are today's. */
export const findSession = async ({ db, clock }, token) => {
  const { rows } = await sql`
    select id, username, erp_user_id, display_name, roles, store_ids, locale, device_id
    from tokens join users on id = user_id
    where hash = ${nativeSha256(token)} and expires_at > ${isoNow(clock)} and revoked = 0 and active = 1`.execute(
    db,
  );
  return rows.map((row) => ({ user: toUser(row), username: row.username, deviceId: row.device_id }))[0];
};

/** Everyone whose token still holds for the device that `user` is on. Nobody, where that device proved nothing. */
export const usersOnDevice = async ({ db, clock }, deviceId, user) => {
  const { rows } = await sql`
    select id, erp_user_id, display_name, roles, store_ids, locale from users
    where active = 1 and id in ${peopleOn(db, deviceId)} and id in (
      select user_id from tokens where device_id = ${deviceId} and expires_at > ${isoNow(clock)} and revoked = 0)`.execute(
    db,
  );
  return rows.some(({ id }) => id === user.id) ? rows.map(toUser) : [];
};

export const forgetExpiredTokens = ({ db, clock }) =>
  db.deleteFrom('tokens').where('expires_at', '<=', isoNow(clock)).execute();
