import { sql } from 'kysely';

const STATEMENTS = [
  `create table former_terms (
     kind text not null, owner_id text not null, product_id text not null,
     replaced_at text not null, seq bigint not null, terms text not null)`,
  'create index former_terms_by_owner on former_terms (kind, owner_id, replaced_at)',
  `create index card_transactions_unpaid on card_transactions (store_id)
     where slip_status = 'approved' and status = 'declined'`,
];

export const up = async (db) => {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
};
