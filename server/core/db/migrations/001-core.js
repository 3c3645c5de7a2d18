import { sql } from 'kysely';
import { inKeyOrder, makeAppendOnly } from '../dialect.js';

const statements = (db) => [
  `create table settings (key text primary key, value text not null)`,

  // seq is the store's feed counter, and its row is the store's lock.
  `create table stores (
     id text primary key, record text not null, epoch text not null, seq bigint not null, changed_seq bigint not null)`,
  `create index stores_epoch on stores (epoch)`,
  `create table closed_epochs (
     store_id text not null, epoch text not null, last_seq bigint not null, primary key (epoch, store_id))`,

  `create table users (
     id text primary key, username text not null unique, erp_user_id text not null, display_name text not null,
     roles text not null, store_ids text not null, locale text not null, active integer not null,
     password_hash text, pin_salt text)`,
  // Every role that a user ever held at a store: work done offline may arrive after the role is gone.
  `create table grants (
     store_id text not null, user_id text not null, role text not null, held integer not null,
     primary key (store_id, user_id, role))`,
  `create table pin_keys (
     user_id text not null, salt text not null, rounds integer not null, key text not null,
     primary key (user_id, salt))`,
  `create table tokens (
     hash text primary key, user_id text not null, device_id text not null, expires_at text not null)
     ${inKeyOrder(db)}`,
  `create index tokens_device on tokens (device_id)`,
  `create table sign_in_failures (key text primary key, failures integer not null, ends_at bigint not null)`,
  `create table known_devices (username text not null, device_id text not null, primary key (username, device_id))`,
  `create table devices (
     store_id text not null, id text not null, user_id text not null, signed_in_at text not null,
     revoked_at text, primary key (store_id, id))`,

  `create table products (
     store_id text not null, id text not null, sku text not null, seq bigint not null, record text not null,
     primary key (store_id, id))`,
  `create index products_feed on products (store_id, seq)`,
  `create table locations (
     store_id text not null, id text not null, seq bigint not null, record text not null, primary key (store_id, id))`,

  `create table stock_movements (
     store_id text not null, seq bigint not null, product_id text not null, location_id text not null,
     qty_milli bigint not null, kind text not null, source_id text not null, at text not null,
     primary key (store_id, at, seq)) ${inKeyOrder(db)}`,
  `create table stock_levels (
     store_id text not null, product_id text not null, location_id text not null, quantity_milli bigint not null,
     moved_at text not null, counted_at text, seq bigint not null, primary key (store_id, product_id, location_id))
     ${inKeyOrder(db)}`,
  `create index stock_levels_feed on stock_levels (store_id, seq)`,

  `create table outbox_items (
     id text primary key, store_id text not null, seq bigint not null, entity_type text not null,
     entity_id text not null, digest text not null, device_id text not null, sender_id text not null,
     author_id text not null, received_at text not null) ${inKeyOrder(db)}`,
  `create index outbox_items_feed on outbox_items (store_id, device_id, seq)`,

  // An entry is always about the same entity, so its key serves the search by entity too.
  `create table audit_entries (
     store_id text not null, id text not null, user_id text not null, device_id text not null, sender_id text,
     action text not null, entity_type text not null, entity_id text not null, at text not null,
     business_day text not null, details text not null, primary key (store_id, entity_id, id))`,
  `create index audit_entries_time on audit_entries (store_id, at)`,
  `create index audit_entries_user on audit_entries (store_id, user_id, at)`,
  // Most entries are sales, which any other index finds at once.
  `create index audit_entries_action on audit_entries (store_id, action, at) where action <> 'sale.paid'`,
  `create table flags (
     store_id text not null, seq bigint not null, code text not null, entity_type text not null,
     entity_id text not null, at text not null, business_day text not null, details text not null)`,
  `create index flags_time on flags (store_id, at, seq)`,
  `create index flags_entity on flags (entity_id)`,
];

export const up = async (db) => {
  for (const statement of statements(db)) await sql.raw(statement).execute(db);
  await makeAppendOnly(db, 'audit_entries');
  await makeAppendOnly(db, 'stock_movements');
};
