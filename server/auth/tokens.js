import { randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import { SESSION_MS } from '../../rules/index.js';
import { nativeSha256 } from '../digest.js';
import { toUser } from './users.js';

const isoNow = (clock, laterMs = 0) => new Date(clock.now() + laterMs).toISOString();

/** Only a token's hash is stored, so a copy of the database signs nobody in. */
export const issueToken = async ({ db, clock }, userId, deviceId) => {
  const token = randomBytes(32).toString('base64url');
  const expiresAt = isoNow(clock, SESSION_MS);
  await db
    .insertInto('tokens')
    .values({ hash: nativeSha256(token), user_id: userId, device_id: deviceId, expires_at: expiresAt })
    .execute();
  return { token, expiresAt };
};

/** The `{ user, username, deviceId }` behind a token that still holds. Roles and stores are today's. */
export const findSession = async ({ db, clock }, token) => {
  const { rows } = await sql`
    select id, username, erp_user_id, display_name, roles, store_ids, locale, device_id
    from tokens join users on id = user_id
    where hash = ${nativeSha256(token)} and expires_at > ${isoNow(clock)} and active = 1`.execute(db);
  return rows.map((row) => ({ user: toUser(row), username: row.username, deviceId: row.device_id }))[0];
};

/** Everyone whose token for a device still holds. */
export const usersOnDevice = async ({ db, clock }, deviceId) => {
  const { rows } = await sql`
    select id, erp_user_id, display_name, roles, store_ids, locale from users where active = 1 and id in (
      select user_id from tokens where device_id = ${deviceId} and expires_at > ${isoNow(clock)})`.execute(
    db,
  );
  return rows.map(toUser);
};

export const forgetExpiredTokens = ({ db, clock }) =>
  db.deleteFrom('tokens').where('expires_at', '<=', isoNow(clock)).execute();
