import { sql } from 'kysely';

export const up = (db) =>
  sql`create table unknown_items (
    store_id text not null, barcode text not null, name text not null, price text not null, tax_rate text not null,
    sales integer not null, last_sold_at text not null, primary key (store_id, barcode))`.execute(db);
