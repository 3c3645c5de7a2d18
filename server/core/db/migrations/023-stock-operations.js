import { sql } from 'kysely';

const STATEMENTS = [
  `create table stock_operations (
     store_id text not null, id text not null, record text not null, primary key (store_id, id))`,
  `alter table deliveries add column from_store_id text`,
  `create table store_names (id text primary key, seq bigint not null, record text not null)`,

  // Each line that had a lot or a date. `lot_key` is the lot in lower case, and `party` a supplier, customer or store.
  `create table lot_lines (
     store_id text not null, seq bigint not null, product_id text not null, lot text, lot_key text, expiry text,
     qty_milli bigint not null, kind text not null, reference text, party text, at text not null)`,
  `create index lot_lines_by_lot on lot_lines (lot_key, at)`,
  `create index lot_lines_by_expiry on lot_lines (store_id, kind, expiry)`,

  // Goods that were off their shelf from `since` to `until` while the books said otherwise.
  `create table goods_in_hand (
     store_id text not null, product_id text not null, location_id text not null, since text not null,
     until text not null)`,
  `create index goods_in_hand_by_time on goods_in_hand (store_id, until)`,

  // A submitted count's totals, so that a list of counts need not read their lines.
  `alter table counts add column summary text`,
];

export const up = async (db) => {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
};
