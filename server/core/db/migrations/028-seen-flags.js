import { sql } from 'kysely';

const statements = [
  'alter table flags add column seen_at text',
  'alter table flags add column seen_by text',
  'create index flags_unseen on flags (store_id, at, seq) where seen_at is null',
];

export const up = async (db) => {
  for (const statement of statements) await sql.raw(statement).execute(db);
};
