import { sql } from 'kysely';
import { isPostgres } from '../dialect.js';

const statementsFor = (postgres) => [
  // status: queued, sent, failed, or dropped (a replay, or an address that was erased first).
  `create table receipts (
     id text primary key, store_id text not null, sale_id text not null, entry_id text not null,
     language text not null, duplicate integer not null, status text not null, attempts integer not null,
     next_try_at text not null, created_at text not null, sent_at text)`,
  `create index receipts_queue on receipts (next_try_at) where status = 'queued'`,

  // On PostgreSQL nothing can take an address back out of the write-ahead log, its archives or the planner's
  // samples, so it must never get there. The price is that a crash of PostgreSQL itself empties this table.
  `create ${postgres ? 'unlogged' : ''} table receipt_addresses (
     receipt_id text primary key, store_id text not null, email text not null, created_at text not null)`,
  ...(postgres ? ['alter table receipt_addresses alter column email set statistics 0'] : []),

  `create table erasures (
     store_id text not null, seq bigint not null, salt text not null, digest text not null, at text not null,
     primary key (store_id, seq))`,
];

export const up = async (db) => {
  for (const statement of statementsFor(isPostgres(db))) await sql.raw(statement).execute(db);
};
