import { sql } from 'kysely';

const STATEMENTS = [
  // A device of the first release has no hash until its app is upgraded and brings a secret.
  `create table device_secrets (id text primary key, hash text)`,
  `insert into device_secrets (id) select distinct id from devices`,

  // Who has signed in on a device that proved itself. They speak for one another there.
  `create table device_users (device_id text not null, user_id text not null, primary key (device_id, user_id))`,
  `insert into device_users (device_id, user_id)
     select device_id, user_id from audit_entries where action = 'token.issued' and sender_id is null
     union select id, user_id from devices`,

  // Null until a manager has had a say.
  `alter table devices add column trusted integer`,
  `update devices set trusted = 1`,

  // Null on a token of the first release that has not been renewed yet.
  `alter table tokens add column issued_at text`,
  `alter table tokens add column revoked integer not null default 0`,

  `create table pin_failures (
     user_id text not null, approver_id text not null, misses integer not null, until_ms bigint not null,
     primary key (user_id, approver_id))`,
];

export const up = async (db) => {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
};
