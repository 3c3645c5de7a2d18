import { sql } from 'kysely';
import { inKeyOrder, makeAppendOnly } from '../dialect.js';

const statements = (db) => [
  `create index ledger_cashier on ledger (store_id, cashier_id, business_day, created_at)`,
  `create index ledger_number on ledger (number)`,

  // first_seq and last_seq bound the day's entries in the ledger. Amounts are signed, as there.
  `create table ledger_days (
     store_id text not null, business_day text not null, first_seq bigint not null, last_seq bigint not null,
     sales bigint not null, cancellations bigint not null, returns bigint not null,
     total_minor bigint not null, tax_minor bigint not null, cash_minor bigint not null, card_minor bigint not null,
     voucher_minor bigint not null, rounding_minor bigint not null, primary key (store_id, business_day))`,

  // The store's own chain, in order of arrival. Unlike the devices' chains, it also covers what came unsealed.
  `create table chain_links (
     store_id text not null, place bigint not null, entity_type text not null, entity_id text not null,
     hash text not null, primary key (store_id, place)) ${inKeyOrder(db)}`,
  // A chain that has lost its end still looks whole, so its last link is kept a second time.
  `create table chain_heads (
     store_id text primary key, place bigint not null, entity_type text not null, entity_id text not null,
     hash text not null)`,
];

export const up = async (db) => {
  for (const statement of statements(db)) await sql.raw(statement).execute(db);
  await makeAppendOnly(db, 'chain_links');
};
