import { sql } from 'kysely';

const STATEMENTS = [
  // Every revision is kept, since a sale may arrive long after the one that priced it was replaced.
  `create table promotions (
     store_id text not null, id text not null, revision integer not null, seq bigint not null,
     replaced_at text, record text not null,
     primary key (store_id, id, revision))`,
  'create index promotions_by_seq on promotions (store_id, seq)',
  `create table former_prices (
     store_id text not null, product_id text not null, price text not null, replaced_at text not null)`,
  'create index former_prices_by_product on former_prices (store_id, product_id, replaced_at)',
];

export const up = async (db) => {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
};
