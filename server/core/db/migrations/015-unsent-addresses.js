import { sql } from 'kysely';

const statements = [
  // An encrypted copy of each address that still waits for its email: see `receipts/unsent.js`.
  `create table unsent_addresses (receipt_id text primary key, encrypted text not null)`,
  `create index flags_failed_emails on flags (store_id, seq) where code = 'email_failed'`,
];

export const up = async (db) => {
  for (const statement of statements) await sql.raw(statement).execute(db);
};
