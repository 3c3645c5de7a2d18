import { sql } from 'kysely';
import { inKeyOrder } from '../dialect.js';

const statements = (db) => [
  `create table customers (
     id text primary key, seq bigint not null, card_number text, price_list_id text, record text not null)`,
  `create index customers_feed on customers (seq)`,
  `create index customers_card on customers (card_number) where card_number is not null`,

  // A removed row stays, as its record in the feed.
  `create table price_lists (id text primary key, seq bigint not null, removed integer not null, record text not null)`,
  `create table list_prices (
     list_id text not null, product_id text not null, seq bigint not null, record text not null,
     primary key (list_id, product_id)) ${inKeyOrder(db)}`,
  `create index list_prices_feed on list_prices (seq)`,

  // id is a customer's, or the digest of a card's code. amount_minor is the sum of the entries.
  `create table balances (
     id text not null, currency text not null, kind text not null, seq bigint not null, reference text,
     amount_minor bigint not null, blocked integer not null, opened_at text not null, primary key (id, currency))`,
  `create index balances_feed on balances (seq)`,
  `create table balance_entries (
     id text primary key, balance_id text not null, currency text not null, amount_minor bigint not null,
     store_id text not null, device_id text, record_kind text not null, record_id text not null, number text,
     at text not null)`,
  `create index balance_entries_of on balance_entries (balance_id, device_id)`,

  // A released hold keeps its row, without a balance, so that a request that comes after the release reserves nothing.
  `create table balance_holds (
     id text primary key, balance_id text, currency text, amount_minor bigint not null, device_id text not null,
     at text not null)`,
  `create index balance_holds_of on balance_holds (balance_id)`,
];

export const up = async (db) => {
  for (const statement of statements(db)) await sql.raw(statement).execute(db);
};
